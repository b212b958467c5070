import type { ProjectStage } from '@sunrafter/shared/entities/project';
import type { RequestStatus } from '@sunrafter/shared/entities/request';

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { field: 8, card: 12, dialog: 24, pill: 999 } as const;

export const size = { touch: 44, control: 48, readable: 760, wide: 1120, desktop: 1024 } as const;

export const fonts = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' } as const;

export const typeScale = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 38, letterSpacing: -0.4 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 27, letterSpacing: -0.2 },
  subheading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  tag: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} as const;

export type Gradient = readonly [string, string];

/** The same in both appearances. */
export const brand = {
  orange: '#FD7332',
  amber: '#F59E0B',
  sun: '#FFC24B',
  white: '#FFFFFF',
  scrim: 'rgba(3, 9, 20, 0.72)',
  primary: ['#FD7332', '#DE4E23'],
  rule: ['#FD7332', '#B92011'],
  bar: ['#2E4161', '#213454'],
  disc: ['#0C1F3F', '#2E4161'],
} as const;

/** Fills that take `onFill` text. */
export const statusColors: Record<RequestStatus | ProjectStage, string> = {
  new: '#E6C800',
  contacted: '#00B7C2',
  site_visit: '#FFA300',
  quoted: '#FD7332',
  won: '#00B140',
  lost: '#979797',
  planning: '#E6C800',
  design: '#FD7332',
  permits: '#7FDB51',
  installation: '#00B140',
  commissioning: '#00B7C2',
  done: '#B794F6',
  cancelled: '#979797',
};

/** The colours that text and icons come in. */
export type Tone = 'text' | 'secondary' | 'muted' | 'accent' | 'success' | 'info' | 'warning' | 'error' | 'onFill';

export interface Theme extends Record<Tone, string> {
  page: Gradient;
  raised: Gradient;
  disc: Gradient;
  card: string;
  field: string;
  footer: string;
  track: string;
  border: string;
  hairline: string;
  scheme: 'dark' | 'light';
}

export const themes: Record<Theme['scheme'], Theme> = {
  dark: {
    scheme: 'dark',
    page: ['#213454', '#0C1F3F'],
    raised: ['#263756', '#1B2C4B'],
    disc: brand.disc,
    card: '#1D2A4F',
    field: '#0C1F3F',
    footer: '#0A1628',
    track: '#34466A',
    border: '#8794AB',
    hairline: 'rgba(255, 255, 255, 0.1)',
    text: '#F9FAFB',
    secondary: '#D1D5DB',
    muted: '#A7ADB8',
    accent: '#FD8F5A',
    success: '#2DC290',
    info: '#7EADF9',
    warning: '#F59E0B',
    error: '#F98D8D',
    onFill: '#0A1628',
  },
  light: {
    scheme: 'light',
    page: ['#F3F4F6', '#F3F4F6'],
    raised: ['#FFFFFF', '#FFFFFF'],
    disc: ['#FFFFFF', '#FFFFFF'],
    card: '#FFFFFF',
    field: '#FFFFFF',
    footer: '#FFFFFF',
    track: '#D9DDE4',
    border: '#7B8494',
    hairline: '#E5E7EB',
    text: '#111827',
    secondary: '#374151',
    muted: '#5B6472',
    accent: '#B4471A',
    success: '#047857',
    info: '#1D4ED8',
    warning: '#92400E',
    error: '#B91C1C',
    onFill: '#0A1628',
  },
};

/** A faint fill that text of the same colour stays readable on. */
export const tint = (color: string): string => `${color}1A`;
