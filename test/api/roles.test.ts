import { randomUUID } from 'node:crypto';
import { entityNames } from '@sunrafter/shared/entities';
import { describe, expect, test } from 'vitest';
import { fileForm, type Api } from '../support/api';
import { addEverything, addExample, addParents, examples, MONEY } from './examples';
import { change, newEmail, outcome, push, serverForFile } from './helpers';

const server = await serverForFile();
const { admin, sales, installer } = server.addTeam();
const colleague = server.addMember(admin, 'admin', 'Lea Sommer');
const outsider = server.addCompany('Another Company');
const parents = await addParents(admin);
const { projectId } = parents;
const { companyId } = admin.member;

/** Admin, Sales, Project staff, and the Admin of another company. */
const callers = { A: admin, S: sales, P: installer, X: outsider };

interface Subject {
  entity: string;
  path: string;
  /** What a create sends. */
  body(): any;
  patch: object;
  /** Makes the record that the caller then tries to read, update and delete. */
  add(caller: Api): Promise<{ id: string }> | { id: string };
}

const example = (entity: string): Subject => ({
  ...examples[entity]!,
  entity,
  body: () => examples[entity]!.body(parents),
  add: () => addExample(colleague, entity, parents),
});
const file = (links: Record<string, string>): Subject => {
  const body = () => fileForm(links, 'Bytes', links.quoteId ? 'Quote over 7777.88.pdf' : 'Plan.pdf');
  return {
    entity: 'fileRecord',
    path: '/files',
    body,
    patch: { name: 'New' },
    add: () => colleague.post('/files', body()),
  };
};
const own = (subject: Subject): Subject => ({ ...subject, add: (caller) => caller.post(subject.path, subject.body()) });
const serverMade = (entity: string, path: string, patch: object, add: Subject['add']): Subject => ({
  entity,
  path,
  body: () => patch,
  patch,
  add,
});
const personal = (entity: any, path: string, fields: object, member?: Api) =>
  serverMade(entity, path, { read: true }, (caller) =>
    server.services.writer.transact(companyId, (tx) =>
      tx.create(entity, { ...fields, memberId: (member ?? caller).member.id }),
    ),
  );
const notice = { kind: 'low_stock', refType: 'stockItem', refId: parents.itemId, text: 'Low', params: {} };
const loss = { entity: 'customer', recordId: parents.customerId, mine: {}, theirs: {}, byId: admin.member.id };

// prettier-ignore
const table: [name: string, read: string, create: string, update: string, remove: string, Subject][] = [
  ['a customer',              'ASP', 'ASP', 'ASP', 'AS',  example('customer')],
  ['a colleague’s log entry', 'ASP', 'ASP', 'ASP', 'A',   example('contactLog')],
  ['their own log entry',     'ASP', 'ASP', 'ASP', 'ASP', own(example('contactLog'))],
  ['a request',               'ASP', 'ASP', 'ASP', 'AS',  example('request')],
  ['a project',               'ASP', 'ASP', 'ASP', 'A',   example('project')],
  ['a task',                  'ASP', 'ASP', 'ASP', 'ASP', example('task')],
  ['a roof design',           'ASP', 'ASP', 'ASP', 'ASP', example('roofDesign')],
  ['a stock move',            'ASP', 'ASP', '',    '',    example('stockMove')],
  // An item names no other record, so the other Admin simply adds it to their own catalogue.
  ['a catalogue item',        'ASP', 'AX',  'A',   'A',   example('stockItem')],
  ['a quote',                 'AS',  'AS',  'AS',  'AS',  example('quote')],
  ['a calculation',           'AS',  'AS',  'AS',  'AS',  example('calcResult')],
  ['a ledger entry',          'AS',  'AS',  'AS',  'AS',  example('ledgerEntry')],
  ['a colleague’s file',      'ASP', 'ASP', '',    'A',   file({ projectId })],
  ['their own file',          'ASP', 'ASP', '',    'ASP', own(file({ projectId }))],
  ['a colleague’s quote PDF', 'AS',  'AS',  '',    'A',   file({ quoteId: (await addExample(admin, 'quote', parents)).id })],
  ['the company',             'ASP', '',    'A',   '',    serverMade('company', '/companies', { name: 'New' }, () => ({ id: companyId }))],
  ['a member',                'ASP', '',    'A',   'A',   serverMade('member', '/members', { role: 'sales' }, () => server.addMember(admin, 'project', 'Amira').member)],
  ['their own notification',  'ASP', '',    'ASP', '',    personal('notification', '/notifications', notice)],
  ['another’s notification',  '',    '',    '',    '',    personal('notification', '/notifications', notice, colleague)],
  ['their own replaced edit', 'ASP', '',    '',    'ASP', personal('replacedEdit', '/replaced-edits', loss)],
  ['another’s replaced edit', '',    '',    '',    '',    personal('replacedEdit', '/replaced-edits', loss, colleague)],
];

/** Whether the call went through. It may only be refused with 403, and Project staff may get no figure either way. */
async function isAllowed(caller: Api, method: string, path: string, body?: unknown, expected = '') {
  const reply = await caller.call(method, path, body);
  const text = JSON.stringify([reply.body, [...reply.headers]]);
  if (caller === installer) expect(text).not.toMatch(MONEY);
  const refusal = reply.body.results?.[0].error?.code;
  if (refusal) expect(['forbidden', 'other_company']).toContain(refusal);
  expect([200, 201, 204, 403], text).toContain(reply.status);
  expect((await server.stranger.call(method, path, body)).status).toBe(401);
  return reply.status !== 403 && !refusal && text.includes(expected);
}

async function whoMay(attempt: (caller: Api) => Promise<boolean>) {
  let letters = '';
  for (const [letter, caller] of Object.entries(callers)) if (await attempt(caller)) letters += letter;
  return letters;
}

test('the table covers every kind of record', () => {
  expect(new Set(table.map((row) => row[5].entity))).toEqual(new Set(entityNames));
});

test.each(table)(
  'check 10: who may read, create, update and delete %s',
  async (_name, read, create, update, remove, subject) => {
    const { entity, path, body, patch, add } = subject;
    const onRecord = (attempt: (caller: Api, id: string) => Promise<boolean>) =>
      whoMay(async (caller) => attempt(caller, (await add(caller === outsider ? colleague : caller)).id));
    const synced =
      (op: string, payload?: object) =>
      (caller: Api, id: string = randomUUID()) =>
        isAllowed(caller, 'POST', '/sync', [change(entity, op, id, payload)]);

    expect({
      get: await onRecord((caller, id) => isAllowed(caller, 'GET', `${path}/${id}`)),
      list: await onRecord((caller, id) => isAllowed(caller, 'GET', `${path}?limit=1000`, undefined, `"id":"${id}"`)),
      pull: await onRecord((caller, id) => isAllowed(caller, 'GET', '/sync', undefined, `["${id}"`)),
      post: await whoMay((caller) => isAllowed(caller, 'POST', path, body())),
      pushCreate: await whoMay(synced('create', body())),
      patch: await onRecord((caller, id) => isAllowed(caller, 'PATCH', `${path}/${id}`, patch)),
      pushUpdate: await onRecord(synced('update', patch)),
      delete: await onRecord((caller, id) => isAllowed(caller, 'DELETE', `${path}/${id}`)),
      pushDelete: await onRecord(synced('delete')),
    }).toEqual({
      ...{ get: read, list: read, pull: read },
      ...{ post: create, pushCreate: entity === 'fileRecord' ? '' : create },
      ...{ patch: update, pushUpdate: update, delete: remove, pushDelete: remove },
    });
  },
);

describe('the other routes', () => {
  const invite = async () => (await admin.post('/auth/invite', { email: newEmail(), role: 'sales' })).id;
  async function thumbnailPath(links: Record<string, string>) {
    const form = fileForm(links, 'Bytes');
    form.append('thumbnail', new Blob(['Small']), 'small.jpg');
    return `/files/${(await admin.post('/files', form)).id}/thumbnail`;
  }
  const idOf = async (entity: string) => (await addExample(admin, entity, parents)).id;

  test.each<[string, string, (caller: Api) => Promise<[string, string, unknown?, string?]>]>([
    ['convert a request', 'ASP', async () => ['POST', `/requests/${await idOf('request')}/convert`]],
    ['see a thumbnail', 'ASP', async () => ['GET', await thumbnailPath({ projectId })]],
    ['see a quote PDF’s thumbnail', 'AS', async () => ['GET', await thumbnailPath({ quoteId: await idOf('quote') })]],
    [
      'find an address',
      'ASP',
      () => idOf('customer').then(() => ['GET', '/geocode?q=rebhalde', undefined, 'Rebhalde']),
    ],
    [
      'upload their company’s logo',
      'AX',
      async () => ['POST', '/files', fileForm({}, 'Bytes', 'logo.png', 'image/png')],
    ],
    ['invite to their company', 'AX', async () => ['POST', '/auth/invite', { email: newEmail(), role: 'admin' }]],
    ['list an invite', 'A', async () => ['GET', '/auth/invites', undefined, await invite()]],
    ['resend an invite', 'A', async () => ['POST', `/auth/invites/${await invite()}/resend`]],
    ['revoke an invite', 'A', async () => ['DELETE', `/auth/invites/${await invite()}`]],
    ['set their own role', 'AX', async ({ member }) => ['PATCH', `/members/${member.id}`, { role: 'admin' }]],
  ])('who may %s', async (_name, allowed, callOf) => {
    expect(await whoMay(async (caller) => isAllowed(caller, ...(await callOf(caller))))).toBe(allowed);
  });
});

describe('a reference to another company’s record', async () => {
  const rival = server.addCompany();
  const theirs = await addEverything(rival, await addParents(rival));
  const { inputs } = examples.calcResult!.body(parents);
  const job = { projectId: theirs.project, requestId: theirs.request };
  const references: [string, object][] = [
    ['customer', { ownerId: theirs.member }],
    ['contactLog', { customerId: theirs.customer }],
    ['request', { customerId: theirs.customer, assigneeId: theirs.member, projectId: theirs.project }],
    ['project', { customerId: theirs.customer, requestId: theirs.request, teamIds: [theirs.member] }],
    ['project', { teamIds: { add: [theirs.member] } }],
    ['task', { projectId: theirs.project, assigneeId: theirs.member }],
    ['ledgerEntry', { projectId: theirs.project }],
    ['stockMove', { itemId: theirs.stockItem, projectId: theirs.project }],
    ['calcResult', { ...job, inputs: { ...inputs, panelId: theirs.stockItem } }],
    ['calcResult', { inputs: { ...inputs, inverterId: theirs.stockItem } }],
    ['roofDesign', { ...job, panelItemId: theirs.stockItem }],
    [
      'quote',
      { ...job, calcResultId: theirs.calcResult, roofDesignId: theirs.roofDesign, pdfFileId: theirs.fileRecord },
    ],
    ['quote', { lines: [{ itemId: theirs.stockItem, label: 'Panel', qty: 1, unitPrice: 1 }] }],
  ];

  test.each(references)('is refused in a %s', async (entity, fields) => {
    const { path, body, add } = example(entity);
    const { id } = await add(admin);
    expect(await outcome(admin, 'POST', path, { ...body(), id: theirs[entity] })).toBe('403 other_company');
    for (const [field, value] of Object.entries(fields)) {
      const payload = { ...body(), [field]: value };
      expect(await outcome(admin, 'POST', path, payload), field).toBe('403 other_company');
      expect(await push(admin, change(entity, 'create', randomUUID(), payload)), field).toEqual(['other_company']);
      expect(await outcome(admin, 'PATCH', `${path}/${id}`, { [field]: value }), field).toMatch(/^403/);
    }
  });

  test('is refused in an upload, and as the logo', async () => {
    for (const [field, id] of Object.entries({
      ...job,
      customerId: theirs.customer,
      quoteId: theirs.quote,
      id: theirs.fileRecord,
    })) {
      expect(await outcome(admin, 'POST', '/files', fileForm({ [field]: id! }, 'Bytes')), field).toBe(
        '403 other_company',
      );
    }
    expect(await outcome(admin, 'PATCH', `/companies/${companyId}`, { logoFileId: theirs.fileRecord })).toBe(
      '403 other_company',
    );
  });
});
