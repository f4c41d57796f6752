import { defineConfig } from 'vitest/config';

const HALF_AN_HOUR = 1_800_000;

export default defineConfig({
  test: {
    include: ['test/release/*.test.ts'],
    // Each file builds the whole app, and two of them into the same folder.
    fileParallelism: false,
    testTimeout: HALF_AN_HOUR,
    hookTimeout: HALF_AN_HOUR,
  },
});
