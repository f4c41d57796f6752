import { estimateDrive, straightLineM } from '@roundbrush/core/places/point';
import { EngineDown } from '@roundbrush/server/services/geography/geography';
import { mapFiles } from '@roundbrush/server/services/geography/map-folder';
import { intoFans } from '@roundbrush/server/services/geography/roads/fans';
import { roadDrives } from '@roundbrush/server/services/geography/roads/roads';
import { valhallaProcess } from '@roundbrush/server/services/geography/roads/valhalla-process';
import fc from 'fast-check';
import pino from 'pino';
import { expect, test, vi } from 'vitest';
import { ensureMadeUpMap, madeUpAddresses } from '../../dev/map';
import { geographyWith, kept } from './support';

const [folder] = await Promise.all([ensureMadeUpMap(), ensureMadeUpMap()]);
const geography = await geographyWith({ fallbackMapDir: folder });
const [home, ...others] = madeUpAddresses().filter((_, i) => i % 30 === 0);
const bothWays = (places) =>
  places.flatMap((at) => [
    { from: home, to: at },
    { from: at, to: home },
  ]);

test('the made-up addresses and the example are on the map', async () => {
  for (const place of others) {
    expect((await geography.geocode(place.label)).match).toEqual(place);
  }
  const { example } = (await geography.map())!;
  expect((await geography.geocode(example!)).match?.precision).toBe('house');
});

test('drives follow the roads, the same in a batch as one by one', async () => {
  const pairs = bothWays(others);
  const drives = await geography.drives(pairs);
  const fresh = await geographyWith({ fallbackMapDir: folder });
  for (const [i, pair] of pairs.entries()) {
    const [alone] = await fresh.drives([pair]);
    expect(drives[i].estimated).toBe(false);
    expect(drives[i].distanceM).toBeGreaterThan(
      straightLineM(pair.from, pair.to),
    );
    expect(Math.abs(alone.distanceM - drives[i].distanceM)).toBeLessThan(2);
    expect(Math.abs(alone.durationS - drives[i].durationS)).toBeLessThan(2);
    expect(await geography.drives([pair])).toEqual([drives[i]]);
  }
});

test('a place off the map gets estimates, and spoils no other drive', async () => {
  const inAField = { lat: home.lat + 0.04, lng: home.lng + 0.01 };
  const pairs = bothWays([inAField, { lat: -33, lng: 151 }, others[20]]);
  const drives = await geography.drives(pairs);
  const estimates = pairs.map(({ from, to }) => estimateDrive(from, to));
  expect(drives.slice(0, 4)).toEqual(estimates.slice(0, 4));
  expect(drives.slice(4)).toMatchObject([
    { estimated: false },
    { estimated: false },
  ]);
  expect(await geography.drives([pairs[0]])).toEqual([estimates[0]]);
});

test('two places that share their nearest bit of road are not 0 m apart', async () => {
  const houses = madeUpAddresses();
  const east = houses.reduce((a, b) => (a.lng > b.lng ? a : b));
  const beyond = (degrees) => ({ lat: east.lat, lng: east.lng + degrees });
  const [acrossFields, acrossTheRoad, sameDoor] = await geography.drives([
    { from: beyond(0.001), to: beyond(0.006) },
    { from: houses[0], to: houses[1] },
    { from: home, to: home },
  ]);
  expect(acrossFields).toEqual(estimateDrive(beyond(0.001), beyond(0.006)));
  expect(acrossTheRoad).toEqual({
    distanceM: 28,
    durationS: 1,
    estimated: false,
  });
  expect(sameDoor).toEqual({ distanceM: 0, durationS: 0, estimated: false });
});

test('fans hold each pair once, and share the end that they name', () => {
  const point = fc.record({ lat: fc.nat(3), lng: fc.nat(3) });
  const somePairs = fc.array(fc.record({ from: point, to: point }), {
    size: 'medium',
  });
  fc.assert(
    fc.property(somePairs, (pairs) => {
      const fans = intoFans(pairs);
      const held = fans.flatMap((fan) => fan.pairs);
      expect(held).toHaveLength(pairs.length);
      expect(pairs.every((pair) => held.includes(pair))).toBe(true);
      for (const {
        shared,
        pairs: [first, ...rest],
      } of fans) {
        for (const pair of rest) expect(pair[shared]).toEqual(first[shared]);
      }
    }),
  );
});

function watchedProcess(restMs: number) {
  const pids: number[] = [];
  const log = pino(
    {},
    { write: (line) => pids.push(JSON.parse(line).routingPid) },
  );
  const patience = { startMs: 100_000, answerMs: 100_000, restMs };
  const valhalla = kept(valhallaProcess(mapFiles(folder).tiles, log, patience));
  const drive = () => roadDrives(valhalla)([{ from: home, to: others[9] }]);
  return { pids, patience, drive };
}

test.each(['SIGKILL', 'SIGSTOP'])(
  'routing comes back after %s',
  async (signal) => {
    const { pids, patience, drive } = watchedProcess(0);
    const before = await drive();
    patience.answerMs = 200;
    process.kill(pids[0], signal);
    await expect(drive()).rejects.toThrow(EngineDown);

    patience.answerMs = 100_000;
    expect(await drive()).toEqual(before);
    expect(pids).toHaveLength(2);
    await vi.waitFor(() => expect(() => process.kill(pids[0], 0)).toThrow());
  },
);

test('questions behind a hung one are refused with it', async () => {
  const { pids, patience, drive } = watchedProcess(100_000);
  await drive();
  patience.answerMs = 200;
  process.kill(pids[0], 'SIGSTOP');
  const results = await Promise.allSettled([drive(), drive(), drive()]);
  expect(results.map(({ reason }) => reason)).toEqual(
    Array(3).fill(expect.any(EngineDown)),
  );
  expect(pids).toHaveLength(1);
});
