import type { Screens } from '../../navigation/routes';

export type ReportRoutes = {
  Reports: undefined;
};

export const reportScreens: Screens<ReportRoutes> = {};
