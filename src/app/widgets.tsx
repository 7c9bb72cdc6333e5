import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { Gallery } from '@/components/later-screens';

export default function WidgetsRoute(): ReactElement {
  return __DEV__ ? <Gallery /> : <Redirect href="/" />;
}
