import { expect, test } from 'vitest';
import { describeError } from './log';

test('a logged error keeps its cause and place, and none of the data', () => {
  const error = Object.assign(
    new Error('550 <zoe@example.com> refused "Door\ncode" today'),
    { code: 'EENVELOPE', detail: 'Failing row contains (Quill)' },
  );
  expect(describeError(error)).toEqual({
    type: 'Error',
    code: 'EENVELOPE',
    message: '550 [hidden] refused [hidden] today',
    stack: expect.arrayContaining([expect.stringContaining('log.test.ts')]),
  });
});
