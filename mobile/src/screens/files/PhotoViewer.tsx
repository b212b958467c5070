import type { FileRecord } from '@sunrafter/shared/entities/fileRecord';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Column } from '../../components/Column';
import { IconButton } from '../../components/Disc';
import { Loading } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useFileUri, type FileUri } from '../../hooks/useFileUri';
import { space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { DownloadFailure } from './DownloadFailure';
import { useFiles, type OwnerKind } from './useFiles';
import { Zoomable } from './Zoomable';

interface Props {
  file: FileRecord;
  original: FileUri;
  of?: OwnerKind;
  onLeaf(id: string): void;
}

/** A photo at full size. Its thumbnail stands in until the original has loaded. */
export function PhotoViewer({ file, original, of, onLeaf }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const thumbnail = useFileUri(file.hasThumbnail ? file : undefined, 'thumbnail');
  const [decoding, setDecoding] = useState<'pending' | 'done' | 'failed'>('pending');
  // In a browser, an image loads again whenever these change.
  const onLoad = useCallback(() => setDecoding('done'), []);
  const onError = useCallback(() => setDecoding('failed'), []);
  const { photos } = useFiles(file, of);
  const index = photos.findIndex(({ id }) => id === file.id);
  const canLeaf = index >= 0 && photos.length > 1;

  function leaf(step: 1 | -1): void {
    const next = canLeaf && photos[index + step];
    if (next) onLeaf(next.id);
  }

  return (
    <Stack gap="none" grow style={styles.stage}>
      <Zoomable onSwipe={leaf}>
        <View accessible role="img" aria-label={file.name} style={StyleSheet.absoluteFill}>
          {thumbnail.uri && decoding !== 'done' ? (
            <Image source={{ uri: thumbnail.uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
          ) : null}
          {original.uri && decoding !== 'failed' ? (
            <Image
              source={{ uri: original.uri }}
              resizeMode="contain"
              // Android would decode no more pixels than it shows, which leaves nothing to zoom into.
              resizeMethod="scale"
              onLoad={onLoad}
              onError={onError}
              style={StyleSheet.absoluteFill}
            />
          ) : null}
        </View>
        <Stack grow align="center" justify="center">
          {!original.uri && !original.error && <Loading />}
          {!thumbnail.uri && (Boolean(original.error) || decoding === 'failed') && (
            <Icon icon={ImageOff} tone="muted" size={56} />
          )}
        </Stack>
      </Zoomable>
      <Column style={styles.beneath}>
        {Boolean(original.error) && <DownloadFailure original={original} hasPreview={Boolean(thumbnail.uri)} />}
        {decoding === 'failed' && <Notice message={t('files.undecodable')} />}
        {canLeaf && (
          <Row justify="center" gap="xl">
            <IconButton
              icon={ChevronLeft}
              label={t('files.previous')}
              disabled={index === 0}
              onPress={() => leaf(-1)}
            />
            <Text variant="label" tone="secondary" tabular>
              {t('files.position', { position: index + 1, total: photos.length })}
            </Text>
            <IconButton
              icon={ChevronRight}
              label={t('files.next')}
              disabled={index === photos.length - 1}
              onPress={() => leaf(1)}
            />
          </Row>
        )}
      </Column>
    </Stack>
  );
}

const useStyles = themedStyles((theme) => ({
  stage: { backgroundColor: theme.footer },
  beneath: { gap: space.sm, paddingVertical: space.sm },
}));
