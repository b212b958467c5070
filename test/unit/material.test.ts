import { quantityOf, type StockMove } from '@sunrafter/shared/entities/stockMove';
import { materialOf } from '@sunrafter/shared/stock/material';
import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const part = (itemId: string, qty: number) => ({ itemId, label: itemId, qty });
const move = (itemId: string, delta: number, reason = 'project_use') => ({ itemId, delta, reason }) as StockMove;

test('a quantity is the exact decimal sum of its moves', () => {
  const deltas = fc.array(fc.integer({ min: -1e9, max: 1e9 }).map((thousandths) => thousandths / 1000));
  fc.assert(
    fc.property(deltas, (list) => {
      const exact = list.reduce((sum, delta) => sum.plus(delta), Big(0));
      expect(quantityOf(list.map((delta) => ({ delta })))).toBe(exact.toNumber());
    }),
    { seed: 1 },
  );
});

test('only what has not been booked is left to book', () => {
  const parts = [part('panel', 14), part('inverter', 1), part('cable', 0.3), part('hook', 20)];
  const moves = [move('panel', -6), move('panel', 2), move('cable', -0.1), move('hook', -24)];
  expect(materialOf(parts, moves)).toEqual([
    { itemId: 'panel', planned: 14, used: 4, unbooked: 10 },
    { itemId: 'inverter', planned: 1, used: 0, unbooked: 1 },
    { itemId: 'cable', planned: 0.3, used: 0.1, unbooked: 0.2 },
    { itemId: 'hook', planned: 20, used: 24, unbooked: 0 },
  ]);
});

test('an item that the quote lists twice is one line', () => {
  expect(materialOf([part('panel', 8), part('panel', 6)], [move('panel', -8)])).toEqual([
    { itemId: 'panel', planned: 14, used: 8, unbooked: 6 },
  ]);
});

test('stock beyond the list shows until all of it has come back', () => {
  const moves = [move('clamp', -5), move('rail', -3), move('rail', 3), move('fuse', 9, 'purchase')];
  expect(materialOf([], moves)).toEqual([{ itemId: 'clamp', planned: 0, used: 5, unbooked: 0 }]);
});
