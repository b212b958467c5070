import type { Quote } from '@sunrafter/shared/entities/quote';
import { useMemo } from 'react';
import { useFormat, type ScreenFormat } from '../../hooks/useFormat';
import { useCompany, useSettings } from '../../hooks/useStore';
import { createFormat } from '../../i18n/format';

/** A sent quote keeps the currency that it was sent in, whatever the company uses by now. */
export function useQuoteFormat({ snapshot }: Pick<Quote, 'snapshot'>): ScreenFormat {
  const format = useFormat();
  const { language } = useSettings();
  const current = useCompany()?.currency;
  const frozen = snapshot?.company.currency;
  return useMemo(
    () => (frozen && frozen !== current ? { ...format, ...createFormat(language, frozen) } : format),
    [format, language, current, frozen],
  );
}
