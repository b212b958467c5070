import { useNavigation } from '@react-navigation/native';
import type { Notification } from '@sunrafter/shared/entities/notification';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useEngine, useServices } from '../../hooks/useServices';
import { useAppStore } from '../../hooks/useStore';
import { useNotificationText } from './useNotificationText';
import { useOpenNotification } from './useOpenNotification';

/** Raises an alert for each new notification, or one for all where too many come together. */
export function NotificationAlerts(): null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const store = useAppStore();
  const { api } = useEngine();
  const textOf = useNotificationText();
  const open = useOpenNotification();
  const { alerts } = services;
  const title = t('notifications.title');

  const onMessage = useEffectEvent((arrived: Notification[]) => {
    const summary = { id: 'inbox', title, body: t('notifications.several', { total: arrived.length }) };
    for (const alert of arrived.length > alerts.atOnce ? [summary] : arrived.map(textOf))
      alerts.show(alert).catch(console.warn);
  });

  const onTap = useEffectEvent((id: string) => {
    const notification = store.getState().sync.view.get('notification', id);
    if (notification) open(notification);
    else navigation.navigate('Notifications');
  });

  useEffect(() => void alerts.prepare(title).catch(console.warn), [alerts, title]);
  useEffect(() => alerts.onTap?.((id) => onTap(id)), [alerts]);
  useEffect(() => {
    const notifications = services.notificationsFor({ device: services, store, api });
    notifications.onMessage((arrived) => onMessage(arrived));
    void notifications.register();
    return () => notifications.unregister();
  }, [services, store, api]);

  return null;
}
