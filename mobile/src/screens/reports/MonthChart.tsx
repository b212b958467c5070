import type { MarginRow } from '@sunrafter/shared/finance/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { BarChart, Grid } from 'react-native-svg-charts';
import { useFormat } from '../../hooks/useFormat';
import { space, typeScale } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { useSeries } from './useSeries';
import { hasLabel } from './wording';

const HEIGHT = 200;
const INSET = { top: space.md, bottom: space.xl };
const MONTH_LABEL_WIDTH = 64;
const LETTER_WIDTH = 7;
const MAX_BAR_WIDTH = 48;

/** The share of a month's width that is left free. With half of it at each end, all months are equally wide. */
const GAP = 0.3;

interface Props {
  months: readonly MarginRow[];
  /** The index of the month to highlight. */
  selected?: number;
  onSelect?(index: number): void;
}

/** What the chart gives each of its children. */
interface Scales {
  x(index: number): number;
  y(amount: number): number;
  bandwidth: number;
  ticks: number[];
  width: number;
}

function Axes({
  months,
  selected,
  left,
  ...given
}: Props & Partial<Scales> & { left: number; belowChart: true }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const theme = useTheme();
  const { y, ticks, width } = given as Scales;
  const slot = (width - left) / months.length;
  const labelStep = Math.ceil(MONTH_LABEL_WIDTH / slot);
  const { fontFamily, fontSize } = typeScale.caption;
  const look = { fontFamily, fontSize, fill: theme.muted };

  function short(amount: number): string {
    if (amount >= 1e6) return t('reports.millions', { value: format.number(amount / 1e6) });
    return amount >= 1e3 ? t('reports.thousands', { value: format.number(amount / 1e3) }) : format.number(amount);
  }

  return (
    <G>
      {selected !== undefined && (
        <Rect x={left + slot * selected} y={0} width={slot} height={y(0)} rx={space.xs} fill={theme.hairline} />
      )}
      {ticks.map((tick) => (
        <SvgText key={tick} {...look} x={left - space.xs} y={y(tick) + fontSize / 3} textAnchor="end">
          {short(tick)}
        </SvgText>
      ))}
      {months.map(
        ({ id }, index) =>
          hasLabel(index, months.length, labelStep) && (
            <SvgText key={id} {...look} x={left + slot * (index + 0.5)} y={HEIGHT - space.xs} textAnchor="middle">
              {format.shortMonth(id)}
            </SvgText>
          ),
      )}
    </G>
  );
}

/**
 * The chart's own bars are square, and pass its animation props on to a browser's DOM, which logs them as errors.
 * So its data is only the months' names, for which it draws none, and these are drawn on its scales.
 */
function Bars({ months, ...given }: Props & Partial<Scales>): ReactElement {
  const series = useSeries();
  const { x, y, bandwidth } = given as Scales;
  const width = Math.min(bandwidth / series.length, MAX_BAR_WIDTH);

  function outline(index: number, place: number, amount: number): string {
    const start = x(index) + bandwidth / 2 + width * (place - series.length / 2);
    const corner = Math.min(space.xs, width / 3, y(0) - y(amount));
    const top = `q0 ${-corner} ${corner} ${-corner}h${width - 2 * corner}q${corner} 0 ${corner} ${corner}`;
    return `M${start} ${y(0)}V${y(amount) + corner}${top}V${y(0)}Z`;
  }

  return (
    <G>
      {series.map(({ field, color }, place) =>
        months.map((month, index) => <Path key={month.id} d={outline(index, place, month[field])} fill={color} />),
      )}
    </G>
  );
}

/** Revenue and expense side by side for each month. */
export function MonthChart({ months, selected, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const left = t('reports.thousands', { value: 999 }).length * LETTER_WIDTH + space.sm;
  return (
    <View accessible role="img" aria-label={t('reports.months.title')}>
      <BarChart
        data={months.map(({ id }) => id)}
        yMin={0}
        yMax={Math.max(...months.flatMap(({ income, expenses }) => [income, expenses]))}
        numberOfTicks={4}
        spacingInner={GAP}
        spacingOuter={GAP / 2}
        contentInset={{ ...INSET, left }}
        style={styles.chart}
      >
        <Axes belowChart months={months} selected={selected} left={left} />
        <Grid belowChart direction="HORIZONTAL" svg={{ x1: left, stroke: theme.hairline }} />
        <Bars months={months} />
      </BarChart>
      {onSelect && (
        <View aria-hidden style={[styles.slots, { left }]}>
          {months.map(({ id }, index) => (
            <Pressable key={id} tabIndex={-1} onPress={() => onSelect(index)} style={styles.slot} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  slots: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  slot: { flex: 1 },
});
