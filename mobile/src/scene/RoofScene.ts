import { MathUtils, PerspectiveCamera, Scene, WebGLRenderer } from 'three';
import { OrbitControls } from 'three/addons/controls/OrbitControls.js';
import { Ground } from './Ground';
import { House } from './House';
import type { Light, RoofModel, Vector } from './messages';
import { Sky } from './Sky';

const LEAST_RADIUS_M = 4;

/** The view looks down on the house a little, and from the side enough to show its depth. */
const VIEW = { fieldDeg: 22, fromZenithDeg: 63, asideDeg: 28, radii: 4.7, narrowestAspect: 1.2 };

/** One roof, built once. It is drawn only when the sun, the view or the window has changed. */
export class RoofScene {
  private readonly scene = new Scene();
  private readonly sky = new Sky();
  private readonly house: House;
  private readonly ground: Ground;
  private readonly camera: PerspectiveCamera;
  private readonly renderer: WebGLRenderer;
  private isDrawDue = false;

  constructor(canvas: HTMLCanvasElement, context: WebGL2RenderingContext, model: RoofModel) {
    const reaches = model.faces.flatMap(({ outline }) => outline.map((corner) => Math.hypot(...corner)));
    const radiusM = 1.22 * Math.max(LEAST_RADIUS_M, ...reaches);
    this.house = new House(model.faces);
    this.ground = new Ground(radiusM, model.compass, this.house.body);
    this.sky.scale.setScalar(radiusM);
    this.scene.add(this.house, this.ground, this.sky);

    this.renderer = new WebGLRenderer({ canvas, context, stencil: true });
    this.renderer.setPixelRatio(Math.min(devicePixelRatio, 2));
    this.camera = new PerspectiveCamera(VIEW.fieldDeg, 1, radiusM / 5, radiusM * 12);

    const orbit = new OrbitControls(this.camera, canvas);
    Object.assign(orbit, {
      minDistance: radiusM * 1.3,
      maxDistance: radiusM * 9,
      maxTargetRadius: radiusM,
      maxPolarAngle: Math.PI / 2,
    });
    orbit.target.set(0, radiusM * 0.31, 0);
    const [tilt, turn] = [VIEW.fromZenithDeg, 180 - model.frontAzimuthDeg + VIEW.asideDeg].map(MathUtils.degToRad);
    this.camera.position.setFromSphericalCoords(radiusM * VIEW.radii, tilt!, turn!).add(orbit.target);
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
