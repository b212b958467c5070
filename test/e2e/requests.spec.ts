import { HOUR_MS } from '@sunrafter/shared/dates';
import type { Api } from '../support/api';
import { button, expect, field, tab, test, text } from './fixtures';

async function addRequest(as: Api, name: string, fields = {}) {
  const customer = await as.post('/customers', { name });
  return as.post('/requests', { customerId: customer.id, ...fields });
}

test('check 3: converting a quoted request wins it and links its project', async ({ team, open }) => {
  const { id } = await addRequest(team.admin, 'İsmail Işık', { status: 'quoted', siteAddress: 'Am Rebberg 3' });
  const page = await open(team.sales, `requests/${id}`);

  await button(page, 'Convert to project').click();
  await expect(page.getByRole('switch', { name: 'Add the standard tasks' })).toBeChecked();
  await button(page, 'Create project').click();
  await expect(button(page, 'Won: change status')).toBeVisible();
  await expect.poll(() => team.admin.list('/tasks')).toHaveLength(10);

  const [project] = await team.admin.list('/projects');
  expect(project).toMatchObject({ name: 'İsmail Işık', siteAddress: 'Am Rebberg 3' });
  expect(await team.admin.get(`/requests/${id}`)).toMatchObject({ status: 'won', projectId: project.id });
  await button(page, 'Open project').click();
  await expect(page).toHaveURL(new RegExp(`/projects/${project.id}$`));
});

test('one form logs a request from a new customer, or finds the known one', async ({ team, open }) => {
  const home = { address: 'Mühlenweg 14', lat: 47.96, lng: 7.95 };
  const known = await team.admin.post('/customers', { name: 'Anke Röder', phone: '+49 7661 555014', ...home });
  const page = await open(team.sales, 'requests');

  await button(page, 'Add the first request').click();
  await field(page, 'Phone').fill('07661/555014');
  await button(page, 'Use Anke Röder').click();
  await expect(field(page, 'Site address')).toHaveValue(home.address);
  await button(page, 'Save').click();
  await expect
    .poll(() => team.admin.list('/requests'))
    .toMatchObject([{ customerId: known.id, lat: 47.96, lng: 7.95 }]);

  await tab(page, 'Requests').click();
  await button(page, 'Add request').click();
  await field(page, 'Site address').fill('Hauptstraße 52');
  await button(page, 'Save').click();
  await expect(text(page, 'Please fill this in.')).toBeVisible();
  await field(page, 'Name').fill('Bäckerei Lindner');
  await button(page, 'Save').click();
  await button(page, 'Customer Bäckerei Lindner').click();
  await expect(text(page, 'Hauptstraße 52')).toBeVisible();
  await expect.poll(() => team.admin.list('/requests')).toHaveLength(2);
  expect(await team.admin.list('/customers')).toHaveLength(2);
});

test('a request is assigned, booked and lost, and only an Admin reopens it', async ({ team, open }) => {
  const { id } = await addRequest(team.admin, 'Anke Röder');
  const page = await open(team.sales, 'requests');

  await button(page, 'New: change status of Anke Röder').click();
  await button(page, 'Site visit').click();
  await expect(tab(page, 'Site visit 1')).toBeVisible();

  await button(page, /^Anke Röder/).click();
  await button(page, /^Assignee/).click();
  await button(page, /^Jonas Brandt/).click();
  await button(page, /^Next action/).click();
  await page.getByLabel('Next action', { exact: true }).fill('2030-07-01');
  await button(page, 'Save').click();
  await expect(text(page, /^1 Jul.*, 09:00$/)).toBeVisible();

  await button(page, 'Site visit: change status').click();
  await expect(page.getByRole('dialog').getByRole('button', { name: /^(?!Close)/ })).toHaveText([
    /Quoted/,
    /Won/,
    /Lost/,
  ]);
  await button(page, 'Lost').click();
  await button(page, 'Close request').click();
  await expect(button(page, 'Lost: change status')).toBeVisible();
  await expect(button(page, /Reopen|Convert/)).toBeHidden();

  await button(await open(team.admin, `requests/${id}`), 'Reopen').click();
  await expect(button(page, 'Contacted: change status')).toBeVisible();
  expect(await team.admin.get(`/requests/${id}`)).toMatchObject({
    assigneeId: team.installer.member.id,
    nextActionAt: '2030-07-01T07:00:00.000Z',
  });
});

test('the dashboard opens exactly the requests it counted, whatever was searched before', async ({
  server,
  team,
  open,
}) => {
  server.clock.offsetMs = -26.5 * HOUR_MS;
  await addRequest(team.admin, 'Bäckerei Lindner', { source: 'web' });
  server.clock.offsetMs = 0;
  await addRequest(team.admin, 'Anke Röder', { assigneeId: team.sales.member.id, siteAddress: 'Talstraße 1' });
  await addRequest(team.admin, 'İsmail Işık', { status: 'quoted', siteAddress: 'Talstraße 9' });
  const page = await open(team.sales, 'requests');
  const cards = button(page, /change status of/);
  await expect(button(page, /^Bäckerei Lindner.*Waiting 26 h$/)).toBeVisible();

  await page.getByRole('searchbox').fill('talstrasse');
  await expect(cards).toHaveCount(2);
  await button(page, 'Filters').click();
  await page.getByRole('radio', { name: 'Me', exact: true }).click();
  await button(page, 'Show 1 request').click();
  await tab(page, 'New 1').click();
  await button(page, /^Anke Röder/).click();
  await button(page, 'Back').click();
  await expect(page.getByRole('searchbox')).toHaveValue('talstrasse');
  await expect(cards).toHaveCount(1);

  await tab(page, 'Dashboard').click();
  await button(page, 'New: 2').click();
  await expect(tab(page, 'New 2')).toHaveAttribute('aria-selected', 'true');
  await expect(cards).toHaveText(['New', 'New']);
});

test('Project staff see a request without its money', async ({ team, open }) => {
  const { id: requestId } = await addRequest(team.admin, 'Anke Röder');
  await team.admin.post('/quotes', {
    requestId,
    vatPct: 19,
    lines: [{ label: 'Inverter', qty: 1, unitPrice: 1249.5 }],
  });
  await expect(text(await open(team.sales, 'requests'), '€1,486.91')).toBeVisible();

  const page = await open(team.installer, 'requests');
  await button(page, /^Anke Röder/).click();
  await expect(page.getByRole('tablist', { name: 'Work on this request' }).getByRole('tab')).toHaveText([
    'Roof designs 0',
    'Files 0',
    'Log 0',
  ]);
  await expect(page.locator('body')).not.toContainText('€');
  await expect(button(page, 'Delete request')).toBeHidden();
});

test('the site follows the picked customer until one is typed, and a moved site drops its position', async ({
  team,
  open,
}) => {
  await team.admin.post('/customers', { name: 'Anke Röder', address: 'Mühlenweg 14', lat: 47.96, lng: 7.95 });
  const other = await team.admin.post('/customers', { name: 'İsmail Işık', address: 'Am Rebberg 3' });
  const page = await open(team.sales, 'edit-request?then=back');
  async function pick(name: RegExp) {
    await button(page, /^Customer:/).click();
    await button(page, name).click();
  }

  await page.getByRole('radio', { name: 'Existing customer' }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Please fill this in.')).toBeVisible();
  await pick(/^İsmail/);
  await pick(/^Anke/);
  await expect(field(page, 'Site address')).toHaveValue('Mühlenweg 14');
  await button(page, 'Save').click();

  await button(page, 'New: 1').click();
  await button(page, /^Anke Röder/).click();
  await button(page, 'Edit request').click();
  await field(page, 'Site address').fill('Talstraße 120');
  await pick(/^İsmail/);
  await button(page, 'Save').click();
  await expect
    .poll(() => team.admin.list('/requests'))
    .toMatchObject([{ customerId: other.id, siteAddress: 'Talstraße 120', lat: null, lng: null }]);
});
