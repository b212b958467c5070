import { isOpenTask, isOverdue, type Task } from '@sunrafter/shared/entities/task';
import { memoize } from '@sunrafter/shared/memoize';
import { matcher, searchKey } from '@sunrafter/shared/text/search';
import { useMemo } from 'react';
import { useToday } from '../../hooks/useNow';
import { useTable } from '../../hooks/useRecords';
import { useActor } from '../../hooks/useStore';
import { projectKey } from '../../store/searchKeys';
import { lastDoneFirst, soonestDueFirst } from './orders';

export const taskFilters = ['open', 'mine', 'overdue', 'done'] as const;
export type TaskFilter = (typeof taskFilters)[number];

const taskKey = memoize(({ title }: Task) => searchKey([title]));

interface TaskList {
  tasks: Task[];
  countOf(filter: TaskFilter): number;
}

/**
 * The tasks of all projects that a filter and a search find. `held` are earlier versions of tasks,
 * by which those keep their place in the list, though not in the counts.
 */
export function useTaskList(filter: TaskFilter, query: string, held: ReadonlyMap<string, Task>): TaskList {
  const tasks = useTable('task');
  const projects = useTable('project');
  const today = useToday();
  const { id: myId } = useActor();
  return useMemo(() => {
    const passes: Record<TaskFilter, (task: Task) => boolean> = {
      open: isOpenTask,
      mine: (task) => task.assigneeId === myId && isOpenTask(task),
      overdue: (task) => isOverdue(task, today),
      done: (task) => !isOpenTask(task),
    };
    const matches = matcher(query);
    function isFound(task: Task): boolean {
      const project = projects.get(task.projectId);
      return project ? matches(taskKey(task), projectKey(project)) : matches(taskKey(task));
    }
    const search = (list: readonly Task[]): readonly Task[] => (query ? list.filter(isFound) : list);

    const found = search(tasks.all());
    const ordered = (held.size ? tasks.with(held) : tasks).sortedBy(
      filter === 'done' ? lastDoneFirst : soonestDueFirst,
    );
    return {
      tasks: search(ordered.filter(passes[filter])).flatMap((task) =>
        held.has(task.id) ? (tasks.get(task.id) ?? []) : task,
      ),
      countOf: (counted) => found.filter(passes[counted]).length,
    };
  }, [tasks, projects, filter, query, held, today, myId]);
}
