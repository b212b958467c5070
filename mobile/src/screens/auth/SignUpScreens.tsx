import { createCompanySchema, joinCompanySchema } from '@sunrafter/shared/accounts/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrencyField } from '../../components/form/CurrencyField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { useAccount } from '../../hooks/useServices';
import { EmailField, NewPasswordField } from './fields';
import type { AuthProps } from './routes';

function NewcomerFields({ emailHint }: { emailHint?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField name="name" kind="name" autoComplete="name" label={t('auth.name')} />
      <EmailField hint={emailHint} />
      <NewPasswordField label={t('auth.password')} />
    </>
  );
}

export function CreateCompanyScreen({ route }: AuthProps<'CreateCompany'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const form = useForm({
    schema: createCompanySchema,
    initialValues: { companyName: '', currency: 'EUR', name: '', email: route.params.email, password: '' },
    onSubmit: (values) => account.signIn('/auth/signup', values),
  });
  return (
    <FormScreen
      form={form}
      title={t('auth.create.title')}
      subtitle={t('auth.create.subtitle')}
      submitLabel={t('auth.create.submit')}
    >
      <TextField name="companyName" kind="name" label={t('auth.companyName')} />
      <CurrencyField name="currency" label={t('auth.create.currency')} />
      <NewcomerFields />
    </FormScreen>
  );
}

export function JoinCompanyScreen({ route }: AuthProps<'JoinCompany'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const form = useForm({
    schema: joinCompanySchema,
    initialValues: { inviteCode: '', name: '', email: route.params.email, password: '' },
    onSubmit: (values) => account.signIn('/auth/signup', values),
  });
  return (
    <FormScreen
      form={form}
      title={t('auth.join.title')}
      subtitle={t('auth.join.subtitle')}
      submitLabel={t('auth.join.submit')}
    >
      <TextField name="inviteCode" kind="code" label={t('auth.join.code')} hint={t('auth.join.codeHint')} />
      <NewcomerFields emailHint={t('auth.join.emailHint')} />
    </FormScreen>
  );
}
