import { button, expect, field, tab, test, text } from './fixtures';
import { addProject, figure } from './jobs';

test('the ledger totals a month, and a date stays as typed west of Greenwich', async ({ team: { sales }, open }) => {
  const { id: projectId } = await addProject(sales);
  await sales.post('/ledger-entries', { projectId, kind: 'income', amount: 3000, date: '2027-03-31' });
  await sales.post('/ledger-entries', { kind: 'expense', amount: 80.5, date: '2027-02-28', category: 'Fuel' });

  const page = await open(sales, 'ledger?month=2027-03&kind=expense', { timezoneId: 'America/Los_Angeles' });
  await expect(button(page, 'Month: March 2027')).toBeVisible();
  await expect(tab(page, 'Expenses 0')).toHaveAttribute('aria-selected', 'true');
  await button(page, 'Add entry').first().click();
  await field(page, 'Amount').fill('1450');
  await page.getByLabel('Date', { exact: true }).fill('2027-03-01');
  await field(page, 'Category').fill('Rent');
  await button(page, 'Save').click();
  await expect(figure(page, 'Balance: €1,550.00')).toBeVisible();
  await expect(button(page, /^Rent −€1,450.00/)).toBeVisible();
  await expect(text(page, 'Barn roof')).toHaveCount(0);
  await expect
    .poll(() => sales.list('/ledger-entries'))
    .toContainEqual(expect.objectContaining({ category: 'Rent', date: '2027-03-01', projectId: null }));

  await tab(page, 'All 2').click();
  await expect(text(page, 'Barn roof')).toBeVisible();
  await button(page, 'Previous month').click();
  await expect(figure(page, 'Balance: −€80.50')).toBeVisible();
  await button(page, 'Month: February 2027').click();
  await button(page, 'All months').click();
  await expect(figure(page, 'Balance: €1,469.50')).toBeVisible();
});
