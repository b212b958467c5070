import {
  createCompanySchema,
  joinCompanySchema,
  loginSchema,
  refreshSchema,
  type Session,
} from '@sunrafter/shared/accounts/schemas';
import { Refusal } from '@sunrafter/shared/problems';
import { check } from '@sunrafter/shared/validation/check';
import { Router, type Request, type Response } from 'express';
import { bodyFields } from '../http/input';
import type { Services } from '../services';
import { admit, foundCompany, refuseTakenEmail, unlockAccount } from './accounts';
import { redeemCode } from './codes';
import { guardGuesses } from './limits';
import { hashPassword } from './secrets';
import { authenticate, endSignIn, refreshSignIn, startSignIn } from './signIns';

export function signInRoutes(services: Services): Router {
  const { db, writer } = services;
  const [guardSignUp, guardLogin] = [guardGuesses(), guardGuesses()];

  async function createCompany(req: Request, res: Response): Promise<Session> {
    const { companyName, currency, password, ...person } = check(createCompanySchema, bodyFields(req));
    const passwordHash = await guardSignUp(req, res, () => hashPassword(password));
    refuseTakenEmail(db, person.email);
    const { companyId, memberId } = foundCompany(
      services,
      { name: companyName, currency },
      { ...person, passwordHash },
    );
    return startSignIn(services, companyId, memberId);
  }

  async function joinCompany(req: Request, res: Response): Promise<Session> {
    const { inviteCode, password, ...person } = check(joinCompanySchema, bodyFields(req));
    const passwordHash = await guardSignUp(req, res, () => hashPassword(password));
    refuseTakenEmail(db, person.email);
    const { companyId, role } = redeemCode(services, 'invite', person.email, inviteCode);
    const memberId = writer.transact(companyId!, (tx) => admit(db, tx, { ...person, passwordHash }, role!));
    return startSignIn(services, companyId!, memberId);
  }

  return Router()
    .post('/auth/signup', async (req, res) => {
      const { inviteCode, companyName } = bodyFields(req);
      const isJoining = companyName ? Boolean(inviteCode) : inviteCode != null;
      res.status(201).json(await (isJoining ? joinCompany : createCompany)(req, res));
    })
    .post('/auth/login', async (req, res) => {
      const { email, password } = check(loginSchema, bodyFields(req));
      const account = await guardLogin(req, res, () => unlockAccount(db, 'email', email, password));
      if (!account) throw new Refusal('wrong_credentials');
      res.json(startSignIn(services, account.companyId, account.memberId));
    })
    .post('/auth/refresh', (req, res) => {
      res.json(refreshSignIn(services, check(refreshSchema, bodyFields(req)).refreshToken));
    })
    .post('/auth/logout', (req, res) => {
      endSignIn(db, authenticate(services, req).signInId);
      res.status(204).end();
    });
}
