import { useState, type ReactElement } from 'react';
import { Text } from '../../components/Text';
import type { DateInputProps } from '../../services/Services';
import { size, space, typeScale } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** The browser's own input words a date in the browser's language, so it shows only while it is being edited. */
export function DateInput({ mode, value, text, label, onChange }: DateInputProps): ReactElement {
  const theme = useTheme();
  const [isFocused, setFocused] = useState(false);
  return (
    <div
      style={{
        position: 'relative',
        display: 'flex',
        flex: 1,
        alignItems: 'center',
        minWidth: 0,
        minHeight: size.touch,
        paddingLeft: space.md,
      }}
    >
      <Text tone={value ? 'text' : 'muted'} numberOfLines={1} aria-hidden style={{ opacity: isFocused ? 0 : 1 }}>
        {text}
      </Text>
      <input
        type={mode}
        aria-label={label}
        value={value ?? ''}
        max={mode === 'date' ? '2199-12-31' : undefined}
        onChange={({ target }) => onChange(target.value || null)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          boxSizing: 'border-box',
          padding: `0 ${space.xs}px 0 ${space.md}px`,
          border: 0,
          outline: 0,
          opacity: isFocused ? 1 : 0,
          background: 'none',
          color: theme.text,
          colorScheme: theme.scheme,
          cursor: 'pointer',
          fontFamily: typeScale.body.fontFamily,
          fontSize: typeScale.body.fontSize,
        }}
      />
    </div>
  );
}
