import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAttempt } from '../../hooks/useAttempt';
import { useAccount } from '../../hooks/useServices';
import type { Ending } from '../../store/accountSlice';
import { UnsentWork } from '../sync/UnsentWork';

/** Takes the sign-in form's place for a member whom an Admin has removed, until they have read it. */
export function Removed({ ending: { unsent } }: { ending: Ending }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const attempt = useAttempt();
  return (
    <>
      <Text variant="title" role="heading">
        {t('auth.removed.title')}
      </Text>
      <Text tone="secondary">{t('auth.removed.message')}</Text>
      {unsent.length > 0 && <Notice tone="warning" message={t('auth.removed.unsent', { count: unsent.length })} />}
      <UnsentWork changes={unsent} />
      <Button
        variant="secondary"
        label={t('auth.removed.dismiss')}
        onPress={() => attempt(() => account.dismissEnding())}
      />
    </>
  );
}
