import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import express from 'express';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startMailCatcher } from '../../dev/mailCatcher';
import { logins, SAMPLE_PASSWORD } from '../../dev/sample/logins';
import { browserApp } from '../../server/src/http/browserApp';
import { listen } from '../../server/src/http/listen';
import type { Mail } from '../../server/src/mail/mailer';
import { dataPaths, readSettings } from '../../server/src/settings';
import { Api } from '../support/api';
import { PASSWORD } from '../support/server';
import { codeIn, launch, newEmail, outcome, signUp, startCall, tempFolder } from './helpers';

describe('settings', () => {
  test('default to loopback, no mail and no trusted proxy', () => {
    expect(readSettings({ PORT: ' ', SMTP_URL: '' })).toEqual({
      port: 3000,
      host: '127.0.0.1',
      dataDir: join(process.cwd(), 'data'),
      proxies: 0,
    });
    expect(readSettings({ PORT: ' 8080 ', HOST: '::1' })).toMatchObject({ port: 8080, host: '::1' });
  });

  test.each([
    ['PORT', '65536'],
    ['PORT', '-1'],
    ['PORT', '80 80'],
    ['HOST', 'http://localhost'],
    ['HOST', '127.0.0.1:3000'],
    ['TRUST_PROXY', 'true'],
    ['SMTP_URL', 'localhost:25'],
    ['MAIL_FROM', 'Sunrafter'],
    ['MAIL_FROM', 'a@example.com\nBcc: b@example.com'],
    ['MAIL_FROM', ''],
  ])('%s=%j is refused by name', (name, value) => {
    const mail = { SMTP_URL: 'smtp://127.0.0.1:2525', MAIL_FROM: 'crm@example.com' };
    expect(() => readSettings({ ...mail, [name]: value })).toThrow(new RegExp(`^${name} must`));
  });

  test('that cannot work stop start-up with one line, and leave a running server alone', async () => {
    const DATA_DIR = tempFolder();
    const { url } = await launch({ DATA_DIR });
    const failsWith = (env: Record<string, string>, reason: string) =>
      expect(launch(env)).rejects.toThrow(new RegExp(`exited with 1: Sunrafter could not start: ${reason}.*\n$`));
    await Promise.all([
      failsWith({ PORT: 'eighty' }, 'PORT must be a whole number'),
      failsWith({ PORT: new URL(url).port }, 'HOST .* and PORT .* already in use'),
      failsWith({ DATA_DIR }, 'DATA_DIR .* is in use'),
      failsWith({ DATA_DIR: dataPaths(DATA_DIR).database }, 'DATA_DIR .* cannot be used'),
    ]);
    expect(await outcome(new Api(url), 'GET', '/health')).toBe('200');
  });
});

describe('the production server', () => {
  test('has no sample logins, and without SMTP says that mail is not set up', async () => {
    const { url } = await launch();
    const admin = await signUp(url);
    expect(await outcome(admin, 'POST', '/auth/login', { ...logins.admin, password: SAMPLE_PASSWORD })).toBe(
      '401 wrong_credentials',
    );
    for (const path of ['/auth/invite', '/auth/forgot-password']) {
      expect(await outcome(admin, 'POST', path, { email: newEmail(), role: 'sales' })).toBe('503 mail_not_set_up');
    }
    const headers = Object.fromEntries((await admin.call('GET', '/customers')).headers);
    expect(headers).toMatchObject({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    expect(Object.keys(headers).filter((name) => /x-powered-by|access-control/.test(name))).toEqual([]);
  });

  test('keeps passwords, tokens and codes out of its log and database, and codes out of its replies', async () => {
    const mails: Mail[] = [];
    const catcher = await startMailCatcher((mail) => mails.push(mail));
    onTestFinished(catcher.close);
    const DATA_DIR = tempFolder();
    const server = await launch({ DATA_DIR, SMTP_URL: catcher.url, MAIL_FROM: 'Sunrafter <crm@example.com>' });
    const admin = await signUp(server.url);
    const { token, refreshToken, member } = admin.session!;
    const replies = JSON.stringify([
      await admin.post('/auth/invite', { email: newEmail(), role: 'sales' }),
      await admin.post('/auth/forgot-password', member),
      await admin.get('/auth/invites'),
      await admin.get('/sync'),
      await admin.get('/geocode?q=Rebhalde'),
      await (await fetch(`${server.url}/auth/login`, { method: 'POST', body: `{"password": ${PASSWORD}` })).text(),
    ]);
    await expect.poll(() => mails).toHaveLength(2);
    await server.stop();

    const secrets = [PASSWORD, token, refreshToken.split('.')[0]!, ...mails.map(codeIn)];
    const foundIn = (text: string, ...more: string[]) =>
      [...secrets, ...more].filter((secret) => text.includes(secret));
    expect(foundIn(replies, 'scrypt')).toEqual([]);
    expect(foundIn(server.output(), member.email!, 'Rebhalde', '/geocode')).toEqual(['/geocode']);
    expect(foundIn(readFileSync(dataPaths(DATA_DIR).database, 'latin1'), 'scrypt')).toEqual(['scrypt']);
  });

  test('on SIGTERM answers waiting pulls, finishes calls in progress, and exits cleanly', async () => {
    const server = await launch();
    const admin = await signUp(server.url);
    const pull = await startCall(admin, `GET /sync?wait=55&cursor=${(await admin.get('/sync')).cursor}`, {
      expect: '100-continue',
    });
    const save = await startCall(admin, 'POST /customers', { expect: '100-continue', 'content-length': 17 });
    for (const call of [pull, save]) await expect.poll(() => call.reply).toContain('100 Continue');
    const exitCode = server.stop();
    await once(pull.socket, 'close');
    save.socket.write('{"name":"Ingrid"}');
    await once(save.socket, 'close');
    expect([pull.reply, save.reply]).toEqual([
      expect.stringContaining('200 OK'),
      expect.stringContaining('201 Created'),
    ]);
    expect(await exitCode).toBe(0);
  });

  test('starts again after being killed, with all that it had confirmed', async () => {
    const DATA_DIR = join(tempFolder(), 'not', 'there', 'yet');
    const first = await launch({ DATA_DIR });
    const admin = await signUp(first.url);
    const customer = await admin.post('/customers', { name: 'Ingrid' });
    await first.stop('SIGKILL');
    expect(await new Api((await launch({ DATA_DIR })).url, admin.session).list('/customers')).toEqual([customer]);
  });

  test.each([
    ['behind a proxy, limits each client by the address that the proxy adds', '1', 503],
    ['without a proxy, ignores the address that a client claims', '0', 429],
  ])('%s', async (_name, TRUST_PROXY, otherClientGets) => {
    const { url } = await launch({ TRUST_PROXY });
    async function askForReset(forwardedFor: string) {
      const request = {
        method: 'POST',
        headers: { 'x-forwarded-for': forwardedFor },
        body: JSON.stringify({ email: newEmail() }),
      };
      return (await fetch(`${url}/auth/forgot-password`, request)).status;
    }
    for (let call = 0; call < 100; call++) expect(await askForReset('192.0.2.1')).toBe(503);
    expect(await askForReset('192.0.2.99, 192.0.2.1')).toBe(429);
    expect(await askForReset('192.0.2.2')).toBe(otherClientGets);
  });
});

test('/app/ says how to build the browser app, and once it is built serves it at every screen’s address', async () => {
  const folder = tempFolder();
  const listener = await listen(express().use('/app', browserApp(folder)), 0, '127.0.0.1');
  onTestFinished(() => listener.close(0));
  async function get(path: string) {
    const response = await fetch(`http://127.0.0.1:${listener.port}${path}`);
    return `${response.status} ${await response.text()}`;
  }
  expect(await get('/app/')).toMatch(/^404 .*npm run build/);
  writeFileSync(join(folder, 'index.html'), 'The app');
  writeFileSync(join(folder, 'app.js'), 'The script');
  for (const path of ['/app', '/app/', '/app/customers/42?q=a.b']) expect(await get(path)).toBe('200 The app');
  expect(await get('/app/app.js')).toBe('200 The script');
  expect(await get('/app/gone.js')).toMatch(/^404/);
});
