import type { Payback } from '@sunrafter/shared/solar/payback';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useFormat } from '../../hooks/useFormat';
import { paybackText } from '../../i18n/solar';
import { barChart } from '../../pdf/barChart';
import { savingsChart } from '../../pdf/savingsChart';
import { typeScale } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const HEIGHT = 220;

/** The chart that a quote's PDF prints, in the app's colours. */
export const SavingsChart = memo(function SavingsChart({
  forecast,
  cost,
}: {
  forecast: Payback;
  cost: number;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const look = { ...theme, ...typeScale.caption, width, height: HEIGHT };
  return (
    <View
      accessible
      role="img"
      aria-label={t('calculator.chart.summary', {
        saved: format.wholeMoney(forecast.years.at(-1)!.cumulative),
        years: forecast.years.length,
        payback: paybackText(forecast.paybackYears, t, format),
      })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && <SvgXml xml={barChart(savingsChart(forecast.years, cost, t, format), look).markup} />}
    </View>
  );
});

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
