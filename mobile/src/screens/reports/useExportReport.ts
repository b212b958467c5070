import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../hooks/useAttempt';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { useAppStore, useCompany, useSettings } from '../../hooks/useStore';
import { letterhead } from '../../pdf/letterhead';
import { pdfDocument } from '../../pdf/pdfDocument';
import { useLogoLoader } from '../../pdf/useLogoLoader';
import { reportPages, type PrintedReport } from './reportPages';
import { rangeText } from './wording';

/** Makes the report's PDF on the device, and shares or downloads it. */
export function useExportReport(): (printed: PrintedReport) => Promise<boolean> {
  const { t } = useTranslation();
  const format = useFormat();
  const attempt = useAttempt();
  const loadLogo = useLogoLoader();
  const store = useAppStore();
  const company = useCompany();
  const { language } = useSettings();
  const { renderPdf, shareFile } = useServices();
  return (printed) =>
    attempt(async () => {
      const { from, to } = printed.filter;
      const name = t('reports.pdf.title');
      const pages = reportPages(printed, { t, format, records: store.getState().sync.view });
      const document = pdfDocument({ title: `${name} · ${rangeText(printed.filter, format)}`, language }, [
        company && letterhead(company, await loadLogo(company.logoFileId), t),
        pages,
      ]);
      await shareFile(await renderPdf(document, `${name}_${from}_${to}.pdf`));
    });
}
