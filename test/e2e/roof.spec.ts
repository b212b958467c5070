import type { Page } from '@playwright/test';
import { SITE } from '../support/roofs';
import { button, expect, field, tab, test, text } from './fixtures';
import { addGable, addJob, colorsOf, drag, onPlan, plan, row, slideTo, tapPlan } from './roofs';

const inTheSun = (page: Page, share: string) => page.getByRole('group', { name: `In the sun: ${share}`, exact: true });

test('check 8: a panel across the setback line is refused and highlighted', async ({ team, open }) => {
  const page = await open(team.installer, await addGable(team.admin, []));
  await tapPlan(page, 4.5, 1);
  await expect(text(page, '1 panel · 0.44 kWp')).toBeVisible();
  expect((await colorsOf(plan(page))).refused).toBeLessThan(20);

  await tapPlan(page, 0.2, 1);
  await expect(page.getByRole('alert')).toHaveText('A panel must not cross the setback line.');
  expect((await colorsOf(plan(page))).refused).toBeGreaterThan(500);
  await expect(text(page, '1 panel · 0.44 kWp')).toBeVisible();

  await tapPlan(page, 4.5, 1);
  await button(page, 'Rotate').click();
  await button(page, 'Save').click();
  await expect.poll(async () => (await team.admin.list('/roof-designs'))[0].panels).toMatchObject([{ rotated: true }]);
});

test('check 9: at night every panel is shaded', async ({ team, open }) => {
  const page = await open(team.installer, await addGable(team.admin, [...row(7), ...row(3, 'back')]));
  const seen = (color: 'sunlit' | 'shaded' | 'brightness') => async () =>
    (await colorsOf(page.getByTitle('Roof in 3D')))[color];
  await page.getByLabel('Date', { exact: true }).fill('2026-12-21');
  await expect(inTheSun(page, '7 of 10')).toBeVisible();
  await expect(text(page, 'UTC+1')).toBeVisible();

  await page.getByLabel('Date', { exact: true }).fill('2027-06-21');
  await slideTo(page, 13);
  await expect(inTheSun(page, '10 of 10')).toBeVisible();
  await expect(text(page, 'UTC+2')).toBeVisible();
  await expect.poll(seen('sunlit')).toBeGreaterThan(1000);
  await expect.poll(seen('shaded')).toBeLessThan(300);
  const atNoon = await seen('brightness')();

  await slideTo(page, 19);
  await expect.poll(seen('brightness')).toBeLessThan(atNoon - 30);
  await expect.poll(seen('sunlit')).toBeGreaterThan(1000);

  await slideTo(page, 23);
  await expect(inTheSun(page, '0 of 10')).toBeVisible();
  await expect.poll(seen('sunlit')).toBeLessThan(20);
  await expect.poll(seen('shaded')).toBeGreaterThan(1000);
  await expect(button(page, 'Use in calculator')).toBeHidden();
});

test('a roof measured offline opens on another device, and feeds the calculator', async ({ team, open }) => {
  const { requestId } = await addJob(team.admin);
  await team.admin.post('/stock-items', { name: 'Sample', kind: 'panel', specs: { wattPeak: 500 } });
  const page = await open(team.sales, `roof-designer?requestId=${requestId}`);
  await page.context().setOffline(true);
  await tab(page, 'Faces').click();
  await button(page, 'Enter lengths').click();
  await field(page, 'Width').fill('9');
  await field(page, 'Slope length').fill('4,4');
  await page.getByRole('radio', { name: 'South-west' }).click();
  await page.getByRole('switch', { name: 'Gable roof' }).click();
  await button(page, 'Add face').click();
  await expect(text(page, /^Face 1 · 39.6\sm²$/)).toBeVisible();

  await button(page, 'Next').click();
  await button(page, 'Fill face').click();
  await expect(text(page, 'Missing in the catalogue: width, height.')).toBeVisible();
  await button(page, /^Black 440/).click();
  await expect(text(page, '14 panels · 6.16 kWp')).toBeVisible();

  await button(page, 'Save').click();
  await expect(text(page, 'Set the site first.')).toBeVisible();
  await field(page, 'Coordinates').pressSequentially('47,9659 7,8285');
  await tab(page, 'Sun').click();
  await button(page, 'Save design').click();
  await expect(tab(page, 'Dashboard')).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(() => team.admin.get('/geocode?q=rebberg'))
    .toEqual({ items: [{ address: 'Am Rebberg 3', lat: 47.9659, lng: 7.8285 }] });

  const office = await open(team.admin, `requests/${requestId}`);
  await tab(office, /^Roof designs/).click();
  await button(office, /^14 panels · 6.16 kWp/).click();
  await expect(inTheSun(office, '14 of 14')).toBeVisible();
  await button(office, 'Use in calculator').click();
  await expect(text(office, 'As laid out in the roof design.')).toBeVisible();
});

test('a face is traced by touch, refused while it is no polygon, and survives a reload', async ({ team, open }) => {
  const { requestId } = await addJob(team.admin, SITE);
  const page = await open(team.installer, `roof-designer?requestId=${requestId}`, { hasTouch: true });
  const tap = (x: number, y: number) => plan(page).tap({ position: { x, y } });
  await button(page, 'Trace outline').click();
  await tap(100, 200);
  await tap(250, 200);
  await button(page, 'Finish').click();
  await expect(page.getByRole('alert')).toHaveText('A roof face needs at least three corners.');
  await tap(100, 300);
  await tap(250, 300);
  await button(page, 'Finish').click();
  await expect(page.getByRole('alert')).toHaveText('The outline of a roof face must not cross itself.');

  for (const action of ['Undo', 'Undo', 'Undo', 'Redo']) await button(page, action).click();
  await tap(250, 300);
  await tap(100, 300);
  await tap(102, 203);
  await field(page, 'Tilt').fill('20');
  await button(page, 'Add face').click();
  await expect(text(page, 'S 180° · tilt 20°')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  page.on('dialog', (dialog) => void dialog.accept());
  await page.reload();
  await expect(text(page, /^Your unsaved work is back/)).toBeVisible();
  await tab(page, 'Faces').click();
  await expect(text(page, 'S 180° · tilt 20°')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await tab(page, 'Requests').click();
  await text(page, 'İsmail Işık').click();
  await tab(page, /^Roof designs/).click();
  await button(page, 'New roof design').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Add a roof face first.')).toBeVisible();
});

test('dragging a corner checks the panels again, and misfits are never saved', async ({ team, open }) => {
  const page = await open(team.sales, await addGable(team.admin, row(7)));
  await tab(page, 'Faces').click();
  await drag(page, await onPlan(page, 9, 0), await onPlan(page, 5, 6));
  await expect(page.getByRole('alert')).toHaveText('The outline of a roof face must not cross itself.');
  await drag(page, await onPlan(page, 9, 0), await onPlan(page, 7, 0));
  await expect(page.getByRole('alert')).toHaveText('2 panels no longer fit.');

  await button(page, 'Save').click();
  await button(page, 'Remove 2').click();
  await tapPlan(page, 1, 1);
  await button(page, 'Remove').click();
  await button(page, 'Save').click();
  await expect.poll(async () => (await team.admin.list('/roof-designs'))[0].panels).toHaveLength(4);

  await tab(page, 'Sun').click();
  await button(page, 'Delete design').click();
  await button(page, 'Delete').click();
  await expect.poll(() => team.admin.list('/roof-designs')).toEqual([]);
});

test('a pinch zooms in around its focal point', async ({ team, open }) => {
  const page = await open(team.sales, await addGable(team.admin, []), { hasTouch: true });
  const [focalX, focalY] = await onPlan(page, 4.5, 2);
  const measureEdgeDistance = async () => (await onPlan(page, 9, 2))[0] - focalX;
  const initialDistance = await measureEdgeDistance();

  const cdpSession = await page.context().newCDPSession(page);
  for (let offset = 30; offset <= 110; offset += 4) {
    const touchPoints = [focalX - offset, focalX + offset].map((x, id) => ({ id, x, y: focalY }));
    await cdpSession.send('Input.dispatchTouchEvent', { type: offset > 30 ? 'touchMove' : 'touchStart', touchPoints });
  }
  await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(measureEdgeDistance).toBeGreaterThan(1.5 * initialDistance);
  const [zoomedX, zoomedY] = await onPlan(page, 4.5, 2);
  expect(Math.hypot(zoomedX - focalX, zoomedY - focalY)).toBeLessThan(15);
});

test('without location or WebGL, a saved address and the figures still serve', async ({ team, open }) => {
  const { requestId } = await addJob(team.admin);
  await team.admin.post('/customers', { name: 'Ana', address: '1 Flinders Lane', lat: -37.814, lng: 144.96332 });
  const page = await open(team.sales, 'roof-designer', {
    permissions: [],
    geolocation: { latitude: 48, longitude: 7.85 },
  });
  await page.addInitScript(`const { prototype } = HTMLCanvasElement, { getContext } = prototype;
    prototype.getContext = function (kind) { return kind === '2d' ? getContext.call(this, kind) : null; };`);
  await button(page, 'Use my position').click();
  await expect(text(page, /^Location is turned off/)).toBeVisible();
  await page.getByRole('searchbox').fill('FLINDERS');
  await button(page, '1 Flinders Lane').click();
  await expect(field(page, 'Coordinates')).toHaveValue('37.81400° S, 144.96332° E');

  await page.context().grantPermissions(['geolocation']);
  await button(page, 'Use my position').click();
  await expect(field(page, 'Coordinates')).toHaveValue('48.00000° N, 7.85000° E');
  await button(page, 'Undo').click();

  await button(page, 'Next').click();
  await button(page, 'Enter lengths').click();
  await field(page, 'Width').fill('3');
  await field(page, 'Slope length').fill('2.5');
  await button(page, 'Add face').click();
  await button(page, 'Next').click();
  await button(page, 'Fill face').click();
  await button(page, /^Black 440/).click();
  await button(page, 'Next').click();
  await expect(text(page, 'No 3D view on this device')).toBeVisible();
  await expect(text(page, 'UTC+10')).toBeVisible();
  await expect(inTheSun(page, '2 of 2')).toBeVisible();
  await page.getByRole('slider').press('Home');
  await expect(inTheSun(page, '0 of 2')).toBeVisible();

  await button(page, 'Save design').click();
  await button(page, /^İsmail Işık/).click();
  await expect.poll(() => team.admin.list('/roof-designs')).toMatchObject([{ requestId, lat: -37.814 }]);
});
