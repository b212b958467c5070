import type { LedgerEntry } from '@sunrafter/shared/entities/ledgerEntry';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chips';
import { TextField } from '../../components/form/TextField';
import { useFormField } from '../../components/form/useFormField';
import { Row, Stack } from '../../components/Layout';
import { useTable } from '../../hooks/useRecords';
import { sorted } from '../../store/orders';

const MAX_SUGGESTIONS = 5;

const usual = {
  income: ['deposit', 'finalPayment', 'service'],
  expense: ['scaffolding', 'subcontractor', 'permits', 'wages', 'vehicles'],
} as const;

/** Free text, with the company's most used categories of that kind one tap away. */
export function CategoryField({ name, kind }: { name: string; kind: LedgerEntry['kind'] }): ReactElement {
  const { t } = useTranslation();
  const entries = useTable('ledgerEntry');
  const { value, setValue } = useFormField<string>(name);
  const suggestions = useMemo(() => {
    const uses = new Map<string, number>(usual[kind].map((category) => [t(`ledger.categories.${category}`), 0]));
    for (const { category } of entries.where('kind', kind))
      if (category) uses.set(category, (uses.get(category) ?? 0) + 1);
    return sorted([...uses.keys()], (category) => -uses.get(category)!).slice(0, MAX_SUGGESTIONS);
  }, [entries, kind, t]);
  return (
    <Stack gap="xs">
      <TextField name={name} label={t('ledger.category')} optional />
      <Row wrap style={styles.chips}>
        {suggestions.map((category) => (
          <Chip key={category} label={category} selected={category === value} onPress={() => setValue(category)} />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
