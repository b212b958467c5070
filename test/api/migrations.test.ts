import { join } from 'node:path';
import { entities } from '@sunrafter/shared/entities';
import { describe, expect, test } from 'vitest';
import { Database } from '../../server/src/database';
import { columnName } from '../../server/src/records/tables';
import { tempFolder } from './helpers';

const db = new Database(':memory:');
const tableOf = ({ path }: { path: string }) => path.replaceAll('-', '_');
const BOOKKEEPING = ['id', 'company_id', 'created_at', 'updated_at', 'version', 'bytes', 'stamps'];

function declarationOf({ type, tests, nullable }: any) {
  const isWhole = type === 'boolean' || tests.some(({ name }: any) => name === 'integer');
  return `${isWhole ? 'INTEGER' : type === 'number' ? 'REAL' : 'TEXT'}${nullable ? '' : ' NOT NULL'}`;
}

describe.each(Object.values(entities))('the table of $path', (entity) => {
  const table = tableOf(entity);
  const references = Object.entries(entity.references ?? {}).map(([field, reference]) => ({
    column: columnName(field),
    ...reference!,
  }));
  const ownColumns = (sql: string) =>
    Object.fromEntries(
      db.all<any>(sql, table).flatMap(({ name, value }) => (BOOKKEEPING.includes(name) ? [] : [[name, value]])),
    );

  test('has a column of the right type for each field, and no other', () => {
    const fields = Object.entries(entity.schema.describe().fields);
    expect(
      ownColumns(`SELECT name, type || iif("notnull", ' NOT NULL', '') AS value FROM pragma_table_info(?)`),
    ).toEqual(Object.fromEntries(fields.map(([field, described]) => [columnName(field), declarationOf(described)])));
  });

  test('has a foreign key for each reference', () => {
    expect(ownColumns('SELECT "from" AS name, "table" AS value FROM pragma_foreign_key_list(?)')).toMatchObject(
      Object.fromEntries(references.map(({ column, to }) => [column, tableOf(entities[to])])),
    );
  });

  test('has an index for listing, pulling and each link that a deletion follows', () => {
    const links = references.flatMap(({ column, onDelete }) => (onDelete ? `${column} = ''` : []));
    for (const condition of ["company_id = '' ORDER BY rowid", "company_id = '' ORDER BY version", ...links]) {
      expect(db.all(`EXPLAIN QUERY PLAN SELECT * FROM ${table} WHERE ${condition}`), condition).toMatchObject([
        { detail: expect.stringMatching(/^SEARCH \w+ USING INDEX/) },
      ]);
    }
  });
});

test('a database is migrated once, and one from a newer release is left alone', () => {
  const file = join(tempFolder(), 'test.sqlite');
  new Database(file).close();
  const reopened = new Database(file);
  expect(['journal_mode', 'synchronous', 'foreign_keys'].map((name) => reopened.value(`PRAGMA ${name}`))).toEqual([
    'wal',
    2,
    1,
  ]);
  reopened.sqlite.pragma('user_version = 999');
  reopened.close();
  expect(() => new Database(file)).toThrow('newer release');
});
