import { dayOf, isDay } from '@sunrafter/shared/dates';
import { isInstant } from '@sunrafter/shared/validation/fields';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { Row, Stack } from '../Layout';
import { Field, Well, type FieldProps, type FormFieldProps } from './Field';
import { ClearButton } from './FieldButton';
import { useFormField } from './useFormField';

const DEFAULT_TIME = '09:00';

interface Clearable {
  clearable?: boolean;
}

interface DayProps extends FieldProps, Clearable {
  /** `YYYY-MM-DD` */
  value: string | null;
  error?: string;
  onChange(day: string | null): void;
}

function DayWell({ label, value, error, clearable, onChange }: DayProps): ReactElement {
  const { t } = useTranslation();
  const { DateInput } = useServices();
  const format = useFormat();
  return (
    <Well isFilled={Boolean(value)} isFaulty={Boolean(error)}>
      <DateInput
        mode="date"
        label={label}
        value={value}
        text={value ? format.nearDay(value) : t('common.choose')}
        onChange={onChange}
      />
      {clearable && value ? <ClearButton label={label} onPress={() => onChange(null)} /> : null}
    </Well>
  );
}

/** A labelled calendar day outside a form. */
export function DayInput(props: DayProps): ReactElement {
  return (
    <Field {...props}>
      <DayWell {...props} />
    </Field>
  );
}

export function DayField({ name, ...props }: FormFieldProps & Clearable): ReactElement {
  const { value, error, setValue } = useFormField<string | null>(name);
  return <DayInput {...props} value={value} error={error} onChange={setValue} />;
}

/** A day and a time in the device's zone, held as one ISO moment. While half typed it is held as typed, and fails validation. */
export function MomentField({ name, clearable, ...field }: FormFieldProps & Clearable): ReactElement {
  const { t } = useTranslation();
  const { DateInput } = useServices();
  const format = useFormat();
  const { value, error, setValue } = useFormField<string | null>(name);
  const [day = '', time = DEFAULT_TIME] = isInstant(value)
    ? [dayOf(value), format.time(value)]
    : ((value as string | null)?.split(' ') ?? []);
  const change = (nextDay: string, nextTime: string): void =>
    setValue(isDay(nextDay) && nextTime ? dayjs(`${nextDay} ${nextTime}`).toISOString() : `${nextDay} ${nextTime}`);
  return (
    <Field {...field} error={error}>
      <Row>
        <Stack grow>
          <DayWell
            label={field.label}
            value={day || null}
            error={error}
            clearable={clearable}
            onChange={(next) => (next ? change(next, time) : setValue(null))}
          />
        </Stack>
        {day !== '' && (
          <View style={styles.time}>
            <Well isFilled={Boolean(time)}>
              <DateInput
                mode="time"
                label={t('common.time', { label: field.label })}
                value={time || null}
                text={time || t('common.choose')}
                onChange={(next) => change(day, next ?? '')}
              />
            </Well>
          </View>
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ time: { width: '38%' } });
