import { remove, update } from '@/store/edits';
import { tableNames } from '@roundbrush/core/records/tables';
import { readdirSync, readFileSync } from 'node:fs';
import { setImmediate as settle } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { Hardware } from '../stand-ins/phone';
import { launch, newClient, newVisit, signedIn } from './app';

// Outside production, redux-persist logs each write that fails.
vi.spyOn(console, 'error').mockImplementation(() => {});

const relaunch = (app) => launch(app.hardware, { online: false });
const clients = (length: number, fields = {}) =>
  Array.from({ length }, () => newClient(fields));

async function offline() {
  const app = await signedIn();
  app.network.online = false;
  return app;
}

test('a save on a full disk is shown, and leaves nothing behind', async () => {
  const app = await offline();
  app.hardware.room = 2;
  await expect(app.save(clients(500))).rejects.toThrow('storage may be full');
  expect(app.hardware.notices).toEqual([
    expect.stringContaining('Could not save'),
  ]);
  expect(app.diary().rows('clients')).toEqual([]);
  app.hardware.room = Infinity;
  await app.save(newClient());
  expect((await relaunch(app)).diary().rows('clients')).toHaveLength(1);
});

test('a write that fails with no reason given is not taken for stored', async () => {
  const app = await offline();
  // So an IndexedDB transaction fails when one of its requests does.
  app.device.storage.commit = () => Promise.reject(null);
  await expect(app.save(newClient())).rejects.toThrow('Could not save');
  expect(app.diary().rows('clients')).toEqual([]);
});

test('saves made before the diary is parsed reach the right rows', async () => {
  const first = await signedIn();
  const all = clients(900);
  const visits = all.map(({ id }) => newVisit(id));
  await first.save(all, visits);
  await first.sync();

  const app = await relaunch(first);
  await app.save(update('clients', all[0].id, { phone: '1' }));
  await app.save(remove('clients', all[1].id), newClient());
  await app.sync();
  app.network.online = true;
  await app.sync();
  for (const { diary } of [await relaunch(app), await signedIn(first.login)]) {
    expect(diary().rows('clients')).toHaveLength(900);
    expect(diary().rows('appointments')).toHaveLength(899);
    expect(diary().row('clients', all[0].id).phone).toBe('1');
  }
});

test('killed at any write, a save is whole or absent, and leftovers are swept', async () => {
  const outcomes = [];
  for (let writes = 0; writes <= 5; writes++) {
    const app = await offline();
    await app.save(newClient());
    app.killAfter(writes);
    void app.save(clients(500));
    await settle();
    const count = (await relaunch(app)).diary().rows('clients').length;
    outcomes.push(`${count} in ${app.hardware.entries.size}`);
  }
  expect(outcomes).toEqual([
    ...Array(4).fill('1 in 2'),
    '501 in 4',
    '501 in 4',
  ]);
});

test("no entry comes near Android's 2 MB, with the longest notes or the largest import", async () => {
  const app = await offline();
  const preferences = `x${'💇'.repeat(4999)}`;
  await app.save(
    clients(200, { preferences, accessNotes: '髪'.repeat(10_000) }),
    clients(20_000),
  );
  const sizes = [...app.hardware.entries.values()].map((text) =>
    Buffer.byteLength(text),
  );
  expect(Math.max(...sizes)).toBeLessThan(800_000);
  const rows = (await relaunch(app)).diary().rows('clients');
  expect(rows).toHaveLength(20_200);
  expect(rows.filter((row) => row.preferences === preferences)).toHaveLength(
    200,
  );
});

test('two tabs that write at once keep both writes', async () => {
  const one = await offline();
  const client = newClient();
  await one.save(client);
  const two = await relaunch(one);
  await one.save(update('clients', client.id, { phone: '1' }));
  await two.save(update('clients', client.id, { preferences: 'Tea' }));
  expect((await relaunch(one)).diary().rows('clients')).toMatchObject([
    { phone: '1', preferences: 'Tea' },
  ]);
});

test('the cache outlasts a restart', async () => {
  const app = await offline();
  const { cache } = app.store.opened();
  cache.set('kept', { km: 3 });
  cache.set('dropped', 1);
  await settle();
  cache.set('dropped', undefined);
  await settle();
  const later = (await relaunch(app)).store.opened().cache;
  expect([later.get('kept'), later.get('dropped')]).toEqual([
    { km: 3 },
    undefined,
  ]);
});

const rewrite = (ending, change) => (hardware) => {
  const key = [...hardware.entries.keys()].find((name) =>
    name.endsWith(ending),
  );
  hardware.entries.set(key, change(hardware.entries.get(key)));
};

test.each([
  ['a read fails', (hardware) => (hardware.unreadable = true)],
  ['the head is garbled', rewrite('head', (text) => text.slice(9))],
  ['a page is cut short', rewrite('.0', (text) => text.slice(0, -9))],
  [
    'a later release wrote it',
    rewrite('head', (text) =>
      JSON.stringify({ ...JSON.parse(text), version: 999 }),
    ),
  ],
])(
  'when %s, nothing is overwritten, and a retry can succeed',
  async (_, spoil) => {
    const first = await offline();
    await first.save(newClient());
    const { hardware } = first;
    const sound = new Map(hardware.entries);
    spoil(hardware);
    const spoilt = new Map(hardware.entries);

    const app = await launch(hardware);
    expect(app.stage()).toBe('unreadable');
    expect(hardware.entries).toEqual(spoilt);

    hardware.unreadable = false;
    sound.forEach((text, key) => hardware.entries.set(key, text));
    await app.store.reopen();
    expect(app.diary().rows('clients')).toHaveLength(1);
  },
);

test('an unreadable copy can be replaced from the server', async () => {
  const first = await signedIn();
  await first.save(newClient());
  await first.sync();
  rewrite('head', () => '{')(first.hardware);
  const app = await launch(first.hardware);
  await app.store.startAfresh();
  await app.sync();
  expect(app.diary().rows('clients')).toHaveLength(1);
});

test('a tab that stayed open follows the one that replaced the copy', async () => {
  const elsewhere = await signedIn();
  const client = newClient();
  await elsewhere.save(client);
  await elsewhere.sync();
  const stayed = await signedIn(elsewhere.login);
  stayed.network.online = false;
  for (const each of clients(3)) await stayed.save(each);
  await elsewhere.save(update('clients', client.id, { phone: '1' }));
  await elsewhere.sync();

  const tab = await relaunch(stayed);
  await tab.sync();
  tab.network.online = true;
  await tab.store.startAfresh();
  await tab.sync();
  await stayed.save(newClient());
  expect(stayed.diary().row('clients', client.id).phone).toBe('1');
});

const fixtures = new URL('./versions/', import.meta.url);

test.each(readdirSync(fixtures))(
  'what an earlier release stored opens whole: %s',
  async (name) => {
    const { credentials, entries, expected } = JSON.parse(
      readFileSync(new URL(name, fixtures), 'utf8'),
    );
    const hardware = Object.assign(new Hardware(), {
      credentials,
      entries: new Map(Object.entries(entries)),
    });
    const app = await relaunch({ hardware });
    for (const table of tableNames)
      expect(app.diary().rows(table)).toMatchObject(expected.rows[table]);
    expect(app.status()).toMatchObject(expected.status);
    expect(app.store.opened().cache.get('example')).toEqual(expected.cached);
  },
);
