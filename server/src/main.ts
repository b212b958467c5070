import { isIPv6 } from 'node:net';
import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import { createServer } from './createServer';
import { Database } from './database';
import { lockDataDir } from './dataLock';
import { FileFolder } from './files/FileFolder';
import { listen } from './http/listen';
import { smtpMailer } from './mail/mailer';
import { dataPaths, readSettings } from './settings';

async function main(): Promise<void> {
  const { port, host, dataDir, mail, proxies } = readSettings(process.env);
  const unlock = lockDataDir(dataDir);
  const paths = dataPaths(dataDir);
  const db = new Database(paths.database);
  const logger = pino();
  const server = createServer({
    db,
    logger,
    proxies,
    clock: Date,
    files: new FileFolder(paths.files),
    mailer: mail && smtpMailer(mail.url, mail.from),
    appFolder: fileURLToPath(new URL('../../mobile/dist/web', import.meta.url)),
  });
  const listener = await listen(server.app, port, host).catch(({ message }: Error) => {
    throw new Error(`HOST (${host}) and PORT (${port}) cannot be used: ${message}`);
  });

  async function shutDown(): Promise<void> {
    server.stop();
    await listener.close();
    db.close();
    unlock();
  }
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (closing ??= shutDown()));
  logger.info(`Sunrafter is listening on http://${isIPv6(host) ? `[${host}]` : host}:${listener.port}`);
}

main().catch((error: Error) => {
  console.error(`Sunrafter could not start: ${error.message}`);
  process.exit(1);
});
