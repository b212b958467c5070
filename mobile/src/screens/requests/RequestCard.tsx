import { useNavigation } from '@react-navigation/native';
import type { Quote } from '@sunrafter/shared/entities/quote';
import { isOpenRequest, type Request } from '@sunrafter/shared/entities/request';
import { quoteTotals } from '@sunrafter/shared/finance/quoteTotals';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { StripeCard } from '../../components/StripeCard';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useJobRecords } from '../../hooks/useJob';
import { useNow } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import { useStatusNames } from '../../hooks/useStatusNames';
import { statusColors } from '../../theme/tokens';
import { useQuoteFormat } from '../quotes/useQuoteFormat';
import { RequestSyncMark } from './RequestSyncMark';
import { WaitingBadge } from './WaitingBadge';

function QuoteTotal({ quote }: { quote: Quote }): ReactElement {
  return (
    <Text variant="label" tabular>
      {useQuoteFormat(quote).money(quoteTotals(quote).total)}
    </Text>
  );
}

function NextAction({ at }: { at: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const tone = Date.parse(at) < useNow() ? 'muted' : 'info';
  return (
    <Row gap="xs">
      <Icon icon={CalendarClock} tone={tone} size={14} label={t('requests.nextAction')} />
      <Text variant="small" tone={tone} grow>
        {format.moment(at)}
      </Text>
    </Row>
  );
}

interface Props {
  request: Request;
  onPressStatus(requestId: string): void;
}

export const RequestCard = memo(function RequestCard({ request, onPressStatus }: Props): ReactElement {
  const { id } = request;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const status = useStatusNames().statusName(request.status);
  const name = useRecord('customer', request.customerId)?.name ?? t('terms.entity.request');
  const assignee = useRecord('member', request.assigneeId);
  const [latestQuote] = useJobRecords('quote', { requestId: id });
  return (
    <StripeCard
      status={status}
      color={statusColors[request.status]}
      stripeLabel={t('requests.status.changeOf', { name, status })}
      onPressStripe={() => onPressStatus(id)}
      onPress={() => navigation.navigate('Request', { id })}
    >
      <Stack gap="none">
        <Row align="baseline">
          <Text variant="subheading" numberOfLines={2} grow>
            {name}
          </Text>
          <Text variant="caption" tone="muted">
            {format.nearDay(request.createdAt)}
          </Text>
        </Row>
        <Text variant="small" tone={request.siteAddress ? 'secondary' : 'muted'} numberOfLines={1}>
          {request.siteAddress || t('requests.noSite')}
        </Text>
        {request.nextActionAt !== null && isOpenRequest(request) && <NextAction at={request.nextActionAt} />}
      </Stack>
      <Row wrap justify="space-between">
        <Row style={styles.shrinks}>
          {assignee && <Avatar name={assignee.name} />}
          <Text variant="small" tone="muted" numberOfLines={1} style={styles.shrinks}>
            {assignee?.name ?? t('common.unassigned')}
          </Text>
        </Row>
        <Row wrap style={styles.shrinks}>
          <RequestSyncMark request={request} labelled={!latestQuote} />
          {request.status === 'new' && <WaitingBadge request={request} />}
          {latestQuote && <QuoteTotal quote={latestQuote} />}
        </Row>
      </Row>
    </StripeCard>
  );
});

const styles = StyleSheet.create({ shrinks: { flexShrink: 1 } });
