import type { Page } from '@playwright/test';
import { button, expect, field, tab, test, text } from './fixtures';
import { pickFiles, picture } from './pickFiles';

async function fillAndSave(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
  await button(page, 'Save').click();
}

test('stages and statuses renamed offline show up for the whole team', async ({ team, open }) => {
  const customer = await team.sales.post('/customers', { name: 'Anke Röder' });
  await team.sales.post('/requests', { customerId: customer.id });
  await team.sales.post('/projects', { customerId: customer.id, name: 'Barn roof', stage: 'permits' });
  const [admin, installer] = [await open(team.admin, 'edit-names'), await open(team.installer, 'projects')];

  await admin.context().setOffline(true);
  await fillAndSave(admin, { New: 'Lead', Permits: ' Grid  approval ' });
  await expect(text(admin, 'Offline, 1 change pending')).toBeVisible();
  await admin.context().setOffline(false);

  await expect(tab(installer, 'Grid approval 1')).toBeVisible();
  await tab(installer, 'Requests').click();
  await expect(tab(installer, 'Lead 1')).toBeVisible();
});

test('the profile takes a scaled logo, and asks before changing the currency', async ({ team, open }) => {
  const page = await open(team.admin, 'edit-company');
  await pickFiles(page, 'Choose a logo', { ...picture('logo.png'), buffer: Buffer.from('not a picture') });
  await expect(text(page, /^This file can’t be read as a picture/)).toBeVisible();
  await pickFiles(page, 'Choose a logo', picture('logo.png'));
  await fillAndSave(page, { Currency: 'chf', VAT: '8,1', Terms: '30% on order.' });
  await page
    .getByRole('dialog', { name: 'Change the currency to CHF?' })
    .getByRole('button', { name: 'Change' })
    .click();

  await expect
    .poll(() => team.admin.list('/companies'))
    .toMatchObject([
      { currency: 'CHF', defaultVatPct: 8.1, quoteTerms: '30% on order.', logoFileId: expect.any(String) },
    ]);
  const [{ logoFileId }] = await team.admin.list('/companies');
  const png: Buffer = await team.sales.get(`/files/${logoFileId}`);
  expect([png.toString('ascii', 1, 4), png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual(['PNG', 600, 600]);
});

test('logos that are chosen and removed again offline stay removed', async ({ team, open }) => {
  const page = await open(team.admin, 'admin');
  await page.context().setOffline(true);
  for (const label of ['Choose a logo', 'Change']) {
    await button(page, /^Company profile/).click();
    await pickFiles(page, label, picture('logo.png'));
    await expect(button(page, 'Change')).toHaveAttribute('aria-busy', 'false');
    await button(page, 'Save').click();
  }
  await button(page, /^Company profile/).click();
  await button(page, 'Remove the logo').click();
  await button(page, 'Save').click();
  await expect(button(page, /^Company profile/)).toBeVisible();

  let uploads = 0;
  const uploaded = page.waitForResponse((response) => response.url().includes('/files?') && ++uploads === 2);
  await page.context().setOffline(false);
  await uploaded;
  await expect.poll(() => team.admin.list('/files')).toEqual([]);
  expect(await team.admin.list('/companies')).toMatchObject([{ logoFileId: null }]);
});

test('a catalogue item is saved with its opening stock, and is archived once in use', async ({ team, open }) => {
  const page = await open(team.admin, 'catalogue');
  await page.context().setOffline(true);
  await button(page, 'Add your first item').click();
  await fillAndSave(page, { Name: 'Noir 440', Price: '168,50', Power: '440', Width: '1134', 'Opening stock': '120' });
  await button(page, 'Add item').click();
  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByRole('switch', { name: 'Kept in stock' }).click();
  await fillAndSave(page, { Name: 'Gerüst', Price: '950' });
  await page.context().setOffline(false);
  await expect
    .poll(() => team.admin.list('/stock-items'))
    .toMatchObject([
      { name: 'Noir 440', kind: 'panel', unitPrice: 168.5, qty: 120, specs: { wattPeak: 440, widthMm: 1134 } },
      { name: 'Gerüst', kind: 'other', stocked: false },
    ]);
  expect(await team.admin.list('/stock-moves')).toMatchObject([{ reason: 'correction', delta: 120 }]);

  await button(page, /^Noir 440/).click();
  await button(page, 'Delete').click();
  await expect(text(page, 'This item is in use. Archive it instead.')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Archive').click();
  await expect(button(page, 'Restore')).toBeVisible();
  await button(page, 'Back').click();
  await expect(tab(page, 'Archived 1')).toBeVisible();

  await page.getByRole('searchbox').fill('gerust');
  await button(page, /^Gerüst/).click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect.poll(() => team.admin.list('/stock-items')).toMatchObject([{ name: 'Noir 440', archived: true }]);
});
