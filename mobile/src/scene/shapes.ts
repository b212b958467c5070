import { BufferGeometry, CanvasTexture, Float32BufferAttribute, SRGBColorSpace } from 'three';
import { LineMaterial } from 'three/addons/lines/LineMaterial.js';
import { LineSegments2 } from 'three/addons/lines/LineSegments2.js';
import { LineSegmentsGeometry } from 'three/addons/lines/LineSegmentsGeometry.js';
import type { Vector } from './messages';

/** Every three points are one triangle. */
export function triangles(points: Vector[]): BufferGeometry {
  const geometry = new BufferGeometry().setAttribute('position', new Float32BufferAttribute(points.flat(), 3));
  geometry.computeVertexNormals();
  return geometry;
}

/** The two triangles of four corners. */
export const halves = <T>([a, b, c, d]: T[]): T[] => [a!, b!, c!, a!, c!, d!];

/** Every two points are one stroke. WebGL's own lines are only ever one pixel wide. */
export const strokes = (points: Vector[], color: string, widthPx: number): LineSegments2 =>
  new LineSegments2(
    new LineSegmentsGeometry().setPositions(points.flat()),
    new LineMaterial({ color, linewidth: widthPx }),
  );

export function painted(width: number, height: number, paint: (pen: CanvasRenderingContext2D) => void): CanvasTexture {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  paint(canvas.getContext('2d')!);
  return Object.assign(new CanvasTexture(canvas), { colorSpace: SRGBColorSpace, anisotropy: 4 });
}
