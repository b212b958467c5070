import Big from 'big.js';
import { roundMoney } from '../finance/money';

export const PAYBACK_HORIZON_YEARS = 30;

/** Prices are per kWh. Rise, degradation and self-use are percentages from 0 to 100. */
export interface SavingAssumptions {
  tariff: number;
  annualTariffRise: number;
  degradation: number;
  selfUsePct: number;
  exportPrice: number;
}

export interface Payback {
  /** `null` when it takes more than 30 years. */
  paybackYears: number | null;
  /** `balance` is the cumulative saving less the cost. */
  years: { year: number; kwh: number; saving: number; cumulative: number; balance: number }[];
}

const fraction = (pct: number): Big => Big(pct).times('0.01');

/**
 * Year n saves annualKwh × (1 − degradation)^(n−1) × price × (1 + rise)^(n−1), where the price blends
 * tariff and export price by the self-use share. The year that reaches the cost counts in part.
 */
export function payback(annualKwh: number, totalCost: number, assumptions: SavingAssumptions): Payback {
  const selfUse = fraction(assumptions.selfUsePct);
  let price = selfUse.times(assumptions.tariff).plus(Big(1).minus(selfUse).times(assumptions.exportPrice));
  let kwh = Big(annualKwh);
  let cumulative = Big(0);
  const result: Payback = { paybackYears: totalCost === 0 ? 0 : null, years: [] };

  for (let year = 1; year <= PAYBACK_HORIZON_YEARS; year++) {
    const saving = kwh.times(price);
    const outstanding = Big(totalCost).minus(cumulative);
    if (result.paybackYears === null && saving.gte(outstanding)) {
      result.paybackYears = outstanding
        .div(saving)
        .plus(year - 1)
        .toNumber();
    }
    cumulative = cumulative.plus(saving);
    result.years.push({
      year,
      kwh: kwh.toNumber(),
      saving: roundMoney(saving),
      cumulative: roundMoney(cumulative),
      balance: roundMoney(cumulative.minus(totalCost)),
    });
    kwh = kwh.times(Big(1).minus(fraction(assumptions.degradation))).prec(24);
    price = price.times(Big(1).plus(fraction(assumptions.annualTariffRise))).prec(24);
  }
  return result;
}
