import type { QuoteLine } from '@sunrafter/shared/entities/quote';
import { MAX_QUOTE_LINES } from '@sunrafter/shared/entities/quoteSnapshot';
import type { StockItem } from '@sunrafter/shared/entities/stockItem';
import { quoteLinesOf } from '@sunrafter/shared/finance/costItems';
import { useFormikContext } from 'formik';
import Calculator from 'lucide-react-native/icons/calculator';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { useFormField } from '../../components/form/useFormField';
import { Notice } from '../../components/Notice';
import { PickerSheet } from '../../components/PickerSheet';
import { AddRow, ListRow } from '../../components/Rows';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { ratingText } from '../../i18n/solar';
import { byName } from '../../store/orders';
import { itemKey } from '../../store/searchKeys';
import { LineRow } from './LineRow';
import { LineSheet } from './LineSheet';
import { systemOf, type Draft } from './quoteForm';

/** A draft's lines, and the ways to add one: from the catalogue, typed freely, or all at once from its calculation. */
export function QuoteLines(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const records = useRecords();
  const { values, setStatus } = useFormikContext<Draft>();
  const { value: lines, error, setValue } = useFormField<QuoteLine[]>('lines');
  const [isPicking, setPicking] = useState(false);
  const [edited, setEdited] = useState<Partial<QuoteLine>>();
  const catalogue = records.table('stockItem');
  const items = useMemo(() => catalogue.sortedBy(byName).filter(({ archived }) => !archived), [catalogue]);
  const calculation = records.get('calcResult', values.calcResultId);

  function setLines(next: QuoteLine[]): void {
    setValue(next);
    setStatus(undefined);
  }
  function addFreeLine(): void {
    setPicking(false);
    setEdited({ qty: 1 });
  }
  /** The first panel line starts with as many panels as the design or calculation has. */
  function addItem({ id, name, kind, unit, unitPrice }: StockItem): void {
    const { system, components } = systemOf(values, records);
    const isFirstPanel = kind === 'panel' && !components.some((component) => component.kind === 'panel');
    setEdited({ itemId: id, label: name, unit, unitPrice, qty: (isFirstPanel && system?.panelCount) || 1 });
  }

  return (
    <>
      <CardList>
        {lines.map((line, index) => (
          <LineRow key={index} line={line} format={format} onPress={setEdited} />
        ))}
        {!lines.length && (
          <ListRow
            icon={ReceiptText}
            iconTone="muted"
            title={t('quotes.line.none')}
            subtitle={t('quotes.line.noneHint')}
          />
        )}
        {!lines.length && calculation && (
          <AddRow
            icon={Calculator}
            label={t('quotes.line.fromCalculation')}
            onPress={() => setLines(quoteLinesOf(calculation, records))}
          />
        )}
        {lines.length < MAX_QUOTE_LINES && (
          <AddRow label={t('quotes.line.add')} onPress={() => (items.length ? setPicking(true) : addFreeLine())} />
        )}
      </CardList>
      {error ? <Notice tone="error" message={`${t('quotes.totals.subtotal')}: ${error}`} /> : null}
      {isPicking && (
        <PickerSheet
          title={t('quotes.line.add')}
          items={items}
          keyOf={itemKey}
          describe={({ name, kind, specs, unitPrice }) => ({
            title: name,
            subtitle: [t(`terms.itemKind.${kind}`), ratingText(specs, format)].filter(Boolean).join(' · '),
            trailing: (
              <Text variant="small" tabular>
                {format.money(unitPrice)}
              </Text>
            ),
          })}
          footer={<Button variant="secondary" icon={PencilLine} label={t('quotes.line.free')} onPress={addFreeLine} />}
          onPick={addItem}
          onClose={() => setPicking(false)}
        />
      )}
      {edited && <LineSheet line={edited} lines={lines} onChange={setLines} onClose={() => setEdited(undefined)} />}
    </>
  );
}
