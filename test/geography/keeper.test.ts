// The address keeper on the real store, against the stand-in server.
import { createAddressKeeper } from '@/store/addresses/keeper';
import { remove, update } from '@/store/edits';
import {
  locationOf,
  placeLocation,
  typedLocation,
} from '@roundbrush/core/places/location';
import { DAY_MS } from '@roundbrush/core/time/calendar';
import { expect, onTestFinished, test, vi } from 'vitest';
import { places, straightLineGeography } from '../stand-ins/geography';
import { newClient, newProfile, newVisit, signedIn } from '../store/app';

const { geocode } = straightLineGeography();
const byHand = {
  address: '27 Weir Lane',
  lat: 1,
  lng: 2,
  addressStatus: 'manual',
};
const soon = (check) => vi.waitFor(check, { timeout: 60_000 });

async function phone(mapId: string | null = 'first') {
  const app = await signedIn();
  await app.save(newProfile(), update('business-profiles', '', { mapId }));
  const server = { mapId, geocode, beforeAnswer: async () => {} };
  const geocodeBatch = vi.fn(async ({ addresses }) => {
    await server.beforeAnswer();
    const results = await Promise.all(addresses.map((a) => server.geocode(a)));
    return { mapId: server.mapId, results };
  });
  const diary = app.diary();
  const keeper = createAddressKeeper({
    diary,
    save: app.save,
    api: { geocodeBatch },
  });
  keeper.watch();
  onTestFinished(() => keeper.allow(false));
  return {
    ...app,
    server,
    keeper,
    geocodeBatch,
    placeOf: ({ table, id }) => locationOf(diary.row(table, id)),
    async changeMap(id: string) {
      keeper.hearOfMap((server.mapId = id));
      keeper.allow(true);
      await soon(() => expect(diary.profile().mapId).toBe(id));
    },
  };
}

test('pending addresses are located, and keep their text', async () => {
  const app = await phone();
  const clients = ['27 weir LANE', '12 Mill Road', 'Nowhere'].map((typed) =>
    newClient(typedLocation(typed)),
  );
  const visit = newVisit(clients[0].id, Date.now() + DAY_MS);
  await app.save(
    clients,
    visit,
    update('appointments', visit.id, typedLocation('4 Kiln Row')),
    update('business-profiles', '', { baseAddress: '1 Comb Street' }),
  );
  app.keeper.allow(true);

  await soon(() => expect(app.placeOf(visit).lat).toBe(places.kiln.lat));
  expect(clients.map(app.placeOf)).toEqual([
    { ...placeLocation(places.weir), address: '27 weir LANE' },
    { ...typedLocation('12 Mill Road'), addressStatus: 'ambiguous' },
    { ...typedLocation('Nowhere'), addressStatus: 'not_found' },
  ]);
  expect(app.diary().profile().baseLat).toBe(places.home.lat);
  expect(app.geocodeBatch).toHaveBeenCalledOnce();
});

test('an import goes in batches, is retried, and rescans nothing', async () => {
  const app = await phone();
  const scans = vi.spyOn(app.diary(), 'rows');
  const clients = Array.from({ length: 250 }, () =>
    newClient(typedLocation('4 Kiln Row')),
  );
  app.geocodeBatch.mockRejectedValueOnce(new Error('No signal'));
  app.keeper.allow(true);
  await app.save(clients);

  await soon(() => expect(clients.every((c) => app.placeOf(c).lat)).toBe(true));
  expect(
    app.geocodeBatch.mock.calls.map(([body]) => body.addresses.length),
  ).toEqual([100, 100, 100, 50]);
  expect(scans).toHaveBeenCalledOnce();
});

test.each(['is stored', 'is still being stored'])(
  'an answer is dropped if a change made meanwhile %s',
  async (timing) => {
    const app = await phone();
    const [moved, pinned, deleted, untouched] = [1, 2, 3, 4].map(() =>
      newClient(typedLocation('27 Weir Lane')),
    );
    await app.save(moved, pinned, deleted, untouched);
    app.server.beforeAnswer = vi.fn().mockImplementationOnce(async () => {
      const saving = app.save(
        update('clients', moved.id, typedLocation('4 Kiln Row')),
        update('clients', pinned.id, byHand),
        timing === 'is stored' ? remove('clients', deleted.id) : [],
      );
      if (timing === 'is stored') await saving;
    });
    app.keeper.allow(true);

    await soon(() => expect(app.placeOf(moved).addressStatus).toBe('house'));
    expect(app.placeOf(moved)).toMatchObject({
      address: '4 Kiln Row',
      lat: places.kiln.lat,
    });
    expect(app.placeOf(pinned)).toEqual(byHand);
    expect(app.placeOf(untouched).lat).toBe(places.weir.lat);
  },
);

test.each([['moved', placeLocation(places.kiln)], ,])(
  'a later answer never overwrites an address %s on another phone',
  async (_, edited) => {
    const app = await phone();
    const client = newClient(typedLocation('27 Weir Lane'));
    await app.save(client);
    await app.sync();
    const other = await signedIn(app.login);
    other.network.online = false;
    await other.save(update('clients', client.id, edited));

    app.keeper.allow(true);
    await soon(() => expect(app.placeOf(client).lat).toBe(places.weir.lat));
    await app.sync();
    other.network.online = true;
    await other.sync();
    await app.sync();
    expect(app.placeOf(client)).toEqual(edited);
  },
);

test('on a new map, all but hand-set addresses are looked up again', async () => {
  const app = await phone();
  const elsewhere = { lat: 5, lng: 5, addressStatus: 'house' };
  const chosen = {
    ...placeLocation(places.millDunmere),
    address: '12 Mill Road',
  };
  const clients = [
    { ...elsewhere, address: places.weir.label },
    { ...elsewhere, address: 'Off the new map' },
    { address: places.kiln.label, addressStatus: 'not_found' },
    chosen,
    byHand,
  ].map((fields) => newClient(fields));
  await app.save(clients);
  await app.changeMap('second');
  expect(clients.map(app.placeOf)).toEqual([
    placeLocation(places.weir),
    { ...typedLocation('Off the new map'), addressStatus: 'not_found' },
    placeLocation(places.kiln),
    chosen,
    byHand,
  ]);
});

test('a server that loses its map for a while costs no places', async () => {
  const app = await phone();
  const known = newClient(placeLocation(places.weir));
  const added = newClient(typedLocation(places.kiln.label));
  Object.assign(app.server, { mapId: null, geocode: () => geocode('') });
  await app.save(known, added);
  app.keeper.allow(true);
  await soon(() => expect(app.diary().profile().mapId).not.toBe('first'));
  expect(app.placeOf(added).addressStatus).toBe('not_found');
  expect(app.placeOf(known)).toEqual(placeLocation(places.weir));

  app.server.geocode = geocode;
  await app.changeMap('first');
  expect(app.placeOf(added)).toEqual(placeLocation(places.kiln));
});

test("a server's first map gives unfound addresses another try", async () => {
  const app = await phone(null);
  const client = newClient({
    address: places.kiln.label,
    addressStatus: 'not_found',
  });
  await app.save(client);
  await app.changeMap('first');
  expect(app.placeOf(client)).toEqual(placeLocation(places.kiln));
});
