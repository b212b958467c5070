import { changePasswordSchema } from '@sunrafter/shared/accounts/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/Toasts';
import { useEngine } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { NewPasswordField } from '../auth/fields';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const { api } = useEngine();
  const form = useForm({
    schema: changePasswordSchema,
    initialValues: { currentPassword: '', password: '' },
    async onSubmit(data) {
      await api.call({ method: 'post', url: '/auth/change-password', data });
      showToast(t('settings.password.changed'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title={t('settings.password.title')}>
      <TextField name="currentPassword" kind="password" label={t('settings.password.current')} />
      <NewPasswordField label={t('auth.newPassword')} />
      <Notice message={t('settings.password.hint')} />
    </FormScreen>
  );
}
