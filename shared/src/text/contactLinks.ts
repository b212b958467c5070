/** No telephone number is longer (ITU-T E.164). */
const MOST_DIGITS = 15;

const digitsOf = (text: string): string => text.replace(/\D/g, '');

/**
 * A link that dials the first number in a phone field, which may also hold a remark, an extension or
 * a second number. It never carries `*` or `#`, so a stored text cannot run a carrier's service code.
 */
export function telUrl(phone: string): string {
  const [, plus = '', written = '', rest = ''] = /(?:(\+)[\s(]*)?(\d[^a-z,;]*)(.*)/i.exec(phone) ?? [];
  const isInternational = Boolean(plus) || written.startsWith('00');
  const number = isInternational ? written.replace('(0)', '') : written;
  const first = digitsOf(number).length > MOST_DIGITS ? number.split(/\/\s*[0+(]|\+/)[0]! : number;
  const extension = /^,?\s*(?:x|ext|extension|dw|durchwahl)[\s.:-]*(\d+)/i.exec(rest)?.[1];
  return `tel:${plus}${digitsOf(first)}${extension ? `,${extension}` : ''}`;
}

/** Encoded, so that an address cannot add a recipient, subject or body. */
export const mailUrl = (email: string): string => `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;

/** What to hand a maps app, encoded. A pin beats an address, which rarely leads to the barn itself. */
export function destinationOf(address: string | null, { lat, lng }: Record<'lat' | 'lng', number | null>): string {
  return lat === null || lng === null ? encodeURIComponent(address ?? '') : `${lat.toFixed(6)},${lng.toFixed(6)}`;
}
