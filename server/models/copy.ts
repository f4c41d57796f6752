import { type Kysely, sql } from 'kysely';
import { CHUNK_ROWS } from './chunks';
import type { Database, Schema } from './schema';

/** Every table with a unique key to page by. `users` comes before its rows. */
const keys: { [Table in keyof Schema]: (keyof Schema[Table] & string)[] } = {
  secrets: ['name'],
  users: ['id'],
  tokens: ['id'],
  reset_codes: ['email_key'],
  attempts: ['email_key', 'address_key', 'rule'],
  records: ['user_id', 'stamp'],
  writes: ['user_id', 'id'],
  runs: ['user_id', 'id'],
};

type AnyRow = Record<string, unknown>;
type AnyTables = Kysely<Record<string, AnyRow>>;

async function* pagesOf(db: AnyTables, table: string, key: string[]) {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  const first = db
    .selectFrom(table)
    .selectAll()
    .orderBy(columns)
    .limit(CHUNK_ROWS);
  for (let page = await first.execute(); page.length > 0;) {
    yield page;
    const last = sql.join(key.map((column) => page.at(-1)![column]));
    page = await first.where(sql<boolean>`(${columns}) > (${last})`).execute();
  }
}

/** Makes `target` hold just what `source` does, all or nothing. */
export const copyDatabase = (source: Database, target: Database) =>
  target.transaction().execute(async (trx) => {
    const [from, to] = [source, trx] as unknown as [AnyTables, AnyTables];
    for (const [table, key] of Object.entries(keys)) {
      await to.deleteFrom(table).execute();
      for await (const page of pagesOf(from, table, key)) {
        await to.insertInto(table).values(page).execute();
      }
    }
  });

/** Copies PostgreSQL as it was at one moment, while others go on writing. */
export const copyPostgres = (source: Database, target: Database) =>
  source
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((snapshot) => copyDatabase(snapshot, target));

/** The same for SQLite, into an empty file. */
export const copySqlite = (source: Database, path: string) =>
  sql`vacuum into ${path}`.execute(source);

export async function countAccounts(db: Database) {
  const { count } = await db
    .selectFrom('users')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
