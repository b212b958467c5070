import { dayOf } from '@sunrafter/shared/dates';
import { sendObstacle, sendPayload, type Quote } from '@sunrafter/shared/entities/quote';
import { takeSnapshot, type QuoteSnapshot } from '@sunrafter/shared/entities/quoteSnapshot';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Unreachable } from '../../api/HttpClient';
import { useConfirm } from '../../components/Confirm';
import { showToast } from '../../components/Toasts';
import { useAttempt } from '../../hooks/useAttempt';
import { useEngine, useServices } from '../../hooks/useServices';
import { useAppStore } from '../../hooks/useStore';
import { quoteDocument } from '../../pdf/quote/quoteDocument';
import { useLogoLoader } from '../../pdf/useLogoLoader';
import type { AppState } from '../../store/createStore';
import type { LocalFile } from '../../sync/Editor';

/** A draft is printed from the records as they stand now. */
const snapshotOf = (quote: Quote, { sync, settings }: AppState): QuoteSnapshot =>
  quote.snapshot ?? takeSnapshot(quote, sync.view, dayOf(Date.now()), settings.language, settings.units);

export function useQuoteDocument(): (quote: Quote) => Promise<string> {
  const { i18n } = useTranslation();
  const store = useAppStore();
  const loadLogo = useLogoLoader();
  return useCallback(
    async (quote) => {
      const snapshot = snapshotOf(quote, store.getState());
      return quoteDocument(quote, snapshot, i18n, await loadLogo(snapshot.company.logoFileId));
    },
    [i18n, store, loadLogo],
  );
}

interface QuotePdf {
  /** Hands the PDF over and changes nothing. */
  share(quote: Quote): Promise<unknown>;
  /** Freezes a draft along with its PDF, after a confirmation, and hands that PDF over. */
  send(draft: Quote): Promise<unknown>;
}

export function useQuotePdf(): QuotePdf {
  const { t } = useTranslation();
  const store = useAppStore();
  const { editor, files } = useEngine();
  const { renderPdf, shareFile } = useServices();
  const documentOf = useQuoteDocument();
  const attempt = useAttempt();
  const confirm = useConfirm();

  const render = async (quote: Quote): Promise<LocalFile> => renderPdf(await documentOf(quote), `${quote.number}.pdf`);

  /** The very file that was sent. Out of its reach, the frozen record prints the same again. */
  async function share(quote: Quote): Promise<void> {
    const sent = store.getState().sync.view.get('fileRecord', quote.status === 'draft' ? null : quote.pdfFileId);
    try {
      if (sent) return await shareFile({ ...sent, uri: await files.open(sent) });
    } catch (error) {
      if (!(error instanceof Unreachable)) throw error;
    }
    await shareFile(await render(quote));
  }

  async function send(draft: Quote): Promise<unknown> {
    const snapshot = snapshotOf(draft, store.getState());
    const quote: Quote = { ...draft, status: 'sent', snapshot };
    const obstacle = sendObstacle(quote, snapshot);
    if (obstacle) return confirm({ title: t('quotes.send.notYet'), message: t(`quotes.send.${obstacle}`) });
    const question = {
      title: t('quotes.send.title', { number: quote.number }),
      message: t('quotes.send.message'),
      confirmLabel: t('quotes.send.confirm'),
    };
    if (!(await confirm(question))) return;
    const pdf = await render(quote);
    await editor.save(
      { ...editor.update('quote', draft, {}), payload: sendPayload(quote) },
      editor.upload(pdf, { quoteId: quote.id }),
    );
    showToast(t('quotes.send.done'));
    await shareFile(pdf);
  }

  return { share: (quote) => attempt(() => share(quote)), send: (draft) => attempt(() => send(draft)) };
}
