import { execFileSync } from 'node:child_process';
import { copyFileSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { runCommand } from '../support/server';
import { databaseForTest, serverForTest } from './support/api';
import { edit, minutesAgo, remove, signUp } from './support/calls';
import { onPostgres } from './support/database';
import { fillDiary, newClient, newVisit, tombstone } from './support/samples';

async function run(env, ...args: string[]) {
  const { code, stdout, stderr } = await runCommand(args, env);
  expect({ code, stderr }).toEqual({ code: 0, stderr: '' });
  return stdout;
}

async function running() {
  const { env } = await databaseForTest();
  const server = await serverForTest(env);
  const phone = await signUp(server.url);
  const diary = await fillDiary(phone);
  return { env, server, phone, diary, file: join(env.DATA_DIR, 'saved') };
}

const live = (env) => join(env.DATA_DIR, 'roundbrush.sqlite');
async function copyWhileStopped(server, from: string, to: string) {
  await server.stop();
  copyFileSync(from, to);
  await server.start();
}

const ways = [
  {
    name: 'the restore command',
    save: ({ env, file }) => run(env, 'backup', file),
    putBack: ({ env, file }) => run(env, 'restore', file),
  },
  onPostgres
    ? {
        name: 'pg_restore under the running server',
        save: ({ env, file }) =>
          execFileSync('pg_dump', ['-Fc', '-f', file, env.DATABASE_URL]),
        putBack: ({ env, file }) =>
          execFileSync('pg_restore', ['--clean', '-d', env.DATABASE_URL, file]),
      }
    : {
        name: 'a file copy',
        save: ({ env, server, file }) =>
          copyWhileStopped(server, live(env), file),
        putBack: ({ env, server, file }) =>
          copyWhileStopped(server, file, live(env)),
      },
];

/** What a phone does on hearing of a restore. */
function offerAgain(phone) {
  const writes = [...phone.rows].map(([key, row]) => {
    const target = { table: key.split('/')[0], id: row.id };
    return row.deleted
      ? remove(target, { reoffer: true })
      : edit(target, row, undefined, {
          reoffer: true,
          updatedAt: row.updatedAt,
        });
  });
  phone.cursor = null;
  return phone.push(...writes);
}

test.each(ways)('after $name, phones bring back what was lost', async (way) => {
  const setting = await running();
  const { phone, diary } = setting;
  const [behind, away] = [phone.anotherPhone(), phone.anotherPhone()];
  await away.pull();
  const offline = edit(
    diary.client,
    { preferences: 'Tea' },
    { preferences: null },
    { updatedAt: minutesAgo(60) },
  );
  await way.save(setting);

  await behind.push(edit(diary.client, { phone: '1' }, { phone: null }));
  const visit = newVisit(diary.client);
  await phone.push(
    visit,
    edit(diary.client, { phone: '2' }, { phone: '1' }),
    remove(diary.note),
  );
  await way.putBack(setting);

  // This cursor is older than the backup. Its writes pass the others' stamps.
  const added = Array.from({ length: 20 }, () => newClient());
  expect((await away.sync([offline, ...added])).restored).toBe(false);

  const held = newClient();
  for (const each of [phone, behind]) {
    expect(await each.sync([held])).toEqual({ restored: true });
    expect(new Set(await offerAgain(each))).toEqual(new Set(['stored']));
  }
  await away.pull();
  expect(away.row(diary.client)).toMatchObject({
    phone: '2',
    preferences: 'Tea',
  });
  expect(away.row(visit)).toMatchObject(visit.fields);
  expect(away.row(diary.note)).toEqual(tombstone(diary.note));
  expect(away.row(held)).toBeUndefined();
  expect(await phone.pull()).toEqual(away.rows);
  expect(await behind.pull()).toEqual(away.rows);
});

test('a backup taken under writes is whole, private, and opens elsewhere', async () => {
  const { env, phone, file } = await running();
  for (let i = 0; i < 5; i++) {
    await phone.push(...Array.from({ length: 500 }, () => remove(newClient())));
  }
  const before = new Map(phone.rows);
  const pairs = [];
  let saving = true;
  const saved = run(env, 'backup', file).finally(() => (saving = false));
  while (saving) {
    const client = newClient();
    pairs.push([client, newVisit(client)]);
    expect(await phone.push(...pairs.at(-1))).toEqual(['stored', 'stored']);
  }
  expect(await saved).toBe(`Saved 1 account to ${file}\n`);
  expect(statSync(file).mode & 0o077).toBe(0);

  const elsewhere = await databaseForTest();
  await run(elsewhere.env, 'restore', file);
  const moved = phone.anotherPhone((await serverForTest(elsewhere.env)).url);
  const rows = await moved.pull();
  expect([...before.keys()].map((key) => rows.get(key))).toEqual([
    ...before.values(),
  ]);
  expect(pairs.filter((pair) => pair.filter(moved.row).length === 1)).toEqual(
    [],
  );
});

test('a restore can itself be undone', async () => {
  const { env, phone } = await running();
  const [file] = /\S+$/.exec((await run(env, 'backup')).trim());
  await phone.push(newClient());
  const [, replaced] = /before is in (.*)/.exec(
    await run(env, 'restore', file),
  );
  expect((await phone.anotherPhone().pull()).size).toBe(phone.rows.size - 1);
  await run(env, 'restore', replaced);
  expect(await phone.anotherPhone().pull()).toEqual(phone.rows);
});

test('a bad file or path gets a clear error and changes nothing', async () => {
  const { env, phone, file } = await running();
  async function expectError(args, message, settings = env) {
    const { code, stderr } = await runCommand(args, settings);
    expect(stderr).toContain(message);
    expect(code).toBe(1);
  }
  await expectError(['restore', file], 'Nothing was changed');
  await expectError(['backup'], 'There is no database', { DATA_DIR: file });
  await run(env, 'backup', file);
  await expectError(['backup', file], 'exists already');

  const whole = readFileSync(file);
  for (const content of ['', 'a letter', whole.subarray(0, whole.length / 2)]) {
    writeFileSync(file, content);
    await expectError(['restore', file], 'Nothing was changed');
  }
  expect(await phone.anotherPhone().pull()).toEqual(phone.rows);
});
