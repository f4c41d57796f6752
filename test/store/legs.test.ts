import { remove } from '@/store/edits';
import { createLegKeeper } from '@/store/travel/leg-keeper';
import { homeFields, placeLocation } from '@roundbrush/core/places/location';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { places } from '../stand-ins/geography';
import { at, TUESDAY } from '../support/sample-day';
import { phoneOnRound } from './round';

const LAST_WEEK = '2031-03-04';

function withKeeper(phone) {
  const keeper = createLegKeeper({
    ...phone.store.opened(),
    book: phone.book,
    newId: randomUUID,
    now: () => at('07:00'),
  });
  const stop = phone.diary().subscribe(keeper.note);
  const rows = () => phone.diary().rows('travel-legs');
  /** The legs once the keeper has run, as `[from, to, km]`, shortest first. */
  async function legs() {
    await keeper.run(phone.network.online);
    return rows()
      .map((leg) => [leg.fromRef, leg.toAppointmentId, leg.distanceM / 1000])
      .sort((a, b) => a[2] - b[2]);
  }
  return { ...phone, keeper, stop, rows, legs };
}

const start = async (map?, login?) =>
  withKeeper(await phoneOnRound(map, login));
const idsOn = (phone) =>
  phone
    .rows()
    .map(({ id }) => id)
    .sort();

async function exchange(phones, rounds) {
  for (let round = 0; round < rounds; round++) {
    for (const phone of phones) {
      await phone.sync();
      phone.network.online = true;
      await phone.legs();
      await phone.sync();
    }
  }
}

test('legs follow the order, the address and the home base', async () => {
  const { put, legs, setProfile } = await start();
  const a = await put('10:00-11:00', 'weir');
  const b = await put('12:00-13:00', 'kiln');
  expect(await legs()).toEqual([
    ['home', a, 5],
    [a, b, 12.5],
  ]);
  await put('14:00-15:00', 'weir', { id: a });
  expect(await legs()).toEqual([
    [b, a, 12.5],
    ['home', b, 17.5],
  ]);
  await put('14:00-15:00', 'orchard', { id: a });
  await setProfile(homeFields(placeLocation(places.weir)));
  expect(await legs()).toEqual([
    [b, a, 2.5],
    ['home', b, 12.5],
  ]);
});

test('cancelled, deleted and unplaced visits keep no legs, even offline', async () => {
  const { put, change, save, legs, network } = await start();
  const a = await put('09:00-10:00', 'weir');
  const b = await put('11:00-12:00', 'kiln');
  const c = await put('13:00-14:00', 'orchard');
  await put('15:00-16:00', null);
  expect(await legs()).toHaveLength(3);

  network.online = false;
  await change(b, { status: 'cancelled' });
  expect(await legs()).toEqual([['home', a, 5]]);
  network.online = true;
  await save(remove('appointments', a));
  expect(await legs()).toEqual([['home', c, 20]]);
});

test('a family is one stop, and a separate visit there has a leg of 0 km', async () => {
  const { put, legs } = await start();
  const family = { stopId: randomUUID() };
  const a = await put('09:00-10:00', 'weir', family);
  const b = await put('10:00-11:00', 'weir', family);
  const c = await put('12:00-13:00', 'weir');
  expect(await legs()).toEqual([
    [b, c, 0],
    ['home', a, 5],
  ]);
});

test('a new map redoes upcoming days and leaves past ones', async () => {
  const map = { id: 'first' };
  const { put, legs, rows, book, keeper } = await start(map);
  await put('10:00-11:00', 'weir', { date: LAST_WEEK });
  await put('10:00-11:00', 'weir');
  await legs();
  book.hearOfMap((map.id = 'second'));
  keeper.noteUpcoming();
  await legs();
  expect(
    rows()
      .map((leg) => [leg.date, leg.mapId])
      .sort(),
  ).toEqual([
    [LAST_WEEK, 'first'],
    [TUESDAY, 'second'],
  ]);
});

test('a past day changed offline gets its legs after a restart', async () => {
  const phone = await start();
  phone.network.online = false;
  const a = await phone.put('10:00-11:00', 'weir', { date: LAST_WEEK });
  expect(await phone.legs()).toEqual([]);
  phone.stop();
  phone.network.online = true;
  expect(await withKeeper(phone).legs()).toEqual([['home', a, 5]]);
});

test("a phone with an old map's drives does not undo newer legs", async () => {
  const map = { id: 'first' };
  const one = await start(map);
  const two = await start(map, one.login);
  await one.put('10:00-11:00', 'weir');
  await exchange([one, two], 2);
  one.book.hearOfMap((map.id = 'second'));
  one.keeper.noteUpcoming();
  await exchange([one, two], 1);

  const settled = idsOn(one);
  two.keeper.noteUpcoming();
  await exchange([two, one], 1);
  expect(idsOn(one)).toEqual(settled);
  expect(two.rows()).toMatchObject([{ mapId: 'second' }]);
});

test('two phones come to rest on one leg a visit, whatever each did', async () => {
  const step = fc.record({
    phone: fc.nat(1),
    online: fc.boolean(),
    hour: fc.integer({ min: 10, max: 16 }),
    place: fc.constantFrom('weir', 'kiln', 'larch'),
    date: fc.constantFrom(TUESDAY, '2031-03-12'),
    rebook: fc.nat(3),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 2 }), async (steps) => {
      const one = await start();
      const phones = [one, await start(undefined, one.login)];
      for (const { phone: index, online, hour, place, date, rebook } of steps) {
        const phone = phones[index];
        phone.network.online = online;
        const id =
          phone.diary().rows('appointments')[rebook]?.id ?? randomUUID();
        await phone.put(`${hour}:00-${hour}:45`, place, { id, date });
        await phone.legs();
        await phone.sync();
      }
      await exchange(phones, 3);
      const settled = idsOn(one);
      expect(settled).toHaveLength(one.diary().rows('appointments').length);

      for (const phone of phones) phone.keeper.noteUpcoming();
      await exchange(phones, 1);
      expect(phones.map(idsOn)).toEqual([settled, settled]);
    }),
    { numRuns: 10 },
  );
});
