import { standardTaskIdFor } from '@sunrafter/shared/entities/conversion';
import type { TFunction } from 'i18next';
import type { Edit, Editor } from '../../sync/Editor';

const steps = [
  'survey',
  'design',
  'gridApplication',
  'order',
  'scaffold',
  'mount',
  'wire',
  'commission',
  'register',
  'handover',
] as const;

interface StandardTask {
  projectId: string;
  title: string;
  position: number;
}

/** The steps of a usual installation, in order. */
export const standardTasks = (t: TFunction, projectId: string): StandardTask[] =>
  steps.map((step, position) => ({ projectId, title: t(`tasks.standard.${step}`), position }));

/** For a project that is being created. The ids follow from the project's, so two people who convert one request get one list. */
export const standardTaskEdits = (editor: Editor, t: TFunction, projectId: string): Edit[] =>
  standardTasks(t, projectId).map((task) => editor.create('task', task, standardTaskIdFor(projectId, task.position)));
