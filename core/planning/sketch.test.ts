import fc from 'fast-check';
import { expect, test } from 'vitest';
import { straightLineM } from '../places/point';
import { sketchOf, viewOf } from './sketch';

const frame = { width: 280, height: 260, margin: 36, spacing: 30 };
const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

test('north is up, east is right, and the scale bar measures true', () => {
  const points = [
    { lat: 60, lng: 10 },
    { lat: 60.05, lng: 10.2 },
  ];
  const { spots, scale } = sketchOf(points, frame);
  expect(spots[1].x).toBeGreaterThan(spots[0].x);
  expect(spots[1].y).toBeLessThan(spots[0].y);
  expect(scale.metres).toBe(2000);
  const measured = (apart(spots[0], spots[1]) / scale.px) * scale.metres;
  expect(measured / straightLineM(points[0], points[1])).toBeCloseTo(1, 2);
});

test('a lone stop sits in the middle', () => {
  expect(sketchOf([{ lat: 47, lng: 9 }], frame).spots).toEqual([
    { x: 140, y: 130 },
  ]);
});

test('a round across the date line stays small', () => {
  const view = viewOf([
    { lat: -16.8, lng: 179.98 },
    { lat: -16.8, lng: -179.96 },
  ]);
  expect(view.lngSpan).toBeCloseTo(0.06);
  expect(view.center.lng).toBeCloseTo(-179.99);
});

test('every marker is in the frame and hides no other', () => {
  const step = fc.integer({ min: 0, max: 4 }).map((value) => value / 50);
  fc.assert(
    fc.property(
      fc.integer({ min: -80, max: 80 }),
      fc.array(fc.tuple(step, step), { minLength: 1, maxLength: 14 }),
      (lat, steps) => {
        const points = steps.map(([north, lng]) => ({ lat: lat + north, lng }));
        const { spots } = sketchOf(points, frame);
        spots.forEach(({ x, y }, index) => {
          expect(Math.min(x, y, 280 - x, 260 - y)).toBeGreaterThanOrEqual(15);
          for (const other of spots.slice(0, index)) {
            expect(apart({ x, y }, other)).toBeGreaterThanOrEqual(30);
          }
        });
      },
    ),
  );
});
