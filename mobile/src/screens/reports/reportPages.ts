import type { Margin } from '@sunrafter/shared/finance/margin';
import {
  hasEntries,
  type Conversion,
  type Finance,
  type MarginRow,
  type Report,
} from '@sunrafter/shared/finance/report';
import type { TFunction } from 'i18next';
import type { Format } from '../../i18n/format';
import { barChart } from '../../pdf/barChart';
import { figures, heading, note, paragraph, title, together } from '../../pdf/blocks';
import type { Part } from '../../pdf/html';
import { ink, type } from '../../pdf/paper';
import { table, type TableRow } from '../../pdf/table';
import type { Records } from '../../store/Records';
import type { ReportState } from './useReport';
import { hasLabel, keyFigures, marginFields, rangeText, rateText } from './wording';

const MONTH_LABELS = 12;

/** A table of up to this many rows moves to the next page whole. */
const SHORT_TABLE = 12;

export type PrintedReport = Required<Omit<ReportState, 'period'>>;

interface Context {
  t: TFunction;
  format: Format;
  records: Records;
}

const intro = (name: string, method: string): Part => [
  heading(name),
  paragraph(method, { color: ink.muted, below: 6 }),
];

/** A column of names, then columns of figures. */
function figureTable([first, ...labels]: string[], rows: TableRow[]): Part {
  const width = 17;
  const columns = labels.map((label) => ({ label, width, align: 'right' as const }));
  return table([{ label: first, width: 100 - width * labels.length }, ...columns], rows, 3);
}

function tableSection(head: Part, labels: string[], rows: TableRow[], whenEmpty: string): Part {
  const parts = [head, rows.length ? figureTable(labels, rows) : paragraph(whenEmpty)];
  return rows.length <= SHORT_TABLE ? together(parts) : parts;
}

function monthsPart({ months, total }: Finance, { t, format }: Context): Part {
  const head = intro(t('reports.months.title'), t('reports.months.method', { currency: format.currencySymbol }));
  if (!hasEntries(total)) return [head, paragraph(t('reports.months.none'))];

  const legend = [
    { field: 'income', label: t('reports.figure.income'), color: ink.green },
    { field: 'expenses', label: t('reports.figure.expenses'), color: ink.orange },
  ] as const;
  const groups = months.map((month, index) => ({
    label: hasLabel(index, months.length, Math.ceil(months.length / MONTH_LABELS)) ? format.shortMonth(month.id) : '',
    bars: legend.map(({ field, color }) => ({ value: month[field], color })),
  }));
  const amounts = ({ income, expenses, margin }: Margin): string[] => [income, expenses, margin].map(format.money);
  return [
    together(head, barChart({ groups, legend, formatValue: format.wholeMoney })),
    paragraph(t('reports.pdf.byMonth'), { bold: true, above: 12 }),
    figureTable(
      [t('reports.pdf.month'), ...legend.map(({ label }) => label), t('reports.figure.balance')],
      [
        ...months.map((month) => ({ cells: [format.monthAndYear(month.id), ...amounts(month)] })),
        { cells: [t('reports.pdf.total'), ...amounts(total)], look: 'total' },
      ],
    ),
  ];
}

const marginPart = (entity: 'project' | 'customer', rows: MarginRow[], { t, format, records }: Context): Part =>
  tableSection(
    intro(t(`reports.${entity}.title`), t(`reports.${entity}.method`)),
    [t(`terms.entity.${entity}`), ...marginFields.map((field) => t(`reports.figure.${field}`))],
    rows.map((row) => ({
      cells: [records.get(entity, row.id)?.name, ...marginFields.map((field) => format.money(row[field]))],
    })),
    t('reports.noProjectMoney'),
  );

function conversionPart({ conversion, sources }: Report, { t, format }: Context): Part {
  const cells = (name: string, row: Conversion): string[] => [
    name,
    format.number(row.created),
    format.number(row.won),
    rateText(row, format),
  ];
  const rows: TableRow[] = sources.map((source) => ({ cells: cells(t(`terms.requestSource.${source.id}`), source) }));
  return tableSection(
    intro(t('reports.conversion.title'), t('reports.conversion.method')),
    [t('reports.pdf.source'), t('reports.figure.created'), t('reports.figure.won'), t('reports.figure.rate')],
    rows.length ? [...rows, { cells: cells(t('reports.conversion.all'), conversion), look: 'total' }] : [],
    t('reports.conversion.none'),
  );
}

const tasksPart = ({ members, tasksCompleted }: Report, { t, format, records }: Context): Part =>
  tableSection(
    intro(t('reports.tasks.title'), t('reports.tasks.method')),
    [t('reports.filter.member'), t('reports.figure.completed')],
    tasksCompleted
      ? members.map(({ id, completed }) => ({ cells: [records.get('member', id)?.name, format.number(completed)] }))
      : [],
    t('reports.tasks.none'),
  );

/** The report as it is printed under the letterhead. */
export function reportPages({ report, filter, scopes }: PrintedReport, context: Context): Part {
  const { t, format } = context;
  const { finance } = report;
  const [headline] = keyFigures(report, t, format);
  return [
    paragraph(t('reports.pdf.madeOn', { day: format.longDay(Date.now()) }), {
      color: ink.accent,
      bold: true,
      above: 20,
    }),
    title(t('reports.pdf.title')),
    paragraph([rangeText(filter, format), ...scopes.map(({ label }) => label)].join(' · '), { size: type.lead }),
    filter.memberId && note(t('reports.filter.memberHint')),
    figures(headline!.map(({ tone, ...figure }) => ({ ...figure, isMain: Boolean(tone) }))),
    finance && [
      monthsPart(finance, context),
      marginPart('project', finance.projects, context),
      marginPart('customer', finance.customers, context),
    ],
    conversionPart(report, context),
    tasksPart(report, context),
  ];
}
