import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, size, space } from '../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  status: string;
  color: string;
  /** What a screen reader says it does. */
  label: string;
  onPress(): unknown;
}

/** Shows a request's status or a project's stage on its own screen, and changes it. */
export function StatusPill({ status, color, label, onPress }: Props): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <Row gap="xs" style={[styles.pill, { backgroundColor: color }]}>
        <Text variant="label" tone="onFill" numberOfLines={1} style={styles.status}>
          {status}
        </Text>
        <Icon icon={ChevronDown} tone="onFill" size={16} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, maxWidth: '60%', justifyContent: 'center', borderRadius: radius.pill },
  pill: { paddingVertical: space.xs + 2, paddingLeft: space.md, paddingRight: space.sm, borderRadius: radius.pill },
  status: { flexShrink: 1 },
});
