import type { Page } from '@playwright/test';
import { addQuotingGround } from '../support/quotes';
import { button, expect, field, tab, test, text } from './fixtures';
import { figure } from './jobs';
import { goOffline, pdfFrom, sendQuote, toggle } from './quotePdf';

const oneLine = [{ label: 'Solar system', qty: 1, unitPrice: 1000 }];

async function startQuote(page: Page, unitPrice: string) {
  await button(page, 'New quote').click();
  await button(page, /Am Rebberg 3/).click();
  await button(page, 'Add line').click();
  await button(page, 'Type a line of your own').click();
  await field(page, 'Description').fill('Solar system');
  await field(page, 'Unit price').fill(unitPrice);
  await button(page, 'Add to quote').click();
  await field(page, 'VAT').fill('19');
}

test('a quote is written, sent, accepted and converted with no network', async ({ team, open }) => {
  const { request, panel, inverter } = await addQuotingGround(team.admin);
  const page = await open(team.sales, `quote?requestId=${request.id}`);
  await goOffline(page);
  await button(page, 'Send PDF').click();
  await expect(text(page, 'A quote needs at least one line before it is sent.')).toBeVisible();
  for (const [item, qty] of [
    [/^Field 500/, '8'],
    [/^Hybrid 4/, '1'],
  ] as const) {
    await button(page, 'Add line').click();
    await button(page, item).click();
    await field(page, 'Quantity').fill(qty);
    await button(page, 'Add to quote').click();
  }
  await field(page, 'Discount').fill('10');
  await field(page, 'VAT').fill('20');

  await toggle(page, 'Show financial analysis').click();
  await button(page, 'Send PDF').click();
  await expect(text(page, 'Please fill this in.')).toHaveCount(2);
  await field(page, 'Specific yield').fill('1500');
  await field(page, 'Electricity tariff').fill('0,2');
  await expect(figure(page, 'Payback: 2.5 years')).toBeVisible();

  const pdf = await sendQuote(page);
  expect(pdf.text).toContain('Subtotal €2,769.42 Discount 10% −€276.94 VAT 20% €498.49 Total €2,990.97');
  expect(pdf.text).not.toContain('Draft');
  await button(page, 'Accepted').click();
  await button(page, 'Mark accepted').click();
  await button(page, 'Create project').click();
  await expect(button(page, 'Open project')).toBeVisible();
  expect((await pdfFrom(page, 'Share PDF')).bytes.equals(pdf.bytes)).toBe(true);

  await page.context().setOffline(false);
  await expect
    .poll(() => team.admin.list('/quotes'))
    .toMatchObject([
      { status: 'accepted', total: 2990.97, pdfFileId: expect.any(String), projectId: expect.any(String) },
    ]);
  const [{ number, pdfFileId, projectId }] = await team.admin.list('/quotes');
  expect(pdf.name).toBe(`${number}.pdf`);
  expect(pdf.bytes.equals(await team.admin.get(`/files/${pdfFileId}`))).toBe(true);
  expect((await team.installer.call('GET', `/files/${pdfFileId}`)).status).toBe(403);
  const { systemKwp, parts } = await team.installer.get(`/projects/${projectId}`);
  expect(systemKwp).toBe(4);
  expect(parts).toEqual([
    { itemId: panel.id, label: 'Field 500', qty: 8 },
    { itemId: inverter.id, label: 'Hybrid 4', qty: 1 },
  ]);
});

test('two offline devices each issue a quote, and both keep the number and total that were printed', async ({
  team,
  open,
}) => {
  const { request } = await addQuotingGround(team.admin);
  const [first, second] = [await open(team.sales, 'quotes'), await open(team.sales, 'quotes')];
  await Promise.all([first, second].map(goOffline));
  await startQuote(first, '1.249,50');
  await startQuote(second, '1000');
  await field(second, 'Discount').fill('10,5');

  const printed = [];
  for (const [page, total, shown] of [
    [first, 1486.91, '€1,486.91'],
    [second, 1065.05, '€1,065.05'],
  ] as const) {
    await expect(figure(page, `Total: ${shown}`)).toBeVisible();
    const pdf = await sendQuote(page);
    expect(pdf.text).toContain(`Total ${shown}`);
    printed.push(expect.objectContaining({ number: /Quote (Q-\S+)/.exec(pdf.text)![1], total, status: 'sent' }));
    await button(page, 'Back').click();
    await expect(text(page, shown)).toBeVisible();
  }

  for (const page of [first, second]) await page.context().setOffline(false);
  await expect.poll(() => team.admin.list('/quotes')).toEqual(expect.arrayContaining(printed));
  expect(new Set((await team.admin.list('/quotes')).map(({ number }) => number)).size).toBe(2);
  expect(await team.admin.get(`/requests/${request.id}`)).toMatchObject({ status: 'quoted' });
});

test('a send outweighs a colleague’s edit, and their unsaved work becomes a new draft', async ({ team, open }) => {
  const { request } = await addQuotingGround(team.admin);
  const { id } = await team.sales.post('/quotes', { requestId: request.id, lines: oneLine });
  const [onSite, office] = [await open(team.sales, `quote/${id}`), await open(team.admin, `quote/${id}`)];
  await goOffline(onSite);
  await sendQuote(onSite);
  await team.admin.patch(`/quotes/${id}`, { vatPct: 7 });
  await field(office, 'Discount').fill('25');

  await onSite.context().setOffline(false);
  await expect(text(office, /has been sent or deleted meanwhile/)).toBeVisible();
  await button(office, 'Save draft').click();
  await expect
    .poll(() => team.admin.list('/quotes'))
    .toContainEqual(expect.objectContaining({ status: 'draft', total: 750 }));
  expect(await team.admin.get(`/quotes/${id}`)).toMatchObject({ status: 'sent', total: 1000 });
});

test('a rejected quote is found, revised, and its new draft deleted', async ({ team, open }) => {
  const { request } = await addQuotingGround(team.admin);
  const fields = { requestId: request.id, lines: oneLine, validUntil: '2020-01-31' };
  const sent = await team.sales.post('/quotes', { ...fields, status: 'sent' });
  await team.sales.post('/quotes', fields);
  const page = await open(team.sales, 'quotes');
  await page.getByRole('searchbox').fill('nobody');
  await expect(text(page, 'Nothing matches')).toBeVisible();
  await page.getByRole('searchbox').fill('sule caglar');

  await tab(page, 'Draft 1').click();
  await button(page, /Draft$/).click();
  await button(page, 'Send PDF').click();
  await expect(text(page, /Its last valid day has passed/)).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Back').click();

  await tab(page, 'Sent 1').click();
  await button(page, /Expired$/).click();
  await button(page, 'Rejected').click();
  await button(page, 'Mark rejected').click();
  await button(page, 'Make a new offer').click();
  await expect.poll(() => team.admin.list('/quotes')).toHaveLength(3);
  const revision = (await team.admin.list('/quotes')).find(({ validUntil }) => validUntil !== fields.validUntil);
  expect(revision).toMatchObject({ status: 'draft', total: 1000, snapshot: null });
  expect(await team.admin.get(`/quotes/${sent.id}`)).toMatchObject({ status: 'rejected' });

  await field(page, 'Discount').fill('101');
  await expect(figure(page, 'Total: –')).toBeVisible();
  await field(page, 'Discount').fill('100');
  await expect(figure(page, 'Total: €0.00')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Delete draft').click();
  await button(page, 'Delete').click();
  await expect(tab(page, 'All 2')).toBeVisible();
});
