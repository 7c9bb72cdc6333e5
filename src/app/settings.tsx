import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { SettingsScreen } from '@/components/later-screens';
import { NoRobotPage } from '@/components/shell/NoRobotPage';
import { RobotScope } from '@/store/robot';
import { homeText } from '@/text/home';
import { settingsText } from '@/text/settings';

export default function SettingsRoute(): ReactElement {
  return (
    <RobotScope
      otherwise={
        <NoRobotPage
          tab={settingsText.title}
          icon={Settings}
          title={homeText.noRobot}
          hint={settingsText.noRobotHint}
        />
      }
    >
      <SettingsScreen />
    </RobotScope>
  );
}
