import type { Screens } from '../../navigation/routes';
import { ProjectFormScreen } from './ProjectFormScreen';
import { ProjectScreen } from './ProjectScreen';

export type ProjectRoutes = {
  Project: { id: string };
  ProjectForm: { id?: string; customerId?: string } | undefined;
};

export const projectScreens: Screens<ProjectRoutes> = {
  Project: { component: ProjectScreen, path: 'projects/:id', hasTabBar: true },
  ProjectForm: { component: ProjectFormScreen, path: 'edit-project/:id?' },
};
