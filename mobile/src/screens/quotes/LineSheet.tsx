import { quoteLineSchema, type QuoteLine } from '@sunrafter/shared/entities/quote';
import { lineTotal } from '@sunrafter/shared/finance/quoteTotals';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../components/Button';
import { IconButton } from '../../components/Disc';
import { FormSheet } from '../../components/form/FormSheet';
import { ifValid } from '../../components/form/liveValues';
import { NumberField } from '../../components/form/NumberField';
import { Submit } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextField';
import { useForm, valuesOf } from '../../components/form/useForm';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

const amountSchema = quoteLineSchema.pick(['qty', 'unitPrice']);

interface Props {
  /** One of `lines`, or the start of a new one. */
  line: Partial<QuoteLine>;
  lines: QuoteLine[];
  onChange(lines: QuoteLine[]): void;
  onClose(): void;
}

export function LineSheet({ line, lines, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const others = lines.filter((other) => other !== line);
  const isNew = others.length === lines.length;
  const [place, setPlace] = useState(isNew ? lines.length : lines.indexOf(line as QuoteLine));

  function finish(...edited: QuoteLine[]): void {
    onChange([...others.slice(0, place), ...edited, ...others.slice(place)]);
    onClose();
  }
  const form = useForm({ schema: quoteLineSchema, initialValues: valuesOf(quoteLineSchema, line), onSubmit: finish });
  const priced = ifValid(amountSchema, form.values);

  return (
    <FormSheet
      form={form}
      title={isNew ? t('quotes.line.add') : t('quotes.line.place', { place: place + 1, all: lines.length })}
      onClose={onClose}
      footer={
        <ButtonRow>
          {!isNew && <Button variant="danger" label={t('quotes.line.remove')} onPress={() => finish()} />}
          <Submit label={t(isNew ? 'quotes.line.addToQuote' : 'quotes.line.apply')} />
        </ButtonRow>
      }
    >
      <TextField name="label" label={t('quotes.line.label')} />
      <Row gap="md" align="flex-start">
        <NumberField name="qty" label={t('quotes.line.qty')} unit={line.unit ?? undefined} grow />
        <NumberField name="unitPrice" label={t('quotes.line.unitPrice')} unit={format.currencySymbol} grow />
      </Row>
      <Row>
        <Stack gap="none" grow>
          <Text variant="caption" tone="muted">
            {t('quotes.line.amount')}
          </Text>
          <Text variant="heading" tabular>
            {priced ? format.money(lineTotal(priced)) : '–'}
          </Text>
        </Stack>
        {!isNew && others.length > 0 && (
          <>
            <IconButton
              icon={ArrowUp}
              label={t('quotes.line.up')}
              disabled={place === 0}
              onPress={() => setPlace(place - 1)}
            />
            <IconButton
              icon={ArrowDown}
              label={t('quotes.line.down')}
              disabled={place === others.length}
              onPress={() => setPlace(place + 1)}
            />
          </>
        )}
      </Row>
    </FormSheet>
  );
}
