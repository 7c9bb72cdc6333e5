import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PairingScreen } from '@/components/later-screens';

export default function PairRoute(): ReactElement {
  const { robot } = useLocalSearchParams<{ robot?: string }>();
  return <PairingScreen knownRobotId={robot} />;
}
