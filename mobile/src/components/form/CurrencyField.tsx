import type { ReactElement } from 'react';
import { Chip } from '../Chips';
import { Row } from '../Layout';
import { Field, type FormFieldProps } from './Field';
import { Input } from './Input';
import { useFormField } from './useFormField';

const commonCurrencies = ['EUR', 'USD', 'GBP', 'CHF'];

/** Any three-letter currency code, with the common ones a tap away. */
export function CurrencyField({ name, ...field }: FormFieldProps): ReactElement {
  const { value, error, setValue, onBlur } = useFormField<string>(name);
  return (
    <Field {...field} error={error}>
      <Input
        aria-label={field.label}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={value}
        onChangeText={setValue}
        onBlur={onBlur}
        isFaulty={Boolean(error)}
      />
      <Row wrap>
        {commonCurrencies.map((code) => (
          <Chip key={code} label={code} selected={code === value.trim().toUpperCase()} onPress={() => setValue(code)} />
        ))}
      </Row>
    </Field>
  );
}
