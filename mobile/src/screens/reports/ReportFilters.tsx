import { isDay } from '@sunrafter/shared/dates';
import { MAX_RANGE_YEARS, rangeFault, type DayRange } from '@sunrafter/shared/finance/periods';
import type { ReportFilter } from '@sunrafter/shared/finance/report';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { DayInput } from '../../components/form/DateField';
import { PickerInput } from '../../components/form/PickerField';
import { Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { useTable } from '../../hooks/useRecords';
import { byName } from '../../store/orders';
import { customerKey, projectKey } from '../../store/searchKeys';
import { NothingToShow } from './ReportParts';

export function RangeInputs({ range, onChange }: { range: DayRange; onChange(range: DayRange): void }): ReactElement {
  const { t } = useTranslation();
  const fault = rangeFault(range);
  const faultyEnd = isDay(range.from) ? 'to' : 'from';
  return (
    <Row wrap gap="md" align="flex-start">
      {(['from', 'to'] as const).map((end) => (
        <View key={end} style={styles.end}>
          <DayInput
            label={t(`reports.range.${end}`)}
            value={Number.isNaN(Date.parse(range[end])) ? null : range[end]}
            error={fault && end === faultyEnd ? t(`reports.range.${fault}`, { years: MAX_RANGE_YEARS }) : undefined}
            onChange={(day) => onChange({ ...range, [end]: day ?? '' })}
          />
        </View>
      ))}
    </Row>
  );
}

interface SheetProps {
  filter: ReportFilter;
  onChange(change: Partial<ReportFilter>): void;
  onClose(): void;
}

export function FilterSheet({
  filter: { customerId, projectId, memberId },
  onChange,
  onClose,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const customers = useTable('customer');
  const projects = useTable('project');
  const members = useTable('member');
  const offeredProjects = useMemo(
    () => projects.sortedBy(byName).filter((project) => !customerId || project.customerId === customerId),
    [projects, customerId],
  );
  const optional = {
    clearable: true,
    placeholder: t('common.all'),
    empty: <NothingToShow message={t('reports.filter.none')} />,
  };

  function pickCustomer(id?: string): void {
    const keepsProject = !id || projects.get(projectId)?.customerId === id;
    onChange({ customerId: id, projectId: keepsProject ? projectId : undefined });
  }

  return (
    <Sheet
      title={t('common.filters')}
      onClose={onClose}
      footer={<Button label={t('reports.filter.show')} onPress={onClose} />}
    >
      <PickerInput
        {...optional}
        label={t('reports.filter.customer')}
        items={customers.sortedBy(byName)}
        keyOf={customerKey}
        describe={({ name, address }) => ({ title: name, subtitle: address })}
        value={customerId}
        onChange={(customer) => pickCustomer(customer?.id)}
      />
      <PickerInput
        {...optional}
        label={t('reports.filter.project')}
        items={offeredProjects}
        keyOf={projectKey}
        describe={({ name, siteAddress }) => ({ title: name, subtitle: siteAddress })}
        value={projectId}
        onChange={(project) => onChange({ projectId: project?.id })}
      />
      <PickerInput
        {...optional}
        label={t('reports.filter.member')}
        hint={t('reports.filter.memberHint')}
        items={members.sortedBy(byName)}
        describe={({ name, role }) => ({
          title: name,
          subtitle: t(`terms.role.${role}`),
          leading: <Avatar name={name} />,
        })}
        value={memberId}
        onChange={(member) => onChange({ memberId: member?.id })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ end: { flexGrow: 1, flexBasis: 160, maxWidth: 320 } });
