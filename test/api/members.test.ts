import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import type { Api } from '../support/api';
import { PASSWORD } from '../support/server';
import { addEverything, addParents, MONEY } from './examples';
import { addProject, change, founder, outcome, push, serverForFile } from './helpers';

const server = await serverForFile();
const { stranger } = server;

const logIn = ({ member }: Api, password = PASSWORD) =>
  outcome(stranger, 'POST', '/auth/login', { email: member.email, password });

/** Resolves once the server holds the member's pull open. */
async function startWaiting(api: Api) {
  const { cursor } = await api.get('/sync');
  const reply = api.call('GET', `/sync?wait=55&cursor=${cursor}`);
  await expect.poll(() => server.services.writer.commits.listenerCount(api.member.companyId)).toBe(1);
  return { reply };
}

describe('managing members', () => {
  test('a removed member is out at once, and their name stays on their work', async () => {
    const { admin, sales } = server.addTeam();
    const { ownerId } = await sales.post('/customers', { name: 'Ingrid Albrecht' });
    const waiting = await startWaiting(sales);
    await admin.delete(`/members/${sales.member.id}`);
    expect((await waiting.reply).status).toBe(401);
    expect(await outcome(sales, 'GET', '/customers')).toBe('401 unauthenticated');
    await expect(sales.refresh()).rejects.toThrow('member_removed');
    expect(await logIn(sales)).toBe('401 wrong_credentials');
    expect(await admin.get(`/members/${ownerId}`)).toMatchObject({ name: 'Deniz Kaya', active: false });
  });

  test('a new role holds at once, even for a pull that is already waiting', async () => {
    const { admin, sales } = server.addTeam();
    await addEverything(admin, await addParents(admin));
    const waiting = await startWaiting(sales);
    await admin.patch(`/members/${sales.member.id}`, { role: 'project' });
    const { body } = await waiting.reply;
    expect(body.reset).toBe(true);
    expect(JSON.stringify(body)).not.toMatch(MONEY);
    expect(await outcome(sales, 'GET', '/quotes')).toBe('403 forbidden');
  });

  test('the last Admin can neither go nor step down', async () => {
    const { admin, sales } = server.addTeam();
    const path = `/members/${admin.member.id}`;
    await admin.delete(`/members/${server.addMember(admin, 'admin', 'Former Admin').member.id}`);
    expect(await outcome(admin, 'DELETE', path)).toBe('409 last_admin');
    expect(await outcome(admin, 'PATCH', path, { active: false })).toBe('409 last_admin');
    expect(await push(admin, change('member', 'update', admin.member.id, { role: 'sales' }))).toEqual(['last_admin']);
    expect(await outcome(admin, 'POST', '/auth/delete-account', { password: PASSWORD })).toBe('409 last_admin');
    await admin.patch(`/members/${sales.member.id}`, { role: 'admin' });
    expect(await outcome(admin, 'PATCH', path, { role: 'sales' })).toBe('200');
  });

  test('an Admin cannot take over an account by changing its email', async () => {
    const { admin, sales } = server.addTeam();
    const { id, email, authUid } = sales.member;
    const patch = { name: 'Deniz K.', email: 'mine@example.com', authUid: randomUUID() };
    expect(await admin.patch(`/members/${id}`, patch)).toMatchObject({ name: 'Deniz K.', email, authUid });
  });
});

describe('a member’s own account', () => {
  test('changing the password takes the current one, and ends the other sign-ins', async () => {
    const phone = server.addCompany();
    const laptop = server.signIn(phone.member.companyId, phone.member.id);
    const changeFrom = (currentPassword: string) =>
      outcome(phone, 'POST', '/auth/change-password', { currentPassword, password: 'a brand new one' });
    expect(await changeFrom('a guess')).toBe('403 wrong_password: currentPassword');
    expect(await changeFrom(PASSWORD)).toBe('204');
    expect(await outcome(phone, 'GET', '/customers')).toBe('200');
    expect(await outcome(laptop, 'GET', '/customers')).toBe('401 unauthenticated');
    expect(await logIn(phone, 'a brand new one')).toBe('200');
  });

  test('someone holding an unlocked phone gets ten guesses at the password', async () => {
    const { sales } = server.addTeam();
    const guess = (password: string) => outcome(sales, 'POST', '/auth/delete-account', { password });
    expect(await Promise.all([...'0123456789'].map(guess))).toEqual(Array(10).fill('403 wrong_password: password'));
    expect(await guess(PASSWORD)).toBe('429 too_many_attempts');
  });

  test('deleting it erases the email and keeps the name', async () => {
    const { admin, installer } = server.addTeam();
    const { id, email } = installer.member;
    await stranger.post('/auth/forgot-password', { email });
    expect(await outcome(installer, 'POST', '/auth/delete-account', { password: PASSWORD })).toBe('204');
    expect(await outcome(installer, 'GET', '/customers')).toBe('401 unauthenticated');
    expect(await admin.get(`/members/${id}`)).toMatchObject({ name: 'Jonas Brandt', email: null, active: false });
    expect(server.services.db.sqlite.serialize().includes(email!)).toBe(false);
    expect(await outcome(stranger, 'POST', '/auth/signup', founder(email!))).toBe('201');
  });

  test('the only member, after typing the company’s name, leaves no trace of the company', async () => {
    const [admin, neighbour] = [server.addCompany('Müller Solar'), server.addCompany()];
    const { companyId, email } = admin.member;
    const kept = await addEverything(neighbour, await addParents(neighbour));
    const { task } = await addEverything(admin, await addParents(admin));
    await addProject(admin);
    await push(admin, change('task', 'delete', task!));
    await admin.post('/auth/invite', { email: 'invited@mueller.example', role: 'sales' });
    await admin.delete(`/members/${server.addMember(admin, 'sales', 'Former Colleague').member.id}`);
    const confirm = (companyName?: string) =>
      outcome(admin, 'POST', '/auth/delete-account', { password: PASSWORD, companyName });

    expect(await confirm()).toBe('400 invalid: companyName');
    const waiting = await startWaiting(admin);
    expect(await confirm(' müller  solar')).toBe('204');
    expect((await waiting.reply).status).toBe(401);
    await expect(admin.refresh()).rejects.toThrow('member_removed');

    const stored = server.services.db.sqlite.serialize();
    const traces = [companyId, admin.member.id, email!, 'Müller Solar', 'Former Colleague', 'invited@mueller.example'];
    expect(traces.filter((trace) => stored.includes(trace))).toEqual([]);
    expect(existsSync(join(server.services.files.root, companyId))).toBe(false);
    expect(String(await neighbour.get(`/files/${kept.fileRecord}`))).toBe('Site plan');
  });
});
