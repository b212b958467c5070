import { MINUTE_MS } from '../dates';
import type { Face, Roof } from '../entities/roofDesign';
import { atan2Deg, cosDeg, signedDeg, sinDeg } from './angles';
import type { Position } from './ground';
import { sunPosition, type SunPosition } from './sunPosition';

type Plane = Pick<Face, 'tiltDeg' | 'azimuthDeg'>;

export type Direction = [east: number, north: number, up: number];

export const directionOf = ({ azimuthDeg, elevationDeg }: SunPosition): Direction => [
  cosDeg(elevationDeg) * sinDeg(azimuthDeg),
  cosDeg(elevationDeg) * cosDeg(azimuthDeg),
  sinDeg(elevationDeg),
];

/** The angle between the sun and a face's normal. An arc cosine would give NaN where rounding passes 1. */
export function incidenceDeg(sun: SunPosition, { tiltDeg, azimuthDeg }: Plane): number {
  const normal = directionOf({ azimuthDeg, elevationDeg: 90 - tiltDeg });
  const diagonal = (sign: number): number =>
    Math.hypot(...directionOf(sun).map((part, axis) => part + sign * normal[axis]!));
  return Math.round(2 * atan2Deg(diagonal(-1), diagonal(1)) * 1e9) / 1e9;
}

export const isUp = ({ elevationDeg }: SunPosition): boolean => elevationDeg > 0;

export const isShaded = (sun: SunPosition, face: Plane): boolean => !isUp(sun) || incidenceDeg(sun, face) > 90;

/** How squarely the sun meets a face, from 0 to 1, or `null` if the face is shaded. */
export const exposureOf = (sun: SunPosition, face: Plane): number | null =>
  isShaded(sun, face) ? null : cosDeg(incidenceDeg(sun, face));

export function litPanelCount({ faces, panels }: Roof, sun: SunPosition): number {
  const litFaceIds = new Set(faces.filter((face) => !isShaded(sun, face)).map(({ id }) => id));
  return panels.filter(({ faceId }) => litFaceIds.has(faceId)).length;
}

export const DAY_MINUTES = 24 * 60;
const MINUTES_PER_DEG = DAY_MINUTES / 360;

/** No country's clocks are further than this from its sun. */
const MAX_CLOCK_LEAD_MINUTES = 200;

/** The device's own UTC offset where that could be the site's too, and otherwise the whole hour of its longitude. */
export function siteOffsetMinutes(lng: number, deviceOffsetMinutes: number): number {
  const leadMinutes = signedDeg(deviceOffsetMinutes / MINUTES_PER_DEG - lng) * MINUTES_PER_DEG;
  return Math.abs(leadMinutes) <= MAX_CLOCK_LEAD_MINUTES ? deviceOffsetMinutes : Math.round(lng / 15) * 60 + 0;
}

/** The sun at any minute of a `YYYY-MM-DD` day, on a clock with this UTC offset. */
export function sunOnDay({ lat, lng }: Position, day: string, offsetMinutes: number): (minute: number) => SunPosition {
  const midnightUtc = Date.parse(day);
  return (minute) => sunPosition(new Date(midnightUtc + (minute - offsetMinutes) * MINUTE_MS), lat, lng);
}
