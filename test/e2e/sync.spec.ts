import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import express from 'express';
import { browserApp } from '../../server/src/http/browserApp';
import { listen } from '../../server/src/http/listen';
import { button, expect, field, tab, test, text } from './fixtures';

const isCached = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);

async function addCustomer(page: Page, name: string) {
  await tab(page, 'Customers').click();
  await button(page, 'Add customer').first().click();
  await field(page, 'Name').fill(name);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

async function setPhone(page: Page, phone: string) {
  await button(page, 'Edit customer').click();
  await field(page, 'Phone').fill(phone);
  await button(page, 'Save').click();
  await expect(text(page, phone)).toBeVisible();
}

test('the app starts with no network, with its records and its queue', async ({ team, open }) => {
  await team.admin.post('/customers', { name: 'Anke Röder' });
  const page = await open(team.sales);
  await isCached(page);
  await page.context().setOffline(true);
  await addCustomer(page, 'İsmail Işık');
  await tab(page, 'Dashboard').click();
  await page.reload();
  await expect(text(page, 'Offline, 1 change pending')).toBeVisible();
  await tab(page, 'Customers').click();
  await expect(text(page, /Anke Röder|İsmail Işık/)).toHaveCount(2);
});

test('two tabs share one queue, and sign out together', async ({ server, team, open }) => {
  const first = await open(team.sales);
  const second = await first.context().newPage();
  await second.goto(`${server.url}/app/customers`);
  await expect(text(second, 'No customers yet')).toBeVisible();
  await first.context().setOffline(true);
  await Promise.all([addCustomer(first, 'From the first'), addCustomer(second, 'From the second')]);
  for (const page of [first, second]) await expect(text(page, 'Offline, 2 changes pending')).toBeVisible();

  await first.context().setOffline(false);
  await expect
    .poll(async () => (await team.admin.list('/customers')).map(({ name }) => name).sort())
    .toEqual(['From the first', 'From the second']);
  await team.admin.delete(`/members/${team.sales.member.id}`);
  for (const page of [first, second]) await expect(tab(page, 'Customers')).toBeHidden();
});

test('when the system says offline but the server is up, Sync now still syncs', async ({ team, open }) => {
  const page = await open(team.sales, '', { serviceWorkers: 'block' });
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.route(/\/sync/, (route) => route.abort());
  await page.reload();
  await addCustomer(page, 'Anke Röder');
  await button(page, 'Offline, 1 change pending').click();
  await expect(text(page, 'Anke Röder: customer added')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Sync now').click();
  await expect(text(page, 'Everything is in sync')).toBeVisible();
  expect(await team.admin.list('/customers')).toHaveLength(1);
});

test('a replaced edit shows both values, and "Use mine" brings it back', async ({ team, open }) => {
  const { id } = await team.admin.post('/customers', { name: 'İsmail Işık' });
  const page = await open(team.sales, `customers/${id}`);
  await page.context().setOffline(true);
  await setPhone(page, '+49 761 555020');
  await team.admin.patch(`/customers/${id}`, { phone: '+49 761 555021' });
  await page.context().setOffline(false);

  await button(page, '1 change needs your attention').click();
  await expect(page.getByRole('group', { name: 'İsmail Işık, phone' })).toContainText(
    'Yours+49 761 555020Mara’s+49 761 555021',
  );
  await button(page, 'Use mine').click();
  await expect.poll(async () => (await team.admin.get(`/customers/${id}`)).phone).toBe('+49 761 555020');
  await expect(text(page, 'Needs your attention')).toBeHidden();
});

test('a create that is refused says so on its open screen, and can be mended and resent', async ({ team, open }) => {
  const twin = await team.admin.post('/customers', { name: 'A. Roeder' });
  const anke = await team.admin.post('/customers', { name: 'Anke Röder' });
  const page = await open(team.sales, `edit-request?customerId=${twin.id}`);
  await page.context().setOffline(true);
  await field(page, 'Notes').fill('Barn roof faces south');
  await button(page, /^Save/).click();
  await expect(text(page, 'Offline, 1 change pending')).toBeVisible();
  await team.admin.delete(`/customers/${twin.id}`);
  await page.context().setOffline(false);

  await expect(text(page, 'The record this belongs to has been deleted.')).toBeVisible();
  await button(page, 'Review in Sync').click();
  await expect(text(page, 'Barn roof faces south')).toBeVisible();
  await button(page, 'Fix and resend').click();
  await button(page, 'Customer: Choose').click();
  await button(page, 'Anke Röder').click();
  await button(page, 'Send again').click();
  await expect
    .poll(() => team.admin.list('/requests'))
    .toMatchObject([{ customerId: anke.id, notes: 'Barn roof faces south' }]);
});

test('a new release takes over once the old one’s tabs have closed', async ({ context }) => {
  const folder = mkdtempSync(join(tmpdir(), 'sunrafter-release-'));
  cpSync('mobile/dist/web', folder, { recursive: true });
  const host = await listen(express().use('/app', browserApp(folder)), 0, '127.0.0.1');
  const edit = (file: string, from: RegExp, to: string) =>
    writeFileSync(join(folder, file), readFileSync(join(folder, file), 'utf8').replace(from, to));
  async function visit() {
    const page = await context.newPage();
    await page.goto(`http://127.0.0.1:${host.port}/app/`);
    return page;
  }

  const old = await visit();
  await isCached(old);
  edit('index.html', /<html/, '<html data-release="next"');
  edit('worker.js', /(url:"index.html",revision:")/, '$1next');
  await old.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect.poll(() => old.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting))).toBe(true);
  await old.reload();
  expect(await old.getAttribute('html', 'data-release')).toBeNull();
  await old.close();

  await expect
    .poll(async () => {
      const page = await visit();
      return page.getAttribute('html', 'data-release').finally(() => page.close());
    })
    .toBe('next');
  await host.close(0);
  rmSync(folder, { recursive: true });
});
