import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MessageGone, MessageScreen } from '@/components/later-screens';
import { RobotScope } from '@/store/robot';

export default function MessageRoute(): ReactElement {
  const { robot, id } = useLocalSearchParams<{ robot?: string; id?: string }>();
  return (
    <RobotScope robotId={robot} otherwise={<MessageGone />}>
      <MessageScreen eventId={id} />
    </RobotScope>
  );
}
