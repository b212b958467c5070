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

/** A phone number's digits without the zeros that only say how it is dialled. */
const dialledDigits = (phone: string): string => phone.replace(/\(0\)|\D/g, '').replace(/^0+/, '');

const SHORTEST_WHOLE_NUMBER = 6;
const endsInNumber = (digits: string, number: string): boolean =>
  number.length >= SHORTEST_WHOLE_NUMBER && digits.endsWith(number);

/** Whether two numbers reach the same phone, with or without the country code. */
export function isSamePhone(a: string, b: string): boolean {
  const [first, second] = [dialledDigits(a), dialledDigits(b)];
  return Math.abs(first.length - second.length) <= 3 && (endsInNumber(first, second) || endsInNumber(second, first));
}

/** What a record can be found by. Computing it is the slow part, so callers memoize it per record. */
export interface SearchKey {
  text: string;
  phone: string;
}

export function searchKey(texts: (string | null | undefined)[], phone?: string | null): SearchKey {
  const text = texts.join(' ').toLowerCase();
  const spelledOut = text.replace(/[äöü]/g, (letter) => umlauts[letter]!);
  return { text: fold(spelledOut === text ? text : `${text} ${spelledOut}`), phone: phone ? dialledDigits(phone) : '' };
}

/** A test that passes when each word of the query is found in one of the keys. */
export function matcher(query: string): (...keys: SearchKey[]) => boolean {
  const asPhone = (text: string): string => (/^[\d\s+()./-]+$/.test(text) ? dialledDigits(text) : '');
  const inPhone = (digits: string, { phone }: SearchKey): boolean =>
    digits !== '' && (phone.includes(digits) || endsInNumber(digits, phone));
  const wholeNumber = asPhone(query);
  const words = fold(query)
    .split(/[\s,]+/)
    .filter(Boolean)
    .map((text) => ({ text, digits: asPhone(text) }));
  return (...keys) =>
    words.every(({ text, digits }) => keys.some((key) => key.text.includes(text) || inPhone(digits, key))) ||
    keys.some((key) => inPhone(wholeNumber, key));
}
