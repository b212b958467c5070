import { seesFinance } from '@sunrafter/shared/roles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading } from '../../components/EmptyState';
import { Pair } from '../../components/Pair';
import { Screen } from '../../components/Screen';
import { useActor, useAppSelector, useCompany, useIsFirstSync } from '../../hooks/useStore';
import { useIsDesktop } from '../../theme/useTheme';
import { NotificationBell } from '../notifications/NotificationBell';
import { AlertTiles } from './AlertTiles';
import { MonthTile } from './MonthTile';
import { MyProjects } from './MyProjects';
import { NoData } from './NoData';
import { ProjectsTile, RequestsTile } from './PipelineTiles';
import { TodayCard } from './TodayCard';

function Tiles(): ReactElement {
  const isDesktop = useIsDesktop();
  const { role } = useActor();
  return (
    <>
      <Pair even>
        <RequestsTile />
        <ProjectsTile />
      </Pair>
      <AlertTiles />
      {seesFinance(role) ? (
        <Pair>
          <MonthTile showsTrend={isDesktop} />
          <TodayCard />
        </Pair>
      ) : (
        <Pair>
          <TodayCard />
          <MyProjects />
        </Pair>
      )}
    </>
  );
}

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const isFirstSync = useIsFirstSync();
  // Requests, projects and tasks all hang from a customer. Stock and the ledger can come before the first one.
  const hasCustomers = useAppSelector(({ sync }) => sync.view.table('customer').size > 0);
  const hasBooks = useAppSelector(
    ({ sync }) => sync.view.table('stockItem').size + sync.view.table('ledgerEntry').size > 0,
  );
  return (
    <Screen wide title={t('common.tabs.Dashboard')} subtitle={useCompany()?.name} actions={<NotificationBell />}>
      {!hasCustomers && (isFirstSync ? <Loading /> : <NoData />)}
      {(hasCustomers || hasBooks) && <Tiles />}
    </Screen>
  );
}
