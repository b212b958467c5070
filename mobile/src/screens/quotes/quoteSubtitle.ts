import type { QuoteSnapshot } from '@sunrafter/shared/entities/quoteSnapshot';
import type { Format } from '../../i18n/format';
import { kwpText } from '../../i18n/solar';

/** `İsmail Işık · 6.16 kWp` */
export const quoteSubtitle = (
  customerName: string | undefined,
  system: QuoteSnapshot['system'],
  format: Format,
): string => [customerName, system && kwpText(system.kwp, format)].filter(Boolean).join(' · ');
