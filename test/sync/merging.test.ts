import { DAY_MS, HOUR_MS, MINUTE_MS } from '@sunrafter/shared/dates';
import { projectIdFor, standardTaskIdFor } from '@sunrafter/shared/entities/conversion';
import { describe, expect } from 'vitest';
import { groupRefused } from '../../mobile/src/sync/refusedGroups';
import { expectInStep, test as base } from './fixtures';

const test = base.extend({
  job: async ({ team: { admin } }, provide) => {
    const customer = await admin.post('/customers', { name: 'Anke Röder', phone: '0', tags: ['old'] });
    await provide({
      customerId: customer.id,
      requestId: (await admin.post('/requests', { customerId: customer.id })).id,
    });
  },
  pair: async ({ server, team, job, deviceOf }, provide) => {
    const [a, b] = [await deviceOf(team.sales, server.clock), await deviceOf(team.admin, server.clock)];
    await provide({ a, b, ...job, later: () => server.advanceClock(MINUTE_MS) });
  },
});

describe.each(['the earlier', 'the later'])('when %s edit arrives first', (first) => {
  async function syncBoth({ a, b }) {
    for (const device of first === 'the earlier' ? [a, b, a] : [b, a, b]) await device.sync();
  }

  test('edits to different fields and tags all survive', async ({ pair, pair: { a, b, customerId, later } }) => {
    await a.update('customer', customerId, { phone: '1', tags: ['old', 'farm'] });
    later();
    await b.update('customer', customerId, { email: 'anke@example.com', tags: ['battery', 'Farm'] });
    await syncBoth(pair);
    const customer = a.view.get('customer', customerId);
    expect(customer).toMatchObject({ phone: '1', email: 'anke@example.com' });
    expect(customer.tags.map((tag) => tag.toLowerCase()).sort()).toEqual(['battery', 'farm']);
    expect([...a.replaced, ...b.replaced]).toEqual([]);
  });

  test('the later edit of one field wins, and the other’s author is told and can take it back', async ({
    pair,
    pair: { a, b, customerId, later },
    team,
  }) => {
    await a.update('customer', customerId, { phone: '1' });
    later();
    await b.update('customer', customerId, { phone: '2' });
    await syncBoth(pair);
    expect(a.view.get('customer', customerId).phone).toBe('2');
    expect(a.replaced).toMatchObject([{ mine: { phone: '1' }, theirs: { phone: '2' }, byId: team.admin.member.id }]);

    await a.update('customer', customerId, a.replaced[0].mine);
    await a.delete('replacedEdit', a.replaced[0].id);
    await syncBoth(pair);
    expect(b.view.get('customer', customerId).phone).toBe('1');
    expect([...a.replaced, ...b.replaced, ...a.refused]).toEqual([]);
  });

  test('a status only moves forward, whatever the clocks say', async ({ pair, pair: { a, b, requestId, later } }) => {
    await a.update('request', requestId, { status: 'quoted' });
    later();
    await b.update('request', requestId, { status: 'contacted' });
    await syncBoth(pair);
    expect(b.view.get('request', requestId).status).toBe('quoted');
    expect(b.refused.length + b.replaced.length).toBe(1);
  });

  test('two offline conversions end on one project, with everyone’s work', async ({
    pair,
    pair: { a, b, requestId, later },
    team,
  }) => {
    const projectId = projectIdFor(requestId);
    const taskId = standardTaskIdFor(projectId, 0);
    for (const device of [a, b]) {
      await device.create('quote', { requestId, number: await device.editor.nextQuoteNumber() });
      await device.create('project', { requestId }, projectId);
      await device.create('task', { projectId, title: 'Site survey', position: 0 }, taskId);
      if (device === a) await a.update('task', taskId, { status: 'done' });
      later();
    }
    await syncBoth(pair);
    expect(await team.admin.list('/projects')).toMatchObject([{ id: projectId, progress: 100 }]);
    expect(await team.admin.list('/quotes')).toMatchObject([{ projectId }, { projectId }]);
    expect([...a.refused, ...b.refused, ...a.replaced, ...b.replaced]).toEqual([]);
  });

  test('ticks on different checklist items both survive', async ({ pair, pair: { a, b, customerId }, team }) => {
    const project = await team.admin.post('/projects', { customerId, name: 'Barn' });
    const { id, checklist } = await team.admin.post('/tasks', {
      projectId: project.id,
      title: 'Mount',
      checklist: [{ text: 'Hooks' }, { text: 'Rails' }],
    });
    await syncBoth(pair);
    await a.update('task', id, { checklist: [{ ...checklist[0], done: true }, checklist[1]] });
    await b.update('task', id, { checklist: [checklist[0], { ...checklist[1], done: true }] });
    await syncBoth(pair);
    expect(a.view.get('task', id).checklist).toMatchObject([{ done: true }, { done: true }]);
  });
});

test('a value that arrives while a form is open counts as unseen', async ({ pair: { a, b, customerId } }) => {
  const opened = a.view.get('customer', customerId);
  await b.update('customer', customerId, { phone: '2', email: 'anke@example.com' });
  await b.sync();
  await a.sync();
  await a.editor.save(a.editor.update('customer', opened, { ...opened, phone: '1' }));
  await a.sync();
  await b.sync();
  expect(b.view.get('customer', customerId)).toMatchObject({ phone: '1', email: 'anke@example.com' });
  expect(b.replaced).toMatchObject([{ mine: { phone: '2' } }]);
});

test.for([HOUR_MS, -HOUR_MS, 365 * DAY_MS, -365 * DAY_MS])(
  'a clock that is off by %i ms neither blocks sync nor wins forever',
  async (error, { pair: { a, b, customerId, later } }) => {
    a.clockErrorMs = error;
    for (const [device, phone] of [
      [a, '1'],
      [b, '2'],
      [a, '3'],
    ]) {
      await device.update('customer', customerId, { phone });
      for (const each of [device, a, b]) await each.sync();
      expect([a, b].map(({ view }) => view.get('customer', customerId).phone)).toEqual([phone, phone]);
    }
    await a.start();
    for (const [earlier, latest] of [
      [a, b],
      [b, a],
    ]) {
      await earlier.update('customer', customerId, { name: 'Earlier' });
      later();
      await latest.update('customer', customerId, { name: `Latest ${latest === a}` });
      for (const each of [latest, earlier, latest]) await each.sync();
      expect(earlier.view.get('customer', customerId).name).toBe(`Latest ${latest === a}`);
    }
  },
);

test('what was created, synced and deleted stays deleted', async ({ pair: { a, b }, team }) => {
  const id = await a.create('customer', { name: 'Short-lived' });
  await a.sync();
  await b.sync();
  await a.delete('customer', id);
  await a.sync();
  await b.update('customer', id, { phone: '1' });
  await b.sync();
  await a.start();
  expect([a.view.get('customer', id), b.view.get('customer', id)]).toEqual([undefined, undefined]);
  expect(b.refused).toMatchObject([{ subject: 'Short-lived', payload: { phone: '1' }, error: { code: 'deleted' } }]);
  expect((await team.admin.call('POST', '/customers', { id, name: 'Back' })).status).toBe(409);
});

test('a delete never takes along work that its author had not seen', async ({ pair: { a, b, customerId }, team }) => {
  await a.delete('customer', customerId);
  await b.create('contactLog', { customerId, text: 'Wants a battery' });
  await b.sync();
  await a.sync();
  expect(a.refused).toMatchObject([{ error: { code: 'changed_since' } }]);
  await expectInStep(a, team.sales);
});

test('when a pulled record’s pending edit is refused, the server’s value shows', async ({
  pair: { a, requestId },
  team,
}) => {
  await team.admin.patch(`/requests/${requestId}`, { status: 'site_visit', notes: 'From the office' });
  a.network = async (request, send) => {
    if (request.method === 'get' && !a.state.queue.length) await a.update('request', requestId, { status: 'quoted' });
    return send();
  };
  await a.sync();
  expect(a.view.get('request', requestId)).toMatchObject({ status: 'quoted', notes: 'From the office' });
  await team.admin.patch(`/requests/${requestId}`, { status: 'lost' });
  await a.sync();
  expect(a.view.get('request', requestId).status).toBe('lost');
  expect(a.refused).toMatchObject([{ error: { code: 'request_lost' } }]);
});

test('the children of a refused create fail with it, and go through once it is mended', async ({
  pair: { a, customerId },
  team,
}) => {
  const requestId = await a.create('request', { customerId, notes: 'Barn roof' });
  await a.create('quote', { requestId, number: await a.editor.nextQuoteNumber() });
  await a.upload('photo', { requestId });
  await team.admin.delete(`/customers/${customerId}`);
  await a.sync();
  const [{ cause, dependents }, ...otherGroups] = groupRefused(a.refused);
  expect([cause.error.code, dependents.length, otherGroups]).toEqual(['parent_deleted', 2, []]);

  const payload = { ...cause.payload, customerId: await a.create('customer', { name: 'Anke again' }) };
  await a.editor.resend([{ ...cause, payload }, ...dependents]);
  await a.sync();
  expect(a.refused).toEqual([]);
  expect([...(await team.admin.list('/quotes')), ...(await team.admin.list('/files'))]).toMatchObject([
    { requestId },
    { requestId },
  ]);
});

test('the stamps of removed tags do not pile up', async ({ server, team, job: { customerId } }) => {
  for (let round = 0; round < 6; round++) {
    await team.admin.patch(`/customers/${customerId}`, {
      tags: { remove: Array.from({ length: 100 }, (_, index) => `${round}-${index}`) },
    });
  }
  const stamps = JSON.parse(server.services.db.value('SELECT stamps FROM customers WHERE id = ?', customerId));
  expect(Object.keys(stamps).filter((key) => key.startsWith('tags/'))).toHaveLength(400);
  expect(stamps).toHaveProperty('tags/5-99');
});
