import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { SERVER_TIME_HEADER } from '@sunrafter/shared/sync/wire';
import cors from 'cors';
import express from 'express';
import { pino } from 'pino';
import { buildScene } from '../mobile/scripts/buildScene';
import { spawnExpo } from '../mobile/scripts/expo';
import { createServer } from '../server/src/createServer';
import { Database } from '../server/src/database';
import { FileFolder } from '../server/src/files/FileFolder';
import { listen } from '../server/src/http/listen';
import { smtpMailer } from '../server/src/mail/mailer';
import { dataPaths, readSettings } from '../server/src/settings';
import { startMailCatcher } from './mailCatcher';
import { logins, SAMPLE_PASSWORD } from './sample/logins';
import { addSampleCompany } from './sample/sampleCompany';

const APP_PORT = process.env.APP_PORT ?? '8081';

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));
const { lan, memory } = parseArgs({ options: { lan: { type: 'boolean' }, memory: { type: 'boolean' } } }).values;

const dataDir = memory ? mkdtempSync(join(tmpdir(), 'sunrafter-')) : here('data');
mkdirSync(dataDir, { recursive: true });
const paths = dataPaths(dataDir);
const db = new Database(memory ? ':memory:' : paths.database);
const catcher = await startMailCatcher(({ to, subject, text }) =>
  console.log(`\nMail to ${to}: ${subject}\n\n${text}`),
);
const server = createServer({
  db,
  clock: Date,
  files: new FileFolder(paths.files),
  mailer: smtpMailer(catcher.url, 'Sunrafter <mail@sunrafter.test>'),
  logger: pino({ level: 'warn' }),
});
await addSampleCompany(server.services);

// Only here do the app and the server have different origins.
const app = express().use(cors({ exposedHeaders: SERVER_TIME_HEADER, maxAge: 600 }), server.app);
const listener = await listen(app, readSettings({ PORT: process.env.PORT }).port, lan ? '0.0.0.0' : '127.0.0.1');

console.log(`
Sunrafter   http://localhost:${APP_PORT}
Server      http://127.0.0.1:${listener.port}

Test logins, all with the password ${SAMPLE_PASSWORD}
${Object.entries(logins)
  .map(([role, { email }]) => `  ${role.padEnd(9)} ${email}`)
  .join('\n')}
`);

await buildScene();
const metro = spawnExpo(here('app'), ['start', '--port', APP_PORT, lan ? '--lan' : '--localhost'], {
  EXPO_PUBLIC_DEV_SERVER_PORT: String(listener.port),
  NODE_OPTIONS: '--dns-result-order=ipv4first',
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => metro.kill(signal));
const [exitCode] = (await once(metro, 'exit')) as [number | null];

server.stop();
await Promise.all([listener.close(), catcher.close()]);
db.close();
if (memory) rmSync(dataDir, { recursive: true });
process.exitCode = exitCode ?? 0;
