import type { Face } from '@sunrafter/shared/entities/roofDesign';

export const PANEL = { widthMm: 1134, heightMm: 1722, wattPeak: 440 };

/** Metres in a degree of longitude and of latitude at 48° north, on the WGS 84 ellipsoid. */
export const SITE = { lat: 48, lng: 7.85 };
const DEGREE = { east: 74_625.35, north: 111_190.32 };

export type Corner = [x: number, y: number];

export const rectangle = (width: number, depth: number, [x, y]: Corner = [0, 0]): Corner[] => [
  [x, y],
  [x + width, y],
  [x + width, y + depth],
  [x, y + depth],
];

/** A face from its corners as seen from above, in metres east and north of the site. It is flat unless told otherwise. */
export const faceOf = (corners: Corner[], settings: Partial<Face> = {}): Face => ({
  id: 'main',
  polygon: corners.map(([x, y]) => [SITE.lng + x / DEGREE.east, SITE.lat + y / DEGREE.north]),
  tiltDeg: 0,
  azimuthDeg: 180,
  heightM: 3,
  setbackM: 0,
  ...settings,
});

export const panel = (x: number, y: number, rotated = false, faceId = 'main') => ({ faceId, x, y, rotated });

export const roofOf = (faces: Face[], panels: ReturnType<typeof panel>[] = [], panelSpecs = PANEL) => ({
  ...SITE,
  faces,
  panels,
  panelSpecs,
});
