import type { Notification } from '@sunrafter/shared/entities/notification';
import { newestFirst } from '../store/orders';
import type { Table } from '../store/Table';
import { serviceOver } from './notificationFeed';
import type { NotificationContext, NotificationService } from './notifications';

/** Notifications are records like any other, so sync brings them and no push vendor is needed. */
export function syncedNotifications(context: NotificationContext): NotificationService {
  const { store } = context;
  const table = (): Table<Notification> => store.getState().sync.view.table('notification');
  const isComplete = (): boolean => store.getState().sync.confirmed.settledSeq > 0;
  const pulled = (): unknown => isComplete() && store.getState().sync.confirmed.records.table('notification');

  function watch(onChange: () => void): () => void {
    let known = pulled();
    return store.subscribe(() => {
      if (pulled() === known) return;
      known = pulled();
      onChange();
    });
  }

  return serviceOver({ isComplete, watch, list: () => Promise.resolve(table().sortedBy(newestFirst)) }, context);
}
