import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/Confirm';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAttempt } from '../../hooks/useAttempt';
import { useEngine } from '../../hooks/useServices';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import { ignore } from '../../sync/Shelf';
import { selectUnsentCount } from './unsent';
import { useSignOut } from './useSignOut';

function UnsentSheet({ onSignOut, onClose }: { onSignOut(): Promise<unknown>; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const store = useAppStore();
  const count = useAppSelector(selectUnsentCount);
  const [failure, setFailure] = useState<string>();

  async function syncFirst(): Promise<void> {
    setFailure(undefined);
    await engine.syncNow();
    // Files go once the records they belong to have, and changes that name a file go after it.
    if (!store.getState().sync.status.isOffline) await engine.upload().then(() => engine.syncNow(), ignore);
    const state = store.getState();
    if (!selectUnsentCount(state)) await onSignOut();
    else setFailure(t(state.sync.status.isOffline ? 'common.needsConnection' : 'settings.signOut.notAllSent'));
  }

  return (
    <Sheet
      title={t('settings.signOut.title')}
      onClose={onClose}
      footer={
        <>
          <Button icon={RefreshCw} label={t('settings.signOut.syncFirst')} onPress={syncFirst} />
          <Button variant="secondary" label={t('settings.signOut.keep')} onPress={onSignOut} />
        </>
      }
    >
      <Text tone="secondary">{t('settings.signOut.unsent', { count })}</Text>
      <Text tone="secondary">{t('settings.signOut.message')}</Text>
      {failure ? <Notice tone="error" message={failure} /> : null}
    </Sheet>
  );
}

/** Always asks, since there is no way back in without a connection. */
export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const hasUnsent = useAppSelector(selectUnsentCount) > 0;
  const [isAsking, setAsking] = useState(false);
  const label = t('settings.signOut.label');

  async function ask(): Promise<void> {
    if (hasUnsent) return setAsking(true);
    const question = { title: t('settings.signOut.title'), message: t('settings.signOut.message') };
    if (await confirm({ ...question, confirmLabel: label })) await attempt(signOut);
  }

  return (
    <>
      <Button variant="secondary" icon={LogOut} label={label} onPress={() => void ask()} />
      {isAsking && <UnsentSheet onSignOut={() => attempt(signOut)} onClose={() => setAsking(false)} />}
    </>
  );
}
