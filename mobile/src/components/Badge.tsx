import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tint, type Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type Glyph } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function Badge({ label, tone = 'secondary', icon }: { label: string; tone?: Tone; icon?: Glyph }): ReactElement {
  const theme = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tint(theme[tone]) }]}>
      {icon && <Icon icon={icon} tone={tone} size={14} />}
      <Text variant="tag" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: space.sm + 2, paddingVertical: space.xs, borderRadius: radius.pill },
});
