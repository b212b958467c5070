import { brand, themes } from '../theme/tokens';

/** A4, in points. */
export const paper = { width: 595, height: 842, margins: { top: 42, right: 42, bottom: 54, left: 42 } } as const;

export const TEXT_WIDTH = paper.width - paper.margins.left - paper.margins.right;

/** The sheet's width in CSS pixels, which a preview scales to fit. */
export const SHEET_PIXELS = Math.round((paper.width * 96) / 72);

/** Type sizes, in points. */
export const type = { title: 23, figure: 16, heading: 13, lead: 11, body: 9.5, terms: 9, fine: 8 } as const;

export const LINE_HEIGHT = 1.35;

export const ink = {
  text: themes.light.text,
  muted: themes.light.muted,
  accent: themes.light.accent,
  hairline: themes.light.track,
  rule: themes.light.border,
  wash: themes.light.page[0],
  navy: themes.dark.field,
  orange: brand.orange,
  white: brand.white,
  green: '#17A673',
  glow: '#FFF3EA',
  panel: '#3F74D9',
} as const;
