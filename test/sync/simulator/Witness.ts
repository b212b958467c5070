import type { Database } from '../../../server/src/database';
import { tables } from '../../../server/src/records/tables';
import type { Person } from './World';

/** Something a person typed. Its text is unique, so it can be followed wherever it goes. */
export interface Typed {
  text: string;
  slot: string;
  author: Person;
  at: number;
  /** The text that the author saw in its place. */
  over?: string;
  isFinance: boolean;
  /** `unsure` if the app died while saving. */
  saved: boolean | 'unsure';
  /** How often its author sent it again, by "Use mine" or by resending. */
  repeats: number;
}

interface Displacement {
  text: string;
  by: Person;
  /** What took its place, if anything. */
  successor?: string;
}

export const textsIn = (value: unknown): string[] => JSON.stringify(value)?.match(/~\w+~/g) ?? [];

/** Returns the texts that `payload` writes. A quote's `snapshot` and a list's `remove` only refer to existing ones. */
export function getWrittenTexts(payload: object): string[] {
  return textsIn(JSON.stringify(payload, (key, value) => (key === 'snapshot' || key === 'remove' ? undefined : value)));
}

/** Watches SQLite through triggers, so that what it knows of each text's fate owes nothing to the sync code. */
export class Witness {
  readonly typed = new Map<string, Typed>();
  /** Whose call the server is working on. */
  caller!: Person;
  /** Texts that had been replaced or deleted before a restore brought them back. */
  restoredTexts = new Set<string>();
  log = { landed: [] as string[], displaced: [] as Displacement[], told: [] as string[] };

  watch({ sqlite }: Database) {
    sqlite.function('witness', (before, after) => this.onWrite(textsIn(before), textsIn(after)));
    sqlite.function('witness_notice', (memberId, mine) =>
      this.log.told.push(...textsIn(mine).map((text) => memberId + text)),
    );
    const trigger = (name: string, event: string, call: string) =>
      sqlite.exec(
        `CREATE TEMP TRIGGER IF NOT EXISTS ${name}_${event} AFTER ${event} ON ${name} BEGIN SELECT ${call}; END`,
      );

    trigger('replaced_edits', 'INSERT', 'witness_notice(new.member_id, new.mine)');
    for (const { name, columns } of Object.values(tables)) {
      if (name === 'replaced_edits' || name === 'notifications') continue;
      const typedColumns = columns.filter(({ field }) => field !== 'snapshot' && field !== 'parts');
      const row = (version: string) =>
        `concat(${typedColumns.map((column) => `${version}.${column.name}`).join(', ')})`;
      trigger(name, 'INSERT', `witness('', ${row('new')})`);
      trigger(name, 'UPDATE', `witness(${row('old')}, ${row('new')})`);
      trigger(name, 'DELETE', `witness(${row('old')}, '')`);
    }
  }

  private onWrite(before: string[], after: string[]) {
    const arrived = [...new Set(after)].filter((text) => !before.includes(text));
    this.log.landed.push(...arrived);
    for (const text of before.filter((old) => !after.includes(old))) {
      const successor = arrived.find((other) => this.typed.get(other)!.slot === this.typed.get(text)!.slot);
      this.log.displaced.push({ text, by: this.caller, successor });
    }
    return null;
  }
}
