import * as Notifications from 'expo-notifications';
import type { Alerts, NotificationServices } from '../../services/notifications';
import { syncedNotifications } from '../../services/syncedNotifications';

const CHANNEL_ID = 'inbox';

/** Local alerts only. No push token is asked for, so they also work in Expo Go. */
const alerts: Alerts = {
  atOnce: 5,

  async prepare(name) {
    // Without a handler, an alert raised while the app is open is dropped.
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
    });
    // Android asks for permission only once there is a channel.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.requestPermissionsAsync();
  },

  areAllowed: async () => (await Notifications.getPermissionsAsync()).granted,

  async show({ id, title, body }) {
    if (!(await alerts.areAllowed())) return;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  onTap(listener) {
    function pass(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }
    const taps = Notifications.addNotificationResponseReceivedListener(pass);
    // The tap that started the app is passed on once the navigator has mounted.
    const startingTap = setTimeout(() => pass(Notifications.getLastNotificationResponse()));
    return () => {
      clearTimeout(startingTap);
      taps.remove();
    };
  },
};

export const notificationServices: NotificationServices = { notificationsFor: syncedNotifications, alerts };
