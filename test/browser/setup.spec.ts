import { newAccount } from '../support/account';
import { expect, places, test } from './support/fixtures';

test('Setup takes the business, its home base and its hours', async ({
  app,
  server,
}) => {
  const account = await newAccount(server.url);
  await app.open(account);
  await app.tap('Continue');
  await expect(app.text('Enter your business name')).toBeVisible();
  await app.field('Business name').fill('Coiffure Zoé');
  await app.inspect('setup-business');
  await app.tap('Country: United Kingdom');
  await app.inspect('setup-country');
  await app.field('Search').fill('switz');
  await app.tap('Switzerland');
  await app.tap('Continue');

  await expect(app.text('The map covers Ashwick')).toBeVisible();
  await app.field('Home base address').fill('12 mil');
  await expect(app.button(places.millAshwick.label)).toBeVisible();
  await app.inspect('setup-home');
  await app.tap(places.millDunmere.label);
  await app.tap('Buffer between visits: less');
  await app.tap('Continue');

  await app.role('switch', 'Monday').click();
  await app.inspect('setup-hours');
  await app.tap('Finish setup');

  await expect
    .poll(() => account.rows('business-profiles'))
    .toMatchObject([
      {
        name: 'Coiffure Zoé',
        country: 'CH',
        timeZone: 'Europe/Zurich',
        currency: 'CHF',
        baseLat: places.millDunmere.lat,
        bufferMin: 10,
      },
    ]);
  const hours = await account.rows('working-hours');
  expect(hours.map(({ weekday }) => weekday).sort()).toEqual([2, 3, 4, 5, 6]);
});

test('an unknown home base does not stop Setup, and is set by hand later', async ({
  app,
  server,
}) => {
  const account = await newAccount(server.url);
  await app.open(account);
  await app.field('Business name').fill('Hair by Robin');
  await app.tap('Continue');
  await app.field('Home base address').fill('The Old Lighthouse');
  await app.tap('Continue');
  await expect(app.text('Address not found')).toBeVisible();
  await app.tap('Continue');
  await app.tap('Finish setup');

  await app.tab('Settings');
  await app.tap(/^Home base and buffer Fix address/);
  await app.tap('Fix address');
  await app.field('Coordinates or map link').fill('https://maps.example/short');
  await expect(app.text('This link holds no coordinates')).toBeVisible();
  await app.inspect('home-base-fix');
  await app.field('Coordinates or map link').fill('52.01, -20.02');
  await app.tap('Save');
  await expect
    .poll(() => account.rows('business-profiles'))
    .toMatchObject([
      {
        baseAddress: 'The Old Lighthouse',
        baseLat: 52.01,
        baseLng: -20.02,
        baseStatus: 'manual',
      },
    ]);
});

test('equal matches are a choice, and "I am here now" sets the place', async ({
  app,
  business,
  context,
}) => {
  await app.open(business);
  await app.tab('Settings');
  await app.tap(/^Home base/);
  await app.field('Home base address').fill('12 Mill Road');
  await app.field('Home base address').blur();
  await expect(app.text('Several places match')).toBeVisible();
  await app.tap(places.millDunmere.label);
  await expect(app.text('Found on the map')).toBeVisible();

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 52.2, longitude: -20.1 });
  await app.field('Home base address').fill('The houseboat');
  await app.tap('I am here now');
  await expect(app.text('Set by hand: 52.20000, -20.10000')).toBeVisible();
});
