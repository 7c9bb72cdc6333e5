import type { ReactElement } from 'react';
import { HomeScreen } from '@/components/home/HomeScreen';
import { Welcome } from '@/components/home/Welcome';
import { RobotScope } from '@/store/robot';

export default function HomeRoute(): ReactElement {
  return (
    <RobotScope otherwise={<Welcome />}>
      <HomeScreen />
    </RobotScope>
  );
}
