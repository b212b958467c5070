import type { Api } from '../support/api';
import { button, expect, field, tab, test, text } from './fixtures';
import { addItem, addProject, figure, radio } from './jobs';

const qtyOf = async (api: Api, item: { id: string }) => (await api.get(`/stock-items/${item.id}`)).qty;

test('check 5: using 6 of 10 with a minimum of 5 leaves 4, and tells the Admin', async ({ team, open }) => {
  const { admin, installer } = team;
  const project = await addProject(admin);
  const item = await addItem(admin, 10, { minQty: 5 });

  const site = await open(installer, `projects/${project.id}`);
  await tab(site, 'Stock 0').click();
  await button(site, 'Use stock').click();
  await button(site, 'Item: Choose').click();
  await button(site, /^Panel 440 W/).click();
  await field(site, 'Quantity').fill('6');
  await button(site, 'Take from stock').click();
  await expect.poll(() => qtyOf(admin, item)).toBe(4);

  const office = await open(admin, 'notifications');
  await text(office, 'Panel 440 W is running low: 4 left.').click();
  await expect(figure(office, 'In stock: 4 pcs')).toBeVisible();
  await expect(button(office, /^Project use −6\spcs Barn roof .* Jonas Brandt$/)).toBeVisible();
});

test('stock is added, counted and taken below zero only after a warning', async ({ team, open }) => {
  const { admin, installer } = team;
  await addProject(admin);
  await addItem(admin, 40);
  const cable = await addItem(admin, 0.1, { name: 'Solar cable', unit: 'm', minQty: 50 });

  const page = await open(installer, 'stock?filter=low');
  await expect(tab(page, 'All 2')).toBeVisible();
  await expect(text(page, 'Panel 440 W')).toHaveCount(0);
  await text(page, 'Solar cable').click();
  await button(page, 'Add').click();
  await field(page, 'Quantity').fill('100,2');
  await button(page, 'Add to stock').click();
  await expect(figure(page, 'In stock: 100.3 m')).toBeVisible();
  await expect(page.getByText('€')).toHaveCount(0);

  await button(page, 'Count').click();
  await field(page, 'Quantity counted').fill('0');
  await button(page, 'Save the count').click();
  await expect(figure(page, 'In stock: 0 m')).toBeVisible();

  await button(page, 'Take out').click();
  await button(page, 'Project: Choose').click();
  await button(page, /^Barn roof/).click();
  await field(page, 'Quantity').fill('12');
  await button(page, 'Take from stock').click();
  await expect(text(page, 'Solar cable: 0 m in stock, which would leave −12 m.')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Take from stock').click();
  await button(page, 'Book anyway').click();
  await expect.poll(() => qtyOf(admin, cable)).toBe(-12);
});

test('two people book the parts list offline, and each missing part leaves stock once', async ({ team, open }) => {
  const { admin, sales, installer } = team;
  const { id: projectId } = await addProject(admin);
  const panel = await addItem(admin, 40);
  const inverter = await addItem(admin, 1, { name: 'Inverter' });
  const labour = await admin.post('/stock-items', { name: 'Labour', stocked: false });
  const line = ({ id, name }: typeof panel, qty: number) => ({
    itemId: id,
    label: `${name} at €200`,
    qty,
    unitPrice: 200,
  });
  const quote = await admin.post('/quotes', {
    projectId,
    lines: [line(panel, 14), line(inverter, 2), line(labour, 16)],
  });
  await admin.patch(`/quotes/${quote.id}`, { status: 'accepted' });
  const { parts } = await installer.get(`/projects/${projectId}`);
  expect(parts[0]).toEqual({ itemId: panel.id, label: 'Panel 440 W', qty: 14 });
  await admin.post('/stock-moves', { itemId: panel.id, delta: -4, reason: 'project_use', projectId });

  const pages = [await open(installer, `projects/${projectId}`), await open(sales, `projects/${projectId}`)];
  for (const page of pages) {
    await page.context().setOffline(true);
    await tab(page, 'Stock 2').click();
    await expect(text(page, '4 pcs booked, 14 pcs planned')).toBeVisible();
    await expect(text(page, /€|Labour/)).toHaveCount(0);
    await button(page, 'Book from stock').click();
    await expect(text(page, 'Inverter: 1 pcs in stock, which would leave −1 pcs.')).toBeVisible();
    await button(page, 'Book anyway').click();
    await expect(text(page, 'Booked')).toHaveCount(2);
  }
  for (const page of pages) {
    const pushed = page.waitForResponse(
      (reply) => reply.request().method() === 'POST' && reply.url().includes('/sync'),
    );
    await page.context().setOffline(false);
    expect((await (await pushed).json()).results).toMatchObject([{ status: 'applied' }, { status: 'applied' }]);
  }
  expect([await qtyOf(admin, panel), await qtyOf(admin, inverter)]).toEqual([26, -1]);

  await admin.post('/stock-moves', { itemId: panel.id, delta: 10, reason: 'project_use', projectId });
  await button(pages[0]!, 'Book from stock').click();
  await expect.poll(() => qtyOf(admin, panel)).toBe(26);
});

test('unused stock comes back at the cost it left at, and no more than was taken', async ({ team, open }) => {
  const { admin, installer } = team;
  const { id: projectId } = await addProject(admin);
  const panel = await addItem(admin, 20);
  await admin.post('/stock-moves', { itemId: panel.id, delta: -14, reason: 'project_use', projectId });
  await admin.patch(`/stock-items/${panel.id}`, { unitCost: 130 });

  const page = await open(installer, `projects/${projectId}`);
  await tab(page, 'Stock 1').click();
  await button(page, /^Panel 440 W/).click();
  await radio(page, 'Return from site').click();
  await field(page, 'Quantity').fill('20');
  await button(page, 'Return to stock').click();
  await expect(text(page, 'That is more than the 14 pcs booked to this project.')).toBeVisible();
  await field(page, 'Quantity').fill('2');
  await button(page, 'Return to stock').click();
  await expect(text(page, '12 pcs')).toBeVisible();
  await expect
    .poll(() => admin.list('/stock-moves'))
    .toContainEqual(expect.objectContaining({ delta: 2, projectId, unitCost: 100 }));
});
