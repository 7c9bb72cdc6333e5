import type { ReactElement } from 'react';
import { AppFrame } from '@/components/shell/AppFrame';
import { HouseholdProvider } from '@/store/household';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  return (
    <HouseholdProvider>
      <AppFrame />
    </HouseholdProvider>
  );
}
