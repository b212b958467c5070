import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { brand, radius, size, space, type Tone } from '../theme/tokens';
import { themedStyles, useIsDesktop } from '../theme/useTheme';
import { Icon, type Glyph } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface Option<T> {
  value: T;
  label: string;
}

interface ChipProps extends Pick<TouchableProps, 'onPress' | 'onLayout' | 'disabled' | 'aria-label'> {
  label: string;
  selected?: boolean;
  icon?: Glyph;
  iconTone?: Tone;
  role?: 'radio' | 'checkbox' | 'tab' | 'button';
}

export function Chip({ label, selected = false, icon, iconTone, role = 'button', ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  const state = role === 'tab' ? { 'aria-selected': selected } : role !== 'button' && { 'aria-checked': selected };
  return (
    <Touchable role={role} {...state} {...props} style={styles.target}>
      <Row gap="xs" justify="center" style={[styles.chip, selected && styles.selected]}>
        {selected && <LinearGradient colors={brand.primary} style={StyleSheet.absoluteFill} />}
        {icon && <Icon icon={icon} tone={selected ? 'onFill' : iconTone} size={16} />}
        <Text
          variant={selected ? 'label' : 'small'}
          tone={selected ? 'onFill' : 'secondary'}
          numberOfLines={1}
          style={styles.text}
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

interface ChipBarProps<T> {
  label: string;
  options: readonly (Option<NoInfer<T>> & { count?: number })[];
  value: T;
  onChange(value: NoInfer<T>): void;
}

/** One line of chips that filter or switch what is beneath. It scrolls to the screen's edges, and wraps on a desktop. */
export function ChipBar<T extends string>({ label, options, value, onChange }: ChipBarProps<T>): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const scroller = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<T, number>>>({});
  const offset = offsets[value] ?? 0;
  useEffect(() => scroller.current?.scrollTo({ x: Math.max(0, offset - 4 * space.xxl) }), [offset]);

  const isDesktop = useIsDesktop();
  const chips = (
    <Row role="tablist" aria-label={label} wrap={isDesktop} style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="tab"
          label={option.count === undefined ? option.label : `${option.label} ${format.number(option.count)}`}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent: { layout } }) => setOffsets((known) => ({ ...known, [option.value]: layout.x }))}
        />
      ))}
    </Row>
  );
  if (isDesktop) return chips;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = themedStyles((theme) => ({
  target: { minHeight: size.touch, maxWidth: '100%', justifyContent: 'center', borderRadius: radius.pill },
  chip: {
    minHeight: 36,
    minWidth: size.touch,
    paddingHorizontal: space.md + 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: theme.border,
    overflow: 'hidden',
  },
  selected: { borderWidth: 0, paddingHorizontal: space.md + 3, backgroundColor: brand.orange },
  text: { flexShrink: 1 },
  chips: { rowGap: 0 },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  barContent: { paddingHorizontal: space.lg },
}));
