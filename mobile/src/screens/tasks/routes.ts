import type { Screens } from '../../navigation/routes';
import { TaskFormScreen } from './TaskFormScreen';
import { TasksScreen } from './TasksScreen';
import type { TaskFilter } from './useTaskList';

export type TaskRoutes = {
  Tasks: { filter?: TaskFilter } | undefined;
  TaskForm: { id?: string; projectId?: string } | undefined;
};

export const taskScreens: Screens<TaskRoutes> = {
  Tasks: { component: TasksScreen, path: 'tasks', hasTabBar: true },
  TaskForm: { component: TaskFormScreen, path: 'edit-task/:id?' },
};
