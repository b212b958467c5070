import { entities, entityNames } from '@sunrafter/shared/entities';
import { can } from '@sunrafter/shared/entities/access';
import { startNewEpoch } from '../../server/src/records/epoch';
import type { Api } from '../support/api';
import type { TestDevice } from '../support/device';
import type { TestServer } from '../support/server';

const byId = (records: readonly { id: string }[]) => Object.fromEntries(records.map((record) => [record.id, record]));

/** All that a device shows. */
export const recordsOn = (device: TestDevice) =>
  Object.fromEntries(entityNames.map((entity) => [entity, byId(device.view.table(entity).all())]));

/** All that the member may see, by way of REST and so without the sync code. */
export async function recordsFor(api: Api, role = api.member.role) {
  const lists = entityNames.map(async (entity) => {
    const { path, derived = [] } = entities[entity];
    const records = can({ ...api.member, role }, 'read', entity) ? await api.list(`/${path}`) : [];
    for (const record of records) for (const field of derived) delete record[field];
    return [entity, byId(records)];
  });
  return Object.fromEntries(await Promise.all(lists));
}

/** Takes a backup, and returns the function that restores it. */
export function backUp(server: TestServer) {
  const backup = server.services.db.sqlite.serialize();
  return async () => {
    await server.stop();
    await server.resume(backup);
    startNewEpoch(server.services.db);
  };
}
