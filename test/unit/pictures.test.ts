import { describe, expect, test } from 'vitest';
import { createFormat } from '../../mobile/src/i18n/format';
import { fileSize } from '../../mobile/src/screens/files/fileSize';
import { panned, unzoomed, zoomed } from '../../mobile/src/screens/files/zoom';
import { scaledSize } from '../../mobile/src/services/media';

test.each([
  [4032, 3024, 480, 360],
  [3024, 4032, 360, 480],
  [200, 100, 200, 100],
  [9600, 2, 480, 1],
])('a picture of %i × %i fits 480 px as %i × %i', (width, height, ...scaled) => {
  expect(Object.values(scaledSize({ width, height }, 480))).toEqual(scaled);
});

test.each([
  [0, 'en', '0 KB'],
  [12, 'en', '1 KB'],
  [1_572_864, 'de', '1,5 MB'],
  [26_214_400, 'en', '25 MB'],
  [26_214_401, 'en', '25.1 MB'],
] as const)('%i bytes read in %s as %s', (bytes, language, shown) => {
  expect(fileSize(bytes, createFormat(language, 'EUR'))).toBe(shown.replace(' ', '\u00a0'));
});

describe('zooming in a frame of 400 × 600', () => {
  const frame = { width: 400, height: 600 };

  test('keeps the point under the fingers in place', () => {
    const doubled = zoomed(unzoomed, frame, 2, 300, 250);
    expect(doubled).toEqual({ scale: 2, x: -100, y: 50 });
    expect(zoomed(doubled, frame, 2, 300, 250)).toEqual({ scale: 4, x: -300, y: 150 });
  });

  test('stops at the edges', () => {
    expect(panned({ scale: 2, x: 0, y: 0 }, frame, 900, -900)).toEqual({ scale: 2, x: 200, y: -300 });
  });

  test('returns to the middle when pinched all the way out', () => {
    expect(zoomed({ scale: 3, x: 350, y: -200 }, frame, 0.1, 10, 10)).toEqual(unzoomed);
  });
});
