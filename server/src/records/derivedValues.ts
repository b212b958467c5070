import type { EntityName, RecordOf } from '@sunrafter/shared/entities';
import { progressOf, type Task } from '@sunrafter/shared/entities/task';
import { quoteTotals } from '@sunrafter/shared/finance/quoteTotals';
import type { Database } from '../database';

/** An item has thousands of moves, so SQLite adds them up: in whole thousandths, which keeps the sum exact. */
export const stockOf = (db: Database, itemId: string): number =>
  db.value<number>('SELECT total(round(delta * 1000)) / 1000 FROM stock_moves WHERE item_id = ?', itemId)!;

/** What REST replies add to the stored fields. */
export const derivedValues: { [E in EntityName]?: (record: RecordOf<E>, db: Database) => Record<string, number> } = {
  stockItem: ({ id }, db) => ({ qty: stockOf(db, id) }),
  project: ({ id }, db) => ({
    progress: progressOf(db.all<Task>('SELECT status FROM tasks WHERE project_id = ?', id)),
  }),
  quote: (quote) => ({ total: quoteTotals(quote).total }),
};
