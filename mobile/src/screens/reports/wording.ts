/** What the Reports screen and its PDF must say alike. */
import type { DayRange } from '@sunrafter/shared/finance/periods';
import type { Conversion, Report } from '@sunrafter/shared/finance/report';
import type { TFunction } from 'i18next';
import type { Format } from '../../i18n/format';
import type { Tone } from '../../theme/tokens';

export interface KeyFigure {
  label: string;
  value: string;
  tone?: Tone;
}

export const rateText = ({ ratePct }: Conversion, format: Format): string =>
  ratePct === null ? '–' : format.percent(ratePct, 1);

export const rangeText = ({ from, to }: DayRange, format: Format): string =>
  `${format.longDay(from)} – ${format.longDay(to)}`;

export const toneOf = (balance: number): Tone => (balance < 0 ? 'error' : balance > 0 ? 'success' : 'text');

/** Labels every `step`th month of an axis, and keeps half a step from its end so that the last label is not cut off. */
export function hasLabel(index: number, count: number, step: number): boolean {
  const fromEnd = count - 1 - index;
  return fromEnd % step === Math.floor(step / 2);
}

/** The report's headline numbers: a row for money, if it has any, and one for the work. */
export function keyFigures(
  { finance, conversion, tasksCompleted }: Report,
  t: TFunction,
  format: Format,
): KeyFigure[][] {
  const work = [
    { label: t('reports.figure.created'), value: format.number(conversion.created) },
    { label: t('reports.figure.rate'), value: rateText(conversion, format) },
    { label: t('reports.figure.completed'), value: format.number(tasksCompleted) },
  ];
  if (!finance) return [work];
  const { income, expenses, margin } = finance.total;
  const money = [
    { label: t('reports.figure.income'), value: format.wholeMoney(income) },
    { label: t('reports.figure.expenses'), value: format.wholeMoney(expenses) },
    { label: t('reports.figure.balance'), value: format.wholeMoney(margin), tone: toneOf(margin) },
  ];
  return [money, work];
}

export const marginFields = ['income', 'expenses', 'stockUsed', 'margin'] as const;
