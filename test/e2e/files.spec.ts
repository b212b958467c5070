import { readFileSync, writeFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { fileForm, type Api } from '../support/api';
import { button, expect, signIn, tab, test, text } from './fixtures';
import { pickFiles, picture } from './pickFiles';

async function addProject(api: Api): Promise<string> {
  const customer = await api.post('/customers', { name: 'Anke Röder' });
  return (await api.post('/projects', { customerId: customer.id, name: 'Barn roof' })).id;
}

function addPhoto(api: Api, projectId: string, name: string) {
  const { buffer, mimeType } = picture(name);
  const form = fileForm({ projectId }, buffer, name, mimeType);
  form.append('thumbnail', new Blob([buffer]));
  return api.post('/files', form);
}

const tiles = (page: Page) => page.getByRole('group', { name: 'Photos' }).getByRole('button');

test('check 11: a 30 MB file is refused by name, and leaves no record', async ({ team, open }, testInfo) => {
  const page = await open(team.installer, `projects/${await addProject(team.admin)}`);
  const [large, small] = [testInfo.outputPath('Drone flight.mp4'), testInfo.outputPath('Permit.txt')];
  writeFileSync(large, Buffer.alloc(30 * 1024 * 1024));
  writeFileSync(small, 'Granted');

  await tab(page, 'Files 0').click();
  await pickFiles(page, 'Add document', [large, small]);
  await expect(text(page, 'Drone flight.mp4 is 30 MB. A file can be 25 MB at most.')).toBeVisible();
  await button(page, 'Close').click();

  await expect(tab(page, 'Files 1')).toBeVisible();
  await expect.poll(() => team.admin.list('/files')).toMatchObject([{ name: 'Permit.txt', sizeBytes: 7 }]);
});

test('a photo added offline outlives a reload, and reaches a second device once', async ({ team, open }) => {
  const path = `projects/${await addProject(team.admin)}`;
  const [site, office] = [await open(team.installer, path), await open(team.sales, path)];
  const photo = picture('Zählerschrank.png');
  await site.evaluate('navigator.serviceWorker.ready');
  await site.context().setOffline(true);

  await tab(site, 'Files 0').click();
  await pickFiles(site, 'Take photo', photo);
  await expect(tiles(site)).toHaveAccessibleName('Zählerschrank.png, Pending');
  await site.reload();
  await tab(site, 'Files 1').click();
  await expect(text(site, 'Offline, 1 change pending')).toBeVisible();
  await expect(tiles(site).locator('img')).toHaveJSProperty('naturalWidth', 480);

  await site.context().setOffline(false);
  await expect(tiles(site)).toHaveAccessibleName('Zählerschrank.png');
  await tab(office, 'Files 1').click();
  await expect(tiles(office).locator('img')).toHaveJSProperty('naturalWidth', 480);
  const files = await team.admin.list('/files');
  expect(files).toHaveLength(1);
  expect(photo.buffer.equals(await team.admin.get(`/files/${files[0].id}`))).toBe(true);
});

test('the grid loads only thumbnails, and the viewer says when an original is out of reach', async ({ team, open }) => {
  const projectId = await addProject(team.admin);
  for (let number = 1; number <= 11; number++) await addPhoto(team.installer, projectId, `Roof ${number}.png`);
  const page = await open(team.sales, `projects/${projectId}`);
  const fetched: string[] = [];
  page.on('request', (request) => void (request.url().includes('/files/') && fetched.push(request.url())));

  await tab(page, 'Files 11').click();
  await expect(tiles(page)).toHaveCount(9);
  await button(page, 'Show more (2)').click();
  await expect(tiles(page).locator('img')).toHaveCount(11);
  expect(fetched).toEqual(Array(11).fill(expect.stringMatching(/\/thumbnail$/)));

  await button(page, 'Roof 11.png').click();
  await expect(button(page, 'Download')).toBeEnabled();
  await page.context().setOffline(true);
  await button(page, 'Next photo').click();
  await expect(text(page, '2 of 11')).toBeVisible();
  await expect(text(page, /^This is a small preview/)).toBeVisible();
  await expect(text(page, 'Offline, no changes pending')).toBeVisible();
  await expect(button(page, 'Download')).toBeDisabled();
  await page.context().setOffline(false);
  await expect(button(page, 'Download')).toBeEnabled();
});

test('a link opens a file after signing in, and only its uploader or an Admin deletes it', async ({ team, open }) => {
  const { id } = await addPhoto(team.installer, await addProject(team.admin), 'Roof.png');
  const uploader = await open(team.installer, `files/${id}`, { permissions: ['clipboard-read', 'clipboard-write'] });
  await button(uploader, 'Team link').click();
  await expect(text(uploader, 'Copied')).toBeVisible();

  const colleague = await open(null);
  await colleague.goto(await uploader.evaluate<string>('navigator.clipboard.readText()'));
  await signIn(colleague, team.sales.member.email!);
  await expect(colleague.getByRole('img', { name: 'Roof.png' })).toBeVisible();
  await expect(button(colleague, 'Delete')).toHaveCount(0);

  await button(uploader, 'Delete').click();
  await uploader.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(text(colleague, 'This is no longer here')).toBeVisible();
});

test('a picture that can’t be decoded still uploads, and an SVG is only ever downloaded', async ({ team, open }) => {
  const page = await open(team.installer, `projects/${await addProject(team.admin)}`);
  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  await tab(page, 'Files 0').click();
  await pickFiles(page, 'Add photos', [
    { name: 'Attic.heic', mimeType: 'image/heic', buffer: Buffer.from('not a picture') },
    { name: 'Plan.svg', mimeType: 'image/svg+xml', buffer: Buffer.from(drawing) },
  ]);
  await expect.poll(() => team.admin.list('/files')).toMatchObject([{ name: 'Attic.heic' }, { name: 'Plan.svg' }]);

  await button(page, /^Attic/).click();
  await expect(text(page, /^This device can’t show the original/)).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /^Plan\.svg/).click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download').click()]);
  expect([download.suggestedFilename(), readFileSync(await download.path(), 'utf8')]).toEqual(['Plan.svg', drawing]);
  await expect(button(page, 'Open')).toHaveCount(0);
});
