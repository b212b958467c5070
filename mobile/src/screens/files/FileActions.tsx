import { useNavigation } from '@react-navigation/native';
import { can } from '@sunrafter/shared/entities/access';
import type { FileRecord } from '@sunrafter/shared/entities/fileRecord';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Info from 'lucide-react-native/icons/info';
import Link from 'lucide-react-native/icons/link';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QuickAction } from '../../components/Disc';
import { Row } from '../../components/Layout';
import { useAttempt } from '../../hooks/useAttempt';
import { useDelete } from '../../hooks/useDelete';
import { useServices } from '../../hooks/useServices';
import { useShareText } from '../../hooks/useShareText';
import { useActor } from '../../hooks/useStore';
import { isPicture, isViewable } from './fileKinds';

interface Props {
  file: FileRecord;
  /** Absent until the original is on the device. */
  uri?: string;
  onDetails(): void;
}

export function FileActions({ file, uri, onDetails }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareFile, openInTab, links } = useServices();
  const actor = useActor();
  const attempt = useAttempt();
  const shareText = useShareText();
  const remove = useDelete();
  const { id, name, mime } = file;
  return (
    <Row align="flex-start" gap="xs">
      {isPicture(file) ? (
        <QuickAction icon={Info} label={t('files.details')} onPress={onDetails} />
      ) : (
        openInTab &&
        isViewable(file) && (
          <QuickAction
            primary
            icon={ExternalLink}
            label={t('files.open')}
            disabled={!uri}
            onPress={() => openInTab(uri!)}
          />
        )
      )}
      <QuickAction
        icon={openInTab ? Download : Share2}
        label={t(openInTab ? 'files.download' : 'files.share')}
        disabled={!uri}
        onPress={() => attempt(() => shareFile({ uri: uri!, name, mime }))}
      />
      <QuickAction icon={Link} label={t('files.link')} onPress={() => shareText(`${links.appUrl}/files/${id}`)} />
      {can(actor, 'delete', 'fileRecord', file) && (
        <QuickAction
          icon={Trash}
          label={t('common.delete')}
          onPress={async () => (await remove('fileRecord', id, name)) && navigation.goBack()}
        />
      )}
    </Row>
  );
}
