import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Strip } from '@/components/ui/Strip';
import { Toggle } from '@/components/ui/Toggle';
import { systemSettings } from '@/lib/platform/system-settings';
import { useHousehold, useHouseholdState } from '@/store/household';
import { useNotificationSwitch } from '@/store/notification-switch';
import { settingsText } from '@/text/settings';
import { words } from '@/text/words';

export function AlertSettings(): ReactElement {
  const household = useHousehold();
  const problemsOnly = useHouseholdState(({ settings }) => settings.problemsOnly);
  const notifications = useNotificationSwitch();
  return (
    <>
      <RowCard>
        <ListRow
          title={settingsText.notifications}
          hint={settingsText.notificationsHint}
          trailing={
            <Toggle
              label={settingsText.notifications}
              value={notifications.isOn}
              onChange={notifications.set}
            />
          }
        />
        <ListRow
          title={settingsText.problemsOnly}
          hint={settingsText.problemsOnlyHint}
          trailing={
            <Toggle
              label={settingsText.problemsOnly}
              value={problemsOnly}
              onChange={(value) => void household.changeSettings({ problemsOnly: value })}
            />
          }
        />
      </RowCard>
      {notifications.isDenied && (
        <Strip tone="amber" title={settingsText.notificationsDenied}>
          {systemSettings.app && <Button label={words.openSettings} onPress={systemSettings.app} />}
        </Strip>
      )}
    </>
  );
}
