import { useNavigation } from '@react-navigation/native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/Rows';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../hooks/useStore';
import { selectAttentionCount, selectWaiting } from '../../store/syncSelectors';

/** The most pressing thing about the sync, as a row that opens the Sync screen. */
export function SyncRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { isOffline, lastSyncedAt } = useAppSelector(({ sync }) => sync.status);
  const attention = useAppSelector(selectAttentionCount);
  const count = useAppSelector(selectWaiting).length;

  function state(): Pick<ComponentProps<typeof ListRow>, 'icon' | 'iconTone' | 'subtitle'> {
    if (attention)
      return { icon: TriangleAlert, iconTone: 'error', subtitle: t('sync.banner.attention', { count: attention }) };
    if (isOffline) return { icon: CloudOff, iconTone: 'warning', subtitle: t('sync.banner.offline', { count }) };
    if (count) return { icon: CloudUpload, iconTone: 'info', subtitle: t('sync.state.sending') };
    if (!lastSyncedAt) return { icon: CloudOff, iconTone: 'muted', subtitle: t('sync.never') };
    return { icon: CloudCheck, iconTone: 'success', subtitle: t('sync.last', { when: format.moment(lastSyncedAt) }) };
  }

  return <ListRow {...state()} title={t('sync.title')} onPress={() => navigation.navigate('Sync')} />;
}
