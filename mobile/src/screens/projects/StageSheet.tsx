import { projectStages, type Project, type ProjectStage } from '@sunrafter/shared/entities/project';
import { isOpenTask } from '@sunrafter/shared/entities/task';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/Confirm';
import { PickerSheet } from '../../components/PickerSheet';
import { StatusDot } from '../../components/StatusDot';
import { showToast } from '../../components/Toasts';
import { useSave } from '../../hooks/useAttempt';
import { useRelated } from '../../hooks/useRecords';
import { useEditor } from '../../hooks/useServices';
import { useStatusNames } from '../../hooks/useStatusNames';

const choices = projectStages.map((id) => ({ id }));

/** The one place where a project's stage changes. Finishing with open tasks asks first. */
export function StageSheet({ project, onClose }: { project: Project; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { stageName } = useStatusNames();
  const editor = useEditor();
  const save = useSave();
  const confirm = useConfirm();
  const openTasks = useRelated('task', 'projectId', project.id).filter(isOpenTask).length;

  const confirmFinish = (): Promise<boolean> =>
    confirm({
      title: t('projects.finish.title', { stage: stageName('done') }),
      message: t('projects.finish.message', { count: openTasks }),
      confirmLabel: t('projects.finish.confirm'),
    });

  async function moveTo(stage: ProjectStage): Promise<void> {
    if (stage === project.stage) return;
    if (stage === 'done' && openTasks > 0 && !(await confirmFinish())) return;
    if (await save(editor.update('project', project, { stage })))
      showToast(t('projects.moved', { stage: stageName(stage) }));
  }

  return (
    <PickerSheet
      title={t('projects.stageOf', { name: project.name })}
      items={choices}
      selectedId={project.stage}
      describe={({ id }) => ({
        title: stageName(id),
        leading: <StatusDot status={id} />,
      })}
      onPick={({ id }) => moveTo(id)}
      onClose={onClose}
    />
  );
}
