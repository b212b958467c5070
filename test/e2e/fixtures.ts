import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import type { Api } from '../support/api';
import { PASSWORD, startServer, type TestServer } from '../support/server';

export { expect };

interface Fixtures {
  server: TestServer;
  /** A company with an `admin`, a `sales` member and an `installer`, each as an API caller. */
  team: ReturnType<TestServer['addTeam']>;
  /** Opens the production app at a path on a new device, signed in as the member if one is given. */
  open(as: Api | null, path?: string, options?: BrowserContextOptions): Promise<Page>;
}

/** Chromium logs every refused or failed request as an error. */
const NETWORK_NOISE = /Failed to load resource|net::ERR_/;

export const test = base.extend<Fixtures>({
  server: async ({}, provide) => {
    const server = await startServer();
    await provide(server);
    await server.close();
  },
  team: ({ server }, provide) => provide(server.addTeam()),
  open: async ({ browser, server }, provide) => {
    const faults: string[] = [];
    const pages: Page[] = [];
    await provide(async (as, path = '', options) => {
      const context = await browser.newContext(options);
      context.on(
        'console',
        (message) =>
          void (message.type() === 'error' && !NETWORK_NOISE.test(message.text()) && faults.push(message.text())),
      );
      context.on('weberror', (error) => void faults.push(error.error().stack ?? error.error().message));
      context.on(
        'request',
        (request) =>
          void (
            /^http/.test(request.url()) &&
            !request.url().startsWith(server.url) &&
            faults.push(`Asked for ${request.url()}`)
          ),
      );
      const page = await context.newPage();
      pages.push(page);
      await page.goto(`${server.url}/app/${path}`);
      if (as) await signIn(page, as.member.email!);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(faults, 'console errors and requests to other origins').toEqual([]);
  },
});

/** Resolves once the first sync has ended, which is when the app starts to wait for changes. */
export async function signIn(page: Page, email: string, password = PASSWORD) {
  await page.locator('input[type=email]:visible').fill(email);
  await page.locator('input[type=password]:visible').fill(password);
  await Promise.all([page.waitForRequest(/\/sync\?.*wait=/), page.keyboard.press('Enter')]);
}

/** Covered screens stay in the page, so these helpers look only at what a user can reach. */
export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, label: string | RegExp) => page.getByRole('textbox', { name: label, exact: true });
export const tab = (page: Page, name: string | RegExp) => page.getByRole('tab', { name, exact: true });
export const text = (page: Page, shown: string | RegExp) =>
  page.getByText(shown, { exact: true }).and(page.locator(':visible:not([aria-hidden=true] *)'));
