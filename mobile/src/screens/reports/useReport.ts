import { periods, rangeFault, rangeOf, type Period } from '@sunrafter/shared/finance/periods';
import { reportOf, type Report, type ReportFilter } from '@sunrafter/shared/finance/report';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import { useActor } from '../../hooks/useStore';

/** `from` and `to` count only while the period is `custom`. */
export type ReportParams = Partial<ReportFilter> & { period?: Period | 'custom' };

export const periodChoices = [...periods, 'custom'] as const;
const scopeEntities = ['customer', 'project', 'member'] as const;

export interface ReportState {
  period: Period | 'custom';
  filter: ReportFilter;
  /** The customer, project and member that it is narrowed to. */
  scopes: { param: `${(typeof scopeEntities)[number]}Id`; label: string }[];
  /** Absent while the range is at fault. */
  report?: Report;
}

/** The report that a link's params ask for. A filter by a record that has been deleted is dropped. */
export function useReport(params: ReportParams = {}): ReportState {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const { role } = useActor();

  const period = periodChoices.find((choice) => choice === params.period) ?? 'twelveMonths';
  const { from = '', to = '' } = period === 'custom' ? params : rangeOf(period, today);
  const picked = scopeEntities.map((entity) => ({ entity, record: records.get(entity, params[`${entity}Id`]) }));
  const [customerId, projectId, memberId] = picked.map(({ record }) => record?.id);
  const filter = useMemo(
    () => ({ from, to, customerId, projectId, memberId }),
    [from, to, customerId, projectId, memberId],
  );
  const report = useMemo(
    () => (rangeFault(filter) ? undefined : reportOf(records, filter, role)),
    [records, filter, role],
  );
  const scopes = picked.flatMap(({ entity, record }) =>
    record ? { param: `${entity}Id` as const, label: `${t(`reports.filter.${entity}`)}: ${record.name}` } : [],
  );
  return { period, filter, scopes, report };
}
