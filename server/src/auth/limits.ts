import { MINUTE_MS } from '@sunrafter/shared/dates';
import { Refusal } from '@sunrafter/shared/problems';
import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit, type Options } from 'express-rate-limit';
import { bodyFields } from '../http/input';

const clientOf = (req: Request): string => ipKeyGenerator(req.ip ?? '');

function emailOf(req: Request): string {
  const { email } = bodyFields(req);
  return typeof email === 'string' ? email.trim().normalize().toLowerCase().slice(0, 254) : '';
}

/** Allows `limit` calls for each key in 15 minutes. */
export const limitCalls = (
  limit: number,
  keyGenerator: (req: Request) => string,
  options?: Partial<Options>,
): RequestHandler =>
  rateLimit({
    windowMs: 15 * MINUTE_MS,
    limit,
    keyGenerator,
    legacyHeaders: false,
    standardHeaders: true,
    handler: (_req, _res, next) => next(new Refusal('too_many_attempts')),
    ...options,
  });

const failures = { skipSuccessfulRequests: true };

/** The tight limit is for one client on one email, so a stranger cannot cheaply lock its owner out. */
export const limitGuesses = (): RequestHandler[] => [
  limitCalls(10, (req) => `${clientOf(req)} ${emailOf(req)}`, failures),
  limitCalls(100, emailOf, failures),
  limitCalls(300, clientOf, failures),
];

export const limitPasswordChecks = (memberOf: (req: Request) => string): RequestHandler =>
  limitCalls(10, memberOf, failures);

export const limitResetMails = (): RequestHandler[] => [limitCalls(5, emailOf), limitCalls(100, clientOf)];
