import { createContext, useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { brand, radius, size, space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { Row } from '../Layout';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Says so beside the label. Use it where most of a form is required. */
  optional?: boolean;
  /** Takes an equal share of its row. */
  grow?: boolean;
}

/** A field that reads and writes this value of the form around it. */
export interface FormFieldProps extends FieldProps {
  name: string;
}

/** The fields that show an error, so that the form can scroll to the first. */
export const FaultyFields = createContext<Set<View> | null>(null);

/** A label, a control, and its error or hint beneath. */
export function Field({
  label,
  hint,
  optional,
  grow,
  error,
  children,
}: FieldProps & { error?: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const faulty = useContext(FaultyFields);
  const frame = useRef<View>(null);
  useEffect(() => {
    const view = frame.current;
    if (!error || !view) return;
    faulty?.add(view);
    return () => void faulty?.delete(view);
  }, [error, faulty]);

  return (
    <View ref={frame} collapsable={false} style={[styles.field, grow && styles.grow]}>
      <Row align="baseline">
        <Text variant="label" grow>
          {label}
        </Text>
        {optional && (
          <Text variant="caption" tone="muted">
            {t('common.optional')}
          </Text>
        )}
      </Row>
      {children}
      {error ? (
        <Text variant="small" tone="error" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface WellProps {
  isFilled: boolean;
  isFaulty?: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

/** The recessed box around a control. */
export function Well({ isFilled, isFaulty, isFocused, children }: WellProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.well, isFilled && styles.filled, isFocused && styles.focused, isFaulty && styles.faulty]}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  field: { gap: space.xs + 2 },
  grow: { flex: 1 },
  well: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.field,
  },
  filled: { borderColor: brand.orange },
  focused: { borderColor: brand.orange, outlineWidth: 2, outlineStyle: 'solid', outlineColor: `${brand.orange}80` },
  faulty: { borderColor: theme.error, outlineColor: `${theme.error}80` },
}));
