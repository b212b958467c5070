import { parseCursor, syncLimits } from '@sunrafter/shared/sync/wire';
import { invalid } from '@sunrafter/shared/validation/check';
import { Router, type Response } from 'express';
import { authenticate } from '../auth/signIns';
import { queryInteger, queryText } from '../http/input';
import type { Services } from '../services';
import { pull, resumePoint } from './pull';
import { push } from './push';
import { headOf } from './Writer';

export function syncRoutes(services: Services, stopping: AbortSignal): Router {
  const { db, writer } = services;

  /** Resolves at the company's next commit, or when time runs out, the caller hangs up or the server stops. */
  const nextCommit = (companyId: string, seconds: number, res: Response): Promise<void> =>
    new Promise((resolve) => {
      const timer = setTimeout(done, seconds * 1000);
      function done(): void {
        clearTimeout(timer);
        writer.commits.off(companyId, done);
        stopping.removeEventListener('abort', done);
        resolve();
      }
      writer.commits.on(companyId, done);
      stopping.addEventListener('abort', done);
      res.once('close', done);
    });

  return Router()
    .post('/sync', (req, res) => {
      res.json(push(services, authenticate(services, req), req.body, queryText(req, 'epoch')));
    })
    .get('/sync', async (req, res) => {
      const actor = authenticate(services, req);
      const cursorText = queryText(req, 'cursor');
      const cursor = parseCursor(cursorText);
      if (cursorText && !cursor) throw invalid('cursor', 'wrongType');
      const size = queryInteger(req, 'limit', 1, syncLimits.pageRecords) ?? syncLimits.pageRecords;
      const wait = Math.min(queryInteger(req, 'wait', 0, Number.MAX_SAFE_INTEGER) ?? 0, syncLimits.waitSeconds);

      if (wait && !stopping.aborted && resumePoint(db, actor, cursor) === headOf(db, actor.companyId)) {
        await nextCommit(actor.companyId, wait, res);
        if (res.closed) return;
      }
      // The member may have lost their role, or their place, during the wait.
      res.type('json').send(pull(services, authenticate(services, req), cursor, size));
    });
}
