import { roles } from '@sunrafter/shared/roles';
import type { Api } from '../../support/api';
import { TestDevice } from '../../support/device';
import type { TestServer } from '../../support/server';
import { recordsOn } from '../support';
import { SeededRandom } from '../../support/SeededRandom';
import { textsIn, Witness } from './Witness';

export const UNIT_COST = 7331.17;

export interface Person {
  name: string;
  api: Api;
  device: TestDevice;
  /** When each text first showed on their screen. */
  firstSeen: Map<string, number>;
  /** When they last deleted or removed something. */
  lastRemovalAt: number;
  /** The texts of refusals that they have read and dismissed. */
  dismissed: Set<string>;
  /** Finishes a form that they opened earlier. */
  openForm?(): Promise<unknown>;
  /** Lets a stalled sync go on, and waits for it to end. */
  unstall?(): Promise<void>;
}

/** One company, its people and their devices, on a clock that moves only when told to. */
export class World {
  readonly random: SeededRandom;
  readonly witness = new Witness();
  readonly people: Person[] = [];
  readonly story: string[] = [];
  /** Requests that their sender gave up on, and that may still arrive. */
  readonly stragglers: (() => Promise<unknown>)[] = [];
  readonly moves: { text: string; delta: number }[] = [];
  readonly ticks: { taskId: string; itemId: string; author: Person }[] = [];
  readonly sends: { quoteId: string; printed: object }[] = [];
  now = Date.parse('2027-03-01T08:00:00Z');
  hasWrongClocks = false;
  hasRestored = false;
  companyId!: string;
  itemId!: string;

  constructor(
    readonly server: TestServer,
    seed: number,
  ) {
    this.random = new SeededRandom(seed);
  }

  async populate() {
    const { server, random } = this;
    server.clock.now = () => this.now;
    this.witness.watch(server.services.db);
    const admin = server.addCompany();
    this.companyId = admin.member.companyId;
    this.itemId = (await admin.post('/stock-items', { id: random.nextUuid(), name: 'Rail', unitCost: UNIT_COST })).id;
    const others = (['sales', 'project', random.pickItem(roles)!, random.pickItem(roles)!] as const).slice(
      0,
      2 + random.nextInt(3),
    );
    for (const api of [
      admin,
      ...others.map((role, index) => server.addMember(admin, role, `Colleague ${index + 1}`)),
    ]) {
      const device = await TestDevice.of(api, { now: () => this.now, newId: random.nextUuid });
      this.people.push({
        name: api.member.name,
        api,
        device,
        firstSeen: new Map(),
        lastRemovalAt: 0,
        dismissed: new Set(),
      });
    }
  }

  look({ device, firstSeen }: Person) {
    const shown = textsIn({ ...recordsOn(device), replacedEdit: null, notification: null });
    for (const text of shown) if (!firstSeen.has(text)) firstSeen.set(text, this.now);
    return shown;
  }

  /** Brings a killed app back, and signs its owner in again unless they were removed. */
  async revive(person: Person) {
    const { device, api } = person;
    if (device.isDead) {
      person.openForm = undefined;
      await device.start();
    }
    if (!device.account.engine && this.memberOf(person).active)
      await device.signIn(this.server.signIn(this.companyId, api.member.id)).catch(() => undefined);
    return Boolean(device.account.engine) && !device.isDead;
  }

  memberOf({ api }: Person) {
    return this.server.services.db.first<{ role: (typeof roles)[number]; active: number }>(
      'SELECT role, active FROM members WHERE id = ?',
      api.member.id,
    )!;
  }
}
