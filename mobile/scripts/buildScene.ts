import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const sceneDirectory = fileURLToPath(new URL('../src/scene', import.meta.url));

/** Bundles the 3D page into one string that the app imports. Returns its script's hash, as a content policy names it. */
export async function buildScene(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(sceneDirectory, 'main.ts')],
    bundle: true,
    minify: true,
    write: false,
    target: 'es2020',
  });
  const script = outputFiles[0]!.text;
  const hash = `'sha256-${createHash('sha256').update(script).digest('base64')}'`;
  const page = `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; script-src ${hash}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>html, body { height: 100%; margin: 0; overflow: hidden } canvas { display: block }</style>
<canvas></canvas>
<script>${script}</script>`;
  await writeFile(join(sceneDirectory, 'page.generated.js'), `export const scenePage = ${JSON.stringify(page)};\n`);
  return hash;
}
