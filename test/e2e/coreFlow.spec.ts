import { button, expect, field, signIn, tab, test, text } from './fixtures';

const EMAIL = 'mara@example.com';

test('a new company goes from customer to project with no network, and a second device sees it all', async ({
  open,
}) => {
  const phone = await open(null);
  await button(phone, /^Create a company/).click();
  await field(phone, 'Company name').fill('Dreisam Solar');
  await field(phone, 'Your name').fill('Mara Vogt');
  await signIn(phone, EMAIL);
  await expect(text(phone, 'No data yet')).toBeVisible();
  await phone.context().setOffline(true);

  await button(phone, 'Add customer').click();
  await field(phone, 'Name').fill('Anke Röder');
  await field(phone, 'Address').fill('Mühlenweg 14, Kirchzarten');
  await button(phone, 'Save').click();

  await tab(phone, 'Requests 0').click();
  await button(phone, 'Add request').click();
  await field(phone, 'Notes').fill('Barn roof, facing south');
  await button(phone, 'Save').click();

  await button(phone, 'Write quote').click();
  await button(phone, 'Add line').click();
  await field(phone, 'Description').fill('Hybrid inverter');
  await field(phone, 'Unit price').fill('1.249,50');
  await button(phone, 'Add to quote').click();
  await field(phone, 'VAT').fill('19');
  await button(phone, 'Save draft').click();
  const number = await phone.getByRole('heading', { name: /^Q-\d{4}-\w+-001$/ }).innerText();
  await button(phone, 'Back').click();

  await button(phone, 'Convert to project').click();
  await expect(text(phone, '1 quote')).toBeVisible();
  await phone.getByRole('switch', { name: 'Add the standard tasks' }).click();
  await button(phone, 'Create project').click();
  await expect(button(phone, 'Open project')).toBeVisible();
  await expect(text(phone, 'Offline, 4 changes pending')).toBeVisible();

  const office = await open(null, 'customers');
  await signIn(office, EMAIL);
  await expect(text(office, 'No customers yet')).toBeVisible();
  await phone.context().setOffline(false);

  await button(office, /^Anke Röder.* 1 open project/).click();
  await tab(office, 'Requests 1').click();
  await button(office, /^Anke Röder.*Mühlenweg 14.*€1,486\.91$/).click();
  await expect(text(office, 'Barn roof, facing south')).toBeVisible();
  await button(office, 'Open project').click();
  await expect(tab(office, 'Tasks 0')).toBeVisible();
  await tab(office, 'Quotes 1').click();
  await expect(text(office, number)).toBeVisible();
  await expect(text(phone, /^Offline|attention$/)).toBeHidden();
});
