import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, type Tone } from '../theme/tokens';
import { Icon, type Glyph } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  onPress?(): unknown;
  /** Shown at the row's end. If the row can be pressed, it must hold no control of its own. */
  trailing?: ReactNode;
}

function RowFrame({ onPress, children }: RowProps & { children: ReactNode }): ReactElement {
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {children}
    </Touchable>
  ) : (
    <View style={styles.row}>{children}</View>
  );
}

interface ListRowProps extends RowProps {
  title: string;
  subtitle?: string | null;
  icon?: Glyph;
  iconTone?: Tone;
  leading?: ReactNode;
}

/** A row of a `CardList` or menu. One that can be pressed ends in a chevron unless it has a `trailing`. */
export function ListRow({ title, subtitle, icon, iconTone, leading, trailing, onPress }: ListRowProps): ReactElement {
  return (
    <RowFrame onPress={onPress}>
      {icon ? <Icon icon={icon} tone={iconTone} /> : leading}
      <Stack gap="none" grow>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {trailing === undefined ? onPress && <Icon icon={ChevronRight} size={18} /> : trailing}
    </RowFrame>
  );
}

/** A label and its value, for a `CardList`. */
export function InfoRow({
  label,
  value,
  trailing,
  onPress,
}: RowProps & { label: string; value: ReactNode }): ReactElement {
  return (
    <RowFrame onPress={value ? onPress : undefined}>
      <Text variant="small" tone="muted" style={styles.label}>
        {label}
      </Text>
      {!value || typeof value === 'string' ? (
        <Text variant="small" tone={value ? 'text' : 'muted'} selectable={!onPress} grow>
          {value || '–'}
        </Text>
      ) : (
        <Stack grow>{value}</Stack>
      )}
      {trailing}
    </RowFrame>
  );
}

/** The last row of a `CardList`, which adds to it. */
export function AddRow({
  label,
  icon = Plus,
  onPress,
}: {
  label: string;
  icon?: Glyph;
  onPress(): unknown;
}): ReactElement {
  return (
    <RowFrame onPress={onPress}>
      <Icon icon={icon} />
      <Text variant="label" tone="accent" grow>
        {label}
      </Text>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  label: { width: '29%', maxWidth: 160 },
});
