import { expect, places, test } from '../support/fixtures';

test('11. Geocoding failure', async ({ app, business }) => {
  await app.open(business);
  await app.tab('Clients');
  await app.inspect('clients-empty');
  await app.tap('Add a client');
  await app.field('First name').fill('Ada');
  await app.field('Last name').fill('Whitlock');
  await app.field('Address').fill('99 Nowhere Rise');
  await app.tap('Save client');

  await expect(app.role('heading', 'Ada Whitlock')).toBeVisible();
  await expect(app.button('Fix address')).toBeVisible();
  await app.inspect('client-fix-address');
  await expect
    .poll(() => business.rows('clients'))
    .toMatchObject([{ address: '99 Nowhere Rise', lat: null }]);

  await app.tap('Back');
  await app.tap(/^Ada Whitlock.*Fix address$/);
  await app.tap('Fix address');
  await app.field('Address').fill('27 weir');
  await app.tap(/^27 Weir Lane/);
  await app.tap('Save address');
  await expect(app.text('Fix address')).toHaveCount(0);
  await expect
    .poll(() => business.rows('clients'))
    .toMatchObject([{ lat: places.weir.lat }]);
});
