import { create, remove, update } from '@/store/edits';
import { limits } from '@roundbrush/core/limits';
import { DAY_MS } from '@roundbrush/core/time/calendar';
import { randomUUID } from 'node:crypto';
import { afterEach, expect, test, vi } from 'vitest';
import {
  backUp,
  launch,
  newClient,
  newProfile,
  newVisit,
  pullOnly,
  signedIn,
} from './app';

afterEach(() => void vi.useRealTimers());

/** Two phones that know one client, and have lost their signal. */
async function twoPhones(clockErrorMs = 0) {
  const one = await signedIn();
  one.hardware.clockErrorMs = clockErrorMs;
  const client = newClient();
  await one.save(client);
  await one.sync();
  const two = await signedIn(one.login);
  one.network.online = two.network.online = false;
  async function reconnect(...phones) {
    for (const phone of [...phones, phones[0]]) {
      await phone.sync();
      phone.network.online = true;
      await phone.sync();
    }
  }
  const edit = (phone, fields) =>
    phone.save(update('clients', client.id, fields));
  return { one, two, client, edit, reconnect };
}

test('changes to different fields merge, with no toast', async () => {
  const { one, two, edit, reconnect } = await twoPhones();
  await edit(one, { phone: '1' });
  await edit(two, { tags: ['Allergy: PPD'] });
  await reconnect(one, two);
  expect(one.diary().rows('clients')).toMatchObject([
    { phone: '1', tags: ['Allergy: PPD'] },
  ]);
  expect([...one.hardware.notices, ...two.hardware.notices]).toEqual([]);
});

const clockCases = [0, 300, -300].flatMap((days) =>
  [false, true].flatMap((corrected) =>
    ['one', 'two'].map((newer) => ({ days, corrected, newer })),
  ),
);

test.each(clockCases)(
  'the newer edit, by $newer, wins with a toast (clock off by $days days, corrected: $corrected)',
  async ({ days, corrected, newer }) => {
    const { one, two, edit, reconnect } = await twoPhones(days * DAY_MS);
    for (const name of newer === 'one' ? ['two', 'one'] : ['one', 'two']) {
      vi.setSystemTime(Date.now() + 600_000);
      await edit({ one, two }[name], { phone: name });
    }
    if (corrected) one.hardware.clockErrorMs = 0;
    await reconnect(two, one);
    for (const phone of [one, two])
      expect(phone.diary().rows('clients')).toMatchObject([{ phone: newer }]);
    expect(one.hardware.notices).toEqual([
      expect.stringMatching(
        newer === 'one'
          ? /Ada Whitlock.*Your change was kept/
          : /Ada Whitlock.*newer change/,
      ),
    ]);
  },
);

test('a refused write is set aside, the rest go on, and a leg raises no fuss', async () => {
  const { one, two, client, reconnect } = await twoPhones();
  const visit = newVisit(client.id);
  const leg = {
    date: '2030-01-07',
    fromRef: 'home',
    distanceM: 1,
    durationS: 1,
    computedAt: visit.fields.start,
  };
  await one.save(remove('clients', client.id));
  await two.save(
    visit,
    create('travel-legs', { ...leg, toAppointmentId: visit.id }, randomUUID()),
  );
  await two.save(newClient({ firstName: 'Bea' }));
  expect(two.status().waiting).toBe(2);
  await reconnect(one, two);

  expect(one.diary().rows('clients')).toMatchObject([{ firstName: 'Bea' }]);
  expect(two.diary().rows('appointments')).toEqual([]);
  expect(two.status()).toMatchObject({
    waiting: 0,
    refusals: [{ write: { record: 'visit for Ada Whitlock' } }],
  });
  await two.store.opened().refusals.discard(two.status().refusals[0]);
  expect(two.status().refused).toBe(0);
});

test('an offer that is still waiting outlasts a second restore', async () => {
  const { one, two, edit, reconnect } = await twoPhones();
  const restore = await backUp();
  await edit(one, { phone: '1' });
  await reconnect(one);
  await restore();
  vi.setSystemTime(Date.now() + 600_000);
  await edit(two, { preferences: 'Tea' });
  await reconnect(two);

  const restoreAgain = await backUp();
  await two.save(newProfile());
  await two.sync();
  await pullOnly(one);
  await restoreAgain();
  await (await launch(one.hardware)).sync();
  expect((await signedIn(one.login)).diary().rows('clients')).toMatchObject([
    { phone: '1', preferences: 'Tea' },
  ]);
});

test('a large import goes in batches within the limits, one at a time, with progress', async () => {
  const app = await signedIn();
  const progress = new Set();
  app.store.state.subscribe(() => progress.add(app.status().sent));
  await app.save(
    Array.from({ length: 1200 }, (_, index) =>
      newClient(index < 1000 ? {} : { preferences: 'é'.repeat(9000) }),
    ),
  );
  await Promise.all([app.sync(), app.sync()]);

  const bodies = app.network.calls
    .filter(({ path }) => path === '/sync')
    .map(({ body }) => body);
  const bytes = bodies.map((body) => Buffer.byteLength(JSON.stringify(body)));
  expect(Math.max(...bytes)).toBeLessThanOrEqual(limits.requestBytes);
  expect(bodies.flatMap(({ writes }) => writes)).toHaveLength(1200);
  expect([...progress].slice(0, 3)).toEqual([0, 500, 1000]);
  expect(app.network.mostInFlight).toBe(1);
  expect(app.status()).toMatchObject({ waiting: 0, refused: 0 });
});

test('a new phone is ready on the essentials, and never passes through Setup', async () => {
  const old = await signedIn();
  expect(old.stage()).toBe('setup');
  const client = newClient();
  await old.save(
    newProfile(),
    client,
    newVisit(client.id, Date.now()),
    newVisit(client.id, 0),
  );
  await old.sync();

  const app = await launch();
  const seen = new Set();
  app.store.state.subscribe(() => {
    const visits = app.store.opened()?.diary.rows('appointments').length ?? 0;
    seen.add(`${app.stage()} ${visits}`);
  });
  await app.signIn(old.login);
  await app.sync();
  expect([...seen]).toEqual([
    'signed-out 0',
    'first-sync 0',
    'first-sync 1',
    'ready 1',
    'ready 2',
  ]);
  expect(app.status().complete).toBe(true);
});

test('a first pull that is cut short goes on where it stopped, with what was saved meanwhile', async () => {
  const old = await signedIn();
  const preferences = 'x'.repeat(6000);
  await old.save(
    newProfile(),
    Array.from({ length: 1000 }, () => newClient({ preferences })),
  );
  await old.sync();

  const cut = await launch(undefined, { online: ({ body }) => !body?.cursor });
  await cut.signIn(old.login);
  await cut.sync();
  await cut.save(newClient());
  expect(cut.status()).toMatchObject({ complete: false, waiting: 1 });
  expect(cut.diary().rows('clients').length).toBeGreaterThan(1);

  const app = await launch(cut.hardware);
  await app.sync();
  await old.sync();
  expect(app.network.calls[0].body.cursor).not.toBeNull();
  expect(app.status()).toMatchObject({ complete: true, waiting: 0 });
  for (const { diary } of [app, old])
    expect(diary().rows('clients')).toHaveLength(1001);
});

test('failed tries back off up to a minute', async () => {
  const app = await signedIn();
  app.fireTimers();
  await app.sync();
  app.network.online = false;
  for (const seconds of [1, 2, 4, 8, 16, 32, 60, 60]) {
    await app.sync();
    const [delay, ...others] = app.timerDelays();
    expect(others).toEqual([]);
    expect(delay).toBeGreaterThanOrEqual(seconds * 500);
    expect(delay).toBeLessThanOrEqual(seconds * 1000);
  }
  expect(app.status().online).toBe(false);
});

test.each(['setConnected', 'setInView', 'fireTimers'])(
  'sync starts by itself on %s',
  async (event) => {
    const one = await signedIn();
    const two = await signedIn(one.login);
    await one.save(newClient());
    await one.sync();
    two[event](true);
    await expect
      .poll(() => two.diary().rows('clients'), { timeout: 30_000 })
      .toHaveLength(1);
  },
);
