import type { Face, Panel, Roof } from '../entities/roofDesign';
import { panelBox } from './panelFit';
import { boundsOf, centreOf, cornersOf, type Point, type Size } from './polygon';
import { setbackDashes } from './setback';
import { footprintOf } from './slope';

/** Shapes on the ground of the site, each a list of corners. */
export type Shapes = readonly (readonly Point[])[];

export const faceShapes = (roof: Roof, faces: readonly Face[] = roof.faces): Shapes =>
  faces.map((face) => footprintOf(roof, face).corners);

export function panelShapes(roof: Roof, panels: readonly Panel[] = roof.panels): Shapes {
  const { panelSpecs } = roof;
  const footprints = new Map(roof.faces.map((face) => [face.id, footprintOf(roof, face)]));
  return panels.flatMap((panel) => {
    const footprint = footprints.get(panel.faceId);
    return footprint && panelSpecs ? [cornersOf(panelBox(panel, panelSpecs)).map(footprint.toGround)] : [];
  });
}

export const setbackShapes = (roof: Roof, faces: readonly Face[] = roof.faces): Shapes =>
  faces.flatMap((face) => {
    const { toGround } = footprintOf(roof, face);
    return setbackDashes(face).map((dash) => dash.map(toGround));
  });

type Projection = (point: Point) => Point;

/** SVG path data. A shape of two points is a line, and any longer one is closed. */
export function svgPath(shapes: Shapes, project: Projection = (point) => point): string {
  const pair = ({ x, y }: Point): string => `${Math.round(x * 1000) / 1000} ${Math.round(y * 1000) / 1000}`;
  return shapes
    .filter((shape) => shape.length > 1)
    .map((shape) => `M${shape.map((point) => pair(project(point))).join('L')}${shape.length > 2 ? 'Z' : ''}`)
    .join('');
}

/** Puts the whole roof in the middle of a picture, with north at the top. */
export function fitToPicture(roof: Roof, { width, height }: Size, margin: number): Projection {
  const bounds = boundsOf(faceShapes(roof).flat());
  const centre = centreOf(bounds);
  const scale = Math.min((width - 2 * margin) / (bounds.width || 1), (height - 2 * margin) / (bounds.height || 1));
  return ({ x, y }) => ({ x: width / 2 + (x - centre.x) * scale, y: height / 2 - (y - centre.y) * scale });
}

const ARROW_COLUMN = 32;
const INK = '#0C1F3F';

/** The roof from above, for white paper, in plain SVG that PDF libraries can draw. */
export function roofPlanSvg(roof: Roof, { width, height, northLabel }: Size & { northLabel: string }): string {
  const project = fitToPicture(roof, { width: width - ARROW_COLUMN, height }, 6);
  const path = (shapes: Shapes, paint: string): string => {
    const data = svgPath(shapes, project);
    return data && `<path d="${data}" ${paint}/>`;
  };
  const arrowX = width - ARROW_COLUMN / 2;
  const label = northLabel.replace(/&/g, '&amp;').replace(/</g, '&lt;');
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">`,
    ...faceShapes(roof).map((shape) => path([shape], `fill="#EEF1F5" stroke="${INK}" stroke-linejoin="round"`)),
    path(setbackShapes(roof), 'fill="none" stroke="#DE4E23" stroke-width="0.6"'),
    path(panelShapes(roof), 'fill="#1F4FB8" stroke="#FFFFFF" stroke-width="0.5"'),
    `<path d="M${arrowX} 20l7 22l-7 -5l-7 5Z" fill="${INK}"/>`,
    `<text x="${arrowX}" y="15" text-anchor="middle" font-size="11" fill="${INK}">${label}</text>`,
    '</svg>',
  ].join('');
}
