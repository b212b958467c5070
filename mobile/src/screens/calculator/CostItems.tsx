import { catalogueParts, MAX_COST_ITEMS } from '@sunrafter/shared/entities/calcResult';
import { partQuantity } from '@sunrafter/shared/finance/costItems';
import { useFormikContext } from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardList } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { FieldAction } from '../../components/form/FieldButton';
import { Input } from '../../components/form/Input';
import { NumberInput } from '../../components/form/NumberField';
import { useFormField } from '../../components/form/useFormField';
import { Stack } from '../../components/Layout';
import { AddRow } from '../../components/Rows';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../theme/tokens';
import { blankCost, resultOf, type CalculatorValues, type CostRow } from './calculatorForm';

interface RowProps {
  index: number;
  row: CostRow;
  panelCount?: number;
  onRemove?(): void;
}

function CostFields({ index, row, panelCount, onRemove }: RowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const whole = useFormField<CostRow>(`costItems[${index}]`);
  const label = useFormField<string>(`costItems[${index}].label`);
  const amount = useFormField(`costItems[${index}].amount`);
  const { unitPrice, ...typedRow } = row;
  const number = index + 1;
  const name = t('calculator.costs.label', { number });
  const hint =
    unitPrice === undefined
      ? undefined
      : t('calculator.costs.followsCatalogue', {
          price: `${panelCount ? `${format.number(partQuantity(row.part, panelCount))} × ` : ''}${format.money(unitPrice)}`,
        });
  return (
    <Stack gap="sm" style={styles.row}>
      <Field label={name} error={label.error}>
        <Input
          aria-label={name}
          value={row.label}
          onChangeText={label.setValue}
          onBlur={label.onBlur}
          isFaulty={Boolean(label.error)}
          trailing={
            onRemove && <FieldAction icon={Trash} label={t('calculator.costs.remove', { number })} onPress={onRemove} />
          }
        />
      </Field>
      <NumberInput
        label={t('calculator.costs.amount', { number })}
        unit={format.currencySymbol}
        hint={hint}
        value={row.amount}
        error={amount.error}
        onChange={(typed) => whole.setValue({ ...typedRow, amount: typed })}
        onBlur={amount.onBlur}
      />
    </Stack>
  );
}

export function CostItems(): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<CalculatorValues>();
  const { costItems, size } = resultOf(values);
  const setRows = (rows: CostRow[]): void => void setFieldValue('costItems', rows);
  return (
    <CardList>
      {costItems.map((row, index) => (
        <CostFields
          key={index}
          index={index}
          row={row}
          panelCount={size?.panelCount}
          onRemove={
            costItems.length > 1 ? () => setRows(values.costItems.filter((_row, at) => at !== index)) : undefined
          }
        />
      ))}
      {costItems.length < MAX_COST_ITEMS - catalogueParts.length && (
        <AddRow label={t('calculator.costs.add')} onPress={() => setRows([...values.costItems, blankCost])} />
      )}
    </CardList>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.md } });
