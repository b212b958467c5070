import { readFileSync } from 'node:fs';
import type { FileChooser, Page } from '@playwright/test';
import { button } from './fixtures';

/** A PNG of 1024 × 1024 pixels. */
export const picture = (name: string) => ({
  name,
  mimeType: 'image/png',
  buffer: readFileSync(new URL('../../mobile/assets/icon.png', import.meta.url)),
});

/** Presses a button that opens the file chooser, and picks these files in it. */
export async function pickFiles(page: Page, label: string, files: Parameters<FileChooser['setFiles']>[0]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
  await chooser.setFiles(files);
}
