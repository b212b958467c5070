import { MathUtils, PerspectiveCamera, Scene, Vector3, WebGLRenderer } from 'three';
import { OrbitControls } from 'three/addons/controls/OrbitControls.js';
import { Ground } from './Ground';
import { House } from './House';
import type { Light, RoofModel, Vector } from './messages';
import { Sky } from './Sky';

const LEAST_RADIUS_M = 4;

const VIEW = { fieldDeg: 18, radii: 6.85, narrowestAspect: 0.98 };

/** From the side enough to show depth, and as low as still shows the panels, which keeps the sun above the house. */
function firstViewpoint({ azimuthDeg, tiltDeg }: RoofModel['front']): Vector3 {
  const elevationDeg = Math.max(17, 36 - tiltDeg);
  return new Vector3().setFromSphericalCoords(
    1,
    MathUtils.degToRad(90 - elevationDeg),
    MathUtils.degToRad(216 - azimuthDeg),
  );
}

/** One roof, built once. It is drawn only when the sun, the view or the window has changed. */
export class RoofScene {
  private readonly scene = new Scene();
  private readonly sky: Sky;
  private readonly house: House;
  private readonly ground: Ground;
  private readonly camera: PerspectiveCamera;
  private readonly renderer: WebGLRenderer;
  private isDrawDue = false;

  constructor(canvas: HTMLCanvasElement, context: WebGL2RenderingContext, model: RoofModel) {
    const corners = model.faces.flatMap(({ outline }) => outline);
    const ridgeM = Math.max(0, ...corners.map(([, up]) => up));
    const radiusM =
      1.45 * Math.max(LEAST_RADIUS_M, ridgeM, ...corners.map(([east, , south]) => Math.hypot(east, south)));
    this.house = new House(model.faces);
    this.ground = new Ground(radiusM, model.compass, this.house.body);
    this.sky = new Sky(radiusM * 0.84, ridgeM + radiusM * 0.14);
    this.scene.add(this.house, this.ground, this.sky);

    this.renderer = new WebGLRenderer({ canvas, context, stencil: true });
    this.renderer.setPixelRatio(Math.min(devicePixelRatio, 2));
    this.camera = new PerspectiveCamera(VIEW.fieldDeg, 1, radiusM / 5, radiusM * 12);

    const orbit = new OrbitControls(this.camera, canvas);
    Object.assign(orbit, {
      minDistance: radiusM * 1.6,
      maxDistance: radiusM * 9,
      maxTargetRadius: radiusM,
      maxPolarAngle: Math.PI / 2,
    });
    orbit.target.set(0, radiusM * 0.33 + ridgeM / 2, 0);
    this.camera.position.copy(orbit.target).addScaledVector(firstViewpoint(model.front), radiusM * VIEW.radii);
    orbit.update();

    orbit.addEventListener('change', () => this.draw());
    canvas.addEventListener('webglcontextrestored', () => this.draw());
    addEventListener('resize', () => this.fitWindow());
    this.fitWindow();
  }

  setSunPath(points: Vector[]): void {
    this.sky.setPath(points);
    this.draw();
  }

  light(light: Light): void {
    const daylight = MathUtils.smoothstep(light.sun[1], -0.14, 0.2);
    this.house.light(light);
    this.ground.light(light, daylight);
    this.sky.light(light, daylight);
    this.draw();
  }

  private fitWindow(): void {
    if (!innerWidth || !innerHeight) return;
    this.renderer.setSize(innerWidth, innerHeight);
    this.camera.aspect = innerWidth / innerHeight;
    this.camera.zoom = Math.min(1, this.camera.aspect / VIEW.narrowestAspect);
    this.camera.updateProjectionMatrix();
    this.draw();
  }

  private draw(): void {
    if (this.isDrawDue) return;
    this.isDrawDue = true;
    requestAnimationFrame(() => {
      this.isDrawDue = false;
      this.renderer.render(this.scene, this.camera);
    });
  }
}
