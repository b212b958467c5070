import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { flush } from '../files/FileFolder';
import { dataPaths } from '../settings';
import { copyFiles, snapshot, storageKeys, type Summary } from './contents';

/** Copies the database as of one moment, with exactly the files that it then had. The server may keep running. */
export async function backUp(dataDir: string, folder: string): Promise<Summary> {
  const [live, backup] = [dataPaths(dataDir), dataPaths(folder)];
  if (!existsSync(live.database)) throw new Error(`DATA_DIR (${dataDir}) holds no Sunrafter database.`);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length) throw new Error(`${folder} is not empty. Name a new or empty folder.`);

  // The database gets its real name last, so a backup that was cut short cannot be restored by mistake.
  const unfinished = `${backup.database}.unfinished`;
  let earlierKeys = new Set<string>();
  for (;;) {
    await rm(unfinished, { force: true });
    snapshot(live.database, unfinished);
    const keys = storageKeys(unfinished);
    const missing = await copyFiles(keys, live.files, backup.files);
    for (const key of earlierKeys) if (!keys.has(key)) await rm(join(backup.files, key), { force: true });
    earlierKeys = keys;

    // A file that someone deleted during the copying calls for a later snapshot, which no longer lists it.
    const liveKeys = storageKeys(live.database);
    if (missing.some((key) => !liveKeys.has(key))) continue;
    await flush(unfinished);
    await rename(unfinished, backup.database);
    return { copied: keys.size - missing.length, missing };
  }
}
