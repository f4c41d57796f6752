import { test as base, expect } from '@playwright/test';
import { startStandIn } from '../../stand-ins/server';
import { driveApp } from './app';
import { testWebDir } from './build';
import { newBusiness } from './business';

export { expect };
export { places } from '../../stand-ins/geography';
export { at, TODAY } from './business';

export const test = base.extend({
  // Playwright reads a fixture's needs from this pattern, even an empty one.
  // eslint-disable-next-line no-empty-pattern
  async server({}, provide) {
    const server = await startStandIn({ webDir: testWebDir });
    await provide(server);
    await server.close();
  },

  async business({ server }, provide) {
    await provide(await newBusiness(server.url));
  },

  async app({ page }, provide) {
    const app = await driveApp(page);
    await provide(app);
    expect(app.complaints, 'the console stays clean').toEqual([]);
  },

  /** A second phone: a browser with storage of its own. */
  async otherApp({ browser }, provide) {
    const context = await browser.newContext();
    const app = await driveApp(await context.newPage());
    await provide(app);
    await context.close();
    expect(app.complaints, 'the console stays clean').toEqual([]);
  },
});
