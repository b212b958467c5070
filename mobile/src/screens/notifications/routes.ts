import type { Screens } from '../../navigation/routes';
import { NotificationsScreen } from './NotificationsScreen';

export type NotificationRoutes = {
  Notifications: undefined;
};

export const notificationScreens: Screens<NotificationRoutes> = {
  Notifications: { component: NotificationsScreen, path: 'notifications' },
};
