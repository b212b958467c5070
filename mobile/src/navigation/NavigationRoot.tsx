import { DarkTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../theme/useTheme';
import type { Routes } from './routes';

export function NavigationRoot({
  linking,
  children,
}: {
  linking?: LinkingOptions<Routes>;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { page, scheme } = useTheme();
  const theme = useMemo(
    () => ({ ...DarkTheme, dark: scheme === 'dark', colors: { ...DarkTheme.colors, background: page[1] } }),
    [page, scheme],
  );
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ formatter: () => t('common.appName') }}>
      {children}
    </NavigationContainer>
  );
}
