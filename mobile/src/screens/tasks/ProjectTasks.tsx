import { useNavigation } from '@react-navigation/native';
import { isOpenTask, type Task } from '@sunrafter/shared/entities/task';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Layout';
import { AddRow } from '../../components/Rows';
import { ShortList } from '../../components/ShortList';
import { Text } from '../../components/Text';
import { useSave } from '../../hooks/useAttempt';
import { useEditor } from '../../hooks/useServices';
import { sorted } from '../../store/orders';
import { inPlanOrder } from './orders';
import { standardTasks } from './standardTasks';
import { TaskRow } from './TaskRow';

/** A project's tasks, with the finished ones last. One that is ticked here stays in place, so a slip is one tap to undo. */
export function ProjectTasks({ projectId, tasks }: { projectId: string; tasks: readonly Task[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useEditor();
  const save = useSave();
  const [wasOpen, setWasOpen] = useState<Record<string, boolean>>({});

  const add = (): void => navigation.navigate('TaskForm', { projectId });
  // The project may have had the list before, and a deleted id stays deleted, so these tasks get new ids.
  const addStandard = (): Promise<boolean> =>
    save(...standardTasks(t, projectId).map((task) => editor.create('task', task)));

  if (!tasks.length) {
    return (
      <Card>
        <Stack gap="none">
          <Text variant="strong">{t('tasks.empty.title')}</Text>
          <Text variant="small" tone="muted">
            {t('tasks.standardHint')}
          </Text>
        </Stack>
        <ButtonRow>
          <Button icon={ListChecks} label={t('tasks.addStandard')} onPress={addStandard} />
          <Button variant="secondary" label={t('tasks.add')} onPress={add} />
        </ButtonRow>
      </Card>
    );
  }
  return (
    <ShortList
      items={sorted(tasks, (task) => `${(wasOpen[task.id] ?? isOpenTask(task)) ? 0 : 1}${inPlanOrder(task)}`)}
      renderItem={(task) => (
        <TaskRow task={task} onTick={() => setWasOpen((known) => ({ [task.id]: isOpenTask(task), ...known }))} />
      )}
    >
      <AddRow label={t('tasks.add')} onPress={add} />
    </ShortList>
  );
}
