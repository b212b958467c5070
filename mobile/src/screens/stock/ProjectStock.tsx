import { bookingIdFor } from '@sunrafter/shared/entities/conversion';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { AddRow, ListRow } from '../../components/Rows';
import { ShortList } from '../../components/ShortList';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { useSave } from '../../hooks/useAttempt';
import { useTable } from '../../hooks/useRecords';
import { useEditor } from '../../hooks/useServices';
import { MoveSheet } from './MoveSheet';
import { useConfirmShortage } from './useConfirmShortage';
import type { MaterialLine } from './useMaterial';
import { useQuantityText } from './useQuantityText';

function MaterialRow({ line, onPress }: { line: MaterialLine; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const quantityText = useQuantityText();
  const { item, planned, used, unbooked } = line;

  function state(): string {
    if (!planned) return t('stock.parts.extra');
    if (!used) return t('stock.parts.unbooked');
    if (used === planned) return t('stock.booked');
    return t('stock.parts.partly', { used: quantityText(used, item), planned: quantityText(planned, item) });
  }

  return (
    <ListRow
      icon={unbooked ? CircleDashed : CircleCheck}
      iconTone={unbooked ? 'muted' : 'success'}
      title={item.name}
      subtitle={state()}
      trailing={
        <Text variant="label" tone={used ? 'text' : 'muted'} tabular>
          {quantityText(used || planned, item)}
        </Text>
      }
      onPress={onPress}
    />
  );
}

/** A project's parts list and the stock it has used, without a price anywhere. */
export function ProjectStock({ projectId, material }: { projectId: string; material: MaterialLine[] }): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const save = useSave();
  const moves = useTable('stockMove');
  const confirmShortage = useConfirmShortage();
  const [moving, setMoving] = useState<{ itemId?: string }>();
  const toBook = material.flatMap(({ item, unbooked }) => (unbooked ? { item, delta: -unbooked } : []));

  async function bookParts(): Promise<void> {
    const edits = toBook.map(({ item, delta }) => {
      const id = bookingIdFor(projectId, item.id, delta);
      // The id is taken where the same amount was booked and returned before.
      const freeId = moves.get(id) ? undefined : id;
      return editor.create('stockMove', { itemId: item.id, delta, reason: 'project_use', projectId }, freeId);
    });
    if ((await confirmShortage(toBook)) && (await save(...edits))) showToast(t('stock.parts.done'));
  }

  return (
    <>
      {toBook.length > 0 && (
        <Notice message={t('stock.parts.waiting', { count: toBook.length })}>
          <Button icon={PackageCheck} label={t('stock.parts.book')} onPress={bookParts} />
        </Notice>
      )}
      <ShortList
        items={material}
        renderItem={(line) => <MaterialRow line={line} onPress={() => setMoving({ itemId: line.itemId })} />}
      >
        {!material.length && (
          <ListRow icon={Package} iconTone="muted" title={t('stock.parts.none')} subtitle={t('stock.parts.noneHint')} />
        )}
        <AddRow label={t('stock.use')} onPress={() => setMoving({})} />
      </ShortList>
      {moving && <MoveSheet {...moving} action="take" projectId={projectId} onClose={() => setMoving(undefined)} />}
    </>
  );
}
