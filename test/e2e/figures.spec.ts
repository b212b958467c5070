import type { Page } from '@playwright/test';
import { signInAtServerTime } from './deviceState';
import { goOffline, pdfFrom } from './quotePdf';
import { button, expect, tab, test, text } from './fixtures';
import { addSmallCompany } from './smallCompany';

/** Each count on the dashboard, and the rows of the list behind it. */
const tiles = {
  'Open requests: 3': ['Anke Röder', 'Lindner & Söhne <b>', 'İsmail Işık'],
  'Site visit: 1': ['İsmail Işık'],
  'New: 1': ['Lindner & Söhne <b>'],
  'Active projects: 2': ['Barn roof', 'Shop roof'],
  'Permits: 1': ['Shop roof'],
  'Overdue tasks: 2': ['File the permit', 'Wire the strings'],
  'Low stock: 1': ['Panel 440 W'],
  'Revenue: €8,000': ['+€8,000.10'],
  // 1200.20 + 640 + 310.45 = 2150.65
  'Expense: €2,151': ['−€1,200.20', '−€310.45', '−€640.00'],
  // 8000.10 − 2150.65 = 5849.45
  'March: +€5,849': ['+€8,000.10', '−€1,200.20', '−€310.45', '−€640.00'],
};

const RECORD_NAME =
  /Anke Röder|Lindner & Söhne <b>|İsmail Işık|(Barn|Shop) roof|Carport|Survey the roof|Mount the rails|Wire the strings|File the permit|Call the grid operator|Hand over|Panel 440 W|Solar cable/;
const AMOUNT = /[+−]€[\d,]+\.\d\d/;

const listedRecords = async (page: Page) =>
  (await page.getByRole('button').allInnerTexts())
    .flatMap((row) => (AMOUNT.exec(row) ?? RECORD_NAME.exec(row))?.[0] ?? [])
    .sort();

async function expectFigures(page: Page, figures: string[]) {
  for (const name of figures) await expect(page.getByRole('group', { name, exact: true })).toBeVisible();
}

const expectSection = (page: Page, name: string, rows: string[]) =>
  expect(page.getByRole('region', { name })).toContainText(rows.join(' '), { useInnerText: true });

test.beforeEach(({ server, team }) => addSmallCompany(server, team));

test('every count on the dashboard opens exactly its records', async ({ server, team, open }) => {
  const page = await signInAtServerTime(await open(null), server, team.sales);
  for (const [tile, rows] of Object.entries(tiles)) {
    await button(page, tile).click();
    await expect.poll(() => listedRecords(page), tile).toEqual(rows);
    await tab(page, 'Dashboard').click();
  }

  await expect.poll(() => listedRecords(page), 'Today').toEqual(['Call the grid operator', 'İsmail Işık']);
  await button(page, 'Site visit, İsmail Işık 14:30').click();
  await expect(page).toHaveURL(/\/requests\/[\w-]+$/);
});

test('the report and its PDF, made offline, show the same sums', async ({ server, team, open }) => {
  const page = await signInAtServerTime(await open(null, 'reports'), server, team.admin);
  await goOffline(page);

  // Revenue is 1000 + 2500.25 + 8000.10 = 11500.35. One of five requests was won.
  await expectFigures(page, [
    'Revenue: €11,500',
    'Expense: €2,151',
    'Balance: €9,350',
    'Conversion: 20%',
    'Tasks done: 3',
  ]);
  // The barn took 20 panels at 87.65 and the shop 10: 8000.10 − 1200.20 − 1753, and 1000 − 640 − 876.50.
  await expectSection(page, 'Margin per project', [
    'Barn roof €5,046.90 Revenue €8,000 · Expense €1,200 · Stock €1,753',
    'Carport €2,500.25 Revenue €2,500',
    'Shop roof −€516.50',
  ]);
  await expectSection(page, 'Totals per customer', [
    'Anke Röder €10,500.35 Expense €1,200 · Stock €1,753 · Margin €7,547',
    'Lindner & Söhne <b> €1,000.00',
  ]);
  await expectSection(page, 'Request conversion', [
    'Phone 0% 0 of 1 won',
    'Web 0% 0 of 2 won',
    'Referral 50% 1 of 2 won',
  ]);
  await expectSection(page, 'Tasks completed', ['Jonas Brandt 2', 'Deniz Kaya 1', 'Mara Vogt 0']);
  await expectSection(page, 'Revenue and expense', ['March 2027', 'Revenue €8,000.10', 'Expense €2,150.65']);

  const bars = page.getByRole('img', { name: 'Revenue and expense' }).locator('path');
  await expect(bars).toHaveCount(24);
  const heights = await bars.evaluateAll((paths) => paths.map((path) => path.getBoundingClientRect().height));
  expect(heights.map((height) => Math.round((height * 8000) / Math.max(...heights)))).toEqual([
    ...[0, 0, 0, 0, 0, 0, 0, 0, 1000, 0, 2500, 8000],
    ...[0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2151],
  ]);

  const { text: pdf } = await pdfFrom(page, 'Export PDF');
  for (const line of [
    'Dreisam Solar',
    '1 April 2026 – 31 March 2027',
    'Dec 26 Jan 27 Feb 27 Mar 27',
    'March 2027 €8,000.10 €2,150.65 €5,849.45',
    'Total €11,500.35 €2,150.65 €9,349.70',
    'Barn roof €8,000.10 €1,200.20 €1,753.00 €5,046.90',
    'Shop roof €1,000.00 €640.00 €876.50 −€516.50',
    'Anke Röder €10,500.35 €1,200.20 €1,753.00 €7,547.15',
    'Lindner & Söhne <b> €1,000.00',
    'Referral 2 1 50% All sources 5 1 20%',
    'Jonas Brandt 2 Deniz Kaya 1',
  ])
    expect(pdf).toContain(line);
});

test('a range and filters narrow the report, and outlast a reload', async ({ server, team, open }) => {
  const page = await signInAtServerTime(await open(null, 'reports'), server, team.admin);
  await tab(page, 'Last year').click();
  await expectFigures(page, ['Revenue: €1,000', 'Requests: 1', 'Conversion: 0%', 'Tasks done: 1']);

  await tab(page, 'Custom').click();
  await page.getByLabel('From', { exact: true }).fill('2027-01-01');
  await expect(text(page, 'Must not be before the first day.')).toBeVisible();
  await expect(button(page, 'Export PDF')).toBeDisabled();
  await page.getByLabel('To', { exact: true }).fill('2027-01-31');
  await expectFigures(page, ['Revenue: €0', 'Conversion: –']);
  await expect(text(page, 'No ledger entries in this range.')).toBeVisible();
  await page.getByLabel('To', { exact: true }).fill('2027-03-15');
  await expectFigures(page, ['Revenue: €10,500', 'Expense: €1,840', 'Conversion: 25%']);

  async function filterBy(label: string, name: RegExp) {
    await button(page, 'Filters').click();
    await button(page, `${label}: All`).click();
    await page.getByRole('dialog', { name: label }).getByRole('button', { name }).click();
    await button(page, 'Show report').click();
  }
  await filterBy('Customer', /^Anke Röder/);
  await expectFigures(page, ['Revenue: €10,500', 'Expense: €1,200', 'Conversion: 50%', 'Tasks done: 2']);
  await filterBy('Project', /^Carport/);
  await expectFigures(page, ['Revenue: €2,500', 'Conversion: –', 'Tasks done: 1']);
  await button(page, 'Clear Project: Carport').click();
  await filterBy('Staff member', /^Deniz Kaya/);
  await page.reload();
  await expectFigures(page, ['Revenue: €8,000', 'Conversion: 100%', 'Tasks done: 1']);

  const { text: pdf } = await pdfFrom(page, 'Export PDF');
  expect(pdf).toContain('1 January 2027 – 15 March 2027 · Customer: Anke Röder · Staff member: Deniz Kaya');
  expect(pdf).not.toContain('Carport');
});
