import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { HistoryScreen } from '@/components/later-screens';
import { NoRobotPage } from '@/components/shell/NoRobotPage';
import { RobotScope } from '@/store/robot';
import { EMPTY_HISTORY_TEXT } from '@/text/history';
import { words } from '@/text/words';

export default function HistoryRoute(): ReactElement {
  return (
    <RobotScope
      otherwise={<NoRobotPage tab={words.tabs.history} icon={List} {...EMPTY_HISTORY_TEXT.noRobot} />}
    >
      <HistoryScreen />
    </RobotScope>
  );
}
