import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { DeleteButton } from '../../components/form/DeleteButton';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { useSave } from '../../hooks/useAttempt';
import { useRecord } from '../../hooks/useRecords';
import { useEditor } from '../../hooks/useServices';

/** Archives, restores or deletes an item at once, apart from the form around it. */
export function RetireItem({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation();
  const item = useRecord('stockItem', id);
  const editor = useEditor();
  const save = useSave();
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
        <DeleteButton entity="stockItem" id={id} name={item.name} label={t('common.delete')} />
      </ButtonRow>
    </Card>
  );
}
