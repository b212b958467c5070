export const NotificationAlerts = (): null => null;
