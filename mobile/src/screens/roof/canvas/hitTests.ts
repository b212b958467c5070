import type { Face, Panel, Roof } from '@sunrafter/shared/entities/roofDesign';
import { distance, edgesOf, encloses, type Point } from '@sunrafter/shared/solar/polygon';
import { faceShapes, panelShapes, type Shapes } from '@sunrafter/shared/solar/roofPlan';

/** Later shapes are drawn over earlier ones. */
const topmost = (shapes: Shapes, point: Point): number =>
  shapes.map((shape) => encloses(edgesOf(shape), point)).lastIndexOf(true);

export const faceUnder = (roof: Roof, point: Point): Face | undefined => roof.faces[topmost(faceShapes(roof), point)];

export const panelUnder = (roof: Roof, point: Point): Panel | undefined =>
  roof.panels[topmost(panelShapes(roof), point)];

export function nearest(corners: readonly Point[], point: Point, reachM: number): Point | undefined {
  const inReach = corners.filter((corner) => distance(corner, point) <= reachM);
  return inReach.sort((a, b) => distance(a, point) - distance(b, point))[0];
}
