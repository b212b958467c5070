import {
  exposureOf,
  incidenceDeg,
  isShaded,
  litPanelCount,
  siteOffsetMinutes,
  sunOnDay,
} from '@sunrafter/shared/solar/sunlight';
import { sunPosition } from '@sunrafter/shared/solar/sunPosition';
import { describe, expect, test } from 'vitest';
import { faceOf, panel, rectangle, roofOf } from '../support/roofs';

const south = { tiltDeg: 35, azimuthDeg: 180 };
const north = { tiltDeg: 35, azimuthDeg: 0 };
const istanbul = sunPosition(new Date('2026-12-21T12:00:00Z'), 41.01384, 28.94966);
const melbourne = sunPosition(new Date('2026-06-21T00:00:00Z'), -37.814, 144.96332);

describe('the sun’s position', () => {
  test.each([
    [
      'the worked example of NREL’s SPA',
      sunPosition(new Date('2003-10-17T19:30:30Z'), 39.742476, -105.1786),
      194.34,
      39.87,
    ],
    ['Istanbul in December', istanbul, 208.7, 20.0],
    ['Melbourne in June', melbourne, 34.6, 20.3],
  ])('agrees with %s', (_name, sun, azimuthDeg, elevationDeg) => {
    expect(sun.azimuthDeg).toBeCloseTo(azimuthDeg, 1);
    expect(sun.elevationDeg).toBeCloseTo(elevationDeg, 1);
  });

  test('circles the pole at the solstice, as high as the earth is tilted', () => {
    for (const hour of ['00', '06', '12', '18'])
      expect(sunPosition(new Date(`2026-06-21T${hour}:00:00Z`), 90, 0).elevationDeg).toBeCloseTo(23.44, 1);
  });
});

describe('shading', () => {
  test('the side away from the equator is shaded in winter, in both hemispheres', () => {
    expect([isShaded(istanbul, south), isShaded(istanbul, north)]).toEqual([false, true]);
    expect([isShaded(melbourne, south), isShaded(melbourne, north)]).toEqual([true, false]);
  });

  test('night comes from the sun’s elevation, not the clock', () => {
    const tromso = (at: string) => sunPosition(new Date(at), 69.6489, 18.95508);
    expect(isShaded(tromso('2026-06-21T00:00:00Z'), north)).toBe(false);
    expect(isShaded(tromso('2026-12-21T11:00:00Z'), south)).toBe(true);
  });

  test('the sun exactly on a face’s normal is at 0°, and lights it fully', () => {
    for (let tiltDeg = 0; tiltDeg <= 80; tiltDeg++) {
      const face = { tiltDeg, azimuthDeg: tiltDeg * 4.3 };
      const sun = { elevationDeg: 90 - tiltDeg, azimuthDeg: face.azimuthDeg };
      expect([incidenceDeg(sun, face), exposureOf(sun, face)]).toEqual([0, 1]);
    }
  });

  test('an elevation of exactly 0° is shaded, and an angle of exactly 90° is not', () => {
    expect(isShaded({ azimuthDeg: 180, elevationDeg: 0 }, south)).toBe(true);
    expect(isShaded({ azimuthDeg: 180, elevationDeg: 0.01 }, south)).toBe(false);
    expect(isShaded({ azimuthDeg: 180, elevationDeg: 35 }, north)).toBe(false);
    expect(isShaded({ azimuthDeg: 180, elevationDeg: 34.99 }, north)).toBe(true);
  });

  test('a face brightens with the cosine of the angle', () => {
    expect(exposureOf({ azimuthDeg: 77, elevationDeg: 30 }, { tiltDeg: 0, azimuthDeg: 180 })).toBeCloseTo(0.5);
  });

  test('panels are counted by the face they lie on', () => {
    const faces = [faceOf(rectangle(9, 4), south), faceOf(rectangle(9, 4, [0, 4]), { ...north, id: 'back' })];
    expect(litPanelCount(roofOf(faces, [panel(1, 1), panel(3, 1), panel(1, 1, false, 'back')]), istanbul)).toBe(2);
  });
});

describe('the slider’s clock', () => {
  test.each([
    ['a German roof from Germany', 7.85, 120, 120],
    ['Galicia, far west of its clocks', -9.2, 120, 120],
    ['India’s half hour', 77.2, 330, 330],
    ['Samoa, across the date line', -172, 780, 780],
    ['Melbourne from Germany', 144.96, 120, 600],
    ['Denver from Germany', -105.18, 60, -420],
  ])('%s', (_name, lng, deviceOffset, offset) => expect(siteOffsetMinutes(lng, deviceOffset)).toBe(offset));

  test('10:00 at UTC+10 is midnight UTC', () => {
    expect(sunOnDay({ lat: -37.814, lng: 144.96332 }, '2026-06-21', 600)(600)).toEqual(melbourne);
  });
});
