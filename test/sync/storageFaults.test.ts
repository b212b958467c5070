import { MINUTE_MS } from '@sunrafter/shared/dates';
import { expect } from 'vitest';
import { StorageFull } from '../../mobile/src/sync/Shelf';
import { offline, online } from '../support/device';
import type { TestServer } from '../support/server';
import { expectInStep, test } from './fixtures';
import { recordsOn } from './support';

const addCustomers = (server: TestServer, companyId: string, count: number) =>
  server.services.writer.transact(companyId, (tx) =>
    Array.from(
      { length: count },
      (_, index) =>
        tx.create('customer', { name: `Şule ${index} 🌞`, address: `Mühlenweg ${index}`, ownerId: null }).id,
    ),
  );

test(
  'a restart finds 50,000 records and a 3 MB queue, where no value may pass 2 MB',
  { timeout: 180_000 },
  async ({ server, team, deviceOf }) => {
    const [customerId] = addCustomers(server, team.admin.member.companyId, 50_000);
    const phone = await deviceOf(team.sales);
    phone.network = offline;
    await phone.editor.save(
      ...Array.from({ length: 320 }, () => phone.editor.create('contactLog', { customerId, text: 'x'.repeat(10_000) })),
    );
    const before = JSON.stringify(recordsOn(phone));

    await phone.start();
    expect(phone.view.table('customer').size).toBe(50_000);
    expect(JSON.stringify(recordsOn(phone)) === before).toBe(true);
    phone.network = online;
    await phone.sync();
    expect(await team.admin.list('/contact-logs')).toHaveLength(320);
  },
);

test('on full storage the cache gives way, then Save fails, and the queue stays whole', async ({
  server,
  team,
  deviceOf,
}) => {
  addCustomers(server, team.admin.member.companyId, 20);
  const phone = await deviceOf(team.sales);
  await phone.create('customer', { name: 'First' });
  phone.disk.capacity = phone.disk.used;
  await phone.create('customer', { name: 'Second' });
  expect(phone.disk.keys('cache')).toEqual([]);

  phone.disk.capacity = phone.disk.used + 500;
  const tooMuch = ['Third', 'Fourth'].map((name) => phone.editor.create('customer', { name }));
  await expect(phone.editor.save(...tooMuch)).rejects.toThrow(StorageFull);
  expect(phone.view.table('customer').size).toBe(22);
  await phone.start();
  expect(phone.waiting.map(({ payload }) => payload.name)).toEqual(['First', 'Second']);
});

test('a cache that gave way is written again once there is room', async ({ server, team, deviceOf }) => {
  addCustomers(server, team.admin.member.companyId, 20);
  const phone = await deviceOf(team.sales);
  phone.disk.capacity = phone.disk.used;
  await phone.create('customer', { name: 'First' });
  await phone.sync();
  phone.disk.capacity = Infinity;
  phone.clockErrorMs = 11 * MINUTE_MS;
  await phone.create('customer', { name: 'Second' });
  await phone.sync();
  await phone.start();
  await expectInStep(phone, team.sales);
});

test.for(['corrupt', 'unreadable'])(
  'a stored value that is %s at start costs nothing',
  async (fault, { team, deviceOf }) => {
    const phone = await deviceOf(team.sales);
    await phone.create('customer', { name: 'Hit' });
    await phone.create('customer', { name: 'Spared' });
    const { disk } = phone;
    const [queueKey] = disk.keys('queue');
    const original = disk.values.get(queueKey);
    for (const key of [queueKey, ...disk.keys('cache')]) {
      if (fault === 'corrupt') disk.values.set(key, disk.values.get(key).slice(0, 90));
      else disk.unreadable.add(key);
    }
    const damaged = disk.values.get(queueKey);

    await phone.start();
    expect(phone.state.status.unreadable).toBe(1);
    await phone.create('customer', { name: 'Later' });
    await phone.sync();
    await expectInStep(phone, team.sales);
    expect(disk.values.get(queueKey)).toBe(damaged);

    disk.unreadable.clear();
    disk.values.set(queueKey, original);
    await phone.start();
    await phone.sync();
    expect((await team.admin.list('/customers')).map(({ name }) => name)).toEqual(['Spared', 'Later', 'Hit']);
  },
);

test('an app killed at any storage write of a pull still converges', async ({ server, team, deviceOf }) => {
  let kills = 0;
  for (let survived = false; !survived;) {
    const ids = addCustomers(server, team.admin.member.companyId, 4);
    const phone = await deviceOf(team.sales);
    phone.network = ({ params }, send) => send({ params: { ...params, limit: 1 } });
    await team.admin.delete(`/customers/${ids[0]}`);
    for (const id of ids.slice(1)) await team.admin.patch(`/customers/${id}`, { phone: '0761 1' });

    phone.writesUntilKill = kills + 1;
    await phone.sync();
    survived = !phone.isDead;
    kills += Number(phone.isDead);
    await phone.start();
    await phone.sync();
    await expectInStep(phone, team.sales);
  }
  expect(kills).toBe(4);
});

test('an app killed while it compacts its cache still opens with every record, offline', async ({
  server,
  team,
  deviceOf,
}) => {
  const [id, goneId] = addCustomers(server, team.admin.member.companyId, 3);
  const phone = await deviceOf(team.sales);
  await team.admin.delete(`/customers/${goneId}`);
  let kills = 0;
  for (let edit = 0; edit < 110; edit++) {
    await team.admin.patch(`/customers/${id}`, { phone: `0761 ${edit}` });
    phone.writesUntilKill = 2 + 2 * kills;
    await phone.sync();
    if (!phone.isDead) continue;
    kills++;
    await phone.start();
    await expectInStep(phone, team.sales);
  }
  expect(kills).toBeGreaterThan(1);
  expect(phone.disk.keys('cache').length).toBeLessThan(20);
});

test('an upgrade that resets the cache keeps pending work', async ({ team, deviceOf }) => {
  const { id } = await team.admin.post('/customers', { name: 'Anke Röder' });
  const phone = await deviceOf(team.sales);
  await phone.update('customer', id, { phone: '0761 555' });
  for (const key of phone.disk.keys('cache')) {
    phone.disk.values.set(key.replace(/cache\/\d+/, 'cache/0'), phone.disk.values.get(key));
    phone.disk.values.delete(key);
  }
  await phone.start();
  expect(phone.disk.keys('cache')).toEqual([]);
  await phone.sync();
  expect(await team.admin.get(`/customers/${id}`)).toMatchObject({ phone: '0761 555' });
  await expectInStep(phone, team.sales);
});

test('a queue entry of format 1 opens and is sent', async ({ server, team, deviceOf }) => {
  const phone = await deviceOf(team.sales);
  const [id, recordId] = ['0b0e7a52-6c1f-4a39-9d55-3f0c2f6f1a01', '5f3c9d1e-8a47-4c2b-b6e0-7d9a1c4e2b02'];
  phone.disk.values.set(
    `sunrafter/${encodeURIComponent(server.url)}/${team.sales.member.id}/queue/000000000001-${id}`,
    `{"format":1,"id":"${id}","entity":"customer","recordId":"${recordId}","op":"create","payload":{"name":"Anke Röder","tags":["farm"]},"updatedAt":"2027-01-05T09:00:00.000Z","seen":"0a1b2c3d4e5f.sales.4","device":"${id}","subject":"Anke Röder","attempts":3}`,
  );
  await phone.start();
  await phone.sync();
  expect(await team.admin.get(`/customers/${recordId}`)).toMatchObject({ name: 'Anke Röder', tags: ['farm'] });
});

test('a photo taken offline uploads once, after the cache folder is cleared, a restart and a lost reply', async ({
  team,
  deviceOf,
}) => {
  const phone = await deviceOf(team.installer);
  const customerId = await phone.create('customer', { name: 'Anke Röder' });
  const fileId = await phone.upload('the barn roof', { customerId });
  phone.disk.cacheFolder.clear();
  await phone.start();
  phone.network = ({ url }, send) => (url === '/files' ? send().then(() => Promise.reject(new Error('Lost'))) : send());
  await phone.sync();
  expect(phone.waiting).toMatchObject([{ recordId: fileId, attempts: 1 }]);
  phone.network = online;
  await phone.sync();

  expect(await team.admin.list('/files')).toMatchObject([{ id: fileId, name: 'roof.jpg', customerId }]);
  expect(String(await team.admin.get(`/files/${fileId}`))).toBe('the barn roof');
  await expectInStep(phone, team.installer);
});

test('an idle sync is one request and no storage write', async ({ team, deviceOf }) => {
  const phone = await deviceOf(team.sales);
  await phone.create('customer', { name: 'Anke Röder' });
  await phone.sync();
  const { writes } = phone.disk;
  const calls = [];
  phone.network = ({ method }, send) => (calls.push(method), send());
  await phone.sync();
  expect([calls, phone.disk.writes]).toEqual([['get'], writes]);
});
