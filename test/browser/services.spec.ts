import { at, expect, test } from './support/fixtures';

test('a common service needs only its price', async ({ app, business }) => {
  await app.open(business);
  await app.tab('Services');
  await expect(app.text('Add your first service')).toBeVisible();
  await app.inspect('services-empty');

  await app.tap('Highlights');
  await app.field('Price').fill('1,200');
  await app.tap('Save service');
  await expect(app.text('Is that 1200?')).toBeVisible();
  await app.inspect('service-editor');

  await app.field('Price').fill('£72,50');
  await app.button('Save service').dblclick();
  await expect(app.button('Highlights 2 h £72.50')).toBeVisible();
  await expect
    .poll(() => business.rows('services'))
    .toMatchObject([
      { name: 'Highlights', durationMin: 120, priceCents: 7250 },
    ]);
});

test('a used service is deactivated, and an unused one deleted', async ({
  app,
  business,
}) => {
  const cut = await business.service('Cut', 30, 3000);
  await business.service('Perm', 120, 6000);
  await business.visit(await business.client('Ada Whitlock'), at('10:00'), [
    cut,
  ]);
  await app.open(business);
  await app.tab('Services');

  for (const [name, verb] of [
    [/^Cut 30/, 'Deactivate'],
    [/^Perm 2/, 'Delete'],
  ]) {
    await app.tap(name);
    await app.tap('Delete service');
    await app.inspect('service-delete');
    await app.tap(verb);
  }

  await expect(app.role('heading', 'Inactive')).toBeVisible();
  await app.inspect('services');
  await expect
    .poll(() => business.rows('services'))
    .toMatchObject([{ name: 'Cut', active: false }]);
  expect(await business.rows('appointments')).toMatchObject([
    { services: [{ nameSnapshot: 'Cut', priceCents: 3000 }] },
  ]);
});

test("the browser's Back button asks before it discards input", async ({
  app,
  business,
}) => {
  await app.open(business);
  await app.tab('Services');
  await app.tap('New service');
  await app.field('Name').fill('Toner');
  await app.page.goBack();
  await app.tap('Keep editing');
  await expect(app.field('Name')).toHaveValue('Toner');
  await app.tap('Close');
  await app.tap('Discard');
  await expect(app.text('Add your first service')).toBeVisible();
});
