import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { brand, radius, size, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DiscProps {
  icon: Glyph;
  primary?: boolean;
  /** A count shown on its shoulder, unless it is 0. */
  badge?: number;
  diameter?: number;
}

/** An icon on a round ground. */
export function Disc({ icon, primary, badge = 0, diameter = size.touch }: DiscProps): ReactElement {
  const theme = useTheme();
  return (
    <View>
      <LinearGradient
        colors={primary ? brand.primary : theme.disc}
        style={[styles.disc, { width: diameter, height: diameter }]}
      >
        {!primary && <View style={[StyleSheet.absoluteFill, styles.rim, { borderColor: theme.hairline }]} />}
        <Icon icon={icon} tone={primary ? 'onFill' : 'accent'} size={Math.round(diameter * 0.46)} />
      </LinearGradient>
      {badge > 0 && (
        <View style={styles.badge}>
          <Text variant="tag" tone="onFill" maxFontSizeMultiplier={1.2}>
            {badge > 99 ? '99+' : badge}
          </Text>
        </View>
      )}
    </View>
  );
}

interface ButtonProps extends DiscProps {
  label: string;
  onPress(): unknown;
  disabled?: boolean;
}

/** A disc that is a button. Its label is for screen readers. */
export function IconButton({ label, onPress, disabled, ...disc }: ButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={styles.disc}>
      <Disc {...disc} />
    </Touchable>
  );
}

/** A disc with its label beneath, for the row of actions that opens a detail screen. */
export function QuickAction({ label, onPress, disabled, ...disc }: ButtonProps): ReactElement {
  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.action}>
      <Disc {...disc} />
      <Text variant="caption" tone="secondary" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  rim: { borderRadius: radius.pill, borderWidth: 1 },
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 19,
    height: 19,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: brand.orange,
  },
  action: { flex: 1, alignItems: 'center', gap: space.xs },
});
