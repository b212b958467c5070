import { useNavigation } from '@react-navigation/native';
import { seesFinance } from '@sunrafter/shared/roles';
import Inbox from 'lucide-react-native/icons/inbox';
import Sunrise from 'lucide-react-native/icons/sunrise';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState, Loading } from '../../components/EmptyState';
import { Pair } from '../../components/Pair';
import { Screen } from '../../components/Screen';
import { useActor, useAppSelector, useCompany, useIsFirstSync } from '../../hooks/useStore';
import { useIsDesktop } from '../../theme/useTheme';
import { NotificationBell } from '../notifications/NotificationBell';
import { AlertTiles } from './AlertTiles';
import { MonthTile } from './MonthTile';
import { MyProjects } from './MyProjects';
import { ProjectsTile, RequestsTile } from './PipelineTiles';
import { TodayCard } from './TodayCard';

function NoData(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useActor().role === 'admin';
  return (
    <Card>
      <EmptyState icon={Sunrise} title={t('dashboard.empty.title')} message={t('dashboard.empty.message')}>
        <Button
          icon={UserPlus}
          label={t('dashboard.empty.addCustomer')}
          onPress={() => navigation.navigate('CustomerForm')}
        />
        <Button
          variant="secondary"
          icon={Inbox}
          label={t('dashboard.empty.addRequest')}
          onPress={() => navigation.navigate('RequestForm')}
        />
        {isAdmin && (
          <Button variant="link" label={t('dashboard.empty.setUp')} onPress={() => navigation.navigate('Admin')} />
        )}
      </EmptyState>
    </Card>
  );
}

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
