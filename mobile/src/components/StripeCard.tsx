import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../theme/tokens';
import { Card } from './Card';
import { Text } from './Text';
import { Touchable } from './Touchable';

const STRIPE = 30;
const HEIGHT = 112;

interface Props {
  status: string;
  color: string;
  /** What a screen reader says the stripe does. */
  stripeLabel: string;
  onPressStripe(): unknown;
  onPress(): unknown;
  children: ReactNode;
}

/** The card of a request or project. Its stripe shows the status and changes it; the rest opens the record. */
export function StripeCard({ status, color, stripeLabel, onPressStripe, onPress, children }: Props): ReactElement {
  return (
    <Card bare style={styles.card}>
      <Touchable aria-label={stripeLabel} onPress={onPressStripe} style={styles.target}>
        <View style={[styles.stripe, { backgroundColor: color }]}>
          <View style={styles.upward}>
            <Text variant="tag" tone="onFill" align="center" numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {status}
            </Text>
          </View>
        </View>
      </Touchable>
      <Touchable onPress={onPress} style={styles.body}>
        {children}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', minHeight: HEIGHT },
  target: { width: size.touch },
  stripe: { flex: 1, width: STRIPE, alignItems: 'center', justifyContent: 'center' },
  upward: { width: HEIGHT - space.sm, transform: [{ rotate: '-90deg' }] },
  body: { flex: 1, justifyContent: 'space-between', gap: space.sm, paddingVertical: space.md, paddingRight: space.lg },
});
