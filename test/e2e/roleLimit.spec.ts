import { fileForm } from '../support/api';
import { signInAtServerTime, storedText } from './deviceState';
import { pdfFrom } from './quotePdf';
import { button, expect, tab, test, text } from './fixtures';
import { addSmallCompany } from './smallCompany';

/** Amounts that only Admin and Sales may know, and the fields that hold them. */
const SECRETS = ['8000.1', '1200.2', '87.65', '143.21', '777.77', 'unitCost', 'unitPrice', 'amount', 'offer.pdf'];

test('check 10: Project staff get no finance and no Admin panel, on screen, on the device or from the server', async ({
  server,
  team,
  open,
}) => {
  const { admin, installer } = team;
  const { barn, panel } = await addSmallCompany(server, team);
  const quote = await admin.post('/quotes', {
    projectId: barn,
    lines: [{ label: 'Panels', qty: 1, unitPrice: 777.77 }],
  });
  for (const status of ['sent', 'accepted']) await admin.patch(`/quotes/${quote.id}`, { status });
  const quotePdf = await admin.post(
    '/files',
    fileForm({ quoteId: quote.id }, '%PDF-1.4 777.77', 'offer.pdf', 'application/pdf'),
  );
  const [entry] = await admin.list('/ledger-entries');
  const limited = /^(Admin|Quotes|Calculator|Ledger) /;

  const office = await signInAtServerTime(await open(null, 'more'), server, admin);
  await expect(button(office, limited)).toHaveCount(4);
  for (const secret of SECRETS) await expect.poll(() => storedText(office)).toContain(secret);

  const page = await signInAtServerTime(await open(null), server, installer);
  await expect(button(page, 'Low stock: 1')).toBeVisible();
  await expect(text(page, 'My projects')).toBeVisible();
  await tab(page, 'More').click();
  await expect(button(page, /^Reports/)).toBeVisible();
  await expect(button(page, limited)).toHaveCount(0);
  await button(page, /^Reports/).click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Request conversion', 'Tasks completed']);
  const money = /€|Revenue|Expense|Margin/;
  await expect(page.locator('#root')).not.toContainText(money);
  const { text: pdf } = await pdfFrom(page, 'Export PDF');
  expect(pdf).toContain('All sources 5 1 20%');
  expect(pdf).not.toMatch(money);

  for (const path of ['admin', 'ledger', `quotes/${quote.id}`]) {
    await page.goto(`${server.url}/app/${path}`);
    await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  }

  const stored = await storedText(page);
  expect(stored).toContain('Panel 440 W');
  const sent = JSON.stringify(
    await Promise.all(['/sync', '/stock-items', '/stock-moves', '/projects', '/files'].map(installer.get)),
  );
  expect(SECRETS.filter((secret) => (stored + sent).includes(secret))).toEqual([]);

  const calls: [string, string, object?][] = [
    ['GET', '/ledger-entries'],
    ['GET', `/ledger-entries/${entry.id}`],
    ['POST', '/ledger-entries', { kind: 'expense', amount: 5, date: '2027-03-15' }],
    ['GET', '/quotes'],
    ['GET', `/quotes/${quote.id}`],
    ['GET', `/files/${quotePdf.id}`],
    ['GET', '/calc-results'],
    ['GET', '/auth/invites'],
    ['POST', '/auth/invite', { email: 'friend@example.com', role: 'admin' }],
    ['PATCH', `/members/${installer.member.id}`, { role: 'admin' }],
    ['PATCH', `/companies/${installer.member.companyId}`, { name: 'Mine' }],
    ['PATCH', `/stock-items/${panel}`, { unitPrice: 1 }],
  ];
  for (const call of calls) expect((await installer.call(...call)).status, `${call[0]} ${call[1]}`).toBe(403);
});
