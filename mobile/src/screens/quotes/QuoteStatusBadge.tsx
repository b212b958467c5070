import { isExpired, type Quote, type QuoteStatus } from '@sunrafter/shared/entities/quote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { useToday } from '../../hooks/useNow';
import type { Tone } from '../../theme/tokens';

const tones: Record<QuoteStatus, Tone> = { draft: 'secondary', sent: 'info', accepted: 'success', rejected: 'error' };

export function QuoteStatusBadge({ quote }: { quote: Pick<Quote, 'status' | 'validUntil'> }): ReactElement {
  const { t } = useTranslation();
  return isExpired(quote, useToday()) ? (
    <Badge tone="warning" label={t('quotes.expired')} />
  ) : (
    <Badge tone={tones[quote.status]} label={t(`terms.quoteStatus.${quote.status}`)} />
  );
}
