import Big from 'big.js';
import type { LedgerEntry } from '../entities/ledgerEntry';
import type { StockMove } from '../entities/stockMove';
import { roundMoney, sumOf } from './money';

export interface Margin {
  income: number;
  expenses: number;
  stockUsed: number;
  margin: number;
}

/** Income less expenses less the stock used, at the cost stamped on each move. */
export function marginOf(entries: readonly LedgerEntry[], moves: readonly StockMove[] = []): Margin {
  const total = (kind: LedgerEntry['kind']): number =>
    roundMoney(
      sumOf(
        entries.filter((entry) => entry.kind === kind),
        ({ amount }) => amount,
      ),
    );
  const [income, expenses] = [total('income'), total('expense')];
  const used = moves.filter(({ reason }) => reason === 'project_use');
  const stockUsed = roundMoney(sumOf(used, ({ delta, unitCost }) => Big(-delta).times(unitCost)));
  return { income, expenses, stockUsed, margin: roundMoney(Big(income).minus(expenses).minus(stockUsed)) };
}
