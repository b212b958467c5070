import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { SyncMark } from '../../components/SyncMark';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../hooks/useStore';

/** From 0 to 100, while this file is the one on its way. */
export const useUploadPercent = (id: string): number | undefined =>
  useAppSelector(({ sync: { status } }) =>
    status.upload?.fileId === id ? Math.round(status.upload.progress * 100) : undefined,
  );

/** How far a file's upload is, or that it waits or was refused. It is nothing once the server has the file. */
export function UploadMark({ id }: { id: string }): ReactElement {
  const format = useFormat();
  const percent = useUploadPercent(id);
  if (percent === undefined) return <SyncMark id={id} />;
  return <Badge icon={CloudUpload} tone="info" label={format.percent(percent)} />;
}
