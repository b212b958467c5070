/**
 * A refresh token is `secret.generation.signature`. The secret is random and stored only as a hash.
 * Using a generation retires all before it. So a token works until its successor is first used, a
 * lost reply costs nothing, and a restored backup still knows the tokens issued since.
 */
import { createHmac } from 'node:crypto';
import type { Session } from '@sunrafter/shared/accounts/schemas';
import { DAY_MS, HOUR_MS } from '@sunrafter/shared/dates';
import type { Member } from '@sunrafter/shared/entities/member';
import { Refusal } from '@sunrafter/shared/problems';
import type { Actor } from '@sunrafter/shared/roles';
import type { Request } from 'express';
import type { Database } from '../database';
import { CompanyRecords } from '../records/CompanyRecords';
import type { Dependencies } from '../services';
import { digest, isSameSecret, randomCode, randomToken } from './secrets';

const ACCESS_LIFE_MS = HOUR_MS;
const IDLE_LIFE_MS = 90 * DAY_MS;

interface SignIn {
  id: string;
  companyId: string;
  memberId: string;
  quoteCode: string;
  signingKey: string;
  generation: number;
  expiresAt: number;
}

export interface Caller extends Actor {
  signInId: string;
}

function refreshTokenFor({ signingKey }: SignIn, secret: string, generation: number): string {
  const signed = `${secret}.${generation}`;
  return `${signed}.${createHmac('sha256', signingKey).update(signed).digest('base64url')}`;
}

function issueTokens({ db, clock }: Dependencies, signIn: SignIn, secret: string, member: Member): Session {
  const token = randomToken();
  const now = clock.now();
  db.transaction(() => {
    db.run(
      `INSERT INTO sign_ins (id, company_id, member_id, quote_code, signing_key, generation, expires_at)
       VALUES (@id, @companyId, @memberId, @quoteCode, @signingKey, @generation, @expiresAt)
       ON CONFLICT (id) DO UPDATE SET generation = @generation, expires_at = @expiresAt`,
      { ...signIn, expiresAt: now + IDLE_LIFE_MS },
    );
    db.run(
      'INSERT INTO access_tokens (token_hash, sign_in_id, expires_at) VALUES (?, ?, ?)',
      digest(token),
      signIn.id,
      now + ACCESS_LIFE_MS,
    );
  });
  return {
    token,
    refreshToken: refreshTokenFor(signIn, secret, signIn.generation + 1),
    member,
    quoteCode: signIn.quoteCode,
  };
}

/** Three characters, and more once a company has used up most of those. */
function unusedQuoteCode(db: Database, companyId: string): string {
  for (let tries = 0; ; tries++) {
    const code = randomCode(3 + Math.floor(tries / 3));
    if (!db.value('SELECT 1 FROM sign_ins WHERE company_id = ? AND quote_code = ?', companyId, code)) return code;
  }
}

export function startSignIn(services: Dependencies, companyId: string, memberId: string): Session {
  const secret = randomToken();
  const quoteCode = unusedQuoteCode(services.db, companyId);
  const signIn = {
    id: digest(secret),
    companyId,
    memberId,
    quoteCode,
    signingKey: randomToken(),
    generation: 0,
    expiresAt: 0,
  };
  return issueTokens(services, signIn, secret, activeMember(services.db, signIn));
}

function activeMember(db: Database, { companyId, memberId }: SignIn): Member {
  const member = new CompanyRecords(db, companyId).get('member', memberId);
  if (!member?.active) throw new Refusal('member_removed');
  return member;
}

export function refreshSignIn(services: Dependencies, refreshToken: string): Session {
  const [secret = '', generationText] = refreshToken.split('.');
  const generation = Number(generationText);
  const signIn = services.db.first<SignIn>(
    `SELECT id, company_id AS companyId, member_id AS memberId, quote_code AS quoteCode, signing_key AS signingKey,
            generation, expires_at AS expiresAt
     FROM sign_ins WHERE id = ?`,
    digest(secret),
  );
  if (!signIn && services.db.value('SELECT 1 FROM orphaned_sign_ins WHERE id = ?', digest(secret)))
    throw new Refusal('member_removed');
  if (!signIn || !isSameSecret(refreshToken, refreshTokenFor(signIn, secret, generation)))
    throw new Refusal('unauthenticated');
  const member = activeMember(services.db, signIn);
  if (generation < signIn.generation || signIn.expiresAt <= services.clock.now()) throw new Refusal('unauthenticated');
  return issueTokens(services, { ...signIn, generation }, secret, member);
}

/** Who is calling. Company and role are read afresh on every call, so a change takes effect at once. */
export function authenticate({ db, clock }: Dependencies, req: Request): Caller {
  const [, token = ''] = /^Bearer +(\S+)$/i.exec(req.headers.authorization ?? '') ?? [];
  const caller = db.first<Caller>(
    `SELECT members.id, members.company_id AS companyId, members.role, sign_ins.id AS signInId
     FROM access_tokens JOIN sign_ins ON sign_ins.id = sign_in_id JOIN members ON members.id = member_id
     WHERE token_hash = @hash AND access_tokens.expires_at > @now AND sign_ins.expires_at > @now AND members.active`,
    { hash: digest(token), now: clock.now() },
  );
  if (!caller) throw new Refusal('unauthenticated');
  return caller;
}

export function forgetExpiredTokens({ db, clock }: Dependencies): void {
  db.run('DELETE FROM access_tokens WHERE expires_at <= ?', clock.now());
}

export function endSignIn(db: Database, signInId: string): void {
  db.run('UPDATE sign_ins SET expires_at = 0 WHERE id = ?', signInId);
}

export function endSignInsOf(db: Database, memberId: string, exceptId = ''): void {
  db.run('UPDATE sign_ins SET expires_at = 0 WHERE member_id = ? AND id <> ?', memberId, exceptId);
}
