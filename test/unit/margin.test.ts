import type { LedgerEntry } from '@sunrafter/shared/entities/ledgerEntry';
import type { StockMove } from '@sunrafter/shared/entities/stockMove';
import { marginOf } from '@sunrafter/shared/finance/margin';
import { expect, test } from 'vitest';

const income = (amount: number) => ({ kind: 'income', amount }) as LedgerEntry;
const expense = (amount: number) => ({ kind: 'expense', amount }) as LedgerEntry;
const move = (delta: number, unitCost: number, reason = 'project_use') => ({ delta, unitCost, reason }) as StockMove;

test('margin is income less expenses less the stock used, at the cost on each move', () => {
  const entries = [income(3000), income(6139.2), expense(615), expense(164.99)];
  expect(marginOf(entries, [move(-10, 92.5), move(-4, 98), move(-1, 1150)])).toEqual({
    income: 9139.2,
    expenses: 779.99,
    stockUsed: 2467,
    margin: 5892.21,
  });
});

test('a return lowers the stock used, and purchases and corrections do not count', () => {
  const moves = [move(-14, 100), move(2, 100), move(50, 100, 'purchase'), move(-1, 100, 'correction')];
  expect(marginOf([], moves)).toMatchObject({ stockUsed: 1200, margin: -1200 });
});

test('stock is summed exactly and rounded half up, once', () => {
  expect(marginOf([], [move(-1, 0.335), move(-1, 0.335), move(-1, 0.335)]).stockUsed).toBe(1.01);
});

test('breaking even is a plain zero', () => {
  expect(marginOf([income(0.3), expense(0.1), expense(0.2)]).margin).toBe(0);
  expect(marginOf([], [])).toEqual({ income: 0, expenses: 0, stockUsed: 0, margin: 0 });
});
