/**
 * The confirmed records in storage, as a log of the pages that were pulled. A page is stored as it
 * arrived and carries its own cursor, so one edit is one small write, and whatever prefix of the log
 * survives a crash, a full disk or a corrupt value is a true earlier state to pull onward from.
 *
 * Key: `<format>/<epoch>.<role>/<from>/<to>/<id>/<part>`, with `.last` after a segment's last part.
 */
import { MINUTE_MS } from '@sunrafter/shared/dates';
import { ensure } from '@sunrafter/shared/memoize';
import type { Cursor, PullPage } from '@sunrafter/shared/sync/wire';
import type { Device } from '../services/device';
import { nothingConfirmed, rowCount, snapshotPages, withPage, type Confirmed } from './pages';
import { ignore, type Shelf } from './Shelf';

/** Raise it when an entity or field is added or changed: devices then fetch their records anew. */
export const CACHE_FORMAT = 1;

/** At three bytes a character this stays under the 2 MB that Android can read back. */
const PART_CHARS = 600_000;
const RETRY_AFTER_MS = 10 * MINUTE_MS;

interface Segment {
  from: number;
  to: number;
  keys: string[];
}

const scopeOf = ({ epoch, role }: Cursor): string => `${CACHE_FORMAT}/${epoch}.${role}`;

/** The whole segments that lead furthest from the beginning without a gap. */
function longestChain(keys: string[]): Segment[] {
  const byScope = new Map<string, Segment[]>();
  for (const key of keys) {
    const [, name, scope, from, to, last] = /^((\d+\/[^/]+)\/(\d+)\/(\d+)\/[^/]+)\/(\d+)\.last$/.exec(key) ?? [];
    if (!scope?.startsWith(`${CACHE_FORMAT}/`)) continue;
    const parts = Array.from({ length: Number(last) }, (_, part) => `${name}/${part}`);
    ensure(byScope, scope, () => []).push({ from: Number(from), to: Number(to), keys: [...parts, key] });
  }
  const segments = [...byScope.values()].find((scoped) => scoped.some(({ from }) => from === 0)) ?? [];
  segments.sort((a, b) => b.to - a.to);
  const chain: Segment[] = [];
  for (let reached = 0; ;) {
    const next = segments.find(({ from, to }) => from <= reached && to > reached);
    if (!next) return chain;
    chain.push(next);
    reached = next.to;
  }
}

/** Cuts texts into storable parts, never through a surrogate pair. Each text ends in a line break. */
function* partsOf(texts: Iterable<string>): Generator<string> {
  for (const text of texts) {
    for (let start = 0, end = 0; start < text.length; start = end) {
      end = start + PART_CHARS - Number(/[\ud800-\udbff]/.test(text.charAt(start + PART_CHARS - 1)));
      yield end < text.length ? text.slice(start, end) : `${text.slice(start)}\n`;
    }
  }
}

function* textsOf(pages: Iterable<PullPage>): Generator<string> {
  for (const page of pages) yield JSON.stringify(page);
}

export class Cache {
  /** How far the log reaches, and how much it holds. */
  private log = { seq: 0, segments: 0, rows: 0 };
  private retryAt = 0;

  constructor(
    private readonly shelf: Shelf,
    private readonly device: Device,
  ) {}

  /** Reads the log as far as it is whole, and removes the rest. */
  load(): Promise<{ confirmed: Confirmed; pulledAt?: number }> {
    return this.shelf.exclusive(async () => {
      const keys = await this.shelf.keys();
      const chain = longestChain(keys);
      const values = await this.shelf.read(chain.flatMap((segment) => segment.keys));
      const loaded: { confirmed: Confirmed; pulledAt?: number } = { confirmed: nothingConfirmed };
      const kept: string[] = [];
      for (const segment of chain) {
        const parts = values.slice(kept.length, kept.length + segment.keys.length);
        if (parts.some((part) => !part)) break;
        try {
          const pages = parts
            .join('')
            .trimEnd()
            .split('\n')
            .map((line) => JSON.parse(line) as PullPage);
          loaded.confirmed = pages.reduce(withPage, loaded.confirmed);
          loaded.pulledAt = pages[0]!.time;
          this.extendLog(
            segment.to,
            pages.reduce((rows, page) => rows + rowCount(page), 0),
          );
        } catch {
          break;
        }
        kept.push(...segment.keys);
      }
      await this.removeAllBut(kept, keys).catch(ignore);
      return loaded;
    });
  }

  /** Stores the page that led from `before` to `after`. It never fails: the server still has the records. */
  append(before: Confirmed, after: Confirmed, page: PullPage, text: string): Promise<void> {
    return this.shelf.exclusive(async () => {
      try {
        if (page.reset) await this.empty();
        const from = page.reset ? 0 : before.cursor!.seq;
        const continuesLog = from === this.log.seq;
        if (continuesLog) {
          await this.writeSegment(from, after.cursor!, [text]);
          this.extendLog(after.cursor!.seq, rowCount(page));
        }
        const isDue = !page.more && (!continuesLog || this.isBloated(after.records.size));
        if (isDue && this.device.clock.now() >= this.retryAt) await this.rewrite(after, page);
      } catch {
        this.retryAt = this.device.clock.now() + RETRY_AFTER_MS;
      }
    });
  }

  clear(): Promise<void> {
    return this.shelf.exclusive(() => this.empty());
  }

  /** Rewriting costs as much as there are records, so it waits for a number of segments that grows with them. */
  private isBloated(records: number): boolean {
    return this.log.segments > 100 + records / 100 || this.log.rows > 1000 + records * 1.5;
  }

  /** The old log goes only once the new one is whole. */
  private async rewrite({ records, cursor }: Confirmed, last: PullPage): Promise<void> {
    const keys = await this.writeSegment(0, cursor!, textsOf(snapshotPages(records, last)));
    this.log = { seq: cursor!.seq, segments: 1, rows: records.size };
    await this.removeAllBut(keys);
  }

  private async writeSegment(from: number, to: Cursor, texts: Iterable<string>): Promise<string[]> {
    const name = `${scopeOf(to)}/${from}/${to.seq}/${this.device.newId()}`;
    const parts = partsOf(texts);
    const keys: string[] = [];
    try {
      for (let part = parts.next(), next; !part.done; part = next) {
        next = parts.next();
        const key = `${name}/${keys.length}${next.done ? '.last' : ''}`;
        keys.push(key);
        await this.shelf.write([[key, part.value]]);
      }
      return keys;
    } catch (error) {
      await this.shelf.remove(keys);
      throw error;
    }
  }

  private extendLog(seq: number, rows: number): void {
    this.log = { seq, segments: this.log.segments + 1, rows: this.log.rows + rows };
  }

  private empty(): Promise<void> {
    this.log = { seq: 0, segments: 0, rows: 0 };
    return this.removeAllBut([]);
  }

  private async removeAllBut(kept: string[], all?: string[]): Promise<void> {
    const keep = new Set(kept);
    await this.shelf.remove((all ?? (await this.shelf.keys())).filter((key) => !keep.has(key)));
  }
}
