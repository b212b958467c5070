import { memberSchema, type Member } from '@sunrafter/shared/entities/member';
import { diffFields } from '@sunrafter/shared/sync/diff';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Call } from '../../api/HttpClient';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/Confirm';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useForm, valuesOf } from '../../components/form/useForm';
import { showToast } from '../../components/Toasts';
import { useErrorText } from '../../hooks/useErrorText';
import { useEngine } from '../../hooks/useServices';
import { useActor } from '../../hooks/useStore';
import { RoleField } from './RoleField';

const schema = memberSchema.pick(['name', 'role']);

export function MemberSheet({ member, onClose }: { member: Member; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const confirm = useConfirm();
  const errorText = useErrorText();
  const { id, name } = member;
  const isMe = useActor().id === id;

  /** Never queued: an Admin must not believe that someone has lost access while the change waits on a phone. */
  async function send(call: Omit<Call, 'url'>, done: string): Promise<void> {
    await engine.api.call({ ...call, url: `/members/${id}` });
    await engine.syncNow();
    onClose();
    showToast(done);
  }

  const confirmStepDown = (): Promise<boolean> =>
    confirm({
      title: t('admin.team.stepDown.title'),
      message: t('admin.team.stepDown.message'),
      confirmLabel: t('admin.team.stepDown.confirm'),
      isDestructive: true,
    });

  const form = useForm({
    schema,
    initialValues: valuesOf(schema, member),
    async onSubmit(values) {
      if (isMe && values.role !== 'admin' && !(await confirmStepDown())) return;
      await send({ method: 'patch', data: diffFields('member', member, values) }, t('common.saved'));
    },
  });

  async function remove(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('admin.team.removal.title', { name }),
      message: t('admin.team.removal.message', { name }),
      confirmLabel: t('admin.team.removal.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await send({ method: 'delete' }, t('admin.team.removal.done', { name })).catch((error: unknown) =>
      form.setStatus(errorText(error)),
    );
  }

  return (
    <FormSheet form={form} title={name} onClose={onClose}>
      <TextField name="name" kind="name" label={t('admin.name')} />
      <RoleField />
      {!isMe && <Button variant="danger" icon={UserMinus} label={t('admin.team.remove')} onPress={remove} />}
    </FormSheet>
  );
}
