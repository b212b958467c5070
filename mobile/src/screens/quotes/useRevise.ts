import { useNavigation } from '@react-navigation/native';
import { dayOf } from '@sunrafter/shared/dates';
import { quoteDefaults, type Quote } from '@sunrafter/shared/entities/quote';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toasts';
import { useAttempt } from '../../hooks/useAttempt';
import { useEditor } from '../../hooks/useServices';
import { useCompany } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { jobOf } from './newQuote';
import { draftOf } from './quoteForm';

/** Copies the quote to a draft with a number and validity of its own, and opens that. */
export function useRevise(quote: Quote): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Quote'>['navigation']>();
  const editor = useEditor();
  const company = useCompany();
  const attempt = useAttempt();
  const isBusy = useRef(false);

  async function revise(): Promise<void> {
    const { validUntil } = quoteDefaults(company, dayOf(Date.now()));
    const copy = editor.create('quote', {
      ...jobOf(quote),
      ...draftOf(quote),
      validUntil,
      number: await editor.nextQuoteNumber(),
    });
    await editor.save(copy);
    const sentIn = quote.snapshot?.company.currency;
    if (sentIn === company?.currency) showToast(t('quotes.revised', { number: quote.number }));
    else showToast(t('quotes.revisedFromCurrency', { currency: sentIn }), 'warning');
    navigation.replace('Quote', { id: copy.recordId });
  }

  return async () => {
    if (isBusy.current) return;
    isBusy.current = true;
    isBusy.current = await attempt(revise);
  };
}
