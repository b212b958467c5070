import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { generateSW } from 'workbox-build';
import { buildScene } from './buildScene';
import { spawnExpo } from './expo';

const project = fileURLToPath(new URL('..', import.meta.url));
const web = join(project, 'dist', 'web');

async function exportBundles(outputDirectory: string, platforms: string[], ...options: string[]): Promise<void> {
  const args = [
    'export',
    '--output-dir',
    outputDirectory,
    // Metro's default is a single worker on two cores.
    '--max-workers',
    String(availableParallelism()),
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...options,
  ];
  const [code] = (await once(spawnExpo(project, args), 'exit')) as [number | null];
  if (code !== 0) throw new Error(`The export for ${platforms.join(' and ')} failed.`);
}

/** The 3D page's frame inherits the app's content policy, so that policy has to name the page's script. */
async function allowScript(hash: string): Promise<void> {
  const file = join(web, 'index.html');
  const [page, policy] = [await readFile(file, 'utf8'), "script-src 'self'"];
  if (!page.includes(policy)) throw new Error(`${file} has no ${policy} to add the 3D page's script to.`);
  await writeFile(file, page.replace(policy, `${policy} ${hash}`));
}

/** A new release waits until the old one's tabs have closed, so that no tab ever mixes the files of two. */
const writeServiceWorker = (): Promise<unknown> =>
  generateSW({
    globDirectory: web,
    globPatterns: ['**/*.{html,js,css,json,ttf,png,ico}'],
    globIgnores: [],
    swDest: join(web, 'worker.js'),
    navigateFallback: 'index.html',
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });

async function build(): Promise<void> {
  const sceneHash = await buildScene();
  await exportBundles(web, ['web']);
  await allowScript(sceneHash);
  await writeServiceWorker();
  await exportBundles(join(project, 'dist', 'phone'), ['ios', 'android'], '--no-bytecode');
}

await build();
