import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { useAppSelector } from '../hooks/useStore';
import { selectAttentionCount, selectWaiting } from '../store/syncSelectors';
import { size, space, themes } from '../theme/tokens';
import { Column } from './Column';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Banner({ icon, text, tone }: { icon: Glyph; text: string; tone: 'warning' | 'error' | 'info' }): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Sync')} style={{ backgroundColor: themes.dark[tone] }}>
      <Column style={styles.banner}>
        <Icon icon={icon} tone="onFill" size={18} />
        <Text variant="label" tone="onFill" grow>
          {text}
        </Text>
        <Icon icon={ChevronRight} tone="onFill" size={18} />
      </Column>
    </Touchable>
  );
}

/** Says when the device is not simply in step with the server, and opens the Sync screen. */
export function SyncBanner(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const pendingOffline = useAppSelector((state) =>
    state.sync.status.isOffline ? selectWaiting(state).length : undefined,
  );
  const progress = useAppSelector(({ sync }) => (sync.status.isOffline ? undefined : sync.status.pullProgress));
  const attention = useAppSelector(selectAttentionCount);
  return (
    <View aria-live="polite">
      {pendingOffline !== undefined && (
        <Banner icon={CloudOff} tone="warning" text={t('sync.banner.offline', { count: pendingOffline })} />
      )}
      {progress !== undefined && (
        <Banner
          icon={CloudDownload}
          tone="info"
          text={t('sync.banner.loading', { percent: format.percent(progress * 100) })}
        />
      )}
      {attention > 0 && (
        <Banner icon={TriangleAlert} tone="error" text={t('sync.banner.attention', { count: attention })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
