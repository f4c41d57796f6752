import { once } from 'node:events';
import { appendFile, cp } from 'node:fs/promises';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { writeServiceWorker } from '../../scripts/service-worker';
import { startStandIn } from '../stand-ins/server';
import { bookingForm } from './support/booking';
import { testWebDir } from './support/build';
import { expect, places, test } from './support/fixtures';

test.use({ serviceWorkers: 'allow' });

const workerInstalled = (page) =>
  expect
    .poll(() =>
      page.evaluate(() => navigator.serviceWorker.controller !== null),
    )
    .toBe(true);

/** An address for the server that can stop, with the server's data kept. */
async function stoppableAddress(url: string) {
  const sockets = new Set<Socket>();
  const relay = createServer((socket) => {
    sockets.add(socket);
    pipeline(
      socket,
      connect(Number(new URL(url).port), '127.0.0.1'),
      socket,
      () => {},
    );
  }).unref();
  const listen = (port: number) =>
    once(relay.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = relay.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    start: () => listen(port),
    stop() {
      relay.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}

async function expectWholeDay(app) {
  await app.tab('Clients');
  await app.tap(/Noor Haddad/);
  await app.tab('History');
  await expect(app.button(/Cut.*Done|Done.*Cut/)).toBeVisible();
  await app.tab('Payments');
  await expect(app.page.getByTestId('balance')).toContainText(
    /Balance due\s*£15\.00/,
  );
  await app.tab('Technical notes');
  await expect(app.page.getByTestId('technical-note')).toContainText('6.1');
}

test('a whole day offline survives a reload and a 401, and reaches a second phone', async ({
  app,
  otherApp,
  business,
  server,
  page,
}) => {
  const form = bookingForm(app, business);
  await business.service('Cut', 30, 4000);
  const address = await stoppableAddress(server.url);
  await app.open({ ...business, url: address.url });
  await workerInstalled(page);
  address.stop();

  await app.tab('Clients');
  await app.tap('New client');
  await app.field('First name').fill('Noor');
  await app.field('Last name').fill('Haddad');
  await app.field('Address').fill(places.weir.label);
  await app.tap('Save client');
  await app.tap(/^Book/);
  await form.service('Cut').click();
  await form.chip('10:00').click();
  await app.tap('Book');
  await app.tap(/10:00.*Noor Haddad/);
  await app.tap('Mark done');
  await app.tap('Record payment');
  await app.field('Amount').fill('25');
  await app.tap('Save payment');
  await app.tap('Add technical note');
  await app.field('Shade').fill('6.1');
  await app.tap('Save note');
  await expect(page.getByTestId('technical-note')).toContainText('6.1');

  await page.reload();
  await expect(app.text('Offline · 5 changes waiting')).toBeVisible();
  await expectWholeDay(app);

  server.switches.unauthorized = true;
  await address.start();
  await page.clock.fastForward('01:00');
  await expect(app.button('Sign in')).toBeVisible();
  server.switches.unauthorized = false;
  expect(await business.rows('clients')).toEqual([]);
  await app.signIn(business);
  await expect
    .poll(() => business.rows('clients'))
    .toMatchObject([{ lat: places.weir.lat }]);

  await otherApp.open(business);
  await expectWholeDay(otherApp);
});

test('the page picks up a new version', async ({ app, page }, testInfo) => {
  const webDir = testInfo.outputPath('web');
  await cp(testWebDir, webDir, { recursive: true });
  const server = await startStandIn({ webDir });
  await page.goto(server.url);
  await workerInstalled(page);

  await appendFile(join(webDir, 'index.html'), '<meta name="second-version">');
  await writeServiceWorker(webDir);
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await expect(app.text('A new version of Roundbrush is ready')).toBeVisible();
  await app.tap('Reload');
  await expect(page.locator('meta[name="second-version"]')).toBeAttached();
  await server.close();
});
