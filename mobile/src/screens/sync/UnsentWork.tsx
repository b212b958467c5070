import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ShortList } from '../../components/ShortList';
import type { PendingChange } from '../../sync/pendingChange';
import { ChangeDetails } from './ChangeDetails';
import { useShareChanges } from './useShareChanges';

/** What a removed member had typed and not sent, so that they can pass it on. */
export function UnsentWork({ changes }: { changes: readonly PendingChange[] }): ReactElement | null {
  const { t } = useTranslation();
  const share = useShareChanges();
  if (!changes.length) return null;
  return (
    <ShortList
      asCards
      items={changes}
      renderItem={(change) => (
        <Card>
          <ChangeDetails change={change} />
        </Card>
      )}
    >
      <Button icon={Share2} label={t('sync.share')} onPress={() => share(changes)} />
    </ShortList>
  );
}
