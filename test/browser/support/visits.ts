import piexif from 'piexifjs';
import { at, expect, places } from './fixtures';

/** A regular client, and ways to add her records. A cut costs £40.00. */
export async function regularClient(business, fields = {}) {
  const cut = await business.service('Cut', 30, 4000);
  const client = await business.client('Hélène Marsh', places.weir, {
    phone: '+447700900123',
    tags: ['Fine', 'Allergy: latex'],
    ...fields,
  });
  const put = (table, row) =>
    business.put(table, { clientId: client.id, ...row });
  return {
    client,
    cut,
    visit: (start = at('10:00'), more = {}) =>
      business.visit(client, start, [cut], more),
    payment: (amountCents, more = {}) =>
      put('payments', {
        amountCents,
        method: 'cash',
        paidOn: '2027-01-05',
        ...more,
      }),
    note: (date, more = {}) =>
      put('technical-notes', { date, text: '', ...more }),
  };
}

export async function openClientTab(app, tab: string, name = /Hélène Marsh/) {
  await app.tab('Clients');
  await app.tap(name);
  await app.tab(tab);
}

/** What has this test id on the screen in front. */
export const shown = (app, testId: string) =>
  app.page.getByTestId(testId).filter({ visible: true });

/** A JPEG as a phone held upright saves it: on its side, and tagged with GPS. */
export async function cameraJpeg(page, hue = 25) {
  const plain = await page.evaluate((hue) => {
    const canvas = document.createElement('canvas');
    Object.assign(canvas, { width: 3200, height: 2400 });
    const pen = canvas.getContext('2d');
    for (let ring = 30; ring > 0; ring--) {
      pen.fillStyle = `hsl(${hue} 50% ${25 + (ring % 5) * 9}%)`;
      pen.beginPath();
      pen.ellipse(900, 1200, ring * 130, ring * 70, 0, 0, 7);
      pen.fill();
    }
    return canvas.toDataURL('image/jpeg', 0.5);
  }, hue);
  const { GPSIFD, GPSHelper, ImageIFD } = piexif;
  const tags = piexif.dump({
    '0th': { [ImageIFD.Orientation]: 6 },
    GPS: {
      [GPSIFD.GPSLatitudeRef]: 'N',
      [GPSIFD.GPSLatitude]: GPSHelper.degToDmsRational(52.04),
      [GPSIFD.GPSLongitudeRef]: 'W',
      [GPSIFD.GPSLongitude]: GPSHelper.degToDmsRational(20),
    },
  });
  return Buffer.from(piexif.insert(tags, plain).split(',')[1], 'base64');
}

export const gpsTagsOf = (jpeg: Buffer) =>
  Object.keys(piexif.load(jpeg.toString('latin1')).GPS);

/** Taps a button that opens the camera, which in a browser is a file chooser. */
export async function photograph(app, button = 'Add photo', jpeg?: Buffer) {
  const buffer = jpeg ?? (await cameraJpeg(app.page));
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap(button);
  await (
    await chooser
  ).setFiles({ name: 'shot.jpg', mimeType: 'image/jpeg', buffer });
}

/** The paths of the photo files in this browser. */
export const filesOf = ({ page }) =>
  page.evaluate(async () => {
    const result = (request) =>
      new Promise(
        (resolve) => (request.onsuccess = () => resolve(request.result)),
      );
    const database = await result(indexedDB.open('roundbrush-photos'));
    return result(
      database.transaction('files').objectStore('files').getAllKeys(),
    );
  });

export async function addPhoto(app, caption, jpeg?) {
  await photograph(
    app,
    'Add photo',
    jpeg ?? (await cameraJpeg(app.page, caption.length * 7)),
  );
  await app.field('Caption').fill(caption);
  await app.tap('Save photo');
  await expect(app.button(new RegExp(`^Photo, ${caption}`))).toBeVisible();
}
