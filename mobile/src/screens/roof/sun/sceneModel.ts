import type { Face, Roof } from '@sunrafter/shared/entities/roofDesign';
import { sinDeg } from '@sunrafter/shared/solar/angles';
import { panelBox } from '@sunrafter/shared/solar/panelFit';
import { panelsOn } from '@sunrafter/shared/solar/panelLayout';
import { boundsOf, centreOf, cornersOf, minus, type Box, type Point } from '@sunrafter/shared/solar/polygon';
import { faceShapes } from '@sunrafter/shared/solar/roofPlan';
import { setbackDashes } from '@sunrafter/shared/solar/setback';
import { footprintOf, slopeOf } from '@sunrafter/shared/solar/slope';
import { DAY_MINUTES, directionOf, isUp } from '@sunrafter/shared/solar/sunlight';
import type { SunPosition } from '@sunrafter/shared/solar/sunPosition';
import type { FaceModel, RoofModel, Vector } from '../../../scene/messages';
import { sorted } from '../../../store/orders';

const DASH_MINUTES = 6;

function fromShortSide(box: Box): Point[] {
  const [first, ...rest] = cornersOf(box);
  return box.width > box.height ? [...rest, first!] : [first!, ...rest];
}

function faceModel(roof: Roof, face: Face, middle: Point): FaceModel {
  const { panelSpecs } = roof;
  const { toGround } = footprintOf(roof, face);
  const toSpace = (onSlope: Point): Vector => {
    const { x, y } = minus(toGround(onSlope), middle);
    return [x, face.heightM + onSlope.y * sinDeg(face.tiltDeg), -y];
  };
  return {
    outline: slopeOf(face).outline.map(toSpace),
    setback: setbackDashes(face).flat().map(toSpace),
    panels: panelSpecs
      ? panelsOn(roof, face).map((panel) => fromShortSide(panelBox(panel, panelSpecs)).map(toSpace))
      : [],
  };
}

export function roofModel(roof: Roof, compass: string[]): RoofModel {
  const middle = centreOf(boundsOf(faceShapes(roof).flat()));
  const [{ azimuthDeg, tiltDeg } = { azimuthDeg: 0, tiltDeg: 0 }] = sorted(
    roof.faces,
    (face) => -panelsOn(roof, face).length,
  );
  return {
    faces: roof.faces.map((face) => faceModel(roof, face, middle)),
    compass,
    front: { azimuthDeg, tiltDeg },
  };
}

export function vectorTo(sun: SunPosition): Vector {
  const [east, north, up] = directionOf(sun);
  return [east, up, -north];
}

/** The day's arc above the horizon, as two points for each dash. */
export const sunPath = (sunAt: (minute: number) => SunPosition): Vector[] =>
  Array.from({ length: DAY_MINUTES / DASH_MINUTES / 2 }, (_, dash) => [
    sunAt(2 * dash * DASH_MINUTES),
    sunAt((2 * dash + 1) * DASH_MINUTES),
  ])
    .filter((ends) => ends.every(isUp))
    .flatMap((ends) => ends.map(vectorTo));
