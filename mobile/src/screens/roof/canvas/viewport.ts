import { boundsOf, centreOf, minus, plus, type Point, type Size } from '@sunrafter/shared/solar/polygon';

/** Which part of the ground the canvas shows. North is always up. */
export interface Camera {
  centre: Point;
  pixelsPerM: number;
}

export interface Viewport extends Camera, Size {}

const PIXELS_PER_M = { least: 0.2, most: 200, mostWhenFitted: 60 };

/** Room for edge lengths at the sides, and for the hint and the buttons above and below. */
const MARGIN = { x: 44, y: 64 };

/** A house and its garden. */
const EMPTY_GROUND = { x: -10, y: -5, width: 20, height: 10 };

export const toScreen = ({ centre, pixelsPerM, width, height }: Viewport, { x, y }: Point): Point => ({
  x: width / 2 + (x - centre.x) * pixelsPerM,
  y: height / 2 - (y - centre.y) * pixelsPerM,
});

export const fromScreen = ({ centre, pixelsPerM, width, height }: Viewport, { x, y }: Point): Point => ({
  x: centre.x + (x - width / 2) / pixelsPerM,
  y: centre.y - (y - height / 2) / pixelsPerM,
});

export function cameraOn(points: readonly Point[], { width, height }: Size): Camera {
  const bounds = points.length ? boundsOf(points) : EMPTY_GROUND;
  const across = (width - 2 * MARGIN.x) / bounds.width;
  const down = Math.max(height - 2 * MARGIN.y, height / 2) / bounds.height;
  const pixelsPerM = Math.max(PIXELS_PER_M.least, Math.min(across, down, PIXELS_PER_M.mostWhenFitted));
  return { centre: centreOf(bounds), pixelsPerM };
}

export const panned = (view: Viewport, { x, y }: Point): Camera => ({
  centre: fromScreen(view, { x: view.width / 2 - x, y: view.height / 2 - y }),
  pixelsPerM: view.pixelsPerM,
});

/** The ground under `focus`, a point of the screen, stays under it. */
export function zoomed(view: Viewport, factor: number, focus = toScreen(view, view.centre)): Camera {
  const pixelsPerM = Math.max(PIXELS_PER_M.least, Math.min(view.pixelsPerM * factor, PIXELS_PER_M.most));
  const drift = minus(fromScreen(view, focus), fromScreen({ ...view, pixelsPerM }, focus));
  return { centre: plus(view.centre, drift), pixelsPerM };
}

/** The least of 1, 2, 5, 10, 20 and so on that is not below `least`. */
export function roundLength(least: number): number {
  const decade = 10 ** Math.floor(Math.log10(least));
  return decade * ([1, 2, 5].find((multiple) => multiple * decade >= least) ?? 10);
}
