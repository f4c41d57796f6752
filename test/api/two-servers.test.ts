import { afterAll, expect, test } from 'vitest';
import { startServer } from '../support/server';
import { caller, edit, newLogin, signUp } from './support/calls';
import { scratchDatabase } from './support/database';
import { newClient } from './support/samples';

// Both start at once on an empty database, so they race to set it up.
const database = await scratchDatabase();
const servers = await Promise.all([1, 2].map(() => startServer(database.env)));
afterAll(async () => {
  await Promise.all(servers.map((server) => server.close()));
  await database.drop();
});
const urlFor = (turn: number) => servers[turn % 2].url;

test('with concurrent writers, no cursor misses a row', async () => {
  const account = await signUp(urlFor(0));
  const phones = (count: number) =>
    Array.from({ length: count }, (_, i) => account.anotherPhone(urlFor(i)));
  const [writers, readers] = [phones(8), phones(2)];

  let writing = true;
  const reading = readers.map(async (reader) => {
    while (writing) await reader.sync();
  });
  await Promise.all(
    writers.map(async (writer) => {
      for (let i = 0; i < 50; i++) await writer.push(newClient(), newClient());
    }),
  ).finally(() => (writing = false));
  await Promise.all(reading);

  for (const phone of [...readers, ...writers]) {
    expect((await phone.pull()).size).toBe(800);
  }
});

test('edits of different fields at the same moment all survive', async () => {
  const account = await signUp(urlFor(0));
  const client = newClient();
  await account.push(client);
  const fields = [
    'firstName',
    'lastName',
    'phone',
    'accessNotes',
    'preferences',
  ];
  await Promise.all(
    fields.map((field, i) =>
      account
        .anotherPhone(urlFor(i))
        .push(edit(client, { [field]: field }, account.row(client))),
    ),
  );
  await account.pull();
  expect(fields.map((field) => account.row(client)[field])).toEqual(fields);
});

test('a sign-out on one holds on the other', async () => {
  const account = await signUp(urlFor(0));
  await account.anotherPhone(urlFor(1)).call('POST', '/auth/sign-out');
  expect((await account.call('GET', '/tables/clients')).status).toBe(401);
});

test('wrong passwords are counted across both', async () => {
  const login = newLogin();
  const statuses = [];
  for (let i = 0; i < 12; i++) {
    statuses.push(
      (await caller(urlFor(i))('POST', '/auth/sign-in', login)).status,
    );
  }
  expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
});
