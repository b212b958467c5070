import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, onTestFinished } from 'vitest';
import type { Mail } from '../../server/src/mail/mailer';
import { Api } from '../support/api';
import { PASSWORD, startServer } from '../support/server';
import { startServerProcess } from '../support/serverProcess';

/** One server for a test file. Its tests stay apart by each founding a company of their own. */
export async function serverForFile(options?: Parameters<typeof startServer>[0]) {
  const server = await startServer(options);
  afterAll(() => server.close());
  return server;
}

export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'sunrafter-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The production server for the length of one test. */
export async function launch(env: Record<string, string> = {}) {
  const server = await startServerProcess({ DATA_DIR: tempFolder(), ...env });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

export const founder = (email = newEmail()) => ({
  email,
  password: PASSWORD,
  name: 'Mara Vogt',
  companyName: 'Dreisam Solar',
  currency: 'EUR',
});

export const signUp = async (url: string, body: object = founder()) =>
  new Api(url, await new Api(url).post('/auth/signup', body));

export const codeIn = (mail: Mail | undefined) => /^Code: (\S+)$/m.exec(mail!.text)![1]!;

/** A reply in short, such as `204`, `409 last_admin` or `400 invalid: name, phone`. */
export async function outcome(api: Api, method: string, path: string, body?: unknown) {
  const reply = await api.call(method, path, body);
  const { code, fields } = reply.body.error ?? {};
  return `${reply.status}${code ? ` ${code}` : ''}${fields ? `: ${Object.keys(fields).sort().join(', ')}` : ''}`;
}

export const change = (entity: string, op: string, recordId: string, payload?: unknown, at = Date.now()) => ({
  id: randomUUID(),
  entity,
  op,
  recordId,
  payload,
  updatedAt: new Date(at).toISOString(),
});

/** Each change's status or, if it was refused, the reason. */
export async function push(api: Api, ...changes: unknown[]): Promise<string[]> {
  const { results } = await api.post('/sync', changes);
  return results.map(({ status, error }: any) => error?.code ?? status);
}

/** The names of all files below a folder. */
export const filesIn = (folder: string) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .flatMap((entry) => (entry.isFile() ? entry.name : []))
    .sort();

/** Starts a call on a bare socket, for what `fetch` will not do: stall, hang up, or keep on sending. */
export async function startCall(api: Api, line: string, headers: Record<string, string | number>) {
  const socket = connect(Number(new URL(api.url).port), '127.0.0.1');
  onTestFinished(() => void socket.destroy());
  await once(socket, 'connect');
  const call = { socket, reply: '', errors: [] as Error[] };
  socket.on('data', (chunk) => (call.reply += chunk)).on('error', (error) => call.errors.push(error));
  const all = Object.entries({ host: 'localhost', authorization: `Bearer ${api.session?.token}`, ...headers });
  socket.write(`${line} HTTP/1.1\r\n${all.map(([name, value]) => `${name}: ${value}\r\n`).join('')}\r\n`);
  return call;
}

export async function addRequest(api: Api, fields: object = {}) {
  const customer = await api.post('/customers', { name: 'Hannelore Röder' });
  return api.post('/requests', { customerId: customer.id, ...fields });
}

export const addProject = async (api: Api) => api.post(`/requests/${(await addRequest(api)).id}/convert`);
