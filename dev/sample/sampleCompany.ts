import { admit, findAccount, foundCompany } from '../../server/src/auth/accounts';
import { hashPassword } from '../../server/src/auth/secrets';
import type { Services } from '../../server/src/services';
import { logins, SAMPLE_PASSWORD } from './logins';

/** Adds the sample company, unless the database has it already. */
export async function addSampleCompany(services: Services): Promise<void> {
  const { db, writer } = services;
  if (findAccount(db, 'email', logins.admin.email)) return;
  const passwordHash = await hashPassword(SAMPLE_PASSWORD);
  const { companyId } = foundCompany(
    services,
    { name: 'Dreisam Solar GmbH', currency: 'EUR' },
    { ...logins.admin, passwordHash },
  );
  writer.transact(companyId, (tx) => {
    for (const role of ['sales', 'project'] as const) admit(db, tx, { ...logins[role], passwordHash }, role);
  });
}
