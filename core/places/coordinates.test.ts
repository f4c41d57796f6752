import fc from 'fast-check';
import { expect, test } from 'vitest';
import { coordinatesText, readCoordinates } from './coordinates';

test.each([
  '48.25, -3.5',
  '(48.25,-3.5)',
  '48.25 −3.5',
  '48,25, -3,5',
  `48°15'00.0"N 3°30'00.0"W`,
  '48.25° N, 3.5° W',
  'geo:48.25,-3.5',
  'geo:0,0?q=48.25,-3.5(Home)',
  'https://www.google.com/maps/place/X/@48.1,-3.1,17z/data=!3d48.25!4d-3.5',
  'Here: https://www.google.com/maps/search/?api=1&query=48.25%2C-3.5',
  'https://maps.apple.com/?ll=48.25,-3.5&q=Pin',
  'https://www.openstreetmap.org/?mlat=48.25&mlon=-3.5#map=17/48.1/-3.1',
])('reads %s', (text) => {
  expect(readCoordinates(text)).toEqual({ lat: 48.25, lng: -3.5 });
});

test.each([
  ['https://maps.app.goo.gl/abc123', /holds no coordinates/],
  ['12, 14 High Street', /Paste coordinates/],
  ['148.2, 3.5', /no place on Earth/],
])('names what is wrong with %s', (text, message) => {
  expect(readCoordinates(text).error).toMatch(message);
});

test('shown coordinates read back to within a metre', () => {
  const within = (max) => fc.double({ min: 0.001, max, noNaN: true });
  fc.assert(
    fc.property(within(90), within(180), (lat, west) => {
      const read = readCoordinates(coordinatesText({ lat, lng: -west }));
      expect(read.lat).toBeCloseTo(lat, 4);
      expect(read.lng).toBeCloseTo(-west, 4);
    }),
  );
});
