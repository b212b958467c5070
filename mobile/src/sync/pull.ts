import { formatCursor, type PullPage } from '@sunrafter/shared/sync/wire';
import type { Reply } from '../api/HttpClient';
import { syncActions } from '../store/syncSlice';
import type { SyncContext } from './context';
import { withPage } from './pages';
import { ignore } from './Shelf';

/** Asks the server to hold the first request open until something changes. */
export interface Wait {
  seconds: number;
  signal: AbortSignal;
}

/** Pulls until the device has caught up. Only one may run at a time. */
export async function pullAll(
  { api, cache, signal, state, dispatch, setStatus }: SyncContext,
  wait?: Wait,
): Promise<void> {
  const request = (
    cursor: string | undefined,
    { seconds, signal: until }: Wait = { seconds: 0, signal },
  ): Promise<Reply<PullPage>> =>
    api.call<PullPage>({
      url: '/sync',
      params: { cursor, wait: seconds || undefined },
      waitMs: seconds * 1000,
      signal: until,
    });

  const start = state().confirmed.cursor;
  let cursor = start && formatCursor(start);
  let next: Promise<Reply<PullPage>> | undefined = request(cursor, wait);
  while (next) {
    const { body: page, text }: Reply<PullPage> = await next;
    // The server builds the next page while this one is stored.
    next = page.more ? request(page.cursor) : undefined;
    next?.catch(ignore);

    const before = state().confirmed;
    const after = page.cursor === cursor ? before : withPage(before, page);
    if (after !== before) dispatch(syncActions.pulled(after));
    setStatus({
      isOffline: false,
      ...(page.more
        ? { pullProgress: after.cursor!.seq / page.head }
        : { pullProgress: undefined, lastSyncedAt: page.time }),
    });
    if (after !== before) await cache.append(before, after, page, text);
    cursor = page.cursor;
  }
}
