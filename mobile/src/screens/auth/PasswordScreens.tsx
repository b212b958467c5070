import { forgotPasswordSchema, resetPasswordSchema } from '@sunrafter/shared/accounts/schemas';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { showToast } from '../../components/Toasts';
import { useAttempt } from '../../hooks/useAttempt';
import { useAccount } from '../../hooks/useServices';
import type { Account } from '../../sync/Account';
import { EmailField, NewPasswordField } from './fields';
import type { AuthProps } from './routes';

const mailCode = ({ http }: Account, email: string): Promise<unknown> =>
  http.call({ method: 'post', url: '/auth/forgot-password', data: { email } });

export function ForgotPasswordScreen({ route, navigation }: AuthProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const form = useForm({
    schema: forgotPasswordSchema,
    initialValues: route.params,
    async onSubmit({ email }) {
      await mailCode(account, email);
      navigation.replace('ResetPassword', { email });
    },
  });
  return (
    <FormScreen form={form} title={t('auth.forgot.title')} submitLabel={t('auth.forgot.submit')}>
      <EmptyState icon={KeyRound} title={t('auth.forgot.link')} message={t('auth.forgot.message')} />
      <EmailField submits />
    </FormScreen>
  );
}

export function ResetPasswordScreen({ route }: AuthProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const attempt = useAttempt();
  const { email } = route.params;
  const form = useForm({
    schema: resetPasswordSchema,
    initialValues: { email, code: '', password: '' },
    onSubmit: (values) => account.signIn('/auth/reset-password', values),
  });

  async function resend(): Promise<void> {
    if (await attempt(() => mailCode(account, email))) showToast(t('auth.reset.resent'));
  }

  return (
    <FormScreen form={form} title={t('auth.forgot.title')} submitLabel={t('auth.reset.submit')}>
      <EmptyState icon={MailCheck} title={t('auth.reset.title')} message={t('auth.reset.message', { email })} />
      <TextField name="code" kind="code" autoComplete="one-time-code" label={t('auth.reset.code')} />
      <NewPasswordField label={t('auth.newPassword')} />
      <Button variant="link" label={t('auth.reset.resend')} onPress={resend} />
    </FormScreen>
  );
}
