import type { Screens } from '../../navigation/routes';

export type NotificationRoutes = {
  Notifications: undefined;
};

export const notificationScreens: Screens<NotificationRoutes> = {};
