import { AppState } from 'react-native';
import type { Household } from '@/lib/household/household';
import { bindToWifi, watchNetwork } from '@/lib/platform/lan';

/** Starts the household and tells it what the phone does. The returned function stops it. */
export function runHousehold(household: Household): () => void {
  const route = async (): Promise<void> => {
    if (await bindToWifi(household.inForeground)) household.retryUnreachable();
  };
  // iOS is "inactive" under its own permission prompts, through which the app must keep trying.
  const follow = (appState: string): void => {
    household.setForeground(appState !== 'background');
    void route();
  };
  follow(AppState.currentState);
  const appState = AppState.addEventListener('change', follow);
  const stopWatching = watchNetwork((onWifi) => {
    household.onNetworkChange(onWifi);
    void route();
  });
  if (household.store.getState().phase === 'loading') void household.load();
  return () => {
    appState.remove();
    stopWatching();
    follow('background');
  };
}
