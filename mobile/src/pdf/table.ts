import { grid, ruled, type Align } from './blocks';
import { html, type Html, type Part } from './html';
import { ink, type } from './paper';

export interface TableColumn {
  /** With no label on any column, the table has no header. */
  label?: string;
  /** A percentage. */
  width: number;
  align?: Align;
  isMuted?: boolean;
}

const rowStyles = {
  header: `font-size:${type.fine}pt;font-weight:700;color:${ink.muted};${ruled('bottom', ink.navy)}`,
  plain: ruled('bottom', ink.hairline),
  marked: `font-weight:700;background-color:${ink.glow}`,
  total: `font-weight:700;color:${ink.white};background-color:${ink.navy}`,
};

export interface TableRow {
  cells: readonly Part[];
  look?: keyof typeof rowStyles;
}

const cellStyle = ({ align = 'left', isMuted }: TableColumn, look: keyof typeof rowStyles, pad: number): string =>
  [
    `padding:${pad}pt 6pt;text-align:${align}`,
    isMuted && `color:${ink.muted}`,
    align === 'right' && look !== 'header' && 'font-variant-numeric:tabular-nums',
    rowStyles[look],
  ]
    .filter(Boolean)
    .join(';');

/** A `pad` for tables of figures. */
export const DENSE = 2.75;

/** Its header repeats on every page, and no row is split between two. `pad` is the room above and below a row's text. */
export function table(columns: readonly TableColumn[], rows: readonly TableRow[], pad = 4.5, above = 0): Html {
  const row = ({ cells, look = 'plain' }: TableRow): Html =>
    html`<tr>
      ${columns.map((column, index) => html`<td style="${cellStyle(column, look, pad)}">${cells[index]}</td>`)}
    </tr>`;
  const labels = columns.map(({ label }) => label);
  return grid(
    columns.map(({ width }) => width),
    [
      labels.some(Boolean) &&
        html`<thead>
          ${row({ cells: labels, look: 'header' })}
        </thead>`,
      html`<tbody>
        ${rows.map(row)}
      </tbody>`,
    ],
    above,
  );
}

/** Labels with their values. One without a value is left out. */
export const facts = (all: readonly (readonly [label: string, value: string | null])[], label?: string): Html =>
  table(
    [
      { label, width: 60, isMuted: true },
      { width: 40, align: 'right' },
    ],
    all.filter(([, value]) => value).map((cells) => ({ cells })),
    DENSE,
  );
