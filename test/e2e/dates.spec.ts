import { setServerTime, signInAtServerTime } from './deviceState';
import { button, expect, field, test, text } from './fixtures';

for (const [timezoneId, offset] of [
  ['America/New_York', '-04:00'],
  ['Pacific/Auckland', '+12:00'],
]) {
  test(`in ${timezoneId}, a task due on 1 May is overdue from 2 May`, async ({ server, team: { admin }, open }) => {
    setServerTime(server, `2027-04-20T12:00${offset}`, [admin]);
    const customer = await admin.post('/customers', { name: 'Anke Röder' });
    const project = await admin.post('/projects', { name: 'Barn roof', customerId: customer.id });
    await admin.post('/tasks', {
      projectId: project.id,
      title: 'Order rails',
      dueDate: '2027-05-01',
      assigneeId: admin.member.id,
    });
    const page = await signInAtServerTime(await open(null, 'tasks', { timezoneId }), server, admin);
    await expect(button(page, /^Order rails/)).toContainText('1 May');

    for (const [time, overdue, says] of [
      ['2027-05-01T00:01', 0, 'Today'],
      ['2027-05-01T23:50', 0, 'Today'],
      ['2027-05-02T00:01', 1, 'Was due 1 May'],
    ] as const) {
      await page.clock.setSystemTime(time + offset);
      await page.goto(`${server.url}/app/dashboard`);
      await expect(button(page, /^Order rails/)).toContainText(says);
      await expect(button(page, `Overdue tasks: ${overdue}`)).toBeVisible();
    }
  });
}

test('in Los Angeles, income of 1 March stays in March however often it is saved', async ({
  server,
  team: { admin },
  open,
}) => {
  setServerTime(server, '2027-03-15T12:00Z', [admin]);
  const { id } = await admin.post('/ledger-entries', {
    kind: 'income',
    amount: 900,
    date: '2027-03-01',
    category: 'Roof check',
  });
  const page = await signInAtServerTime(await open(null, '', { timezoneId: 'America/Los_Angeles' }), server, admin);
  await button(page, 'March: +€900').click();
  for (const note of ['one', 'two', 'three']) {
    await button(page, /^Roof check.*1 Mar$/).click();
    await field(page, 'Note').fill(note);
    await button(page, 'Save').click();
    await expect.poll(() => admin.get(`/ledger-entries/${id}`)).toMatchObject({ note, date: '2027-03-01' });
  }

  await page.goto(`${server.url}/app/reports?period=quarter`);
  await expect(text(page, 'March 2027')).toBeVisible();
  await expect(text(page, 'Revenue €900.00')).toBeVisible();
  await button(page, 'Previous month').click();
  await expect(text(page, 'February 2027')).toBeVisible();
  await expect(text(page, 'Revenue €0.00')).toBeVisible();
});
