import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RunGone, RunScreen } from '@/components/later-screens';
import { RobotScope } from '@/store/robot';

export default function RunRoute(): ReactElement {
  const { robot, id } = useLocalSearchParams<{ robot?: string; id?: string }>();
  return (
    <RobotScope robotId={robot} otherwise={<RunGone />}>
      <RunScreen key={id} runId={id ?? ''} />
    </RobotScope>
  );
}
