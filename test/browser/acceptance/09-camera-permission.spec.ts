import { expect, test } from '../support/fixtures';
import { openClientTab, regularClient } from '../support/visits';

test('9. Camera permission', async ({ app, business, page }) => {
  await regularClient(business);
  await page.addInitScript(() => (globalThis.cameraDenied = true));
  await app.open(business);
  await openClientTab(app, 'Gallery');

  await app.tap('Add photo');

  await expect(app.text('Camera permission needed')).toBeVisible();
  await app.inspect('camera-permission');
  await app.tap('Open settings');
  await expect
    .poll(() => page.evaluate(() => globalThis.settingsOpened))
    .toBe(1);
});
