import type { Quote } from '@sunrafter/shared/entities/quote';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { JobPicker } from '../../components/JobPicker';
import { Screen } from '../../components/Screen';
import { WithOpenedRecord } from '../../components/WithRecord';
import type { Job } from '../../hooks/useJob';
import { useActor } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { jobOf } from './newQuote';
import { QuoteEditor } from './QuoteEditor';
import { SentQuote } from './SentQuote';
import { useQuoteEditor } from './useQuoteEditor';

function OpenedQuote({ opened, job }: { opened?: Quote; job: Job }): ReactElement {
  const editing = useQuoteEditor(opened, job);
  const { quote, form } = editing;
  // Unsaved edits keep the editor open, even when a colleague sends the quote.
  return quote && quote.status !== 'draft' && !form.dirty ? (
    <SentQuote quote={quote} />
  ) : (
    <QuoteEditor {...editing} job={job} />
  );
}

function JobQuestion({ onPick }: { onPick(job: Job): void }): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  return (
    <Screen title={t('quotes.add')}>
      <EmptyState icon={FileText} title={t('common.job.title')} message={t('quotes.empty.needsJob')}>
        <Button label={t('common.choose')} onPress={() => setPicking(true)} />
      </EmptyState>
      {isPicking && <JobPicker onPick={onPick} onClose={() => setPicking(false)} />}
    </Screen>
  );
}

export function QuoteScreen({ navigation, route: { params = {} } }: ScreenProps<'Quote'>): ReactElement {
  // A new quote takes its VAT and terms from the company, which a first sync may still be fetching.
  const { companyId } = useActor();
  return (
    <WithOpenedRecord entity="company" id={companyId}>
      {() => (
        <WithOpenedRecord entity="quote" id={params.id}>
          {(opened) => {
            const job = jobOf(opened ?? params);
            return job ? <OpenedQuote opened={opened} job={job} /> : <JobQuestion onPick={navigation.setParams} />;
          }}
        </WithOpenedRecord>
      )}
    </WithOpenedRecord>
  );
}
