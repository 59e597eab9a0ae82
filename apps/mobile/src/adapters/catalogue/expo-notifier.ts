import * as Notifications from 'expo-notifications';
import { i18n } from '../../i18n/i18n';
import type { Notifier } from '../../services';

const CHANNEL_ID = 'stock';

// Without a handler, a notification that is due while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const expoNotifier: Notifier = {
  permission: {
    isGranted: async () => (await Notifications.getPermissionsAsync()).granted,
    async request() {
      // Android 13 shows its prompt only once a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: i18n.t('settings.notification', { ns: 'stock' }),
        importance: Notifications.AndroidImportance.DEFAULT,
      });
      return (await Notifications.requestPermissionsAsync()).granted;
    },
  },
  async scheduleDailyNotification({ id, title, body, hour }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DAILY, channelId: CHANNEL_ID, hour, minute: 0 },
    });
  },
  cancelNotification: Notifications.cancelScheduledNotificationAsync,
  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
