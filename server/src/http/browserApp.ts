import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import express, { Router } from 'express';
import helmet from 'helmet';

/** Serves the built browser app. Any path without a file ending is one of its screens. */
export function browserApp(folder: string): Router {
  const policy = helmet.contentSecurityPolicy({
    directives: {
      // The page narrows this with a policy of its own, to the hash of the 3D view's script.
      scriptSrc: ["'self'", "'unsafe-inline'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: ["'self'", 'data:'],
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      frameSrc: ["'self'", 'blob:'],
      upgradeInsecureRequests: null,
    },
  });
  return Router()
    .use(policy, (_req, res, next) => {
      res.set('Cache-Control', 'no-cache');
      next();
    })
    .use(express.static(folder))
    .get('/{*screen}', (req, res, next) => {
      if (extname(req.path)) next();
      else if (existsSync(join(folder, 'index.html'))) res.sendFile('index.html', { root: folder });
      else res.status(404).type('text').send('The browser app has not been built. Run "npm run build".');
    });
}
