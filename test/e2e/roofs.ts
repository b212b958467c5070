import type { Locator, Page } from '@playwright/test';
import type { Api } from '../support/api';
import { faceOf, PANEL, panel, rectangle, SITE } from '../support/roofs';
import { expect } from './fixtures';

/** A request, and a catalogue with one panel. */
export async function addJob(admin: Api, site: object = {}) {
  const customer = await admin.post('/customers', { name: 'İsmail Işık' });
  const request = await admin.post('/requests', { customerId: customer.id, siteAddress: 'Am Rebberg 3', ...site });
  const item = await admin.post('/stock-items', { name: 'Black 440', kind: 'panel', specs: PANEL });
  return { requestId: request.id, panelItemId: item.id };
}

export const row = (count: number, faceId = 'main') =>
  Array.from({ length: count }, (_, index) => panel(0.47 + index * 1.154, 0.35, false, faceId));

/** A gable roof 9 m wide and 6.8 m deep, whose ridge runs east to west. Resolves to its link. */
export async function addGable(admin: Api, panels: object[]) {
  const slope = { tiltDeg: 35, setbackM: 0.3 };
  const faces = [
    faceOf(rectangle(9, 3.4), slope),
    faceOf(rectangle(9, 3.4, [0, 3.4]), { ...slope, id: 'back', azimuthDeg: 0 }),
  ];
  const { id } = await admin.post('/roof-designs', { ...(await addJob(admin)), ...SITE, faces, panels });
  return `roof-designer/${id}`;
}

export const plan = (page: Page) => page.getByRole('img', { name: 'Roof plan' });

/** Where a point of the ground is on the screen, by the transform that the faces are drawn with. */
export async function onPlan(page: Page, east: number, north: number) {
  await plan(page).hover();
  return plan(page)
    .locator('path[transform^=matrix]')
    .first()
    .evaluate(
      (path: SVGPathElement, point) => {
        const { x, y } = DOMPoint.fromPoint(point).matrixTransform(path.getScreenCTM()!);
        return [x, y] as const;
      },
      { x: east, y: north },
    );
}

export const tapPlan = async (page: Page, east: number, north: number) =>
  page.mouse.click(...(await onPlan(page, east, north)));

export async function drag(page: Page, from: readonly [number, number], to: readonly [number, number]) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 6 });
  await page.mouse.up();
}

export async function slideTo(page: Page, hour: number) {
  const slider = page.getByRole('slider');
  const { x, y, width } = (await slider.boundingBox())!;
  const at = (minute: number) => [x + 13 + ((width - 26) * minute) / 1440, y + 17] as const;
  await drag(page, at(Number(await slider.getAttribute('aria-valuenow'))), at(hour * 60));
  await expect(slider).toHaveAttribute('aria-valuenow', String(hour * 60));
}

/** Counts the pixels on screen in the colours of refused, sunlit and shaded panels, and how bright the sunlit are. */
export async function colorsOf(locator: Locator) {
  const png = (await locator.screenshot()).toString('base64');
  return locator.page().evaluate(async (bytes) => {
    const picture = await createImageBitmap(await (await fetch(`data:image/png;base64,${bytes}`)).blob());
    const pen = new OffscreenCanvas(picture.width, picture.height).getContext('2d')!;
    pen.drawImage(picture, 0, 0);
    const { data } = pen.getImageData(0, 0, picture.width, picture.height);
    const found = { refused: 0, sunlit: 0, shaded: 0, brightness: 0 };
    for (let at = 0; at < data.length; at += 4) {
      const [red = 0, green = 0, blue = 0] = data.subarray(at, at + 3);
      if (red > 190 && green < 80 && blue > 55 && blue < 85) found.refused++;
      if (red >= 15 && red <= 18 && green >= 22 && green <= 26 && blue >= 39 && blue <= 46) found.shaded++;
      if (red < 60 && blue - green > 75) {
        found.sunlit++;
        found.brightness += (blue - found.brightness) / found.sunlit;
      }
    }
    return found;
  }, png);
}
