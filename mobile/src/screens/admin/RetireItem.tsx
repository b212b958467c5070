import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { useSave } from '../../hooks/useAttempt';
import { useDelete } from '../../hooks/useDelete';
import { useRecord } from '../../hooks/useRecords';
import { useEditor } from '../../hooks/useServices';

/** Archives, restores or deletes an item at once, apart from the form around it. */
export function RetireItem({ id, onDeleted }: { id: string; onDeleted(): void }): ReactElement | null {
  const { t } = useTranslation();
  const item = useRecord('stockItem', id);
  const editor = useEditor();
  const save = useSave();
  const remove = useDelete();
  if (!item) return null;
  const action = item.archived ? 'restore' : 'archive';

  const toggle = async (): Promise<void> => {
    if (await save(editor.update('stockItem', item, { archived: !item.archived })))
      showToast(t(`admin.item.${action}.done`));
  };

  return (
    <Card>
      <Text variant="small" tone="muted">
        {t(`admin.item.${action}.hint`)}
      </Text>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={item.archived ? ArchiveRestore : Archive}
          label={t(`admin.item.${action}.label`)}
          onPress={toggle}
        />
        <Button
          variant="danger"
          icon={Trash}
          label={t('common.delete')}
          onPress={async () => (await remove('stockItem', id, item.name)) && onDeleted()}
        />
      </ButtonRow>
    </Card>
  );
}
