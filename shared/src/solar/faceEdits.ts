import type { Face, Roof } from '../entities/roofDesign';
import { atan2Deg, cosDeg, signedDeg, wrap } from './angles';
import { heading, positionOf, toGround, toLngLat, type LngLat, type Position } from './ground';
import { panelAt } from './panelGrid';
import { along, distance, distanceToEdge, edgesOf, minus, outwardNormals, plus, times, type Point } from './polygon';
import { footprintOf, slopeOf } from './slope';

/** The stored outline of these corners on the site's ground. It is the reverse of `footprintOf`. */
export function polygonAt(site: Position, corners: readonly Point[]): LngLat[] {
  const [first] = corners;
  return first ? corners.map((corner) => toLngLat(positionOf(toLngLat(site, first)), minus(corner, first))) : [];
}

export interface TapeMeasures extends Pick<Face, 'tiltDeg' | 'azimuthDeg'> {
  /** Along the eave. */
  widthM: number;
  /** On the slope, from eave to ridge. */
  lengthM: number;
}

/** A rectangle that hangs from the middle of its ridge, so the two sides of a gable share one point. */
export function measuredPolygon(site: Position, ridge: Point, measures: TapeMeasures): LngLat[] {
  const right = times(heading(measures.azimuthDeg - 90), measures.widthM / 2);
  const eave = plus(ridge, times(heading(measures.azimuthDeg), measures.lengthM * cosDeg(measures.tiltDeg)));
  return polygonAt(site, [minus(eave, right), plus(eave, right), plus(ridge, right), minus(ridge, right)]);
}

export function ridgeOf(site: Position, face: Face): Point {
  const { width, height } = slopeOf(face);
  return footprintOf(site, face).toGround({ x: width / 2, y: height });
}

const CLEARANCE_M = 1;

/** Where a new rectangle's ridge goes: on the pin, or else east of all that is there. */
export function freeRidge(roof: Roof, measures: TapeMeasures): Point {
  const pin = { x: 0, y: 0 };
  const [first] = roof.faces;
  if (!first) return pin;
  const taken = roof.faces.flatMap((face) => footprintOf(roof, face).corners.map(({ x }) => x));
  const reach = measuredPolygon(roof, pin, measures).map((corner) => Math.abs(toGround(roof, corner).x));
  return { x: Math.max(...taken) + CLEARANCE_M + Math.max(...reach), y: ridgeOf(roof, first).y };
}

/** Replaces the face of the same id, or adds it. */
export const withFace = <R extends Roof>(roof: R, face: Face): R => ({
  ...roof,
  faces: roof.faces.some(({ id }) => id === face.id)
    ? roof.faces.map((other) => (other.id === face.id ? face : other))
    : [...roof.faces, face],
});

/** The face's panels go with it. */
export function moveFace<R extends Roof>(roof: R, face: Face, by: Point): R {
  const corners = footprintOf(roof, face).corners.map((corner) => plus(corner, by));
  return withFace(roof, { ...face, polygon: polygonAt(roof, corners) });
}

/** The face's panels stay where they are on the roof, though the points they are measured from may move. */
export function moveCorner<R extends Roof>(roof: R, face: Face, index: number, to: Point): R {
  const before = footprintOf(roof, face);
  const corners = before.corners.map((corner, at) => (at === index ? to : corner));
  const reshaped = { ...face, measured: false, polygon: polygonAt(roof, corners) };
  const after = footprintOf(roof, reshaped);
  const panels = roof.panels.map((panel) =>
    panel.faceId === face.id ? panelAt(face.id, { ...panel, ...after.toSlope(before.toGround(panel)) }) : panel,
  );
  return { ...withFace(roof, reshaped), panels };
}

const SAME_PROPERTY_M = 200;

/** Faces stay on their building when the pin is nudged, and go along when the site turns out to be elsewhere. */
export function moveSite<R extends Roof>(roof: R, { lat, lng }: Position): R {
  const pin = toGround(roof, [lng, lat]);
  const outlines = roof.faces.map((face) => footprintOf(roof, face).corners);
  if (outlines.flat().some((corner) => distance(corner, pin) < SAME_PROPERTY_M)) return { ...roof, lat, lng };
  const faces = roof.faces.map((face, index) => ({ ...face, polygon: polygonAt({ lat, lng }, outlines[index]!) }));
  return { ...roof, lat, lng, faces };
}

const bearingOf = ({ x, y }: Point): number => wrap(Math.round(atan2Deg(x, y) * 10), 3600) / 10;

const SHARED_EDGE_M = 0.3;

/** A first guess for a traced face: its eave is long, borders no other face, and tends to look towards the equator. */
export function likelyAzimuthDeg(roof: Roof, corners: readonly Point[]): number {
  const borders = roof.faces.flatMap((face) => edgesOf(footprintOf(roof, face).corners));
  const normals = outwardNormals(corners);
  const scores = edgesOf(corners).map((edge, index) =>
    borders.some((border) => distanceToEdge(border, along(edge, 0.5)) < SHARED_EDGE_M)
      ? 0
      : distance(...edge) * (5 + (roof.lat < 0 ? 1 : -1) * normals[index]!.y),
  );
  return bearingOf(normals[scores.indexOf(Math.max(...scores))]!);
}

export const compassPoints = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export const COMPASS_STEP_DEG = 360 / compassPoints.length;

export const compassPointOf = (azimuthDeg: number): (typeof compassPoints)[number] =>
  compassPoints[wrap(Math.round(azimuthDeg / COMPASS_STEP_DEG), compassPoints.length)]!;

/** The exact way that the face's longest edge near this compass point looks, so that rows run along that edge. */
export function alignedAzimuthDeg(site: Position, face: Face, roughDeg: number): number {
  const { corners } = footprintOf(site, face);
  const normals = outwardNormals(corners);
  const [eave] = edgesOf(corners)
    .map((edge, index) => ({ lengthM: distance(...edge), azimuthDeg: bearingOf(normals[index]!) }))
    .filter(({ azimuthDeg }) => Math.abs(signedDeg(azimuthDeg - roughDeg)) < COMPASS_STEP_DEG / 2)
    .sort((a, b) => b.lengthM - a.lengthM);
  return eave?.azimuthDeg ?? roughDeg;
}
