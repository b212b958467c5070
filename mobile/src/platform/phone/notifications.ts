import type { NotificationServices } from '../../services/notifications';

export const notificationServices: NotificationServices = {};
