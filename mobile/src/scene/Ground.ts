import { CircleGeometry, DoubleSide, EqualStencilFunc, Group, Mesh, MeshBasicMaterial, ReplaceStencilOp } from 'three';
import { Color, Sprite, SpriteMaterial, type BufferGeometry } from 'three';
import { roofColors } from '../theme/roofColors';
import { themes } from '../theme/tokens';
import type { Light, Vector } from './messages';
import { painted, strokes } from './shapes';

const TICKS = 24;

const lawn = new Color(roofColors.ground);
const shade = new Color(roofColors.shadow);

/** Drawn first, in order, with all else over it. The stencil keeps the shadow on the disc. */
const backdrop = { side: DoubleSide, depthTest: false, stencilWrite: true, stencilRef: 1 } as const;

function letter(text: string, color: string): Sprite {
  const map = painted(96, 96, (pen) => {
    Object.assign(pen, { font: 'bold 64px sans-serif', textAlign: 'center', textBaseline: 'middle', fillStyle: color });
    pen.fillText(text, 48, 52);
  });
  return new Sprite(new SpriteMaterial({ map }));
}

/** The disc that the house stands on: a compass, with the house's shadow on it. */
export class Ground extends Group {
  private readonly surface = new MeshBasicMaterial({ ...backdrop, stencilZPass: ReplaceStencilOp });
  private readonly shadow: Mesh;

  constructor(radiusM: number, compass: string[], body: BufferGeometry) {
    super();
    const disc = new Mesh(new CircleGeometry(radiusM, 96).rotateX(-Math.PI / 2), this.surface);
    disc.renderOrder = -2;
    this.shadow = new Mesh(body, new MeshBasicMaterial({ ...backdrop, color: shade, stencilFunc: EqualStencilFunc }));
    Object.assign(this.shadow, { renderOrder: -1, matrixAutoUpdate: false, frustumCulled: false });

    const at = (turn: number, share: number): Vector => [
      Math.sin(turn * 2 * Math.PI) * radiusM * share,
      0,
      -Math.cos(turn * 2 * Math.PI) * radiusM * share,
    ];
    const ticks = Array.from({ length: TICKS }, (_, tick) => [at(tick / TICKS, 0.96), at(tick / TICKS, 1)]);
    this.add(disc, this.shadow, strokes(ticks.flat(), themes.dark.border, 1));
    compass.forEach((text, quarter) => {
      const sprite = letter(text, quarter ? themes.dark.secondary : themes.dark.accent);
      sprite.position.set(...at(quarter / 4, 0.87));
      sprite.scale.setScalar(radiusM / 8);
      this.add(sprite);
    });
  }

  /** The shadow is the house itself, sheared flat along the sun's rays. */
  light({ sun: [east, up, south] }: Light, daylight: number): void {
    this.surface.color.lerpColors(shade, lawn, 0.25 + 0.75 * daylight);
    this.shadow.visible = up > 0;
    if (up > 0) this.shadow.matrix.set(1, -east / up, 0, 0, 0, 0, 0, 0, 0, -south / up, 1, 0, 0, 0, 0, 1);
  }
}
