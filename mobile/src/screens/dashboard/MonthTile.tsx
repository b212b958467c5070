import { useNavigation } from '@react-navigation/native';
import { hasEntries, monthlyTotals } from '@sunrafter/shared/finance/report';
import { rangeOf } from '@sunrafter/shared/finance/periods';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ValueBar } from '../../components/ValueBar';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { useTable } from '../../hooks/useRecords';
import { size, space } from '../../theme/tokens';
import { MonthChart } from '../reports/MonthChart';
import { useSeries } from '../reports/useSeries';
import { toneOf } from '../reports/wording';
import { Tile } from './Tile';

/** This month's revenue against its expense and, where there is room, the twelve months up to it. */
export function MonthTile({ showsTrend }: { showsTrend: boolean }): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const series = useSeries();
  const today = useToday();
  const entries = useTable('ledgerEntry');
  const months = useMemo(
    () => monthlyTotals(entries.all(), rangeOf(showsTrend ? 'twelveMonths' : 'month', today)),
    [entries, showsTrend, today],
  );
  const totals = months.at(-1)!;
  const { id: month, income, expenses, margin } = totals;
  const balance = (margin > 0 ? '+' : '') + format.wholeMoney(margin);
  return (
    <Tile
      title={format.month(today)}
      value={balance}
      figure={<Badge tone={toneOf(margin)} label={balance} />}
      onPress={() => navigation.navigate('Ledger', { month })}
    >
      {series.map(({ kind, field, label, color }) => (
        <Touchable
          key={kind}
          aria-label={`${label}: ${format.wholeMoney(totals[field])}`}
          onPress={() => navigation.navigate('Ledger', { month, kind })}
          style={styles.line}
        >
          <Row>
            <Text variant="small" tone="muted" grow>
              {label}
            </Text>
            <Text variant="label" tabular>
              {format.wholeMoney(totals[field])}
            </Text>
          </Row>
          <ValueBar thick value={totals[field]} max={Math.max(income, expenses)} color={color} />
        </Touchable>
      ))}
      {showsTrend && months.some(hasEntries) && (
        <View style={styles.trend}>
          <MonthChart months={months} />
        </View>
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: size.touch, gap: space.xs },
  trend: { paddingVertical: space.sm },
});
