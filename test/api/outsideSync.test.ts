/** What `/sync` promises a program that sends only the documented fields, and no cursor with its changes. */
import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@sunrafter/shared/dates';
import { expect, test } from 'vitest';
import { change, outcome, push, serverForFile } from './helpers';

const server = await serverForFile();
const ago = (minutes: number) => Date.now() - minutes * MINUTE_MS;

async function withCustomer() {
  const [admin, id] = [server.addCompany(), randomUUID()];
  await push(admin, change('customer', 'create', id, { name: 'Ingrid', tags: ['Farm'] }, ago(60)));
  const edit = (payload: object, at?: number) => push(admin, change('customer', 'update', id, payload, at));
  return { admin, id, edit, read: () => admin.get(`/customers/${id}`) };
}

test('each field goes to the later edit, whichever arrives first', async () => {
  const { edit, read } = await withCustomer();
  expect(await edit({ phone: '222', tags: ['Late'] }, ago(10))).toEqual(['applied']);
  expect(await edit({ phone: '111', tags: ['Early'], address: 'Rebhalde 14' }, ago(20))).toEqual(['superseded']);
  expect(await read()).toMatchObject({ name: 'Ingrid', phone: '222', tags: ['Late'], address: 'Rebhalde 14' });
});

test('a time in the future does not win for ever', async () => {
  const { admin, id, edit } = await withCustomer();
  await edit({ phone: '111' }, Date.now() + 365 * DAY_MS);
  expect(await admin.patch(`/customers/${id}`, { phone: '222' })).toMatchObject({ phone: '222' });
});

test('changes apply in order, each with its own result, and a refusal stops no other', async () => {
  const { admin, id, read } = await withCustomer();
  const changes = [
    change('customer', 'update', id, { phone: '111', email: 'nope' }),
    change('invoice', 'create', randomUUID(), {}),
    change('customer', 'merge', id, {}),
    { ...change('customer', 'update', id, {}), updatedAt: 'yesterday' },
    { ...change('customer', 'update', id, { address: 'Rebhalde 14' }), attempts: 3 },
  ];
  const refusedAt = (field: string) => ({
    status: 'refused',
    error: { code: 'invalid', fields: { [field]: expect.any(String) } },
  });
  const { results } = await admin.post('/sync', changes);
  expect(results).toMatchObject([...['email', 'entity', 'op', 'updatedAt'].map(refusedAt), { status: 'applied' }]);
  expect(results.map((result: any) => result.id)).toEqual(changes.map((sent) => sent.id));
  expect(await read()).toMatchObject({ phone: null, address: 'Rebhalde 14' });
});

test('a repeated change gets its first result again and lands once', async () => {
  const admin = server.addCompany();
  const { id: itemId } = await admin.post('/stock-items', { name: 'Rail' });
  const move = change('stockMove', 'create', randomUUID(), { itemId, delta: 5, reason: 'purchase' });
  expect((await Promise.all([push(admin, move, move), push(admin, move)])).flat()).toEqual(Array(3).fill('applied'));
  expect((await admin.get(`/stock-items/${itemId}`)).qty).toBe(5);
});

test('a batch of more than 1,000 changes is refused whole', async () => {
  const admin = server.addCompany();
  const changes = Array.from({ length: 1001 }, () => change('customer', 'create', randomUUID(), { name: 'Ingrid' }));
  expect(await outcome(admin, 'POST', '/sync', changes)).toBe('413 too_large: body');
  expect(await admin.list('/customers')).toEqual([]);
  expect(await push(admin)).toEqual([]);
});

test('a pull starts at the beginning, answers at once without `wait`, and with it at the next change', async () => {
  const { admin, edit } = await withCustomer();
  const first = await admin.get('/sync?cursor=&wait=');
  expect(first.more).toBe(false);
  expect(JSON.stringify(first.records)).toContain('Ingrid');
  expect((await admin.get(`/sync?cursor=${first.cursor}`)).records).toEqual({});
  const next = admin.get(`/sync?cursor=${first.cursor}&wait=50`);
  await edit({ name: 'Ingrid Albrecht' });
  expect(Object.keys((await next).records)).toEqual(['customer']);
});
