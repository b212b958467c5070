import type { Page } from '@playwright/test';
import { addQuotingGround, addRoofDesign, calcInputs } from '../support/quotes';
import { button, expect, field, test, text } from './fixtures';
import { figure } from './jobs';

async function enterBill(page: Page) {
  await field(page, 'Monthly consumption').fill('500');
  await field(page, 'Specific yield').fill('1500');
  await field(page, 'Electricity tariff').fill('0.2');
}

test('check 2: the calculator sizes the system and finds its payback', async ({ team, open }) => {
  const page = await open(team.sales, 'calculator');
  await page.context().setOffline(true);
  const cost = field(page, 'Supply and installation');
  await enterBill(page);
  await field(page, 'Panel power').fill('500');
  await cost.fill('6000');
  await button(page, /^More assumptions/).click();
  await expect(field(page, 'Tariff rise')).toHaveValue('0');
  await expect(field(page, 'Degradation')).toHaveValue('0');
  for (const result of ['System size: 4 kWp', 'Panels: 8', 'Yearly production: 6,000 kWh', 'Payback: 5.0 years'])
    await expect(figure(page, result)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Savings add up to €36,000 in 30 years/ })).toBeVisible();

  await field(page, 'Electricity tariff').fill('0,2');
  await cost.fill('36,000');
  await expect(figure(page, 'Payback: 30.0 years')).toBeVisible();
  await cost.fill('36,001');
  await expect(figure(page, 'Payback: over 30 years')).toBeVisible();

  await field(page, 'Monthly consumption').fill('0');
  await field(page, 'Specific yield').fill('2501');
  await cost.fill('a lot');
  await button(page, 'Save').click();
  for (const error of ['Must be greater than 0.', 'Must be at most 2,500.', 'Enter a number, such as 12.5.'])
    await expect(text(page, error)).toBeVisible();
  for (const result of ['System size: –', 'Total cost: –', 'Payback: –'])
    await expect(figure(page, result)).toBeVisible();

  await button(page, 'Back').click();
  await expect(text(page, 'Discard your changes?')).toBeVisible();
});

test('catalogue prices follow the size, and one tap makes a quote of them', async ({ team, open }) => {
  const { request, panel, inverter } = await addQuotingGround(team.admin);
  await team.admin.patch(`/companies/${team.admin.member.companyId}`, { defaultVatPct: 20 });
  const page = await open(team.sales, 'calculator');
  await button(page, /^Panel:/).click();
  await button(page, /^Field 500/).click();
  await button(page, /^Inverter:/).click();
  await button(page, /^Hybrid 4/).click();
  await enterBill(page);
  await expect(field(page, 'Field 500')).toHaveValue('1519.92');
  await field(page, 'Number of panels').fill('10');
  await expect(figure(page, 'Total cost: €3,149.40')).toBeVisible();
  await field(page, 'Number of panels').fill('');
  await button(page, 'Edit Supply and installation').click();
  await button(page, 'Remove').click();

  await button(page, 'Make quote').click();
  await button(page, /Am Rebberg 3/).click();
  await field(page, 'Discount').fill('10');
  await expect(figure(page, 'Total: €2,990.97')).toBeVisible();
  await button(page, 'Save draft').click();

  await expect
    .poll(() => team.admin.list('/quotes'))
    .toMatchObject([
      {
        requestId: request.id,
        status: 'draft',
        total: 2990.97,
        lines: [
          { itemId: panel.id, qty: 8, unitPrice: 189.99 },
          { itemId: inverter.id, qty: 1, unitPrice: 1249.5 },
        ],
      },
    ]);
  const [{ calcResultId }] = await team.admin.list('/quotes');
  expect(await team.admin.get(`/calc-results/${calcResultId}`)).toMatchObject({
    outputs: { kwp: 4, totalCost: 2769.42 },
  });
});

test('a saved calculation reopens, changes and can be deleted', async ({ server, team, open }) => {
  const { request } = await addQuotingGround(team.admin);
  const { id } = await team.sales.post('/calc-results', { requestId: request.id, inputs: calcInputs });
  const page = await open(team.sales, `calculator/${id}`);
  await button(page, 'Add cost item').click();
  await field(page, 'Description').fill('Scaffolding');
  await field(page, 'Amount').fill('1200');
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect.poll(() => team.admin.list('/calc-results')).toMatchObject([{ id, outputs: { paybackYears: 6 } }]);

  await page.goto(`${server.url}/app/calculator/${id}`);
  await field(page, 'Scaffolding').fill('1');
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(field(page, 'Scaffolding')).toBeHidden();
  await expect.poll(() => team.admin.list('/calc-results')).toEqual([]);
});

test('a roof design gives the calculator its panels, and the quote its plan', async ({ team, open }) => {
  const { request, panel } = await addQuotingGround(team.admin);
  const design = await addRoofDesign(team.sales, request.id, panel);
  const page = await open(team.sales, `calculator?roofDesignId=${design.id}`);
  await enterBill(page);
  await field(page, 'Supply and installation').fill('4000');
  await expect(figure(page, 'System size: 6 kWp')).toBeVisible();
  await button(page, 'Make quote').click();
  await expect
    .poll(() => team.admin.list('/quotes'))
    .toMatchObject([
      { requestId: request.id, roofDesignId: design.id, lines: [{ itemId: panel.id, qty: 12 }, { unitPrice: 4000 }] },
    ]);

  await button(page, /^Field 500/).click();
  await field(page, 'Quantity').fill('11');
  await button(page, 'Done').click();
  await expect(text(page, 'The roof design shows 12 panels, but this quote is for 11.')).toBeVisible();
});
