import fc from 'fast-check';
import { expect, test } from 'vitest';
import { heldOnStage, WHOLE, zoomedAt } from './zoom';

const stage = { width: 400, height: 800 };

test('the spot between the fingers stays between them', () => {
  const factors = fc.double({ min: 0.1, max: 10, noNaN: true });
  const pinches = fc.array(fc.tuple(factors, fc.nat(400), fc.nat(800)));
  const spotAt = (zoom, x) => (x - stage.width / 2 - zoom.x) / zoom.scale;
  fc.assert(
    fc.property(pinches, (moves) => {
      moves.reduce((before, [factor, x, y]) => {
        const after = zoomedAt(before, factor, x, y, stage);
        expect(spotAt(after, x)).toBeCloseTo(spotAt(before, x));
        expect(after.scale).toBeGreaterThanOrEqual(1);
        return after;
      }, WHOLE);
    }),
  );
});

test('a picture pans only along the sides that overflow', () => {
  const wide = { width: 2000, height: 1000 };
  const dragged = { scale: 2, x: 999, y: 999 };
  expect(heldOnStage(dragged, wide, stage)).toEqual({ scale: 2, x: 200, y: 0 });
});
