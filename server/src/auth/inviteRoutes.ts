import { randomUUID } from 'node:crypto';
import { inviteSchema, type Invite } from '@sunrafter/shared/accounts/schemas';
import { Refusal } from '@sunrafter/shared/problems';
import type { Actor } from '@sunrafter/shared/roles';
import { check } from '@sunrafter/shared/validation/check';
import { Router, type Request } from 'express';
import { bodyFields, pathId } from '../http/input';
import { messagesFor } from '../mail/messages';
import { CompanyRecords } from '../records/CompanyRecords';
import type { Services } from '../services';
import { refuseTakenEmail } from './accounts';
import { MAX_WRONG_ATTEMPTS, newCode, requireMailer, storeCode } from './codes';
import { limitInviteMails } from './limits';
import { authenticate } from './signIns';

type Invitee = Omit<Invite, 'expiresAt'>;

const inviteOf = ({ id, email, role }: Invitee, expiresAt: number): Invite => ({
  id,
  email,
  role,
  expiresAt: new Date(expiresAt).toISOString(),
});

export function inviteRoutes(services: Services): Router {
  const { db } = services;
  const limitMails = limitInviteMails((req) => adminOf(req).companyId);

  function adminOf(req: Request): Actor {
    const caller = authenticate(services, req);
    if (caller.role !== 'admin') throw new Refusal('forbidden');
    return caller;
  }

  function find(req: Request): Invitee {
    const { companyId } = adminOf(req);
    const invite = db.first<Invitee & { companyId: string }>(
      "SELECT id, email, role, company_id AS companyId FROM codes WHERE id = ? AND purpose = 'invite'",
      pathId(req),
    );
    if (invite?.companyId !== companyId) throw new Refusal(invite ? 'other_company' : 'not_found');
    return invite;
  }

  /** The code is stored only once the mail has left, so a failed resend keeps the earlier code alive. */
  async function send(req: Request, invitee: Invitee): Promise<Invite> {
    const { id, companyId } = adminOf(req);
    const mailer = requireMailer(services);
    refuseTakenEmail(db, invitee.email);
    const records = new CompanyRecords(db, companyId);
    const code = newCode();
    const message = messagesFor(req).invite(
      records.get('member', id)!.name,
      records.get('company', companyId)!.name,
      code,
    );
    await mailer.send({ to: invitee.email, ...message }).catch((error: unknown) => {
      req.log.error(error);
      throw new Refusal('mail_failed');
    });
    // The caller may have been removed, or the company deleted, while the mail was on its way.
    adminOf(req);
    return inviteOf(invitee, storeCode(services, { ...invitee, purpose: 'invite', companyId }, code));
  }

  return Router()
    .post('/auth/invite', ...limitMails, async (req, res) => {
      res.status(201).json(await send(req, { id: randomUUID(), ...check(inviteSchema, bodyFields(req)) }));
    })
    .get('/auth/invites', (req, res) => {
      // A code that was guessed at too often is as dead as an expired one, and is listed as such.
      const rows = db.all<Invitee & { expiresAt: number }>(
        'SELECT id, email, role, iif(wrong_attempts < ?, expires_at, 0) AS expiresAt FROM codes WHERE company_id = ? ORDER BY email',
        MAX_WRONG_ATTEMPTS,
        adminOf(req).companyId,
      );
      res.json({ items: rows.map((row) => inviteOf(row, row.expiresAt)) });
    })
    .post('/auth/invites/:id/resend', ...limitMails, async (req, res) => {
      res.json(await send(req, find(req)));
    })
    .delete('/auth/invites/:id', (req, res) => {
      db.run('DELETE FROM codes WHERE id = ?', find(req).id);
      res.status(204).end();
    });
}
