import { isEntityName } from '@sunrafter/shared/entities';
import { operations } from '@sunrafter/shared/sync/wire';
import { isId, isInstant, isPlainObject } from '@sunrafter/shared/validation/fields';
import type { QueueEdit } from '../store/syncSlice';
import type { PendingChange } from './pendingChange';
import { ignore, type Shelf } from './Shelf';

/** Entries of every format ever released must stay readable: raising this takes a migration in `parse`. */
const QUEUE_FORMAT = 1;

const serialize = ({ key, ...change }: PendingChange): [string, string] => [
  key,
  JSON.stringify({ format: QUEUE_FORMAT, ...change }),
];

function parse(key: string, text: string | undefined): PendingChange | undefined {
  try {
    const { format, ...change } = JSON.parse(text ?? '') as PendingChange & { format: number };
    const { id, entity, recordId, op, payload, updatedAt } = change;
    const isWhole =
      isId(id) &&
      isEntityName(entity) &&
      isId(recordId) &&
      operations.includes(op) &&
      isPlainObject(payload) &&
      isInstant(updatedAt);
    return format === QUEUE_FORMAT && isWhole ? { ...change, key } : undefined;
  } catch {
    return undefined;
  }
}

const keysOf = (changes: readonly PendingChange[]): string[] => changes.map(({ key }) => key);

/** One member's changes in storage, one key each, so that no write and no other tab can harm another change. */
export class Queue {
  constructor(
    private readonly shelf: Shelf,
    private readonly onEdit: (edit: QueueEdit) => void = ignore,
  ) {}

  async load(): Promise<{ changes: PendingChange[]; unreadable: number }> {
    const keys = (await this.shelf.keys()).sort();
    const { put, removed } = await this.read(keys);
    return { changes: put, unreadable: keys.length - put.length - removed.length };
  }

  /** Passes on what other tabs do to the queue. */
  follow(): () => void {
    return this.shelf.onAnnounce((keys) => void this.shelf.exclusive(async () => this.onEdit(await this.read(keys))));
  }

  /** Stores all of the changes, or throws and leaves none. */
  add(changes: PendingChange[]): Promise<void> {
    return this.edit(async () => {
      await this.shelf.write(changes.map(serialize)).catch(async (error: unknown) => {
        await this.shelf.remove(keysOf(changes));
        throw error;
      });
      return { put: changes };
    });
  }

  /** Notes how sending went. If that cannot be stored, the changes are sent again and get the same answer. */
  update(changes: PendingChange[]): Promise<void> {
    return this.edit(async () => {
      const stored = new Set(await this.shelf.keys());
      const put = changes.filter(({ key }) => stored.has(key));
      await this.shelf.write(put.map(serialize)).catch(ignore);
      // Another tab has dealt with the rest, or the user has wiped the storage: what is still unsent stays.
      return { put, removed: keysOf(changes.filter(({ key, ack, error }) => !stored.has(key) && (ack ?? error))) };
    });
  }

  remove(changes: readonly PendingChange[]): Promise<void> {
    if (!changes.length) return Promise.resolve();
    return this.edit(async () => {
      await this.shelf.remove(keysOf(changes));
      return { removed: keysOf(changes) };
    });
  }

  /** The ids in storage right now, those of unreadable entries and of other tabs included. */
  async storedIds(): Promise<Set<string>> {
    return new Set((await this.shelf.keys()).map((key) => key.slice(key.indexOf('-') + 1)));
  }

  private edit(work: () => Promise<QueueEdit>): Promise<void> {
    return this.shelf.exclusive(async () => {
      const { put = [], removed = [] } = await work();
      this.onEdit({ put, removed });
      this.shelf.announce([...keysOf(put), ...removed]);
    });
  }

  private async read(keys: string[]): Promise<{ put: PendingChange[]; removed: string[] }> {
    const texts = await this.shelf.read(keys);
    return {
      put: keys.flatMap((key, index) => parse(key, texts[index] ?? undefined) ?? []),
      removed: keys.filter((_key, index) => texts[index] === null),
    };
  }
}
