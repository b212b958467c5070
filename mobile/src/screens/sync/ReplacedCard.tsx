import type { EntityName } from '@sunrafter/shared/entities';
import type { ReplacedEdit } from '@sunrafter/shared/entities/replacedEdit';
import type { Fields } from '@sunrafter/shared/sync/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../components/Button';
import { useSave } from '../../hooks/useAttempt';
import { useRecords } from '../../hooks/useRecords';
import { useEditor } from '../../hooks/useServices';
import type { Edit } from '../../sync/Editor';
import { subjectOf } from '../../sync/subject';
import { AttentionCard } from './AttentionCard';
import { TypedValues } from './TypedValues';
import { useChangeWords } from './useChangeWords';
import { useValueWords } from './useValueWords';

export function ReplacedCard({ notice }: { notice: ReplacedEdit }): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  const editor = useEditor();
  const save = useSave();
  const { topic } = useChangeWords();
  const { wordFields } = useValueWords();

  const restore: Edit = {
    entity: notice.entity as EntityName,
    recordId: notice.recordId,
    op: 'update',
    payload: notice.mine,
  };
  const dismiss = (): Edit => editor.delete('replacedEdit', notice.id);
  const subject = subjectOf(records, restore.entity, restore.recordId) || t(`terms.entity.${restore.entity}`);
  const name = notice.byId === notice.memberId ? undefined : records.get('member', notice.byId)?.name.split(' ')[0];

  function textOf(payload: Fields): string {
    const worded = wordFields(restore, payload);
    return worded.map(({ label, text }) => (worded.length > 1 ? `${label}: ${text}` : text)).join('\n');
  }

  return (
    <AttentionCard
      kind="replaced"
      title={`${subject}, ${topic(restore, notice.mine)}`}
      reason={name ? t('sync.replacedBy', { name }) : t('sync.replacedByMe')}
    >
      <TypedValues
        values={[
          { label: t('sync.mine'), text: textOf(notice.mine) },
          { label: name ? t('sync.theirs', { name }) : t('sync.current'), text: textOf(notice.theirs) },
        ]}
      />
      <ButtonRow>
        {!editor.refusalOf(restore) && (
          <Button variant="secondary" label={t('sync.useMine')} onPress={() => save(restore, dismiss())} />
        )}
        <Button
          variant="secondary"
          label={name ? t('sync.keepTheirs', { name }) : t('sync.keepCurrent')}
          onPress={() => save(dismiss())}
        />
      </ButtonRow>
    </AttentionCard>
  );
}
