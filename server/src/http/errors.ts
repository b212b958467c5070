import { Refusal } from '@sunrafter/shared/problems';
import type { ErrorRequestHandler } from 'express';

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  // Express and its parsers mark what is the caller's fault with a 4xx status.
  const { status = 500 } = error as { status?: number };
  if (status >= 500) return new Refusal('server_error');
  return new Refusal(status === 413 ? 'too_large' : status === 404 ? 'not_found' : 'malformed');
}

export const answerWithProblem: ErrorRequestHandler = (error, req, res, next) => {
  const refusal = refusalFor(error);
  if (refusal.code === 'server_error') req.log.error(error);
  if (res.headersSent) return next(error);
  res.removeHeader('Content-Disposition');
  res.status(refusal.status).type('json').json({ error: refusal.toProblem() });
};
