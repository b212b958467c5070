import type { Payback } from '@sunrafter/shared/solar/payback';
import type { TFunction } from 'i18next';
import type { Format } from '../i18n/format';
import type { BarChart } from './barChart';
import { ink } from './paper';

/** Cumulative savings, which turn green in the year that they pass the cost. */
export const savingsChart = (years: Payback['years'], cost: number, t: TFunction, format: Format): BarChart => ({
  groups: years.map(({ year, cumulative, balance }) => ({
    label: year % 5 ? '' : String(year),
    bars: [{ value: cumulative, color: balance < 0 ? ink.orange : ink.green }],
  })),
  groupName: t('pdf.analysis.year'),
  legend: [
    { label: t('calculator.chart.payingBack'), color: ink.orange },
    { label: t('calculator.chart.paidBack'), color: ink.green },
  ],
  threshold: { value: cost, label: t('calculator.chart.cost') },
  formatValue: format.wholeMoney,
});
