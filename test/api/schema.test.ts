// fixtures/ holds a database of each released schema, as SQL text. A new
// migration adds one, and none is ever edited.
import { validateFields } from '@roundbrush/core/records/validate';
import { migrations } from '@roundbrush/server/models/migrations/index';
import { restore } from '@roundbrush/server/services/backups';
import { readSettings } from '@roundbrush/server/settings';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { quickPasswords } from '../stand-ins/server';
import { databaseForTest, serverForTest } from './support/api';
import { caller, edit, newLogin, phone, remove } from './support/calls';

test.each(Object.keys(migrations))('schema %s opens whole', async (name) => {
  const { env } = await databaseForTest();
  const file = join(env.DATA_DIR, 'old.sqlite');
  const old = new Sqlite(file).exec(
    readFileSync(new URL(`fixtures/${name}.sql`, import.meta.url), 'utf8'),
  );
  const { password } = newLogin();
  const { email } = old
    .prepare('update users set password_hash = ? returning email')
    .get(await quickPasswords.hash(password));
  const records = old
    .prepare('select table_name as "table", id, body from records')
    .all();
  old.close();

  await restore(readSettings(env), file);
  const { url } = await serverForTest(env);
  const { body } = await caller(url)('POST', '/auth/sign-in', {
    email,
    password,
  });
  const app = phone(url, body.token);
  expect((await app.pull()).size).toBe(records.length);
  for (const record of records) {
    expect(app.row(record)).toMatchObject(JSON.parse(record.body));
  }
  // Rows are sent as stored, so a field added since needs a migration to fill it.
  const live = records.filter((record) => !app.row(record).deleted);
  for (const record of live) {
    const row = app.row(record);
    expect(row).toMatchObject(validateFields(record.table, row).value);
  }

  const client = live.find(({ table }) => table === 'clients');
  const stale = { updatedAt: '2001-01-01T00:00:00Z' };
  expect(
    await app.push(edit(client, { phone: '1' }, { phone: '2' }, stale)),
  ).toEqual(['conflict']);
  const { changes } = await app.sync([remove(client)]);
  expect(Object.keys(changes)).toHaveLength(6);
});

test('a database from a newer release is refused', async () => {
  const { open } = await databaseForTest();
  const db = await open();
  await sql`insert into kysely_migration values ('999-later', '2199')`.execute(
    db,
  );
  await db.destroy();
  await expect(open()).rejects.toThrow('a newer release of Roundbrush');
});
