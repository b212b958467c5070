import type { Screens } from '../../navigation/routes';
import { ReportsScreen } from './ReportsScreen';
import type { ReportParams } from './useReport';

export type ReportRoutes = {
  Reports: ReportParams | undefined;
};

export const reportScreens: Screens<ReportRoutes> = {
  Reports: { component: ReportsScreen, path: 'reports' },
};
