import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ShortList } from '../../components/ShortList';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useTable } from '../../hooks/useRecords';
import { useEngine } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { newestFirst } from '../../store/orders';
import { selectRefused, selectWaiting } from '../../store/syncSelectors';
import type { PendingChange } from '../../sync/pendingChange';
import { groupRefused } from '../../sync/refusedGroups';
import { space } from '../../theme/tokens';
import { RefusedCard } from './RefusedCard';
import { ReplacedCard } from './ReplacedCard';
import { SyncStateCard } from './SyncStateCard';
import { useChangeWords } from './useChangeWords';

function WaitingRow({ change }: { change: PendingChange }): ReactElement {
  const format = useFormat();
  const { headline } = useChangeWords();
  const progress = useAppSelector(({ sync: { status } }) =>
    status.upload?.fileId === change.id ? status.upload.progress : 0,
  );
  return (
    <Row gap="md" style={styles.waiting}>
      <Icon icon={CloudUpload} tone="warning" size={18} />
      <Text variant="small" grow>
        {headline(change)}
      </Text>
      <Text variant="caption" tone="muted" tabular>
        {progress ? format.percent(progress * 100) : format.time(change.updatedAt)}
      </Text>
    </Row>
  );
}

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const engine = useEngine();
  const { lastSyncedAt, unreadable } = useAppSelector(({ sync }) => sync.status);
  const waiting = useAppSelector(selectWaiting);
  const refused = groupRefused(useAppSelector(selectRefused));
  const attention = [...refused, ...useTable('replacedEdit').sortedBy(newestFirst)];
  return (
    <Screen
      title={t('sync.title')}
      subtitle={lastSyncedAt ? t('sync.last', { when: format.moment(lastSyncedAt) }) : t('sync.never')}
      showsBanner={false}
      footer={<Button icon={RefreshCw} label={t('sync.now')} onPress={() => engine.syncNow()} />}
    >
      <SyncStateCard />
      {unreadable > 0 && <Notice tone="warning" message={t('sync.unreadable', { count: unreadable })} />}
      {attention.length > 0 && (
        <Section title={t('sync.attention')}>
          <ShortList
            asCards
            items={attention}
            renderItem={(item) => ('cause' in item ? <RefusedCard group={item} /> : <ReplacedCard notice={item} />)}
          />
        </Section>
      )}
      {waiting.length > 0 && (
        <Section title={t('sync.waiting')}>
          <ShortList items={waiting} renderItem={(change) => <WaitingRow change={change} />} />
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ waiting: { paddingVertical: space.md } });
