import type { Panel, PanelSpecs, Roof } from '../entities/roofDesign';
import { ensure, memoize } from '../memoize';
import { cosDeg } from './angles';
import { heading } from './ground';
import { centreOf, dot, shrink, type Box, type Point, type Size } from './polygon';
import { isWithinSetback } from './setback';
import { footprintOf } from './slope';

/** A panel may touch the setback line or its neighbour, whatever rounding has done to its position. */
export const TOLERANCE_M = 0.001;

export const panelSize = ({ widthMm, heightMm }: PanelSpecs, rotated: boolean): Size => ({
  width: (rotated ? heightMm : widthMm) / 1000,
  height: (rotated ? widthMm : heightMm) / 1000,
});

export const panelBox = ({ x, y, rotated }: Panel, specs: PanelSpecs): Box => ({ x, y, ...panelSize(specs, rotated) });

/** The rectangle of ground beneath a panel. Comparing these also finds overlaps between panels of two faces. */
interface Patch extends Size {
  centre: Point;
  axes: [Point, Point];
}

const extentAlong = ({ axes, width, height }: Patch, axis: Point): number =>
  Math.abs(dot(axes[0], axis)) * width + Math.abs(dot(axes[1], axis)) * height;

const meetOn = (axis: Point, a: Patch, b: Patch): boolean =>
  2 * Math.abs(dot(a.centre, axis) - dot(b.centre, axis)) < extentAlong(a, axis) + extentAlong(b, axis);

/** Two rectangles are apart exactly if one of their four axes separates them. */
const overlap = (a: Patch, b: Patch): boolean =>
  meetOn(a.axes[0], a, b) && meetOn(a.axes[1], a, b) && meetOn(b.axes[0], a, b) && meetOn(b.axes[1], a, b);

/** Patches filed by square of ground, so that each is compared only with those around it. */
class TakenGround {
  private readonly squares = new Map<number, Patch[]>();

  constructor(private readonly squareM: number) {}

  /** False if some of the patch is already taken. */
  claim(patch: Patch): boolean {
    const keyAt = (east: number, north: number): number =>
      (Math.floor(patch.centre.x / this.squareM) + east) * 1e6 + Math.floor(patch.centre.y / this.squareM) + north;
    for (let east = -1; east <= 1; east++) {
      for (let north = -1; north <= 1; north++) {
        if (this.squares.get(keyAt(east, north))?.some((other) => overlap(patch, other))) return false;
      }
    }
    ensure(this.squares, keyAt(0, 0), () => []).push(patch);
    return true;
  }
}

export type Misfit = 'panel_crosses_setback' | 'panels_overlap';

/** The panels that break a rule, and which one. Of two that overlap, the later is at fault. */
export const misfitsOf: (roof: Roof) => ReadonlyMap<Panel, Misfit> = memoize((roof) => {
  const misfits = new Map<Panel, Misfit>();
  const { panelSpecs } = roof;
  if (!panelSpecs) return misfits;

  const faces = new Map(roof.faces.map((face) => [face.id, { face, ...footprintOf(roof, face) }]));
  const ground = new TakenGround(Math.hypot(panelSpecs.widthMm, panelSpecs.heightMm) / 1000);
  for (const panel of roof.panels) {
    const { face, toGround } = faces.get(panel.faceId)!;
    const box = shrink(panelBox(panel, panelSpecs), TOLERANCE_M);
    const patch: Patch = {
      centre: toGround(centreOf(box)),
      axes: [heading(face.azimuthDeg + 90), heading(face.azimuthDeg)],
      width: box.width,
      height: box.height * cosDeg(face.tiltDeg),
    };
    if (!isWithinSetback(face, box)) misfits.set(panel, 'panel_crosses_setback');
    else if (!ground.claim(patch)) misfits.set(panel, 'panels_overlap');
  }
  return misfits;
});
