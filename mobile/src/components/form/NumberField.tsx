import { parseDecimal } from '@sunrafter/shared/text/parseDecimal';
import { useFormikContext } from 'formik';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useSettings } from '../../hooks/useStore';
import { Field, type FieldProps } from './Field';
import { Input } from './Input';
import type { Form } from './useForm';
import { useFormField } from './useFormField';

/** Decimal keypads have no minus key. */
const SIGNED_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
} as const);

export interface NumberProps extends FieldProps {
  unit?: string;
  /** How many stored units one shown unit is, as with metres shown in feet. */
  scale?: number;
  placeholder?: string;
  signed?: boolean;
}

interface InputProps extends NumberProps {
  /** `null` is blank, and `NaN` is text that is not a number. */
  value: number | null | undefined;
  error?: string;
  onChange(value: number | null): void;
  onBlur?(): void;
}

/** A labelled number outside a form. Every typed number in the app is read here. */
export function NumberInput({
  value,
  onChange,
  onBlur,
  unit,
  scale = 1,
  placeholder,
  signed,
  ...field
}: InputProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useSettings();
  const format = useFormat();
  const [typed, setTyped] = useState<{ text: string; value: number | null }>();

  const shown =
    typeof value === 'number' && !Number.isNaN(value)
      ? format.typed(scale === 1 ? value : Number((value / scale).toFixed(2)))
      : '';
  const text = typed && Object.is(typed.value, value) ? typed.text : shown;
  const wasGrouped = shown !== '' && /[.,]\d{3}/.test(text) && !/[.,]/.test(shown);

  function change(next: string): void {
    const parsed = parseDecimal(next, language);
    const stored = parsed === null || scale === 1 ? parsed : Number((parsed * scale).toFixed(6));
    setTyped({ text: next, value: stored });
    onChange(stored);
  }

  function finish(): void {
    if (!Number.isNaN(value)) setTyped(undefined);
    onBlur?.();
  }

  return (
    <Field {...field}>
      <Input
        aria-label={field.label}
        value={text}
        onChangeText={change}
        onBlur={finish}
        unit={wasGrouped ? t('common.readAs', { number: shown }) : unit}
        placeholder={placeholder}
        keyboardType={signed ? SIGNED_KEYBOARD : 'decimal-pad'}
        autoComplete="off"
        isFaulty={Boolean(field.error)}
      />
    </Field>
  );
}

export function NumberField({ name, ...props }: NumberProps & { name: string }): ReactElement {
  const { value, error, setValue, onBlur } = useFormField<number | null | undefined>(name);
  const { scales } = useFormikContext() as Form;
  useEffect(() => void scales.set(name, props.scale ?? 1), [scales, name, props.scale]);
  return <NumberInput {...props} value={value} error={error} onChange={setValue} onBlur={onBlur} />;
}
