// No stand-in: the release web build, the real server, Valhalla and the index.
import { straightLineM } from '@roundbrush/core/places/point';
import { ensureMadeUpMap, madeUpAddresses } from '../../dev/map/index';
import { buildWeb, webDir } from '../../scripts/builds';
import { startServer } from '../support/server';
import { test as base, expect } from './support/fixtures';
import { part } from './support/round';
import { completeSetup, signUp } from './support/set-up';

const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      await buildWeb();
      const server = await startServer({
        WEB_DIR: webDir,
        FALLBACK_MAP_DIR: await ensureMadeUpMap(),
      });
      await provide(server);
      await server.close();
    },
    // The first run builds the app and the map.
    { timeout: 900_000 },
  ],
});

async function bookNewClient(app, name: string, address: string, time: string) {
  await app.tap('New appointment');
  await app.field('Name or phone number').fill(name);
  await app.tap(/^New client/);
  await app.field('Address').fill(address);
  await app.tap(address);
  await app.tap('Save client');
  await app.role('checkbox', 'Cut').check();
  await app.role('radio', time).click();
  await app.tap('Book');
  await expect(part(app, 'visit').last()).toContainText(name);
}

test('from sign-up to road distances, which a second browser finds after a restart', async ({
  app,
  otherApp,
  server,
}) => {
  const houses = madeUpAddresses();
  const [home, ada, tom] = ['Tresswick', 'Plaitminster', 'Combersham'].map(
    (village) => houses.find(({ label }) => label.endsWith(village)),
  );
  const login = await signUp(app, server.url);
  await completeSetup(app, home.label);
  await app.tab('Services');
  await app.tap('New service');
  await app.field('Name').fill('Cut');
  await app.field('Duration').fill('45');
  await app.field('Price').fill('35');
  await app.tap('Save service');
  await app.tab('Planning');
  await bookNewClient(app, 'Ada Whitlock', ada.label, '10:00');
  await bookNewClient(app, 'Tom Okafor', tom.label, '12:00');

  const byRoad = /^\d+\.\d km · \d+ min · leave by/;
  await expect(part(app, 'leg')).toHaveText([byRoad, byRoad]);
  await expect(part(app, 'way-home')).not.toContainText('≈');
  const legs = await part(app, 'leg').allTextContents();
  [straightLineM(home, ada), straightLineM(ada, tom)].forEach((metres, leg) => {
    const detour = (parseFloat(legs[leg]) * 1000) / metres;
    expect(detour).toBeGreaterThan(1.01);
    expect(detour).toBeLessThan(2);
  });
  const total = await part(app, 'total').textContent();

  await app.tab('Settings');
  await expect(app.text('Up to date')).toBeVisible();
  await app.tap(/^Reminders/);
  await expect(app.text('only while Roundbrush is open')).toBeVisible();
  await app.role('switch').click();
  await app.inspect('reminders-browser');

  await server.restart();
  await otherApp.page.goto(server.url);
  await otherApp.signIn(login);
  await expect(part(otherApp, 'visit')).toHaveText([
    /Ada Whitlock/,
    /Tom Okafor/,
  ]);
  await expect(part(otherApp, 'leg')).toHaveText(legs);
  await expect(part(otherApp, 'total')).toHaveText(total);
});
