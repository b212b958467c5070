import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row, Stack } from '../components/Layout';
import { useServices } from '../hooks/useServices';
import { useActor } from '../hooks/useStore';
import { CustomersScreen } from '../screens/customers/CustomersScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { NotificationAlerts } from '../screens/notifications/NotificationAlerts';
import { ProjectsScreen } from '../screens/projects/ProjectsScreen';
import { LogoKeeper } from '../screens/quotes/LogoKeeper';
import { RequestsScreen } from '../screens/requests/RequestsScreen';
import type { Services } from '../services/Services';
import { useIsDesktop } from '../theme/useTheme';
import { NavigationRoot } from './NavigationRoot';
import type { Routes, TabRoutes } from './routes';
import { screens } from './screens';
import { SideRail, TabBar } from './TabBar';
import { usePreloadedTabs } from './usePreloadedTabs';

const RootStack = createNativeStackNavigator<Routes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const linkingFor = ({ prefixes, basePath }: Services['links']): LinkingOptions<Routes> => ({
  prefixes,
  config: {
    path: basePath,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Dashboard: 'dashboard',
          Customers: 'customers',
          Projects: 'projects',
          Requests: 'requests',
          More: 'more',
        },
      },
      ...Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path])),
    },
  },
});

/** The tab bar is drawn by `ScreenFrame`, since it also stays under the screens that tabs lead to. */
function Tabs(): ReactElement {
  const preloadedTabs = usePreloadedTabs();
  return (
    <Tab.Navigator
      tabBar={() => null}
      screenOptions={({ route }) => ({ headerShown: false, lazy: !preloadedTabs.includes(route.name) })}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Customers" component={CustomersScreen} />
      <Tab.Screen name="Projects" component={ProjectsScreen} />
      <Tab.Screen name="Requests" component={RequestsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}

function ScreenFrame({ name, children }: { name: string; children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = !useIsDesktop() && (name === 'Tabs' || screens[name]?.hasTabBar);
  const innerInsets = useMemo(() => (hasTabBar ? { ...insets, bottom: 0 } : insets), [hasTabBar, insets]);
  return (
    <Stack gap="none" grow>
      <SafeAreaInsetsContext value={innerInsets}>{children}</SafeAreaInsetsContext>
      {hasTabBar && <TabBar />}
    </Stack>
  );
}

function AppFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="none" align="stretch" grow>
      {useIsDesktop() && <SideRail />}
      <Stack gap="none" grow>
        {children}
      </Stack>
      <NotificationAlerts />
      <LogoKeeper />
    </Row>
  );
}

/** The app behind the sign-in. A screen that the member's role may not open does not exist. */
export function AppNavigator(): ReactElement {
  const { links } = useServices();
  const { role } = useActor();
  const linking = useMemo(() => linkingFor(links), [links]);
  return (
    <NavigationRoot linking={linking}>
      <RootStack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ children }) => <AppFrame>{children}</AppFrame>}
        screenLayout={({ route, children }) => <ScreenFrame name={route.name}>{children}</ScreenFrame>}
      >
        <RootStack.Screen name="Tabs" component={Tabs} />
        {Object.entries(screens)
          .filter(([, { roles }]) => !roles || roles.includes(role))
          .map(([name, { component }]) => (
            <RootStack.Screen key={name} name={name as keyof Routes} component={component as ComponentType} />
          ))}
      </RootStack.Navigator>
    </NavigationRoot>
  );
}
