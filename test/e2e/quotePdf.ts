import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';
import { button } from './fixtures';

export const toggle = (page: Page, name: string) => page.getByRole('switch', { name, exact: true });

/** Cuts the network once the browser has stored the app. */
export async function goOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
}

/** Presses a button that hands over a PDF, and reads that PDF. Each page's text is one line. */
export async function pdfFrom(page: Page, buttonName: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, buttonName).click()]);
  const bytes = await readFile(await download.path());
  const pages = (await extractText(new Uint8Array(bytes))).text.map((text) => text.replace(/\s+/g, ' '));
  return { name: download.suggestedFilename(), bytes, pages, text: pages.join(' ') };
}

export async function sendQuote(page: Page) {
  await button(page, 'Send PDF').click();
  return pdfFrom(page, 'Send');
}

/** From the editor to the preview's PDF, and back. */
export async function draftPdf(page: Page) {
  await button(page, 'Preview').click();
  const pdf = await pdfFrom(page, 'Draft PDF');
  await button(page, 'Back').click();
  return pdf;
}
