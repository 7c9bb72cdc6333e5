import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier } from './notifier';

const CHANNEL_ID = 'status-messages';

// Alerts come only while the app runs, which is just when the system would hide them.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifier: Notifier = {
  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,

  async askPermission() {
    // Android shows its prompt only once the app has a channel.
    if (Platform.OS === 'android') {
      const channel = { name: 'Status messages', importance: Notifications.AndroidImportance.HIGH };
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, channel);
    }
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async show({ id, ...content }) {
    const trigger = Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null;
    await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
  },

  withdraw: (id) => Notifications.dismissNotificationAsync(id),

  onTap(listener) {
    const handle = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    };
    // The tap that launched the app came before anyone was listening.
    handle(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },
};
