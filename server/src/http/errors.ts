import { finished } from 'node:stream';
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
  const body = Buffer.from(JSON.stringify({ error: refusal.toProblem() }));
  res.status(refusal.status).type('json').set('Content-Length', String(body.length)).write(body);
  // Closing the connection on a caller who is still sending would give them a broken pipe in place of the answer.
  finished(req.resume(), () => res.end());
};
