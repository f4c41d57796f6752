import { expect, test } from 'vitest';
import { typedDuration } from './service-form';

test.each(['90', ' 90 min', '1h30', '1:30', '1,5 H', '1 h 30 min'])(
  '"%s" is ninety minutes',
  (typed) => {
    expect(typedDuration.parse(typed)).toBe(90);
  },
);

test.each(['', '4', '481', '1.5', '-30', 'long'])(
  '"%s" is refused',
  (typed) => {
    expect(() => typedDuration.parse(typed)).toThrow(/from 5 to 480 minutes/);
  },
);
