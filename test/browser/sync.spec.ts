import { readFile } from 'node:fs/promises';
import { driveApp } from './support/app';
import { at, expect, test } from './support/fixtures';
import { draftService, poll } from './support/sync';

async function changeCut(app, label: string, value: string) {
  await app.tab('Services');
  await app.tap(/^Cut 30/);
  await app.field(label).fill(value);
  await app.tap('Save service');
}

test('two tabs save at once, lose nothing, and sign out together', async ({
  app,
  business,
  context,
  page,
}) => {
  await app.open(business);
  const tab = await driveApp(await context.newPage());
  await tab.open(business);
  await context.setOffline(true);
  await draftService(app, 'Braids');
  await draftService(tab, 'Toner');
  await Promise.all([app.tap('Save service'), tab.tap('Save service')]);

  for (const each of [app, tab])
    await expect(each.button(/^(Braids|Toner) .*£20/)).toHaveCount(2);
  await app.tab('Planning');
  await expect(app.text('Offline · 2 changes waiting')).toBeVisible();
  await app.inspect('sync-banner');
  await app.tap('Details');
  await expect(app.text('safe on this phone')).toBeVisible();
  await expect(app.text(/^New service (Braids|Toner)$/)).toHaveCount(2);
  await app.inspect('sync-offline');
  await app.tap('Sync now');
  await expect(app.text('Could not reach the server')).toBeVisible();

  await context.setOffline(false);
  await expect(app.text('Up to date')).toBeVisible();
  await poll(business, 'services', 'name').toEqual(['Braids', 'Toner']);
  await page.clock.fastForward('00:10');
  await app.inspect('sync-done');

  await tab.tab('Settings');
  await tab.tap('Sign out');
  await tab.tap('Sign out');
  await expect(app.button('Sign in')).toBeVisible();
  expect(tab.complaints).toEqual([]);
});

test('a 401 leads to Sign-in, and the change waits', async ({
  app,
  business,
  server,
}) => {
  await business.service('Cut', 30, 3000);
  await app.open(business);
  await draftService(app, 'Braids');
  server.switches.unauthorized = true;
  await app.tap('Save service');
  await expect(app.field('E-mail')).toHaveValue(business.email);

  server.switches.unauthorized = false;
  await app.signIn(business);
  await poll(business, 'services', 'name').toEqual(['Braids', 'Cut']);
});

test('a question that is open at a 401 does not stay over Sign-in', async ({
  app,
  business,
  server,
  page,
}) => {
  await business.service('Cut', 30, 3000);
  await app.open(business);
  await app.tab('Services');
  await app.tap(/^Cut 30/);
  await app.tap('Delete service');
  await expect(app.text('Delete Cut?')).toBeVisible();
  server.switches.unauthorized = true;
  await page.clock.fastForward('01:00');
  await expect(app.button('Sign in')).toBeVisible();
  await expect(app.text('Delete Cut?')).toBeHidden();
});

test('a conflict keeps the newer change, with a toast', async ({
  app,
  business,
  server,
}) => {
  await business.service('Cut', 30, 3000);
  await app.open(business);
  server.switches.conflict = true;
  await changeCut(app, 'Price', '35');
  await expect(
    app.text('The service Cut was also changed on another device'),
  ).toBeVisible();
  await expect(app.button('Cut 30 min £30.00')).toBeVisible();
});

test('a refused change is kept in plain words until it is discarded', async ({
  app,
  business,
  context,
  page,
}) => {
  const ada = await business.client('Ada Featherstonehaugh-Whitlock');
  await business.visit(ada, at('10:00'), [
    await business.service('Cut', 30, 3000),
  ]);
  await app.open(business);
  await app.tap(/Ada Feather/);
  await context.setOffline(true);
  await app.tap('Record payment');
  await app.tap('Save payment');
  await business.remove('clients', ada.id);
  await context.setOffline(false);
  await expect(app.text(/payment for Ada .* needs attention/)).toBeVisible();
  await expect(page.getByTestId('sync-banner')).toContainText('attention');

  await page.reload();
  await app.tap('Review');
  await expect(page.getByTestId('refused-change')).toContainText(
    /New payment for Ada.*was deleted.*£30\.00/,
  );
  await expect(app.button('Send again')).toBeHidden();
  await app.inspect('sync-refused');
  await app.tap('Discard');
  await app.tap('Discard change');
  await expect(app.text('Up to date')).toBeVisible();
});

test('a refused change can be mended', async ({ app, business, page }) => {
  await business.service('Cut', 30, 3000);
  // Stands for a server whose rules are stricter than this release's.
  await page.route('**/api/sync', (route) =>
    route.continue({
      postData: route.request().postData().replace('Odd cut', 'x'.repeat(61)),
    }),
  );
  await app.open(business);
  await changeCut(app, 'Name', 'Odd cut');
  await app.tab('Planning');
  await app.tap('Review');
  await app.tap('Mend');
  await app.field('Name').fill('');
  await app.tap('Send again');
  await expect(app.text('Enter a name')).toBeVisible();
  await app.inspect('sync-mend');
  await app.field('Name').fill('Dry cut');
  await app.tap('Send again');
  await expect(app.text('Up to date')).toBeVisible();
  await poll(business, 'services', 'name').toEqual(['Dry cut']);
});

test('Export my data gives every table as JSON', async ({
  app,
  business,
  page,
}) => {
  const ada = await business.client('Ada Whitlock');
  await app.open(business);
  await app.tab('Clients');
  await expect(app.button(/Ada Whitlock/)).toBeVisible();
  await app.tab('Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.tap(/^Export my data/),
  ]);
  const { user, tables } = JSON.parse(
    await readFile(await download.path(), 'utf8'),
  );
  expect(user).toEqual(business.user);
  expect(tables.clients).toEqual([ada]);
  expect(Object.keys(tables)).toHaveLength(10);
});
