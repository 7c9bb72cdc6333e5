import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { ScheduleScreen } from '@/components/later-screens';
import { NoRobotPage } from '@/components/shell/NoRobotPage';
import { RobotScope } from '@/store/robot';
import { scheduleText } from '@/text/schedule';
import { words } from '@/text/words';

export default function ScheduleRoute(): ReactElement {
  return (
    <RobotScope
      otherwise={
        <NoRobotPage tab={words.tabs.schedule} icon={CalendarDays} {...scheduleText.empty.noRobot} />
      }
    >
      <ScheduleScreen />
    </RobotScope>
  );
}
