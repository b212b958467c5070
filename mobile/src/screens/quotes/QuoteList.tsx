import { useNavigation } from '@react-navigation/native';
import type { Quote } from '@sunrafter/shared/entities/quote';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddRow, ListRow } from '../../components/Rows';
import { ShortList } from '../../components/ShortList';
import type { Job } from '../../hooks/useJob';
import { newestFirst, sorted } from '../../store/orders';
import { QuoteRow } from './QuoteRow';

/** The quotes of a detail screen, newest first. Given a job, it offers a new one for it. */
export function QuoteList({ quotes, job }: { quotes: readonly Quote[]; job?: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ShortList items={sorted(quotes, newestFirst)} renderItem={(quote) => <QuoteRow quote={quote} />}>
      {!quotes.length && (
        <ListRow
          icon={FileText}
          iconTone="muted"
          title={t('quotes.empty.title')}
          subtitle={t(job ? 'quotes.empty.message' : 'quotes.empty.needsJob')}
        />
      )}
      {job && <AddRow label={t('quotes.add')} onPress={() => navigation.navigate('Quote', job)} />}
    </ShortList>
  );
}
