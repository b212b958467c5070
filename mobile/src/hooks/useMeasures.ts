import { measures } from '../i18n/lengths';
import { useSettings } from './useStore';

/** The user's units of length. Show a value with `format.measure(value, m)`, and read one with `<NumberField {...m} />`. */
export const useMeasures = (): (typeof measures)['metric'] => measures[useSettings().units];
