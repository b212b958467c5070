/**
 * The field types that entities, forms and API bodies are built from. They tidy what people type
 * (spaces, letter case, Unicode form) but never turn one JSON type into another.
 */
import Big from 'big.js';
import * as yup from 'yup';
import { isDay } from '../dates';
import type { Issue } from './issues';

/** A yup message that stays a code, so that each side words it in its own language. */
export const issue = (code: Issue['code'], limit?: number) => (): Issue => ({ code, limit });

yup.setLocale({
  mixed: {
    required: issue('required'),
    defined: issue('required'),
    notNull: issue('required'),
    oneOf: issue('notAChoice'),
    notType: ({ type }): Issue => ({ code: type === 'number' ? 'notANumber' : 'wrongType' }),
  },
  string: { min: ({ min }) => issue('tooShort', min)(), max: ({ max }) => issue('tooLong', max)() },
  number: {
    min: ({ min }) => issue('atLeast', min)(),
    max: ({ max }) => issue('atMost', max)(),
    moreThan: ({ more }) => issue('moreThan', more)(),
    lessThan: ({ less }) => issue('lessThan', less)(),
    integer: issue('notWhole'),
  },
  array: { min: ({ min }) => issue('tooFew', min)(), max: ({ max }) => issue('tooMany', max)() },
  tuple: { notType: issue('wrongType') },
});

export const limits = { name: 200, address: 500, notes: 10_000, money: 999_999_999 } as const;

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;
const EMAIL = /^[^@]+@[^@.]+(\.[^@.]+)+$/;
/** These would let one address stand for several, or break out of a mail header. */
const NOT_IN_EMAIL = /[\s\p{Cc}<>()[\],;:"\\]/u;
/** Copying an address from a contact card or web page can bring these along unseen. */
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
/** No language stacks this many accents, and putting them in order takes minutes for a megabyte of them. */
const ACCENT_PILE = /\p{M}{32}/u;
/** NUL and halves of surrogate pairs do not survive UTF-8 storage. */
const UNSTORABLE = /\0|[\ud800-\udbff](?![\udc00-\udfff])|(?:^|[^\ud800-\udbff])[\udc00-\udfff]/;

export const isId = (value: unknown): value is string => typeof value === 'string' && UUID.test(value);

export const isInstant = (value: unknown): value is string =>
  typeof value === 'string' && INSTANT.test(value) && isDay(value.slice(0, 10)) && !Number.isNaN(Date.parse(value));

export const isPlainObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** yup's casts read this setting from the schema that they were made on, so setting it on a copy does nothing. */
const asGiven = <S extends yup.Schema>(fresh: S): S => fresh.withMutation(() => fresh.clone({ coerce: false }));

/** Text exactly as typed. */
export const verbatim = () => asGiven(yup.string());

/** Drops unknown keys up front, because yup takes one named `constructor` or `toString` for a field and throws. */
export const object = <S extends yup.ObjectShape>(shape: S) =>
  yup
    .object(shape)
    .transform((value: unknown, _given, { fields }) =>
      isPlainObject(value)
        ? Object.fromEntries(Object.entries(value).filter(([key]) => Object.hasOwn(fields, key)))
        : value,
    );

function tidied(tidy: (text: string) => string | null, fault: Issue['code'], isValid: (text: string) => boolean) {
  return verbatim()
    .transform((given: unknown) => (typeof given === 'string' && !ACCENT_PILE.test(given) ? tidy(given.trim()) : given))
    .test(fault, issue(fault), (value) => !value || (!ACCENT_PILE.test(value) && isValid(value)));
}

const isStorable = (text: string): boolean => !UNSTORABLE.test(text);
const oneLine = (text: string): string => text.normalize().replace(/\s+/g, ' ');

export const line = (max: number) => tidied(oneLine, 'unreadableText', isStorable).max(max);

/** A line that is `null` when left blank. */
export const optionalLine = (max: number) =>
  tidied((text) => oneLine(text) || null, 'unreadableText', isStorable)
    .max(max)
    .nullable()
    .default(null);

export const paragraphs = (max: number = limits.notes) =>
  tidied((text) => text.normalize().replace(/\r\n?/g, '\n'), 'unreadableText', isStorable).max(max);

export const email = () =>
  tidied(
    (text) => text.normalize().replace(INVISIBLE, '').trim().toLowerCase() || null,
    'notAnEmail',
    (text) => text.length <= 254 && EMAIL.test(text) && !NOT_IN_EMAIL.test(text) && isStorable(text),
  );

export const phone = () => optionalLine(60).test('phone', issue('notAPhone'), (value) => !value || /\d/.test(value));

export const currency = () =>
  tidied(
    (text) => text.toUpperCase(),
    'notACurrency',
    (text) => /^[A-Z]{3}$/.test(text),
  );

export const id = () => tidied((text) => text.toLowerCase() || null, 'notAnId', isId);
export const optionalId = () => id().nullable().default(null);

/** A calendar day as `YYYY-MM-DD`. */
export const day = () => tidied((text) => text || null, 'notADate', isDay);

/** A moment, stored as ISO 8601 in UTC. */
export const instant = () =>
  tidied((text) => (isInstant(text) ? new Date(text).toISOString() : text || null), 'notATime', isInstant);

export const choice = <T extends string>(values: readonly T[]) =>
  asGiven(yup.string<T>())
    .transform((given: unknown) =>
      typeof given === 'string' ? (values.find((v) => v.toLowerCase() === given.trim().toLowerCase()) ?? given) : given,
    )
    .oneOf(values);

export const flag = (initial: boolean) => asGiven(yup.boolean()).default(initial);

export const number = (min: number, max: number) => asGiven(yup.number()).min(min).max(max);

export const positive = (max: number) => number(0, max).moreThan(0);

export const decimal = (min: number, max: number, places: number) =>
  number(min, max).test(
    'places',
    issue('tooPrecise', places),
    (value) => !value || !Number.isFinite(value) || Big(value).round(places).eq(value),
  );

/** A price per unit, which may be finer than a cent. */
export const price = () => decimal(0, limits.money, 4);
export const percent = () => decimal(0, 100, 3);
export const latitude = () => number(-90, 90);
export const longitude = () => number(-180, 180);

const MAX_FAULTY_ITEMS = 10;

/** Checks items as yup would, but gives up on a list of faults: naming a million of them would stall the server. */
function checkItems(item: yup.Schema, items: unknown[], path: string): true | yup.ValidationError {
  const faults: yup.ValidationError[] = [];
  for (let index = 0; index < items.length && faults.length < MAX_FAULTY_ITEMS; index++) {
    const options = { path: `${path}[${index}]`, strict: true, abortEarly: false, disableStackTrace: true };
    try {
      item.validateSync(items[index], options);
    } catch (error) {
      if (!yup.ValidationError.isError(error)) throw error;
      faults.push(error);
    }
  }
  return !faults.length || new yup.ValidationError(faults, items, path, 'items', true);
}

/** An overlong list is cut to one item past the limit, so it is refused without reading the rest. */
export const list = <T>(item: yup.Schema<T>, max: number) =>
  yup
    .array(item)
    .clone({ ...yup.array().spec, recursive: false })
    .transform((value: unknown) => (Array.isArray(value) ? value.slice(0, max + 1) : value))
    .max(max)
    .test('items', (items, { path = '' }) => checkItems(item, items ?? [], path))
    .default(() => []);

export const position = { lat: latitude().nullable().default(null), lng: longitude().nullable().default(null) };

export const site = { siteAddress: line(limits.address).default(''), ...position };
