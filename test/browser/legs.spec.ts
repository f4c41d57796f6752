import { homeFields, placeLocation } from '@roundbrush/core/places/location';
import { standInMap } from '../stand-ins/geography';
import { expect, places, test } from './support/fixtures';
import { part, twoStops } from './support/round';

const expectStoredKm = (business, km: number[]) =>
  expect
    .poll(async () =>
      (await business.rows('travel-legs'))
        .map((leg) => leg.distanceM / 1000)
        .sort((a, b) => a - b),
    )
    .toEqual(km);

test('two phones keep one set of legs through a cancellation and a new home base', async ({
  app,
  otherApp,
  business,
}) => {
  const phones = [app, otherApp];
  const later = () =>
    Promise.all(phones.map(({ page }) => page.clock.fastForward('05:00')));
  const { first } = await twoStops(business);
  await Promise.all(phones.map((phone) => phone.open(business)));
  await expectStoredKm(business, [5, 12.5]);

  await business.put('appointments', { status: 'cancelled' }, first.id);
  await later();
  await expectStoredKm(business, [17.5]);

  await business.profile(homeFields(placeLocation(places.orchard)));
  await later();
  await expectStoredKm(business, [2.5]);
  for (const phone of phones) {
    await expect(part(phone, 'leg')).toHaveText([
      '2.5 km · 5 min · leave by 11:55',
    ]);
    await expect(part(phone, 'sync-banner')).toBeHidden();
  }
});

test("a new map on the server replaces the day's figures", async ({
  app,
  business,
  server,
  page,
}) => {
  await twoStops(business);
  await app.open(business);
  await expectStoredKm(business, [5, 12.5]);

  const detour = { distanceM: 30_000, durationS: 1800, estimated: false };
  Object.assign(server.services.geography, {
    map: async () => ({ ...standInMap, id: 'detours' }),
    drives: async (pairs) => pairs.map(() => detour),
  });
  await page.clock.fastForward('05:00');
  await expect(part(app, 'total')).toContainText('60.0 km · 60 min driving');
  await expectStoredKm(business, [30, 30]);
});

test('a new phone shows the stored legs while routing is down', async ({
  app,
  otherApp,
  business,
}) => {
  await twoStops(business);
  await app.open(business);
  await expectStoredKm(business, [5, 12.5]);

  await otherApp.page.route('**/api/drives', (route) => route.abort());
  await otherApp.open(business);
  await expect(part(otherApp, 'total')).toContainText(
    /^17\.5 km · 35 min.*travel not updated/,
  );
  await expect(part(otherApp, 'way-home')).toContainText('≈');
});
