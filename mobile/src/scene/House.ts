import { Color, DoubleSide, Float32BufferAttribute, Group, Mesh, MeshBasicMaterial, MeshLambertMaterial } from 'three';
import { ShapeUtils, Vector2, Vector3, type BufferGeometry } from 'three';
import { roofColors } from '../theme/roofColors';
import { brand } from '../theme/tokens';
import type { FaceModel, Light, Vector } from './messages';
import { halves, painted, strokes, triangles } from './shapes';

const RAIL_HEIGHT_M = 0.08;
const FRAME_M = 0.03;
const JOINT_M = 0.02;

const grazed = new Color(roofColors.panelGrazed);
const bright = new Color(roofColors.panelBright);

/** Six by ten cells in shades of grey, which the light's colour is multiplied by. */
const cells = painted(96, 160, (pen) => {
  const sheen = pen.createLinearGradient(0, 0, 96, 160);
  sheen.addColorStop(0, '#FFFFFF');
  sheen.addColorStop(1, '#D8D8D8');
  pen.fillStyle = '#B0B0B0';
  pen.fillRect(0, 0, 96, 160);
  pen.fillStyle = sheen;
  for (let cell = 0; cell < 60; cell++) pen.fillRect((cell % 6) * 16 + 1, Math.floor(cell / 6) * 16 + 1, 14.5, 14.5);
});
const cellCorners = halves([
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
]).flat();

/** Pushes a surface back, so that what lies flat on it shows. */
const underneath = { side: DoubleSide, polygonOffset: true, polygonOffsetFactor: 1, polygonOffsetUnits: 4 } as const;

const sidesOf = (outline: Vector[]): [Vector, Vector][] =>
  outline.map((corner, index) => [corner, outline[(index + 1) % outline.length]!]);

const onGround = ([east, , south]: Vector): Vector => [east, 0, south];
const onRails = ([east, up, south]: Vector): Vector => [east, up + RAIL_HEIGHT_M, south];

function surfaceOf({ outline }: FaceModel): Vector[] {
  const fromAbove = outline.map(([east, , south]) => new Vector2(east, south));
  return ShapeUtils.triangulateShape(fromAbove, []).flatMap((corners) => corners.map((index) => outline[index]!));
}

/** A wall under a ridge that two faces share would be inside the house, and show as a seam on the gable. */
function outerWalls(faces: FaceModel[]): Vector[] {
  const sides = faces.flatMap(({ outline }) => sidesOf(outline));
  const meet = (a: Vector, b: Vector): boolean => a.every((part, axis) => Math.abs(part - b[axis]!) < JOINT_M);
  return sides
    .filter((side) => !sides.some((other) => other !== side && side.every((end) => other.some((at) => meet(end, at)))))
    .flatMap(([a, b]) => halves([a, b, onGround(b), onGround(a)]));
}

const insideFrame = (panel: Vector[]): Vector[] =>
  panel.map((point, index) => {
    const corner = new Vector3(...point);
    const towards = (step: number): Vector3 =>
      new Vector3(...panel[(index + step) % 4]!).sub(corner).setLength(FRAME_M);
    return towards(1).add(towards(3)).add(corner).toArray();
  });

/** The faces, extruded down to the ground. A face's panels are one mesh, so moving the sun only sets a colour for each. */
export class House extends Group {
  /** All that casts a shadow on the ground. */
  readonly body: BufferGeometry;
  private readonly glass: MeshBasicMaterial[];

  constructor(faces: FaceModel[]) {
    super();
    const [surfaces, walls] = [faces.flatMap(surfaceOf), outerWalls(faces)];
    const mounted = faces.map(({ panels }) => panels.map((panel) => panel.map(onRails)));
    const matt = (points: Vector[], color: string): Mesh =>
      new Mesh(triangles(points), new MeshLambertMaterial({ color, ...underneath }));
    const rims = faces.flatMap(({ outline }) => sidesOf(outline).flat());
    const setbacks = faces.flatMap(({ setback }) => setback);

    this.body = triangles([...surfaces, ...walls]);
    this.add(
      new Mesh(triangles(walls), new MeshLambertMaterial({ color: roofColors.wall, side: DoubleSide })),
      matt(surfaces, roofColors.tiles),
      matt(mounted.flat().flatMap(halves), roofColors.frame),
      strokes(rims, brand.orange, 2),
      strokes(setbacks, roofColors.setback, 1),
    );
    this.glass = mounted.map((panels) => {
      const material = new MeshBasicMaterial({ map: cells, side: DoubleSide });
      const uv = new Float32BufferAttribute(panels.map(() => cellCorners).flat(), 2);
      this.add(new Mesh(triangles(panels.map(insideFrame).flatMap(halves)).setAttribute('uv', uv), material));
      return material;
    });
  }

  light({ exposures }: Light): void {
    this.glass.forEach(({ color }, face) => {
      const exposure = exposures[face] ?? null;
      if (exposure === null) color.set(roofColors.panelShaded);
      else color.lerpColors(grazed, bright, exposure);
    });
  }
}
