import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const main = fileURLToPath(new URL('../../server/src/main.ts', import.meta.url));

/** The production server in a process of its own, as `npm start` runs it. Rejects with its output if it does not start. */
export async function startServerProcess(env: Record<string, string>, script = main) {
  const child = spawn(process.execPath, ['--import', 'tsx', script], {
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  });
  const exited = once(child, 'close') as Promise<[code: number | null, signal: string | null]>;
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk: Buffer) => {
        output += chunk;
        const [, address] = /listening on (http:[^"\s]+)/.exec(chunk.toString()) ?? [];
        if (address) resolve(address);
      });
    }
    void exited.then(([code]) => reject(new Error(`The server exited with ${code}: ${output}`)));
  });
  return {
    url,
    pid: child.pid!,
    output: () => output,
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
