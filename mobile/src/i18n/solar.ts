import type { StockItem } from '@sunrafter/shared/entities/stockItem';
import { PAYBACK_HORIZON_YEARS } from '@sunrafter/shared/solar/payback';
import type { SystemSize } from '@sunrafter/shared/solar/sizing';
import type { TFunction } from 'i18next';
import type { Format } from './format';

export const kwpText = (kwp: number, format: Format): string => `${format.number(kwp)}\u00a0kWp`;

export const kwhText = (kwh: number, format: Format): string => `${format.number(kwh, 0)}\u00a0kWh`;

export const panelsText = (count: number, t: TFunction, format: Format): string =>
  t('calculator.panels', { count, number: format.number(count) });

/** `6.16 kWp · 14 panels` */
export const systemText = (size: Omit<SystemSize, 'annualKwh'>, t: TFunction, format: Format): string =>
  `${kwpText(size.kwp, format)} · ${panelsText(size.panelCount, t, format)}`;

/** `5.0 years`, or `over 30 years`. */
export const paybackText = (years: number | null, t: TFunction, format: Format): string =>
  years === null
    ? t('calculator.overYears', { years: PAYBACK_HORIZON_YEARS })
    : t('calculator.years', { years: format.fixed(years, 1) });

/** What a panel, inverter or battery is rated at: `440 Wp`, `6 kW` or `10 kWh`. */
export const ratingText = ({ wattPeak, acKw, capacityKwh }: StockItem['specs'], format: Format): string =>
  Object.entries({ Wp: wattPeak, kW: acKw, kWh: capacityKwh })
    .flatMap(([unit, value]) => (value ? `${format.number(value)}\u00a0${unit}` : []))
    .join(' · ');
