import type { FileRecord } from '@sunrafter/shared/entities/fileRecord';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { WithRecord } from '../../components/WithRecord';
import { useFileUri } from '../../hooks/useFileUri';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { DownloadFailure } from './DownloadFailure';
import { FileActions } from './FileActions';
import { FileDetails } from './FileDetails';
import { iconOf, isPicture } from './fileKinds';
import { PhotoViewer } from './PhotoViewer';
import { UploadMark } from './UploadMark';

function FileView({ file, route, navigation }: ScreenProps<'File'> & { file: FileRecord }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const uploader = useRecord('member', file.uploaderId);
  const original = useFileUri(file, 'file');
  const [showsDetails, setShowsDetails] = useState(false);
  const hideDetails = (): void => setShowsDetails(false);
  const presence = original.uri ? 'here' : original.error ? 'absent' : 'coming';

  return (
    <Screen
      title={file.name}
      subtitle={[uploader?.name, format.moment(file.createdAt)].filter(Boolean).join(' · ')}
      actions={<UploadMark id={file.id} />}
      scrolls={!isPicture(file)}
      footer={<FileActions file={file} uri={original.uri} onDetails={() => setShowsDetails(true)} />}
    >
      {isPicture(file) ? (
        <PhotoViewer
          file={file}
          original={original}
          of={route.params.of}
          onLeaf={(id) => navigation.setParams({ id })}
        />
      ) : (
        <>
          <EmptyState icon={iconOf(file)} title={t(`files.presence.${presence}`)} />
          {presence === 'absent' && <DownloadFailure original={original} />}
          <FileDetails file={file} />
        </>
      )}
      {showsDetails && (
        <Sheet title={t('files.details')} onClose={hideDetails}>
          <FileDetails file={file} onLeave={hideDetails} />
        </Sheet>
      )}
    </Screen>
  );
}

export function FileScreen(props: ScreenProps<'File'>): ReactElement {
  return (
    <WithRecord entity="fileRecord" id={props.route.params.id}>
      {(file) => <FileView {...props} file={file} />}
    </WithRecord>
  );
}
