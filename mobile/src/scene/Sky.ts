import { Color, DirectionalLight, Group, HemisphereLight, Sprite, SpriteMaterial } from 'three';
import { roofColors } from '../theme/roofColors';
import { brand } from '../theme/tokens';
import type { Light, Vector } from './messages';
import { painted, strokes } from './shapes';

const glow = painted(128, 128, (pen) => {
  const halo = pen.createRadialGradient(64, 64, 0, 64, 64, 64);
  halo.addColorStop(0, '#FFE29A');
  halo.addColorStop(0.38, brand.sun);
  halo.addColorStop(0.41, `${brand.sun}55`);
  halo.addColorStop(1, `${brand.sun}00`);
  pen.fillStyle = halo;
  pen.fillRect(0, 0, 128, 128);
});

/** The sun, its light, and its path on a dome over the roof. The page's own background is the sky's colour. */
export class Sky extends Group {
  private readonly dome = new Group();
  private readonly sun = new Sprite(new SpriteMaterial({ map: glow, depthWrite: false }));
  private readonly rays = new DirectionalLight('#FFF1DA');
  private readonly ambience = new HemisphereLight('#F2F6FF', '#66738F');
  private path = strokes([], roofColors.sunPath, 1.5);

  constructor(radiusM: number, horizonM: number) {
    super();
    this.dome.scale.setScalar(radiusM);
    this.dome.position.y = horizonM;
    this.sun.scale.setScalar(0.34);
    // Light from one side tells the walls apart even at night.
    this.ambience.position.set(0.3, 1, 0.6);
    this.add(this.dome.add(this.sun, this.path), this.rays, this.ambience);
  }

  setPath(points: Vector[]): void {
    this.path.removeFromParent().geometry.dispose();
    this.path.material.dispose();
    this.path = strokes(points, roofColors.sunPath, 1.5);
    this.path.material.depthWrite = false;
    this.path.renderOrder = 1;
    this.dome.add(this.path);
  }

  light({ sun }: Light, daylight: number): void {
    this.sun.position.set(...sun);
    this.rays.position.set(...sun);
    this.sun.visible = sun[1] > 0;
    this.rays.intensity = this.sun.visible ? 1.9 * daylight : 0;
    this.ambience.intensity = 0.45 + 1.55 * daylight;
    const stops = roofColors.nightSky.map((night, stop) =>
      new Color(night).lerp(new Color(roofColors.daySky[stop]), daylight).getStyle(),
    );
    document.body.style.background = `linear-gradient(${stops.join()})`;
  }
}
