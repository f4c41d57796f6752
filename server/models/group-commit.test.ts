import { expect, test } from 'vitest';
import { groupCommit } from './group-commit';
import { migrate } from './migrations';
import { connectSqlite } from './sqlite';

test('work that fails is undone, and takes no other work with it', async () => {
  const db = connectSqlite(':memory:');
  await migrate(db);
  const transact = groupCommit(db);
  const store = (name: string) =>
    transact(async (trx) => {
      await trx.insertInto('secrets').values({ name, value: '' }).execute();
      if (name === 'bad') throw new Error('failed');
      return name;
    }).catch((error) => error.message);

  expect(await Promise.all(['a', 'b'].map(store))).toEqual(['a', 'b']);
  expect(await Promise.all(['c', 'bad', 'd'].map(store))).toEqual([
    'c',
    'failed',
    'd',
  ]);
  const stored = await db.selectFrom('secrets').select('name').execute();
  expect(stored.map(({ name }) => name)).toEqual(['a', 'b', 'c', 'd']);
});
