import type { QuotedSystem } from '@sunrafter/shared/entities/quoteSnapshot';
import { quoteForecast } from '@sunrafter/shared/finance/quoteForecast';
import { quoteTotals, type Priced } from '@sunrafter/shared/finance/quoteTotals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { Format } from '../../i18n/format';
import { sumRows } from '../../i18n/quoteFigures';
import { paybackText } from '../../i18n/solar';

function Sum({ label, value, isTotal }: { label: string; value: string; isTotal?: boolean }): ReactElement {
  return (
    <Row accessible role="group" aria-label={`${label}: ${value}`} justify="space-between" wrap>
      <Text variant={isTotal ? 'strong' : 'small'} tone={isTotal ? 'text' : 'muted'}>
        {label}
      </Text>
      <Text variant={isTotal ? 'title' : 'small'} tabular>
        {value}
      </Text>
    </Row>
  );
}

interface Props {
  /** Absent while a rate is not a valid number. */
  prices?: Priced;
  format: Format;
  /** The system whose payback the PDF prints, if it prints one. */
  forecastFor: QuotedSystem | null;
}

export function TotalsCard({ prices, format, forecastFor }: Props): ReactElement {
  const { t } = useTranslation();
  const total = prices && quoteTotals(prices).total;
  const forecast = forecastFor && total !== undefined && quoteForecast(forecastFor, total);
  return (
    <Card raised>
      {prices && (
        <>
          <Stack gap="xs">
            {sumRows(prices, t, format).map(([label, value]) => (
              <Sum key={label} label={label} value={value} />
            ))}
          </Stack>
          <Divider />
        </>
      )}
      <Sum isTotal label={t('quotes.totals.total')} value={total === undefined ? '–' : format.money(total)} />
      {forecast && total > 0 && (
        <Sum label={t('calculator.results.payback')} value={paybackText(forecast.paybackYears, t, format)} />
      )}
    </Card>
  );
}
