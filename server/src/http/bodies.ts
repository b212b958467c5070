import { Refusal, type ProblemCode } from '@sunrafter/shared/problems';
import express, { type Request, type RequestHandler } from 'express';

export const hasBody = (req: Request): boolean => req.is('json') !== null;

/** The parsers read an oversized body to its end before they refuse it. One that declares its size need not wait. */
export const refuseDeclaredOver =
  (bytes: number, code: ProblemCode): RequestHandler =>
  ({ headers }, _res, next) =>
    next(Number(headers['content-length']) > bytes ? new Refusal(code) : undefined);

/** Reads a body as JSON whatever its Content-Type says, so that none is silently ignored. */
export const jsonBody = (limit: number): RequestHandler[] => [
  refuseDeclaredOver(limit, 'too_large'),
  express.json({ limit, type: () => true }),
];
