import { setMaxListeners } from 'node:events';
import { MINUTE_MS } from '@sunrafter/shared/dates';
import { Refusal } from '@sunrafter/shared/problems';
import { SERVER_TIME_HEADER, syncLimits } from '@sunrafter/shared/sync/wire';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { accountRoutes } from './auth/accountRoutes';
import { accountReactions } from './auth/accounts';
import { forgetExpiredCodes } from './auth/codes';
import { inviteRoutes } from './auth/inviteRoutes';
import { signInRoutes } from './auth/signInRoutes';
import { authenticate, forgetExpiredTokens } from './auth/signIns';
import { fileReactions, fileRoutes } from './files/fileRoutes';
import { geocodeRoutes } from './geocode/geocodeRoutes';
import { hasBody, jsonBody } from './http/bodies';
import { browserApp } from './http/browserApp';
import { compressReplies } from './http/compression';
import { answerWithProblem } from './http/errors';
import { notificationReactions } from './notifications/reactions';
import { noticeStaleRequests } from './notifications/staleRequests';
import { restRoutes } from './records/restRoutes';
import { syncRoutes } from './records/syncRoutes';
import { Writer } from './records/Writer';
import type { Dependencies, Services } from './services';

export interface ServerOptions extends Dependencies {
  /** The built browser app, to serve under `/app/`. */
  appFolder?: string;
  /** How many proxies stand in front, each adding to `X-Forwarded-For`. */
  proxies?: number;
}

export interface Server {
  app: Express;
  services: Services;
  /** Does what is due by the clock. It runs at start and every minute. */
  runJobs(): void;
  /** Ends the jobs and answers every waiting pull. */
  stop(): void;
}

const ACCOUNT_BODY_BYTES = 16 * 1024;

export function createServer({ appFolder, proxies = 0, ...dependencies }: ServerOptions): Server {
  const { db, clock, logger } = dependencies;
  const reactions = { ...accountReactions(db), ...fileReactions(dependencies), ...notificationReactions(db) };
  const services: Services = { ...dependencies, writer: new Writer(db, clock, reactions) };
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);

  const app = express().set('trust proxy', proxies).set('etag', false);
  app.use(
    // Headers, queries and bodies hold tokens and personal details, so none is logged.
    pinoHttp({
      logger,
      serializers: {
        req: ({ method, url }: { method: string; url: string }) => ({ method, path: url.split('?')[0] }),
        res: ({ statusCode }: { statusCode: number }) => ({ statusCode }),
      },
    }),
    helmet(),
    compressReplies,
    (_req, res, next) => {
      res.set({ [SERVER_TIME_HEADER]: String(clock.now()), 'Cache-Control': 'no-store' });
      next();
    },
  );
  app.get('/health', (_req, res) => void res.json({ ok: true }));
  if (appFolder) app.get('/', (_req, res) => res.redirect('/app/')).use('/app', browserApp(appFolder));
  app.use('/auth', jsonBody(ACCOUNT_BODY_BYTES));
  app.use(signInRoutes(services), accountRoutes(services), inviteRoutes(services), fileRoutes(services));
  // Only a member gets to have megabytes parsed.
  app.use((req, _res, next) => {
    if (hasBody(req)) authenticate(services, req);
    next();
  });
  app.use(jsonBody(syncLimits.bodyBytes));
  app.use(syncRoutes(services, stopping.signal), geocodeRoutes(services), restRoutes(services));
  app.use((_req, _res, next) => next(new Refusal('not_found')));
  app.use(answerWithProblem);

  function runJobs(): void {
    for (const job of [noticeStaleRequests, forgetExpiredCodes, forgetExpiredTokens]) {
      try {
        job(services);
      } catch (error) {
        logger.error(error);
      }
    }
  }
  runJobs();
  const jobs = setInterval(runJobs, MINUTE_MS).unref();

  return {
    app,
    services,
    runJobs,
    stop() {
      clearInterval(jobs);
      stopping.abort();
    },
  };
}
