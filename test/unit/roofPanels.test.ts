import { cellAround } from '@sunrafter/shared/solar/panelGrid';
import { fillFace, gridFor, placePanel, rotatePanel, type Orientation } from '@sunrafter/shared/solar/panelLayout';
import { checkRoof, faceProblem } from '@sunrafter/shared/solar/roofRules';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { faceOf, PANEL, panel, rectangle, roofOf, SITE, type Corner } from '../support/roofs';

type Face = ReturnType<typeof faceOf>;

const oneByTwo = { widthMm: 1000, heightMm: 2000, wattPeak: 400 };
const fill = (face: Face, specs = PANEL, orientation?: Orientation) =>
  fillFace(roofOf([face], [], specs), face, orientation);

describe('placing', () => {
  // A U whose notch comes down to y = 3, between x = 4.8 and 5.2.
  const notched = faceOf(
    [
      [0, 0],
      [10, 0],
      [10, 8],
      [5.2, 8],
      [5.2, 3],
      [4.8, 3],
      [4.8, 8],
      [0, 8],
    ],
    { setbackM: 0.2 },
  );
  const roof = roofOf([notched], [panel(1, 1)], oneByTwo);

  test.each([
    ['touching the setback line', panel(8.8, 5.8), undefined],
    ['touching a neighbour', panel(2, 1), undefined],
    ['diagonally clear of an inward corner', panel(3.65, 0.85), undefined],
    ['diagonally too near an inward corner', panel(3.67, 0.87), 'panel_crosses_setback'],
    ['5 mm over the setback line', panel(8.805, 1), 'panel_crosses_setback'],
    ['bridging the notch with all four corners on the roof', panel(4, 5, true), 'panel_crosses_setback'],
    ['wholly off the roof', panel(20, 1), 'panel_crosses_setback'],
    ['5 mm over a neighbour', panel(1.995, 1), 'panels_overlap'],
    ['across a neighbour with no corner on it', panel(0.5, 1.5, true), 'panels_overlap'],
  ])('%s', (_name, placed, problem) => expect(placePanel(roof, placed).problem).toBe(problem));

  test('panels of two faces cannot cover the same ground', () => {
    const faces = [faceOf(rectangle(6, 6)), faceOf(rectangle(6, 6), { id: 'twin', azimuthDeg: 0 })];
    const stacked = roofOf(faces, [panel(1, 1)], oneByTwo);
    expect(placePanel(stacked, panel(4, 3, false, 'twin')).problem).toBe('panels_overlap');
    expect(placePanel(stacked, panel(1, 1, false, 'twin')).problem).toBeUndefined();
  });

  test('a tap lands in line with the panels that are there', () => {
    expect(cellAround(notched, oneByTwo, gridFor(roof, notched, 'best'), { x: 2.9, y: 3.1 })).toEqual(
      panel(2.02, 3.02),
    );
  });

  test('a panel turns about its centre, about a corner where it must, or not at all', () => {
    const turn = (...panels: ReturnType<typeof panel>[]) => rotatePanel({ ...roof, panels }, panels[0]!);
    expect(turn(panel(1, 1)).panels).toEqual([panel(0.5, 1.5, true)]);
    expect(turn(panel(0.2, 0.2)).panels).toEqual([panel(0.2, 0.2, true)]);
    expect(turn(panel(2, 1), panel(1, 1), panel(3, 1)).problem).toBe('panels_overlap');
  });
});

describe('filling', () => {
  test('a face traced 3.4 m deep, at 35° with 0.3 m setback, takes two rows of 1.68 m panels', () => {
    const panels = fill(faceOf(rectangle(9, 3.4), { tiltDeg: 35, setbackM: 0.3 }), { ...oneByTwo, heightMm: 1680 });
    expect(panels).toHaveLength(16);
    expect(new Set(panels.map(({ y }) => y)).size).toBe(2);
  });

  test('takes the orientation that fits more, unless told which', () => {
    const face = faceOf(rectangle(7, 2.4));
    expect(fill(face).map(({ rotated }) => rotated)).toEqual(Array(8).fill(true));
    expect(fill(face, PANEL, 'portrait')).toHaveLength(6);
    expect(fill(face, { ...PANEL, widthMm: 1722, heightMm: 1134 }, 'portrait')).toHaveLength(6);
  });

  test('counts an exact fit, with 2 cm between panels', () => {
    expect(fill(faceOf(rectangle(6.08, 5.02), { setbackM: 0.5 }), oneByTwo)).toHaveLength(10);
    expect(fill(faceOf(rectangle(6.07, 5.02), { setbackM: 0.5 }), oneByTwo)).toHaveLength(8);
  });

  test('centres the panels on a rectangle', () => {
    expect(fill(faceOf(rectangle(2.82, 2.5)), oneByTwo)).toEqual([panel(0.4, 0.25), panel(1.42, 0.25)]);
  });

  test('shifts the grid to suit an L', () => {
    const face = faceOf([
      [0, 0],
      [4.7, 0],
      [4.7, 4.9],
      [2.67, 4.9],
      [2.67, 2.01],
      [0, 2.01],
    ]);
    expect(fill(face, oneByTwo, 'portrait')).toHaveLength(6);
  });

  test('finds no room where the setback leaves none, and refuses more than a design may have', () => {
    expect(fill(faceOf(rectangle(9, 4), { setbackM: 1.5 }))).toEqual([]);
    expect(fill(faceOf(rectangle(51, 80.8)), oneByTwo)).toHaveLength(2000);
    expect(() => fill(faceOf(rectangle(500, 500)))).toThrow('at most 2000 panels');
  });
});

describe('on random simple polygons', () => {
  const sides = (corners: Corner[]) =>
    corners.map((corner, index) => [corner, corners[(index + 1) % corners.length]!] as const);

  const isInside = ([x, y]: Corner, corners: Corner[]) =>
    Math.abs(
      sides(corners).reduce((winding, [a, b]) => {
        const [ax, ay, bx, by] = [a[0] - x, a[1] - y, b[0] - x, b[1] - y];
        return winding + Math.atan2(ax * by - ay * bx, ax * bx + ay * by);
      }, 0),
    ) > Math.PI;

  /** How far the outline stays from the box: negative where it cuts in. That is convex along each side, so thirds find it. */
  function clearance(corners: Corner[], [x, y, width, height]: [number, number, number, number]) {
    return Math.min(
      ...sides(corners).map(([a, b]) => {
        const at = (share: number) => {
          const dx = Math.abs(a[0] + (b[0] - a[0]) * share - x - width / 2) - width / 2;
          const dy = Math.abs(a[1] + (b[1] - a[1]) * share - y - height / 2) - height / 2;
          return dx > 0 && dy > 0 ? Math.hypot(dx, dy) : Math.max(dx, dy);
        };
        let [from, to] = [0, 1];
        while (to - from > 1e-6) {
          const third = (to - from) / 3;
          if (at(from + third) < at(to - third)) to -= third;
          else from += third;
        }
        return at(from);
      }),
    );
  }

  const hundredths = (min: number, max: number) =>
    fc.noBias(fc.integer({ min: min * 100, max: max * 100 })).map((value) => value / 100);

  /** Random points, joined in order round the middle, are mostly concave. They are drawn on the slope, then tilted and turned. */
  const cases = fc
    .record({
      points: fc.array(fc.tuple(hundredths(-8, 8), hundredths(-8, 8)), { minLength: 3, maxLength: 14 }),
      tiltDeg: fc.integer({ min: 0, max: 80 }),
      azimuthDeg: fc.integer({ min: 0, max: 360 }),
      setbackM: fc.constantFrom(0, 0.1, 0.3, 0.75),
      widthMm: fc.integer({ min: 800, max: 1400 }),
      heightMm: fc.integer({ min: 1000, max: 2400 }),
    })
    .map(({ points, widthMm, heightMm, ...settings }) => {
      const [left, low] = [0, 1].map((axis) => Math.min(...points.map((point) => point[axis]!))) as Corner;
      const corners = points
        .toSorted((a, b) => Math.atan2(a[1], a[0]) - Math.atan2(b[1], b[0]))
        .map(([x, y]): Corner => [x - left, y - low]);
      const turn = ((180 - settings.azimuthDeg) * Math.PI) / 180;
      const fromAbove = corners
        .map(([x, y]): Corner => [x, y * Math.cos((settings.tiltDeg * Math.PI) / 180)])
        .map(([x, y]): Corner => [x * Math.cos(turn) - y * Math.sin(turn), x * Math.sin(turn) + y * Math.cos(turn)]);
      const boxOf = ({ x, y, rotated }: ReturnType<typeof panel>): [number, number, number, number] =>
        rotated ? [x, y, heightMm / 1000, widthMm / 1000] : [x, y, widthMm / 1000, heightMm / 1000];
      /** Metres to spare before the panel reaches the setback line. */
      const room = (placed: ReturnType<typeof panel>) =>
        isInside([placed.x + 0.4, placed.y + 0.4], corners)
          ? clearance(corners, boxOf(placed)) - settings.setbackM
          : -1;
      return { face: faceOf(fromAbove, settings), specs: { widthMm, heightMm, wattPeak: 400 }, boxOf, room };
    })
    .filter(({ face }) => !faceProblem(SITE, face));

  test('filled panels never overlap or leave the setback', () => {
    let seen = 0;
    const property = fc.property(cases, ({ face, specs, boxOf, room }) => {
      const panels = fill(face, specs);
      seen += panels.length;
      expect(panels.filter((placed) => room(placed) < -0.001)).toEqual([]);
      const boxes = panels.map(boxOf);
      const overlapping = boxes.filter(([x, y, width, height], index) =>
        boxes
          .slice(0, index)
          .some(([ox, oy, ow, oh]) => x < ox + ow && ox < x + width && y < oy + oh && oy < y + height),
      );
      expect(overlapping).toEqual([]);
      checkRoof(roofOf([face], panels, specs));
    });
    fc.assert(property, { seed: 6, numRuns: 300 });
    expect(seen).toBeGreaterThan(3000);
  });

  test('a panel is refused exactly when it leaves the setback', () => {
    const spots = fc.array(fc.tuple(hundredths(0, 12), hundredths(0, 12), fc.boolean()), {
      minLength: 20,
      maxLength: 20,
    });
    const property = fc.property(cases, spots, ({ face, specs, room }, tried) => {
      for (const placed of tried.map((spot) => panel(...spot)).filter((each) => Math.abs(room(each)) > 0.002))
        expect(!placePanel(roofOf([face], [], specs), placed).problem).toBe(room(placed) > 0);
    });
    fc.assert(property, { seed: 8, numRuns: 200 });
  });
});
