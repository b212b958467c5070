import type { Invite } from '@sunrafter/shared/accounts/schemas';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/Confirm';
import { EmptyState, Loading } from '../../components/EmptyState';
import { Row, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { useAttempt } from '../../hooks/useAttempt';
import { useErrorText } from '../../hooks/useErrorText';
import { useFormat } from '../../hooks/useFormat';
import type { Invites } from './useInvites';

export function InviteList({ invites }: { invites: Invites }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const errorText = useErrorText();

  async function resend({ id, email }: Invite): Promise<void> {
    if (await attempt(() => invites.resend(id))) showToast(t('admin.invites.resent', { email }));
  }

  async function revoke({ id, email }: Invite): Promise<void> {
    const isConfirmed = await confirm({
      title: t('admin.invites.revocation.title'),
      message: t('admin.invites.revocation.message', { email }),
      confirmLabel: t('admin.invites.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) await attempt(() => invites.revoke(id));
  }

  if (invites.error)
    return (
      <Notice tone="error" message={errorText(invites.error)}>
        <Button variant="link" label={t('common.tryAgain')} onPress={invites.reload} />
      </Notice>
    );
  if (!invites.items) return <Loading />;
  if (!invites.items.length)
    return <EmptyState icon={Mail} title={t('admin.invites.empty.title')} message={t('admin.invites.empty.message')} />;

  return (
    <Stack>
      {invites.items.map((invite) => (
        <Card key={invite.id} role="group" aria-label={invite.email}>
          <Stack gap="xs">
            <Text variant="strong">{invite.email}</Text>
            <Row>
              <Text variant="small" tone={invite.isExpired ? 'error' : 'muted'} grow>
                {invite.isExpired
                  ? t('admin.invites.expired')
                  : t('admin.invites.validUntil', { day: format.day(invite.expiresAt) })}
              </Text>
              <Badge label={t(`terms.role.${invite.role}`)} />
            </Row>
          </Stack>
          <ButtonRow>
            <Button variant="secondary" label={t('admin.invites.resend')} onPress={() => resend(invite)} />
            <Button variant="secondary" label={t('admin.invites.revoke')} onPress={() => revoke(invite)} />
          </ButtonRow>
        </Card>
      ))}
    </Stack>
  );
}
