import type { Face, PanelSpecs, Roof } from '../entities/roofDesign';
import type { StockItem } from '../entities/stockItem';
import { Refusal } from '../problems';
import { invalid } from '../validation/check';
import { toGround, type Position } from './ground';
import { misfitsOf, TOLERANCE_M } from './panelFit';
import { crossesItself, triangleArea } from './polygon';
import { roofLimits } from './roofLimits';
import type { RoofProblem } from './roofProblems';
import { slopeOf } from './slope';

const LEAST_AREA_M2 = 0.05;

/** Why this outline is no roof face, if there is a reason. */
export function faceProblem(site: Position, face: Face): RoofProblem | undefined {
  if (face.polygon.length > roofLimits.corners) return 'face_too_many_points';
  const { outline, edges, width, height, areaM2 } = slopeOf(face);
  if (outline.length < 3) return 'face_too_few_points';
  if (Math.max(width, height) > roofLimits.spanM + TOLERANCE_M) return 'face_too_large';
  const { x, y } = toGround(site, face.polygon[0]!);
  if (Math.hypot(x, y) > roofLimits.reachKm * 1000) return 'face_too_far';

  // The halves of a bow tie cancel out to no area too, but its fault is the crossing.
  const isLine = edges.every((edge) => Math.abs(triangleArea(edge, outline[0]!)) < LEAST_AREA_M2 / edges.length);
  if (!isLine && crossesItself(edges, TOLERANCE_M)) return 'face_crosses_itself';
  return areaM2 < LEAST_AREA_M2 ? 'face_no_area' : undefined;
}

const neededSpecs = ['widthMm', 'heightMm', 'wattPeak'] as const;

/** What the catalogue must add before this item can be laid out. */
export const missingSpecs = ({ specs }: StockItem): (keyof PanelSpecs)[] => neededSpecs.filter((name) => !specs[name]);

export const panelSpecsOf = ({ specs: { widthMm, heightMm, wattPeak } }: StockItem): PanelSpecs | null =>
  widthMm && heightMm && wattPeak ? { widthMm, heightMm, wattPeak } : null;

/** Such a size was typed in metres or centimetres. */
export const isTooSmall = ({ widthMm, heightMm }: PanelSpecs): boolean =>
  Math.min(widthMm, heightMm) < roofLimits.shortestPanelSideMm;

export function checkFaces(roof: Roof): void {
  if (roof.faces.length > roofLimits.faces) throw new Refusal('too_many_faces');
  for (const face of roof.faces) {
    const problem = faceProblem(roof, face);
    if (problem) throw new Refusal(problem);
  }
}

/** Throws a `Refusal` for the first rule of geometry that the roof breaks. */
export function checkRoof(roof: Roof): void {
  const faceIds = new Set(roof.faces.map(({ id }) => id));
  if (faceIds.size < roof.faces.length) throw invalid('faces', 'duplicate');
  checkFaces(roof);

  const stray = roof.panels.findIndex(({ faceId }) => !faceIds.has(faceId));
  if (stray >= 0) throw invalid(`panels[${stray}].faceId`, 'mismatch');
  if (!roof.panelSpecs && roof.panels.length) throw new Refusal('panel_model_missing');
  if (roof.panelSpecs && isTooSmall(roof.panelSpecs)) throw new Refusal('panel_too_small');
  const [misfit] = misfitsOf(roof).values();
  if (misfit) throw new Refusal(misfit);
}
