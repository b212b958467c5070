import { showToast } from '../../components/Toasts';
import type { NotificationServices } from '../../services/notifications';
import { syncedNotifications } from '../../services/syncedNotifications';

export const notificationServices: NotificationServices = {
  notificationsFor: syncedNotifications,
  /** A toast needs no permission, and each replaces the one before. */
  alerts: {
    atOnce: 1,
    prepare: () => Promise.resolve(),
    areAllowed: () => Promise.resolve(true),
    show: async ({ body }) => showToast(body, 'info'),
  },
};
