import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Database } from '../database';
import { lockDataDir } from '../dataLock';
import { startNewEpoch } from '../records/epoch';
import { dataPaths } from '../settings';
import { copyFiles, reading, snapshot, storageKeys, type Summary } from './contents';

export interface RestoreSummary extends Summary {
  /** Where the data that was there before has been put. */
  setAside?: string;
}

function partsOf(folder: string): string[] {
  const { database, files } = dataPaths(folder);
  return [files, `${database}-wal`, `${database}-shm`, database].filter((path) => existsSync(path));
}

async function moveParts(from: string, to: string): Promise<void> {
  for (const path of partsOf(from)) await rename(path, join(to, basename(path)));
}

function requireSound(folder: string): void {
  const { database } = dataPaths(folder);
  if (!existsSync(database)) throw new Error(`${folder} holds no finished Sunrafter backup.`);
  let verdict: unknown;
  try {
    verdict = reading(database, (sqlite) => sqlite.pragma('integrity_check', { simple: true }));
    storageKeys(database);
  } catch (error) {
    verdict = (error as Error).message;
  }
  if (verdict !== 'ok') throw new Error(`The database in ${folder} is damaged: ${String(verdict)}`);
}

/** Makes a data folder from the backup, ready for this release and with a history that devices know to be new. */
async function stage(folder: string, staging: string): Promise<Summary> {
  const [backup, staged] = [dataPaths(folder), dataPaths(staging)];
  await mkdir(staging);
  snapshot(backup.database, staged.database);
  const db = new Database(staged.database);
  startNewEpoch(db);
  db.close();
  const keys = storageKeys(backup.database);
  const missing = await copyFiles(keys, backup.files, staged.files);
  return { copied: keys.size - missing.length, missing };
}

/** Puts a backup in place while the server is stopped. Existing data is touched only with `replace`, and then kept. */
export async function restore(folder: string, dataDir: string, replace: boolean): Promise<RestoreSummary> {
  requireSound(folder);
  const unlock = lockDataDir(dataDir);
  const staging = join(dataDir, 'restoring');
  const clearStaging = (): Promise<void> => rm(staging, { recursive: true, force: true });
  try {
    const hasData = partsOf(dataDir).length > 0;
    if (hasData && !replace)
      throw new Error(`DATA_DIR (${dataDir}) already holds data. Add --replace to set it aside.`);
    await clearStaging();
    const summary = await stage(folder, staging);
    const setAside = hasData ? await mkdtemp(join(dataDir, 'replaced-')) : undefined;
    if (setAside) await moveParts(dataDir, setAside);
    await moveParts(staging, dataDir);
    return { ...summary, setAside };
  } finally {
    await clearStaging().finally(unlock);
  }
}
