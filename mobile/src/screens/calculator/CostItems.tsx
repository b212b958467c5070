import { catalogueParts, MAX_COST_ITEMS } from '@sunrafter/shared/entities/calcResult';
import { useFormikContext } from 'formik';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { FieldAction } from '../../components/form/FieldButton';
import { NumberInput } from '../../components/form/NumberField';
import { useFormField } from '../../components/form/useFormField';
import { Row } from '../../components/Layout';
import { AddRow } from '../../components/Rows';
import { useFormat } from '../../hooks/useFormat';
import { space, typeScale } from '../../theme/tokens';
import { blankCost, resultOf, withAmount, type CalculatorValues, type CostRow } from './calculatorForm';
import { CostSheet } from './CostSheet';

/** Leaves room for the rows that picking a panel and an inverter adds. */
const MAX_TYPED_ITEMS = MAX_COST_ITEMS - catalogueParts.length;

function CostField({ index, row, onEdit }: { index: number; row: CostRow; onEdit(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { setValue } = useFormField<CostRow>(`costItems[${index}]`);
  const { error, onBlur } = useFormField(`costItems[${index}].amount`);
  const { label, amount, unitPrice } = row;
  return (
    <Row gap="xs" align="flex-start" style={styles.row}>
      <NumberInput
        label={label}
        unit={format.currencySymbol}
        hint={unitPrice ? t('calculator.costs.followsCatalogue', { price: format.money(unitPrice) }) : undefined}
        value={amount}
        error={error}
        onChange={(typed) => setValue(withAmount(row, typed))}
        onBlur={onBlur}
        grow
      />
      <View style={styles.besideInput}>
        <FieldAction icon={Pencil} label={t('calculator.costs.edit', { label })} onPress={onEdit} />
      </View>
    </Row>
  );
}

export function CostItems(): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<CalculatorValues>();
  const { costItems: rows } = resultOf(values);
  const { error } = useFormField('costItems');
  const [editedIndex, setEditedIndex] = useState<number>();

  function replace(index: number, edited: CostRow[]): void {
    void setFieldValue('costItems', [...rows.slice(0, index), ...edited, ...rows.slice(index + 1)]);
    setEditedIndex(undefined);
  }

  return (
    <Field label={t('calculator.costs.title')} error={error}>
      <CardList>
        {rows.map((row, index) => (
          <CostField key={index} index={index} row={row} onEdit={() => setEditedIndex(index)} />
        ))}
        {rows.length < MAX_TYPED_ITEMS && (
          <AddRow label={t('calculator.costs.add')} onPress={() => setEditedIndex(rows.length)} />
        )}
      </CardList>
      {editedIndex !== undefined && (
        <CostSheet
          row={rows[editedIndex] ?? blankCost}
          canRemove={editedIndex < rows.length}
          onDone={(...edited) => replace(editedIndex, edited)}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  besideInput: { marginTop: typeScale.label.lineHeight + space.sm, marginRight: -space.md },
});
