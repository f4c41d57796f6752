import { standInMap } from '../stand-ins/geography';
import { at, expect, places, test } from './support/fixtures';
import { part } from './support/round';

const storedPlaces = async (business) =>
  Object.fromEntries(
    (await business.rows('clients')).map((client) => [
      client.firstName,
      [client.address, client.addressStatus, client.lat],
    ]),
  );

test('an address typed with no signal is located once there is one', async ({
  app,
  business,
  context,
}) => {
  await app.open(business);
  await app.tab('Clients');
  await app.tap('Add a client');
  await context.setOffline(true);
  await app.field('First name').fill('Ada');
  await app.field('Last name').fill('Whitlock');
  await app.field('Address').fill('27 weir lane');
  await app.tap('Save client');
  await expect(app.role('heading', 'Ada Whitlock')).toBeVisible();
  await app.inspect('address-pending');

  await context.setOffline(false);
  await expect
    .poll(() => storedPlaces(business))
    .toEqual({ Ada: ['27 weir lane', 'house', places.weir.lat] });
});

test('a pending visit gets its drive, and equal matches wait for a choice', async ({
  app,
  business,
}) => {
  const cut = await business.service('Cut', 30, 3000);
  const ada = await business.client('Ada Whitlock', null, {
    address: '27 Weir Lane',
  });
  await business.client('Bea Norris', null, { address: '12 Mill Road' });
  await business.visit(ada, at('10:00'), [cut]);
  await app.open(business);
  await expect(part(app, 'leg')).toContainText('5.0 km · 10 min');

  await app.tab('Clients');
  await app.tap(/^Bea Norris.*Fix address$/);
  await app.tap('Fix address');
  await expect(app.button(/^12 Mill Road/)).toHaveCount(2);
  await app.inspect('address-choice');
  await app.tap(/^12 Mill Road.*Dunmere/);
  await app.tap('Save address');
  await expect
    .poll(() => storedPlaces(business))
    .toMatchObject({
      Bea: [places.millDunmere.label, 'house', places.millDunmere.lat],
    });
});

test('a new map moves every address that was not set by hand', async ({
  app,
  business,
  server,
}) => {
  const { kiln, weir } = places;
  await business.client('Ada Whitlock', weir);
  await business.client('Bea Norris', weir, { addressStatus: 'manual' });
  await app.open(business);

  Object.assign(server.services.geography, {
    map: async () => ({ ...standInMap, id: 'resurveyed' }),
    geocode: async () => ({ match: kiln, candidates: [kiln] }),
  });
  await app.page.clock.fastForward('05:00');
  await expect
    .poll(() => business.rows('business-profiles'))
    .toMatchObject([{ mapId: 'resurveyed', baseLat: kiln.lat }]);
  expect(await storedPlaces(business)).toEqual({
    Ada: [weir.label, 'house', kiln.lat],
    Bea: [weir.label, 'manual', weir.lat],
  });
});
