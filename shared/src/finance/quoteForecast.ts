import type { QuotedSystem } from '../entities/quoteSnapshot';
import { payback, type Payback, type SavingAssumptions } from '../solar/payback';
import { annualProduction } from '../solar/sizing';
import type { Issues } from '../validation/issues';

type Basis = Pick<QuotedSystem, 'system' | 'assumptions'>;

export interface Forecast extends Payback {
  cost: number;
  assumptions: SavingAssumptions & { kwp: number; specificYield: number };
}

/** The first year's kWh, if the quote knows its size and the site's yield. */
export const quoteProduction = ({ system, assumptions }: Basis): number | undefined =>
  system && assumptions?.specificYield ? annualProduction(system.kwp, assumptions.specificYield) : undefined;

/** What has to be typed before the quote has a forecast, if anything. */
export function forecastGaps({ system, assumptions }: Basis): Issues | undefined {
  const given = { kwp: system?.kwp, specificYield: assumptions?.specificYield, tariff: assumptions?.tariff };
  const missing = Object.entries(given).filter(([, value]) => !value);
  if (!missing.length) return undefined;
  return Object.fromEntries(missing.map(([name]) => [`assumptions.${name}`, { code: 'required' }]));
}

/** A quote pays back its own total, whatever its calculation cost, so its pages never disagree. */
export function quoteForecast({ system, assumptions }: Basis, total: number): Forecast | undefined {
  if (!system || !assumptions?.specificYield || !assumptions.tariff) return undefined;
  const { specificYield, tariff } = assumptions;
  const complete = { ...assumptions, kwp: system.kwp, specificYield, tariff };
  return {
    ...payback(annualProduction(system.kwp, specificYield), total, complete),
    cost: total,
    assumptions: complete,
  };
}
