import type { TestServer } from '../../support/server';
import { recordsOn } from '../support';
import { mishap, planRestore, syncBadly, witnessed } from './faults';
import { checkBusinessRules, checkDevice, checkNothingLost, checkOwnMovesShow } from './promises';
import { work } from './work';
import { World } from './World';

const STEPS = 90;

async function live(world: World) {
  const { random, people } = world;
  const backupStep = random.nextBoolean(1 / 8) ? random.nextInt(STEPS / 2) : undefined;
  let restore: (() => Promise<void>) | undefined;

  for (let step = 0; step < STEPS; step++) {
    if (step === backupStep) restore = planRestore(world);
    if (step === backupStep! + STEPS / 3) await restore!();
    world.now += 5000;
    const person = random.pickItem(people)!;
    if (!(await world.revive(person))) continue;
    checkOwnMovesShow(world, person, world.look(person));
    const kind = random.pickWeightedKey({ work: 11, sync: 6, mishap: 3 });
    if (kind === 'work') await work(world, person);
    else if (kind === 'sync') await syncBadly(world, person);
    else await mishap(world, person, backupStep !== undefined);
  }
}

/** The faults end. Nobody does anything but open the app. */
async function calmDown(world: World) {
  world.story.push('calm');
  for (const person of world.people) await person.unstall?.();
  for (const straggler of world.stragglers) await straggler().catch(() => undefined);
  for (const person of [...world.people, ...world.people]) {
    Object.assign(person.device, { network: witnessed(world, person), writesUntilKill: Infinity });
    person.device.disk.capacity = Infinity;
    if (world.random.nextBoolean(1 / 2)) person.device.kill();
    for (let tries = 0; tries < 2 && (await world.revive(person)); tries++) {
      await person.device.sync();
      if (person.device.account.engine) break;
    }
  }
}

/** Plays one seeded story of work and faults, and throws if a promise of offline mode was broken. */
export async function simulate(server: TestServer, seed: number) {
  const world = new World(server, seed);
  const [logged, logError] = [[], console.error];
  console.error = (error) => logged.push(error);
  try {
    await world.populate();
    await live(world);
    await calmDown(world);
    if (logged.length) throw logged[0];
    for (const person of world.people) await checkDevice(world, person);
    await checkNothingLost(world);
    const [{ api, device }] = world.people;
    await checkBusinessRules(world, server.signIn(world.companyId, api.member.id), recordsOn(device));
    return world.witness.log;
  } catch (cause) {
    throw Object.assign(new Error(`Seed ${seed}: ${cause.message}`, { cause }), { story: world.story.join('\n') });
  } finally {
    console.error = logError;
  }
}
