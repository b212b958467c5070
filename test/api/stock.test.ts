import { randomUUID } from 'node:crypto';
import { quantityOf } from '@sunrafter/shared/entities/stockMove';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { change, outcome, push, serverForFile } from './helpers';

const server = await serverForFile();
const { admin, installer } = server.addTeam();

const addItem = async (fields: object = {}) => (await admin.post('/stock-items', { name: 'Cable', ...fields })).id;

async function quantityAfter(deltas: number[]) {
  const itemId = await addItem();
  const moves = deltas.map((delta, age) =>
    change('stockMove', 'create', randomUUID(), { itemId, delta, reason: 'correction' }, Date.now() - age * 1000),
  );
  await push(installer, ...moves);
  return (await admin.patch(`/stock-items/${itemId}`, { qty: 999 })).qty;
}

test('a quantity is the exact sum of its moves, whatever their times, and cannot be set', async () => {
  expect(await quantityAfter([])).toBe(0);
  expect(await quantityAfter([0.1, 0.2])).toBe(0.3);
  expect(await quantityAfter([10, -3, -4, 1.005])).toBe(4.005);
});

test('the server and a device come to the same quantity', async () => {
  const delta = fc
    .integer({ min: -1e9, max: 1e9 })
    .filter(Boolean)
    .map((thousandths) => thousandths / 1000);
  const agree = fc.asyncProperty(fc.array(delta, { minLength: 20, maxLength: 50 }), async (deltas) => {
    expect(await quantityAfter(deltas)).toBe(quantityOf(deltas.map((each) => ({ delta: each }))));
  });
  await fc.assert(agree, { seed: 1, numRuns: 20 });
});

test('a move keeps the cost that the item had when it was made', async () => {
  const itemId = await addItem({ unitCost: 0.78 });
  const { id } = await installer.post('/stock-moves', { itemId, delta: 100, reason: 'purchase' });
  await admin.patch(`/stock-items/${itemId}`, { unitCost: 0.95 });
  expect((await admin.get(`/stock-moves/${id}`)).unitCost).toBe(0.78);
});

test('a move that makes no sense is refused', async () => {
  const move = (itemId: string, delta: number, reason: string) =>
    outcome(installer, 'POST', '/stock-moves', { itemId, delta, reason });
  expect(await move(await addItem(), -1, 'purchase')).toBe('400 invalid: delta');
  expect(await move(await addItem(), -1, 'project_use')).toBe('400 invalid: projectId');
  expect(await move(await addItem({ stocked: false }), 1, 'purchase')).toBe('409 item_not_stocked');
});
