import type { Page } from '@playwright/test';
import { storedText } from './deviceState';
import { button, expect, field, signIn, tab, test, text } from './fixtures';

const choice = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

test('the language follows the device at first, refusals and numbers included', async ({ team, open }) => {
  const date = new Date().toLocaleDateString('sv', { timeZone: 'Europe/Berlin' });
  await team.admin.post('/ledger-entries', { kind: 'income', amount: 12345, date });
  const page = await open(null, 'reports', { locale: 'de-DE' });
  await field(page, 'E-Mail').fill(team.admin.member.email!);
  await field(page, 'Passwort').fill('nicht mein Passwort');
  await button(page, 'Anmelden').click();
  await expect(text(page, 'E-Mail-Adresse oder Passwort stimmt nicht.')).toBeVisible();
  await signIn(page, team.admin.member.email!);
  await expect(page.getByRole('group', { name: 'Umsatz: 12.345 €' })).toBeVisible();

  await button(page, 'Zurück').click();
  await tab(page, 'Mehr').click();
  await button(page, /^Einstellungen/).click();
  await choice(page, 'English').click();
  await button(page, 'Back').click();
  await button(page, /^Reports/).click();
  await expect(page.getByRole('group', { name: 'Revenue: €12,345' })).toBeVisible();
});

test('choices outlast a restart, and imperial lengths are stored as metric', async ({ server, team, open }) => {
  const specs = { wattPeak: 440, widthMm: 1143, heightMm: 1722 };
  const { id } = await team.admin.post('/stock-items', { name: 'Panel 440 W', kind: 'panel', specs });
  const page = await open(team.admin, 'settings', { locale: 'de-DE' });
  const choices = ['English', 'Light', 'Imperial (ft)'];
  for (const name of choices) await choice(page, name).click();
  await expect.poll(() => storedText(page)).toContain('imperial');
  await page.reload();
  for (const name of choices) await expect(choice(page, name)).toBeChecked();
  await expect(text(page, 'Appearance')).toHaveCSS('color', 'rgb(17, 24, 39)');

  await page.goto(`${server.url}/app/edit-item/${id}`);
  await expect(field(page, 'Width')).toHaveValue('45');
  await field(page, 'Width').fill('40');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await team.admin.get(`/stock-items/${id}`)).specs)
    .toMatchObject({ ...specs, widthMm: 1016 });
});
