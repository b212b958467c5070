import type { Screens } from '../../navigation/routes';

export type FileRoutes = {
  File: { id: string };
};

export const fileScreens: Screens<FileRoutes> = {};
