import { matcher, searchKey } from '@sunrafter/shared/text/search';
import { expect, test } from 'vitest';

const people = [
  ['Anke Röder', 'Mühlenweg 14', '+44 7700 900123'],
  ['Álvaro Peña', 'Mühlenweg 3', '07661 555014'],
  ['Łukasz Nowak', 'Lange Straße 2', null],
  ['Søren O’Neill', null, null],
  ['İsmail Işık', 'Am Rebberg 3', '+49 (0)761 555020'],
  ['Eva Mueller', null, null],
] as const;

const find = (query: string) =>
  people.filter(([name, address, phone]) => matcher(query)(searchKey([name, address], phone))).map(([name]) => name);

test.each([
  ['Anke Röder', ['roder', 'RÖDER', 'ro\u0308der', 'roeder', ' röder,  anke ']],
  ['Álvaro Peña', ['alvaro', 'pena']],
  ['Łukasz Nowak', ['lukasz', 'strasse', 'STRAẞE']],
  ['Søren O’Neill', ['soren', "o'neill"]],
  ['İsmail Işık', ['ism', 'isik', 'IŞIK', 'İSMAİL']],
  ['Eva Mueller', ['Müller', 'mu\u0308ller']],
])('finds %s whatever the case, accents and word order', (name, queries) => {
  for (const query of queries) expect(find(query), query).toEqual([name]);
});

test.each([
  ['Anke Röder', ['07700900123', '7700-900', '900123', '0044 7700 900 123', 'anke 900123']],
  ['Álvaro Peña', ['+49 7661 555014', '07661/5550', '\u202d+49\u00a07661\u2011555014\u202c']],
  ['İsmail Işık', ['0761 555020', '+49761555020']],
])('finds %s by phone, however it is written', (name, queries) => {
  for (const query of queries) expect(find(query), query).toEqual([name]);
});

test('a query without digits matches no phone', () => {
  for (const query of ['+', '-', '()', 'nobody']) expect(find(query), query).toEqual([]);
});

test('a house number is not looked for in phone numbers', () => {
  expect(find('Mühlenweg 14')).toEqual(['Anke Röder']);
});

test('a blank query hides nobody', () => {
  expect(find('  ')).toHaveLength(people.length);
});

test('the words of a query may lie in different records', () => {
  const [site, customer] = [searchKey(['Talstraße 120']), searchKey(['Anke Röder'])];
  expect(matcher('röder tal')(site, customer)).toBe(true);
  expect(matcher('röder berg')(site, customer)).toBe(false);
});
