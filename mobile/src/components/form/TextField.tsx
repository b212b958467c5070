import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { Field, type FormFieldProps } from './Field';
import { FieldAction } from './FieldButton';
import { Input } from './Input';
import { useFormField } from './useFormField';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and autofill for each kind of text. */
const kinds = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  notes: { multiline: true },
  email: { ...verbatim, keyboardType: 'email-address' },
  phone: { inputMode: 'tel' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  password: { ...verbatim, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...verbatim, secureTextEntry: true, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

interface Props extends FormFieldProps, Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'autoComplete'> {
  kind?: keyof typeof kinds;
  /** The Enter key submits the form. */
  submits?: boolean;
}

export function TextField({
  name,
  kind = 'text',
  submits,
  label,
  hint,
  optional,
  grow,
  ...input
}: Props): ReactElement {
  const { t } = useTranslation();
  const { value, error, setValue, onBlur, submit } = useFormField<string | null | undefined>(name);
  const [isRevealed, setRevealed] = useState(false);
  const isSecret = 'secureTextEntry' in kinds[kind];
  return (
    <Field {...{ label, hint, optional, grow, error }}>
      <Input
        autoComplete="off"
        {...kinds[kind]}
        {...input}
        {...(submits && { enterKeyHint: 'go', onSubmitEditing: submit })}
        aria-label={label}
        value={value ?? ''}
        onChangeText={setValue}
        onBlur={onBlur}
        isFaulty={Boolean(error)}
        secureTextEntry={isSecret && !isRevealed}
        trailing={
          isSecret && (
            <FieldAction
              icon={isRevealed ? EyeOff : Eye}
              label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
              onPress={() => setRevealed(!isRevealed)}
            />
          )
        }
      />
    </Field>
  );
}
