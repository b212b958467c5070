import type { ReactElement } from 'react';
import { View } from 'react-native';
import { brand, radius, size, space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { Stack } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useFormField } from './useFormField';

interface Props {
  label: string;
  hint?: string;
  disabled?: boolean;
}

/** A row that is one switch, for a `CardList`, outside a form. */
export function SwitchInput({
  label,
  hint,
  disabled,
  value,
  onChange,
}: Props & { value: boolean; onChange(value: boolean): unknown }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack gap="none" grow>
        <Text>{label}</Text>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Stack>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

export function SwitchField({ name, ...props }: Props & { name: string }): ReactElement {
  const { value, setValue } = useFormField<boolean>(name);
  return <SwitchInput {...props} value={value} onChange={setValue} />;
}

const useStyles = themedStyles((theme) => ({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm + 2,
  },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: theme.scheme === 'dark' ? theme.track : theme.border,
  },
  on: { alignItems: 'flex-end', backgroundColor: brand.orange },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: brand.white },
}));
