import { useNavigation } from '@react-navigation/native';
import type { Quote } from '@sunrafter/shared/entities/quote';
import { quoteTotals } from '@sunrafter/shared/finance/quoteTotals';
import type { ReactElement } from 'react';
import { Row, Stack } from '../../components/Layout';
import { ListRow } from '../../components/Rows';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { QuoteStatusBadge } from './QuoteStatusBadge';
import { useQuoteFormat } from './useQuoteFormat';

/** Led by the customer's name if one is given, else by the quote's number. */
export function QuoteRow({ quote, customerName }: { quote: Quote; customerName?: string }): ReactElement {
  const navigation = useNavigation();
  const format = useQuoteFormat(quote);
  const day = format.nearDay(quote.statusChangedAt).replace(/ /g, '\u00a0');
  return (
    <ListRow
      title={customerName ?? quote.number}
      subtitle={customerName ? `${quote.number} · ${day}` : day}
      trailing={
        <Stack gap="xs" align="flex-end">
          <Text variant="label" tabular>
            {format.money(quoteTotals(quote).total)}
          </Text>
          <Row gap="xs">
            <SyncMark id={quote.id} />
            <QuoteStatusBadge quote={quote} />
          </Row>
        </Stack>
      }
      onPress={() => navigation.navigate('Quote', { id: quote.id })}
    />
  );
}
