import { costItemSchema } from '@sunrafter/shared/entities/calcResult';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../components/Button';
import { FormSheet } from '../../components/form/FormSheet';
import { NumberField } from '../../components/form/NumberField';
import { Submit } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { useFormat } from '../../hooks/useFormat';
import { withAmount, type CostRow } from './calculatorForm';

interface Props {
  row: CostRow;
  canRemove: boolean;
  /** Gets the edited row, or none if it was removed. */
  onDone(...rows: CostRow[]): void;
  onClose(): void;
}

export function CostSheet({ row, canRemove, onDone, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useForm({
    schema: costItemSchema,
    initialValues: row,
    onSubmit: (edited) => onDone(edited.amount === row.amount ? edited : withAmount(edited, edited.amount)),
  });
  return (
    <FormSheet
      form={form}
      title={t('calculator.costs.item')}
      onClose={onClose}
      footer={
        <ButtonRow>
          {canRemove && <Button variant="danger" label={t('quotes.line.remove')} onPress={() => onDone()} />}
          <Submit label={t('quotes.line.apply')} />
        </ButtonRow>
      }
    >
      <TextField name="label" label={t('quotes.line.label')} />
      <NumberField name="amount" label={t('quotes.line.amount')} unit={format.currencySymbol} />
    </FormSheet>
  );
}
