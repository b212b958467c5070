import { ValidationError, type AnySchema, type InferType } from 'yup';
import { Refusal } from '../problems';
import type { Issue, Issues } from './issues';

/** Lists a failed validation's first issue for each field. */
export function issuesOf(error: unknown, root = ''): Issues {
  if (!ValidationError.isError(error)) throw error;
  const issues: Issues = {};
  for (const { path = '', errors } of error.inner.length ? error.inner : [error]) {
    const field = root && path && !path.startsWith('[') ? `${root}.${path}` : root + path;
    const message = errors[0] as Issue | string;
    issues[field || 'body'] ??= typeof message === 'string' ? { code: 'wrongType' } : message;
  }
  return issues;
}

/** Returns the tidied value, or throws an `invalid` refusal that names each field at fault. */
export function check<S extends AnySchema>(schema: S, value: unknown, root?: string): InferType<S> {
  try {
    return schema.validateSync(value, { abortEarly: false, stripUnknown: true, disableStackTrace: true });
  } catch (error) {
    throw new Refusal('invalid', issuesOf(error, root));
  }
}

export const invalid = (field: string, code: Issue['code'], limit?: number): Refusal =>
  new Refusal('invalid', { [field]: { code, limit } });
