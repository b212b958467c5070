import { Refusal } from '@sunrafter/shared/problems';
import { check } from '@sunrafter/shared/validation/check';
import { setIn, useFormik, type FormikContextType, type FormikErrors, type FormikValues } from 'formik';
import { useRef, useState } from 'react';
import type { AnyObjectSchema, InferType } from 'yup';
import { useErrorText, useIssueText } from '../../hooks/useErrorText';

interface Options<S extends AnyObjectSchema, V> {
  /** Usually a `pick` of the entity's own schema, so that form and server cannot disagree. */
  schema: S;
  initialValues: V;
  /** Gets the tidied values. Whatever it throws is shown in the form, which keeps what was typed. */
  onSubmit(values: InferType<S>): Promise<unknown> | void;
}

export type Form<V = FormikValues> = FormikContextType<V> & {
  /** By field, for numbers shown in another unit than they are stored in, so that limits are worded in the shown one. */
  scales: Map<string, number>;
};

/** Formik over one of our schemas. `status` holds the text of a failure that belongs to no field. */
export function useForm<S extends AnyObjectSchema, V extends FormikValues>({
  schema,
  initialValues,
  onSubmit,
}: Options<S, V>): Form<V> {
  const issueText = useIssueText();
  const errorText = useErrorText();
  const isBusy = useRef(false);
  const [scales] = useState(() => new Map<string, number>());

  function fieldErrors(error: unknown): FormikErrors<V> {
    if (!(error instanceof Refusal)) return {};
    return Object.entries(error.issues ?? {}).reduce<FormikErrors<V>>(
      (errors, [field, { code, limit = 0 }]) =>
        setIn(
          errors,
          field,
          error.code === 'invalid' ? issueText({ code, limit: limit / (scales.get(field) ?? 1) }) : errorText(error),
        ) as FormikErrors<V>,
      {},
    );
  }

  const form = useFormik<V>({
    initialValues,
    validate(values) {
      try {
        check(schema, values);
        return {};
      } catch (error) {
        return fieldErrors(error);
      }
    },
    async onSubmit(values, { setErrors, setStatus }) {
      setStatus(undefined);
      try {
        await onSubmit(check(schema, values));
      } catch (error) {
        const errors = fieldErrors(error);
        setErrors(errors);
        if (!Object.keys(errors).some((field) => field in values)) setStatus(errorText(error));
      }
    },
  });

  async function submitForm(): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    await form.submitForm().finally(() => (isBusy.current = false));
  }
  return { ...form, submitForm, scales };
}

/** A form's starting values: the schema's fields of the record, and its defaults for what is not given. */
export const valuesOf = <S extends AnyObjectSchema>(
  schema: S,
  record: Partial<InferType<S>> = {},
): Partial<InferType<S>> => ({
  ...Object.fromEntries(Object.keys(schema.fields).map((field) => [field, null])),
  ...(schema.cast(record, { stripUnknown: true, assert: false }) as Partial<InferType<S>>),
});
