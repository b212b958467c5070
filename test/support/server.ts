import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Role } from '@sunrafter/shared/roles';
import { pino } from 'pino';
import { startMailCatcher } from '../../dev/mailCatcher';
import { admit, foundCompany } from '../../server/src/auth/accounts';
import { hashPassword } from '../../server/src/auth/secrets';
import { startSignIn } from '../../server/src/auth/signIns';
import { createServer } from '../../server/src/createServer';
import { Database } from '../../server/src/database';
import { FileFolder } from '../../server/src/files/FileFolder';
import { listen } from '../../server/src/http/listen';
import { smtpMailer, type Mail } from '../../server/src/mail/mailer';
import { dataPaths } from '../../server/src/settings';
import { Api } from './api';

export const PASSWORD = 'correct horse battery';
const passwordHash = await hashPassword(PASSWORD);
const appFolder = fileURLToPath(new URL('../../mobile/dist/web', import.meta.url));

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** The real server on a loopback port, with real SQLite, real SMTP and a clock that tests can move. */
export async function startServer({ onDisk = false } = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'sunrafter-test-'));
  const paths = dataPaths(dataDir);
  const mails: Mail[] = [];
  const catcher = await startMailCatcher((mail) => mails.push(mail));
  const clock = { offsetMs: 0, now: () => Date.now() + clock.offsetMs };
  let people = 0;

  async function launch(port: number, database: string | Buffer = onDisk ? paths.database : ':memory:') {
    const server = createServer({
      db: new Database(database),
      files: new FileFolder(paths.files),
      mailer: smtpMailer(catcher.url, 'test@sunrafter.test'),
      logger: pino({ level: 'error' }),
      clock,
      appFolder,
    });
    return { ...server, listener: await listen(server.app, port, '127.0.0.1') };
  }
  let running = await launch(0);
  const url = `http://127.0.0.1:${running.listener.port}`;

  const newcomer = (name: string) => ({ name, email: `member${++people}@example.com`, passwordHash });
  const signIn = (companyId: string, memberId: string) =>
    new Api(url, startSignIn(running.services, companyId, memberId));

  async function stop() {
    running.stop();
    await running.listener.close(0);
    running.services.db.close();
  }

  /** A new company's Admin, signed in. */
  function addCompany(name = 'Dreisam Solar', adminName = 'Mara Vogt') {
    const { companyId, memberId } = foundCompany(running.services, { name, currency: 'EUR' }, newcomer(adminName));
    return signIn(companyId, memberId);
  }

  function addMember({ member: { companyId } }: Api, role: Role, name: string) {
    const { db, writer } = running.services;
    return signIn(
      companyId,
      writer.transact(companyId, (tx) => admit(db, tx, newcomer(name), role)),
    );
  }

  return {
    url,
    dataDir,
    mails,
    clock,
    addCompany,
    addMember,
    signIn,
    stop,
    /** A caller with no token. */
    stranger: new Api(url),
    get services() {
      return running.services;
    },
    /** A company with one member in each role. */
    addTeam() {
      const admin = addCompany();
      return {
        admin,
        sales: addMember(admin, 'sales', 'Deniz Kaya'),
        installer: addMember(admin, 'project', 'Jonas Brandt'),
      };
    },
    advanceClock(ms: number) {
      clock.offsetMs += ms;
      running.runJobs();
    },
    /** Starts again after `stop`, on the same port: from the database file, or from a serialized database. */
    async resume(database?: Buffer) {
      running = await launch(running.listener.port, database);
    },
    async close() {
      await Promise.all([stop(), catcher.close()]);
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
