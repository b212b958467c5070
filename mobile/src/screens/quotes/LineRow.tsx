import type { QuoteLine } from '@sunrafter/shared/entities/quote';
import { lineTotal } from '@sunrafter/shared/finance/quoteTotals';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/Rows';
import { Text } from '../../components/Text';
import type { Format } from '../../i18n/format';
import { quantityText } from '../../i18n/quoteFigures';

interface Props {
  line: QuoteLine;
  format: Format;
  onPress?(line: QuoteLine): void;
}

/** Memoized, so that typing elsewhere in a long quote redraws none of its lines. */
export const LineRow = memo(function LineRow({ line, format, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={line.label}
      subtitle={`${quantityText(line, format)} × ${format.money(line.unitPrice)}`}
      trailing={
        <Text variant="small" tabular>
          {line.unitPrice ? format.money(lineTotal(line)) : t('quotes.line.included')}
        </Text>
      }
      onPress={onPress && (() => onPress(line))}
    />
  );
});
