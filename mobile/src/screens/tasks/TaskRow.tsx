import { useNavigation } from '@react-navigation/native';
import { isOpenTask, isOverdue, type Task } from '@sunrafter/shared/entities/task';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Row, Stack } from '../../components/Layout';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSave } from '../../hooks/useAttempt';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import { useEditor } from '../../hooks/useServices';
import { size, space } from '../../theme/tokens';
import { Tick } from './Tick';

function TaskFacts({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const isLate = isOverdue(task, useToday());
  const { status, dueDate, checklist, completedAt } = task;
  const person = useRecord('member', task.assigneeId ?? task.completedById);
  const day = completedAt ?? dueDate;
  const facts = [
    day && !isLate && format.nearDay(day),
    person?.name,
    checklist.length > 0 &&
      t('tasks.ticked', { done: checklist.filter(({ done }) => done).length, all: checklist.length }),
  ].filter(Boolean);
  if (!facts.length && !isLate && status !== 'doing') return null;
  return (
    <Row wrap style={styles.facts}>
      {isLate && <Badge tone="error" icon={AlarmClock} label={t('tasks.wasDue', { day: format.day(dueDate!) })} />}
      {status === 'doing' && <Badge tone="info" label={t('terms.taskStatus.doing')} />}
      {facts.length > 0 && (
        <Text variant="caption" tone="muted" style={styles.wrapping}>
          {facts.join(' · ')}
        </Text>
      )}
    </Row>
  );
}

interface Props {
  task: Task;
  showsProject?: boolean;
  /** Called when the task is ticked or unticked here. */
  onTick?(): void;
}

/** A task in a `CardList`. Its ring completes or reopens it, and the rest opens the editor. */
export function TaskRow({ task, showsProject, onTick }: Props): ReactElement {
  const navigation = useNavigation();
  const editor = useEditor();
  const save = useSave();
  const project = useRecord('project', showsProject ? task.projectId : null);
  const isOpen = isOpenTask(task);

  function tick(): Promise<boolean> {
    onTick?.();
    return save(editor.update('task', task, { status: isOpen ? 'done' : 'todo' }));
  }

  return (
    <Row gap="xs">
      <Tick label={task.title} isDone={!isOpen} onPress={tick} />
      <Touchable onPress={() => navigation.navigate('TaskForm', { id: task.id })} style={styles.body}>
        <Stack gap="none" grow>
          <Text variant={isOpen ? 'strong' : 'body'} tone={isOpen ? 'text' : 'muted'} style={!isOpen && styles.struck}>
            {task.title}
          </Text>
          {project && (
            <Text variant="small" tone="secondary" numberOfLines={1}>
              {project.name}
            </Text>
          )}
          <TaskFacts task={task} />
        </Stack>
        <SyncMark id={task.id} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
  },
  struck: { textDecorationLine: 'line-through' },
  facts: { marginTop: space.xs, rowGap: space.xs },
  wrapping: { flexShrink: 1 },
});
