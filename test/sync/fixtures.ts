import { test as base, expect } from 'vitest';
import type { Api } from '../support/api';
import { TestDevice } from '../support/device';
import { startServer, type TestServer } from '../support/server';
import { recordsFor, recordsOn } from './support';

interface Fixtures {
  server: TestServer;
  team: ReturnType<TestServer['addTeam']>;
  /** A further device of this member, after its first sync. */
  deviceOf: typeof TestDevice.of;
}

export const test = base.extend<Fixtures>({
  server: async ({}, provide) => {
    const server = await startServer();
    await provide(server);
    await server.close();
  },
  team: ({ server }, provide) => provide(server.addTeam()),
  deviceOf: async ({ server }, provide) => {
    const devices: TestDevice[] = [];
    await provide(async ({ member }, options) => {
      devices.push(await TestDevice.of(server.signIn(member.companyId, member.id), options));
      return devices.at(-1)!;
    });
    for (const device of devices) device.kill();
  },
});

export async function expectInStep(device: TestDevice, api: Api) {
  expect(device.waiting).toEqual([]);
  expect(recordsOn(device)).toEqual(await recordsFor(api, device.state.actor.role));
}
