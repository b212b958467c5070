import Camera from 'lucide-react-native/icons/camera';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { QuickAction } from '../../components/Disc';
import { Row, Stack } from '../../components/Layout';
import { PermissionNotice } from '../../components/PermissionNotice';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { useSystemSetting } from '../../hooks/useSystemSetting';
import { mediaSources } from '../../services/media';
import type { FileOwner } from '../../sync/Editor';
import { useAddFiles } from './useAddFiles';

const icons = { camera: Camera, photos: Images, documents: FilePlus };

export function AddFiles({ owner, isFirst }: { owner: FileOwner; isFirst: boolean }): ReactElement {
  const { t } = useTranslation();
  const [denied = [], recheck] = useSystemSetting(useServices().deniedSources);
  const { addFrom, left } = useAddFiles(owner);
  const turnedOff = denied.length > 1 ? 'both' : denied.includes('camera') ? 'camera' : 'photos';
  return (
    <Card>
      {isFirst && (
        <Stack gap="xs">
          <Text variant="strong" align="center">
            {t('files.empty.title')}
          </Text>
          <Text variant="small" tone="muted" align="center">
            {t('files.empty.message')}
          </Text>
        </Stack>
      )}
      <Row align="flex-start">
        {mediaSources
          .filter((source) => !denied.includes(source))
          .map((source) => (
            <QuickAction
              key={source}
              icon={icons[source]}
              primary={source === 'camera'}
              label={t(`files.from.${source}`)}
              onPress={() => addFrom(source).then(recheck)}
            />
          ))}
      </Row>
      {left > 0 && (
        <Text variant="small" tone="muted" align="center" role="status">
          {t('files.preparing', { count: left })}
        </Text>
      )}
      {denied.length > 0 && <PermissionNotice message={t(`files.denied.${turnedOff}`)} />}
    </Card>
  );
}
