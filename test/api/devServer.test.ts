import { spawn } from 'node:child_process';
import { once } from 'node:events';
import express from 'express';
import { afterAll, expect, test } from 'vitest';
import { logins, SAMPLE_PASSWORD } from '../../dev/sample/logins';
import { listen } from '../../server/src/http/listen';
import { Api } from '../support/api';

const POLL_OPTIONS = { timeout: 55_000, interval: 500 };

async function findFreePorts(portCount: number) {
  const listeners = await Promise.all(Array.from({ length: portCount }, () => listen(express(), 0, '127.0.0.1')));
  await Promise.all(listeners.map((listener) => listener.close()));
  return listeners.map(({ port }) => String(port));
}

const [PORT, APP_PORT] = await findFreePorts(2);
const devProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/start.ts', '--memory'], {
  // EXPO_UNSTABLE_HEADLESS stops Expo from downloading React Native DevTools.
  env: { ...process.env, NODE_ENV: undefined, EXPO_UNSTABLE_HEADLESS: '1', PORT, APP_PORT },
  stdio: ['ignore', 'ignore', 'inherit'],
});
const exited = once(devProcess, 'exit');

afterAll(async () => {
  devProcess.kill();
  await exited;
});

test('`npm run dev` serves the app', async () => {
  const fetchPage = async () => (await fetch(`http://127.0.0.1:${APP_PORT}`)).text();
  await expect.poll(fetchPage, POLL_OPTIONS).toContain('<title>Sunrafter (development)</title>');
});

test('`npm run dev` accepts a sample login', async () => {
  const credentials = { email: logins.admin.email, password: SAMPLE_PASSWORD };
  const logIn = () => new Api(`http://127.0.0.1:${PORT}`).post('/auth/login', credentials);
  await expect.poll(logIn, POLL_OPTIONS).toMatchObject({ member: { role: 'admin' } });
});
