import { DAY_MS, HOUR_MS } from '@sunrafter/shared/dates';
import { Refusal } from '@sunrafter/shared/problems';
import type { Role } from '@sunrafter/shared/roles';
import type { Mailer } from '../mail/mailer';
import type { Dependencies } from '../services';
import { digest, randomCode } from './secrets';

const LIFE_MS = { invite: 7 * DAY_MS, reset: HOUR_MS };
/** An expired invite stays on the Admin's list this long, to be resent. */
const EXPIRED_INVITE_KEPT_MS = 30 * DAY_MS;
export const MAX_WRONG_ATTEMPTS = 5;

export interface CodeGrant {
  id: string;
  purpose: keyof typeof LIFE_MS;
  email: string;
  companyId: string | null;
  role: Role | null;
}

export const newCode = (): string => randomCode(10);

const hashOf = (typed: string): string => digest(typed.toUpperCase().replace(/[\s-]/g, ''));

export function requireMailer({ mailer }: Dependencies): Mailer {
  if (!mailer) throw new Refusal('mail_not_set_up');
  return mailer;
}

/** Stores a code in place of any earlier one for the same thing, and returns when it expires. */
export function storeCode({ db, clock }: Dependencies, grant: CodeGrant, code: string): number {
  const expiresAt = clock.now() + LIFE_MS[grant.purpose];
  db.transaction(() => {
    db.run('DELETE FROM codes WHERE email = @email AND purpose = @purpose AND company_id IS @companyId', grant);
    db.run(
      `INSERT INTO codes (id, purpose, email, company_id, role, code_hash, expires_at)
       VALUES (@id, @purpose, @email, @companyId, @role, @hash, @expiresAt)`,
      { ...grant, hash: hashOf(code), expiresAt },
    );
  });
  return expiresAt;
}

/** A code names someone's email, so it is not kept beyond its use. */
export function forgetExpiredCodes({ db, clock }: Dependencies): void {
  db.run(
    "DELETE FROM codes WHERE expires_at + iif(purpose = 'invite', ?, 0) <= ?",
    EXPIRED_INVITE_KEPT_MS,
    clock.now(),
  );
}

/** Uses a code up. A wrong one counts against every code that this email has for the purpose. */
export function redeemCode(
  { db, clock }: Dependencies,
  purpose: CodeGrant['purpose'],
  email: string,
  typed: string,
): CodeGrant {
  const grant = db.first<CodeGrant>(
    `DELETE FROM codes WHERE email = ? AND purpose = ? AND code_hash = ? AND expires_at > ? AND wrong_attempts < ?
     RETURNING id, purpose, email, company_id AS companyId, role`,
    email,
    purpose,
    hashOf(typed),
    clock.now(),
    MAX_WRONG_ATTEMPTS,
  );
  if (grant) return grant;
  db.run('UPDATE codes SET wrong_attempts = wrong_attempts + 1 WHERE email = ? AND purpose = ?', email, purpose);
  throw new Refusal('wrong_code', { [purpose === 'invite' ? 'inviteCode' : 'code']: { code: 'mismatch' } });
}
