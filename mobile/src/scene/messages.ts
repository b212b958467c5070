/** What the app and the 3D page say to each other, as JSON. The app does all the geometry, and the page only draws. */

/** Metres, on three.js's axes. */
export type Vector = [east: number, up: number, south: number];

export interface FaceModel {
  outline: Vector[];
  /** Two points for each dash. */
  setback: Vector[];
  /** Four corners each, starting along a short side. */
  panels: Vector[][];
}

export interface RoofModel {
  faces: FaceModel[];
  /** The letters for north, east, south and west. */
  compass: string[];
  /** The face that the house is first seen from. */
  front: { azimuthDeg: number; tiltDeg: number };
}

export interface Light {
  /** A unit vector towards the sun. */
  sun: Vector;
  /** For each face, how squarely the sun meets it, or `null` if it is shaded. */
  exposures: (number | null)[];
}

export type ToScene = { roof: RoofModel } | { sunPath: Vector[] } | { light: Light };

export type SceneState = 'ready' | 'unavailable';
