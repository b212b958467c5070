import { requestStatuses } from '@sunrafter/shared/entities/request';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActiveFilters } from '../../components/ActiveFilters';
import { Button } from '../../components/Button';
import { ChipBar } from '../../components/Chips';
import { IconButton } from '../../components/Disc';
import { EmptyState } from '../../components/EmptyState';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { useListParams } from '../../hooks/useListParams';
import { useRecord, useTable } from '../../hooks/useRecords';
import { useStatusNames } from '../../hooks/useStatusNames';
import type { TabProps } from '../../navigation/routes';
import { RequestCard } from './RequestCard';
import { RequestFilterSheet } from './RequestFilterSheet';
import { useFoundRequests, type RequestFilters } from './useFoundRequests';
import { useStatusFlow } from './useStatusFlow';

export function RequestsScreen({ navigation, route }: TabProps<'Requests'>): ReactElement {
  const { t } = useTranslation();
  const { statusName } = useStatusNames();
  const { chooseStatus, dialog } = useStatusFlow();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<RequestFilters>({});
  const [isFiltering, setFiltering] = useState(false);
  const setParams = useListParams(() => {
    setQuery('');
    setFilters({});
  });

  const status = requestStatuses.find((known) => known === route.params?.status) ?? 'open';
  const hasRequests = useTable('request').size > 0;
  const found = useFoundRequests(query, filters);
  const { assigneeId, source } = filters;
  const assignee = useRecord('member', assigneeId);
  const filterCount = Object.values(filters).filter((value) => value !== undefined).length;
  const nameOf = (chip: typeof status): string => (chip === 'open' ? t('requests.status.open') : statusName(chip));
  const add = (): void => navigation.navigate('RequestForm');

  const empty = hasRequests ? (
    <EmptyState
      icon={Inbox}
      title={t('requests.empty.inStatus', { status: nameOf(status) })}
      message={t('requests.empty.inStatusHint')}
    />
  ) : (
    <EmptyState icon={Inbox} title={t('requests.empty.title')} message={t('requests.empty.message')}>
      <Button label={t('requests.empty.add')} onPress={add} />
    </EmptyState>
  );

  return (
    <Screen
      title={t('common.tabs.Requests')}
      actions={<IconButton primary icon={Plus} label={t('requests.add')} onPress={add} />}
      scrolls={false}
      pinned={
        hasRequests && (
          <>
            <SearchBar
              value={query}
              onChange={setQuery}
              placeholder={t('customers.search')}
              filters={{ count: filterCount, onPress: () => setFiltering(true) }}
            />
            <ChipBar
              label={t('requests.status.label')}
              value={status}
              onChange={(next) => setParams({ status: next })}
              options={(['open', ...requestStatuses] as const).map((value) => ({
                value,
                label: nameOf(value),
                count: found[value].length,
              }))}
            />
            <ActiveFilters
              filters={[
                {
                  label: t('requests.assignee'),
                  value: assigneeId === null ? t('common.unassigned') : assignee?.name,
                  onClear: () => setFilters({ source }),
                },
                {
                  label: t('requests.source'),
                  value: source && t(`terms.requestSource.${source}`),
                  onClear: () => setFilters({ assigneeId }),
                },
              ]}
            />
          </>
        )
      }
    >
      <RecordList
        items={found[status]}
        filterKey={JSON.stringify([status, filters, query])}
        renderItem={(request) => <RequestCard request={request} onPressStatus={chooseStatus} />}
        empty={(!hasRequests || requestStatuses.some((other) => found[other].length)) && empty}
      />
      {isFiltering && (
        <RequestFilterSheet
          filters={filters}
          count={found[status].length}
          onChange={setFilters}
          onClose={() => setFiltering(false)}
        />
      )}
      {dialog}
    </Screen>
  );
}
