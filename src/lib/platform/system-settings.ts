import { Linking, Platform } from 'react-native';

/** Each is null where the system has no such page for an app to open. */
export const systemSettings: Record<'app' | 'wifi' | 'localNetwork', (() => void) | null> = {
  app: Platform.OS === 'web' ? null : () => void Linking.openSettings(),
  wifi: Platform.OS === 'android' ? () => void Linking.sendIntent('android.settings.WIFI_SETTINGS') : null,
  localNetwork: Platform.OS === 'ios' ? () => void Linking.openSettings() : null,
};
