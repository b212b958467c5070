import type { Page } from '@playwright/test';
import { PASSWORD, type TestServer } from '../support/server';
import { storedText } from './deviceState';
import { button, expect, field, signIn, tab, test, text } from './fixtures';

const NEW_PASSWORD = 'a brand new secret';
const NEEDS_CONNECTION = 'This needs a connection, and the server can’t be reached right now.';

async function mailedCode(server: TestServer, count = 1) {
  await expect.poll(() => server.mails.length).toBe(count);
  return /^Code: (.+)$/m.exec(server.mails.at(-1)!.text)![1]!;
}

async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

async function addCustomerOffline(page: Page, name: string) {
  await page.context().setOffline(true);
  await button(page, 'Add customer').click();
  await field(page, 'Name').fill(name);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

async function openSettings(page: Page) {
  await tab(page, 'More').click();
  await button(page, /^Settings/).click();
}

const loginStatus = async (server: TestServer, email: string | null, password: string) =>
  (await server.stranger.call('POST', '/auth/login', { email, password })).status;

test('check 1: a new company sees the empty state, and its first customer appears in the list', async ({ open }) => {
  const page = await open(null);
  await button(page, 'Create a company').click();
  await fill(page, {
    'Company name': 'Feldberg Solar',
    'Your name': 'Ida Haas',
    Email: ' Ida@Example.com ',
    Password: 'short',
  });
  await button(page, 'GBP').click();
  await button(page, 'Create company').click();
  await expect(text(page, 'Use at least 8 characters.')).toBeVisible();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create company').click();

  await expect(text(page, 'No data yet')).toBeVisible();
  await expect(button(page, 'Add request')).toBeVisible();
  await button(page, 'Add customer').click();
  await field(page, 'Name').fill('Anke Röder');
  await button(page, 'Save').click();
  await tab(page, 'Customers').click();
  await expect(button(page, /Anke Röder/)).toBeVisible();

  await tab(page, 'Dashboard').click();
  await expect(button(page, 'Revenue: £0')).toBeVisible();
  await expect(text(page, 'No data yet')).toBeHidden();
});

test('the dashboard does not claim to be empty before the first sync has said so', async ({ team, open }) => {
  await team.admin.post('/customers', { name: 'Anke Röder' });
  const page = await open(null, '', { serviceWorkers: 'block' });
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(/\/sync(\?|$)/, (route) => released.then(() => route.continue()));
  await fill(page, { Email: team.admin.member.email!, Password: PASSWORD });
  await button(page, 'Sign in').click();

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(text(page, 'No data yet')).toBeHidden();
  release();
  await expect(button(page, 'Open requests: 0')).toBeVisible();
});

test('an invited colleague joins with the mailed code', async ({ server, team, open }) => {
  await team.admin.post('/auth/invite', { email: 'lea@example.com', role: 'sales' });
  const page = await open(null, 'more');
  await button(page, 'Join with a code').click();
  await fill(page, { 'Invite code': 'WRONG', 'Your name': 'Lea Sommer', Email: 'LEA@example.com', Password: PASSWORD });
  await button(page, 'Join company').click();
  await expect(text(page, /^This code is wrong/)).toBeVisible();

  await field(page, 'Invite code').fill(` ${(await mailedCode(server)).toLowerCase()} `);
  await button(page, 'Join company').click();
  for (const shown of ['Dreisam Solar', 'Lea Sommer', 'Sales']) await expect(text(page, shown)).toBeVisible();
});

test('a forgotten password is reset with the mailed code', async ({ server, team, open }) => {
  const email = team.sales.member.email!;
  const page = await open(null);
  await fill(page, { Email: email, Password: 'not my password' });
  await page.keyboard.press('Enter');
  await expect(text(page, 'The email or password is not right.')).toBeVisible();

  await button(page, 'Forgot your password?').click();
  await page.context().setOffline(true);
  await button(page, 'Send code').click();
  await expect(text(page, NEEDS_CONNECTION)).toBeVisible();
  await page.context().setOffline(false);
  await field(page, 'Email').fill(email.toUpperCase());
  await button(page, 'Send code').click();
  const firstCode = await mailedCode(server);
  await button(page, 'Send a new code').click();
  const secondCode = await mailedCode(server, 2);
  expect(server.mails.map(({ to }) => to)).toEqual([email, email]);

  await fill(page, { Code: firstCode, 'New password': NEW_PASSWORD });
  await page.keyboard.press('Enter');
  await expect(text(page, /^This code is wrong/)).toBeVisible();
  await field(page, 'Code').fill(secondCode);
  await button(page, 'Save and sign in').click();
  await expect(text(page, 'No data yet')).toBeVisible();
  expect(await loginStatus(server, email, PASSWORD)).toBe(401);
  expect(await loginStatus(server, email, NEW_PASSWORD)).toBe(200);
});

test('a changed password ends the sign-in on another device, which keeps its unsent work', async ({ team, open }) => {
  const email = team.sales.member.email!;
  const phone = await open(team.sales);
  await addCustomerOffline(phone, 'Hofgut Sonnhalde');

  const desk = await open(team.sales, 'settings');
  await button(desk, 'Change password').click();
  await fill(desk, { 'Current password': 'not my password', 'New password': NEW_PASSWORD });
  await button(desk, 'Save').click();
  await expect(text(desk, 'That is not your current password.')).toBeVisible();
  await field(desk, 'Current password').fill(PASSWORD);
  await button(desk, 'Save').click();
  await tab(desk, 'Customers').click();

  await phone.context().setOffline(false);
  await expect(text(phone, /^Your sign-in has ended\. 1 unsent change is kept/)).toBeVisible();
  await expect(field(phone, 'Email')).toHaveValue(email);
  await signIn(phone, email, NEW_PASSWORD);
  await expect(text(desk, 'Hofgut Sonnhalde')).toBeVisible();
});

test('a removed member is told so, and shown what they had not sent', async ({ team, open }) => {
  const page = await open(team.sales);
  await addCustomerOffline(page, 'Hofgut Sonnhalde');
  await team.admin.delete(`/members/${team.sales.member.id}`);
  await page.context().setOffline(false);

  await expect(text(page, 'You are no longer a member')).toBeVisible();
  await expect(text(page, /Hofgut Sonnhalde/).first()).toBeVisible();
  expect(await storedText(page)).not.toContain('Dreisam Solar');
  await button(page, 'Back to sign-in').click();
  await expect(field(page, 'Email')).toHaveValue('');
});

test('signing out with unsent work keeps it, or syncs it first', async ({ team, open }) => {
  const page = await open(team.sales, '', { serviceWorkers: 'block' });
  await addCustomerOffline(page, 'Hofgut Sonnhalde');
  await openSettings(page);
  await expect(button(page, 'Sync Offline, 1 change pending')).toBeVisible();
  await button(page, 'Sign out').click();
  await button(page, 'Sync and sign out').click();
  await expect(text(page, NEEDS_CONNECTION)).toBeVisible();
  await button(page, 'Keep and sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  const kept = await storedText(page);
  expect(kept).toContain('Hofgut Sonnhalde');
  expect(kept).not.toContain('Dreisam Solar');

  // The push is held back until the member has chosen to wait for it.
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(/\/sync(\?|$)/, async (route) => {
    if (route.request().method() === 'POST') await released;
    await route.continue();
  });
  await page.context().setOffline(false);
  await signIn(page, team.sales.member.email!);
  await openSettings(page);
  await button(page, 'Sign out').click();
  await button(page, 'Sync and sign out').click();
  release();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await team.admin.list('/customers')).toMatchObject([{ name: 'Hofgut Sonnhalde' }]);
  expect(await storedText(page)).not.toContain('Hofgut Sonnhalde');
});

test('a member deletes their account, and the last one takes the company along', async ({ server, open }) => {
  const admin = server.addCompany();
  const sales = server.addMember(admin, 'sales', 'Deniz Kaya');
  const owner = await open(admin, 'delete-account');
  await expect(text(owner, 'You are the only Admin')).toBeVisible();

  const page = await open(sales, 'settings');
  await button(page, 'Delete account').click();
  await field(page, 'Password').fill('not my password');
  await button(page, 'Delete my account').click();
  await expect(text(page, 'That is not your current password.')).toBeVisible();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await admin.get(`/members/${sales.member.id}`)).toMatchObject({
    name: 'Deniz Kaya',
    email: null,
    active: false,
  });

  await fill(owner, { 'Company name': 'Dreisam', Password: PASSWORD });
  await button(owner, 'Delete account and company').click();
  await expect(text(owner, 'This does not match.')).toBeVisible();
  await field(owner, 'Company name').fill(' dreisam solar');
  await button(owner, 'Delete account and company').click();
  await expect(button(owner, 'Sign in')).toBeVisible();
  expect(await loginStatus(server, admin.member.email, PASSWORD)).toBe(401);
  expect(server.services.db.all('SELECT id FROM companies')).toEqual([]);
  expect(await storedText(owner)).not.toContain('Dreisam Solar');

  await signIn(owner, server.addCompany('Feldberg Solar').member.email!);
  await expect(text(owner, 'No data yet')).toBeVisible();
});
