import { HOUR_MS } from '@sunrafter/shared/dates';
import { describe, expect, test } from 'vitest';
import type { Api } from '../support/api';
import { addProject, addRequest, change, push, serverForFile } from './helpers';

const server = await serverForFile({ onDisk: true });

async function inbox(member: Api, kind: string) {
  await member.refresh();
  return (await member.list('/notifications')).filter((notification) => notification.kind === kind);
}

describe('a request left in new', () => {
  const stale = (member: Api) => inbox(member, 'stale_request');

  test('check 4: notifies each Admin after 24 hours, once', async () => {
    const { admin, sales } = server.addTeam();
    const second = server.addMember(admin, 'admin', 'Lea Sommer');
    const { id } = await addRequest(sales);
    await addRequest(sales, { status: 'contacted' });
    server.advanceClock(23.9 * HOUR_MS);
    expect(await stale(admin)).toEqual([]);
    await admin.patch(`/requests/${id}`, { notes: 'An edit is no answer' });
    server.advanceClock(0.2 * HOUR_MS);
    const text = 'The request from Hannelore Röder has been waiting for over 24 hours.';
    expect(await stale(second)).toMatchObject([
      { memberId: second.member.id, refType: 'request', refId: id, text, read: false },
    ]);

    const [notice] = await stale(admin);
    await admin.patch(`/notifications/${notice.id}`, { read: true, text: 'Forged' });
    server.advanceClock(48 * HOUR_MS);
    expect(await stale(admin)).toMatchObject([{ text, read: true }]);
    expect(await stale(sales)).toEqual([]);
  });

  test('notifies its assignee alone, or the Admins if the assignee has left', async () => {
    const { admin, sales, installer } = server.addTeam();
    const assigned = await addRequest(admin, { assigneeId: sales.member.id });
    const orphaned = await addRequest(admin, { assigneeId: installer.member.id });
    await admin.delete(`/members/${installer.member.id}`);
    server.advanceClock(25 * HOUR_MS);
    expect(await stale(sales)).toMatchObject([{ refId: assigned.id }]);
    expect(await stale(admin)).toMatchObject([{ refId: orphaned.id }]);
  });

  test('is noticed when the 24 hours passed while the server was down', async () => {
    const admin = server.addCompany();
    const { id } = await addRequest(admin);
    await server.stop();
    server.clock.offsetMs += 25 * HOUR_MS;
    await server.resume();
    await expect.poll(() => stale(admin)).toMatchObject([{ refId: id }]);
  });
});

test('check 5: every decrease that ends at or below the minimum notifies each Admin', async () => {
  const { admin, sales, installer } = server.addTeam();
  const second = server.addMember(admin, 'admin', 'Lea Sommer');
  const { id: projectId } = await addProject(admin);
  const { id: itemId } = await admin.post('/stock-items', { name: 'Hook $& {{qty}}', minQty: 5 });
  for (const delta of [2, 8, -6, 3, -1, -1, -7])
    await installer.post('/stock-moves', { itemId, delta, projectId, reason: 'project_use' });
  const expected = [4, 5, -2].map((qty) => ({
    refType: 'stockItem',
    refId: itemId,
    text: `Hook $& {{qty}} is running low: ${qty} left.`,
  }));
  for (const member of [admin, second]) expect(await inbox(member, 'low_stock')).toMatchObject(expected);
  for (const member of [sales, installer]) expect(await inbox(member, 'low_stock')).toEqual([]);
});

test('a member hears once of a request or task that someone else assigns them', async () => {
  const { admin, installer } = server.addTeam();
  const assigneeId = installer.member.id;
  const { id: projectId } = await addProject(admin);
  const request = await addRequest(admin, { assigneeId });
  const task = await admin.post('/tasks', { projectId, title: 'Survey' });
  await admin.patch(`/tasks/${task.id}`, { assigneeId });
  await admin.patch(`/tasks/${task.id}`, { assigneeId, status: 'doing' });
  await installer.post('/tasks', { projectId, title: 'My own', assigneeId });
  expect(await installer.list('/notifications')).toMatchObject([
    { refType: 'request', refId: request.id, text: 'Mara Vogt assigned you the request from Hannelore Röder.' },
    { refType: 'task', refId: task.id, text: 'Mara Vogt assigned you “Survey” in Hannelore Röder.' },
  ]);
});

describe('deleting a task', () => {
  async function assignTask() {
    const { admin, installer } = server.addTeam();
    const { id: projectId } = await addProject(admin);
    const task = await admin.post('/tasks', { projectId, title: 'Survey', assigneeId: installer.member.id });
    const [notification] = await installer.list('/notifications');
    return { admin, installer, task, notification };
  }

  test('deletes only the notifications that refer to it', async () => {
    const { admin, installer, task } = await assignTask();
    const request = await addRequest(admin, { assigneeId: installer.member.id });
    await admin.delete(`/tasks/${task.id}`);
    expect(await installer.list('/notifications')).toMatchObject([{ refId: request.id }]);
  });

  test('through its project syncs a tombstone for its notification', async () => {
    const { admin, installer, task, notification } = await assignTask();
    const { cursor } = await installer.get('/sync');
    await admin.delete(`/projects/${task.projectId}`);
    expect((await installer.get(`/sync?cursor=${cursor}`)).deleted).toContainEqual(['notification', notification.id]);
  });

  test('supersedes a queued change that marks its notification as read', async () => {
    const { admin, installer, task, notification } = await assignTask();
    await admin.delete(`/tasks/${task.id}`);
    const markRead = change('notification', 'update', notification.id, { read: true });
    expect(await push(installer, markRead)).toEqual(['superseded']);
  });
});
