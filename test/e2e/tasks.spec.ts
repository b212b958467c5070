import { standardTaskIdFor } from '@sunrafter/shared/entities/conversion';
import { button, expect, field, tab, test, text } from './fixtures';
import { addProject, checkbox, radio } from './jobs';

test('the editor saves a checklist item that was typed but not added', async ({ team, open }) => {
  const { admin, installer } = team;
  const project = await addProject(admin);
  const page = await open(admin, `projects/${project.id}`);
  await button(page, 'Add task').click();
  await field(page, 'Title').fill('Fit the panels');
  await button(page, 'Assignee: Unassigned').click();
  await button(page, /^Jonas Brandt/).click();
  await page.getByLabel('Due date').fill('2027-05-01');
  await radio(page, 'Doing').click();
  await field(page, 'New checklist item').fill('Hooks');
  await page.keyboard.press('Enter');
  await page.keyboard.type(' Rails ');
  await button(page, 'Save').click();
  const checklist = [{ text: 'Hooks' }, { text: 'Rails' }];
  await expect
    .poll(() => admin.list('/tasks'))
    .toMatchObject([{ assigneeId: installer.member.id, dueDate: '2027-05-01', status: 'doing', checklist }]);

  await button(page, /^Fit the panels/).click();
  await checkbox(page, 'Hooks').click();
  const [task] = await installer.list('/tasks');
  await installer.patch(`/tasks/${task.id}`, { checklist: [task.checklist[0], { ...task.checklist[1], done: true }] });
  await button(page, 'Save').click();
  await expect(text(page, /2\/2\sticked/)).toBeVisible();

  await button(page, /^Fit the panels/).click();
  await button(page, 'Remove Rails').click();
  await button(page, 'Delete task').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No tasks yet')).toBeVisible();
});

test('a project whose standard tasks were deleted can have them again', async ({ team: { installer }, open }) => {
  const { id: projectId } = await addProject(installer);
  const id = standardTaskIdFor(projectId, 0);
  await installer.post('/tasks', { id, projectId, title: 'Survey', position: 0 });
  await installer.delete(`/tasks/${id}`);

  const page = await open(installer, `projects/${projectId}`);
  await button(page, 'Add the standard tasks').click();
  await expect(page.getByRole('checkbox').first()).toHaveAccessibleName('Survey the roof and meter cabinet');
  await expect(page.getByRole('checkbox').last()).toHaveAccessibleName('Hand over to the customer');
  await expect.poll(() => installer.list('/tasks')).toHaveLength(10);
});

test('the list across projects filters, and a tick can be undone where it was made', async ({ team, open }) => {
  const { admin, installer } = team;
  const barn = await addProject(admin);
  const school = await addProject(admin, { name: 'School' });
  await admin.post('/tasks', { projectId: barn.id, title: 'Order scaffolding', dueDate: '2020-01-10' });
  await admin.post('/tasks', { projectId: barn.id, title: 'Survey', dueDate: '2020-01-02', status: 'done' });
  await admin.post('/tasks', { projectId: school.id, title: 'Wire up', assigneeId: installer.member.id });

  const page = await open(installer, 'tasks?filter=overdue');
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Order scaffolding');
  await checkbox(page, 'Order scaffolding').click();
  await expect(tab(page, 'Overdue 0')).toBeVisible();
  await expect(checkbox(page, 'Order scaffolding')).toBeChecked();
  await checkbox(page, 'Order scaffolding').click();
  await expect(tab(page, 'Overdue 1')).toBeVisible();

  await tab(page, 'Mine 1').click();
  await expect(checkbox(page, 'Wire up')).toBeVisible();
  await page.getByRole('searchbox').fill('barn');
  await tab(page, 'Open 1').click();
  await expect(checkbox(page, 'Order scaffolding')).toBeVisible();
});
