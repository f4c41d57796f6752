import { randomUUID } from 'node:crypto';
import { sampleDiary } from '../../dev/demo/diary';
import { upload } from '../../dev/demo/upload';
import { madeUpAddresses } from '../../dev/map/index';

/** Each done visit also brings a leg, a note and, mostly, a payment. */
export const diarySizes = {
  usual: { clients: 500, visits: 2000 },
  large: { clients: 5000, visits: 20_000 },
};

/** Fills an account of `newAccount` on a fresh seed. Resolves to the rows. */
export async function fillDiary(account, size, overrides = {}) {
  const rows = sampleDiary({
    ...size,
    userId: account.user.id,
    perDay: 7,
    places: madeUpAddresses(),
    mapId: (await account.call('GET', '/map')).map?.id,
    now: Date.now(),
    timeZone: 'Europe/London',
    seed: randomUUID(),
    ...overrides,
  });
  await upload(account.call, rows);
  return rows;
}
