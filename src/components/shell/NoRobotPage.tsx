import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { words } from '@/text/words';
import { Page } from './Page';
import { PageHeader } from './PageHeader';

interface Props {
  tab: string;
  icon: LucideIcon;
  title: string;
  hint: string;
}

/** A tab's own empty message, before any robot is paired. */
export function NoRobotPage({ tab, ...empty }: Props): ReactElement {
  return (
    <Page header={<PageHeader title={tab} />}>
      <EmptyState {...empty}>
        <Button icon={Plus} label={words.addRobot} onPress={() => router.push('/pair')} />
      </EmptyState>
    </Page>
  );
}
