import { inviteSchema } from '@sunrafter/shared/accounts/schemas';
import type { Member } from '@sunrafter/shared/entities/member';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { showToast } from '../../components/Toasts';
import { RoleField } from './RoleField';
import type { Invites } from './useInvites';

export type Invitee = Pick<Member, 'email' | 'role'>;

interface Props {
  initial: Invitee;
  send: Invites['send'];
  onClose(): void;
}

export function InviteSheet({ initial: { email, role }, send, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: inviteSchema,
    initialValues: { email, role },
    async onSubmit(invitee) {
      await send(invitee);
      onClose();
      showToast(t('admin.invites.sent', invitee));
    },
  });
  return (
    <FormSheet form={form} title={t('admin.invites.add')} submitLabel={t('admin.invites.send')} onClose={onClose}>
      <TextField name="email" kind="email" label={t('admin.email')} hint={t('admin.invites.hint')} />
      <RoleField />
    </FormSheet>
  );
}
