import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { Chip, type Option } from '../Chips';
import { Row } from '../Layout';
import { Field, type FieldProps, type FormFieldProps } from './Field';
import { useFormField } from './useFormField';

interface Options<T> {
  options: readonly Option<T>[];
}

interface InputProps<T> extends FieldProps, Options<T> {
  value: T;
  error?: string;
  onChange(value: NoInfer<T>): void;
}

/** Pills as a radio group, outside a form. */
export function ChoiceInput<T>({ options, value, onChange, ...field }: InputProps<T>): ReactElement {
  return (
    <Field {...field}>
      <Row wrap role="radiogroup" aria-label={field.label} style={styles.pills}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function ChoiceField<T>({ name, ...props }: FormFieldProps & Options<T>): ReactElement {
  const { value, error, setValue } = useFormField<T>(name);
  return <ChoiceInput {...props} value={value} error={error} onChange={setValue} />;
}

/** Pills of which any number can be on. */
export function MultiChoiceField({ name, options, ...field }: FormFieldProps & Options<string>): ReactElement {
  const { value: chosen, error, setValue } = useFormField<string[]>(name);
  return (
    <Field {...field} error={error}>
      <Row wrap role="group" aria-label={field.label} style={styles.pills}>
        {options.map(({ value, label }) => {
          const isOn = chosen.includes(value);
          return (
            <Chip
              key={value}
              role="checkbox"
              label={label}
              selected={isOn}
              icon={isOn ? Check : undefined}
              onPress={() => setValue(isOn ? chosen.filter((other) => other !== value) : [...chosen, value])}
            />
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ pills: { rowGap: 0, marginVertical: -space.xs } });
