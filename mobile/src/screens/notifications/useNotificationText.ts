import type { Notification } from '@sunrafter/shared/entities/notification';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { Alert } from '../../services/notifications';

/** Words a notification in the app's language. Its own `text` is always English. */
export function useNotificationText(): (notification: Notification) => Alert {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ id, kind, params }) => {
    const replace = Object.fromEntries(
      Object.entries(params).map(([name, value]) => [name, typeof value === 'number' ? format.number(value) : value]),
    );
    // A name such as "Smith & Co." brings its own full stop.
    const body = t(`notifications.text.${kind}`, { replace }).replace(/\.\.$/, '.');
    return { id, title: t(`notifications.kind.${kind}`), body };
  };
}
