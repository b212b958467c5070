import type { Report } from '@sunrafter/shared/finance/report';
import FileDown from 'lucide-react-native/icons/file-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip, ChipBar } from '../../components/Chips';
import { IconButton } from '../../components/Disc';
import { Loading } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { Pair } from '../../components/Pair';
import { Screen } from '../../components/Screen';
import { Stat } from '../../components/Stat';
import { useFormat } from '../../hooks/useFormat';
import { useIsFirstSync } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { useIsDesktop } from '../../theme/useTheme';
import { MarginSection } from './MarginSection';
import { MonthsSection } from './MonthsSection';
import { FilterSheet, RangeInputs } from './ReportFilters';
import { useExportReport } from './useExportReport';
import { periodChoices, useReport } from './useReport';
import { keyFigures } from './wording';
import { ConversionSection, TasksSection } from './WorkSections';

const Sections = memo(function Sections({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { finance } = report;
  const [first, second] = keyFigures(report, t, useFormat()).map((figures) => (
    <Row wrap align="stretch">
      {figures.map((figure) => (
        <Stat key={figure.label} {...figure} />
      ))}
    </Row>
  ));
  return (
    <>
      {second ? (
        <Pair>
          {first}
          {second}
        </Pair>
      ) : (
        first
      )}
      {finance && (
        <>
          <MonthsSection months={finance.months} />
          <Pair>
            <MarginSection entity="project" rows={finance.projects} />
            <MarginSection entity="customer" rows={finance.customers} />
          </Pair>
        </>
      )}
      <Pair>
        <ConversionSection report={report} />
        <TasksSection report={report} />
      </Pair>
    </>
  );
});

export function ReportsScreen({ route, navigation }: ScreenProps<'Reports'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isFirstSync = useIsFirstSync();
  const isDesktop = useIsDesktop();
  const exportReport = useExportReport();
  const { period, filter, scopes, report } = useReport(route.params);
  // The screen and its chips answer a tap first, and the sections follow.
  const shown = useDeferredValue(report ?? null, null);
  const [isFiltering, setFiltering] = useState(false);
  const { from, to } = filter;
  const exportButton = (
    <Button
      icon={FileDown}
      label={t('reports.export')}
      disabled={!report || isFirstSync}
      onPress={() => report && exportReport({ report, filter, scopes })}
    />
  );
  return (
    <Screen
      wide
      title={t('reports.title')}
      subtitle={report && [...new Set([from, to].map(format.monthAndYear))].join(' – ')}
      actions={
        <>
          <IconButton
            icon={SlidersHorizontal}
            label={t('common.filters')}
            badge={scopes.length}
            onPress={() => setFiltering(true)}
          />
          {isDesktop && exportButton}
        </>
      }
      pinned={
        <ChipBar
          label={t('reports.period.label')}
          options={periodChoices.map((value) => ({ value, label: t(`reports.period.${value}`) }))}
          value={period}
          onChange={(next) =>
            navigation.setParams({
              period: next,
              ...(next === 'custom' ? { from, to } : { from: undefined, to: undefined }),
            })
          }
        />
      }
      footer={!isDesktop && exportButton}
    >
      {period === 'custom' && <RangeInputs range={{ from, to }} onChange={navigation.setParams} />}
      {scopes.length > 0 && (
        <Row wrap gap="xs">
          {scopes.map(({ param, label }) => (
            <Chip
              key={param}
              icon={X}
              label={label}
              aria-label={t('common.clear', { label })}
              onPress={() => navigation.setParams({ [param]: undefined })}
            />
          ))}
        </Row>
      )}
      {isFirstSync ? <Loading /> : shown && <Sections report={shown} />}
      {isFiltering && (
        <FilterSheet filter={filter} onChange={navigation.setParams} onClose={() => setFiltering(false)} />
      )}
    </Screen>
  );
}
