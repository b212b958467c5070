import type { Fields } from '@sunrafter/shared/sync/wire';
import { check, invalid } from '@sunrafter/shared/validation/check';
import { isPlainObject, limits, line, number } from '@sunrafter/shared/validation/fields';
import type { Request } from 'express';

const queryValue = line(limits.address);

export const queryText = (req: Request, name: string): string | undefined =>
  check(queryValue, req.query[name], name) || undefined;

export function queryInteger(req: Request, name: string, min: number, max: number): number | undefined {
  const text = queryText(req, name);
  return text === undefined ? undefined : check(number(min, max).integer(), Number(text), name);
}

export const pathId = (req: Request): string => String(req.params.id).toLowerCase();

export function bodyFields({ body = {} }: Request): Fields {
  if (!isPlainObject(body)) throw invalid('body', 'wrongType');
  return body;
}
