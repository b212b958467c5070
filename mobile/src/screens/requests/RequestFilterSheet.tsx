import { requestSources } from '@sunrafter/shared/entities/request';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChoiceInput } from '../../components/form/ChoiceField';
import { Sheet } from '../../components/Sheet';
import { useFormat } from '../../hooks/useFormat';
import { useTable } from '../../hooks/useRecords';
import { useActor } from '../../hooks/useStore';
import { byName } from '../../store/orders';
import type { RequestFilters } from './useFoundRequests';

interface Props {
  filters: RequestFilters;
  /** How many requests the list shows with these filters. */
  count: number;
  onChange(filters: RequestFilters): void;
  onClose(): void;
}

export function RequestFilterSheet({ filters, count, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const actor = useActor();
  const requests = useTable('request');
  // Former members count too, since their requests need someone new.
  const colleagues = useTable('member')
    .sortedBy(byName)
    .filter(({ id }) => id !== actor.id && requests.where('assigneeId', id).length);
  return (
    <Sheet
      title={t('common.filters')}
      onClose={onClose}
      footer={<Button label={t('requests.filter.show', { count, number: format.number(count) })} onPress={onClose} />}
    >
      <ChoiceInput
        label={t('requests.assignee')}
        value={filters.assigneeId}
        onChange={(assigneeId) => onChange({ ...filters, assigneeId })}
        options={[
          { value: undefined, label: t('common.all') },
          { value: actor.id, label: t('requests.filter.me') },
          { value: null, label: t('common.unassigned') },
          ...colleagues.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
      <ChoiceInput
        label={t('requests.source')}
        value={filters.source}
        onChange={(source) => onChange({ ...filters, source })}
        options={[
          { value: undefined, label: t('common.all') },
          ...requestSources.map((value) => ({ value, label: t(`terms.requestSource.${value}`) })),
        ]}
      />
    </Sheet>
  );
}
