import type { FileRecord } from '@sunrafter/shared/entities/fileRecord';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { SyncMark, useSyncState } from '../../components/SyncMark';
import { Touchable } from '../../components/Touchable';
import { useFileUri } from '../../hooks/useFileUri';
import { radius, space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { useUploadPercent } from './UploadMark';

export function PhotoTile({ file, onPress }: { file: FileRecord; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { uri, error } = useFileUri(file, 'thumbnail');
  const state = useSyncState(file.id);
  const percent = useUploadPercent(file.id);
  return (
    <Touchable
      aria-label={state ? `${file.name}, ${t(`sync.${state}`)}` : file.name}
      onPress={onPress}
      style={styles.tile}
    >
      {uri ? (
        <Image aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon icon={error ? ImageOff : ImageIcon} tone="muted" size={24} />
      )}
      {percent !== undefined ? (
        <View style={[styles.mark, styles.progress]}>
          <ProgressBar percent={percent} label={t('files.uploading')} />
        </View>
      ) : (
        state && (
          <View style={styles.mark}>
            <SyncMark id={file.id} />
          </View>
        )
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: theme.card,
    overflow: 'hidden',
  },
  mark: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    padding: space.xs + 2,
    borderRadius: radius.pill,
    backgroundColor: theme.footer,
  },
  progress: { left: space.xs },
}));
