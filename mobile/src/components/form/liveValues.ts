import { Refusal } from '@sunrafter/shared/problems';
import { check } from '@sunrafter/shared/validation/check';
import type { AnySchema, InferType } from 'yup';

/** For results that follow the typing: the tidied value while it is valid, and nothing while it is not. */
export function ifValid<S extends AnySchema>(schema: S, value: unknown): InferType<S> | undefined {
  try {
    return check(schema, value);
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

/** An object schema's transform under which a field left blank takes its default. */
export const withoutBlanks = (values: object): object =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null));
