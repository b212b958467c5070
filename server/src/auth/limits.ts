import { promisify } from 'node:util';
import { MINUTE_MS } from '@sunrafter/shared/dates';
import { Refusal } from '@sunrafter/shared/problems';
import { check } from '@sunrafter/shared/validation/check';
import { email } from '@sunrafter/shared/validation/fields';
import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, rateLimit, type Options } from 'express-rate-limit';
import { bodyFields } from '../http/input';

type KeyOf = (req: Request) => string;

const emailField = email().required();
const emailOf: KeyOf = (req) => check(emailField, bodyFields(req).email, 'email');
const clientOf: KeyOf = (req) => ipKeyGenerator(req.ip ?? '');

/** Allows `limit` calls for each key in 15 minutes. */
const limitCalls = (limit: number, keyGenerator: KeyOf, options?: Partial<Options>): RequestHandler =>
  rateLimit({
    windowMs: 15 * MINUTE_MS,
    limit,
    keyGenerator,
    legacyHeaders: false,
    standardHeaders: true,
    handler: (_req, _res, next) => next(new Refusal('too_many_attempts')),
    ...options,
  });

const limitFailures = (limit: number, keyOf: KeyOf, options?: Partial<Options>): RequestHandler =>
  limitCalls(limit, keyOf, { skipSuccessfulRequests: true, ...options });

/** Runs the slow hashing for a call that may be a guess, and withholds its result once there were too many. */
export type GuessGuard = <T>(req: Request, res: Response, hash: () => Promise<T>) => Promise<T>;

/**
 * The tight limit is for one client on one email, so a stranger cannot cheaply lock its owner out. A call counts as
 * failed until it has succeeded, so that limit comes after the hashing, where right passwords do not pile up.
 */
export function guardGuesses(): GuessGuard {
  const perClient = promisify(limitFailures(300, clientOf));
  const perClientAndEmail = promisify(limitFailures(10, (req) => `${clientOf(req)} ${emailOf(req)}`));
  const perEmail = promisify(limitFailures(100, emailOf));
  return async (req, res, hash) => {
    await perClient(req, res);
    const result = await hash();
    await perClientAndEmail(req, res);
    await perEmail(req, res);
    return result;
  };
}

/** A form that is refused as invalid never gets as far as the password, and is no guess. */
export const limitPasswordChecks = (memberOf: KeyOf): RequestHandler =>
  limitFailures(10, memberOf, { requestWasSuccessful: (_req, res) => res.statusCode <= 400 });

export const limitResetMails = (): RequestHandler[] => [limitCalls(5, emailOf), limitCalls(100, clientOf)];

/** Anyone may found companies, so a limit for each company alone would not stop a spammer. */
export const limitInviteMails = (companyOf: KeyOf): RequestHandler[] => [
  limitCalls(300, companyOf),
  limitCalls(1000, clientOf),
];
