import type { Language } from './languages';

const decimalMarks: Record<Language, string> = { en: '.', de: ',' };

/**
 * Reads a number as people type it: `10,5`, `1.234,56`, `1,234.56`, `1 234`, `€ 12`, `19 %`.
 * Only a lone mark before three digits (`1.234`) is ambiguous, and there the language decides.
 * Returns `null` for a blank and `NaN` for what is not one number.
 */
export function parseDecimal(typed: string, language: Language): number | null {
  if (!typed.trim()) return null;
  const bare = typed
    .normalize('NFKC')
    .replace(/[−–]/g, '-')
    .replace(/^\s*([+-]?)[\s€$£₺]*|[\s€$£₺%°]+$/g, '$1')
    .replace(/\s*([.,])\s*/g, '$1')
    .replace(/(\d)[\s'’](?=\d{3}(\D|$))/g, '$1');
  const [, sign, digits] = /^([+-]?)([\d.,]*\d[.,]?)$/.exec(bare) ?? [];
  if (!digits) return NaN;

  const groupMark = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/.exec(digits)?.[1];
  const isLoneDecimalMark = groupMark === decimalMarks[language] && digits.replace(/\d/g, '').length === 1;
  const ungrouped = groupMark && !isLoneDecimalMark ? digits.split(groupMark).join('') : digits;
  return Number(sign + ungrouped.replace(',', '.')) + 0;
}
