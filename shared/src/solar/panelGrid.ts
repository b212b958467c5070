import type { Face, Panel, PanelSpecs } from '../entities/roofDesign';
import { wrap } from './angles';
import { panelSize, TOLERANCE_M } from './panelFit';
import type { Point } from './polygon';
import { roofLimits } from './roofLimits';
import { usableSpans, type Span } from './setback';
import { slopeOf } from './slope';

/** Room for the clamps between neighbours. */
export const PANEL_GAP_M = 0.02;

/** Lets an exact fit count, and leaves the rest of the tolerance to rounding. */
const GIVE_M = TOLERANCE_M / 2;

const ROW_OFFSETS = 64;

/** Rows and columns of panels on a face, given by the corner of any one of them. */
export type Grid = Omit<Panel, 'faceId'>;

const rounded = (metres: number): number => Math.round(metres * 1e4) / 1e4 + 0;

export const panelAt = (faceId: string, { x, y, rotated }: Grid): Panel => ({
  faceId,
  x: rounded(x),
  y: rounded(y),
  rotated,
});

/** The usable stretches of all rows that are in step with a row at `offset`. */
function rowSpans(face: Face, height: number, offset: number): (Span & { y: number })[] {
  const pitch = height + PANEL_GAP_M;
  const last = slopeOf(face).height - height + GIVE_M;
  const spans = [];
  for (let y = wrap(offset + GIVE_M, pitch) - GIVE_M; y <= last; y += pitch) {
    for (const { from, to } of usableSpans(face, y + GIVE_M, y + height - GIVE_M))
      spans.push({ y, from: from - GIVE_M, to: to + GIVE_M });
  }
  return spans;
}

/**
 * The column offset that fits the most panels. Each span holds a fixed number at any offset, and one more within a
 * window of offsets, so the best lies where most windows meet. Offsets go round in a circle, which two laps unroll.
 */
function bestColumns(spans: Span[], width: number): { x: number; count: number } {
  const pitch = width + PANEL_GAP_M;
  const marks: { at: number; step: number }[] = [];
  let count = 0;
  for (const { from, to } of spans) {
    const room = to - from - width;
    if (room < 0) continue;
    const certain = Math.floor(room / pitch);
    count += certain;
    for (const at of [wrap(from, pitch), wrap(from, pitch) + pitch])
      marks.push({ at, step: 1 }, { at: at + room - certain * pitch, step: -1 });
  }
  marks.sort((a, b) => a.at - b.at || b.step - a.step);

  let best = { x: 0, count: 0 };
  marks.forEach(({ at, step }, index) => {
    count += step;
    if (step > 0 && count > best.count) best = { x: (at + (marks[index + 1]?.at ?? at)) / 2, count };
  });
  return best;
}

/** Rows in the middle of the face come first, and so win a tie. Then rows against each corner, then even steps. */
function rowOffsets(face: Face, height: number): Set<number> {
  const slope = slopeOf(face);
  const pitch = height + PANEL_GAP_M;
  const rows = Math.floor((slope.height - 2 * face.setbackM + PANEL_GAP_M + GIVE_M) / pitch);
  return new Set([
    (slope.height - rows * pitch + PANEL_GAP_M) / 2,
    ...slope.outline.flatMap(({ y }) => [y + face.setbackM, y - face.setbackM - height]),
    ...Array.from({ length: ROW_OFFSETS }, (_, step) => (step * pitch) / ROW_OFFSETS),
  ]);
}

/** The grid that holds the most panels. The search ends early on one that holds more than a design may have. */
export function bestGrid(face: Face, specs: PanelSpecs, rotations: readonly boolean[]): Grid {
  let best = { x: 0, y: 0, rotated: false, count: -1 };
  for (const rotated of rotations) {
    const { width, height } = panelSize(specs, rotated);
    for (const y of rowOffsets(face, height)) {
      const columns = bestColumns(rowSpans(face, height, y), width);
      if (columns.count > best.count) best = { ...columns, y, rotated };
      if (best.count > roofLimits.panels) return best;
    }
  }
  return best;
}

/** The grid's cells that lie within the setback, up to one more than a design may have. */
export function cellsOf(face: Face, specs: PanelSpecs, grid: Grid): Panel[] {
  const { width, height } = panelSize(specs, grid.rotated);
  const pitch = width + PANEL_GAP_M;
  const cells: Panel[] = [];
  for (const { y, from, to } of rowSpans(face, height, grid.y)) {
    for (let x = from + wrap(grid.x - from, pitch); x + width <= to; x += pitch) {
      if (cells.push(panelAt(face.id, { x, y, rotated: grid.rotated })) > roofLimits.panels) return cells;
    }
  }
  return cells;
}

/** The grid's cell around a point on the slope, whether or not a panel fits there. */
export function cellAround(face: Face, specs: PanelSpecs, { x, y, rotated }: Grid, point: Point): Panel {
  const { width, height } = panelSize(specs, rotated);
  return panelAt(face.id, {
    x: point.x - wrap(point.x - x, width + PANEL_GAP_M),
    y: point.y - wrap(point.y - y, height + PANEL_GAP_M),
    rotated,
  });
}
