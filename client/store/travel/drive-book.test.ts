import { expect, test, vi } from 'vitest';
import { DriveBook, lookupIn, MAX_DRIVES } from './drive-book';

const pair = (n) => ({
  from: { lat: 0, lng: 0 },
  to: { lat: 1, lng: n / 1e4 },
});

const shown = (book, { from, to }, legs = []) =>
  lookupIn(book.state.get().known, legs)(from, to);

function open(saved) {
  const server = { mapId: 'old', down: false, estimated: false, saved };
  const request = vi.fn(async ({ pairs }) => {
    if (server.down) throw new Error('No connection');
    const { mapId, estimated } = server;
    const distanceM = mapId === 'old' ? 1000 : 2000;
    const drives = pairs.map(() => ({ distanceM, durationS: 60, estimated }));
    return { mapId, drives };
  });
  const persist = (drives) => (server.saved = drives);
  return { book: new DriveBook({ saved, persist, request }), server, request };
}

test('missing pairs are asked for once, in one request', async () => {
  const { book, request } = open();
  await Promise.all([
    book.ask([pair(1), pair(2), pair(1)]),
    book.ask([pair(2)]),
  ]);
  await book.ask([pair(1), pair(3)]);
  expect(request.mock.calls.map(([body]) => body.pairs)).toEqual([
    [pair(1), pair(2)],
    [pair(3)],
  ]);
});

test('road answers outlive a restart, and estimates do not', async () => {
  const { book, server } = open();
  await book.ask([pair(1)]);
  server.estimated = true;
  await book.ask([pair(2)]);
  const restarted = open(server.saved).book;
  expect(restarted.current(pair(1))).toEqual(book.current(pair(1)));
  expect(book.current(pair(2)).estimated).toBe(true);
  expect(restarted.current(pair(2))).toBeUndefined();
});

test('a failed request is told, and can be made again', async () => {
  const { book, server } = open();
  server.down = true;
  await book.ask([pair(1)]);
  expect(book.state.get().failed).toBe(true);
  server.down = false;
  await book.ask([pair(1)]);
  expect([book.state.get().failed, book.current(pair(1)).distanceM]).toEqual([
    false,
    1000,
  ]);
});

test('answers from an old map are shown until the new map answers', async () => {
  const { book, server } = open();
  await book.ask([pair(1), pair(2)]);
  book.hearOfMap((server.mapId = 'new'));
  expect(shown(book, pair(1)).distanceM).toBe(1000);
  expect(book.current(pair(1))).toBeUndefined();
  await book.ask([pair(1)]);
  expect(book.current(pair(1)).distanceM).toBe(2000);
  expect(shown(book, pair(2)).estimated).toBe(true);
});

test('out-of-date word of a map loses nothing', async () => {
  const { book } = open();
  await book.ask([pair(1), pair(2)]);
  book.hearOfMap('older');
  await book.ask([pair(1)]);
  expect(book.current(pair(2)).distanceM).toBe(1000);
});

test('past its size, the book drops what has gone unused the longest', async () => {
  const { book, server, request } = open();
  await book.ask(Array.from({ length: MAX_DRIVES }, (_, n) => pair(n)));
  expect(request.mock.calls[0][0].pairs).toHaveLength(400);
  await book.ask([pair(0), pair(MAX_DRIVES)]);
  expect(server.saved.roads).toHaveLength(MAX_DRIVES);
  expect(book.current(pair(0))).toBeDefined();
  expect(book.current(pair(1))).toBeUndefined();
});

test('a lookup takes the book, then a leg with the same ends, then an estimate', async () => {
  const { book } = open();
  await book.ask([pair(1)]);
  const legs = [1, 2].map((n) => ({
    fromLat: 0,
    fromLng: 0,
    toLat: 1,
    toLng: pair(n).to.lng,
    distanceM: 777,
    durationS: 90,
    estimated: false,
  }));
  expect([1, 2, 3].map((n) => shown(book, pair(n), legs))).toMatchObject([
    { distanceM: 1000, estimated: false },
    { distanceM: 777, estimated: false },
    { estimated: true },
  ]);
});
