import { expect, test } from 'vitest';
import { fileForm, type Api } from '../support/api';
import { addExample, addParents, examples } from './examples';
import { addProject, addRequest, filesIn, outcome, serverForFile } from './helpers';

const server = await serverForFile();

/** How many records of each kind the company has, leaving out the kinds it has none of. */
async function counts(admin: Api) {
  const paths = [...Object.values(examples).map(({ path }) => path), '/files'];
  const all = await Promise.all(paths.map(async (path) => [path, (await admin.list(path)).length]));
  return Object.fromEntries(all.filter(([, count]) => count));
}

test.each(['planning', 'cancelled'])(
  'check 12: a project in %s keeps its customer from being deleted',
  async (stage) => {
    const admin = server.addCompany();
    const { id, customerId } = await addProject(admin);
    await admin.patch(`/projects/${id}`, { stage });
    const { status, body } = await admin.call('DELETE', `/customers/${customerId}`);
    expect([status, body.error.message]).toEqual([409, 'This customer has a project, so they can’t be deleted.']);
    expect(await counts(admin)).toEqual({ '/customers': 1, '/requests': 1, '/projects': 1 });
  },
);

test('a customer takes their log, requests, quotes, designs, calculations and files along', async () => {
  const { admin, sales } = server.addTeam();
  const parents = await addParents(admin);
  const before = await counts(admin);
  const { id: requestId, customerId } = await addRequest(admin);
  const onRequest = (entity: string) => addExample(admin, entity, parents, { requestId, projectId: null });
  const [{ id: quoteId }] = await Promise.all(['quote', 'roofDesign', 'calcResult'].map(onRequest));
  await admin.patch(`/quotes/${quoteId}`, { status: 'sent' });
  await addExample(admin, 'contactLog', parents, { customerId });
  for (const [field, id] of Object.entries({ customerId, requestId, quoteId }))
    await admin.post('/files', fileForm({ [field]: id }, 'Bytes'));

  await sales.delete(`/customers/${customerId}`);
  expect(await counts(admin)).toEqual(before);
  await expect.poll(() => filesIn(server.services.files.root)).toEqual([]);
});

test('a project takes its work and its won request along, and leaves the books and the stock', async () => {
  const admin = server.addCompany();
  const parents = await addParents(admin);
  const { id: projectId, requestId } = await addProject(admin);
  for (const entity of ['task', 'quote', 'roofDesign', 'calcResult', 'ledgerEntry', 'stockMove']) {
    await addExample(admin, entity, parents, { projectId });
  }
  await admin.post('/files', fileForm({ projectId }, 'Bytes'));
  expect(await outcome(admin, 'DELETE', `/requests/${requestId}`)).toBe('409 request_has_project');

  await admin.delete(`/projects/${projectId}`);
  expect(await counts(admin)).toEqual({
    '/customers': 2,
    '/projects': 1,
    '/stock-items': 1,
    '/ledger-entries': 1,
    '/stock-moves': 1,
  });
  for (const path of ['/ledger-entries', '/stock-moves'])
    expect(await admin.list(path)).toMatchObject([{ projectId: null }]);
  expect((await admin.get(`/stock-items/${parents.itemId}`)).qty).toBe(-2.5);
  await expect.poll(() => filesIn(server.services.files.root)).toEqual([]);
});

test.each(['stockMove', 'quote', 'calcResult', 'roofDesign'])(
  'an item that a %s uses is archived, not deleted',
  async (entity) => {
    const admin = server.addCompany();
    const parents = await addParents(admin);
    await addExample(admin, entity, parents);
    expect(await outcome(admin, 'DELETE', `/stock-items/${parents.itemId}`)).toBe('409 item_in_use');
    expect(await outcome(admin, 'PATCH', `/stock-items/${parents.itemId}`, { archived: true })).toBe('200');
  },
);
