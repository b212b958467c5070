import { useNavigation } from '@react-navigation/native';
import type { MarginRow } from '@sunrafter/shared/finance/report';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowUpNarrowWide from 'lucide-react-native/icons/arrow-up-narrow-wide';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Disc';
import { ShortList } from '../../components/ShortList';
import { useFormat } from '../../hooks/useFormat';
import { useTable } from '../../hooks/useRecords';
import { useTheme } from '../../theme/useTheme';
import { BarRow, NothingToShow, ReportSection } from './ReportParts';
import { marginFields } from './wording';

/** The figure that each list is ranked by, and the screen that its rows open. */
const lists = {
  project: { field: 'margin', route: 'Project' },
  customer: { field: 'income', route: 'Customer' },
} as const;

/** Margin per project, or totals per customer. */
export function MarginSection({
  entity,
  rows,
}: {
  entity: keyof typeof lists;
  rows: readonly MarginRow[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const theme = useTheme();
  const named = useTable(entity);
  const [isReversed, setReversed] = useState(false);
  const { field, route } = lists[entity];
  const scale = { min: Math.min(0, rows.at(-1)?.[field] ?? 0), max: Math.max(0, rows[0]?.[field] ?? 0) };

  const detailOf = (row: MarginRow): string =>
    marginFields
      .filter((other) => other !== field && row[other] !== 0)
      .map((other) => `${t(`reports.figure.${other}`)} ${format.wholeMoney(row[other])}`.replace(/ /g, '\u00a0'))
      .join(' · ');
  const order = rows.length > 1 && (
    <IconButton
      icon={isReversed ? ArrowUpNarrowWide : ArrowDownWideNarrow}
      label={t(isReversed ? 'reports.highestFirst' : 'reports.lowestFirst')}
      onPress={() => setReversed(!isReversed)}
    />
  );
  return (
    <ReportSection title={t(`reports.${entity}.title`)} method={t(`reports.${entity}.method`)} action={order}>
      {rows.length ? (
        <ShortList
          first={5}
          items={isReversed ? [...rows].reverse() : rows}
          renderItem={(row) => (
            <BarRow
              name={named.get(row.id)?.name ?? ''}
              value={format.money(row[field])}
              tone={row[field] < 0 ? 'error' : 'text'}
              detail={detailOf(row)}
              bar={{ ...scale, value: row[field], color: row[field] < 0 ? theme.error : theme.success }}
              onPress={() => navigation.navigate(route, { id: row.id })}
            />
          )}
        />
      ) : (
        <NothingToShow message={t('reports.noProjectMoney')} />
      )}
    </ReportSection>
  );
}
