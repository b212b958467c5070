import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../hooks/useStore';
import { selectUnsettled } from '../store/syncSelectors';
import { Badge } from './Badge';
import { Icon } from './Icon';

const looks = {
  pending: { icon: CloudUpload, tone: 'warning' },
  refused: { icon: CloudAlert, tone: 'error' },
} as const;

/** Whether the record, or that one field of it, has a change that the server has not taken. */
export const useSyncState = (id: string, field?: string): keyof typeof looks | undefined =>
  useAppSelector((state) => {
    const change = selectUnsettled(state)
      .get(id)
      ?.find(({ op, payload }) => !field || (op === 'create' ? Boolean(payload[field]) : field in payload));
    return change && (change.error ? 'refused' : 'pending');
  });

/** Marks a record or field as pending or refused. It is nothing when the record is in step. */
export function SyncMark({
  id,
  field,
  labelled,
}: {
  id: string;
  field?: string;
  labelled?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const state = useSyncState(id, field);
  if (!state) return null;
  const label = t(`sync.${state}`);
  return labelled ? <Badge {...looks[state]} label={label} /> : <Icon {...looks[state]} size={16} label={label} />;
}
