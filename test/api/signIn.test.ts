import { DAY_MS, HOUR_MS } from '@sunrafter/shared/dates';
import { describe, expect, test } from 'vitest';
import { Api } from '../support/api';
import { PASSWORD } from '../support/server';
import { founder, newEmail, outcome, serverForFile, signUp } from './helpers';

const server = await serverForFile();
const { stranger, url } = server;

const logIn = (email: string | null, password = PASSWORD) =>
  outcome(stranger, 'POST', '/auth/login', { email, password });
const refresh = (refreshToken: string) => stranger.call('POST', '/auth/refresh', { refreshToken });

describe('signing up', () => {
  test('founds a company with the caller as its Admin', async () => {
    const body = { ...founder(' Mara.Vogt@Example.COM '), currency: ' chf', inviteCode: '', role: 'project' };
    const admin = await signUp(url, body);
    expect(admin.member).toMatchObject({
      name: 'Mara Vogt',
      email: 'mara.vogt@example.com',
      role: 'admin',
      active: true,
    });
    expect(await admin.list('/companies')).toMatchObject([
      { id: admin.member.companyId, name: 'Dreisam Solar', currency: 'CHF' },
    ]);
    expect(await admin.list('/members')).toEqual([admin.member]);
  });

  test('names each field at fault, however often that happens', async () => {
    const body = { email: newEmail(), password: 'short', name: ' ', currency: 'EURO' };
    for (let attempt = 0; attempt < 12; attempt++) {
      expect(await outcome(stranger, 'POST', '/auth/signup', body)).toBe(
        '400 invalid: companyName, currency, name, password',
      );
    }
  });

  test('gives an email to one of two who ask at once', async () => {
    const email = newEmail();
    const attempts = [email, email.toUpperCase()].map((typed) =>
      outcome(stranger, 'POST', '/auth/signup', founder(typed)),
    );
    expect((await Promise.all(attempts)).sort()).toEqual(['201', '409 email_taken: email']);
  });
});

describe('logging in', () => {
  test('takes the email in any case, with stray spaces or pasted marks', async () => {
    const { email } = server.addCompany().member;
    expect(await logIn(` \u202a${email!.toUpperCase()}\u202c\n`)).toBe('200');
  });

  test('takes the password as typed, in either Unicode form', async () => {
    const { member } = await signUp(url, { ...founder(), password: ' schöner Tag ' });
    expect(await logIn(member.email, ' scho\u0308ner Tag ')).toBe('200');
    expect(await logIn(member.email, 'schöner Tag')).toBe('401 wrong_credentials');
  });

  test('does not tell an unknown email from a wrong password', async () => {
    expect(await logIn(newEmail())).toBe('401 wrong_credentials');
  });

  test('answers ten guesses, even if more come at once, and then not even the right password', async () => {
    const { admin, sales } = server.addTeam();
    const { email } = admin.member;
    const guesses = Array.from({ length: 12 }, (_, guess) => logIn(' '.repeat(guess) + email, `guess ${guess}`));
    expect((await Promise.all(guesses)).sort()).toEqual([
      ...Array(10).fill('401 wrong_credentials'),
      ...Array(2).fill('429 too_many_attempts'),
    ]);
    expect(await logIn(email)).toBe('429 too_many_attempts');
    expect(await logIn(sales.member.email)).toBe('200');
  });

  test('lets many devices in at once, each with a quote code of its own', async () => {
    const { email } = server.addCompany().member;
    const sessions = await Promise.all(
      Array.from({ length: 14 }, () => stranger.post('/auth/login', { email, password: PASSWORD })),
    );
    expect(new Set(sessions.map(({ quoteCode }) => quoteCode)).size).toBe(14);
  });
});

describe('tokens', () => {
  test('a token lasts an hour, and a refresh brings a new one', async () => {
    const admin = server.addCompany();
    server.advanceClock(HOUR_MS * 0.9);
    expect(await outcome(admin, 'GET', '/customers')).toBe('200');
    server.clock.offsetMs += HOUR_MS * 0.1;
    expect(await outcome(admin, 'GET', '/customers')).toBe('401 unauthenticated');
    await admin.refresh();
    expect(await outcome(admin, 'GET', '/customers')).toBe('200');
  });

  test('a refresh token works until its successor is first used', async () => {
    const first = server.addCompany().session!.refreshToken;
    await refresh(first);
    server.advanceClock(DAY_MS);
    const { refreshToken: second } = (await refresh(first)).body;
    expect(second).not.toBe(first);
    expect((await refresh(second)).status).toBe(200);
    expect((await refresh(first)).status).toBe(401);
  });

  test('a sign-in ends after 90 days without a refresh', async () => {
    const admin = server.addCompany();
    for (const days of [89, 89]) {
      server.advanceClock(days * DAY_MS);
      await admin.refresh();
    }
    server.advanceClock(90 * DAY_MS);
    expect((await refresh(admin.session!.refreshToken)).status).toBe(401);
  });

  test('an altered token is refused, and so is one kind in place of the other', async () => {
    const session = server.addCompany().session!;
    const [secret, , signature] = session.refreshToken.split('.');
    for (const altered of [session.token, secret!, `${secret}.2.${signature}`, `${secret}.NaN.`, '..']) {
      expect((await refresh(altered)).status).toBe(401);
    }
    for (const token of [session.refreshToken, session.token.slice(1), '']) {
      expect(await outcome(new Api(url, { ...session, token }), 'GET', '/customers')).toBe('401 unauthenticated');
    }
  });

  test('signing out ends that sign-in and no other', async () => {
    const phone = server.addCompany();
    const laptop = server.signIn(phone.member.companyId, phone.member.id);
    expect(await outcome(phone, 'POST', '/auth/logout')).toBe('204');
    expect(await outcome(phone, 'GET', '/customers')).toBe('401 unauthenticated');
    expect((await refresh(phone.session!.refreshToken)).status).toBe(401);
    expect(await outcome(laptop, 'GET', '/customers')).toBe('200');
  });
});
