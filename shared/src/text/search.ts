const plainLetters: Record<string, string> = {
  ß: 'ss',
  ł: 'l',
  ø: 'o',
  ı: 'i',
  đ: 'd',
  ð: 'd',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  '’': "'",
};
const umlauts: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };

/** Text without case or accents, so that `RÖDER`, `röder` and `roder` are one word. */
export function fold(text: string): string {
  const lower = text.toLowerCase();
  if (!/[^ -~]/.test(lower)) return lower;
  return lower.normalize('NFKD').replace(/[\u0300-\u036f]|[ßłøıđðæœþς’]/g, (letter) => plainLetters[letter] ?? '');
}

/** Folded, with umlauts written as on a keyboard that has none: `Röder` as `roeder`. */
const spellOut = (text: string): string =>
  fold(text.toLowerCase().replace(/[äöü]|[aou]\u0308/g, (letter) => umlauts[letter.normalize()]!));

/** A phone number's digits without the zeros that only say how it is dialled. */
export const dialledDigits = (phone: string): string => phone.replace(/\(0\)|\D/g, '').replace(/^0+/, '');

const SHORTEST_WHOLE_NUMBER = 6;
const LONGEST_COUNTRY_CODE = 3;
const LONGEST_HOUSE_NUMBER = 3;

const endsInNumber = (digits: string, number: string): boolean =>
  number.length >= SHORTEST_WHOLE_NUMBER && digits.endsWith(number);

/** Whether two `dialledDigits` reach the same phone, with or without the country code. */
export const isSameNumber = (a: string, b: string): boolean =>
  Math.abs(a.length - b.length) <= LONGEST_COUNTRY_CODE && (endsInNumber(a, b) || endsInNumber(b, a));

/** What a record can be found by. Computing it is the slow part, so callers memoize it per record. */
export interface SearchKey {
  text: string;
  phone: string;
}

export function searchKey(texts: (string | null | undefined)[], phone?: string | null): SearchKey {
  const text = texts.join(' ');
  return {
    text: /[äöü]|\u0308/i.test(text) ? `${fold(text)} ${spellOut(text)}` : fold(text),
    phone: phone ? dialledDigits(phone) : '',
  };
}

/** Also takes the dashes and invisible direction marks that come with a number copied from a phone's contacts. */
const WRITTEN_AS_PHONE = /^[\d\s+()./\u200e-\u2015\u202a-\u202e-]+$/;

const asPhone = (text: string): string => (WRITTEN_AS_PHONE.test(text) ? dialledDigits(text) : '');

const inPhone = (digits: string, { phone }: SearchKey): boolean =>
  digits !== '' && (phone.includes(digits) || endsInNumber(digits, phone));

/** A test that passes when each word of the query is found in one of the keys. */
export function matcher(query: string): (...keys: SearchKey[]) => boolean {
  const wholeNumber = asPhone(query);
  const words = query
    .split(/[\s,]+/)
    .filter(Boolean)
    .map((word) => {
      const spellings = [...new Set([fold(word), spellOut(word)])];
      const digits = word.length > LONGEST_HOUSE_NUMBER ? asPhone(word) : '';
      return (key: SearchKey) => spellings.some((spelling) => key.text.includes(spelling)) || inPhone(digits, key);
    });
  return (...keys) => words.every((isIn) => keys.some(isIn)) || keys.some((key) => inPhone(wholeNumber, key));
}
