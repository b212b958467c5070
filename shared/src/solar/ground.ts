/** The ground around a site is a flat plane, in metres: x runs east and y north. */
import { cosDeg, signedDeg, sinDeg } from './angles';
import type { Point } from './polygon';

export interface Position {
  lat: number;
  lng: number;
}

export type LngLat = [lng: number, lat: number];

/** The WGS 84 ellipsoid, which GPS and maps use. */
const EQUATOR_M_PER_DEG = (6_378_137 * Math.PI) / 180;
const ECCENTRICITY_SQUARED = 0.00669437999014;

export function metresPerDegree(lat: number): Point {
  const bulge = 1 - ECCENTRICITY_SQUARED * sinDeg(lat) ** 2;
  return {
    x: (EQUATOR_M_PER_DEG * cosDeg(lat)) / Math.sqrt(bulge),
    y: (EQUATOR_M_PER_DEG * (1 - ECCENTRICITY_SQUARED)) / bulge ** 1.5,
  };
}

export const positionOf = ([lng, lat]: LngLat): Position => ({ lat, lng });

export function toGround(origin: Position, [lng, lat]: LngLat): Point {
  const scale = metresPerDegree(origin.lat);
  return { x: signedDeg(lng - origin.lng) * scale.x, y: (lat - origin.lat) * scale.y };
}

/** Ten decimals of a degree are a hundredth of a millimetre. */
const rounded = (degrees: number): number => Math.round(degrees * 1e10) / 1e10 + 0;

export function toLngLat(origin: Position, { x, y }: Point): LngLat {
  const scale = metresPerDegree(origin.lat);
  return [rounded(signedDeg(origin.lng + x / scale.x)), rounded(origin.lat + y / scale.y)];
}

/** The unit vector of a compass bearing. */
export const heading = (azimuthDeg: number): Point => ({ x: sinDeg(azimuthDeg), y: cosDeg(azimuthDeg) });
