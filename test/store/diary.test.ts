import { remove, update } from '@/store/edits';
import { DAY_MS, MINUTE_MS } from '@roundbrush/core/time/calendar';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { launch, newClient, newPayment, newVisit, signedIn } from './app';

async function withVisit() {
  const app = await signedIn();
  const client = newClient();
  const visit = newVisit(client.id);
  const payment = newPayment(client.id, visit.id);
  await app.save(client, visit, payment);
  await app.sync();
  app.network.online = false;
  return { app, diary: app.diary(), client, visit, payment };
}

test('one faulty edit stops the whole save, and names its field', async () => {
  const app = await signedIn();
  await expect(
    app.save(newClient(), newClient({ lastName: ' ' })),
  ).rejects.toMatchObject({
    message: 'Enter a last name',
    fields: { lastName: 'Enter a last name' },
  });
  expect(app.diary().rows('clients')).toEqual([]);
});

test('an edit that changes nothing queues nothing', async () => {
  const { app, client } = await withVisit();
  await app.save(
    update('clients', client.id, {
      firstName: 'Ada',
      tags: [],
      lastName: undefined,
    }),
  );
  expect(app.status().waiting).toBe(0);
});

test('deleting a client takes their records, and listeners hear of each', async () => {
  const { app, diary, client } = await withVisit();
  const listener = vi.fn();
  diary.subscribe(listener);
  await app.save(remove('clients', client.id));
  const gone = (table) => ({
    table,
    before: expect.anything(),
    after: undefined,
  });
  expect(listener).toHaveBeenCalledExactlyOnceWith(
    ['clients', 'appointments', 'payments'].map(gone),
    true,
  );
  await expect(app.save(newVisit(client.id))).rejects.toThrow(
    'This client has been deleted',
  );
});

test('deleting a visit keeps its payment', async () => {
  const { app, diary, visit, payment } = await withVisit();
  await app.save(remove('appointments', visit.id));
  expect(diary.row('payments', payment.id).appointmentId).toBeNull();
  expect(diary.rowsOf('payments', 'appointmentId', visit.id)).toEqual([]);
});

test('a merge hands the records over', async () => {
  const { app, diary, client, visit } = await withVisit();
  const heir = newClient();
  await app.save(heir, remove('clients', client.id, { mergeInto: heir.id }));
  expect(diary.rowsOf('appointments', 'clientId', heir.id)).toMatchObject([
    { id: visit.id },
  ]);
  expect(diary.rowsOf('payments', 'clientId', heir.id)).toHaveLength(1);
});

test('a service counts as used while a visit has it', async () => {
  const { app, diary, visit } = await withVisit();
  const [cut, toner] = [randomUUID(), randomUUID()];
  const used = () => [cut, toner].filter(diary.usesService);
  const book = (...ids) => {
    const line = { nameSnapshot: 'Any', durationMin: 30, priceCents: 0 };
    const services = ids.map((serviceId) => ({ serviceId, ...line }));
    return app.save(update('appointments', visit.id, { services }));
  };
  expect(used()).toEqual([]);
  app.network.online = true;
  await book(cut, toner, toner);
  expect(used()).toEqual([cut, toner]);
  await app.sync();
  await book(cut);
  expect(used()).toEqual([cut]);
  await app.sync();
  expect(used()).toEqual([cut]);
});

test('a list keeps its identity until one of its rows changes', async () => {
  const { app, diary, client, visit } = await withVisit();
  const january = { start: Date.UTC(2030, 0), end: Date.UTC(2030, 1) };
  const [clients, visits] = [diary.rows('clients'), diary.visitsIn(january)];
  app.network.online = true;
  await app.save(newVisit(client.id, Date.UTC(2030, 5)));
  await app.sync();
  expect(diary.visitsIn({ ...january })).toBe(visits);
  await app.save(update('appointments', visit.id, { needsNote: 'Fringe' }));
  expect(diary.visitsIn(january)).toMatchObject([{ needsNote: 'Fringe' }]);
  expect(diary.rows('clients')).toBe(clients);
});

test('just after a start, any span holds the visits that a scan finds', async () => {
  const app = await signedIn();
  const client = newClient();
  const first = Date.UTC(2030, 0);
  const lengths = [5, 600, 1440, 1441, 90 * 1440];
  const visits = Array.from({ length: 900 }, (_, index) =>
    newVisit(
      client.id,
      first + index * 1700 * MINUTE_MS,
      lengths[index % 97] ?? 45,
    ),
  );
  await app.save(client, visits.slice(0, 800));
  await app.sync();
  app.network.online = false;
  const unsent = visits.splice(800);
  const minutes = (most) => fc.nat(most).map((count) => count * MINUTE_MS);
  const spansMatch = fc.asyncProperty(
    minutes(1_600_000),
    minutes(2000),
    fc.constantFrom(0, 30, 900),
    async (from, length, days) => {
      const span = {
        start: first + from,
        end: first + from + length + days * DAY_MS,
      };
      const found = (await launch(app.hardware, { online: false }))
        .diary()
        .visitsIn(span);
      const scanned = visits.filter(
        ({ fields }) =>
          Date.parse(fields.start) < span.end &&
          Date.parse(fields.end) > span.start,
      );
      expect(found.map(({ id }) => id)).toEqual(scanned.map(({ id }) => id));
    },
  );
  await fc.assert(spansMatch);
  await app.save(unsent);
  visits.push(...unsent);
  await fc.assert(spansMatch, { numRuns: 30 });
});
