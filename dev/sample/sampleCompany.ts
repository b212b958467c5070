import { DAY_MS } from '@sunrafter/shared/dates';
import type { Actor, Role } from '@sunrafter/shared/roles';
import { admit, findAccount, foundCompany } from '../../server/src/auth/accounts';
import { hashPassword } from '../../server/src/auth/secrets';
import { noticeStaleRequests } from '../../server/src/notifications/staleRequests';
import { Writer } from '../../server/src/records/Writer';
import type { Services } from '../../server/src/services';
import { authorOf } from './author';
import { addFiles } from './files';
import { logins, SAMPLE_PASSWORD } from './logins';
import { addOffice, OPENING_DAY } from './office';
import { addProject } from './projects';
import { addSale, jobFor } from './sales';
import { stories } from './stories';
import { Timeline, type Colleague } from './timeline';

function addTeam(services: Services, passwordHash: string): Record<Colleague, Actor> {
  const foundedAt = services.clock.now() + (OPENING_DAY - 1) * DAY_MS;
  const writer = new Writer(services.db, { now: () => foundedAt }, {});
  const company = { name: 'Dreisam Solar GmbH', currency: 'EUR' };
  const { companyId, memberId } = foundCompany({ ...services, writer }, company, { ...logins.admin, passwordHash });
  return writer.transact(companyId, (tx) => {
    const hire = (role: Role, person = logins[role]): Actor => ({
      id: admit(services.db, tx, { ...person, passwordHash }, role),
      companyId,
      role,
    });
    return {
      mara: { id: memberId, companyId, role: 'admin' },
      deniz: hire('sales'),
      lea: hire('sales', { name: 'Lea Sommer', email: 'lea@sunrafter.test' }),
      jonas: hire('project'),
      tomasz: hire('project', { name: 'Tomasz Wójcik', email: 'tomasz@sunrafter.test' }),
      amira: hire('project', { name: 'Amira Saleh', email: 'amira@sunrafter.test' }),
    };
  });
}

/** Adds the sample company, unless the database has it already. */
export async function addSampleCompany(services: Services): Promise<void> {
  const { db, files, writer } = services;
  if (findAccount(db, 'email', logins.admin.email)) return;
  const timeline = new Timeline(services, addTeam(services, await hashPassword(SAMPLE_PASSWORD)));
  const items = addOffice(timeline);
  const jobs = stories.map(jobFor);
  for (const job of jobs) {
    addSale(timeline, job, items);
    addProject(timeline, job, items);
  }
  addFiles(timeline, files, jobs);
  db.transaction(() => timeline.play());

  const { companyId } = timeline.team.mara;
  const readUpTo = timeline.moment(-5, 0);
  writer.transact(companyId, (tx) => {
    for (const actor of Object.values(timeline.team)) {
      const reader = authorOf((work) => work(tx), { actor });
      for (const { id, createdAt } of tx.where('notification', 'memberId', actor.id)) {
        if (createdAt < readUpTo) reader.update('notification', id, { read: true });
      }
    }
  });
  noticeStaleRequests(services);
}
