import { useNavigation } from '@react-navigation/native';
import type { Customer } from '@sunrafter/shared/entities/customer';
import { isLateProject, type Project } from '@sunrafter/shared/entities/project';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { CardList } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { InfoRow } from '../../components/Rows';
import { SyncMark } from '../../components/SyncMark';
import { useContactLinks } from '../../hooks/useContactLinks';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import { CustomerLinkRow } from '../customers/CustomerLinkRow';
import { useTeam } from './useTeam';

/** Who the project is for, where and when it is, and who builds it. */
export function ProjectFacts({ project, customer }: { project: Project; customer?: Customer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const links = useContactLinks(customer, project);
  const request = useRecord('request', project.requestId);
  const team = useTeam(project);
  const isLate = isLateProject(project, useToday());
  const { id, siteAddress, startDate, targetDate } = project;

  function datesText(): string | null {
    if (startDate && targetDate) return `${format.day(startDate)} – ${format.day(targetDate)}`;
    if (startDate) return t('projects.from', { day: format.day(startDate) });
    return targetDate && t('projects.until', { day: format.day(targetDate) });
  }

  const chevron = <Icon icon={ChevronRight} size={18} />;
  return (
    <CardList>
      <CustomerLinkRow customerId={project.customerId} name={customer?.name} />
      {customer?.phone ? <InfoRow label={t('customers.phone')} value={customer.phone} onPress={links.call} /> : null}
      <InfoRow
        label={t('projects.site')}
        value={siteAddress}
        trailing={<SyncMark id={id} field="siteAddress" />}
        onPress={links.navigate}
      />
      <InfoRow
        label={t('projects.dates')}
        value={datesText()}
        trailing={isLate && <Badge tone="error" label={t('projects.late')} />}
      />
      <InfoRow
        label={t('projects.team')}
        value={team.map(({ name }) => name).join(', ')}
        trailing={team.length > 0 && <SyncMark id={id} field="teamIds" />}
      />
      {request && (
        <InfoRow
          label={t('terms.entity.request')}
          value={t('projects.requestOf', { day: format.day(request.createdAt) })}
          trailing={chevron}
          onPress={() => navigation.navigate('Request', { id: request.id })}
        />
      )}
    </CardList>
  );
}
