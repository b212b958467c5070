import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Row, Stack } from '../../components/Layout';
import { ListRow } from '../../components/Rows';
import { ShortList } from '../../components/ShortList';
import { useFormat } from '../../hooks/useFormat';
import type { FileOwner } from '../../sync/Editor';
import { space } from '../../theme/tokens';
import { AddFiles } from './AddFiles';
import { iconOf } from './fileKinds';
import { fileSize } from './fileSize';
import { PhotoTile } from './PhotoTile';
import { UploadMark } from './UploadMark';
import { kindOf, useFiles } from './useFiles';

const FIRST_PHOTOS = 9;
const MORE_PHOTOS = 24;

/** The photos and documents of a customer, request or project, and the ways to add more. It sits in a scrolling screen. */
export function FileGrid({ owner }: { owner: FileOwner }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { photos, documents } = useFiles(owner);
  const [limit, setLimit] = useState(FIRST_PHOTOS);
  const open = (id: string): void => navigation.navigate('File', { id, of: kindOf(owner) });

  return (
    <Stack>
      <AddFiles owner={owner} isFirst={!photos.length && !documents.length} />
      {photos.length > 0 && (
        <Row wrap gap="none" role="group" aria-label={t('files.photos')} style={styles.grid}>
          {photos.slice(0, limit).map((photo) => (
            <View key={photo.id} style={styles.cell}>
              <PhotoTile file={photo} onPress={() => open(photo.id)} />
            </View>
          ))}
        </Row>
      )}
      {photos.length > limit && (
        <Button
          variant="link"
          icon={ChevronDown}
          label={t('common.showMore', { left: format.number(photos.length - limit) })}
          onPress={() => setLimit(limit + MORE_PHOTOS)}
        />
      )}
      {documents.length > 0 && (
        <ShortList
          items={documents}
          renderItem={(file) => (
            <ListRow
              icon={iconOf(file)}
              title={file.name}
              subtitle={`${fileSize(file.sizeBytes, format)} · ${format.nearDay(file.createdAt)}`}
              trailing={<UploadMark id={file.id} />}
              onPress={() => open(file.id)}
            />
          )}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -space.xs },
  cell: { width: '33.33%', padding: space.xs },
});
