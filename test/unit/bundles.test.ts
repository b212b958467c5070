import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { logins, SAMPLE_PASSWORD } from '../../dev/sample/logins';

function textOf(folder: string, ending: RegExp) {
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter(
    (file) => ending.test(file) && !file.includes('node_modules/'),
  );
  return files.map((file) => readFileSync(join(folder, file), 'utf8')).join('\n');
}

/** Minifying keeps strings, so a long one that only development code has would give that code away. */
const shipped = ['mobile/src', 'shared/src'].map((folder) => textOf(folder, /\.tsx?$/)).join('\n');
const devCode = textOf('dev', /\.tsx?$/).replace(/^import .*$|^} from .*$/gm, '');
const devStrings = [...devCode.matchAll(/'([\w @./?=-]{18,})'/g)]
  .map(([, text]) => text)
  .filter((text) => !shipped.includes(text));
const giveaways = [
  SAMPLE_PASSWORD,
  ...Object.values(logins).map(({ email }) => email),
  'DEV_SERVER_PORT',
  "url:'/notifications",
  ...devStrings,
];

test.for(['web/_expo/static/js/web', 'phone/_expo/static/js/ios', 'phone/_expo/static/js/android'])(
  'the bundle in %s holds nothing from dev/',
  (folder) => {
    const bundle = textOf(join('mobile/dist', folder), /\.js$/).replaceAll('"', "'");
    expect(bundle.includes("url:'/auth/refresh")).toBe(true);
    expect(devStrings.length).toBeGreaterThan(20);
    expect(giveaways.filter((text) => bundle.includes(text))).toEqual([]);
  },
);
