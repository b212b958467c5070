import { deleteAccountSchema } from '@sunrafter/shared/accounts/schemas';
import { isActiveAdmin } from '@sunrafter/shared/entities/member';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState, Loading } from '../../components/EmptyState';
import { FormScreen } from '../../components/form/FormScreen';
import { Submit } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toasts';
import { useActiveMembers } from '../../hooks/useMembers';
import { useEngine } from '../../hooks/useServices';
import { useActor, useAppSelector, useCompany, useIsFirstSync } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectUnsentCount } from './unsent';
import { useSignOut } from './useSignOut';

function DeleteAccountForm({ isOnlyMember }: { isOnlyMember: boolean }): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const { api } = useEngine();
  const company = useCompany()?.name ?? t('terms.entity.company');
  const unsent = useAppSelector(selectUnsentCount);
  const scope = isOnlyMember ? 'company' : 'member';
  const form = useForm({
    schema: deleteAccountSchema,
    initialValues: { companyName: '', password: '' },
    async onSubmit(data) {
      await api.call({ method: 'post', url: '/auth/delete-account', data });
      await signOut({ eraseUnsent: true });
      showToast(t('settings.deletion.done'));
    },
  });
  return (
    <FormScreen
      form={form}
      title={t('settings.deletion.title')}
      footer={<Submit variant="danger" label={t(`settings.deletion.${scope}.submit`)} />}
    >
      <Notice tone="warning" message={t(`settings.deletion.${scope}.warning`, { company })} />
      {unsent > 0 && <Notice tone="warning" message={t('settings.deletion.unsent', { count: unsent })} />}
      {isOnlyMember && (
        <TextField
          name="companyName"
          kind="name"
          label={t('auth.companyName')}
          hint={t('settings.deletion.typeName', { company })}
        />
      )}
      <TextField name="password" kind="password" label={t('auth.password')} />
    </FormScreen>
  );
}

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const isFirstSync = useIsFirstSync();
  const colleagues = useActiveMembers().filter(({ id }) => id !== actor.id);
  const isLastAdmin = actor.role === 'admin' && colleagues.length > 0 && !colleagues.some(isActiveAdmin);
  if (!isFirstSync && !isLastAdmin) return <DeleteAccountForm isOnlyMember={!colleagues.length} />;
  return (
    <Screen title={t('settings.deletion.title')}>
      {isFirstSync ? (
        <Loading />
      ) : (
        <EmptyState icon={ShieldCheck} title={t('settings.deletion.lastAdmin')} message={t('problems.last_admin')}>
          <Button label={t('settings.deletion.openAdmin')} onPress={() => navigation.navigate('Admin')} />
        </EmptyState>
      )}
    </Screen>
  );
}
