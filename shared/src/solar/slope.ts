/**
 * A face is stored as seen from above, but panels and setbacks are measured on its slope. Slope coordinates are metres
 * for someone who stands before the eave: x to the right of the face's leftmost point, y up the slope from its lowest.
 */
import type { Face } from '../entities/roofDesign';
import { memoize } from '../memoize';
import { cosDeg } from './angles';
import { heading, positionOf, toGround, type LngLat, type Position } from './ground';
import { boundsOf, distance, dot, edgesOf, minus, plus, signedArea, times } from './polygon';
import type { Edge, Point, Size } from './polygon';

/** Corners closer than this are one corner, like the ends of a closed GeoJSON ring. */
const SAME_CORNER_M = 0.005;

export interface Slope extends Size {
  outline: Point[];
  edges: Edge[];
  areaM2: number;
  /** From and to metres east and north of the face's first corner. */
  toPlan(point: Point): Point;
  fromPlan(point: Point): Point;
}

const anchorOf = ({ polygon }: Face): LngLat => polygon[0] ?? [0, 0];

/** Measured from the face's own first corner, so that no change to the design's position can unseat a panel. */
export const slopeOf: (face: Face) => Slope = memoize((face) => {
  const [right, up] = [heading(face.azimuthDeg - 90), heading(face.azimuthDeg + 180)];
  const foreshortening = cosDeg(face.tiltDeg);
  const unfold = (point: Point): Point => ({ x: dot(point, right), y: dot(point, up) / foreshortening });

  const anchor = positionOf(anchorOf(face));
  const corners = edgesOf(face.polygon.map((corner) => toGround(anchor, corner)))
    .filter(([corner, next]) => distance(corner, next) >= SAME_CORNER_M)
    .map(([corner]) => unfold(corner));
  const bounds = boundsOf(corners);
  const outline = corners.map((corner) => minus(corner, bounds));
  return {
    outline,
    edges: edgesOf(outline),
    width: bounds.width,
    height: bounds.height,
    areaM2: Math.abs(signedArea(outline)),
    toPlan: ({ x, y }) => plus(times(right, x + bounds.x), times(up, (y + bounds.y) * foreshortening)),
    fromPlan: (point) => minus(unfold(point), bounds),
  };
});

/** A face on the ground of its site. */
export interface Footprint {
  corners: Point[];
  toGround(onSlope: Point): Point;
  toSlope(onGround: Point): Point;
}

export function footprintOf(site: Position, face: Face): Footprint {
  const { outline, toPlan, fromPlan } = slopeOf(face);
  const anchor = toGround(site, anchorOf(face));
  const place = (point: Point): Point => plus(anchor, toPlan(point));
  return { corners: outline.map(place), toGround: place, toSlope: (point) => fromPlan(minus(point, anchor)) };
}
