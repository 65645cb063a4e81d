import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL = 'alerts';

// Alerts arrive while the app is on screen, when a notification is shown only if a handler asks for it.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifier = {
  async askPermission() {
    // Android 13 asks only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: 'Dispenser alerts',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    await Notifications.requestPermissionsAsync();
  },

  async show({ title, body, data }) {
    if (!(await Notifications.getPermissionsAsync()).granted) return;
    const trigger = Platform.OS === 'android' ? { channelId: CHANNEL } : null;
    await Notifications.scheduleNotificationAsync({ content: { title, body, data, sound: true }, trigger });
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  /** Calls `handler` with the data of each tapped notification, the one that started the app included. */
  onTap(handler) {
    function take(response) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data);
    }
    take(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    return () => subscription.remove();
  },
};
