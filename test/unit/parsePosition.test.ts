import { parsePosition } from '@sunrafter/shared/text/parsePosition';
import { expect, test } from 'vitest';

const near = (lat: number, lng: number) => ({ lat: expect.closeTo(lat, 6), lng: expect.closeTo(lng, 6) });

test.each([
  '47.995, 7.8525',
  '47.995,7.8525',
  '  47.995\t7.8525 ',
  '(47.995; +7.8525)',
  '47,995 7,8525',
  '47,995, 7,8525',
  '47,995,7,8525',
  '47.995° N, 7.8525° E',
  '47,99500° N, 7,85250° O',
  '47.995n 7.8525e',
  'E 7.8525 N 47.995',
  '47°59\'42"N 7°51\'09.0"E',
  '47° 59′ 42″ N, 7° 51′ 9″ O',
  '47°59’42” 7°51’9”',
  'N 47° 59.700 E 007° 51.150',
  'N47 59,7 E7 51,15',
  'Lat: 47.995, Long: 7.8525',
  'geo:47.995,7.8525?z=19',
  'geo:0,0?q=47.995,7.8525(Barn)',
  'https://www.google.com/maps/@47.995,7.8525,19z',
  'https://www.google.de/maps/place/Hof/@47.9,7.8,17z/data=!3m1!4b1!8m2!3d47.995!4d7.8525!16s',
  'https://www.google.com/maps/search/?api=1&query=47.995%2C7.8525',
  'https://www.google.com/maps/search/47.995,+7.8525?entry=tts',
  'https://maps.apple.com/?ll=47.995,7.8525&q=Pin',
  'https://www.openstreetmap.org/?mlat=47.995&mlon=7.8525#map=17/47.9/7.8',
  'openstreetmap.org/#map=19/47.995/7.8525',
])('reads %s', (typed) => expect(parsePosition(typed)).toEqual(near(47.995, 7.8525)));

test.each(['-0.25, -78.5', '−0,25 −78,5', '0.25 S 78.5 W', "-0°15' -78°30'", '-0.25° S, -78.5° W'])(
  'reads %s as south and west',
  (typed) => expect(parsePosition(typed)).toEqual(near(-0.25, -78.5)),
);

test.each([
  ['', 'unreadable'],
  ['47,995', 'unreadable'],
  ['47,7,85', 'unreadable'],
  ['47 59 7 51', 'unreadable'],
  ["47° 59'", 'unreadable'],
  ['47.9, 7.8, 12', 'unreadable'],
  ['47.9.5 7.8', 'unreadable'],
  ['47.9 N 7.8 S', 'unreadable'],
  ['-47.9 N 7.8 E', 'unreadable'],
  ["47°61'N 7°51'E", 'unreadable'],
  ['Mühlenweg 14, 79199', 'unreadable'],
  ['1'.repeat(1_000_000), 'unreadable'],
  ['144.96, -37.81', 'outOfRange'],
  ['47.9, 181', 'outOfRange'],
  ['https://maps.app.goo.gl/Ab12Cd34', 'linkWithoutPosition'],
])('refuses case %#', (typed, problem) => expect(parsePosition(typed)).toBe(problem));
