import { randomUUID } from 'node:crypto';
import { entities } from '@sunrafter/shared/entities';
import { expect, test } from 'vitest';
import { fileForm, type Api } from '../support/api';
import { addEverything, addExample, addParents, MONEY } from './examples';
import { change, push, serverForFile } from './helpers';

const server = await serverForFile();
const MONEY_FIELDS = /"(unitCost|unitPrice|amount|total|totalCost|tariff|discountPct)"/;

/** Every reply that the member can get about the records that the Admin lists. */
async function allReplies(member: Api, admin: Api) {
  const replies = [await member.get('/sync')];
  for (const { path } of Object.values(entities)) {
    replies.push((await member.call('GET', `/${path}`)).body);
    for (const { id } of await admin.list(`/${path}`)) {
      for (const method of ['GET', 'PATCH']) {
        const { body } = await member.call(method, `/${path}/${id}`);
        replies.push(Buffer.isBuffer(body) ? String(body) : body);
      }
    }
  }
  return JSON.stringify(replies);
}

test('check 10: Project staff get a sold job’s parts and stock, and no money figure by any route', async () => {
  const { admin, installer } = server.addTeam();
  const parents = await addParents(admin);
  const ids = await addEverything(admin, parents);
  await admin.post('/files', fileForm({ quoteId: ids.quote!, projectId: parents.projectId }, 'Total 7777.88'));
  await admin.patch(`/quotes/${ids.quote}`, {
    status: 'sent',
    calcResultId: ids.calcResult,
    roofDesignId: ids.roofDesign,
  });
  await admin.patch(`/quotes/${ids.quote}`, { status: 'accepted' });
  const move = await addExample(installer, 'stockMove', parents, { unitCost: 1 });

  expect(await allReplies(admin, admin)).toMatch(MONEY);
  for (const figure of [MONEY, MONEY_FIELDS])
    expect(JSON.stringify(move) + (await allReplies(installer, admin))).not.toMatch(figure);
  expect((await installer.get(`/projects/${parents.projectId}`)).parts).toEqual([
    { itemId: parents.itemId, label: 'Helvane 500', qty: 1 },
  ]);
  expect((await installer.get(`/stock-items/${parents.itemId}`)).qty).toBe(-5);
  expect((await admin.get(`/stock-moves/${move.id}`)).unitCost).toBe(7777.11);
});

test('nor does someone who was moved to that role, through earlier conflicts, notifications or receipts', async () => {
  const admin = server.addCompany();
  const moved = server.addMember(admin, 'admin', 'Lea Sommer');
  const ids = await addEverything(admin, await addParents(admin));
  const { cursor: seen } = await admin.get('/sync');
  const offlineEdits = (figure: number, name: string, device = randomUUID()) => [
    { ...change('stockItem', 'update', ids.stockItem!, { unitCost: figure, name }), device, seen },
    { ...change('ledgerEntry', 'update', ids.ledgerEntry!, { amount: figure }), device, seen },
  ];
  const edits = offlineEdits(1, 'Mine');
  await push(moved, ...edits);
  await push(admin, ...offlineEdits(7777.01, 'Theirs'));
  const conflicts = await moved.list('/replaced-edits');
  expect(JSON.stringify(conflicts)).toMatch(MONEY);

  await admin.patch(`/members/${moved.member.id}`, { role: 'project' });
  const asked = await Promise.all(conflicts.map(({ id }) => moved.call('GET', `/replaced-edits/${id}`)));
  expect(JSON.stringify([asked, await moved.post('/sync', edits)]) + (await allReplies(moved, admin))).not.toMatch(
    MONEY,
  );
  expect(await moved.list('/replaced-edits')).toMatchObject([{ mine: { name: 'Mine' }, theirs: { name: 'Theirs' } }]);
});
