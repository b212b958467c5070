import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { readSettings } from '../settings';
import { backUp } from './backUp';
import { restore, type RestoreSummary } from './restore';

const USAGE = 'Usage: npm run backup -- <folder>\n       npm run restore -- <folder> [--replace]';

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { replace: { type: 'boolean', default: false } },
  });
  const [command, given, ...rest] = positionals;
  const isRestore = command === 'restore';
  if (!given || rest.length || !(isRestore || (command === 'backup' && !values.replace))) throw new Error(USAGE);
  // npm runs a script in the project's root, and says here where the command was typed.
  const folder = resolve(process.env.INIT_CWD ?? '', given);
  const { dataDir } = readSettings({ DATA_DIR: process.env.DATA_DIR });

  const { copied, missing, setAside }: RestoreSummary = isRestore
    ? await restore(folder, dataDir, values.replace)
    : await backUp(dataDir, folder);
  const [verb, from, to] = isRestore ? ['Restored', folder, dataDir] : ['Backed up', dataDir, folder];
  console.info(`${verb} the database and ${copied} ${copied === 1 ? 'file' : 'files'} from ${from} to ${to}.`);
  if (setAside) console.info(`The earlier data is in ${setAside}. Delete it once you no longer need it.`);
  if (missing.length) throw new Error(`These files have a record, but were not in ${from}:\n${missing.join('\n')}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
