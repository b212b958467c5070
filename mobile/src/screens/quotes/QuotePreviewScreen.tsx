import type { Quote } from '@sunrafter/shared/entities/quote';
import Share2 from 'lucide-react-native/icons/share-2';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Column } from '../../components/Column';
import { Loading } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { WithRecord } from '../../components/WithRecord';
import { useServices } from '../../hooks/useServices';
import { useIsFirstSync } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { brand, radius, space } from '../../theme/tokens';
import { QuoteStatusBadge } from './QuoteStatusBadge';
import { useQuoteDocument, useQuotePdf } from './useQuotePdf';

function Preview({ quote }: { quote: Quote }): ReactElement {
  const { t } = useTranslation();
  const { DocumentView } = useServices();
  const { share, send } = useQuotePdf();
  const documentOf = useQuoteDocument();
  // A draft prints from other records, which a first sync may not have brought yet.
  const isFirstSync = useIsFirstSync();
  const [html, setHtml] = useState<string>();
  useEffect(() => {
    let isCurrent = true;
    if (!isFirstSync) void documentOf(quote).then((made) => isCurrent && setHtml(made));
    return () => void (isCurrent = false);
  }, [documentOf, quote, isFirstSync]);

  return (
    <Screen
      title={t('quotes.preview')}
      subtitle={quote.number}
      actions={<QuoteStatusBadge quote={quote} />}
      scrolls={false}
      footer={
        quote.status === 'draft' ? (
          <ButtonRow>
            <Button variant="secondary" label={t('quotes.shareDraft')} onPress={() => share(quote)} />
            <Button icon={Share2} label={t('quotes.send.action')} onPress={() => send(quote)} />
          </ButtonRow>
        ) : (
          <Button icon={Share2} label={t('quotes.share')} onPress={() => share(quote)} />
        )
      }
    >
      <Column style={styles.desk}>
        <View style={styles.sheet}>{html ? <DocumentView html={html} title={quote.number} /> : <Loading />}</View>
      </Column>
    </Screen>
  );
}

export function QuotePreviewScreen({ route }: ScreenProps<'QuotePreview'>): ReactElement {
  return (
    <WithRecord entity="quote" id={route.params.id}>
      {(quote) => <Preview quote={quote} />}
    </WithRecord>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, paddingHorizontal: space.sm, paddingVertical: space.sm },
  sheet: { flex: 1, borderRadius: radius.field, backgroundColor: brand.white, overflow: 'hidden' },
});
