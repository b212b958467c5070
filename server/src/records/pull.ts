import { entityNames, type EntityName } from '@sunrafter/shared/entities';
import { can, hiddenFields } from '@sunrafter/shared/entities/access';
import type { Actor } from '@sunrafter/shared/roles';
import { formatCursor, type Cursor, type PullPage } from '@sunrafter/shared/sync/wire';
import type { Database } from '../database';
import type { Services } from '../services';
import { currentEpoch } from './epoch';
import { tables, visibleRows } from './tables';
import { headOf } from './Writer';

/** A page of unusually large records, such as roof designs, holds fewer of them. */
const PAGE_BYTES_PER_RECORD = 1000;

const PAGE_EXTENT = `SELECT count(*) AS count, max(version) AS last, sum(bytes) AS bytes FROM (
  ${Object.values(tables)
    .map(({ name }) => `SELECT version, bytes FROM ${name} WHERE company_id = @companyId AND version > @from`)
    .join(' UNION ALL ')}
  UNION ALL SELECT version, 0 FROM tombstones WHERE company_id = @companyId AND version > @from
  ORDER BY version LIMIT @limit)`;

/** The last sequence number of the page. Records of one change share a number, so they arrive together. */
function pageEnd(db: Database, companyId: string, from: number, head: number, size: number): number {
  for (let limit = size; ; limit = Math.ceil(limit / 2)) {
    const { count, last, bytes } = db.first<{ count: number; last: number; bytes: number }>(PAGE_EXTENT, {
      companyId,
      from,
      limit,
    })!;
    if (limit === 1 || bytes <= size * PAGE_BYTES_PER_RECORD) return count < limit ? head : last;
  }
}

/** The sequence number to go on from, or `undefined` if the cursor is for another history or role. */
export function resumePoint(db: Database, actor: Actor, cursor: Cursor | undefined): number | undefined {
  const holds =
    cursor?.epoch === currentEpoch(db) && cursor.role === actor.role && cursor.seq <= headOf(db, actor.companyId);
  return holds ? cursor.seq : undefined;
}

/** The next `PullPage` as JSON. SQLite writes the rows, so they never become JavaScript objects. */
export function pull({ db, clock }: Services, actor: Actor, cursor: Cursor | undefined, size: number): Buffer {
  const { id, companyId, role } = actor;
  const from = resumePoint(db, actor, cursor);
  const head = headOf(db, companyId);
  const to = pageEnd(db, companyId, from ?? 0, head, size);
  const range = { id, companyId, from: from ?? 0, to };
  const inRange = 'version > @from AND version <= @to';

  const rowSets = entityNames.flatMap((entity: EntityName) => {
    if (!can(actor, 'read', entity)) return [];
    const hidden = ['companyId', ...hiddenFields(entity, role)];
    const columns = tables[entity].columns.filter(({ field }) => !hidden.includes(field));
    const rows = db.value<Buffer>(
      `SELECT CAST(json_group_array(json_array(${columns.map(({ asJson }) => asJson).join(', ')})) AS BLOB)
       FROM ${tables[entity].name} WHERE ${visibleRows(entity, role)} AND ${inRange} HAVING count(*)`,
      range,
    );
    return rows ? { entity, fields: JSON.stringify(columns.map(({ field }) => field)), rows } : [];
  });
  const deleted = db.value<string>(
    `SELECT json_group_array(json_array(entity, id)) FROM tombstones WHERE company_id = @companyId AND ${inRange}`,
    range,
  );
  const heading: Omit<PullPage, 'records' | 'deleted'> = {
    cursor: formatCursor({ epoch: currentEpoch(db), role, seq: to }),
    more: to < head,
    reset: from === undefined,
    head,
    time: clock.now(),
    companyId,
  };

  const pieces = [
    `${JSON.stringify(heading).slice(0, -1)},"deleted":${deleted},"records":{`,
    ...rowSets.flatMap(({ entity, fields, rows }, index) => [
      `${index ? ',' : ''}"${entity}":{"fields":${fields},"rows":`,
      rows,
      '}',
    ]),
    '}}',
  ];
  return Buffer.concat(pieces.map((piece) => (typeof piece === 'string' ? Buffer.from(piece) : piece)));
}
