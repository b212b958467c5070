/** `npm run simulate -- <first seed> [last seed]`. A single seed that fails also prints its story. */
import { startServer } from '../../support/server';
import { simulate } from './simulate';

const SEEDS_PER_SERVER = 20;
const [first = 1, last = first] = process.argv.slice(2).map(Number);

let failed = 0;
for (let start = first; start <= last; start += SEEDS_PER_SERVER) {
  const server = await startServer();
  for (let seed = start; seed <= Math.min(last, start + SEEDS_PER_SERVER - 1); seed++) {
    await simulate(server, seed).catch(({ message, story, cause }) => {
      failed++;
      console.log(...(first === last ? [story, cause] : [message.split('\n')[0]]));
    });
  }
  await server.close();
}
console.log(`${last - first + 1 - failed} passed, ${failed} failed`);
process.exitCode = Number(failed > 0);
