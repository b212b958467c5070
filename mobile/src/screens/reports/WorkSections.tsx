import type { Conversion, Report } from '@sunrafter/shared/finance/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ShortList } from '../../components/ShortList';
import { useFormat } from '../../hooks/useFormat';
import { useTable } from '../../hooks/useRecords';
import { brand } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { BarRow, NothingToShow, ReportSection } from './ReportParts';
import { rateText } from './wording';

function RateRow({
  name,
  conversion,
  isTotal,
}: {
  name: string;
  conversion: Conversion;
  isTotal?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const theme = useTheme();
  return (
    <BarRow
      name={name}
      value={rateText(conversion, format)}
      detail={t('reports.conversion.wonOf', {
        won: format.number(conversion.won),
        all: format.number(conversion.created),
      })}
      bar={{ value: conversion.ratePct ?? 0, max: 100, color: isTotal ? brand.orange : theme.info, thick: isTotal }}
    />
  );
}

export function ConversionSection({ report: { conversion, sources } }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  return (
    <ReportSection title={t('reports.conversion.title')} method={t('reports.conversion.method')}>
      {conversion.created ? (
        <CardList>
          <RateRow isTotal name={t('reports.conversion.all')} conversion={conversion} />
          {sources.map((source) => (
            <RateRow key={source.id} name={t(`terms.requestSource.${source.id}`)} conversion={source} />
          ))}
        </CardList>
      ) : (
        <NothingToShow message={t('reports.conversion.none')} />
      )}
    </ReportSection>
  );
}

export function TasksSection({ report: { members, tasksCompleted } }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const theme = useTheme();
  const people = useTable('member');
  return (
    <ReportSection title={t('reports.tasks.title')} method={t('reports.tasks.method')}>
      {tasksCompleted ? (
        <ShortList
          items={members}
          renderItem={({ id, completed }) => (
            <BarRow
              name={people.get(id)?.name ?? ''}
              value={format.number(completed)}
              bar={{ value: completed, max: members[0]!.completed, color: theme.info }}
            />
          )}
        />
      ) : (
        <NothingToShow message={t('reports.tasks.none')} />
      )}
    </ReportSection>
  );
}
