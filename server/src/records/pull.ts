import { entities, entityNames, type EntityName } from '@sunrafter/shared/entities';
import { hiddenFields } from '@sunrafter/shared/entities/access';
import { roles, type Actor, type Role } from '@sunrafter/shared/roles';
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

const IN_RANGE = 'version > @from AND version <= @to';
const DELETED = `SELECT json_group_array(json_array(entity, id)) FROM tombstones WHERE company_id = @companyId AND ${IN_RANGE}`;

function rowQuery(entity: EntityName, role: Role): { opening: string; sql: string } {
  const hidden = ['companyId', ...hiddenFields(entity, role)];
  const columns = tables[entity].columns.filter(({ field }) => !hidden.includes(field));
  return {
    opening: `"${entity}":{"fields":${JSON.stringify(columns.map(({ field }) => field))},"rows":`,
    sql: `SELECT CAST(json_group_array(json_array(${columns.map(({ asJson }) => asJson).join(', ')})) AS BLOB)
          FROM ${tables[entity].name} WHERE ${visibleRows(entity, role)} AND ${IN_RANGE} HAVING count(*)`,
  };
}

/** For each role, the queries for just the tables, rows and columns that it may read. */
const rowQueries = Object.fromEntries(
  roles.map((role) => [
    role,
    entityNames.filter((entity) => entities[entity].access.read.includes(role)).map((entity) => rowQuery(entity, role)),
  ]),
) as Record<Role, ReturnType<typeof rowQuery>[]>;

/** The last sequence number of the page. Records of one change share a number, so they arrive together. */
function pageEnd(db: Database, companyId: string, from: number, head: number, size: number): number {
  if (head - from <= 1) return head;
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

  const rowSets = rowQueries[role].flatMap(({ opening, sql }) => {
    const rows = db.value<Buffer>(sql, range);
    return rows ? { opening, rows } : [];
  });
  const deleted = db.value<string>(DELETED, range);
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
    ...rowSets.flatMap(({ opening, rows }, index) => [index ? ',' : '', opening, rows, '}']),
    '}}',
  ];
  return Buffer.concat(pieces.map((piece) => (typeof piece === 'string' ? Buffer.from(piece) : piece)));
}
