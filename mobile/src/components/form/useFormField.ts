import { useField, useFormikContext } from 'formik';

interface FormField<T> {
  value: T;
  /** Shown once the user has left the field filled in, or has tried to submit. */
  error?: string;
  setValue(value: T): void;
  onBlur(): void;
  submit(): void;
}

export function useFormField<T>(name: string): FormField<T> {
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField<T>(name);
  const { submitCount, submitForm } = useFormikContext();
  return {
    value,
    error: typeof error === 'string' && (submitCount > 0 || touched) ? error : undefined,
    setValue: (next) => void setValue(next),
    onBlur: () => void setTouched((value ?? '') !== '', false),
    submit: () => void submitForm(),
  };
}
