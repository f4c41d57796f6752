import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: { '@': fileURLToPath(new URL('./client', import.meta.url)) },
  },
  test: {
    include: ['{core,server,client,test,dev}/**/*.test.ts'],
    // jest-expo runs the tests that need native modules.
    exclude: ['**/node_modules/**', '**/*.native.test.*', 'test/release/**'],
    // The server's child processes start from TypeScript source.
    execArgv: ['--import', 'tsx'],
    setupFiles: ['test/support/seed-properties.ts'],
    testTimeout: 120_000,
    hookTimeout: 180_000,
  },
});
