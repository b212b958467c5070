import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addExample, addParents, examples } from './examples';
import { change, outcome, push, serverForFile } from './helpers';

const server = await serverForFile();

const anId = expect.stringMatching(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
const aTime = expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);

describe.each(Object.entries(examples))('%s', (entity, { path, body, patch }) => {
  test('comes back exactly as it was sent, by REST or by sync', async () => {
    const admin = server.addCompany();
    const sent = body(await addParents(admin));
    const { status, body: created } = await admin.call('POST', path, sent);
    expect(status).toBe(201);
    expect(created).toMatchObject({
      ...sent,
      id: anId,
      companyId: admin.member.companyId,
      createdAt: aTime,
      updatedAt: aTime,
    });
    expect(await admin.get(`${path}/${created.id.toUpperCase()}`)).toEqual(created);
    expect(await admin.list(path)).toContainEqual(created);

    const id = randomUUID();
    expect(await push(admin, change(entity, 'create', id, sent))).toEqual(['applied']);
    expect(await admin.get(`${path}/${id}`)).toMatchObject(sent);
  });

  if (entity === 'stockMove') return;

  test('changes only in the patched fields, can be sent back whole, and stays deleted', async () => {
    const admin = server.addCompany();
    const sent = { ...body(await addParents(admin)), id: randomUUID() };
    const own = `${path}/${sent.id}`;
    const created = await admin.post(path, sent);
    const stamps = { updatedAt: aTime, version: expect.any(Number) };
    expect(await outcome(admin, 'POST', path, sent)).toBe('409 already_exists');
    expect(await admin.patch(own, patch)).toEqual({ ...created, ...patch, ...stamps });
    expect(await admin.patch(own, created)).toEqual({ ...created, ...stamps });

    expect(await outcome(admin, 'DELETE', own)).toBe('204');
    expect(await outcome(admin, 'GET', own)).toBe('404 deleted');
    expect(await outcome(admin, 'PATCH', own, patch)).toBe('404 deleted');
    expect(await outcome(admin, 'POST', path, sent)).toBe('409 stays_deleted');
    expect((await admin.get('/sync')).deleted).toEqual([[entity, sent.id]]);
  });
});

describe('creating', () => {
  test('fills in what has an obvious default', async () => {
    const admin = server.addCompany();
    await admin.patch(`/companies/${admin.member.companyId}`, { defaultVatPct: 19, quoteTerms: 'Net 14.' });
    const customer = await admin.post('/customers', { name: 'Ingrid' });
    expect(customer).toMatchObject({ type: 'person', tags: [], phone: null, ownerId: admin.member.id });
    const customerId = customer.id;
    expect(await admin.post('/contact-logs', { customerId, text: 'Hello' })).toMatchObject({ kind: 'note', at: aTime });
    expect(await admin.post('/requests', { customerId })).toMatchObject({
      status: 'new',
      notes: '',
      statusChangedAt: aTime,
    });
    const { id: projectId, ...project } = await admin.post('/projects', { customerId, name: 'Roof' });
    expect(project).toMatchObject({ stage: 'planning', teamIds: [], progress: 0 });
    expect(await admin.post('/tasks', { projectId, title: 'Survey' })).toMatchObject({ status: 'todo', checklist: [] });
    expect(await admin.post('/quotes', { projectId })).toMatchObject({
      status: 'draft',
      lines: [],
      vatPct: 19,
      terms: 'Net 14.',
      total: 0,
    });
  });

  test('takes company and author from the token, whatever the body says', async () => {
    const { admin, sales } = server.addTeam();
    const parents = await addParents(admin);
    const { id, companyId } = sales.member;
    const forged = { companyId: server.addCompany().member.companyId };
    expect(await addExample(sales, 'contactLog', parents, { ...forged, authorId: admin.member.id })).toMatchObject({
      companyId,
      authorId: id,
    });
    expect(await addExample(sales, 'stockMove', parents, { ...forged, byId: admin.member.id })).toMatchObject({
      companyId,
      byId: id,
    });
  });

  test('tidies what people type, and stores times in UTC', async () => {
    const admin = server.addCompany();
    const typed = {
      name: '  Ro\u0308der   GmbH ',
      type: 'Business',
      email: ' Info@Roeder.EXAMPLE',
      phone: ' ',
      tags: ['Farm', ' farm'],
    };
    const customer = await admin.post('/customers', typed);
    expect(customer).toMatchObject({
      name: 'Röder GmbH',
      type: 'business',
      email: 'info@roeder.example',
      phone: null,
      tags: ['Farm'],
    });
    const entry = await admin.post('/contact-logs', {
      customerId: customer.id,
      text: 'a\r\nb',
      at: '2026-05-01T10:30+02:00',
    });
    expect(entry).toMatchObject({ text: 'a\nb', at: '2026-05-01T08:30:00.000Z' });
  });

  test('check 2: works out a calculation’s outputs itself', async () => {
    const admin = server.addCompany();
    const { inputs } = examples.calcResult!.body(await addParents(admin));
    const body = {
      inputs: { ...inputs, costItems: [{ label: 'System', amount: 6000 }] },
      outputs: { paybackYears: 1 },
    };
    expect((await admin.post('/calc-results', body)).outputs).toMatchObject({
      kwp: 4,
      panelCount: 8,
      annualKwh: 6000,
      totalCost: 6000,
      annualSaving: 1200,
      paybackYears: 5,
    });
  });
});

describe('an invalid record', async () => {
  const admin = server.addCompany();
  const parents = await addParents(admin);

  test('is answered with a code, a message and each field at fault', async () => {
    const { status, body } = await admin.call('POST', '/customers', {
      name: 'x'.repeat(201),
      email: 'nope',
      nmae: 'Ingrid',
    });
    expect(status).toBe(400);
    expect(body.error).toMatchObject({
      code: 'invalid',
      message: 'Some details are missing or not valid.',
      fields: {
        name: 'Use at most 200 characters.',
        email: expect.stringContaining('email address'),
        nmae: 'There is no such field.',
      },
    });
  });

  test.each<[string, object, string?]>([
    ['customer', { name: ' ' }],
    ['customer', { name: 42 }],
    ['customer', { name: 'a\u0000b' }],
    ['customer', { name: 'half \ud83d' }],
    ['customer', { lat: 90.1 }],
    ['customer', { lat: '48' }],
    ['customer', { phone: 'none' }],
    ['customer', { tags: 'farm' }],
    ['contactLog', { at: '2027-05-01T10:00' }],
    ['contactLog', { at: '2027-02-30T10:00:00Z' }],
    ['request', { status: 'pending' }],
    ['request', { customerId: '00000000-0000-4000-8000-000000000000' }],
    ['project', { targetDate: '2027-02-28' }],
    ['project', { teamIds: ['Jonas'] }, 'teamIds[0]'],
    ['task', { dueDate: '2027-02-29' }],
    ['task', { dueDate: '2027-05-01T00:00:00Z' }],
    ['task', { checklist: [{ text: 'Hooks', done: 'yes' }] }, 'checklist[0].done'],
    ['ledgerEntry', { amount: -5 }],
    ['ledgerEntry', { amount: 1.005 }],
    ['stockItem', { specs: { wattPeak: 0 } }, 'specs.wattPeak'],
    ['stockMove', { delta: 0 }],
    ['quote', { discountPct: 101 }],
    ['quote', { projectId: null }],
    ['quote', { lines: [{ label: 'Panel', qty: 0, unitPrice: 1 }] }, 'lines[0].qty'],
  ])('%s with %j is refused and not stored', async (entity, fields, named = Object.keys(fields)[0]) => {
    const { path, body } = examples[entity]!;
    const before = await admin.list(path);
    expect(await outcome(admin, 'POST', path, { ...body(parents), ...fields })).toBe(`400 invalid: ${named}`);
    expect(await admin.list(path)).toEqual(before);
  });

  test('an unknown id or path gets 404', async () => {
    for (const path of [`/customers/${randomUUID()}`, "/customers/1' OR '1'='1", '/accounts', '/constructor']) {
      for (const method of ['GET', 'PATCH', 'DELETE']) expect(await outcome(admin, method, path)).toBe('404 not_found');
    }
  });
});

test('a list comes in pages, oldest first, and an edit or delete in between skips and repeats nothing', async () => {
  const admin = server.addCompany();
  const ids = Array.from({ length: 1001 }, () => randomUUID());
  const creates = ids.map((id) => change('customer', 'create', id, { name: 'Ingrid' }));
  for (const batch of [creates.slice(0, 1000), creates.slice(1000)]) await admin.post('/sync', batch);
  const idsOf = ({ items }: any) => items.map(({ id }: any) => id);

  expect(idsOf(await admin.get('/customers?limit=1000'))).toEqual(ids.slice(0, 1000));
  expect(await outcome(admin, 'GET', '/customers?limit=1001')).toBe('400 invalid: limit');
  const first = await admin.get('/customers');
  await admin.patch(`/customers/${ids[0]}`, { name: 'Edited' });
  await admin.delete(`/customers/${ids[99]}`);
  const rest = await admin.get(`/customers?limit=901&cursor=${first.nextCursor}`);
  expect([...idsOf(first), ...idsOf(rest)]).toEqual(ids);
  expect(rest.nextCursor).toBeNull();
});
