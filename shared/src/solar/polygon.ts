export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle along the axes, from its corner with the least x and y. */
export interface Box extends Point, Size {}

export type Edge = readonly [Point, Point];

export const plus = (a: Point, b: Point): Point => ({ x: a.x + b.x, y: a.y + b.y });
export const minus = (a: Point, b: Point): Point => ({ x: a.x - b.x, y: a.y - b.y });
export const times = ({ x, y }: Point, factor: number): Point => ({ x: x * factor, y: y * factor });
export const dot = (a: Point, b: Point): number => a.x * b.x + a.y * b.y;
export const distance = (a: Point, b: Point): number => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

export const along = ([a, b]: Edge, share: number): Point => ({
  x: a.x + (b.x - a.x) * share,
  y: a.y + (b.y - a.y) * share,
});

export const edgesOf = (corners: readonly Point[]): Edge[] =>
  corners.map((corner, index) => [corner, corners[(index + 1) % corners.length]!]);

export const centreOf = ({ x, y, width, height }: Box): Point => ({ x: x + width / 2, y: y + height / 2 });

/** Counter-clockwise. */
export const cornersOf = ({ x, y, width, height }: Box): Point[] => [
  { x, y },
  { x: x + width, y },
  { x: x + width, y: y + height },
  { x, y: y + height },
];

export const shrink = ({ x, y, width, height }: Box, margin: number): Box => ({
  x: x + margin,
  y: y + margin,
  width: width - 2 * margin,
  height: height - 2 * margin,
});

export function boundsOf(points: readonly Point[]): Box {
  if (!points.length) return { x: 0, y: 0, width: 0, height: 0 };
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** The area between an edge and a point: positive if the point is to its left. */
export const triangleArea = ([a, b]: Edge, point: Point): number =>
  ((b.x - a.x) * (point.y - a.y) - (b.y - a.y) * (point.x - a.x)) / 2;

/** Positive if the corners run counter-clockwise. */
export const signedArea = (corners: readonly Point[]): number =>
  edgesOf(corners).reduce((area, edge) => area + triangleArea(edge, corners[0]!), 0);

/** For each edge, the unit vector that points straight out of the polygon. */
export function outwardNormals(corners: readonly Point[]): Point[] {
  const turn = Math.sign(signedArea(corners));
  return edgesOf(corners).map(([a, b]) => times({ x: b.y - a.y, y: a.x - b.x }, turn / distance(a, b)));
}

export function encloses(edges: readonly Edge[], { x, y }: Point): boolean {
  let isInside = false;
  for (const [a, b] of edges) {
    if (a.y > y !== b.y > y && x < a.x + ((y - a.y) / (b.y - a.y)) * (b.x - a.x)) isInside = !isInside;
  }
  return isInside;
}

export function distanceToEdge(edge: Edge, point: Point): number {
  const run = minus(edge[1], edge[0]);
  const share = dot(minus(point, edge[0]), run) / dot(run, run) || 0;
  return distance(point, along(edge, Math.min(1, Math.max(0, share))));
}

/** Whether two edges that are not neighbours cross, or come closer than `clearance`. */
export function crossesItself(edges: readonly Edge[], clearance: number): boolean {
  const splits = (edge: Edge, [a, b]: Edge): boolean => triangleArea(edge, a) * triangleArea(edge, b) < -1e-12;
  const grazes = (edge: Edge, ends: Edge): boolean => ends.some((end) => distanceToEdge(edge, end) < clearance);
  return edges.some((edge, index) =>
    edges
      .slice(index + 2, index ? undefined : -1)
      .some((other) => (splits(edge, other) && splits(other, edge)) || grazes(edge, other) || grazes(other, edge)),
  );
}
