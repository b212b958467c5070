import ChartColumnIncreasing from 'lucide-react-native/icons/chart-column-increasing';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Disc } from '../../components/Disc';
import { Row, Stack } from '../../components/Layout';
import { Stat } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { kwhText, kwpText, paybackText } from '../../i18n/solar';
import { space, type Tone } from '../../theme/tokens';
import { useIsDesktop } from '../../theme/useTheme';
import type { LiveResult } from './calculatorForm';
import { SavingsChart } from './SavingsChart';

const pairs = [
  ['kwp', 'panelCount'],
  ['annualKwh', 'totalCost'],
  ['annualSaving', 'payback'],
] as const;

type FigureName = (typeof pairs)[number][number];

function useFigure({
  size,
  totalCost,
  forecast,
}: LiveResult): (name: FigureName) => { label: string; value: string; tone: Tone } {
  const { t } = useTranslation();
  const format = useFormat();
  const values = {
    kwp: size && kwpText(size.kwp, format),
    panelCount: size && format.number(size.panelCount),
    annualKwh: size && kwhText(size.annualKwh, format),
    totalCost: totalCost === undefined ? undefined : format.money(totalCost),
    annualSaving: forecast && format.money(forecast.years[0]!.saving),
    payback: forecast && paybackText(forecast.paybackYears, t, format),
  };
  return (name) => ({
    label: t(`calculator.results.${name}`),
    value: values[name] ?? '–',
    tone: !values[name] ? 'muted' : name === 'payback' ? 'accent' : 'text',
  });
}

/** The main results on one line, which stays in sight above the keyboard. Screen readers get the full ones. */
export function ResultStrip({ result }: { result: LiveResult }): ReactElement {
  const figure = useFigure(result);
  return (
    <Card raised bare aria-hidden style={styles.strip}>
      {(['kwp', 'panelCount', 'payback'] as const).map(figure).map(({ label, value, tone }) => (
        <Stack key={label} gap="none" align="center" style={styles.brief}>
          <Text variant="strong" tone={tone} tabular numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {value}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </Stack>
      ))}
    </Card>
  );
}

/** All results as tiles: in pairs, or on one line where there is room. */
export function ResultTiles({ result }: { result: LiveResult }): ReactElement {
  const figure = useFigure(result);
  const rows = useIsDesktop() ? [pairs.flat()] : pairs;
  return (
    <Stack gap="sm">
      {rows.map((names) => (
        <Row key={names[0]} align="stretch" wrap>
          {names.map((name) => (
            <Stack key={name} style={[styles.tile, names.length === 2 && styles.half]}>
              <Stat {...figure(name)} />
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

export function SavingsCard({ result }: { result: LiveResult }): ReactElement {
  const { t } = useTranslation();
  // The figures answer each key at once, and the chart follows when there is time.
  const { forecast, totalCost } = useDeferredValue(result);
  return (
    <Card>
      <Text variant="strong">{t('calculator.chart.title')}</Text>
      {forecast && totalCost ? (
        <SavingsChart forecast={forecast} cost={totalCost} />
      ) : (
        <Row gap="md">
          <Disc icon={ChartColumnIncreasing} />
          <Text variant="small" tone="muted" grow>
            {t('calculator.chart.waiting')}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: space.sm, padding: space.sm },
  tile: { flexGrow: 1, maxWidth: '100%' },
  half: { minWidth: '48%' },
  brief: { flexGrow: 1, flexShrink: 1 },
});
