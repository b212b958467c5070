import * as edits from '@sunrafter/shared/solar/faceEdits';
import { misfitsOf } from '@sunrafter/shared/solar/panelFit';
import { fillFace } from '@sunrafter/shared/solar/panelLayout';
import { roofPlanSvg } from '@sunrafter/shared/solar/roofPlan';
import { faceProblem } from '@sunrafter/shared/solar/roofRules';
import { footprintOf, slopeOf } from '@sunrafter/shared/solar/slope';
import { describe, expect, test } from 'vitest';
import { faceOf, panel, rectangle, roofOf, SITE, type Corner } from '../support/roofs';

const outline = (pairs: string) => pairs.split(' ').map((pair) => pair.split(',').map(Number) as Corner);
const sized = (width: number, height: number) => ({
  width: expect.closeTo(width, 3),
  height: expect.closeTo(height, 3),
});

describe('an outline', () => {
  test.each([
    ['a triangle', '0,0 5,0 0,5', undefined],
    ['a clockwise L', '0,0 0,8 4,8 4,4 8,4 8,0', undefined],
    ['a closed ring with a doubled corner', '0,0 5,0 5,0 5,5 0,5 0,0', undefined],
    ['corners along a straight edge', '0,0 1,1 2,2 3,3 4,4 0,4', undefined],
    ['two points', '0,0 5,0', 'face_too_few_points'],
    ['two points, closed', '0,0 5,0 0,0', 'face_too_few_points'],
    ['a line', '0,0 2,2 4,4 7,7', 'face_no_area'],
    ['a bow tie', '0,0 5,5 5,0 0,5', 'face_crosses_itself'],
    ['a corner on another edge', '0,0 8,0 8,5 4,0 0,5', 'face_crosses_itself'],
    ['an edge that doubles back', '0,0 8,0 5,0 5,5', 'face_crosses_itself'],
    ['a field', '0,0 501,0 0,20', 'face_too_large'],
    ['a roof in the next village', '3000,0 3005,0 3000,5', 'face_too_far'],
  ])('%s', (_name, corners, problem) => expect(faceProblem(SITE, faceOf(outline(corners)))).toBe(problem));

  test('traced 3.4 m deep at 35° is 4.15 m on the slope, whichever way it looks', () => {
    expect(slopeOf(faceOf(rectangle(9, 3.4), { tiltDeg: 35 }))).toMatchObject(sized(9, 4.1506));
    expect(slopeOf(faceOf(rectangle(3.4, 9), { tiltDeg: 35, azimuthDeg: 270 }))).toMatchObject(sized(9, 4.1506));
  });

  test('slope coordinates start at the left end of the eave', () => {
    const east = faceOf(rectangle(4, 9), { tiltDeg: 60, azimuthDeg: 90 });
    expect(footprintOf(SITE, east).toGround({ x: 1, y: 2 })).toEqual({ x: expect.closeTo(3), y: expect.closeTo(1) });
  });
});

describe('editing', () => {
  const tape = { widthM: 10, lengthM: 5, tiltDeg: 40, azimuthDeg: 203 };
  const measuredAt = (site: typeof SITE) => ({
    ...faceOf([], tape),
    polygon: edits.measuredPolygon(site, { x: 0, y: 0 }, tape),
  });

  test.each([SITE, { lat: 78.2, lng: 15.6 }, { lat: -16.8, lng: 180 }])(
    'a measured face keeps its lengths at %o',
    (site) => {
      expect(slopeOf(measuredAt(site))).toMatchObject(sized(10, 5));
      expect(faceProblem(site, measuredAt(site))).toBeUndefined();
    },
  );

  test('faces go along to a far site with their panels, and stay when the pin is nudged', () => {
    const face = measuredAt(SITE);
    const roof = roofOf([face], fillFace(roofOf([face]), face));
    const moved = edits.moveSite(roof, { lat: -37.8, lng: 145 });
    expect(slopeOf(moved.faces[0]!)).toMatchObject(sized(10, 5));
    expect([faceProblem(moved, moved.faces[0]!), misfitsOf(moved).size]).toEqual([undefined, 0]);
    expect(edits.moveSite(roof, { lat: 48.0001, lng: 7.85 }).faces).toEqual([face]);
  });

  test('panels stay in place on the roof when a corner moves, and are checked again', () => {
    const face = faceOf(rectangle(9, 4));
    const roof = roofOf([face], [panel(0.5, 0.5), panel(6, 0.5)]);
    expect(edits.moveCorner(roof, face, 0, { x: -2, y: 0 }).panels).toEqual([panel(2.5, 0.5), panel(8, 0.5)]);
    expect([...misfitsOf(edits.moveCorner(roof, face, 0, { x: 3, y: 0 })).keys()]).toEqual([panel(0.5, 0.5)]);
  });

  test('a second measured face lands clear of the first', () => {
    const roof = roofOf([faceOf(rectangle(9, 4))]);
    const second = { ...faceOf([], tape), polygon: edits.measuredPolygon(roof, edits.freeRidge(roof, tape), tape) };
    expect(Math.min(...footprintOf(roof, second).corners.map(({ x }) => x))).toBeCloseTo(10);
  });

  test('a traced face is taken to look towards the equator, or away from a ridge it shares', () => {
    const upper = rectangle(9, 4, [0, 4]).map(([x, y]) => ({ x, y }));
    expect(edits.likelyAzimuthDeg(roofOf([]), upper)).toBe(180);
    expect(edits.likelyAzimuthDeg({ ...roofOf([]), lat: -37 }, upper)).toBe(0);
    expect(edits.likelyAzimuthDeg(roofOf([faceOf(rectangle(9, 4))]), upper)).toBe(0);
  });

  test('a compass point is made exact by the eave nearest to it', () => {
    const askew = faceOf(outline('0,0 10,-2 11,3 1,5'));
    expect(edits.alignedAzimuthDeg(SITE, askew, 180)).toBe(191.3);
    expect(edits.alignedAzimuthDeg(SITE, askew, 135)).toBe(135);
  });
});

describe('the plan drawing', () => {
  const page = { width: 244, height: 112, northLabel: 'N' };

  test('fits the roof to the page, with north at the top', () => {
    const svg = roofPlanSvg(roofOf([faceOf(rectangle(10, 5))], [panel(0, 0)]), page);
    expect(svg).toContain('M6 106L206 106L206 6L6 6Z');
    expect(svg).toContain('M6 106L28.68 106L28.68 71.56L6 71.56Z');
    expect(svg).toContain('>N</text>');
  });

  test('draws what it can of a broken roof, and keeps its label text', () => {
    const svg = roofPlanSvg(roofOf([faceOf([], { setbackM: 1 })], [panel(0, 0, false, 'gone')]), {
      ...page,
      northLabel: '<N>',
    });
    expect(svg).not.toMatch(/NaN|Infinity|<N>/);
  });
});
