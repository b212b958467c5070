import type { Screens } from '../../navigation/routes';

export type ProjectRoutes = {
  Project: { id: string };
  ProjectForm: { id?: string; customerId?: string } | undefined;
};

export const projectScreens: Screens<ProjectRoutes> = {};
