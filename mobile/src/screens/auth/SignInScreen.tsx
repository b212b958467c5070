import { loginSchema } from '@sunrafter/shared/accounts/schemas';
import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { Submit } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { Stack } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Page } from '../../components/Screen';
import { useAccount } from '../../hooks/useServices';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const form = useForm({
    schema: loginSchema,
    initialValues: { email: '', password: '' },
    onSubmit: (values) => account.signIn('/auth/login', values),
  });
  return (
    <Page>
      <FormikProvider value={form}>
        <Column>
          <Stack gap="lg">
            <Logo size={96} />
            <TextField name="email" kind="email" autoComplete="username" label={t('auth.email')} />
            <TextField name="password" kind="password" label={t('auth.password')} submits />
            <Submit label={t('auth.signIn')} />
          </Stack>
        </Column>
      </FormikProvider>
    </Page>
  );
}
