import { randomUUID } from 'node:crypto';
import {
  changePasswordSchema,
  deleteAccountSchema,
  forgotPasswordSchema,
  resetPasswordSchema,
} from '@sunrafter/shared/accounts/schemas';
import { Refusal } from '@sunrafter/shared/problems';
import { fold } from '@sunrafter/shared/text/search';
import { check, invalid } from '@sunrafter/shared/validation/check';
import { Router } from 'express';
import { bodyFields } from '../http/input';
import { messagesFor } from '../mail/messages';
import { CompanyRecords } from '../records/CompanyRecords';
import type { Services } from '../services';
import { deleteCompany, findAccount, setPassword, unlockAccount } from './accounts';
import { newCode, redeemCode, requireMailer, storeCode } from './codes';
import { guardGuesses, limitPasswordChecks, limitResetMails } from './limits';
import { hashPassword } from './secrets';
import { authenticate, startSignIn } from './signIns';

export function accountRoutes(services: Services): Router {
  const { db, writer } = services;
  const guardReset = guardGuesses();
  const limitChecks = limitPasswordChecks((req) => authenticate(services, req).id);

  async function confirmPassword(memberId: string, password: string, field: string): Promise<void> {
    if (!(await unlockAccount(db, 'member_id', memberId, password)))
      throw new Refusal('wrong_password', { [field]: { code: 'mismatch' } });
  }

  return Router()
    .post('/auth/forgot-password', ...limitResetMails(), (req, res) => {
      const { email } = check(forgotPasswordSchema, bodyFields(req));
      const mailer = requireMailer(services);
      // The reply goes first, so that neither it nor its timing tells whether the account exists.
      res.status(204).end();
      if (!findAccount(db, 'email', email)) return;
      const code = newCode();
      storeCode(services, { id: randomUUID(), purpose: 'reset', email, companyId: null, role: null }, code);
      mailer.send({ to: email, ...messagesFor(req).reset(code) }).catch((error: unknown) => req.log.error(error));
    })
    .post('/auth/reset-password', async (req, res) => {
      const { email, code, password } = check(resetPasswordSchema, bodyFields(req));
      const passwordHash = await guardReset(req, res, () => hashPassword(password));
      redeemCode(services, 'reset', email, code);
      const account = findAccount(db, 'email', email);
      if (!account) throw new Refusal('member_removed');
      setPassword(db, account.memberId, passwordHash);
      res.json(startSignIn(services, account.companyId, account.memberId));
    })
    .post('/auth/change-password', limitChecks, async (req, res) => {
      const { id, signInId } = authenticate(services, req);
      const { currentPassword, password } = check(changePasswordSchema, bodyFields(req));
      await confirmPassword(id, currentPassword, 'currentPassword');
      setPassword(db, id, await hashPassword(password), signInId);
      res.status(204).end();
    })
    .post('/auth/delete-account', limitChecks, async (req, res) => {
      const { id, companyId } = authenticate(services, req);
      const { password, companyName } = check(deleteAccountSchema, bodyFields(req));
      await confirmPassword(id, password, 'password');
      const records = new CompanyRecords(db, companyId);
      if (records.where('member', 'companyId', companyId).some((member) => member.active && member.id !== id)) {
        writer.transact(companyId, (tx) => tx.update('member', id, { active: false, email: null }));
      } else {
        if (fold(companyName) !== fold(records.get('company', companyId)!.name))
          throw invalid('companyName', 'mismatch');
        await deleteCompany(services, companyId);
      }
      res.status(204).end();
    });
}
