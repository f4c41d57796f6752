import { references } from '@roundbrush/core/records/tables';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { apiForFile } from './support/api';
import { edit, minutesAgo, remove, signUp } from './support/calls';
import { dump } from './support/database';
import {
  fillDiary,
  newClient,
  newVisit,
  oneOfEach,
  tombstone,
} from './support/samples';

const { url, db } = await apiForFile();

async function filled() {
  const phone = await signUp(url);
  return { phone, ...(await fillDiary(phone)) };
}
const another = (write) => ({
  ...write,
  id: randomUUID(),
  writeId: randomUUID(),
});

test('deleting a client leaves only tombstones of all that was theirs', async () => {
  const { phone, client, visit, leg, payment, note, photo } = await filled();
  const { changes } = await phone.sync([remove(client)]);
  expect(Object.values(changes).flat()).toEqual(
    [client, visit, leg, payment, note, photo].map(tombstone),
  );
  const kept = Object.values(await dump(db))
    .flat()
    .filter((row) => row.user_id === phone.user.id);
  expect(JSON.stringify(kept)).not.toMatch(
    /Quill|Door code|allergy|Weir Lane|Roots only|after\.jpg/,
  );
});

test('deleting a visit drops its leg and unlinks its records', async () => {
  const { phone, client, visit, leg, payment, note, photo } = await filled();
  await phone.push(remove(visit));
  const late = another(payment);
  expect(await phone.push(late, another(leg))).toEqual(['stored', 'refused']);
  expect(phone.row(leg)).toEqual(tombstone(leg));
  for (const record of [payment, note, photo, late]) {
    expect(phone.row(record)).toMatchObject({
      clientId: client.id,
      appointmentId: null,
    });
  }
});

test('a deleted row never returns, even one that was never stored', async () => {
  const { phone, client } = await filled();
  const unseen = newClient();
  await phone.push(remove(client), remove(unseen));
  const { results } = await phone.sync([
    edit(client, { phone: '1' }, { phone: null }),
    unseen,
    remove(client),
    newVisit(client),
  ]);
  expect(results).toMatchObject([
    { outcome: 'conflict', row: tombstone(client) },
    { outcome: 'conflict', row: tombstone(unseen) },
    { outcome: 'stored', row: tombstone(client) },
    { outcome: 'refused', error: { code: 'missing_parent' } },
  ]);
});

test('a delete says when it went over a later edit', async () => {
  const { phone, note } = await filled();
  const earlier = remove(note, { updatedAt: minutesAgo(10) });
  expect(await phone.push(earlier)).toEqual(['overrode']);
  expect(phone.row(note)).toEqual(tombstone(note));
});

test('a merge moves every record, also those that arrive after it', async () => {
  const { phone, client, visit, leg, payment, note, photo } = await filled();
  const [second, third] = [newClient(), newClient()];
  await phone
    .anotherPhone()
    .push(
      second,
      third,
      remove(client, { mergeInto: second.id }),
      remove(second, { mergeInto: third.id }),
    );
  const late = newVisit(client);
  expect(await phone.push(late)).toEqual(['stored']);

  expect(phone.row(client)).toEqual({
    ...tombstone(client),
    mergedInto: second.id,
  });
  expect(phone.row(leg)).toMatchObject(leg.fields);
  for (const moved of [visit, payment, note, photo, late]) {
    expect(phone.row(moved)).toMatchObject({
      ...moved.fields,
      clientId: third.id,
    });
  }
});

test('a merge with no survivor is refused, and loses nothing', async () => {
  const { phone, client, visit } = await filled();
  const [twin, deleted] = [newClient(), newClient()];
  await phone.push(
    twin,
    remove(twin, { mergeInto: client.id }),
    remove(deleted),
  );
  const { results, changes } = await phone.sync([
    ...[twin.id, client.id, deleted.id, randomUUID()].map((mergeInto) =>
      remove(client, { mergeInto }),
    ),
    remove(visit, { mergeInto: client.id }),
  ]);
  expect(results.map(({ outcome }) => outcome)).toEqual(
    Array(5).fill('refused'),
  );
  expect(changes).toEqual({});
});

test('a batch does what its writes do one by one, and leaves no orphan', async () => {
  const anyOf = (table: string) =>
    fc.constantFrom(...[1, 2, 3].map(() => ({ table, id: randomUUID() })));
  const [client, visit, payment, leg] = [
    'clients',
    'appointments',
    'payments',
    'travel-legs',
  ].map(anyOf);
  const sample = oneOfEach();
  const put = (target, { fields }, links = {}) =>
    edit(target, { ...fields, ...links }, undefined);
  const adding = fc.oneof(
    client.map((c) => put(c, sample.client)),
    fc
      .tuple(visit, client)
      .map(([v, c]) => put(v, sample.visit, { clientId: c.id })),
    fc
      .tuple(payment, client, visit)
      .map(([p, c, v]) =>
        put(p, sample.payment, { clientId: c.id, appointmentId: v.id }),
      ),
    fc
      .tuple(leg, visit)
      .map(([l, v]) => put(l, sample.leg, { toAppointmentId: v.id })),
  );
  const deleting = fc.oneof(
    fc.oneof(client, visit).map((target) => remove(target)),
    fc.tuple(client, client).map(([a, b]) => remove(a, { mergeInto: b.id })),
  );
  const updatedAt = minutesAgo(5);
  const list = (write, minLength) =>
    fc.array(
      write.map((each) => ({ ...each, updatedAt })),
      { minLength, maxLength: 30 },
    );
  const contents = ({ rows }) =>
    new Map(
      [...rows].map(([key, { userId, createdAt, updatedAt, ...row }]) => [
        key,
        row,
      ]),
    );

  await fc.assert(
    fc.asyncProperty(
      list(adding, 25),
      list(fc.oneof(adding, adding, deleting), 6),
      async (start, writes) => {
        const [batched, single] = [await signUp(url), await signUp(url)];
        await batched.push(...start);
        await single.push(...start);
        await batched.push(...writes);
        for (const write of writes) await single.send(write);
        await single.pull();
        expect(contents(batched)).toEqual(contents(single));

        for (const { table, field, parent } of references) {
          for (const [key, row] of batched.rows) {
            if (!key.startsWith(table) || !row[field]) continue;
            expect(
              batched.row({ table: parent, id: row[field] }),
            ).toHaveProperty('userId');
          }
        }
      },
    ),
    { numRuns: 25 },
  );
});
