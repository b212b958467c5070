import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { size, space, typeScale } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Icon, type Glyph } from '../Icon';
import { Text } from '../Text';
import { Well } from './Field';

export interface InputProps extends TextInputProps {
  icon?: Glyph;
  unit?: string;
  trailing?: ReactNode;
  isFaulty?: boolean;
}

/** A text box without a label or a form. */
export function Input({ icon, unit, trailing, isFaulty, onFocus, onBlur, ...props }: InputProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const [isFocused, setFocused] = useState(false);
  return (
    <Well isFilled={Boolean(props.value)} isFaulty={isFaulty} isFocused={isFocused}>
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} tone="muted" />
        </View>
      )}
      <TextInput
        {...props}
        aria-invalid={isFaulty}
        placeholderTextColor={theme.muted}
        keyboardAppearance={theme.scheme}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline]}
      />
      {unit ? (
        <Text tone="muted" style={styles.unit}>
          {unit}
        </Text>
      ) : null}
      {trailing}
    </Well>
  );
}

const useStyles = themedStyles((theme) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    color: theme.text,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 112, paddingVertical: space.md, textAlignVertical: 'top' },
  icon: { marginLeft: space.md, marginRight: -space.xs },
  unit: { marginRight: space.md },
}));
