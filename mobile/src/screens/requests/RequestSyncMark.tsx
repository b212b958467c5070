import type { Request } from '@sunrafter/shared/entities/request';
import type { ReactElement } from 'react';
import { SyncMark, useSyncState } from '../../components/SyncMark';

interface Props {
  request: Request;
  field?: 'status';
  labelled?: boolean;
}

/** A `SyncMark` that also shows for an unsent conversion, which is queued as a change to the project. */
export function RequestSyncMark({ request: { id, projectId }, field, labelled }: Props): ReactElement {
  const conversion = useSyncState(projectId ?? '', 'requestId');
  return <SyncMark {...(projectId && conversion ? { id: projectId } : { id, field })} labelled={labelled} />;
}
