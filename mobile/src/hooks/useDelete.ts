import { entityNames, type EntityName } from '@sunrafter/shared/entities';
import { planDeletion } from '@sunrafter/shared/sync/deletion';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/Confirm';
import { showToast } from '../components/Toasts';
import { useSave } from './useAttempt';
import { useErrorText } from './useErrorText';
import { useEditor } from './useServices';
import { useAppStore } from './useStore';

/** Deletes a record after a confirmation that names what goes with it, or says why it cannot go. True if it went. */
export function useDelete(): (entity: EntityName, id: string, name: string) => Promise<boolean> {
  const { t } = useTranslation();
  const store = useAppStore();
  const editor = useEditor();
  const confirm = useConfirm();
  const errorText = useErrorText();
  const save = useSave();

  return async (entity, id, name) => {
    const edit = editor.delete(entity, id);
    const refusal = editor.refusalOf(edit);
    if (refusal) return confirm({ title: t('common.deletion.blocked', { name }), message: errorText(refusal) });

    const along = planDeletion(store.getState().sync.view, entity, id).removed.slice(1);
    const items = entityNames.flatMap((kind) => {
      const count = along.filter((key) => key.entity === kind).length;
      return count ? t(`terms.counted.${kind}`, { count }) : [];
    });
    const message = items.length
      ? t('common.deletion.takesAlong', { items: items.join(', ') })
      : t('common.deletion.final');
    const question = {
      title: t('common.deletion.title', { name }),
      message,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    const isDeleted = (await confirm(question)) && (await save(edit));
    if (isDeleted) showToast(t('common.deletion.done'));
    return isDeleted;
  };
}
