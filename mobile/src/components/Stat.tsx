import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '../theme/tokens';
import { Card } from './Card';
import { Text } from './Text';

/** One figure on a tile. Put several in a `<Row wrap align="stretch">`. */
export function Stat({ value, label, tone }: { value: string; label: string; tone?: Tone }): ReactElement {
  return (
    <Card raised bare accessible role="group" aria-label={`${label}: ${value}`} style={styles.stat}>
      <Text variant="heading" tone={tone} tabular>
        {value}
      </Text>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1, minWidth: '28%', padding: space.md } });
