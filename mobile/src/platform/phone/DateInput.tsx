import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dayOf } from '@sunrafter/shared/dates';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { FieldButton } from '../../components/form/FieldButton';
import { Sheet } from '../../components/Sheet';
import type { DateInputProps } from '../../services/Services';
import { useTheme } from '../../theme/useTheme';

/** The iOS time picker takes its hour cycle from `locale`, and the app formats all times as 24-hour. */
const TIME_LOCALE = 'en-GB';

/** Android has a dialog of its own. On iOS the picker is a view, which goes into a sheet. */
export function DateInput({ mode, value, text, label, onChange }: DateInputProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { scheme, accent } = useTheme();
  const [picked, setPicked] = useState<Date>();

  function finish(date: Date): void {
    setPicked(undefined);
    onChange(mode === 'date' ? dayOf(date) : dayjs(date).format('HH:mm'));
  }

  function open(): void {
    const start = dayjs(value ? (mode === 'date' ? value : `${dayOf(new Date())}T${value}`) : undefined).toDate();
    Keyboard.dismiss();
    if (Platform.OS === 'ios') setPicked(start);
    else
      DateTimePickerAndroid.open({ mode, value: start, is24Hour: true, onValueChange: (_event, date) => finish(date) });
  }

  return (
    <>
      <FieldButton label={label} text={text} isEmpty={!value} onPress={open} />
      {picked && (
        <Sheet
          title={label}
          onClose={() => setPicked(undefined)}
          footer={<Button label={t('common.choose')} onPress={() => finish(picked)} />}
        >
          <DateTimePicker
            mode={mode}
            value={picked}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={mode === 'date' ? i18n.language : TIME_LOCALE}
            accentColor={accent}
            style={styles.picker}
            themeVariant={scheme}
            onValueChange={(_event, date) => setPicked(date)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
