import { useNavigation } from '@react-navigation/native';
import { isActiveProject, type Project } from '@sunrafter/shared/entities/project';
import { isOpenRequest, type Request } from '@sunrafter/shared/entities/request';
import { memoize } from '@sunrafter/shared/memoize';
import { searchKey } from '@sunrafter/shared/text/search';
import Inbox from 'lucide-react-native/icons/inbox';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../hooks/useJob';
import { useRecords } from '../hooks/useRecords';
import { newestFirst } from '../store/orders';
import { Badge } from './Badge';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { PickerSheet } from './PickerSheet';

/** Picks the open request or active project that some work is for. */
export function JobPicker({ onPick, onClose }: { onPick(job: Job): unknown; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const choices = useMemo(() => {
    const nameOf = (job: Request | Project): string =>
      'name' in job ? job.name : (records.get('customer', job.customerId)?.name ?? '');
    return {
      items: [
        ...records.table('request').sortedBy(newestFirst).filter(isOpenRequest),
        ...records.table('project').sortedBy(newestFirst).filter(isActiveProject),
      ],
      keyOf: memoize((job: Request | Project) => searchKey([nameOf(job), job.siteAddress])),
      describe: (job: Request | Project) => ({
        title: nameOf(job),
        subtitle: job.siteAddress,
        trailing: <Badge label={t(`terms.entity.${'name' in job ? 'project' : 'request'}`)} />,
      }),
    };
  }, [records, t]);

  function addRequest(): void {
    onClose();
    navigation.navigate('RequestForm', { then: 'back' });
  }

  return (
    <PickerSheet
      {...choices}
      title={t('common.job.title')}
      empty={<EmptyState icon={Inbox} title={t('common.job.none')} message={t('common.job.noneHint')} />}
      footer={<Button variant="secondary" label={t('common.job.add')} onPress={addRequest} />}
      onPick={(job) => onPick('name' in job ? { projectId: job.id } : { requestId: job.id })}
      onClose={onClose}
    />
  );
}
