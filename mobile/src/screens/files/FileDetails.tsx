import { useNavigation } from '@react-navigation/native';
import type { FileRecord } from '@sunrafter/shared/entities/fileRecord';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { InfoRow } from '../../components/Rows';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useJob } from '../../hooks/useJob';
import { useRecord } from '../../hooks/useRecords';
import { fileSize } from './fileSize';

/** What a file is, who added it and what it belongs to. `onLeave` comes before another screen opens. */
export function FileDetails({ file, onLeave }: { file: FileRecord; onLeave?(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const uploader = useRecord('member', file.uploaderId);
  const { site, customer: jobCustomer } = useJob(file);
  const customer = useRecord('customer', file.customerId) ?? jobCustomer;

  const link = (screen: 'Customer' | 'Request' | 'Project', id: string, label: string, value: string): ReactElement => (
    <InfoRow
      label={label}
      value={value}
      trailing={<Icon icon={ChevronRight} size={18} />}
      onPress={() => {
        onLeave?.();
        navigation.navigate(screen, { id });
      }}
    />
  );

  return (
    <>
      <CardList>
        <InfoRow label={t('files.name')} value={file.name} />
        <InfoRow label={t('files.size')} value={fileSize(file.sizeBytes, format)} />
        <InfoRow label={t('files.added')} value={format.moment(file.createdAt)} />
        <InfoRow label={t('files.addedBy')} value={uploader?.name} />
        {customer && link('Customer', customer.id, t('terms.entity.customer'), customer.name)}
        {site &&
          ('name' in site
            ? link('Project', site.id, t('terms.entity.project'), site.name)
            : link('Request', site.id, t('terms.entity.request'), site.siteAddress || format.day(site.createdAt)))}
      </CardList>
      <Text variant="caption" tone="muted">
        {t('files.linkHint')}
      </Text>
    </>
  );
}
