import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL = 'alerts';

// Android drops an app's new notifications while about 50 of them are in the tray, and some phones sooner.
const MAX_IN_TRAY = 20;

// Expo Go on Android rejects every call about channels. Notifications there take the library's fallback channel.
const onChannel = async (call) => (Platform.OS === 'android' ? call().catch(() => null) : null);

async function makeRoom() {
  const newestFirst = (await Notifications.getPresentedNotificationsAsync()).sort((a, b) => b.date - a.date);
  await Promise.all(newestFirst.slice(MAX_IN_TRAY - 1).map(({ request }) => notifier.dismiss(request.identifier)));
}

export const notifier = {
  /** `granted`, `askable`, or `blocked` when only the system's settings can allow it. */
  async permission() {
    const { status, canAskAgain, granted } = await Notifications.getPermissionsAsync();
    if (status !== 'granted') return canAskAgain && !granted ? 'askable' : 'blocked';
    const channel = await onChannel(() => Notifications.getNotificationChannelAsync(CHANNEL));
    return channel?.importance === Notifications.AndroidImportance.NONE ? 'blocked' : 'granted';
  },

  async askPermission() {
    const importance = Notifications.AndroidImportance.HIGH;
    await onChannel(() => Notifications.setNotificationChannelAsync(CHANNEL, { name: 'Alerts', importance }));
    await Notifications.requestPermissionsAsync();
  },

  openSettings: () => Linking.openSettings(),

  /** One with the `id` of another in the tray replaces it. */
  async show({ id, title, body, data }) {
    if (!(await Notifications.getPermissionsAsync()).granted) return;
    await makeRoom();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
  },

  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  /** Calls `handler` with the data of each tapped notification, the one that started the app included. */
  onTap(handler) {
    function take(response) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data ?? {});
    }
    take(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    return () => subscription.remove();
  },
};
