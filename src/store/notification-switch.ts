import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { notifier } from '@/lib/platform/notifications';
import { useHousehold, useHouseholdState } from './household';

/** The switch is the user's wish. The permission is asked for as it goes on, and can change in the phone's settings. */
export function useNotificationSwitch(): { isOn: boolean; isDenied: boolean; set(on: boolean): void } {
  const household = useHousehold();
  const isOn = useHouseholdState(({ settings }) => settings.notifications);
  const [isAllowed, setAllowed] = useState(true);
  useEffect(() => {
    const check = (): void => {
      if (household.store.getState().settings.notifications)
        notifier.isAllowed().then(setAllowed, () => setAllowed(false));
    };
    check();
    const appState = AppState.addEventListener('change', (state) => state === 'active' && check());
    return () => appState.remove();
  }, [household]);
  const set = (on: boolean): void => {
    void household.changeSettings({ notifications: on });
    if (on) notifier.askPermission().then(setAllowed, () => setAllowed(false));
  };
  return { isOn, isDenied: isOn && !isAllowed, set };
}
