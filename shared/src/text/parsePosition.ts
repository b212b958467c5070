import type { Position } from '../solar/ground';

export type PositionProblem = 'unreadable' | 'outOfRange' | 'linkWithoutPosition';

/** Maps end here, and so do roofs. */
const MAX_LATITUDE = 85;
const MAX_LENGTH = 4000;

/** Where maps put a position in their links. A dropped pin comes before the middle of the view. */
const LINK_FORMS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)(?!.*!3d)/,
  /[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  /(?:[?&](?:q|query|ll|coordinate|destination|daddr)=(?:loc:)?|\/(?:place|search)\/)(-?[\d.]+),[+ ]*(-?[\d.]+)/,
  /(?:@|^geo:)(-?[\d.]+),(-?[\d.]+)/,
  /#map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/,
  /[?&]cp=(-?[\d.]+)(?:~|%7e)(-?[\d.]+)/,
];

/** A number with its mark of degrees, minutes or seconds, or a compass letter. O is the German east. */
const TOKEN = /[+-]?\d+(?:\.\d+)?(?: ?[°'"])?|[nsewo]/g;

const isLetter = (token: string): boolean => /[a-z]/.test(token);

/** The index of the second angle's first token. */
function splitOf(tokens: string[]): number {
  const letters = tokens.flatMap((token, index) => (isLetter(token) ? index : []));
  if (letters.length === 2) return letters[0] === 0 ? letters[1]! : letters[0]! + 1;
  if (letters.length) return 0;
  if (tokens.length === 2) return 1;
  return Math.max(
    0,
    tokens.findIndex((token, index) => index > 0 && token.endsWith('°')),
  );
}

function readAngle(tokens: string[]): { degrees: number; axis?: keyof Position } {
  const letter = tokens.find(isLetter) ?? '';
  const parts = tokens.filter((token) => !isLetter(token));
  const [whole = NaN, minutes = 0, seconds = 0] = parts.map((part) => Math.abs(parseFloat(part)));
  const hasMinus = parts[0]?.startsWith('-');
  const isWellFormed =
    /^[+-]?(\d+ ?°?\|(\d+ ?'?\|[\d.]+ ?"?|[\d.]+ ?'?)|[\d.]+ ?°?)$/.test(parts.join('|')) &&
    minutes < 60 &&
    seconds <= 60 &&
    !(hasMinus && /[neo]/.test(letter));
  return {
    degrees: isWellFormed ? (hasMinus || /[sw]/.test(letter) ? -1 : 1) * (whole + minutes / 60 + seconds / 3600) : NaN,
    axis: letter ? (/[ns]/.test(letter) ? 'lat' : 'lng') : undefined,
  };
}

function readAngles(text: string): Position | undefined {
  const tidy = text
    .replace(/^lat[a-z]*[:=]?(.*)\bl(?:on|ng)[a-z]*[:=]?/, '$1 ')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"');
  // In `47,7,85` either comma could be the decimal one.
  if (/^\D*\d+,\d+,\d+\D*$/.test(tidy)) return undefined;
  const pointed = tidy.includes('.') ? tidy : tidy.replace(/(\d+),(\d+)/g, '$1.$2');
  if (/[^\s,;/()[\]]/.test(pointed.replace(TOKEN, ''))) return undefined;

  const tokens = pointed.match(TOKEN) ?? [];
  const split = splitOf(tokens);
  const [first, second] = [readAngle(tokens.slice(0, split)), readAngle(tokens.slice(split))];
  if (first.axis && first.axis === second.axis) return undefined;
  const [lat, lng] = first.axis === 'lng' ? [second, first] : [first, second];
  return { lat: lat.degrees, lng: lng.degrees };
}

function readLink(link: string): Position | undefined {
  const plain = link.replace(/%2c/g, ',').replace(/%20|%2b/g, ' ');
  const found = LINK_FORMS.map((form) => form.exec(plain)).find(Boolean);
  return found ? { lat: Number(found[1]), lng: Number(found[2]) } : undefined;
}

/** Reads coordinates as people paste them: `47.99, 7.85`, `47,99 7,85`, `47°59'45"N 7°51'08"E`, or a link to a map. */
export function parsePosition(typed: string): Position | PositionProblem {
  if (typed.length > MAX_LENGTH) return 'unreadable';
  const text = typed.trim().toLowerCase().replace(/\s+/g, ' ');
  const isLink = /^geo:|[a-z]\.[a-z]+\//.test(text);
  const position = isLink ? readLink(text) : readAngles(text);
  if (!position || Number.isNaN(position.lat + position.lng)) return isLink ? 'linkWithoutPosition' : 'unreadable';
  return Math.abs(position.lat) > MAX_LATITUDE || Math.abs(position.lng) > 180 ? 'outOfRange' : position;
}
