import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import {
  addPhoto,
  cameraJpeg,
  filesOf,
  gpsTagsOf,
  openClientTab,
  photograph,
  regularClient,
} from './support/visits';

test.beforeEach(async ({ app, business }) => {
  await regularClient(business);
  await app.open(business);
  await openClientTab(app, 'Gallery');
});

test('a photo is kept with its caption, and outlasts a restart', async ({
  app,
  business,
  page,
}) => {
  await expect(app.text('No photos yet')).toBeVisible();
  await app.inspect('gallery-empty');
  await photograph(app);
  await app.field('Caption').fill('Coper');
  await app.inspect('new-photo');
  await app.tap('Close');
  await app.tap('Keep editing');
  await app.tap('Save photo');

  await app.tap(/^Photo, Coper/);
  await app.tap('Edit caption');
  await app.field('Caption').fill('Copper gloss');
  await app.tap('Save caption');
  await expect(app.text('Caption saved')).toBeVisible();
  await app.inspect('photo-viewer');

  await page.reload();
  await openClientTab(app, 'Gallery');
  const picture = app.button(/^Photo, Copper gloss/).locator('img');
  await expect(picture).toHaveJSProperty('naturalWidth', 1920);
  await expect(picture).toHaveJSProperty('naturalHeight', 2560);
  const [{ id, localPath }] = await business.rows('gallery-photos');
  expect(localPath).toBe(`photos/${business.user.id}/${id}.jpg`);
  expect(await filesOf(app)).toEqual([localPath]);
});

test('a file that is no picture is refused, and leaves nothing behind', async ({
  app,
}) => {
  await photograph(app, 'Add photo', Buffer.from('not a picture'));
  await app.tap('Save photo');
  await expect(app.text('The photo was not saved')).toBeVisible();
  await app.tap('Close');
  await app.tap('Discard');
  await expect(app.text('No photos yet')).toBeVisible();
  expect(await filesOf(app)).toEqual([]);
});

test('the viewer zooms by pinch and double tap, and swipes to the next photo', async ({
  app,
  page,
  context,
}) => {
  await addPhoto(app, 'Before');
  await addPhoto(app, 'After');
  await app.tap(/^Photo, After/);
  const width = async () =>
    Math.round((await app.role('img', 'After').boundingBox()).width);
  await expect.poll(width).toBe(390);

  const devTools = await context.newCDPSession(page);
  /** Each finger slides across the middle of the screen, from one x to another. */
  async function slide(...fingers) {
    for (let step = 0; step <= 10; step++) {
      await devTools.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: fingers.map(([from, to], id) => ({
          id,
          x: from + ((to - from) * step) / 10,
          y: 400,
        })),
      });
    }
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }

  await slide([170, 50], [220, 340]);
  await expect.poll(width).toBeGreaterThan(780);
  await slide([300, 100]);
  await expect(app.text('1 of 2')).toBeVisible();
  await page.mouse.dblclick(195, 400);
  await expect.poll(width).toBe(390);
  await slide([300, 100]);
  await expect(app.role('img', 'Before')).toBeVisible();
  await app.tap('Previous photo');
  await expect(app.text('1 of 2')).toBeVisible();
});

test('several photos are shared at once, and none says where it was taken', async ({
  app,
  page,
}) => {
  const tagged = await cameraJpeg(page);
  expect(gpsTagsOf(tagged)).toHaveLength(4);
  for (const caption of ['Front', 'Back', 'Side'])
    await addPhoto(app, caption, tagged);
  await app.inspect('gallery');
  await app.tap('Select');
  await app.role('checkbox', /Front/).click();
  await app.role('checkbox', /Side/).click();
  await app.inspect('gallery-selection');

  // A browser with no share sheet downloads the files.
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await page.evaluate(() => (navigator.canShare = () => false));
  await app.tap('Share');
  await expect.poll(() => downloads).toHaveLength(2);
  for (const download of downloads) {
    const jpeg = await readFile(await download.path());
    expect(gpsTagsOf(jpeg)).toEqual([]);
    expect(jpeg.includes('Exif')).toBe(false);
  }

  await page.evaluate(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files }) =>
      (globalThis.shared = files.map(({ name }) => name));
  });
  await app.tap('Share');
  await expect
    .poll(() => page.evaluate(() => globalThis.shared))
    .toEqual(['photo-1.jpg', 'photo-2.jpg']);
});

test('deleting asks first, and removes the file', async ({ app }) => {
  await addPhoto(app, 'Blurred');
  await app.tap('Select');
  await app.role('checkbox', /Blurred/).click();
  await app.tap('Delete');
  await expect(app.text('Delete 1 photo?')).toBeVisible();
  expect(await filesOf(app)).toHaveLength(1);
  await app.tap('Delete');
  await expect(app.text('No photos yet')).toBeVisible();
  await expect.poll(() => filesOf(app)).toEqual([]);
});

test('another device shows a placeholder, and deleting there removes the file here', async ({
  app,
  otherApp,
  business,
  page,
}) => {
  await addPhoto(app, 'Balayage');
  await expect.poll(() => business.rows('gallery-photos')).toHaveLength(1);
  await otherApp.open(business);
  await openClientTab(otherApp, 'Gallery');
  await expect(otherApp.text('photo on another device')).toBeVisible();
  await otherApp.inspect('gallery-elsewhere');
  await otherApp.tap(/Balayage/);
  await expect(otherApp.text('1 of 1')).toBeVisible();
  await expect(otherApp.button('Share')).toBeHidden();
  await otherApp.inspect('photo-viewer-elsewhere');

  await otherApp.tap('Delete photo');
  await otherApp.tap('Delete');
  await expect.poll(() => business.rows('gallery-photos')).toEqual([]);
  await page.clock.fastForward('01:05');

  await expect(app.text('No photos yet')).toBeVisible();
  await expect.poll(() => filesOf(app)).toEqual([]);
});

test('files follow a merge, and go with a client deleted while the app was shut', async ({
  app,
  business,
  page,
}) => {
  await addPhoto(app, 'Bob');
  await expect.poll(() => business.rows('gallery-photos')).toHaveLength(1);
  const [{ id, updatedAt }] = await business.rows('clients');
  const kept = await business.client('Lena Marsh');
  const writes = [
    {
      kind: 'delete',
      writeId: crypto.randomUUID(),
      table: 'clients',
      id,
      updatedAt,
      mergeInto: kept.id,
    },
  ];
  await business.call('POST', '/sync', {
    cursor: null,
    sentAt: updatedAt,
    writes,
  });

  await page.reload();
  await openClientTab(app, 'Gallery', /Lena Marsh/);
  await expect(app.button(/^Photo, Bob/).locator('img')).toBeAttached();

  await page.goto('about:blank');
  await business.remove('clients', kept.id);
  await app.open(business);
  await expect.poll(() => filesOf(app)).toEqual([]);
});

test('signing out keeps the photos', async ({ app, business }) => {
  await addPhoto(app, 'Pixie');
  await expect.poll(() => business.rows('gallery-photos')).toHaveLength(1);
  await app.tap('Back');
  await app.tab('Settings');
  await app.tap(/^Sign out/);
  await app.tap(/^Sign out/);
  await app.signIn(business);
  await openClientTab(app, 'Gallery');
  await expect(app.button(/^Photo, Pixie/).locator('img')).toBeAttached();
});
