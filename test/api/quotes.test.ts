import { expect, test } from 'vitest';
import { fileForm } from '../support/api';
import { addExample, addParents } from './examples';
import { addRequest, change, outcome, push, serverForFile } from './helpers';

const server = await serverForFile();

async function withDraft() {
  const admin = server.addCompany();
  const parents = await addParents(admin);
  const request = await addRequest(admin);
  const job = { requestId: request.id, projectId: null };
  const { id: calcResultId } = await addExample(admin, 'calcResult', parents, job);
  const lines = [
    { itemId: parents.itemId, label: 'Panels', qty: 8, unitPrice: 189.99 },
    { label: 'Labour', qty: 1, unitPrice: 1249.5 },
  ];
  const quote = await admin.post('/quotes', { ...job, lines, calcResultId });
  return { admin, parents, request, quote, path: `/quotes/${quote.id}` };
}

test.each<[[qty: number, unitPrice: number][], number, number, number]>([
  [
    [
      [1, 55.55],
      [1, 11.11],
    ],
    0,
    23,
    81.99,
  ],
  [
    [
      [8, 189.99],
      [1, 1249.5],
    ],
    10,
    20,
    2990.97,
  ],
  [[[2.25, 64.22]], 0, 0, 144.5],
  [[[2.25, 64.22]], 100, 0, 0],
  [[[1, 1249.5]], 0, 19, 1486.91],
  [[[1, 1000]], 10.5, 19, 1065.05],
])('lines %j with discount %d and VAT %d come to %d', async (rows, discountPct, vatPct, total) => {
  const { admin, path } = await withDraft();
  const lines = rows.map(([qty, unitPrice]) => ({ label: 'Line', qty, unitPrice }));
  expect((await admin.patch(path, { lines, discountPct, vatPct, total: 1 })).total).toBe(total);
  expect(await admin.list('/quotes')).toMatchObject([{ total }]);
});

test('a number is unique in the company and never changes, and the server gives a free one', async () => {
  const { admin, quote, path } = await withDraft();
  const { requestId, number } = quote;
  expect(number).toMatch(/^Q-\d{4}-API-001$/);
  expect(await outcome(admin, 'POST', '/quotes', { requestId, number })).toBe('409 quote_number_taken');
  expect(await outcome(admin, 'PATCH', path, { number: 'Q-1' })).toBe('400 invalid: number');
  await admin.post('/quotes', { requestId, number: number.replace(/1$/, '2') });
  expect((await admin.post('/quotes', { requestId })).number).toBe(number.replace(/1$/, '3'));
});

test('sending freezes a quote as it stands, and moves its request to quoted', async () => {
  const { admin, parents, request, quote, path } = await withDraft();
  await admin.post('/files', fileForm({ quoteId: quote.id }, 'A preview freezes nothing'));
  expect(await admin.patch(path, { vatPct: 20 })).toMatchObject({ status: 'draft', snapshot: null });
  const { snapshot, total } = await admin.patch(path, { status: 'sent' });
  expect(snapshot).toMatchObject({
    company: { name: 'Dreisam Solar', currency: 'EUR' },
    customer: { name: 'Hannelore Röder' },
    system: { kwp: 4, panelCount: 8 },
    components: [{ name: 'Helvane 500', qty: 8, specs: { wattPeak: 500 } }],
    assumptions: { specificYield: 1500, tariff: 0.2 },
  });
  expect((await admin.get(`/requests/${request.id}`)).status).toBe('quoted');

  for (const patch of [
    { lines: quote.lines.slice(1) },
    { vatPct: 7 },
    { terms: 'New' },
    { showSpecs: false },
    { snapshot: null },
  ]) {
    expect(await outcome(admin, 'PATCH', path, patch)).toBe('409 quote_frozen');
    expect(await push(admin, change('quote', 'update', quote.id, { ...patch, status: 'sent' }))).toEqual([
      'quote_frozen',
    ]);
  }
  expect(await outcome(admin, 'PATCH', path, { status: 'draft' })).toBe('409 quote_status');
  expect(await outcome(admin, 'DELETE', path)).toBe('409 quote_not_draft');

  await admin.patch(`/companies/${quote.companyId}`, { currency: 'CHF' });
  await admin.patch(`/stock-items/${parents.itemId}`, { unitPrice: 1, specs: { wattPeak: 300 } });
  await admin.patch(`/customers/${request.customerId}`, { name: 'Renamed' });
  await admin.delete(`/calc-results/${quote.calcResultId}`);
  expect(await admin.get(path)).toMatchObject({ snapshot, total });
});

test.each(['before', 'after'])(
  'a quote accepted %s the conversion gives the project its size and parts',
  async (order) => {
    const { admin, parents, request, path } = await withDraft();
    const convert = () => admin.post(`/requests/${request.id}/convert`);
    await admin.patch(path, { status: 'sent' });
    if (order === 'after') await convert();
    await admin.patch(path, { status: 'accepted' });
    expect(await convert()).toMatchObject({ systemKwp: 4, parts: [{ itemId: parents.itemId, qty: 8 }] });
    expect(await outcome(admin, 'PATCH', path, { status: 'rejected' })).toBe('409 quote_status');
  },
);

test('a PDF is linked to the quote it was uploaded for, and no other file can be', async () => {
  const { admin, request, quote, path } = await withDraft();
  await admin.patch(path, { status: 'sent' });
  const pdf = await admin.post('/files', fileForm({ quoteId: quote.id }, '%PDF'));
  const photo = await admin.post('/files', fileForm({ requestId: request.id }, 'Photo'));
  expect((await admin.get(path)).pdfFileId).toBe(pdf.id);
  expect(await outcome(admin, 'PATCH', path, { pdfFileId: photo.id })).toBe('400 invalid: pdfFileId');
  await admin.delete(`/files/${pdf.id}`);
  expect((await admin.get(path)).pdfFileId).toBeNull();
});
