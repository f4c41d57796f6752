import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { startServer } from '../support/server';
import { bearer, edit, minutesAgo, signUp } from './support/calls';
import { scratchDatabase } from './support/database';
import { fillDiary, newClient } from './support/samples';

const database = await scratchDatabase();
const server = await startServer({
  ...database.env,
  NODE_OPTIONS: '--max-old-space-size=512',
});
afterAll(async () => {
  await server.close();
  await database.drop();
});
const phone = await signUp(server.url);

const row = `/tables/clients/${randomUUID()}`;
const calls = [
  ...['sign-up', 'sign-in', 'reset-request', 'reset'].map((name) => [
    'POST',
    `/auth/${name}`,
  ]),
  ...[
    'account/password',
    'sync',
    'geocode',
    'geocode/batch',
    'suggest',
    'legs',
    'drives',
  ].map((name) => ['POST', `/${name}`]),
  ['DELETE', '/account'],
  ['PUT', row],
  ['DELETE', row],
];

const nested = (open: string, close: string, depth: number) =>
  `{"fields":${open.repeat(depth)}0${close.repeat(depth)}}`;
const zeros = (count: number) => Array(count).fill(0);

test.each([
  ['nothing', '', 400],
  ['cut-off JSON', '{"email":', 400],
  ['null', 'null', 400],
  ['a list', '[]', 400],
  ['wrong types', '{"email":{"$ne":1},"password":[],"writes":7}', 400],
  ['a prototype', '{"__proto__":{"writes":[]},"constructor":null}', 400],
  ['deep lists', nested('[', ']', 400_000), 400],
  ['deep objects', nested('{"a":', '}', 150_000), 400],
  ['a long list', JSON.stringify({ points: zeros(400_000) }), 413],
  ['many lists', JSON.stringify(zeros(400).map(() => zeros(1000))), 413],
  ['more than 1 MB', JSON.stringify({ email: 'x'.repeat(1_000_000) }), 413],
])('every call refuses a body of %s', async (_name, body, status) => {
  for (const [method, path] of calls) {
    expect(await phone.call(method, path, body), path).toMatchObject({
      status,
      body: { error: { message: expect.any(String) } },
    });
  }
});

test.each([
  [{ 'Content-Encoding': 'gzip' }, gzipSync(' '.repeat(50_000_000)), 413],
  [{ 'Content-Encoding': 'gzip' }, '{}', 400],
  [{ 'Content-Encoding': 'morse' }, '{}', 400],
  [{ 'Content-Type': 'application/json; charset=latin1' }, '{}', 400],
  [{ 'Content-Type': 'text/plain' }, '{}', 400],
])('a body sent as %j is refused (%#)', async (headers, body, status) => {
  const response = await fetch(`${server.url}/api/sync`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...bearer(phone.token),
      ...headers,
    },
    body,
  });
  expect(response.status).toBe(status);
});

test.each([
  ['/tables/users', 404],
  ['/tables/constructor', 404],
  ['/tables/%E0%A4%A', 400],
  ['/tables/clients?cursor=yesterday', 400],
  ['/tables/clients?cursor=1&cursor=2', 400],
  ['/tables/clients?cursor=1.1.1.%00', 400],
  [`/tables/clients?cursor=${'9'.repeat(30)}.1.1.a`, 400],
  ['/nowhere', 404],
])('GET %s gets %i', async (path, status) => {
  expect((await phone.call('GET', path)).status).toBe(status);
});

test('a batch of more than 500 writes is refused whole', async () => {
  const writes = zeros(501).map(() => newClient());
  const request = { cursor: null, sentAt: minutesAgo(0), writes };
  const { body } = await phone.call('POST', '/sync', request);
  expect(body.error.message).toContain('at most 500 writes');
});

test('no value in any field makes the server fail', async () => {
  await fillDiary(phone);
  const fields = [...phone.rows].flatMap(([key, row]) =>
    Object.keys(row).map((field) => ({
      table: key.split('/')[0],
      id: row.id,
      field,
    })),
  );
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 3 }),
    fc.string({ unit: 'binary' }),
  );
  const write = fc
    .tuple(
      fc.constantFrom(...fields),
      value,
      value,
      fc.date({ noInvalidDate: true }),
      fc.boolean(),
    )
    .map(([target, next, previous, date, dated]) =>
      edit(
        target,
        { [target.field]: next },
        { [target.field]: previous },
        dated && { updatedAt: date.toISOString() },
      ),
    );
  await fc.assert(
    fc.asyncProperty(fc.array(write, { minLength: 50 }), async (writes) => {
      expect(await phone.push(...writes)).toHaveLength(writes.length);
    }),
    { numRuns: 20 },
  );
});
