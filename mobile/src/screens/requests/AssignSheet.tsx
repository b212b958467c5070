import type { Request } from '@sunrafter/shared/entities/request';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { PickerSheet } from '../../components/PickerSheet';
import { useSave } from '../../hooks/useAttempt';
import { useActiveMembers } from '../../hooks/useMembers';
import { useEditor } from '../../hooks/useServices';

export function AssignSheet({ request, onClose }: { request: Request; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const save = useSave();
  const assign = (assigneeId: string | null): Promise<boolean> =>
    save(editor.update('request', request, { assigneeId }));
  return (
    <PickerSheet
      title={t('requests.assignee')}
      items={useActiveMembers()}
      selectedId={request.assigneeId}
      describe={({ name, role }) => ({
        title: name,
        subtitle: t(`terms.role.${role}`),
        leading: <Avatar name={name} />,
      })}
      footer={
        request.assigneeId && (
          <Button variant="secondary" label={t('requests.unassign')} onPress={() => assign(null).then(onClose)} />
        )
      }
      onPick={({ id }) => assign(id)}
      onClose={onClose}
    />
  );
}
