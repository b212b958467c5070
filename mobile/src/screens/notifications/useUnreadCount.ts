import type { Notification } from '@sunrafter/shared/entities/notification';
import { memoize } from '@sunrafter/shared/memoize';
import { useAppSelector } from '../../hooks/useStore';
import type { Table } from '../../store/Table';

const countUnread = memoize((notifications: Table<Notification>) => notifications.where('read', false).length);

export const useUnreadCount = (): number => useAppSelector(({ sync }) => countUnread(sync.view.table('notification')));
