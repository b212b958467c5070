import { globalAgent } from 'node:http';
import { DAY_MS, HOUR_MS } from '@sunrafter/shared/dates';
import { roles } from '@sunrafter/shared/roles';
import type { Network } from '../../support/device';
import { backUp } from '../support';
import type { Person, World } from './World';

const lost = () => Promise.reject(new Error('Lost'));

/** A network that works, and tells the witness who is calling. */
export const witnessed =
  ({ witness }: World, person: Person): Network =>
  (request, send) => {
    if (request.method === 'post' && !request.url!.startsWith('/auth')) witness.caller = person;
    return send({ signal: undefined, params: request.params });
  };

/** Syncs over a bad network. If a reply stalls, the sync is left hanging while the world moves on. */
export async function syncBadly(world: World, person: Person) {
  const { random, story, stragglers } = world;
  const { device } = person;
  if (person.unstall) return person.unstall();

  let onStall: () => void;
  const stalled = new Promise<void>((resolve) => (onStall = resolve));
  const limit = random.pickItem([undefined, undefined, 2, 5]);
  device.network = async (request, send) => {
    const deliver = () => witnessed(world, person)({ ...request, params: { ...request.params, limit } }, send);
    const fate = random.pickWeightedKey({ arrives: 16, lost: 1, replyLost: 2, doubled: 1, late: 1, stalls: 2 });
    story.push(`${person.name}: ${request.method} ${request.url} ${fate}`);
    if (fate === 'late') stragglers.push(deliver);
    if (fate === 'lost' || fate === 'late') return lost();
    if (fate === 'doubled') await deliver();
    if (fate !== 'stalls') return deliver().then((reply) => (fate === 'replyLost' ? lost() : reply));

    device.network = witnessed(world, person);
    const reply = deliver();
    void reply.then(onStall, onStall);
    await new Promise<void>((release) => {
      person.unstall = () => {
        story.push(`${person.name}: gets the stalled reply`);
        person.unstall = undefined;
        release();
        return syncing;
      };
    });
    return reply;
  };
  const syncing = device.sync();
  await Promise.race([syncing, stalled]);
  device.network = witnessed(world, person);
}

/** Something goes wrong for one person. With `keepsHistory`, nothing happens that may drop their sent changes. */
export async function mishap(world: World, person: Person, keepsHistory: boolean) {
  const { random, server, stragglers } = world;
  const {
    device,
    device: { disk },
  } = person;
  const changeMember = (fields) =>
    person !== world.people[0] &&
    server.services.writer.transact(world.companyId, (tx) => tx.update('member', person.api.member.id, fields));

  const mishaps = {
    killed: () => device.kill(),
    killedAtWrite: () => (device.writesUntilKill = 1 + random.nextInt(6)),
    cacheCorrupt: () =>
      disk.keys('cache').length && disk.values.set(random.pickItem(disk.keys('cache'))!, '{"cursor":'),
    cacheFolderCleared: () => disk.cacheFolder.clear(),
    stragglerArrives: () =>
      stragglers
        .splice(random.nextInt(stragglers.length), 1)[0]?.()
        .catch(() => undefined),
    tokensExpire: () => (world.now += 2 * HOUR_MS),
    wrongClock() {
      world.hasWrongClocks = true;
      device.clockErrorMs = random.pickItem([HOUR_MS, -HOUR_MS, 365 * DAY_MS, -365 * DAY_MS])!;
    },
    storageFull: () => (disk.capacity = Math.max(0, disk.used + 1500 - random.nextInt(6000))),
    storageFreed: () => (disk.capacity = Infinity),
    roleChanged: () => changeMember({ role: random.pickItem(roles) }),
    removed: () => random.nextBoolean(1 / 2) && changeMember({ active: false }),
    async signsOut() {
      device.network = lost;
      person.openForm = undefined;
      await device.account.signOut().catch(() => undefined);
    },
  };
  const rare = Number(!keepsHistory);
  const name = random.pickWeightedKey({
    killed: 2,
    killedAtWrite: 5,
    cacheCorrupt: 1,
    cacheFolderCleared: 1,
    stragglerArrives: 3,
    tokensExpire: 2,
    wrongClock: 1,
    storageFull: 2 * rare,
    storageFreed: 2,
    roleChanged: 3 * rare,
    removed: rare,
    signsOut: rare,
  });
  world.story.push(`${person.name}: ${name}`);
  await mishaps[name]();
}

/** Backs the server up, and returns the function that takes it, and the witness, back to that moment. */
export function planRestore(world: World) {
  const { server, witness } = world;
  const restore = backUp(server);
  const { landed, displaced, told } = witness.log;
  const log = { landed: [...landed], displaced: [...displaced], told: [...told] };
  world.story.push('backup');
  return async () => {
    world.story.push('restore');
    await restore();
    // A kept connection to the old server would fail one call, at a moment that the seed does not decide.
    globalAgent.destroy();
    const displacedSinceBackup = witness.log.displaced.slice(log.displaced.length);
    witness.restoredTexts = new Set(displacedSinceBackup.map(({ text }) => text));
    witness.log = log;
    witness.watch(server.services.db);
    world.hasRestored = true;
  };
}
