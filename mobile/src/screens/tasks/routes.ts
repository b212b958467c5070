import type { Screens } from '../../navigation/routes';

export type TaskRoutes = {
  Tasks: { filter?: 'open' | 'mine' | 'overdue' | 'done' } | undefined;
  TaskForm: { id?: string; projectId?: string };
};

export const taskScreens: Screens<TaskRoutes> = {};
