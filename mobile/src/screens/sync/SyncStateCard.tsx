import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useAppSelector, useIsFirstSync } from '../../hooks/useStore';
import { selectWaiting } from '../../store/syncSelectors';

const looks = {
  offline: { icon: CloudOff, tone: 'warning' },
  loading: { icon: CloudDownload, tone: 'info' },
  sending: { icon: CloudUpload, tone: 'info' },
  synced: { icon: CloudCheck, tone: 'success' },
} as const;

export function SyncStateCard(): ReactElement {
  const { t } = useTranslation();
  const { isOffline, pullProgress } = useAppSelector(({ sync }) => sync.status);
  const isLoading = useIsFirstSync() || pullProgress !== undefined;
  const isSending = useAppSelector(selectWaiting).length > 0;
  const state = isOffline ? 'offline' : isLoading ? 'loading' : isSending ? 'sending' : 'synced';
  return (
    <Card>
      <Row gap="md">
        <Icon {...looks[state]} size={28} />
        <Stack gap="none" grow>
          <Text variant="strong">{t(`sync.state.${state}`)}</Text>
          <Text variant="small" tone="muted">
            {t(`sync.state.${state}Hint`)}
          </Text>
        </Stack>
      </Row>
      {state === 'loading' && <ProgressBar percent={(pullProgress ?? 0) * 100} label={t('sync.state.loading')} />}
    </Card>
  );
}
