import { useNavigation } from '@react-navigation/native';
import type { Quote } from '@sunrafter/shared/entities/quote';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { QuickAction } from '../../components/Disc';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { InfoRow } from '../../components/Rows';
import { Screen } from '../../components/Screen';
import { SyncMark } from '../../components/SyncMark';
import { useJob } from '../../hooks/useJob';
import { LineRow } from './LineRow';
import { QuoteAnswer } from './QuoteAnswer';
import { QuoteStatusBadge } from './QuoteStatusBadge';
import { quoteSubtitle } from './quoteSubtitle';
import { TotalsCard } from './TotalsCard';
import { useQuoteFormat } from './useQuoteFormat';
import { useQuotePdf } from './useQuotePdf';
import { useRevise } from './useRevise';

const chevron = <Icon icon={ChevronRight} size={18} />;

/** A quote that the customer holds. Only its status can still change. */
export function SentQuote({ quote }: { quote: Quote }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useQuoteFormat(quote);
  const { site, customer } = useJob(quote);
  const { share } = useQuotePdf();
  const revise = useRevise(quote);
  const { id, status, validUntil } = quote;
  const snapshot = quote.snapshot!;

  return (
    <Screen
      title={quote.number}
      subtitle={quoteSubtitle(snapshot.customer.name, snapshot.system, format)}
      actions={<QuoteStatusBadge quote={quote} />}
      footer={<QuoteAnswer quote={quote} onRevise={revise} />}
    >
      <Row align="flex-start">
        <QuickAction
          icon={Eye}
          label={t('quotes.preview')}
          onPress={() => navigation.navigate('QuotePreview', { id })}
        />
        <QuickAction icon={Share2} label={t('quotes.share')} onPress={() => share(quote)} />
        <QuickAction icon={FilePenLine} label={t('quotes.revise')} onPress={revise} />
      </Row>
      <CardList>
        {customer && (
          <InfoRow
            label={t('terms.entity.customer')}
            value={customer.name}
            trailing={chevron}
            onPress={() => navigation.navigate('Customer', { id: customer.id })}
          />
        )}
        {site && (
          <InfoRow
            label={t(`terms.entity.${'name' in site ? 'project' : 'request'}`)}
            value={'name' in site ? site.name : site.siteAddress || format.day(site.createdAt)}
            trailing={chevron}
            onPress={() => navigation.navigate('name' in site ? 'Project' : 'Request', { id: site.id })}
          />
        )}
        <InfoRow
          label={t('terms.quoteStatus.sent')}
          value={format.longDay(snapshot.issuedOn)}
          trailing={<SyncMark id={id} />}
        />
        {status === 'sent' ? (
          <InfoRow label={t('quotes.validUntil')} value={validUntil && format.longDay(validUntil)} />
        ) : (
          <InfoRow label={t('quotes.answered')} value={format.longDay(quote.statusChangedAt)} />
        )}
      </CardList>
      {quote.lines.length > 0 && (
        <CardList>
          {quote.lines.map((line, index) => (
            <LineRow key={index} line={line} format={format} />
          ))}
        </CardList>
      )}
      <TotalsCard prices={quote} format={format} forecastFor={quote.showFinancials ? snapshot : null} />
    </Screen>
  );
}
