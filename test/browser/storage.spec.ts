import { randomUUID } from 'node:crypto';
import { upload } from '../../dev/demo/upload';
import { expect, test } from './support/fixtures';
import { draftService, poll } from './support/sync';

test('a first sync that fails offers a retry, and not Setup', async ({
  app,
  business,
  page,
}) => {
  await page.route('**/api/sync/essentials', (route) => route.abort());
  await page.goto(business.url);
  await app.signIn(business);
  await expect(app.text('Your diary is not here yet')).toBeVisible();
  await app.tap('Try again');
  await app.inspect('first-sync');
  await page.unrouteAll();
  await page.clock.fastForward('01:00');
  await expect(app.role('tab', 'Planning')).toBeVisible();
});

test('an unreadable copy is replaced only when asked', async ({
  app,
  business,
  page,
}) => {
  await business.service('Cut', 30, 3000);
  await app.open(business);
  await page.goto(`${business.url}/api/health`);
  await page.evaluate(async (headKey) => {
    const opening = indexedDB.open('roundbrush');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const change = opening.result.transaction('diaries', 'readwrite');
    change.objectStore('diaries').put('garbled', headKey);
    await new Promise((resolve) => (change.oncomplete = resolve));
  }, `diary/${business.user.id}/head`);

  await page.goto(business.url);
  await app.tap('Try again');
  await expect(app.text('Your diary could not be opened')).toBeVisible();
  await app.inspect('unreadable');
  await app.tap('Fetch from the server');
  await app.tap('Replace the copy');
  await app.tab('Services');
  await expect(app.button(/^Cut 30/)).toBeVisible();
});

test('a first pull shows its progress, takes saves, and goes on after a reload', async ({
  app,
  business,
  page,
}) => {
  // Long notes make a pull of several pages out of few rows.
  const clients = Array.from({ length: 2500 }, (_, index) => ({
    table: 'clients',
    id: randomUUID(),
    fields: {
      firstName: 'Sam',
      lastName: `No${index}`,
      preferences: 'x'.repeat(1500),
    },
  }));
  await upload(business.call, clients);
  await business.client('Ada Abbott');
  await page.route('**/api/sync', async (route) => {
    if (!route.request().postDataJSON().cursor) await route.continue();
  });
  await app.open(business);
  await expect(app.text('Fetching your diary')).toBeVisible();
  await app.inspect('sync-fetching-banner');
  await app.tap('Details');
  await expect(app.text(/\d records so far/)).toBeVisible();
  await app.inspect('sync-fetching');
  await app.tap('Back');
  await draftService(app, 'Braids');
  await app.tap('Save service');
  await expect(app.button(/^Braids/)).toBeVisible();

  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto(business.url);
  await poll(business, 'services', 'name').toEqual(['Braids']);
  await app.tab('Clients');
  await app.field(/^Search/).fill('Abbott');
  await expect(app.button(/Ada Abbott/)).toBeVisible();
});

test('a save on a full disk says so, and keeps the form for another try', async ({
  app,
  business,
  page,
}) => {
  await app.open(business);
  await draftService(app, 'Braids');
  // Makes each write fail inside its transaction: a key cannot be added twice.
  await page.evaluate(() => {
    const { prototype } = IDBObjectStore;
    const { put } = prototype;
    prototype.put = function (text, key) {
      put.call(this, text, key);
      return this.add(text, key);
    };
    globalThis.freeSpace = () => void (prototype.put = put);
  });
  await app.tap('Save service');
  await expect(app.text('Its storage may be full')).toBeVisible();
  await app.inspect('storage-full');
  expect(await business.rows('services')).toEqual([]);

  await page.evaluate(() => globalThis.freeSpace());
  await app.tap('Save service');
  await poll(business, 'services', 'name').toEqual(['Braids']);
});

test('the app works over plain HTTP away from localhost', async ({
  app,
  business,
  page,
}) => {
  // The name is never looked up: each request goes to the test's own server.
  const url = 'http://roundbrush.test';
  await page.route(`${url}/**`, async (route) => {
    const own = route.request().url().replace(url, business.url);
    await route.fulfill({ response: await route.fetch({ url: own }) });
  });
  await page.goto(url);
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  await app.signIn(business);
  await draftService(app, 'Braids');
  await app.tap('Save service');
  await poll(business, 'services', 'name').toEqual(['Braids']);

  await page.route(`${url}/api/**`, (route) => route.abort());
  await page.reload();
  await app.tab('Services');
  await expect(app.button(/^Braids/)).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
