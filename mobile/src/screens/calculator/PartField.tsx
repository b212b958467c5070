import type { CataloguePart } from '@sunrafter/shared/entities/calcResult';
import { useFormikContext } from 'formik';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerInput } from '../../components/form/PickerField';
import { useFormat } from '../../hooks/useFormat';
import { useTable } from '../../hooks/useRecords';
import { ratingText } from '../../i18n/solar';
import { byName } from '../../store/orders';
import { itemKey } from '../../store/searchKeys';
import { withPart, type CalculatorValues } from './calculatorForm';

/** The catalogue's panels or inverters. It is nothing while the catalogue has none. */
export function PartField({ part }: { part: CataloguePart }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { values, setValues } = useFormikContext<CalculatorValues>();
  const pickedId = values[`${part}Id`];
  const catalogue = useTable('stockItem');
  const items = useMemo(
    () =>
      catalogue.sortedBy(byName).filter(({ id, kind, archived }) => id === pickedId || (kind === part && !archived)),
    [catalogue, part, pickedId],
  );
  if (!items.length) return null;
  return (
    <PickerInput
      label={t(`terms.itemKind.${part}`)}
      placeholder={t('calculator.fromCatalogue')}
      optional={part === 'inverter'}
      clearable
      items={items}
      keyOf={itemKey}
      describe={({ name, specs, unitPrice }) => ({
        title: name,
        subtitle: [ratingText(specs, format), format.money(unitPrice)].filter(Boolean).join(' · '),
      })}
      value={pickedId}
      onChange={(item) => void setValues(withPart(values, part, item))}
    />
  );
}
