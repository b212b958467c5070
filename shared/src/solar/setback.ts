/** The usable part of a face is every point inside it that is at least `setbackM` from each edge, on the slope. */
import type { Face } from '../entities/roofDesign';
import { memoize } from '../memoize';
import { heading } from './ground';
import { along, centreOf, distance, distanceToEdge, encloses, minus, outwardNormals, plus, times } from './polygon';
import type { Box, Edge, Point } from './polygon';
import { slopeOf } from './slope';

/** A stretch along the x axis. */
export interface Span {
  from: number;
  to: number;
}

function widen(span: Span, x: number, reach: number): void {
  span.from = Math.min(span.from, x - reach);
  span.to = Math.max(span.to, x + reach);
}

/** The part of a horizontal band that comes within `margin` of the edge. That zone is convex, so it is one span. */
function blockedSpan(edge: Edge, margin: number, bottom: number, top: number): Span | undefined {
  const { 0: a, 1: b } = edge;
  if (Math.min(a.y, b.y) - margin >= top || Math.max(a.y, b.y) + margin <= bottom) return undefined;

  const span = { from: Infinity, to: -Infinity };
  for (const { x, y } of edge) {
    const gap = Math.max(bottom - y, y - top, 0);
    if (gap <= margin) widen(span, x, Math.sqrt(margin ** 2 - gap ** 2));
  }
  const aside = margin / distance(a, b);
  for (const side of [aside, -aside]) {
    for (const level of [bottom, top]) {
      const share = (level - a.y - side * (a.x - b.x)) / (b.y - a.y);
      if (share >= 0 && share <= 1) widen(span, a.x + share * (b.x - a.x) + side * (b.y - a.y), 0);
    }
  }
  return span.from <= span.to ? span : undefined;
}

export function isWithinSetback(face: Face, box: Box): boolean {
  const { edges } = slopeOf(face);
  const isClearOf = (edge: Edge): boolean => {
    const blocked = blockedSpan(edge, face.setbackM, box.y, box.y + box.height);
    return !blocked || blocked.to <= box.x || blocked.from >= box.x + box.width;
  };
  return edges.every(isClearOf) && encloses(edges, centreOf(box));
}

/** Where a row from `bottom` to `top` is usable over its whole height, from left to right. */
export function usableSpans(face: Face, bottom: number, top: number): Span[] {
  const { edges } = slopeOf(face);
  const blocked: Span[] = [];
  for (const edge of edges) {
    const span = blockedSpan(edge, face.setbackM, bottom, top);
    if (span) blocked.push(span);
  }
  blocked.sort((a, b) => a.from - b.from);

  const spans: Span[] = [];
  let reached = blocked[0]?.to ?? 0;
  for (const { from, to } of blocked) {
    if (from > reached && encloses(edges, { x: (reached + from) / 2, y: (bottom + top) / 2 }))
      spans.push({ from: reached, to: from });
    reached = Math.max(reached, to);
  }
  return spans;
}

const DASHES_PER_FACE = 90;

/** The setback line as short dashes on the slope. It runs beside each edge, and bends round inward corners. */
export const setbackDashes: (face: Face) => Edge[] = memoize((face) => {
  const { setbackM } = face;
  if (!setbackM) return [];
  const { outline, edges } = slopeOf(face);
  const pitch = edges.reduce((perimeter, edge) => perimeter + distance(...edge), 0) / DASHES_PER_FACE;
  const dashed = (length: number, at: (share: number) => Point): Edge[] => {
    const count = Math.ceil(length / pitch);
    return Array.from({ length: count }, (_, index) => [at((index + 0.22) / count), at((index + 0.78) / count)]);
  };
  const isOnLine = (point: Point): boolean =>
    encloses(edges, point) && edges.every((edge) => distanceToEdge(edge, point) > setbackM - 1e-9);

  const normals = outwardNormals(outline);
  const turnM = Math.min(2 * Math.PI * setbackM, pitch * DASHES_PER_FACE);
  return edges
    .flatMap((edge, index) => [
      ...dashed(distance(...edge), (share) => minus(along(edge, share), times(normals[index]!, setbackM))),
      ...dashed(turnM, (share) => plus(edge[0], times(heading(share * 360), setbackM))),
    ])
    .filter((dash) => dash.every(isOnLine));
});
