import { hasEntries, type MarginRow } from '@sunrafter/shared/finance/report';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Divider } from '../../components/Card';
import { IconButton } from '../../components/Disc';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Dot } from '../../components/ValueBar';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../theme/tokens';
import { MonthChart } from './MonthChart';
import { NothingToShow, ReportSection } from './ReportParts';
import { useSeries } from './useSeries';

type Props = { months: readonly MarginRow[] };

/** The chart, over a legend that gives the exact figures of one month: at first, the latest that has any. */
function MonthsCard({ months }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const series = useSeries();
  const [pickedId, setPickedId] = useState<string>();
  const month = months.find(({ id }) => id === pickedId) ?? months.filter(hasEntries).at(-1)!;
  const index = months.indexOf(month);
  const pick = (next: number): void => setPickedId(months[next]?.id);
  return (
    <Card>
      <MonthChart months={months} selected={months.length > 1 ? index : undefined} onSelect={pick} />
      <Divider />
      <Stack gap="sm" aria-live="polite">
        <Row>
          <IconButton
            icon={ChevronLeft}
            label={t('reports.months.previous')}
            disabled={index === 0}
            onPress={() => pick(index - 1)}
          />
          <Text variant="strong" align="center" grow>
            {format.monthAndYear(month.id)}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('reports.months.next')}
            disabled={index === months.length - 1}
            onPress={() => pick(index + 1)}
          />
        </Row>
        <Row wrap justify="center" style={styles.legend}>
          {series.map(({ field, label, color }) => (
            <Row key={field} gap="xs">
              <Dot color={color} />
              <Text variant="small" tone="muted">
                {label}{' '}
                <Text variant="label" tabular>
                  {format.money(month[field])}
                </Text>
              </Text>
            </Row>
          ))}
        </Row>
      </Stack>
    </Card>
  );
}

export function MonthsSection({ months }: Props): ReactElement {
  const { t } = useTranslation();
  const currency = useFormat().currencySymbol;
  return (
    <ReportSection title={t('reports.months.title')} method={t('reports.months.method', { currency })}>
      {months.some(hasEntries) ? <MonthsCard months={months} /> : <NothingToShow message={t('reports.months.none')} />}
    </ReportSection>
  );
}

const styles = StyleSheet.create({ legend: { columnGap: space.lg, rowGap: 0 } });
