import {
  getFocusedRouteNameFromRoute,
  StackActions,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Inbox from 'lucide-react-native/icons/inbox';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Disc } from '../components/Disc';
import type { Glyph } from '../components/Icon';
import { Row } from '../components/Layout';
import { Logo } from '../components/Logo';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { brand, radius, size, space, themes } from '../theme/tokens';
import { ThemeContext } from '../theme/useTheme';
import type { TabRoutes } from './routes';

const icons: Record<keyof TabRoutes, Glyph> = {
  Dashboard: LayoutDashboard,
  Customers: Users,
  Projects: HardHat,
  Requests: Inbox,
  More: Ellipsis,
};

function TabButtons({ asRail }: { asRail?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const current = useNavigationState(({ routes }) => getFocusedRouteNameFromRoute(routes[0]!) ?? 'Dashboard');
  const isNarrow = useWindowDimensions().width < 360;
  return (
    <View role="tablist" style={!asRail && styles.row}>
      {(Object.keys(icons) as (keyof TabRoutes)[]).map((screen) => {
        const isCurrent = screen === current;
        const variant = asRail ? (isCurrent ? 'strong' : 'body') : isCurrent ? 'tag' : 'caption';
        return (
          <Touchable
            key={screen}
            role="tab"
            aria-selected={isCurrent}
            onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen }))}
            style={asRail ? styles.railTab : [styles.tab, !isNarrow && styles.even]}
          >
            <Disc icon={icons[screen]} primary={isCurrent} />
            <Text
              variant={variant}
              tone={isCurrent ? 'text' : 'secondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {t(`common.tabs.${screen}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Memoized, since each screen in the stack has one and the navigator re-renders them all on every navigation. */
export const TabBar = memo(function TabBar(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <ThemeContext value={themes.dark}>
      <LinearGradient
        role="navigation"
        aria-label={t('common.tabs.label')}
        colors={brand.bar}
        style={[styles.bar, { paddingBottom: Math.max(bottom, space.sm) }]}
      >
        <TabButtons />
      </LinearGradient>
    </ThemeContext>
  );
});

export function SideRail(): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <ThemeContext value={themes.dark}>
      <LinearGradient
        role="navigation"
        aria-label={t('common.tabs.label')}
        colors={brand.bar}
        style={[styles.rail, { paddingTop: top + space.md }]}
      >
        <Row gap="md">
          <Logo size={size.touch} />
          <Text variant="heading">{t('common.appName')}</Text>
        </Row>
        <TabButtons asRail />
      </LinearGradient>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: space.sm + 2,
    paddingHorizontal: space.xs,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: brand.bar[0],
  },
  row: { flexDirection: 'row' },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2 },
  even: { flexBasis: 0 },
  rail: {
    width: 224,
    gap: space.xl,
    paddingHorizontal: space.lg,
    borderRightWidth: 1,
    borderColor: themes.dark.hairline,
    backgroundColor: brand.bar[0],
  },
  railTab: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs + 2 },
});
