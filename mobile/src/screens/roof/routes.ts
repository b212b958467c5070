import type { Screens } from '../../navigation/routes';

export type RoofRoutes = {
  RoofDesigner: { id?: string; requestId?: string; projectId?: string } | undefined;
};

export const roofScreens: Screens<RoofRoutes> = {};
