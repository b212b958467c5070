import Big from 'big.js';

export interface SizingInputs {
  monthlyKwh: number;
  /** kWh a year for each installed kWp. */
  specificYield: number;
  wattPeak: number;
  /** A roof design's count, used in place of the one that covers the consumption. */
  panelCount?: number | null;
}

export interface SystemSize {
  /** Installed peak power, after rounding up to whole panels. */
  kwp: number;
  panelCount: number;
  annualKwh: number;
}

export const installedKwp = (panelCount: number, wattPeak: number): number =>
  Big(wattPeak).times(panelCount).div(1000).toNumber();

export const annualProduction = (kwp: number, specificYield: number): number =>
  Big(kwp).times(specificYield).toNumber();

/** Sizes in exact decimals: in floating point, a need of exactly 14 panels can round up to 15. */
export function sizeSystem(inputs: SizingInputs): SystemSize {
  const { monthlyKwh, specificYield, wattPeak } = inputs;
  const panelCount =
    inputs.panelCount ??
    Big(monthlyKwh).times(12_000).div(Big(specificYield).times(wattPeak)).round(0, Big.roundUp).toNumber();
  const kwp = installedKwp(panelCount, wattPeak);
  return { kwp, panelCount, annualKwh: annualProduction(kwp, specificYield) };
}
