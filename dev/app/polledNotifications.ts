import type { Notification } from '@sunrafter/shared/entities/notification';
import type { MemberApi } from '../../mobile/src/api/MemberApi';
import { serviceOver } from '../../mobile/src/services/notificationFeed';
import type { NotificationContext, NotificationService } from '../../mobile/src/services/notifications';

async function fetchFrom(api: MemberApi, cursor?: string): Promise<Notification[]> {
  const { body } = await api.call<{ items: Notification[]; nextCursor: string | null }>({
    url: '/notifications',
    params: { limit: 1000, cursor },
  });
  return body.nextCursor ? [...body.items, ...(await fetchFrom(api, body.nextCursor))] : body.items;
}

/** Stands in for the synced service: it asks `GET /notifications` each time the app comes to the foreground. */
export const polledNotifications =
  (onForeground: (poll: () => void) => () => void) =>
  (context: NotificationContext): NotificationService =>
    serviceOver(
      { watch: onForeground, isComplete: () => true, list: async () => (await fetchFrom(context.api)).reverse() },
      context,
    );
