import type { Screens } from '../../navigation/routes';
import { RoofDesignerScreen } from './RoofDesignerScreen';

export type RoofRoutes = {
  RoofDesigner: { id?: string; requestId?: string; projectId?: string } | undefined;
};

export const roofScreens: Screens<RoofRoutes> = {
  RoofDesigner: { component: RoofDesignerScreen, path: 'roof-designer/:id?' },
};
