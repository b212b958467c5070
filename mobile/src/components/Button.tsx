import { LinearGradient } from 'expo-linear-gradient';
import { Children, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { brand, radius, size, space } from '../theme/tokens';
import { themedStyles, useTheme } from '../theme/useTheme';
import { Icon, type Glyph } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const tones = { primary: 'onFill', secondary: 'text', danger: 'error', link: 'accent' } as const;

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows that it is busy and takes no second tap. */
  onPress(): unknown;
  variant?: keyof typeof tones;
  icon?: Glyph;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon, disabled, busy }: ButtonProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const [isPending, setPending] = useState(false);
  const isBusy = busy || isPending;
  const tone = tones[variant];

  function press(): void {
    const result = isBusy ? undefined : onPress();
    if (!(result instanceof Promise)) return;
    setPending(true);
    void result.finally(() => setPending(false));
  }

  return (
    <Touchable
      onPress={press}
      disabled={disabled}
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, styles[variant]]}
    >
      {variant === 'primary' && (
        <LinearGradient colors={brand.primary} style={[StyleSheet.absoluteFill, styles.fill]} />
      )}
      <Row style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon icon={icon} tone={tone} size={18} />}
        <Text variant="strong" tone={tone} align="center" style={styles.content}>
          {label}
        </Text>
      </Row>
      {isBusy && <ActivityIndicator aria-hidden color={theme[tone]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

/** Buttons side by side, or one above the other where their labels need the room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <Row wrap>{Children.map(children, (child) => child && <View style={styles.share}>{child}</View>)}</Row>;
}

const useStyles = themedStyles((theme) => ({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  primary: { backgroundColor: brand.orange },
  secondary: { borderWidth: 1, borderColor: theme.border },
  danger: { borderWidth: 1, borderColor: theme.error },
  link: { minHeight: size.touch, paddingHorizontal: space.sm },
  fill: { borderRadius: radius.pill },
  content: { flexShrink: 1 },
  hidden: { opacity: 0 },
  share: { flexGrow: 1, minWidth: '44%', maxWidth: '100%' },
}));
