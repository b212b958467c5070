import { randomUUID } from 'node:crypto';
import { Refusal } from '@sunrafter/shared/problems';
import type { Role } from '@sunrafter/shared/roles';
import type { Database } from '../database';
import type { Reactions, Transaction } from '../records/Writer';
import type { Services } from '../services';
import { isPassword } from './secrets';
import { endSignInsOf } from './signIns';

export interface Account {
  memberId: string;
  companyId: string;
  passwordHash: string;
}

export const findAccount = (db: Database, by: 'email' | 'member_id', value: string): Account | undefined =>
  db.first<Account>(
    `SELECT member_id AS memberId, company_id AS companyId, password_hash AS passwordHash
     FROM accounts JOIN members ON members.id = member_id WHERE accounts.${by} = ?`,
    value,
  );

/** The account if this is its password, and still is once the slow check has finished. */
export async function unlockAccount(
  db: Database,
  by: 'email' | 'member_id',
  value: string,
  password: string,
): Promise<Account | undefined> {
  const account = findAccount(db, by, value);
  const isRight = await isPassword(password, account?.passwordHash);
  return isRight && findAccount(db, by, value)?.passwordHash === account?.passwordHash ? account : undefined;
}

export function refuseTakenEmail(db: Database, email: string): void {
  if (findAccount(db, 'email', email)) throw new Refusal('email_taken', { email: { code: 'taken' } });
}

export interface Newcomer {
  name: string;
  email: string;
  passwordHash: string;
}

/** Gives someone an account and a place in the company. A former member gets their old place back. */
export function admit(db: Database, tx: Transaction, { name, email, passwordHash }: Newcomer, role: Role): string {
  const fields = { authUid: randomUUID(), name, email, role, active: true };
  const [former] = tx.where('member', 'email', email);
  const member = former ? tx.update('member', former.id, fields) : tx.create('member', fields);
  db.run(
    'INSERT INTO accounts (id, member_id, email, password_hash) VALUES (?, ?, ?, ?)',
    fields.authUid,
    member.id,
    email,
    passwordHash,
  );
  return member.id;
}

export function foundCompany(
  { db, writer }: Services,
  company: { name: string; currency: string },
  admin: Newcomer,
): Omit<Account, 'passwordHash'> {
  const companyId = randomUUID();
  return writer.transact(companyId, (tx) => {
    db.run('INSERT INTO company_sequences (company_id) VALUES (?)', companyId);
    tx.create('company', company, companyId);
    return { companyId, memberId: admit(db, tx, admin, 'admin') };
  });
}

export async function deleteCompany({ db, files, writer }: Services, companyId: string): Promise<void> {
  db.transaction(() => {
    db.run('INSERT INTO orphaned_sign_ins SELECT id FROM sign_ins WHERE company_id = ?', companyId);
    db.run('DELETE FROM company_sequences WHERE company_id = ?', companyId);
  });
  writer.commits.emit(companyId);
  await files.remove(companyId);
}

/** Ends every other way into an account: its sign-ins, and a reset code that may lie in a mailbox. */
function shutOut(db: Database, memberId: string, keptSignInId?: string): void {
  db.run(
    "DELETE FROM codes WHERE purpose = 'reset' AND email = (SELECT email FROM accounts WHERE member_id = ?)",
    memberId,
  );
  endSignInsOf(db, memberId, keptSignInId);
}

export function setPassword(db: Database, memberId: string, passwordHash: string, keptSignInId?: string): void {
  db.transaction(() => {
    db.run('UPDATE accounts SET password_hash = ? WHERE member_id = ?', passwordHash, memberId);
    shutOut(db, memberId, keptSignInId);
  });
}

/** A deactivated member loses their account and sign-ins in the same transaction. */
export const accountReactions = (db: Database): Reactions => ({
  member(member) {
    if (!member || member.active) return;
    shutOut(db, member.id);
    db.run('DELETE FROM accounts WHERE member_id = ?', member.id);
  },
});
