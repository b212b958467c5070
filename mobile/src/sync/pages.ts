import { entityNames, isEntityName, type EntityName } from '@sunrafter/shared/entities';
import type { AnyRecord } from '@sunrafter/shared/entities/entity';
import { ensure } from '@sunrafter/shared/memoize';
import { parseCursor, type Cursor, type PullPage, type RowSet } from '@sunrafter/shared/sync/wire';
import { Records } from '../store/Records';

/** The server's records as far as this device has pulled them. */
export interface Confirmed {
  records: Records;
  cursor?: Cursor;
  /**
   * The sequence number at which a pull last caught up. Between the pages of a longer pull the cursor
   * promises less, since a record that changed twice comes only with its second change.
   */
  settledSeq: number;
}

export const nothingConfirmed: Confirmed = { records: new Records(), settledSeq: 0 };

const SNAPSHOT_PAGE_RECORDS = 1500;

function recordsOf({ fields, rows }: RowSet, companyId: string): [string, AnyRecord][] {
  // Copies of one template share a shape, which keeps 50,000 of them small and quick to build.
  const template = JSON.parse(
    JSON.stringify({ ...Object.fromEntries(fields.map((field) => [field, null])), companyId }),
  ) as AnyRecord;
  return rows.map((row) => {
    const record = { ...template };
    for (let index = 0; index < fields.length; index++) record[fields[index]!] = row[index];
    return [record.id, record];
  });
}

/** Throws on anything that is not a whole page. Entities that only a newer release knows are passed over. */
export function withPage(confirmed: Confirmed, page: PullPage): Confirmed {
  const cursor = parseCursor(page.cursor);
  if (!cursor) throw new Error('Not a page of records');
  const writes = new Map<EntityName, [string, AnyRecord | null][]>();
  for (const [entity, rowSet] of Object.entries(page.records))
    if (isEntityName(entity)) writes.set(entity, recordsOf(rowSet, page.companyId));
  for (const [entity, id] of page.deleted) if (isEntityName(entity)) ensure(writes, entity, () => []).push([id, null]);
  const { records, settledSeq } = page.reset ? nothingConfirmed : confirmed;
  return { records: records.with(writes), cursor, settledSeq: page.more ? settledSeq : cursor.seq };
}

export const rowCount = ({ records, deleted }: PullPage): number =>
  Object.values(records).reduce((count, { rows }) => count + rows.length, deleted.length);

/** The pages that a first sync ending in `last` would have brought. */
export function* snapshotPages(records: Records, last: PullPage): Generator<PullPage> {
  const blank = { ...last, reset: false, records: {}, deleted: [] };
  for (const entity of entityNames) {
    const all = records.table(entity).all() as readonly AnyRecord[];
    for (let start = 0; start < all.length; start += SNAPSHOT_PAGE_RECORDS) {
      const share = all.slice(start, start + SNAPSHOT_PAGE_RECORDS);
      const fields = Object.keys(share[0]!).filter((field) => field !== 'companyId');
      yield {
        ...blank,
        more: true,
        records: { [entity]: { fields, rows: share.map((record) => fields.map((field) => record[field])) } },
      };
    }
  }
  yield blank;
}
