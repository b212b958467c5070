import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ProjectStage } from '@sunrafter/shared/entities/project';
import type { RequestStatus } from '@sunrafter/shared/entities/request';
import type { Role } from '@sunrafter/shared/roles';
import type { ReactNode } from 'react';
import type { AdminRoutes } from '../screens/admin/routes';
import type { CalculatorRoutes } from '../screens/calculator/routes';
import type { CustomerRoutes } from '../screens/customers/routes';
import type { FileRoutes } from '../screens/files/routes';
import type { LedgerRoutes } from '../screens/ledger/routes';
import type { NotificationRoutes } from '../screens/notifications/routes';
import type { ProjectRoutes } from '../screens/projects/routes';
import type { QuoteRoutes } from '../screens/quotes/routes';
import type { ReportRoutes } from '../screens/reports/routes';
import type { RequestRoutes } from '../screens/requests/routes';
import type { RoofRoutes } from '../screens/roof/routes';
import type { SettingsRoutes } from '../screens/settings/routes';
import type { StockRoutes } from '../screens/stock/routes';
import type { SyncRoutes } from '../screens/sync/routes';
import type { TaskRoutes } from '../screens/tasks/routes';

export type TabRoutes = {
  Dashboard: undefined;
  Customers: undefined;
  Projects: { stage?: ProjectStage | 'active' } | undefined;
  Requests: { status?: RequestStatus | 'open' } | undefined;
  More: undefined;
};

/** One stack lies over the tabs, so any screen can open any other and each has one link. */
export type Routes = { Tabs: NavigatorScreenParams<TabRoutes> } & AdminRoutes &
  CalculatorRoutes &
  CustomerRoutes &
  FileRoutes &
  LedgerRoutes &
  NotificationRoutes &
  ProjectRoutes &
  QuoteRoutes &
  ReportRoutes &
  RequestRoutes &
  RoofRoutes &
  SettingsRoutes &
  StockRoutes &
  SyncRoutes &
  TaskRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<Routes>
>;

export interface ScreenEntry<Props = never> {
  component: (props: Props) => ReactNode;
  /** Its link. Params that the path does not name go into the query. */
  path: string;
  /** Who may open it; everyone if absent. */
  roles?: readonly Role[];
  /** Keeps the tab bar on a phone. For screens without a footer. */
  hasTabBar?: boolean;
}

export type Screens<FeatureRoutes> = { [Name in keyof FeatureRoutes & keyof Routes]: ScreenEntry<ScreenProps<Name>> };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
