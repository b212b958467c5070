import { constants, existsSync } from 'node:fs';
import { copyFile, mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { flush, thumbnailKey } from '../files/FileFolder';

/** What a backup or restore has copied. `missing` names the files that have a record and no bytes. */
export interface Summary {
  copied: number;
  missing: string[];
}

/** Reads a database without migrating it, since a server of another release may be running on it. */
export function reading<T>(database: string, read: (sqlite: Sqlite.Database) => T): T {
  const sqlite = new Sqlite(database, { readonly: true });
  try {
    return read(sqlite);
  } finally {
    sqlite.close();
  }
}

/** Writes the database as of one moment to a new file, without the traces of deleted records. */
export function snapshot(database: string, to: string): void {
  reading(database, (sqlite) => sqlite.prepare('VACUUM INTO ?').run(to));
}

/** The keys of all the bytes that the database's records point at. */
export const storageKeys = (database: string): Set<string> =>
  reading(database, (sqlite) => {
    const files = sqlite.prepare<[], { key: string; hasThumbnail: number }>(
      'SELECT storage_key AS key, has_thumbnail AS hasThumbnail FROM files',
    );
    return new Set(files.all().flatMap(({ key, hasThumbnail }) => (hasThumbnail ? [key, thumbnailKey(key)] : key)));
  });

async function copyDurably(from: string, to: string): Promise<void> {
  await mkdir(dirname(to), { recursive: true });
  await copyFile(from, to, constants.COPYFILE_FICLONE);
  await flush(to);
}

/** Copies the files that the target does not have yet, and returns the keys of those that the source lacks. */
export async function copyFiles(keys: Set<string>, from: string, to: string): Promise<string[]> {
  const missing: string[] = [];
  for (const key of keys) {
    if (existsSync(join(to, key))) continue;
    await copyDurably(join(from, key), join(to, key)).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT' || existsSync(join(from, key))) throw error;
      missing.push(key);
    });
  }
  return missing;
}
