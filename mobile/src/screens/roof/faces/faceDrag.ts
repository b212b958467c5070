import type { Face } from '@sunrafter/shared/entities/roofDesign';
import { moveCorner, moveFace } from '@sunrafter/shared/solar/faceEdits';
import { minus, plus, type Point } from '@sunrafter/shared/solar/polygon';
import { faceShapes } from '@sunrafter/shared/solar/roofPlan';
import { footprintOf } from '@sunrafter/shared/solar/slope';
import { faceUnder, nearest } from '../canvas/hitTests';
import type { Draft } from '../draft';

/** The corner of another face that this point is meant to meet, if it is close to one. */
export function magnetFor(draft: Draft, point: Point, reachM: number, own?: Face): Point | undefined {
  const others = draft.faces.filter((face) => face !== own);
  return nearest(faceShapes(draft, others).flat(), point, reachM * 0.6);
}

/** What dragging from this point makes of the draft: it moves a corner of the face, the whole face, or nothing. */
export function dragFrom(draft: Draft, face: Face, start: Point, reachM: number): ((by: Point) => Draft) | undefined {
  const { corners } = footprintOf(draft, face);
  const snapped = (held: Point[], by: Point): Point =>
    held.flatMap((corner) => {
      const magnet = magnetFor(draft, plus(corner, by), reachM, face);
      return magnet ? minus(magnet, corner) : [];
    })[0] ?? by;

  const corner = nearest(corners, start, reachM);
  if (corner) return (by) => moveCorner(draft, face, corners.indexOf(corner), plus(corner, snapped([corner], by)));
  return faceUnder(draft, start) === face ? (by) => moveFace(draft, face, snapped(corners, by)) : undefined;
}
