import { describe, expect, test } from 'vitest';
import { fileForm } from '../support/api';
import { addExample, addParents } from './examples';
import { addRequest, outcome, serverForFile } from './helpers';

const server = await serverForFile();
const { admin, sales, installer } = server.addTeam();
const parents = await addParents(admin);

describe('a request’s status', () => {
  test.each([
    ['new', 'new contacted site_visit quoted lost'],
    ['contacted', 'contacted site_visit quoted lost'],
    ['site_visit', 'site_visit quoted lost'],
    ['quoted', 'quoted lost'],
    ['won', 'won'],
    ['lost', 'contacted lost'],
  ])('can be set from %s to: %s', async (from, allowed) => {
    const reached = [];
    for (const status of ['new', 'contacted', 'site_visit', 'quoted', 'won', 'lost']) {
      const { id } = await addRequest(admin, { status: from === 'won' ? 'new' : from });
      if (from === 'won') await admin.post(`/requests/${id}/convert`);
      const reply = await admin.call('PATCH', `/requests/${id}`, { status });
      if (reply.status !== 409) reached.push(reply.body.status);
    }
    expect(reached.join(' ')).toBe(allowed);
  });

  test('is reopened only by an Admin, and a lost request is not converted', async () => {
    const { id } = await addRequest(sales, { status: 'lost' });
    for (const member of [sales, installer]) {
      expect(await outcome(member, 'PATCH', `/requests/${id}`, { status: 'contacted' })).toBe('403 reopen_needs_admin');
    }
    expect(await outcome(admin, 'POST', `/requests/${id}/convert`)).toBe('409 request_lost');
  });

  test('is won only with a project of the same customer, which no other request has', async () => {
    const { customerId, projectId } = await addParents(admin);
    const win = async (request: Promise<any>) =>
      outcome(sales, 'PATCH', `/requests/${(await request).id}`, { status: 'won', projectId });
    expect(await outcome(sales, 'POST', '/requests', { customerId, status: 'won' })).toBe('409 won_needs_project');
    expect(await win(addRequest(sales))).toBe('400 invalid: projectId');
    expect(await win(sales.post('/requests', { customerId }))).toBe('200');
    expect(await win(sales.post('/requests', { customerId }))).toBe('400 invalid: projectId');
  });

  test('has its time set by the server, and only when it changes', async () => {
    const { id, statusChangedAt } = await addRequest(sales);
    server.advanceClock(1000);
    const patch = { notes: 'Barn', status: 'new', statusChangedAt: '2020-01-01T00:00:00Z' };
    expect(await sales.patch(`/requests/${id}`, patch)).toMatchObject({ statusChangedAt });
    const moved = await sales.patch(`/requests/${id}`, { status: 'contacted' });
    expect(moved.statusChangedAt).toBe(moved.updatedAt);
  });
});

describe('converting', () => {
  test('check 3: makes one project, however many ask, and the request is won', async () => {
    const site = { siteAddress: 'Steinmatten 2', lat: 47.98, lng: 7.96 };
    const { id, customerId } = await addRequest(sales, { status: 'quoted', ...site });
    const [project, again] = await Promise.all([sales, admin].map((member) => member.post(`/requests/${id}/convert`)));
    expect(project).toMatchObject({ ...site, customerId, requestId: id, name: 'Hannelore Röder', stage: 'planning' });
    expect(again).toEqual(project);
    expect(await sales.get(`/requests/${id}`)).toMatchObject({ status: 'won', projectId: project.id });
    expect(await outcome(sales, 'PATCH', `/requests/${id}`, { projectId: null })).toBe('409 request_has_project');
  });

  test('gives the project the request’s work, also what arrives later', async () => {
    const { id: requestId } = await addRequest(sales);
    async function addWork() {
      await sales.post('/files', fileForm({ requestId }, 'Photo'));
      for (const entity of ['quote', 'roofDesign', 'calcResult'])
        await addExample(sales, entity, parents, { requestId, projectId: null });
    }
    await addWork();
    const { id: projectId } = await installer.post(`/requests/${requestId}/convert`);
    await addWork();
    for (const path of ['/files', '/quotes', '/roof-designs', '/calc-results']) {
      expect(
        (await sales.list(path)).filter((work) => work.requestId === requestId),
        path,
      ).toMatchObject([{ projectId }, { projectId }]);
    }
  });
});

test('a project’s progress is its share of done tasks, and a task records who finished it', async () => {
  const { projectId } = await addParents(admin);
  const progress = async () => (await sales.patch(`/projects/${projectId}`, { progress: 99 })).progress;
  expect(await progress()).toBe(0);
  const [{ id }] = await Promise.all(
    ['todo', 'todo', 'doing', 'done'].map((status) => sales.post('/tasks', { projectId, title: 'Task', status })),
  );
  expect(await progress()).toBe(25);
  const done = await installer.patch(`/tasks/${id}`, { status: 'done' });
  expect(done).toMatchObject({ completedAt: done.updatedAt, completedById: installer.member.id });
  expect(await progress()).toBe(50);
  expect(await sales.patch(`/tasks/${id}`, { status: 'todo' })).toMatchObject({
    completedAt: null,
    completedById: null,
  });
});
