import Sqlite from 'better-sqlite3';
import {
  Kysely,
  type MigrationLockOptions,
  sql,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDialect,
  SqliteIntrospector,
} from 'kysely';
import type { Database, Schema } from './schema';

/** Migrates in one locked transaction, which Kysely does only on PostgreSQL. */
class LockingAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }

  override async acquireMigrationLock(
    db: Kysely<unknown>,
    { lockTable }: MigrationLockOptions,
  ) {
    await sql`update ${sql.table(lockTable)} set is_locked = 0`.execute(db);
  }
}

class LockingDialect extends SqliteDialect {
  override createAdapter() {
    return new LockingAdapter();
  }
}

/** Preparing a small statement costs more than running it. */
function reusingStatements(connection: Sqlite.Database): SqliteDatabase {
  const prepared = new Map<string, Sqlite.Statement>();
  return {
    close: () => connection.close(),
    prepare(text) {
      const statement = prepared.get(text) ?? connection.prepare(text);
      // Longer ones hold lists, which seldom have the same length twice.
      if (text.length < 800) prepared.set(text, statement);
      return statement;
    },
  };
}

export const connectSqlite = (path: string): Database =>
  new Kysely<Schema>({
    dialect: new LockingDialect({
      async database() {
        const connection = new Sqlite(path);
        connection.pragma('journal_mode = WAL');
        connection.pragma('synchronous = FULL');
        connection.pragma('foreign_keys = ON');
        // What is deleted does not linger in the file's free pages.
        connection.pragma('secure_delete = ON');
        return reusingStatements(connection);
      },
    }),
  });

export const isSqlite = (db: Database) =>
  db.introspection instanceof SqliteIntrospector;

/** Deleted rows would otherwise stay readable in SQLite's write-ahead log. */
export async function emptyLog(db: Database) {
  if (isSqlite(db)) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
