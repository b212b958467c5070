import { PAYBACK_HORIZON_YEARS } from '@sunrafter/shared/solar/payback';
import type { SystemSize } from '@sunrafter/shared/solar/sizing';
import type { TFunction } from 'i18next';
import type { Format } from './format';

export const kwpText = (kwp: number, format: Format): string => `${format.number(kwp)}\u00a0kWp`;

export const kwhText = (kwh: number, format: Format): string => `${format.number(kwh, 0)}\u00a0kWh`;

/** `6.16 kWp · 14 panels` */
export const systemText = (size: Omit<SystemSize, 'annualKwh'>, t: TFunction, format: Format): string =>
  `${kwpText(size.kwp, format)} · ${t('calculator.panels', { count: size.panelCount, number: format.number(size.panelCount) })}`;

/** `5.0 years`, or `over 30 years`. */
export const paybackText = (years: number | null, t: TFunction, format: Format): string =>
  years === null
    ? t('calculator.overYears', { years: PAYBACK_HORIZON_YEARS })
    : t('calculator.years', { years: format.fixed(years, 1) });
