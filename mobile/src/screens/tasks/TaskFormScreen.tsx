import { useNavigation } from '@react-navigation/native';
import { checklistText, taskSchema, taskStatuses, type Task } from '@sunrafter/shared/entities/task';
import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Disc';
import { AssigneeField } from '../../components/form/AssigneeField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DayField } from '../../components/form/DateField';
import { DeleteButton } from '../../components/form/DeleteButton';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useForm, valuesOf } from '../../components/form/useForm';
import { showToast } from '../../components/Toasts';
import { WithOpenedRecord } from '../../components/WithRecord';
import { useRecord } from '../../hooks/useRecords';
import { useEditor, useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { ProjectField } from '../projects/ProjectField';
import { ChecklistField, withTypedItem } from './ChecklistField';

const schema = taskSchema
  .pick(['projectId', 'title', 'assigneeId', 'dueDate', 'status', 'checklist'])
  .shape({ typedItem: checklistText.default('') });

function TaskForm({ task, projectId = task?.projectId }: { task?: Task; projectId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useEditor();
  const { newId } = useServices();
  const project = useRecord('project', projectId);
  const form = useForm({
    schema,
    initialValues: valuesOf(schema, task ?? { projectId, title: '' }),
    async onSubmit({ typedItem, checklist, ...values }) {
      const fields = { ...values, checklist: withTypedItem(checklist, typedItem, newId()) };
      await editor.save(task ? editor.update('task', task, fields) : editor.create('task', fields));
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title={t(task ? 'tasks.edit' : 'tasks.add')}
      subtitle={project?.name}
      actions={
        task && (
          <IconButton
            icon={HardHat}
            label={t('tasks.openProject')}
            onPress={() => navigation.navigate('Project', { id: task.projectId })}
          />
        )
      }
    >
      {!project && !task && <ProjectField name="projectId" />}
      <TextField name="title" label={t('tasks.title')} />
      <AssigneeField name="assigneeId" label={t('tasks.assignee')} />
      <DayField name="dueDate" label={t('tasks.dueDate')} clearable />
      <ChoiceField
        name="status"
        label={t('tasks.status')}
        options={taskStatuses.map((value) => ({ value, label: t(`terms.taskStatus.${value}`) }))}
      />
      <ChecklistField name="checklist" typedName="typedItem" />
      {task && <DeleteButton entity="task" id={task.id} name={task.title} label={t('tasks.delete')} />}
    </FormScreen>
  );
}

export function TaskFormScreen({ route: { params } }: ScreenProps<'TaskForm'>): ReactElement {
  return (
    <WithOpenedRecord entity="task" id={params?.id}>
      {(task) => <TaskForm task={task} projectId={params?.projectId} />}
    </WithOpenedRecord>
  );
}
