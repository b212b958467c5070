import { ensure } from '@sunrafter/shared/memoize';
import { Mutex } from 'async-mutex';
import type { Tabs } from '../../services/device';

/** A phone runs one copy of the app: locks are local, and there is nobody to announce to. */
export function soleTab(): Tabs {
  const locks = new Map<string, Mutex>();
  return {
    exclusive: (name, work) => ensure(locks, name, () => new Mutex()).runExclusive(work),
    announce: () => undefined,
    onAnnounce: () => () => undefined,
  };
}
