import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { brand, space } from '../theme/tokens';
import { Disc } from './Disc';
import type { Glyph } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

interface Props {
  icon: Glyph;
  title: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  return (
    <Stack align="center" gap="lg" style={styles.frame}>
      <Disc icon={icon} diameter={72} />
      <Stack gap="xs" style={styles.full}>
        <Text variant="heading" align="center" role="heading" aria-level={2}>
          {title}
        </Text>
        {message ? (
          <Text tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {children ? (
        <Stack gap="sm" style={styles.full}>
          {children}
        </Stack>
      ) : null}
    </Stack>
  );
}

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator size="large" color={brand.orange} aria-label={t('common.loading')} style={styles.frame} />;
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: '100%', maxWidth: 340, paddingVertical: space.xxl, paddingHorizontal: space.sm },
  full: { alignSelf: 'stretch' },
});
