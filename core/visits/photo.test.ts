import { expect, test } from 'vitest';
import { hasOwnPath, keptSize, photoPath } from './photo';

test.each([
  [4032, 3024, 2560, 1920],
  [3024, 4032, 1920, 2560],
  [800, 600, 800, 600],
  [20_000, 2, 2560, 1],
])('%i × %i is kept at %i × %i', (width, height, ...kept) => {
  expect(Object.values(keptSize({ width, height }))).toEqual(kept);
});

test.each([
  [photoPath('ada', 'one'), true],
  [photoPath('adam', 'one'), false],
  [photoPath('ada', 'two'), false],
  ['photos/ada/../eve/one.jpg', false],
  ['storage/manifest.json', false],
])('whether %s belongs to Ada’s photo: %s', (localPath, own) => {
  expect(hasOwnPath({ id: 'one', userId: 'ada', localPath })).toBe(own);
});
