import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet, type Choices } from '../PickerSheet';
import { Field, Well, type FieldProps } from './Field';
import { ClearButton, FieldButton } from './FieldButton';
import { useFormField } from './useFormField';

interface Props<T> extends FieldProps, Choices<T> {
  placeholder?: string;
  clearable?: boolean;
}

interface InputProps<T> extends Props<T> {
  /** The picked item's id. */
  value: string | null | undefined;
  error?: string;
  onChange(item: T | null): void;
}

/** A labelled choice of one record, outside a form. */
export function PickerInput<T extends { id: string }>({
  items,
  describe,
  keyOf,
  empty,
  placeholder,
  clearable,
  value,
  onChange,
  ...field
}: InputProps<T>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const picked = items.find(({ id }) => id === value);
  const canClear = clearable && picked;
  return (
    <Field {...field}>
      <Well isFilled={Boolean(picked)} isFaulty={Boolean(field.error)}>
        <FieldButton
          label={field.label}
          text={picked ? describe(picked).title : (placeholder ?? t('common.choose'))}
          isEmpty={!picked}
          icon={canClear ? undefined : ChevronDown}
          onPress={() => setOpen(true)}
        />
        {canClear && <ClearButton label={field.label} onPress={() => onChange(null)} />}
      </Well>
      {isOpen && (
        <PickerSheet<T>
          {...{ items, describe, keyOf, empty }}
          title={field.label}
          selectedId={value}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

export function PickerField<T extends { id: string }>({
  name,
  onPick,
  ...props
}: Props<T> & { name: string; onPick?(item: T | null): void }): ReactElement {
  const { value, error, setValue } = useFormField<string | null | undefined>(name);
  function change(item: T | null): void {
    setValue(item?.id ?? null);
    onPick?.(item);
  }
  return <PickerInput {...props} value={value} error={error} onChange={change} />;
}
