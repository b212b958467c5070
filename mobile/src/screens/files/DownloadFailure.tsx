import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Unreachable } from '../../api/HttpClient';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useErrorText } from '../../hooks/useErrorText';
import type { FileUri } from '../../hooks/useFileUri';

export function DownloadFailure({ original, hasPreview }: { original: FileUri; hasPreview?: boolean }): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const isOffline = original.error instanceof Unreachable;
  return (
    <Notice
      tone={isOffline ? 'warning' : 'error'}
      message={isOffline ? t(hasPreview ? 'files.onlyThumbnail' : 'files.notDownloaded') : errorText(original.error)}
    >
      <Button variant="link" label={t('common.tryAgain')} onPress={original.retry} />
    </Notice>
  );
}
