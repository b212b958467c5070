import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row, Stack } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Sunrise } from '../../components/Sunrise';
import { Text } from '../../components/Text';
import { size, space, themes } from '../../theme/tokens';
import { ThemeContext } from '../../theme/useTheme';

/** The share of a phone's height that is left to the picture under the app's name. */
const PICTURE_SHARE = 0.24;

export function Wordmark(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <Logo size={size.control} />
      <Text variant="display" maxFontSizeMultiplier={1.3}>
        {t('common.appName')}
      </Text>
    </Row>
  );
}

/** The top of the sign-in screen on a phone. It is navy in both appearances. */
export function Hero(): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <ThemeContext value={themes.dark}>
      <View style={{ paddingTop: top + space.xl, paddingBottom: height * PICTURE_SHARE }}>
        <Sunrise view="close" />
        <Stack gap="xs" align="center" style={styles.words}>
          <Wordmark />
          <Text tone="secondary" align="center" maxFontSizeMultiplier={1.3}>
            {t('auth.tagline')}
          </Text>
        </Stack>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ words: { alignSelf: 'center', maxWidth: 340, paddingHorizontal: space.lg } });
