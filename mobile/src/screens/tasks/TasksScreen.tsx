import type { Task } from '@sunrafter/shared/entities/task';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ChipBar } from '../../components/Chips';
import { IconButton } from '../../components/Disc';
import { EmptyState } from '../../components/EmptyState';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { useTable } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { TaskRow } from './TaskRow';
import { taskFilters, useTaskList, type TaskFilter } from './useTaskList';

const NONE: ReadonlyMap<string, Task> = new Map();

export function TasksScreen({ navigation, route }: ScreenProps<'Tasks'>): ReactElement {
  const { t } = useTranslation();
  const hasTasks = useTable('task').size > 0;
  const filter = taskFilters.find((known) => known === route.params?.filter) ?? 'open';
  const [query, setQuery] = useState('');
  // A ticked task stays under the thumb until the filter changes, so a slip is one tap to undo.
  const [ticked, setTicked] = useState(NONE);
  const { tasks, countOf } = useTaskList(filter, query, ticked);

  function show(next: TaskFilter): void {
    setTicked(NONE);
    navigation.setParams({ filter: next });
  }

  return (
    <Screen
      title={t('tasks.list')}
      actions={
        <IconButton primary icon={Plus} label={t('tasks.add')} onPress={() => navigation.navigate('TaskForm')} />
      }
      scrolls={false}
      pinned={
        hasTasks && (
          <>
            <SearchBar value={query} onChange={setQuery} placeholder={t('tasks.search')} />
            <ChipBar
              label={t('common.filters')}
              value={filter}
              onChange={show}
              options={taskFilters.map((value) => ({
                value,
                label: t(`tasks.filter.${value}`),
                count: countOf(value),
              }))}
            />
          </>
        )
      }
    >
      <RecordList
        items={tasks}
        filterKey={filter + query}
        gap="sm"
        renderItem={(task) => (
          <CardList>
            <TaskRow
              task={task}
              showsProject
              onTick={() => setTicked((known) => new Map([[task.id, task], ...known]))}
            />
          </CardList>
        )}
        empty={
          hasTasks ? (
            !query && (
              <EmptyState icon={filter === 'done' ? ListChecks : CircleCheck} title={t(`tasks.none.${filter}`)} />
            )
          ) : (
            <EmptyState icon={ListChecks} title={t('tasks.empty.title')} message={t('tasks.empty.message')}>
              <Button
                label={t('tasks.empty.toProjects')}
                onPress={() => navigation.popTo('Tabs', { screen: 'Projects' })}
              />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
