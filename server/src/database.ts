import { readdirSync, readFileSync } from 'node:fs';
import { ensure } from '@sunrafter/shared/memoize';
import Sqlite from 'better-sqlite3';

const MIGRATIONS = new URL('migrations/', import.meta.url);
const MAX_STATEMENTS = 2000;
/** `secure_delete` overwrites what is deleted, so a customer's details do not linger in the file's free pages. */
const PRAGMAS = ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON', 'secure_delete = ON'];

/** A migrated SQLite database that prepares each statement once. */
export class Database {
  readonly sqlite: Sqlite.Database;
  private readonly statements = new Map<string, Sqlite.Statement>();

  constructor(file: string | Buffer) {
    this.sqlite = new Sqlite(file);
    for (const pragma of PRAGMAS) this.sqlite.pragma(pragma);
    this.migrate();
  }

  first<Row>(sql: string, ...params: unknown[]): Row | undefined {
    return this.prepare(sql).get(...params) as Row | undefined;
  }

  all<Row>(sql: string, ...params: unknown[]): Row[] {
    return this.prepare(sql).all(...params) as Row[];
  }

  /** The first column of the first row. */
  value<T>(sql: string, ...params: unknown[]): T | undefined {
    return this.prepare(sql)
      .pluck()
      .get(...params) as T | undefined;
  }

  /** Returns how many rows changed. */
  run(sql: string, ...params: unknown[]): number {
    return this.prepare(sql).run(...params).changes;
  }

  transaction<T>(work: () => T): T {
    return this.sqlite.transaction(work).immediate();
  }

  close(): void {
    this.sqlite.close();
  }

  private prepare(sql: string): Sqlite.Statement {
    // Each set of updated columns is its own statement, so the cache needs a bound.
    if (this.statements.size > MAX_STATEMENTS) this.statements.clear();
    return ensure(this.statements, sql, () => this.sqlite.prepare(sql));
  }

  private migrate(): void {
    const files = readdirSync(MIGRATIONS)
      .filter((file) => file.endsWith('.sql'))
      .sort();
    const applied = this.sqlite.pragma('user_version', { simple: true }) as number;
    if (applied > files.length) throw new Error('The database was written by a newer release of Sunrafter.');
    files.slice(applied).forEach((file, index) =>
      this.transaction(() => {
        this.sqlite.exec(readFileSync(new URL(file, MIGRATIONS), 'utf8'));
        this.sqlite.pragma(`user_version = ${applied + index + 1}`);
      }),
    );
  }
}
