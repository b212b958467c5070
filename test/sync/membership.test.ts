import { DAY_MS, HOUR_MS } from '@sunrafter/shared/dates';
import { expect } from 'vitest';
import { offline, online, type TestDevice } from '../support/device';
import { addQuotingGround } from '../support/quotes';
import { expectInStep, test } from './fixtures';
import { backUp } from './support';

const expense = { kind: 'expense', date: '2027-01-05' } as const;

test('finance records arrive with the Sales role, and leave storage with it', async ({
  team: { admin, installer },
  deviceOf,
}) => {
  await admin.post('/ledger-entries', { ...expense, amount: 7331.17 });
  await admin.post('/stock-items', { name: 'Rail', unitCost: 4242.42 });
  const phone = await deviceOf(installer);
  const holdsMoney = async () =>
    ['7331.17', '4242.42', '9119.91', '5005.05'].filter(
      (
        (dump) => (figure) =>
          dump.includes(figure)
      )(await phone.disk.dump()),
    );
  expect(await holdsMoney()).toEqual([]);

  await admin.patch(`/members/${installer.member.id}`, { role: 'sales' });
  await phone.sync();
  await phone.create('ledgerEntry', { ...expense, amount: 9119.91 });
  await phone.sync();
  expect(await holdsMoney()).toEqual(['7331.17', '4242.42', '9119.91']);

  await phone.create('ledgerEntry', { ...expense, amount: 5005.05 });
  await phone.create('customer', { name: 'Anke Röder' });
  await admin.patch(`/members/${installer.member.id}`, { role: 'project' });
  await phone.sync();
  expect(await holdsMoney(), 'only what they typed and had not sent').toEqual(['5005.05']);
  expect(await admin.list('/customers')).toHaveLength(1);
  await expectInStep(phone, installer);
});

test('signing out clears the records, keeps unsent work, and never sends it as someone else', async ({
  team: { admin, sales },
  deviceOf,
}) => {
  const phone = await deviceOf(sales);
  await phone.create('customer', { name: 'Already sent' });
  await phone.sync();
  await phone.create('customer', { name: 'Not yet sent' });
  phone.network = offline;
  await phone.account.signOut();
  expect(await phone.disk.dump()).not.toContain('Already sent');

  phone.network = online;
  await phone.signIn(admin);
  await phone.sync();
  expect(phone.view.table('customer').size).toBe(1);
  await phone.account.signOut();
  await phone.signIn(sales);
  await phone.sync();
  expect((await sales.list('/customers'))[1]).toMatchObject({ name: 'Not yet sent', ownerId: sales.member.id });
});

test('an expired sign-in returns to Sign in and keeps the queue', async ({ server, team: { sales }, deviceOf }) => {
  const phone = await deviceOf(sales);
  await phone.create('customer', { name: 'Anke Röder' });
  server.advanceClock(100 * DAY_MS);
  await phone.sync();
  expect(phone.store.getState().account).toMatchObject({
    phase: 'signedOut',
    ending: { reason: 'expired', unsent: [{}] },
  });
  const again = server.signIn(sales.member.companyId, sales.member.id);
  await phone.signIn(again);
  await phone.sync();
  expect(await again.list('/customers')).toHaveLength(1);
});

test('a removed member’s device drops the records at once, and shows their unsent work', async ({
  team: { admin, sales },
  deviceOf,
}) => {
  const { id: customerId } = await admin.post('/customers', { name: 'Anke Röder', address: 'Mühlenweg 14' });
  const phone = await deviceOf(sales, { live: true });
  phone.network = (request, send) =>
    (request.method === 'post' && request.url === '/sync' ? offline : online)(request, send);
  await phone.create('contactLog', { customerId, text: 'Wants a battery' });
  await admin.delete(`/members/${sales.member.id}`);
  await expect.poll(() => phone.store.getState().account.phase).toBe('signedOut');
  await phone.start();
  expect(phone.store.getState().account).toMatchObject({
    ending: { reason: 'removed', unsent: [{ subject: 'Anke Röder', payload: { text: 'Wants a battery' } }] },
  });
  expect(await phone.disk.dump()).not.toContain('Mühlenweg');
});

test('after a restore from an older backup, devices resend their recent work unasked, and converge', async ({
  server,
  team: { admin, sales },
  deviceOf,
}) => {
  const { id: itemId } = await admin.post('/stock-items', { name: 'Rail' });
  const [phone, office] = [await deviceOf(sales, { live: true }), await deviceOf(admin, { live: true })];
  await phone.create('stockMove', { itemId, delta: 10, reason: 'purchase' });
  await phone.sync();
  const restore = backUp(server);

  const customerId = await phone.create('customer', { name: 'After the backup' });
  const fileId = await phone.upload('photo', { customerId });
  for (const delta of [1, 2]) {
    server.advanceClock(2 * HOUR_MS);
    await phone.create('stockMove', { itemId, delta, reason: 'purchase' });
    await phone.sync();
  }
  phone.network = offline;
  await phone.update('customer', customerId, { phone: '0761 555' });
  await restore();
  phone.network = online;

  await expect
    .poll(() => office.view.get('fileRecord', fileId) && office.view.get('customer', customerId)?.phone)
    .toBe('0761 555');
  await Promise.all([admin.refresh(), sales.refresh(), phone.sync()]);
  expect(await admin.get(`/stock-items/${itemId}`)).toMatchObject({ qty: 13 });
  expect(phone.refused).toEqual([]);
  await expectInStep(phone, sales);
});

test('after a restore, the PDF of a quote send that is now refused is not uploaded again', async ({
  server,
  team,
  deviceOf,
}) => {
  const { request } = await addQuotingGround(team.admin);
  const { id: quoteId } = await team.admin.post('/quotes', { requestId: request.id });
  const [phone, office] = [await deviceOf(team.sales), await deviceOf(team.admin)];
  async function sendQuote(device: TestDevice, label: string) {
    const draft = device.view.get('quote', quoteId)!;
    await device.editor.save(
      device.editor.update('quote', draft, {
        status: 'sent',
        lines: [{ itemId: null, label, qty: 1, unitPrice: 100 }],
      }),
      device.editor.upload(device.pick(label, 'quote.pdf', 'application/pdf'), { quoteId }),
    );
    await device.sync();
  }

  const restore = backUp(server);
  await sendQuote(phone, 'Before the restore');
  await restore();
  await office.sync();
  await sendQuote(office, 'After the restore');
  await phone.sync();

  const { pdfFileId } = await team.admin.get(`/quotes/${quoteId}`);
  expect(String(await team.admin.get(`/files/${pdfFileId}`))).toBe('After the restore');
  expect(phone.refused.map(({ entity }) => entity)).toEqual(['quote', 'fileRecord']);
});

test('a sent change leaves the device after seven days', async ({ server, team, deviceOf }) => {
  const phone = await deviceOf(team.sales);
  await phone.create('customer', { name: 'Anke Röder' });
  for (const [days, kept] of [
    [0, 1],
    [6, 1],
    [2, 0],
  ]) {
    server.advanceClock(days * DAY_MS);
    await phone.sync();
    expect(phone.disk.keys('queue')).toHaveLength(kept);
  }
});

test('a sent change is retained when the device clock jumps forward during a pull', async ({ team, deviceOf }) => {
  const phone = await deviceOf(team.sales);
  await phone.create('customer', { name: 'Anke Röder' });
  await phone.sync();
  phone.network = (_request, send) => {
    phone.clockErrorMs = 365 * DAY_MS;
    return send();
  };
  await phone.sync();
  expect(phone.disk.keys('queue')).toHaveLength(1);
});
