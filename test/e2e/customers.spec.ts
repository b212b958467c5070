import { button, expect, field, tab, test, text } from './fixtures';

const anke = { name: 'Anke Röder', phone: '+49 7661 555014', email: 'anke@example.com', address: 'Mühlenweg 14' };

test('check 7: a phone number and a log entry changed offline reach a second device', async ({ team, open }) => {
  const { id } = await team.admin.post('/customers', anke);
  const phone = await open(team.sales, `customers/${id}`);
  const office = await open(team.admin, `customers/${id}`);

  await phone.context().setOffline(true);
  await button(phone, 'Edit customer').click();
  await field(phone, 'Phone').fill('+49 761 555020');
  await button(phone, 'Save').click();
  await button(phone, 'Log').click();
  await phone.getByRole('radio', { name: 'Visit' }).click();
  await field(phone, 'What happened').fill('Barn roof faces south.');
  await button(phone, 'Save').click();

  await expect(button(phone, 'Phone +49 761 555020 Pending')).toBeVisible();
  await expect(text(phone, 'Offline, 2 changes pending')).toBeVisible();
  await expect(phone.getByRole('img', { name: 'Pending' })).toHaveCount(2);
  await expect(text(office, anke.phone)).toBeVisible();

  await phone.context().setOffline(false);
  await expect(text(office, '+49 761 555020')).toBeVisible();
  await expect(button(office, /^Visit .* Deniz Kaya Barn roof faces south\.$/)).toBeVisible();
  await expect(phone.getByRole('img', { name: 'Pending' })).toHaveCount(0);
  await expect(text(phone, /^Offline/)).toBeHidden();
});

test('check 12: a customer with a project cannot be deleted, and the reason is given', async ({ team, open }) => {
  const { id } = await team.admin.post('/customers', anke);
  await team.admin.post('/requests', { customerId: id });
  const project = await team.admin.post('/projects', { customerId: id, name: 'Barn', stage: 'cancelled' });
  const page = await open(team.admin, 'customers');

  await button(page, /^Anke Röder/).click();
  await button(page, 'Delete customer').click();
  await expect(page.getByRole('dialog', { name: 'Anke Röder can’t be deleted' })).toContainText('has a project');
  await button(page, 'Close').click();
  expect(await team.admin.list('/customers')).toHaveLength(1);

  await team.admin.delete(`/projects/${project.id}`);
  await expect(tab(page, 'Projects 0')).toBeVisible();
  await button(page, 'Delete customer').click();
  await expect(text(page, /^This also deletes 1 request\./)).toBeVisible();
  await button(page, 'Delete').click();
  await expect(text(page, 'No customers yet')).toBeVisible();
  await expect.poll(() => team.admin.list('/customers')).toEqual([]);
});

test('the list finds customers by search, type and tag', async ({ team, open }) => {
  const { id: customerId } = await team.admin.post('/customers', { ...anke, tags: ['Farm'] });
  await team.admin.post('/customers', { name: 'Hofgut Sonnhalde', type: 'business', tags: ['farm'] });
  await team.admin.post('/customers', { name: 'İsmail Işık' });
  for (const stage of ['design', 'done']) await team.admin.post('/projects', { customerId, name: stage, stage });
  for (const at of ['2021-06-15T10:00Z', '2020-01-10T10:00Z'])
    await team.admin.post('/contact-logs', { customerId, at, text: 'Called' });
  const page = await open(team.installer, 'customers');
  const rows = button(page, /Last contact/);

  await expect(button(page, 'Anke Röder Mühlenweg 14 1 open project Last contact 15 Jun 2021')).toBeVisible();
  await page.getByRole('searchbox').fill('isik');
  await expect(rows).toHaveText([/İsmail Işık/]);
  await page.getByRole('searchbox').fill('07661 5550');
  await expect(rows).toHaveText([/Anke Röder/]);
  await button(page, 'Clear Search').click();

  await button(page, 'Filters').click();
  await button(page, /^farm 2$/i).click();
  await expect(rows).toHaveCount(2);
  await tab(page, 'Business 1').click();
  await expect(rows).toHaveText([/Hofgut Sonnhalde/]);
  await button(page, /^Clear Tag/).click();
  await expect(tab(page, 'All 3')).toBeVisible();
});

test('the form warns of a known customer, and loses no typed tag', async ({ team, open }) => {
  await team.admin.post('/customers', { ...anke, tags: ['Farm', 'Battery'] });
  const page = await open(team.sales, 'edit-customer');

  await field(page, 'Email').fill(' ANKE@example.com');
  await button(page, 'Open Anke Röder').click();
  await expect(text(page, anke.phone)).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Add tag Battery').click();
  await field(page, 'Tags').pressSequentially('farm,barn');
  await button(page, 'Save').click();
  await expect(text(page, 'Please fill this in.')).toBeVisible();
  await field(page, 'Name').fill('Jens Röder');
  await button(page, 'Save').click();

  await expect(text(page, 'Battery, Farm, barn')).toBeVisible();
  await expect
    .poll(async () => (await team.admin.list('/customers')).find(({ name }) => name === 'Jens Röder'))
    .toMatchObject({ email: anke.email, tags: ['Battery', 'Farm', 'barn'], ownerId: team.sales.member.id });
});

test('a new address drops the old one’s position', async ({ team, open }) => {
  const { id } = await team.admin.post('/customers', { ...anke, lat: 47.96, lng: 7.95 });
  const page = await open(team.sales, `edit-customer/${id}`);
  await field(page, 'Phone').fill('07661 555014');
  await field(page, 'Address').fill('Talstraße 120');
  await expect(button(page, 'Open Anke Röder')).toBeHidden();
  await button(page, 'Save').click();
  await expect
    .poll(() => team.admin.get(`/customers/${id}`))
    .toMatchObject({ address: 'Talstraße 120', lat: null, lng: null });
});

test('anyone edits a log entry, but deletes only their own', async ({ team, open }) => {
  const { id: customerId } = await team.admin.post('/customers', anke);
  await team.sales.post('/contact-logs', { customerId, text: 'Wants a battery' });
  await team.installer.post('/contact-logs', { customerId, text: 'Wrong customer' });
  const page = await open(team.installer, `customers/${customerId}`);

  await button(page, /Wants a battery/).click();
  await field(page, 'What happened').fill('Wants two batteries');
  await expect(button(page, 'Delete log entry')).toBeHidden();
  await button(page, 'Save').click();

  await button(page, /Wrong customer/).click();
  await button(page, 'Delete log entry').click();
  await button(page, 'Delete').click();
  await expect(tab(page, 'Log 1')).toBeVisible();
  await expect(tab(page, /^Quotes/).or(button(page, 'Delete customer'))).toBeHidden();
  await expect.poll(() => team.admin.list('/contact-logs')).toMatchObject([{ text: 'Wants two batteries' }]);
});

test('a long list stays virtual under another screen, and Back returns to the same place', async ({ team, open }) => {
  await Promise.all(Array.from({ length: 80 }, (_, n) => team.admin.post('/customers', { name: `Farm ${100 + n}` })));
  const page = await open(team.sales, 'customers');
  await button(page, /^Farm 100/).hover();
  await page.mouse.wheel(0, 3000);

  await button(page, /^Farm 132/).click();
  await button(page, 'Back').click();
  await expect(button(page, /^Farm 132/)).toBeInViewport();
  expect(await button(page, /^Farm/).count()).toBeLessThan(40);
});
