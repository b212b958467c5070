import { fileURLToPath } from 'node:url';
import { languages, type Language } from '@sunrafter/shared/text/languages';
import ts from 'typescript';
import { beforeAll, describe, expect, test } from 'vitest';
import * as features from '../../mobile/src/i18n/texts';

const PLURAL = /_(zero|one|other)$/;
const KEY_START = new RegExp(`^(${Object.keys(features).join('|')})\\.`);

const flatten = (value: unknown, key: string): [string, string][] =>
  typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value as object).flatMap(([name, inner]) => flatten(inner, `${key}.${name}`));

const textsIn = (language: Language) =>
  new Map(Object.entries(features).flatMap(([feature, texts]) => flatten(texts[language], feature)));

const english = textsIn('en');
const definedKeys = new Set([...english.keys()].map((key) => key.replace(PLURAL, '')));

/** Every key that the app's source can ask for. The type checker says which values each hole of a template can take. */
function keysInSource() {
  const folder = fileURLToPath(new URL('../../mobile', import.meta.url));
  const { config } = ts.readConfigFile(`${folder}/tsconfig.json`, ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, folder);
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();
  const keys = new Set<string>();

  /** A hole that may hold any string vouches for no key. */
  function valuesOf(hole: ts.Expression) {
    const given = checker.getTypeAtLocation(hole);
    const type = checker.getBaseConstraintOfType(given) ?? given;
    return (type.isUnion() ? type.types : [type]).flatMap((one) => (one.isLiteral() ? one.value : []));
  }

  function visit(node: ts.Node) {
    if (ts.isStringLiteralLike(node) && KEY_START.test(node.text)) keys.add(node.text);
    if (ts.isTemplateExpression(node) && KEY_START.test(node.head.text)) {
      node.templateSpans
        .reduce(
          (starts, { expression, literal }) =>
            starts.flatMap((start) => valuesOf(expression).map((value) => `${start}${value}${literal.text}`)),
          [node.head.text],
        )
        .forEach((key) => keys.add(key));
    }
    node.forEachChild(visit);
  }

  for (const name of fileNames) visit(program.getSourceFile(name)!);
  return keys;
}

describe('the app’s source', () => {
  let usedKeys: Set<string>;
  beforeAll(() => void (usedKeys = keysInSource()), 180_000);

  test('asks for no text that is missing', () => {
    expect([...usedKeys].filter((key) => !definedKeys.has(key))).toEqual([]);
  });

  test('leaves no text unused', () => {
    expect([...definedKeys].filter((key) => !usedKeys.has(key))).toEqual([]);
  });
});

describe.each(languages)('the texts in %s', (language) => {
  const texts = textsIn(language);
  const keysWhere = (isFaulty: (key: string, text: string) => boolean) =>
    [...texts].filter(([key, text]) => isFaulty(key, text)).map(([key]) => key);

  test('have every key, and none is blank', () => {
    expect([...texts.keys()].sort()).toEqual([...english.keys()].sort());
    expect(keysWhere((_key, text) => !text.trim())).toEqual([]);
  });

  test('have the placeholders of the English ones', () => {
    const placeholders = (text = '') => [...new Set(text.match(/{{\w+}}/g))].sort().join();
    expect(keysWhere((key, text) => placeholders(text) !== placeholders(english.get(key)))).toEqual([]);
    expect(keysWhere((_key, text) => /[{}]/.test(text.replace(/{{\w+}}/g, '')))).toEqual([]);
  });

  test('have both a singular and a plural, or neither', () => {
    const lacks = (key: string, form: string) => !texts.has(key.replace(PLURAL, form));
    expect(keysWhere((key) => lacks(key, '_one') || lacks(key, '_other'))).toEqual([]);
  });
});
