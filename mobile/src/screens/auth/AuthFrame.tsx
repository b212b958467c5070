import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Sunrise } from '../../components/Sunrise';
import { Text } from '../../components/Text';
import { radius, size, space, themes } from '../../theme/tokens';
import { ThemeContext, themedStyles, useIsDesktop } from '../../theme/useTheme';
import { Wordmark } from './Brand';

const points = [
  ['flow', FileText],
  ['roof', Sun],
  ['offline', CloudOff],
] as const;

function Pitch(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ThemeContext value={themes.dark}>
      <Stack role="banner" gap="xl" grow style={styles.pitch}>
        <Wordmark />
        <Text variant="display">{t('auth.tagline')}</Text>
        <Stack>
          {points.map(([point, icon]) => (
            <Row key={point} gap="md">
              <Icon icon={icon} />
              <Text tone="secondary" grow>
                {t(`auth.points.${point}`)}
              </Text>
            </Row>
          ))}
        </Stack>
      </Stack>
    </ThemeContext>
  );
}

/** On a desktop, holds the sign-in screens in a card beside what the app is for. On a phone they fill the window. */
export function AuthFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  return (
    <Stack grow gap="none" justify="center">
      {isDesktop && <Sunrise view="wide" />}
      <View style={[styles.fill, isDesktop && styles.stage]}>
        {isDesktop && <Pitch />}
        <View style={isDesktop ? styles.card : styles.fill}>{children}</View>
      </View>
    </Stack>
  );
}

const useStyles = themedStyles((theme) => ({
  fill: { flex: 1 },
  stage: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.wide,
    maxHeight: 840,
    gap: space.xxl,
    padding: space.xxl,
  },
  pitch: { maxWidth: 500, paddingTop: space.xl },
  card: { width: 440, borderRadius: radius.dialog, borderWidth: 1, borderColor: theme.hairline, overflow: 'hidden' },
}));
