import { Refusal } from '@sunrafter/shared/problems';
import type { Database } from '../database';

export const currentEpoch = (db: Database): string => db.value<string>('SELECT value FROM epoch')!;

/** A device that has not heard of a restore must first resend what the restore undid. */
export function requireEpoch(db: Database, expected: string | undefined): void {
  if (expected && expected !== currentEpoch(db)) throw new Refusal('new_epoch');
}

/** Tells devices that history went back: they resend their recent changes and fetch everything anew. */
export function startNewEpoch(db: Database): void {
  db.transaction(() => {
    db.run('UPDATE epoch SET value = lower(hex(randomblob(6)))');
    db.run('UPDATE company_sequences SET seq_at_restore = seq');
  });
}
