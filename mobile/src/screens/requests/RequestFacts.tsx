import type { Customer } from '@sunrafter/shared/entities/customer';
import type { Request } from '@sunrafter/shared/entities/request';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { InfoRow } from '../../components/Rows';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { useContactLinks } from '../../hooks/useContactLinks';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';
import { CustomerLinkRow } from '../customers/CustomerLinkRow';
import { AssignSheet } from './AssignSheet';
import { RequestFieldSheet } from './RequestFieldSheet';

const labels = {
  assigneeId: 'requests.assignee',
  nextActionAt: 'requests.nextAction',
  notes: 'requests.notes',
} as const;

/** A request's fields. Those that change from day to day are edited in place. */
export function RequestFacts({ request, customer }: { request: Request; customer?: Customer }): ReactElement {
  const { id, customerId, siteAddress, nextActionAt } = request;
  const { t } = useTranslation();
  const format = useFormat();
  const links = useContactLinks(customer, request);
  const assignee = useRecord('member', request.assigneeId);
  const [editing, setEditing] = useState<{ field: keyof typeof labels; opened: Request }>();
  const close = (): void => setEditing(undefined);
  const chevron = <Icon icon={ChevronRight} size={18} />;

  const editableRow = (field: keyof typeof labels, value: string | null | undefined): ReactElement => (
    <InfoRow
      label={t(labels[field])}
      value={
        value || (
          <Text variant="small" tone="accent">
            {t(`requests.prompt.${field}`)}
          </Text>
        )
      }
      trailing={
        <>
          <SyncMark id={id} field={field} />
          {chevron}
        </>
      }
      onPress={() => setEditing({ field, opened: request })}
    />
  );

  return (
    <>
      <CardList>
        <CustomerLinkRow customerId={customerId} name={customer?.name} />
        <InfoRow
          label={t('requests.site')}
          value={siteAddress}
          trailing={<SyncMark id={id} field="siteAddress" />}
          onPress={links.navigate}
        />
        <InfoRow
          label={t('requests.source')}
          value={t(`terms.requestSource.${request.source}`)}
          trailing={<SyncMark id={id} field="source" />}
        />
        {editableRow('assigneeId', assignee?.name)}
        {editableRow('nextActionAt', nextActionAt && format.moment(nextActionAt))}
        {editableRow('notes', request.notes)}
      </CardList>
      {editing &&
        (editing.field === 'assigneeId' ? (
          <AssignSheet request={request} onClose={close} />
        ) : (
          <RequestFieldSheet request={editing.opened} field={editing.field} onClose={close} />
        ))}
    </>
  );
}
