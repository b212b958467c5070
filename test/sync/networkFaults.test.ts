import type { RequestListener } from 'node:http';
import { DAY_MS, HOUR_MS } from '@sunrafter/shared/dates';
import { expect, onTestFinished } from 'vitest';
import { backoffMs } from '../../mobile/src/sync/Loop';
import { listen } from '../../server/src/http/listen';
import { offline, online, type Network } from '../support/device';
import { expectInStep, test } from './fixtures';

const losesReplies: Network = (_request, send) => send().then(() => Promise.reject(new Error('Lost')));

/** A network on which something else answers in the server's place. */
async function impostor(answer: RequestListener): Promise<Network> {
  const listener = await listen(answer, 0, '127.0.0.1');
  onTestFinished(() => listener.close(0));
  return (_request, send) => send({ baseURL: `http://127.0.0.1:${listener.port}` });
}

test('an app killed during a push drains its queue after the restart, with nothing doubled', async ({
  team,
  deviceOf,
}) => {
  const { id: itemId } = await team.admin.post('/stock-items', { name: 'Rail' });
  const phone = await deviceOf(team.installer);
  for (const delta of [10, -3]) await phone.create('stockMove', { itemId, delta, reason: 'correction' });
  phone.network = (_request, send) => send().finally(() => phone.kill());
  await phone.sync();
  phone.network = online;
  await phone.start();
  expect(phone.waiting).toHaveLength(2);
  await phone.sync();
  expect(await team.admin.get(`/stock-items/${itemId}`)).toMatchObject({ qty: 7 });
  expect(phone.refused).toEqual([]);
  await expectInStep(phone, team.installer);
});

test.for([
  [200, '<html>Welcome to the hotel</html>'],
  [401, '<html>Log in</html>'],
  [403, '<html>Blocked</html>'],
  [401, '{"error":{"code":"unauthenticated","message":"Not our server"}}'],
  [502, 'Bad gateway'],
] as const)('a captive portal or proxy answering %i %s changes nothing', async ([status, body], { team, deviceOf }) => {
  const phone = await deviceOf(team.sales);
  await phone.create('customer', { name: 'Anke Röder' });
  phone.network = await impostor((_req, res) => res.writeHead(status).end(body));
  await phone.sync();
  expect(phone.waiting).toMatchObject([{ attempts: 1 }]);
  expect(phone.store.getState()).toMatchObject({
    account: { phase: 'signedIn' },
    sync: { status: { isOffline: true } },
  });
  phone.network = online;
  await phone.sync();
  await expectInStep(phone, team.sales);
});

test.for<[string, RequestListener]>([
  ['never answers', () => undefined],
  ['stalls mid-body', (_req, res) => res.writeHead(200, { 'sunrafter-time': Date.now() }).write('{"results":[')],
])('a server that %s is given up on, and tried again', async ([, answer], { team, deviceOf }) => {
  const phone = await deviceOf(team.sales, { stallMs: 500, live: true });
  phone.network = await impostor(answer);
  await phone.create('customer', { name: 'Anke Röder' });
  await expect.poll(() => phone.waiting[0].attempts).toBeGreaterThan(0);
  phone.network = online;
  await expect.poll(() => phone.waiting).toEqual([]);
  expect(await team.admin.list('/customers')).toHaveLength(1);
});

test.for([
  [500, 'server_error'],
  [429, 'too_many_attempts'],
] as const)('after one %i the queue drains with no user action', async ([status, code], { team, deviceOf }) => {
  const [phone, office] = [await deviceOf(team.sales, { live: true }), await deviceOf(team.admin, { live: true })];
  phone.network = await impostor((_req, res) => {
    phone.network = online;
    res.writeHead(status, { 'sunrafter-time': Date.now() }).end(JSON.stringify({ error: { code } }));
  });
  const id = await phone.create('customer', { name: 'Anke Röder' });
  await expect.poll(() => office.view.get('customer', id)?.name).toBe('Anke Röder');
  expect(phone.refused).toEqual([]);
});

test('there is no cap on attempts, and the pause between them is capped and jittered', async ({ team, deviceOf }) => {
  const phone = await deviceOf(team.sales);
  await phone.create('customer', { name: 'Anke Röder' });
  phone.network = offline;
  for (let attempt = 0; attempt < 300; attempt++) await phone.sync();
  await phone.start();
  expect(phone.waiting).toMatchObject([{ attempts: 300 }]);
  phone.network = online;
  await phone.sync();
  expect(await team.admin.list('/customers')).toHaveLength(1);

  const pauses = [1, 3, 5000, 5000].map(backoffMs);
  expect(pauses[0]).toBeLessThan(pauses[1]);
  expect(pauses[2]).not.toBe(pauses[3]);
  expect(Math.max(...pauses)).toBeLessThanOrEqual(30_000);
});

test('a lost reply and then an expired token apply each stock move once', async ({ server, team, deviceOf }) => {
  const { id: itemId } = await team.admin.post('/stock-items', { name: 'Rail' });
  const phone = await deviceOf(team.installer);
  await phone.create('stockMove', { itemId, delta: 5, reason: 'purchase' });
  phone.network = losesReplies;
  await phone.sync();
  server.advanceClock(2 * HOUR_MS);
  phone.network = online;
  await phone.sync();
  expect(phone.view.where('stockMove', 'itemId', itemId)).toMatchObject([{ delta: 5 }]);
  expect([phone.waiting, phone.refused]).toEqual([[], []]);
});

test('a refresh whose reply was lost still works a day later', async ({ server, team, deviceOf }) => {
  const phone = await deviceOf(team.sales);
  server.advanceClock(2 * HOUR_MS);
  phone.network = (request, send) => (request.url === '/auth/refresh' ? losesReplies : online)(request, send);
  await phone.sync();
  expect(phone.state.status.isOffline).toBe(true);
  server.advanceClock(DAY_MS);
  phone.network = online;
  await phone.start();
  await phone.sync();
  expect(phone.store.getState()).toMatchObject({
    account: { phase: 'signedIn' },
    sync: { status: { isOffline: false } },
  });
});

test('calls that meet a 401 together share one refresh', async ({ server, team, deviceOf }) => {
  const phone = await deviceOf(team.sales);
  server.advanceClock(2 * HOUR_MS);
  const urls = [];
  phone.network = ({ url }, send) => (urls.push(url), send());
  await Promise.all([1, 2, 3].map(() => phone.engine.api.call({ url: '/members' })));
  expect(urls.filter((url) => url === '/auth/refresh')).toHaveLength(1);
});

test('an edit made while its create is in flight ends as one record with the latest value', async ({
  team,
  deviceOf,
}) => {
  const phone = await deviceOf(team.sales);
  const id = await phone.create('customer', { name: 'Anke' });
  phone.network = async (_request, send) => {
    phone.network = online;
    await phone.update('customer', id, { name: 'Anke Röder' });
    return send();
  };
  await phone.sync();
  expect(await team.admin.list('/customers')).toMatchObject([{ id, name: 'Anke Röder' }]);
  expect(phone.replaced).toEqual([]);
});
