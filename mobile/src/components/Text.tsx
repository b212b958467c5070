import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typeScale, type Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  align?: 'center' | 'right';
  /** Digits of equal width, for money and counts. */
  tabular?: boolean;
  /** Takes the free width of its row. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  align,
  tabular,
  grow,
  style,
  ...props
}: TextProps): ReactElement {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles[variant],
        { color: theme[tone], textAlign: align },
        tabular && styles.tabular,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  tabular: { fontVariant: ['tabular-nums'] },
  grow: { flex: 1, minWidth: 0 },
});
