import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/TextField';

export function EmailField({ hint, submits }: { hint?: string; submits?: boolean }): ReactElement {
  const { t } = useTranslation();
  return <TextField name="email" kind="email" autoComplete="username" label={t('auth.email')} {...{ hint, submits }} />;
}

/** The last field of its form. */
export function NewPasswordField({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  return <TextField name="password" kind="newPassword" label={label} hint={t('auth.passwordHint')} submits />;
}
