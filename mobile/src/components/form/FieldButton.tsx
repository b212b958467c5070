import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, size, space } from '../../theme/tokens';
import { Icon, type Glyph } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  label: string;
  onPress(): void;
}

/** Fills a `Well` with a value that is picked, not typed. */
export function FieldButton({
  label,
  text,
  isEmpty,
  icon,
  onPress,
}: Props & { text: string; isEmpty: boolean; icon?: Glyph }): ReactElement {
  return (
    <Touchable aria-label={`${label}: ${text}`} onPress={onPress} style={styles.value}>
      <Text tone={isEmpty ? 'muted' : 'text'} numberOfLines={1} grow>
        {text}
      </Text>
      {icon && <Icon icon={icon} />}
    </Touchable>
  );
}

/** A small button at the end of a `Well`. */
export function FieldAction({ label, icon, onPress }: Props & { icon: Glyph }): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.action}>
      <Icon icon={icon} tone="muted" size={18} />
    </Touchable>
  );
}

export function ClearButton({ label, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return <FieldAction icon={X} label={t('common.clear', { label })} onPress={onPress} />;
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
  },
  action: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
});
