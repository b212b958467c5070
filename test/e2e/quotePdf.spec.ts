import { readFile } from 'node:fs/promises';
import { fileForm } from '../support/api';
import { addQuotingGround, addRoofDesign, calcInputs, longQuote, TURKISH_NAME } from '../support/quotes';
import { button, expect, signIn, tab, test } from './fixtures';
import { figure } from './jobs';
import { draftPdf, goOffline, pdfFrom, sendQuote, toggle } from './quotePdf';

const ANALYSIS = /payback|saving|financial|tariff|assumption/i;
const SPECIFICATIONS = /specifications|efficiency|roof face/i;

/** A blank page holds nothing but this. */
const FOOTER = /Dreisam Solar · Quote \S+ \d+ \/ \d+/;

test('check 6: each toggle adds its section to a PDF made offline', async ({ team, open }) => {
  const { request, panel } = await addQuotingGround(team.admin);
  const calculation = await team.sales.post('/calc-results', { requestId: request.id, inputs: calcInputs });
  const quote = await team.sales.post('/quotes', {
    requestId: request.id,
    calcResultId: calculation.id,
    lines: [{ itemId: panel.id, label: 'Solar system', qty: 8, unitPrice: 750 }],
    vatPct: 20,
    showFinancials: false,
    showSpecs: false,
  });
  const page = await open(team.sales, `quote/${quote.id}`);
  await goOffline(page);

  const neither = await draftPdf(page);
  expect(neither.text).not.toMatch(ANALYSIS);
  expect(neither.text).not.toMatch(SPECIFICATIONS);
  expect(neither.pages).toHaveLength(1);

  await toggle(page, 'Show financial analysis').click();
  const analysis = await draftPdf(page);
  // The quote's own 7,200 counts, and not the 6,000 of its calculation.
  expect(analysis.pages[0]).toContain('Payback 6.0 years');
  expect(analysis.text).toContain('Financial analysis Payback takes 6.0 years');
  expect(analysis.text).toContain('6 6,000 kWh €1,200 €7,200 €0');
  expect(analysis.text).toContain('Electricity tariff €0.20/kWh');
  expect(analysis.text).not.toMatch(SPECIFICATIONS);

  await toggle(page, 'Show system specifications').click();
  const both = await draftPdf(page);
  expect(both.text).toMatch(/System specifications.*Financial analysis/);

  await toggle(page, 'Show financial analysis').click();
  const specifications = await draftPdf(page);
  expect(specifications.text).toContain('Panel Field 500 500 Wp · 21.5% efficiency · 2,032 × 1,143 mm 8');
  expect(specifications.text).not.toMatch(ANALYSIS);

  for (const { pages, text } of [neither, analysis, both, specifications]) {
    expect(pages[0]).toMatch(/4 kWp.*6,000 kWh.*€7,200\.00/);
    expect(pages.map((onPage) => onPage.replace(FOOTER, '').trim())).not.toContain('');
    expect(pages.at(-1)).toContain('Signature');
    expect(text).not.toContain('123.45');
  }
});

test('a PDF made offline has the logo, and keeps names and currency signs as text', async ({ team, open }) => {
  const { request } = await addQuotingGround(team.admin);
  await team.admin.patch(`/companies/${team.admin.member.companyId}`, { currency: 'TRY' });
  const logo = await readFile(new URL('../../mobile/assets/mark.png', import.meta.url));
  await team.admin.post('/files', fileForm({}, logo, 'logo.png', 'image/png'));
  const label = '<img src=x> "€" $& {{total}} 2x4 -> ő';
  const lines = [
    { label, qty: 1, unitPrice: 55.55 },
    { label: 'İşçilik', qty: 1, unitPrice: 11.11 },
  ];
  const quote = await team.sales.post('/quotes', { requestId: request.id, lines, vatPct: 23 });
  const page = await open(null, `quote/${quote.id}`);
  const logoFetched = page.waitForEvent('requestfinished', (sent) => /\/files\//.test(sent.url()));
  await signIn(page, team.sales.member.email!);
  await logoFetched;
  await goOffline(page);

  await button(page, 'Preview').click();
  const sheet = page.frameLocator('iframe');
  await expect(sheet.getByText(TURKISH_NAME, { exact: true })).toBeVisible();
  await expect(sheet.getByText(label)).toBeVisible();
  await expect(sheet.locator('img')).toHaveCount(1);

  const { name, bytes, text } = await pdfFrom(page, 'Draft PDF');
  expect(name).toBe(`${quote.number}.pdf`);
  for (const printed of [
    TURKISH_NAME,
    'Łąkowa 7 Žďár',
    label,
    'İşçilik',
    'Subtotal ₺66.66 VAT 23% ₺15.33 Total ₺81.99',
  ])
    expect(text).toContain(printed);
  expect(bytes.includes('/Subtype /Image')).toBe(true);
});

test('a long quote keeps prices beside labels, repeats its header and holds its totals together', async ({
  team,
  open,
}) => {
  const { request } = await addQuotingGround(team.admin);
  const quote = await team.sales.post('/quotes', { requestId: request.id, ...longQuote });
  const { pages, text } = await pdfFrom(await open(team.sales, `preview-quote/${quote.id}`), 'Draft PDF');

  for (const [index, { label, unitPrice }] of longQuote.lines.entries()) {
    const price = `€${unitPrice.toLocaleString('en')}.00`;
    const onPage = pages.find((each) => each.includes(`${index + 1} ${label} 1 ${price} ${price}`));
    expect(onPage, label).toContain('No. Description Quantity Unit price Amount');
  }
  expect(pages).toContainEqual(expect.stringContaining('Subtotal €61,830.00 VAT 20% €12,366.00 Total €74,196.00'));
  expect(pages).toContainEqual(expect.stringContaining('Terms Clause 1.'));
  expect(text.match(/Clause \d+\./g)).toHaveLength(32);
});

test('a sent quote keeps its language, units and currency for whoever opens it later', async ({ team, open }) => {
  const { request, panel } = await addQuotingGround(team.admin);
  const design = await addRoofDesign(team.sales, request.id, panel);
  const lines = [{ itemId: panel.id, label: 'Panels', qty: 12, unitPrice: 200 }];
  const { id } = await team.sales.post('/quotes', { requestId: request.id, roofDesignId: design.id, lines });
  const page = await open(team.sales, 'settings');
  await page.getByRole('radio', { name: /Imperial/ }).click();
  await button(page, 'Back').click();
  await tab(page, 'More').click();
  await button(page, /^Quotes/).click();
  await button(page, /Draft$/).click();
  const sent = await sendQuote(page);
  expect(sent.text).toContain('80 × 45 in');
  expect(sent.text).toContain('Roof face Direction Tilt Panels 1 200° 35° 12');
  await expect.poll(async () => (await team.admin.get(`/quotes/${id}`)).pdfFileId).not.toBeNull();

  await team.admin.patch(`/companies/${team.admin.member.companyId}`, { name: 'Renamed', currency: 'CHF' });
  await team.admin.patch(`/stock-items/${panel.id}`, { specs: { ...panel.specs, wattPeak: 300 } });
  const later = await open(team.admin, `quote/${id}`, { locale: 'de-DE' });
  await expect(figure(later, 'Gesamt: 2.400,00 €')).toBeVisible();
  // Out of reach of the uploaded file, the PDF is printed again from the record.
  await goOffline(later);
  expect((await pdfFrom(later, 'PDF teilen')).pages).toEqual(sent.pages);
});
