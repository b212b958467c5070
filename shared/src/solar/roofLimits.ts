export const roofLimits = {
  faces: 20,
  /** Of one face. */
  corners: 40,
  panels: 2000,
  /** A face's width, and its length on the slope. */
  spanM: 500,
  /** How far a face may lie from the design's position. */
  reachKm: 2,
  shortestPanelSideMm: 200,
} as const;
