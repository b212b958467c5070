import { button, expect, field, tab, test, text } from './fixtures';
import { addItem, addProject, checkbox, figure } from './jobs';

test('an installer works through the job sheet offline, and sees no money', async ({ team, open }) => {
  const { admin, installer } = team;
  const { id: projectId } = await addProject(admin, { siteAddress: 'Mühlenweg 14', teamIds: [installer.member.id] });
  for (const title of ['Fit the rails', 'Fit the panels', 'Wire up', 'Hand over'])
    await admin.post('/tasks', { projectId, title });
  await admin.post('/ledger-entries', { projectId, kind: 'income', amount: 3000, date: '2027-03-01' });

  const page = await open(installer, 'projects');
  await page.context().setOffline(true);
  await tab(page, 'Mine 1').click();
  await text(page, 'Barn roof').click();
  await expect(button(page, 'Phone +49 7661 555014')).toBeVisible();
  await expect(button(page, 'Site Mühlenweg 14')).toBeVisible();
  await expect(tab(page, /^(Money|Quotes|Calculations)/)).toHaveCount(0);
  await expect(button(page, 'Delete project')).toHaveCount(0);

  await checkbox(page, 'Fit the rails').click();
  await expect(text(page, '25%')).toBeVisible();
  await button(page, 'Stage: Planning. Change').click();
  await button(page, 'Done').click();
  await expect(text(page, '3 tasks are still open. They will stay open.')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(text(page, 'Offline, 1 change pending')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Barn roof: Planning. Change stage').click();
  await button(page, 'Done').click();
  await button(page, 'Finish anyway').click();
  await expect(tab(page, 'Done 1')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(() => admin.get(`/projects/${projectId}`)).toMatchObject({ stage: 'done', progress: 25 });
});

test('an Admin keeps a project’s money, then deletes the project', async ({ team: { admin }, open }) => {
  const { id: projectId } = await addProject(admin);
  const item = await addItem(admin, 20);
  await admin.post('/stock-moves', { itemId: item.id, delta: -14, reason: 'project_use', projectId });
  await admin.post('/tasks', { projectId, title: 'Fit the rails' });

  const page = await open(admin, `projects/${projectId}`);
  await tab(page, 'Money 0').click();
  await button(page, 'Add income').click();
  await field(page, 'Amount').fill('9.139,20');
  await button(page, 'Save').click();
  await button(page, 'Add expense').click();
  await field(page, 'Amount').fill('0');
  await button(page, 'Scaffolding').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Must be greater than 0.')).toBeVisible();
  await field(page, 'Amount').fill('615');
  await button(page, 'Save').click();
  await expect(figure(page, 'Stock used: −€1,400.00')).toBeVisible();
  await expect(figure(page, 'Margin: €7,124.20')).toBeVisible();

  await button(page, /^Scaffolding −€615/).click();
  await field(page, 'Amount').fill('700');
  await button(page, 'Save').click();
  await expect(figure(page, 'Margin: €7,039.20')).toBeVisible();
  await button(page, /^Scaffolding −€700/).click();
  await button(page, 'Delete entry').click();
  await button(page, 'Delete').click();
  await expect(figure(page, 'Margin: €7,739.20')).toBeVisible();

  await button(page, 'Delete project').click();
  await expect(text(page, /This also deletes 1 task\./)).toBeVisible();
  await button(page, 'Delete').click();
  await expect.poll(() => admin.list('/projects')).toEqual([]);
  expect(await admin.list('/ledger-entries')).toMatchObject([{ amount: 9139.2, projectId: null }]);
});

test('a new project starts at its customer’s pin, and loses it when the site moves', async ({ team, open }) => {
  const { sales, installer } = team;
  await sales.post('/customers', { name: 'Anke Röder', address: 'Mühlenweg 14', lat: 47.96, lng: 7.95 });
  const page = await open(sales, 'edit-project');
  await button(page, 'Customer: Choose').click();
  await button(page, /^Anke Röder/).click();
  await page.getByLabel('Start date', { exact: true }).fill('2027-05-10');
  await page.getByLabel('Target date', { exact: true }).fill('2027-05-01');
  await checkbox(page, 'Jonas Brandt').click();
  await field(page, 'System size').fill('6,16');
  await button(page, 'Save').click();
  await expect(text(page, 'Must not be before the start date.')).toBeVisible();
  await page.getByLabel('Target date', { exact: true }).fill('2027-06-01');
  await button(page, 'Save').click();
  await expect
    .poll(() => sales.list('/projects'))
    .toMatchObject([{ name: 'Anke Röder', lat: 47.96, systemKwp: 6.16, teamIds: [installer.member.id] }]);

  await button(page, 'Edit project').click();
  await field(page, 'Site address').fill('Talstraße 120');
  await button(page, 'Save').click();
  await expect
    .poll(() => sales.list('/projects'))
    .toMatchObject([{ siteAddress: 'Talstraße 120', lat: null, lng: null }]);
});

test('the dashboard opens a stage’s projects, whatever was searched for before', async ({ team: { admin }, open }) => {
  await addProject(admin, { name: 'Barn roof', stage: 'permits' });
  await addProject(admin, { name: 'Carport', stage: 'permits' });
  await addProject(admin, { name: 'School', stage: 'design' });
  const page = await open(admin, 'projects');
  await page.getByRole('searchbox').fill('roder barn');
  await tab(page, 'Permits 1').click();
  await expect(text(page, 'Carport')).toHaveCount(0);

  await tab(page, 'Dashboard').click();
  await button(page, /^(2 Permits|Permits: 2)/).click();
  await expect(tab(page, 'Permits 2')).toHaveAttribute('aria-selected', 'true');
  await expect(text(page, 'Carport')).toBeVisible();
  await expect(text(page, 'School')).toHaveCount(0);
});
