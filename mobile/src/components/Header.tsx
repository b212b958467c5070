import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { brand, size, space, themes } from '../theme/tokens';
import { ThemeContext } from '../theme/useTheme';
import { Column } from './Column';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** `IconButton`s, or a `Badge`. */
  actions?: ReactNode;
}

/** Navy in both appearances. A tab's screen has a large title; any other has a way back. */
export function Header({ title, subtitle, actions }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const isTab = navigation.getState()?.type === 'tab';
  return (
    <ThemeContext value={themes.dark}>
      <LinearGradient colors={brand.bar} style={[styles.header, { paddingTop: top }]}>
        <Column style={styles.bar}>
          {!isTab && (
            <Touchable aria-label={t('common.back')} onPress={navigation.goBack} style={styles.back}>
              <Icon icon={ChevronLeft} size={26} />
            </Touchable>
          )}
          <Stack gap="none" grow>
            <Text variant={isTab ? 'display' : 'heading'} role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="small" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {subtitle}
              </Text>
            ) : null}
          </Stack>
          {actions}
        </Column>
        <LinearGradient colors={brand.rule} start={{ x: 0, y: 0 }} end={{ x: 1, y: 0 }} style={styles.rule} />
      </LinearGradient>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: brand.bar[0] },
  bar: { minHeight: 72, flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  back: {
    width: size.touch,
    height: size.touch,
    marginLeft: -space.sm,
    marginRight: -space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rule: { height: 2 },
});
