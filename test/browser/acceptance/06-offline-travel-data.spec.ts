import { expect, test } from '../support/fixtures';
import { part, twoStops } from '../support/round';

test.use({ serviceWorkers: 'allow' });

test('6. Offline travel data', async ({ app, business, context, page }) => {
  const roadFigures = [/^5\.0 km · 10 min/, /^12\.5 km · 25 min/];
  await twoStops(business);
  await app.open(business);
  await expect(part(app, 'leg')).toHaveText(roadFigures);
  await expect.poll(() => business.rows('travel-legs')).toHaveLength(2);
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));

  await context.setOffline(true);
  await page.reload();
  await expect(app.text('travel not updated')).toBeVisible();
  await expect(part(app, 'leg')).toHaveText(roadFigures);
  await app.inspect('planning-offline');

  await context.setOffline(false);
  await expect(app.text('travel not updated')).toBeHidden();
});
