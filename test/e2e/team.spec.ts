import type { Page } from '@playwright/test';
import { button, expect, field, signIn, tab, test, text } from './fixtures';

const role = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

async function invite(page: Page, email: string) {
  await button(page, 'Invite a colleague').click();
  await field(page, 'Email').fill(email);
  await role(page, 'Sales').click();
  await button(page, 'Send invite').click();
}

test('an invite travels over SMTP, and is accepted in a second browser', async ({ server, team, open }) => {
  const admin = await open(team.admin, 'admin');
  await button(admin, /^Team/).click();
  await invite(admin, ' Lena@Example.com ');
  await button(admin, 'Resend').click();
  await expect(text(admin, 'New code sent to lena@example.com')).toBeVisible();
  expect(server.mails.map(({ to }) => to)).toEqual(['lena@example.com', 'lena@example.com']);

  const lena = await open(null);
  await button(lena, /^Join with a code/).click();
  await field(lena, 'Invite code').fill(/Code: (\S+)/.exec(server.mails[1]!.text)![1]!);
  await field(lena, 'Your name').fill('Lena Hofmann');
  await signIn(lena, 'lena@example.com');
  await expect(text(lena, 'Dreisam Solar')).toBeVisible();

  await expect(text(admin, 'No open invites')).toBeVisible();
  await tab(admin, 'Members 4').click();
  await button(admin, /^Lena Hofmann/).click();
  await expect(role(admin, 'Sales')).toBeChecked();
});

test('a member can’t be invited again, and an invite can be revoked', async ({ team, open }) => {
  const page = await open(team.admin, 'team');
  await invite(page, team.sales.member.email!);
  await expect(text(page, 'There is already an account with this email.')).toBeVisible();
  await field(page, 'Email').fill('lena@example.com');
  await button(page, 'Send invite').click();

  await button(page, 'Revoke').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click();
  await expect(text(page, 'No open invites')).toBeVisible();
  expect(await team.admin.get('/auth/invites')).toEqual({ items: [] });
});

test('roles and removals need a connection, and the last Admin stays', async ({ team, open }) => {
  const page = await open(team.admin, 'team');
  await page.context().setOffline(true);
  await expect(text(page, /need a connection\.$/)).toBeVisible();
  await expect(button(page, 'Invite a colleague')).toBeDisabled();
  await expect(button(page, /^Jonas Brandt/)).toHaveCount(0);
  await page.context().setOffline(false);

  await button(page, /^Jonas Brandt/).click();
  await role(page, 'Sales').click();
  await button(page, 'Save').click();
  await button(page, /^Deniz Kaya/).click();
  await button(page, 'Remove from the team').click();
  await button(page, 'Remove').click();
  await expect(tab(page, 'Members 2')).toBeVisible();

  await button(page, /^Mara Vogt/).click();
  await role(page, 'Sales').click();
  await button(page, 'Save').click();
  await button(page, 'Give it up').click();
  await expect(text(page, 'A company needs an Admin. Make someone else Admin first.')).toBeVisible();
  expect(await team.admin.list('/members')).toMatchObject([
    { name: 'Mara Vogt', role: 'admin' },
    { name: 'Deniz Kaya', active: false },
    { name: 'Jonas Brandt', role: 'sales' },
  ]);

  await team.admin.patch(`/members/${team.installer.member.id}`, { role: 'admin' });
  await button(page, 'Save').click();
  await button(page, 'Give it up').click();
  await tab(page, 'More').click();
  await expect(button(page, /^Settings/)).toBeVisible();
  await expect(button(page, /^Admin/)).toHaveCount(0);
});
