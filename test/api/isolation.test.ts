import { references, tableNames } from '@roundbrush/core/records/tables';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { startMailServer } from '../support/mail';
import { apiForFile } from './support/api';
import { caller, edit, remove, signUp } from './support/calls';
import { dump } from './support/database';
import { fillDiary, newClient } from './support/samples';

const mail = await startMailServer();
afterAll(mail.close);
const { url, app, db, dataDir } = await apiForFile({ SMTP_URL: mail.url });

async function neighbours() {
  const [first, second] = [await signUp(url), await signUp(url)];
  const diary = await fillDiary(first);
  const expectUntouched = async () =>
    expect(await first.anotherPhone().pull()).toEqual(first.rows);
  return { first, second, diary, expectUntouched };
}

const routesOf = ({ stack = [] }) =>
  stack.flatMap(({ route, handle }) =>
    route
      ? Object.keys(route.methods).map((m) => [m.toUpperCase(), route.path])
      : routesOf(handle),
  );

test('all routes but five need a token', async () => {
  const open = [];
  const routes = routesOf(app.router);
  expect(routes).toContainEqual(['POST', '/legs']);
  for (const [method, pattern] of routes) {
    const path = pattern
      .replace(':table', 'clients')
      .replace(':id', randomUUID());
    const { status } = await caller(url)(method, path);
    if (status !== 401) open.push(pattern);
  }
  expect(open).toEqual([
    '/health',
    '/auth/sign-up',
    '/auth/sign-in',
    '/auth/reset-request',
    '/auth/reset',
  ]);
});

test("a second user reads nothing of the first's, even with their cursor", async () => {
  const { first, second } = await neighbours();
  for (const table of tableNames) {
    const path = `/tables/${table}?userId=${first.user.id}`;
    expect((await second.call('GET', path)).body.rows).toEqual([]);
    const borrowed = await second.call('GET', `${path}&cursor=${first.cursor}`);
    expect(borrowed.status).toBe(410);
  }
  expect((await second.call('GET', '/sync/essentials')).body.changes).toEqual(
    {},
  );
  expect((await second.sync()).changes).toEqual({});
  second.cursor = first.cursor;
  expect(await second.sync()).toEqual({ restored: true });
});

test.each(['send', 'push'])(
  "the first's row and write ids reach nothing of theirs by %s",
  async (route) => {
    const { first, second, diary, expectUntouched } = await neighbours();
    const writes = Object.values(diary);
    const { results } = await second.sync(writes.map((w) => edit(w, {}, {})));
    expect(results.map(({ row }) => row)).toEqual(writes.map(() => null));

    for (const write of writes) {
      const fields = { ...write.fields, userId: first.user.id };
      await second[route]({ ...write, fields });
    }
    expect(
      [...(await second.pull()).values()].map((row) => row.userId),
    ).toEqual(writes.map(() => second.user.id));
    for (const write of writes) await second[route](remove(write));
    await expectUntouched();
  },
);

test("a second user can attach nothing to the first's rows", async () => {
  const { second, diary, expectUntouched } = await neighbours();
  const own = await fillDiary(second);
  const inTable = (writes, table) =>
    Object.values(writes).find((write) => write.table === table);
  const attempts = references.flatMap(({ table, field, parent }) => {
    const row = inTable(own, table);
    const link = { [field]: inTable(diary, parent).id };
    const added = { table, id: randomUUID() };
    return [
      edit(row, link, row.fields),
      edit(added, { ...row.fields, ...link }, undefined),
    ];
  });
  attempts.push(remove(own.client, { mergeInto: diary.client.id }));

  for (const write of attempts) {
    expect((await second.send(write)).body.error.code).toBe('missing_parent');
  }
  expect(await second.push(...attempts)).toEqual(attempts.map(() => 'refused'));
  await expectUntouched();
});

test('deleting an account leaves the database as it was before it', async () => {
  await neighbours();
  // What is counted by network address alone belongs to no account.
  async function contents() {
    const { attempts, ...tables } = await dump(db);
    const rows = [
      attempts.filter((row) => row.email_key),
      ...Object.values(tables),
    ];
    return rows
      .flat()
      .map((row) => JSON.stringify(row))
      .sort();
  }
  const before = await contents();

  const leaving = await signUp(url);
  const { call, login } = leaving;
  await fillDiary(leaving);
  await leaving.push(remove(newClient()));
  await call('POST', '/auth/reset-request', login);
  const wrong = await call('DELETE', '/account', { password: 'wrong' });
  expect(wrong.status).toBe(403);
  expect(await leaving.anotherPhone().pull()).toEqual(leaving.rows);

  expect((await call('DELETE', '/account', login)).status).toBe(200);
  expect(await contents()).toEqual(before);
  const naming = (file) =>
    readFileSync(join(dataDir, file)).includes(login.email);
  expect(readdirSync(dataDir).filter(naming)).toEqual([]);
  expect((await call('GET', '/tables/clients')).status).toBe(401);
  expect((await call('POST', '/auth/sign-in', login)).status).toBe(401);
});
