import type { Forecast } from '@sunrafter/shared/finance/quoteForecast';
import { kwhText, kwpText, paybackText } from '../../i18n/solar';
import { barChart } from '../barChart';
import { evenPanes, heading, note, paragraph, together } from '../blocks';
import type { Part } from '../html';
import { savingsChart } from '../savingsChart';
import { DENSE, facts, table } from '../table';
import type { QuoteContext } from './quoteContext';

const caption = (text: string): Part => paragraph(text, { bold: true, above: 8, below: 3 });

/** The first five years, every fifth after that, and the one in which the system has paid for itself. */
function savingTable({ years }: Forecast, { t, format }: QuoteContext): Part {
  const turningYear = years.find(({ balance }) => balance >= 0)?.year;
  return table(
    [
      { label: t('pdf.analysis.year'), width: 12 },
      ...(['production', 'saving', 'cumulative', 'balance'] as const).map(
        (name) => ({ label: t(`pdf.analysis.${name}`), width: 22, align: 'right' }) as const,
      ),
    ],
    years
      .filter(({ year }) => year <= 5 || year % 5 === 0 || year === turningYear)
      .map(({ year, kwh, saving, cumulative, balance }) => ({
        cells: [year, kwhText(kwh, format), ...[saving, cumulative, balance].map(format.wholeMoney)],
        look: year === turningYear ? 'marked' : 'plain',
      })),
    DENSE,
  );
}

function assumptionList({ assumptions, cost }: Forecast, { t, format }: QuoteContext): Part {
  const perKwh = (price: number): string => `${format.money(price)}/kWh`;
  const percent = (value: number): string => format.percent(value, 3);
  const system = facts(
    [
      [t('pdf.analysis.investment'), format.money(cost)],
      [t('calculator.results.kwp'), kwpText(assumptions.kwp, format)],
      [t('calculator.inputs.specificYield'), `${format.number(assumptions.specificYield)}\u00a0kWh/kWp`],
      [t('pdf.analysis.degradation'), percent(assumptions.degradation)],
    ],
    t('pdf.analysis.systemAssumptions'),
  );
  const prices = facts(
    [
      [t('calculator.inputs.tariff'), perKwh(assumptions.tariff)],
      [t('calculator.inputs.exportPrice'), perKwh(assumptions.exportPrice)],
      [t('pdf.analysis.rise'), percent(assumptions.annualTariffRise)],
      [t('calculator.inputs.selfUsePct'), percent(assumptions.selfUsePct)],
    ],
    t('pdf.analysis.priceAssumptions'),
  );
  return together(evenPanes([{ content: system }, { content: prices }], 4, 12), note(t('pdf.analysis.caveat')));
}

export function financialAnalysis(context: QuoteContext): Part {
  const { forecast, t, format } = context;
  if (!forecast) return null;
  const { years, cost, paybackYears } = forecast;
  const summary = t('pdf.analysis.summary', {
    payback: paybackText(paybackYears, t, format),
    years: years.length,
    saved: format.wholeMoney(years.at(-1)!.cumulative),
    cost: format.money(cost),
  });
  return [
    together(
      heading(t('pdf.analysis.title')),
      paragraph(summary),
      caption(t('calculator.chart.title')),
      barChart(savingsChart(years, cost, t, format)),
    ),
    together(caption(t('pdf.analysis.byYear')), savingTable(forecast, context)),
    assumptionList(forecast, context),
  ];
}
