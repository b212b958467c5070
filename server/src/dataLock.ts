import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';

/** Gives a server that is shutting down a moment to make way for its successor. */
const PATIENCE_MS = 2000;

/**
 * Creates the data folder if need be, claims it for this process, and returns the function that gives it up.
 * It borrows SQLite's file lock, which the system releases however the process ends, so none is ever left behind.
 */
export function lockDataDir(dataDir: string): () => void {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    const lock = new Sqlite(join(dataDir, 'lock'), { timeout: PATIENCE_MS });
    lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
    return () => void lock.close();
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    const reason = code === 'SQLITE_BUSY' ? 'is in use by a running server or restore.' : `cannot be used: ${message}`;
    throw new Error(`DATA_DIR (${dataDir}) ${reason}`, { cause });
  }
}
