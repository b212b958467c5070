import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { entities } from '@sunrafter/shared/entities';
import { describe, expect, test } from 'vitest';
import { addEverything, addParents, examples } from './examples';
import { change, outcome, serverForFile, startCall } from './helpers';

const MB = 1024 * 1024;
const server = await serverForFile();
const admin = server.addCompany();
const ids = await addEverything(admin, await addParents(admin));

const accountPaths = 'signup login refresh invite forgot-password reset-password change-password delete-account'
  .split(' ')
  .map((name) => `/auth/${name}`);
const routes = [
  ...[...accountPaths, '/sync'].map((path) => `POST ${path}`),
  ...Object.entries(entities).flatMap(([entity, { path }]) => [
    `POST /${path}`,
    `PATCH /${path}/${ids[entity] ?? randomUUID()}`,
  ]),
];

async function send(route: string, body: string | Uint8Array, headers: Record<string, string> = {}) {
  const [method, path] = route.split(' ');
  const response = await fetch(server.url + path, {
    method,
    body: body as BodyInit,
    headers: { authorization: `Bearer ${admin.session!.token}`, 'content-type': 'application/json', ...headers },
  });
  return { status: response.status, text: await response.text() };
}

const nestedLists = (depth: number) => '['.repeat(depth) + ']'.repeat(depth);
const nestedObjects = (depth: number) => `${'{"name":'.repeat(depth)}1${'}'.repeat(depth)}`;

describe('every route that takes a body refuses', () => {
  test.each<[string, string | Uint8Array, Record<string, string>?]>([
    ['JSON that is cut short', '{"name": "Ing'],
    ['bytes that are no text', new Uint8Array([0xff, 0xfe, 0, 0x80])],
    ['null', 'null'],
    ['a list of numbers', '[1, 2]'],
    ['deeply nested lists', nestedLists(8000)],
    ['deeply nested objects', nestedObjects(20_000)],
    ['the names of built-in properties', '{"__proto__": {"role": "admin"}, "constructor": 1, "toString": 1}'],
    ['a form', 'name=Ingrid', { 'content-type': 'application/x-www-form-urlencoded' }],
    ['a multipart body without parts', 'Ingrid', { 'content-type': 'multipart/form-data' }],
    ['an unknown charset', '{}', { 'content-type': 'application/json; charset=ebcdic' }],
    ['an unknown compression', '{}', { 'content-encoding': 'rar' }],
    ['broken compression', '{}', { 'content-encoding': 'gzip' }],
    ['a body that unpacks to more than the limit', gzipSync(`{}${' '.repeat(5 * MB)}`), { 'content-encoding': 'gzip' }],
  ])('%s', async (_name, body, headers) => {
    for (const route of routes) {
      const { status, text } = await send(route, body, headers);
      expect([400, 403, 404, 413], route).toContain(status);
      expect(JSON.parse(text).error, route).toMatchObject({ code: expect.any(String), message: expect.any(String) });
    }
  });

  test('a gigabyte, without waiting for it', async () => {
    const calls = await Promise.all(routes.map((route) => startCall(admin, route, { 'content-length': 1024 * MB })));
    for (const call of calls) await expect.poll(() => call.reply).toMatch(/^HTTP\/1.1 413.*too_large.*}$/s);
  });
});

test('a body may have 4 MB, or 16 kB on an account route, and a stranger’s is not even parsed', async () => {
  const statusOf = async (route: string, size: number) => (await send(route, '[]'.padEnd(size))).status;
  expect([await statusOf('POST /sync', 4 * MB), await statusOf('POST /sync', 4 * MB + 1)]).toEqual([200, 413]);
  expect([await statusOf('POST /auth/login', 16_384), await statusOf('POST /auth/login', 16_385)]).toEqual([400, 413]);
  expect((await send('POST /sync', '[', { authorization: '' })).status).toBe(401);
});

test.each([
  ['stacked accents', `a${'\u0301\u0316'.repeat(400_000)}`],
  ['spaces', `a${' '.repeat(MB)}${'a'.repeat(300)}`],
  ['dots', `a@${'a.'.repeat(MB / 2)}`],
])('a megabyte of %s does not hold the server up', async (_name, text) => {
  expect(await outcome(admin, 'POST', '/customers', { name: text, email: text })).toBe('400 invalid: email, name');
});

test('a long list of faulty items is answered with the first ten', async () => {
  const { body } = await admin.call('POST', '/roof-designs', { panels: Array(2000).fill(0) });
  expect(Object.keys(body.error.fields)).toEqual([...'0123456789'].map((index) => `panels[${index}]`));
  const faces = [
    {
      id: 'a',
      polygon: [
        [7, 48],
        [7, 91],
      ],
      tiltDeg: 0,
      azimuthDeg: 0,
      heightM: 0,
    },
  ];
  expect(await outcome(admin, 'POST', '/roof-designs', { faces })).toBe('400 invalid: faces[0].polygon[1][1]');
});

describe('an odd value in any place never breaks the server', () => {
  const oddValues = [
    ...['null', 'true', '-0', '1e999', '1e-320', '""', '"\\u0000"', '"{}"', '[]', '[null]', '[[]]', '{}'],
    ...['{"add":[null]}', '{"edit":[{"id":"item-1","text":null,"toString":1}]}', '{"toString":1,"length":1e9}'],
    nestedLists(6000),
  ];

  /** The JSON of the value with one of its parts, at any depth, replaced by the odd one. */
  function variants(value: unknown, odd: string): string[] {
    if (typeof value !== 'object' || !value) return [];
    return Object.entries(value).flatMap(([key, inner]) => {
      const marked = JSON.stringify(Object.assign(structuredClone(value), { [key]: '<here>' }));
      return [odd, ...variants(inner, odd)].map((json) => marked.replace('"<here>"', () => json));
    });
  }

  test.each([...Object.keys(examples), 'company'])('in a %s', async (entity) => {
    const path = `/${entities[entity as 'quote'].path}`;
    const { number, ...record } = await admin.get(`${path}/${ids[entity]}`);
    if (number)
      record.snapshot = (
        await admin.post(path, {
          ...record,
          id: randomUUID(),
          roofDesignId: ids.roofDesign,
          calcResultId: ids.calcResult,
          status: 'sent',
        })
      ).snapshot;
    for (const odd of oddValues) {
      const changes = variants(record, odd).flatMap((payload) =>
        [change(entity, 'create', randomUUID()), change(entity, 'update', ids[entity]!)].map(
          (envelope) => `${JSON.stringify(envelope).slice(0, -1)},"payload":${payload}}`,
        ),
      );
      expect((await send('POST /sync', `[${changes}]`)).status, odd.slice(0, 60)).toBe(200);
    }
    expect(await outcome(admin, 'GET', `${path}?limit=1000`)).toBe('200');
  });

  test('around a change', async () => {
    const envelope = { ...change('customer', 'update', ids.customer!, {}), seen: 'a.admin.1', device: randomUUID() };
    for (const json of oddValues.flatMap((odd) => variants(envelope, odd))) {
      const { status } = await send('POST /sync', `[${json.replace(envelope.id, randomUUID())}]`);
      expect([200, 400], json.slice(0, 300)).toContain(status);
    }
  });

  test('on an account route', async () => {
    const fields = 'password name companyName currency inviteCode code role refreshToken currentPassword'.split(' ');
    for (const odd of oddValues.filter((value) => !value.startsWith('"'))) {
      for (const path of accountPaths) {
        const email = path.endsWith('forgot-password') ? odd : '"lea@example.com"';
        const { status } = await send(
          `POST ${path}`,
          `{"email":${email},${fields.map((field) => `"${field}":${odd}`)}}`,
        );
        expect([400, 413], `${path} ${odd.slice(0, 60)}`).toContain(status);
      }
    }
  });
});

test.each([
  ['/customers?limit=0', '400 invalid: limit'],
  ['/customers?limit=1.5', '400 invalid: limit'],
  ['/customers?limit=ten', '400 invalid: limit'],
  ['/customers?limit=1&limit=2', '400 invalid: limit'],
  ['/customers?cursor=-1', '400 invalid: cursor'],
  ['/customers?cursor=1%20OR%201=1', '400 invalid: cursor'],
  ['/customers?limit=%2010%20&__proto__=1', '200'],
  ['/customers/%E0%A4%A', '400 malformed'],
  ['/customers/%00', '404 not_found'],
  ['/sync?cursor=yesterday', '400 invalid: cursor'],
  ['/sync?wait=-1', '400 invalid: wait'],
  ['/sync?wait=Infinity', '400 invalid: wait'],
  ['/sync?cursor=a.admin.999999999999999&wait=50', '200'],
  ['/geocode', '200'],
  ['/geocode?q=%', '200'],
  ['/geocode?q=a&q=b', '400 invalid: q'],
  ['/geocode?q=%00', '400 invalid: q'],
  ['/files/..%2F..%2Fsunrafter.sqlite', '404 not_found'],
])('GET %s is answered with %s', async (path, expected) => {
  expect(await outcome(admin, 'GET', path)).toBe(expected);
});
