import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { Chip } from './Chips';
import { Row } from './Layout';

interface Filter {
  label: string;
  /** Absent while the filter is off. */
  value: string | undefined;
  onClear(): void;
}

/** Shows the filters that narrow a list from inside a sheet. A tap takes one off. */
export function ActiveFilters({ filters }: { filters: Filter[] }): ReactElement | null {
  const { t } = useTranslation();
  const active = filters.filter(({ value }) => value);
  if (!active.length) return null;
  return (
    <Row wrap style={styles.chips}>
      {active.map(({ label, value, onClear }) => (
        <Chip
          key={label}
          icon={X}
          label={`${label}: ${value}`}
          aria-label={t('common.clear', { label: `${label}: ${value}` })}
          onPress={onClear}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0, marginVertical: -space.xs } });
