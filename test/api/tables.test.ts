import { tableNames } from '@roundbrush/core/records/tables';
import { expect, test } from 'vitest';
import { apiForFile } from './support/api';
import { edit, minutesAgo, remove, signUp } from './support/calls';
import { fillDiary, newClient, oneOfEach, tombstone } from './support/samples';

const { url } = await apiForFile();

test('every table stores, lists and deletes a row', async () => {
  const { call, send, user } = await signUp(url);
  const writes = Object.values(oneOfEach());
  expect(writes.map(({ table }) => table)).toEqual(tableNames);

  const cursors = new Map();
  for (const write of writes) {
    const { row } = (await send(write)).body;
    expect(row).toMatchObject({
      ...write.fields,
      id: write.id,
      userId: user.id,
      createdAt: write.updatedAt,
      updatedAt: write.updatedAt,
    });
    const { body } = await call('GET', `/tables/${write.table}?cursor=`);
    expect(body).toMatchObject({ rows: [row], more: false });
    cursors.set(write, body.cursor);
  }

  for (const write of writes.reverse()) {
    const path = `/tables/${write.table}?cursor=${cursors.get(write)}`;
    expect((await call('GET', path)).body.rows).toEqual([]);
    expect((await send(remove(write))).status).toBe(200);
    expect((await call('GET', path)).body.rows).toEqual([tombstone(write)]);
  }
});

test('a new row gets its defaults, keeps createdAt and drops unknown keys', async () => {
  const { send } = await signUp(url);
  const createdAt = '2020-05-01T12:00:00+02:00';
  const write = newClient({ createdAt, id: 'x', deleted: true, colour: 'red' });
  const { row } = (await send(write)).body;
  expect(row).toMatchObject({
    id: write.id,
    phone: null,
    tags: [],
    createdAt: '2020-05-01T10:00:00.000Z',
  });
  expect(row).not.toHaveProperty('deleted');
  expect(row).not.toHaveProperty('colour');
});

test('a new row is told which fields it lacks', async () => {
  const { send } = await signUp(url);
  const { status, body } = await send(newClient({ lastName: undefined }));
  expect(status).toBe(400);
  expect(body.error.fields).toEqual({ lastName: 'This is missing' });
});

test('a write that loses gets 409 and the winning row', async () => {
  const { send } = await signUp(url);
  const client = newClient({ phone: '1' }, { updatedAt: minutesAgo(60) });
  const setPhone = (phone, ago, previous?) =>
    send(edit(client, { phone }, previous, { updatedAt: minutesAgo(ago) }));
  await send(client);
  await setPhone('2', 10, { phone: '1' });

  for (const previous of [{ phone: '1' }, undefined]) {
    expect(await setPhone('3', 20, previous)).toMatchObject({
      status: 409,
      body: { error: { code: 'conflict' }, row: { phone: '2' } },
    });
  }
  expect((await setPhone('4', 5)).body.row.phone).toBe('4');
  await send(remove(client));
  expect(await setPhone('5', 0)).toMatchObject({
    status: 409,
    body: { row: tombstone(client) },
  });
});

test.each([
  ['client', { firstName: ' ' }],
  ['client', { preferences: 'x'.repeat(10_001) }],
  ['client', { lastName: 'a\0b' }],
  ['client', { lastName: 'half \ud83d' }],
  ['client', { lat: 91 }],
  ['service', { durationMin: 4 }],
  ['service', { priceCents: 1.5 }],
  ['visit', { end: '2001-01-01T00:00:00Z' }],
  ['visit', { status: 'maybe' }],
  ['visit', { clientId: 'a\0' }],
  ['payment', { paidOn: '2027-02-30' }],
  ['photo', { localPath: '../other.jpg' }],
])(
  'a bad edit of a %s names the field and changes nothing (%#)',
  async (name, fields) => {
    const phone = await signUp(url);
    const target = (await fillDiary(phone))[name];
    const { status, body } = await phone.send(edit(target, fields, undefined));
    expect(status).toBe(400);
    expect(Object.keys(body.error.fields)).toEqual(Object.keys(fields));
    expect((await phone.sync()).changes).toEqual({});
  },
);
