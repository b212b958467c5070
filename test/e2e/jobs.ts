import type { Page } from '@playwright/test';
import type { Api } from '../support/api';

export const checkbox = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
export const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
/** A labelled figure, as in `Margin: €12.00`. */
export const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

/** A project with a customer of its own. */
export async function addProject(api: Api, fields: object = {}) {
  const customer = await api.post('/customers', { name: 'Anke Röder', phone: '+49 7661 555014' });
  return api.post('/projects', { customerId: customer.id, name: 'Barn roof', ...fields });
}

/** A catalogue item with its opening stock. */
export async function addItem(admin: Api, qty: number, fields: object = {}) {
  const item = await admin.post('/stock-items', { name: 'Panel 440 W', unit: 'pcs', unitCost: 100, ...fields });
  await admin.post('/stock-moves', { itemId: item.id, delta: qty, reason: 'correction' });
  return item;
}
