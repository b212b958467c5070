import { button, expect, field, tab, test, text } from './fixtures';

test('check 4: a request left unassigned for 25 hours notifies the Admins', async ({ server, team, open }) => {
  const secondAdmin = server.addMember(team.admin, 'admin', 'Ruth Adler');
  const customer = await team.sales.post('/customers', { name: 'Bäckerei Lindner' });
  const request = await team.sales.post('/requests', { customerId: customer.id });
  const page = await open(team.admin);
  const message = 'The request from Bäckerei Lindner has been waiting for over 24 hours.';
  await expect(button(page, 'Notifications')).toBeVisible();

  server.advanceClock(25 * 60 * 60 * 1000);
  await expect(page.getByRole('alert')).toHaveText(message);
  await button(page, 'Notifications, 1 unread').click();
  await button(page, new RegExp(`^Unread: ${message}`)).click();
  await expect(page).toHaveURL(`${server.url}/app/requests/${request.id}`);
  await button(page, 'Back').click();
  await expect(tab(page, 'Unread 0')).toBeVisible();

  await Promise.all([secondAdmin.refresh(), team.sales.refresh()]);
  expect(await secondAdmin.list('/notifications')).toMatchObject([{ text: message, read: false }]);
  expect(await team.sales.list('/notifications')).toEqual([]);
});

test('only what came while the app was closed alerts on opening, in the app’s language', async ({
  server,
  team,
  open,
}) => {
  const page = await open(team.admin, '', { locale: 'de-DE' });
  await button(page, 'Mitteilungen').click();
  await expect(text(page, 'Nichts liegt an')).toBeVisible();

  const customer = await team.sales.post('/customers', { name: 'Anke Röder' });
  const project = await team.sales.post('/projects', { customerId: customer.id, name: 'Scheune' });
  const assign = (title: string) =>
    team.sales.post('/tasks', { projectId: project.id, title, assigneeId: team.admin.member.id });
  await assign('Gerüst');
  await expect(page.getByRole('alert')).toHaveText('Deniz Kaya hat Ihnen „Gerüst“ in Scheune zugewiesen.');

  await page.goto('about:blank');
  await assign('Zähler {{by}}');
  const item = await team.admin.post('/stock-items', { name: 'Solarkabel', minQty: 5 });
  for (const delta of [10, -7.5])
    await team.admin.post('/stock-moves', { itemId: item.id, delta, reason: 'correction' });

  await page.goto(`${server.url}/app/notifications`);
  await expect(page.getByRole('alert')).toHaveText('2 neue Mitteilungen');
  await button(page, /Solarkabel wird knapp: noch 2,5 auf Lager/).click();
  await expect(page).toHaveURL(`${server.url}/app/stock/${item.id}`);
  await button(page, 'Zurück').click();
  await button(page, /Deniz Kaya hat Ihnen „Zähler {{by}}“ in Scheune zugewiesen/).click();
  await expect(field(page, 'Titel')).toHaveValue('Zähler {{by}}');
  await button(page, 'Zurück').click();

  await expect(tab(page, 'Ungelesen 1')).toBeVisible();
  await button(page, 'Alle als gelesen markieren').click();
  await expect.poll(() => team.admin.list('/notifications')).toMatchObject(Array(3).fill({ read: true }));
});
