import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';
import { button } from './fixtures';

/** Exports the report on screen, and returns its PDF's text as one line. */
export async function exportedReport(page: Page) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export PDF').click()]);
  const { text } = await extractText(new Uint8Array(await readFile(await download.path())), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}
