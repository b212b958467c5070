import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { logins, SAMPLE_PASSWORD } from '../../dev/sample/logins';
import { sampleTour } from '../support/tour';
import { expect, signIn, tab, test } from './fixtures';

const looks = [
  { name: '390-dark', viewport: { width: 390, height: 844 }, locale: 'en-GB' },
  { name: '320-german', viewport: { width: 320, height: 640 }, locale: 'de-DE' },
  { name: '1280-light', viewport: { width: 1280, height: 800 }, locale: 'en-GB' },
];

/** Texts that reach past the window's edge, other than inside something that scrolls sideways. */
const cutOffTexts = (page: Page) =>
  page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      Boolean(element) &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('[dir=auto]:not([aria-hidden=true] *)')]
      .filter((element) => element.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(element))
      .map(({ textContent }) => textContent);
  });

/** Opens `url` through the history API, which saves the app's start-up time for each screen. */
const navigateWithoutReload = (page: Page, url: string) =>
  page.evaluate(async (url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise((resolve) => requestIdleCallback(resolve));
  }, url);

for (const { name: look, ...options } of looks) {
  test(`every screen is whole and accessible: ${look}`, async ({ server, open }) => {
    test.setTimeout(300_000);
    const tour = await sampleTour(server);
    const page = await open(null, 'settings', options);

    async function inspect(screen: string) {
      await expect(page.getByRole('heading').first()).toBeVisible();
      await expect(page.getByRole('progressbar', { name: /^(Loading|Wird geladen)$/ })).toHaveCount(0);
      await expect(
        page.getByText(/no longer here|Nicht mehr vorhanden|ran into a problem|Problem aufgetreten|undefined|NaN|{{/),
      ).toHaveCount(0);
      expect.soft(await cutOffTexts(page), screen).toEqual([]);
      // Colours and roles do not depend on the language.
      if (options.locale === 'en-GB') {
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .options({ iframes: false, resultTypes: ['violations'] })
          .analyze();
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        expect
          .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`),
            screen,
          )
          .toEqual([]);
      }
      if (process.env.SCREENSHOTS) await page.screenshot({ path: `${process.env.SCREENSHOTS}/${look}/${screen}.png` });
    }

    await inspect('SignIn');
    for (const [screen, name] of Object.entries({
      CreateCompany: /company|Firma/,
      JoinCompany: /code|Code/,
      ForgotPassword: /Forgot|vergessen/,
    })) {
      await page.getByRole('button', { name }).click();
      await inspect(screen);
      await page.getByRole('button', { name: /^(Back|Zurück)$/ }).click();
    }
    await signIn(page, logins.admin.email, SAMPLE_PASSWORD);
    if (look.endsWith('light')) await page.getByRole('radio', { name: 'Light' }).click();
    await inspect('Settings');
    const titles = new Set();
    for (const [screen, path] of Object.entries(tour)) {
      await navigateWithoutReload(page, `/app/${path}`);
      await inspect(screen);
      titles.add(await page.getByRole('heading').first().textContent());
    }
    expect(titles.size).toBeGreaterThan(30);
  });
}

test('an inactive tab is hidden, so it cannot receive keyboard focus', async ({ team, open }) => {
  const page = await open(team.admin, 'more');
  const settingsRow = page.getByRole('button', { name: /^Settings/, includeHidden: true });
  await expect(settingsRow).toBeVisible();
  await tab(page, 'Customers').click();
  await expect(settingsRow).toHaveCSS('visibility', 'hidden');
});
