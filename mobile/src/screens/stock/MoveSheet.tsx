import { addQuantities, quantityOf, usesOf } from '@sunrafter/shared/entities/stockMove';
import { invalid } from '@sunrafter/shared/validation/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormSheet } from '../../components/form/FormSheet';
import { NumberField } from '../../components/form/NumberField';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { showToast } from '../../components/Toasts';
import { useTable } from '../../hooks/useRecords';
import { useEditor } from '../../hooks/useServices';
import { ProjectField } from '../projects/ProjectField';
import { deltaOf, moveFormSchema, reasonsFor, reasonText, type MoveAction } from './moveForm';
import { StockItemField } from './StockItemField';
import { useConfirmShortage } from './useConfirmShortage';
import { useQuantityText } from './useQuantityText';

interface Props {
  action: MoveAction;
  /** Without it, the sheet asks for the item. */
  itemId?: string;
  /** With it, the sheet uses stock on that project or returns it from there. */
  projectId?: string;
  onClose(): void;
}

/** Books one stock move. */
export function MoveSheet({ onClose, ...given }: Props): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const items = useTable('stockItem');
  const moves = useTable('stockMove');
  const quantityText = useQuantityText();
  const confirmShortage = useConfirmShortage();
  const inStock = (itemId: string): number => quantityOf(moves.where('itemId', itemId));
  const onSite = (itemId: string, projectId: string): number =>
    Math.max(0, -quantityOf(usesOf(moves.where('projectId', projectId), itemId)));

  const form = useForm({
    schema: moveFormSchema,
    initialValues: {
      action: given.action,
      itemId: given.itemId ?? null,
      projectId: given.projectId ?? null,
      reason: given.projectId ? ('project_use' as const) : reasonsFor[given.action][0],
      amount: null as number | null,
      note: '',
    },
    async onSubmit({ action, amount, itemId, reason, note, ...values }) {
      const item = items.get(itemId);
      const projectId = reason === 'project_use' ? values.projectId : null;
      if (!item) throw invalid('itemId', 'required');
      if (action === 'add' && projectId && amount > onSite(itemId, projectId)) {
        form.setFieldError('amount', t('stock.tooManyBack', { qty: quantityText(onSite(itemId, projectId), item) }));
        return;
      }

      const delta = deltaOf(action, amount, inStock(itemId));
      if (delta) {
        if (!(await confirmShortage([{ item, delta }]))) return;
        await editor.save(editor.create('stockMove', { itemId, delta, reason, projectId, note }));
      }
      showToast(t(delta ? 'stock.booked' : 'stock.countMatches'));
      onClose();
    },
  });
  const { action, reason, amount, itemId, projectId } = form.values;
  const item = items.get(itemId);
  const isReturn = action === 'add' && reason === 'project_use';

  function hint(): string | undefined {
    if (!item) return undefined;
    if (isReturn && projectId) return t('stock.hint.onSite', { qty: quantityText(onSite(item.id, projectId), item) });
    const qty = inStock(item.id);
    if (amount === null || !(amount >= 0)) return t('stock.hint.now', { qty: quantityText(qty, item) });
    const left = addQuantities(qty, deltaOf(action, amount, qty));
    return t('stock.hint.after', { qty: quantityText(qty, item), left: quantityText(left, item) });
  }

  return (
    <FormSheet
      form={form}
      title={(given.itemId && item?.name) || t('stock.use')}
      submitLabel={t(`stock.submit.${isReturn ? 'return' : action}`)}
      onClose={onClose}
    >
      {!given.itemId && <StockItemField name="itemId" />}
      {given.projectId && item && (isReturn || onSite(item.id, given.projectId) > 0) ? (
        <ChoiceField
          name="action"
          label={t('stock.reason')}
          options={['take', 'add'].map((value) => ({ value, label: reasonText('project_use', value === 'add', t) }))}
        />
      ) : null}
      {!given.projectId && action !== 'count' && (
        <ChoiceField
          name="reason"
          label={t('stock.reason')}
          options={reasonsFor[action].map((value) => ({ value, label: reasonText(value, action === 'add', t) }))}
        />
      )}
      {!given.projectId && reason === 'project_use' && <ProjectField name="projectId" />}
      <NumberField
        name="amount"
        label={t(action === 'count' ? 'stock.counted' : 'stock.quantity')}
        unit={item?.unit}
        hint={hint()}
      />
      <TextField name="note" label={t('stock.note')} optional submits />
    </FormSheet>
  );
}
