import { DAY_MS, HOUR_MS } from '@sunrafter/shared/dates';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { Api } from '../support/api';
import { PASSWORD } from '../support/server';
import { codeIn, newEmail, outcome, serverForFile, signUp } from './helpers';

const server = await serverForFile();
const { stranger, url } = server;

const mailsTo = (email: string) => server.mails.filter(({ to }) => to === email);

async function invite(admin: Api, email = newEmail()) {
  const { id } = await admin.post('/auth/invite', { email, role: 'sales' });
  return { id, email, inviteCode: codeIn(mailsTo(email).at(-1)), name: 'Lea Sommer', password: PASSWORD };
}

const join = (body: object) => outcome(stranger, 'POST', '/auth/signup', body);
const WRONG_INVITE = '400 wrong_code: inviteCode';

describe('an invite', () => {
  test('brings someone into the company in the given role, however they type the code', async () => {
    const admin = server.addCompany();
    const invited = await invite(admin);
    const inviteCode = ` ${invited.inviteCode.toLowerCase().replace(/.{5}/, '$&- ')}`;
    const lea = await signUp(url, { ...invited, inviteCode, role: 'admin' });
    expect(lea.member).toMatchObject({ companyId: admin.member.companyId, role: 'sales', name: 'Lea Sommer' });
    expect(await admin.get('/auth/invites')).toEqual({ items: [] });
  });

  test('works once, and a removed member needs a new one to get their old place back', async () => {
    const admin = server.addCompany();
    const invited = await invite(admin);
    const before = await signUp(url, invited);
    await admin.delete(`/members/${before.member.id}`);
    expect(await join(invited)).toBe(WRONG_INVITE);
    expect(await outcome(admin, 'PATCH', `/members/${before.member.id}`, { active: true })).toBe('409 needs_invite');
    const after = await signUp(url, await invite(admin, invited.email));
    expect(after.member).toMatchObject({ id: before.member.id, active: true });
    expect(await outcome(before, 'GET', '/customers')).toBe('401 unauthenticated');
  });

  test('works only with the email it went to', async () => {
    expect(await join({ ...(await invite(server.addCompany())), email: newEmail() })).toBe(WRONG_INVITE);
  });

  test('expires after 7 days, and is forgotten 30 days later', async () => {
    const admin = server.addCompany();
    const [early, late] = [await invite(admin), await invite(admin)];
    server.advanceClock(7 * DAY_MS - HOUR_MS);
    expect(await join(early)).toBe('201');
    server.advanceClock(HOUR_MS);
    expect(await join(late)).toBe(WRONG_INVITE);
    await admin.refresh();
    expect((await admin.get('/auth/invites')).items).toMatchObject([{ email: late.email }]);
    server.advanceClock(30 * DAY_MS);
    await admin.refresh();
    expect((await admin.get('/auth/invites')).items).toEqual([]);
  });

  test('dies after five wrong codes, until it is resent', async () => {
    const admin = server.addCompany();
    const invited = await invite(admin);
    await Promise.all(
      ['000000', '123456', 'AAAAAAAAAA', '%', '-'].map((inviteCode) => join({ ...invited, inviteCode })),
    );
    expect(await join(invited)).toBe(WRONG_INVITE);
    await admin.post(`/auth/invites/${invited.id}/resend`);
    expect(await join(invited)).toBe(WRONG_INVITE);
    expect(await join({ ...invited, inviteCode: codeIn(mailsTo(invited.email)[1]) })).toBe('201');
  });

  test('can be revoked', async () => {
    const admin = server.addCompany();
    const invited = await invite(admin);
    expect(await outcome(admin, 'DELETE', `/auth/invites/${invited.id}`)).toBe('204');
    expect(await outcome(admin, 'POST', `/auth/invites/${invited.id}/resend`)).toBe('404 not_found');
    expect(await join(invited)).toBe(WRONG_INVITE);
  });

  test('outlives a resend that fails, and another company’s invite', async () => {
    const admin = server.addCompany();
    const invited = await invite(admin);
    await invite(server.addCompany(), invited.email);
    const { logger, mailer } = server.services;
    vi.spyOn(mailer!, 'send').mockRejectedValueOnce(new Error('Mailbox full'));
    logger.level = 'silent';
    onTestFinished(() => void (logger.level = 'error'));
    expect(await outcome(admin, 'POST', `/auth/invites/${invited.id}/resend`)).toBe('502 mail_failed');
    expect((await signUp(url, invited)).member.companyId).toBe(admin.member.companyId);
  });

  test('is refused for an email that has an account', async () => {
    const { admin, sales } = server.addTeam();
    expect(await outcome(admin, 'POST', '/auth/invite', { email: sales.member.email, role: 'admin' })).toBe(
      '409 email_taken: email',
    );
  });
});

describe('a password reset', () => {
  async function askFor(email: string) {
    const count = mailsTo(email).length;
    await stranger.post('/auth/forgot-password', { email });
    await expect.poll(() => mailsTo(email)).toHaveLength(count + 1);
    return { email, code: codeIn(mailsTo(email).at(-1)), password: 'a brand new one' };
  }
  const reset = (body: object) => outcome(stranger, 'POST', '/auth/reset-password', body);
  const WRONG_CODE = '400 wrong_code: code';

  test('sets the password once, signs in, and ends the other sign-ins', async () => {
    const old = server.addCompany();
    const asked = await askFor(old.member.email!);
    const fresh = new Api(url, await stranger.post('/auth/reset-password', asked));
    expect(await outcome(fresh, 'GET', '/customers')).toBe('200');
    expect(await outcome(old, 'GET', '/customers')).toBe('401 unauthenticated');
    await expect(old.refresh()).rejects.toThrow('401');
    expect(await reset(asked)).toBe(WRONG_CODE);
    expect(await outcome(stranger, 'POST', '/auth/login', asked)).toBe('200');
    expect(await outcome(stranger, 'POST', '/auth/login', { ...asked, password: PASSWORD })).toBe(
      '401 wrong_credentials',
    );
  });

  test.each<[string, (api: Api, email: string) => unknown]>([
    ['an hour', () => (server.clock.offsetMs += HOUR_MS)],
    ['a newer code', (_api, email) => askFor(email)],
    [
      'five wrong codes',
      (_api, email) => Promise.all([...'12345'].map((code) => reset({ email, code, password: PASSWORD }))),
    ],
    [
      'a change of password',
      (api) => api.post('/auth/change-password', { currentPassword: PASSWORD, password: 'remembered it' }),
    ],
  ])('no longer works after %s', async (_name, happen) => {
    const admin = server.addCompany();
    const asked = await askFor(admin.member.email!);
    await happen(admin, asked.email);
    expect(await reset(asked)).toBe(WRONG_CODE);
  });

  test('answers alike for known and unknown emails, and sends at most five mails', async () => {
    const [unknown, known] = [newEmail(), server.addCompany().member.email!];
    for (const email of [unknown, known]) {
      const ask = () => outcome(stranger, 'POST', '/auth/forgot-password', { email });
      expect(await Promise.all(Array.from({ length: 5 }, ask))).toEqual(Array(5).fill('204'));
      expect(await ask()).toBe('429 too_many_attempts');
    }
    await expect.poll(() => mailsTo(known)).toHaveLength(5);
    expect(mailsTo(unknown)).toEqual([]);
  });
});

describe('mail', () => {
  test.each([
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    'Lea <a@example.com>',
    'a@example.com@b.example',
    'a\u0001@example.com',
    'a@[example.com]',
  ])('goes to one plain address, so %j is refused', async (email) => {
    expect(await outcome(server.addCompany(), 'POST', '/auth/invite', { email, role: 'sales' })).toBe(
      '400 invalid: email',
    );
  });

  test('keeps names as text: they add no header, recipient or code line', async () => {
    const { email } = await invite(server.addCompany('Söhne <b>\r\nBcc: b@example.com', 'Mara\nCode: FORGED'));
    const [{ subject, text }] = mailsTo(email) as [any];
    expect(subject).toBe('Join Söhne <b> Bcc: b@example.com on Sunrafter');
    expect(text.match(/^Code: .*/gm)).toEqual([expect.stringMatching(/^Code: [2-9A-Z]{10}$/)]);
  });

  test('is written in the language of whoever asked for it', async () => {
    const { email } = server.addCompany().member;
    const headers = { 'accept-language': 'de-CH, en;q=0.5' };
    await fetch(`${url}/auth/forgot-password`, { method: 'POST', headers, body: JSON.stringify({ email }) });
    await expect.poll(() => mailsTo(email!)).toMatchObject([{ subject: 'Sunrafter-Passwort zurücksetzen' }]);
  });
});
