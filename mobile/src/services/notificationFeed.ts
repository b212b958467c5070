import type { Notification } from '@sunrafter/shared/entities/notification';
import { array } from 'yup';
import { ignore, Shelf } from '../sync/Shelf';
import type { MessageListener, NotificationContext, NotificationService } from './notifications';

/** Where notifications come from. */
export interface NotificationFeed extends Pick<NotificationService, 'list'> {
  /** False while the list may still lack old ones, which would then pass for new. */
  isComplete(): boolean;
  /** Calls back whenever the list may have changed. */
  watch(onChange: () => void): () => void;
}

/** Tells a feed's new notifications from those reported before, by any tab and in any run of the app. */
export function serviceOver(feed: NotificationFeed, { device, api }: NotificationContext): NotificationService {
  const shelf = new Shelf(device).shelf('reported');
  const memberId = api.session.member.id;
  const listeners = new Set<MessageListener>();
  let unwatch: (() => void) | undefined;

  async function claimNew(all: readonly Notification[]): Promise<Notification[]> {
    const stored = await shelf.readValue(memberId, array());
    const reported = new Set<unknown>(stored);
    const arrived = all.filter(({ id, read }) => !read && !reported.has(id)).reverse();
    if (stored && !arrived.length) return [];
    for (const { id, read } of all) {
      if (read) reported.delete(id);
      else reported.add(id);
    }
    await shelf.writeValue(memberId, [...reported]);
    return stored ? arrived : [];
  }

  async function report(): Promise<void> {
    if (!feed.isComplete()) return;
    const all = await feed.list();
    const arrived = await shelf.exclusive(() => claimNew(all));
    if (arrived.length) for (const listener of listeners) listener(arrived);
  }

  /** What a failed look misses, the next one finds. */
  const look = (): Promise<void> => report().catch(ignore);

  return {
    list: feed.list,
    register() {
      unwatch = feed.watch(() => void look());
      return look();
    },
    unregister: () => unwatch?.(),
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
