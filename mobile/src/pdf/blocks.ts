import { html, type Html, type Part } from './html';
import { ink, type } from './paper';

export type Align = 'left' | 'center' | 'right';

/** Sizes and gaps are in points. */
export interface TextLook {
  size?: number;
  color?: string;
  bold?: boolean;
  above?: number;
  below?: number;
}

const styleOf = ({ size = type.body, color = ink.text, bold, above = 0, below = 0 }: TextLook): string =>
  `margin:${above}pt 0 ${below}pt 0;font-size:${size}pt;font-weight:${bold ? 700 : 400};color:${color}`;

/** One paragraph, or nothing for no text. */
export const paragraph = (text: string | null | undefined, look: TextLook = {}): Part =>
  text ? html`<p style="${styleOf(look)}">${text}</p>` : null;

export const title = (text: string): Html =>
  html`<h1 style="${styleOf({ size: type.title, color: ink.navy, bold: true })}">${text}</h1>`;

/** It is never left alone at the foot of a page. */
export const heading = (text: string): Html =>
  html`<h2 style="${styleOf({ size: type.heading, color: ink.navy, bold: true, above: 20, below: 6 })}">${text}</h2>`;

export const note = (text: string): Part => paragraph(text, { size: type.fine, color: ink.muted, above: 6 });

/** Moves to the next page whole rather than break. */
export const together = (...parts: Part[]): Html => html`<div style="break-inside:avoid">${parts}</div>`;

/** `widths` are percentages. */
export const grid = (widths: readonly number[], sections: Part, above = 0): Html =>
  html`<table style="margin:${above}pt 0 0 0">
    <colgroup>
      ${widths.map((width) => html`<col style="width:${width}%" />`)}
    </colgroup>
    ${sections}
  </table>`;

export interface Pane {
  /** A percentage. */
  width: number;
  content?: Part;
  /** Inline CSS for its cell. */
  style?: string;
}

/** Blocks side by side. */
export const panes = (all: readonly Pane[], above = 0): Html =>
  grid(
    all.map(({ width }) => width),
    html`<tbody>
      <tr>
        ${all.map(({ content, style }) => html`<td style="${style}">${content}</td>`)}
      </tr>
    </tbody>`,
    above,
  );

/** Blocks of equal width, `gap` percent apart. */
export function evenPanes(all: readonly Omit<Pane, 'width'>[], gap: number, above = 0): Html {
  const width = (100 - gap * (all.length - 1)) / all.length;
  return panes(all.flatMap((pane) => [{ width: gap }, { ...pane, width }]).slice(1), above);
}

/** Inline CSS for a line along one side of a cell. */
export const ruled = (side: 'top' | 'bottom', color: string): string => `border:0;border-${side}:0.75pt solid ${color}`;

export interface Figure {
  label: string;
  value: string;
  /** The one that matters most, on navy. */
  isMain?: boolean;
}

/** A row of up to four tiles. */
export function figures(all: readonly Figure[], above = 8): Html {
  // A figure that wrapped would read as two, so long ones set the whole row smaller.
  const size = Math.min(type.figure, Math.floor(640 / all.length / Math.max(...all.map(({ value }) => value.length))));
  const tiles = all.map(({ label, value, isMain }) => ({
    style: `padding:10pt 12pt;background-color:${isMain ? ink.navy : ink.wash}`,
    content: [
      paragraph(label, { size: type.fine, color: isMain ? ink.hairline : ink.muted }),
      paragraph(value, { size, bold: true, color: isMain ? ink.white : ink.navy, above: 1 }),
    ],
  }));
  return evenPanes(tiles, 1.5, above);
}
