import { expect } from 'vitest';
import { test } from './fixtures';
import { simulate } from './simulator/simulate';

test.for([1, 11, 21, 31])(
  'the promises hold for ten seeds from %i',
  { timeout: 120_000 },
  async (first, { server }) => {
    const logs = [];
    for (let seed = first; seed < first + 10; seed++) logs.push(await simulate(server, seed));
    expect(logs.flatMap(({ landed }) => landed).length, 'texts applied').toBeGreaterThan(100);
    expect(logs.flatMap(({ told }) => told).length, 'conflicts met').toBeGreaterThan(0);
  },
);
