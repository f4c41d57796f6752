import Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';
import { mkdtemp, open, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createLog } from '../log';
import {
  copyDatabase,
  copyPostgres,
  copySqlite,
  countAccounts,
} from '../models/copy';
import {
  connectSqlite,
  openDatabase,
  privateFile,
  sqlitePath,
} from '../models/database';
import { migrate } from '../models/migrations';
import type { Database } from '../models/schema';
import { OperatorError, type Settings } from '../settings';

// A backup is one SQLite file, whichever database it came from or goes into.

async function closing<Result>(
  db: Database,
  work: (db: Database) => Promise<Result>,
) {
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

const openLive = (settings: Settings) =>
  openDatabase(settings, createLog(settings.LOG_LEVEL));

export function datedPath({ DATA_DIR }: Settings, name: string) {
  const time = new Date().toISOString().replace(/[:.]/g, '-');
  return join(DATA_DIR, 'backups', `${name}-${time}.sqlite`);
}

/** The file takes its name only once it is whole and on disk. */
async function writeBackup(settings: Settings, live: Database, path: string) {
  const partial = `${path}.${process.pid}.partial`;
  try {
    privateFile(partial);
    if (settings.DATABASE_URL) {
      await closing(connectSqlite(partial), async (file) => {
        await migrate(file);
        await copyPostgres(live, file);
      });
    } else {
      await copySqlite(live, partial);
    }
    const handle = await open(partial, 'r+');
    await handle.sync().finally(() => handle.close());
    await rename(partial, path);
  } catch (error) {
    if (existsSync(partial)) await rm(partial);
    const { message } = error as Error;
    throw new OperatorError(`Cannot write the backup ${path}: ${message}.`);
  }
}

/** Resolves to the number of accounts saved. */
export async function backUp(settings: Settings, path: string) {
  if (!settings.DATABASE_URL && !existsSync(sqlitePath(settings))) {
    throw new OperatorError(
      `There is no database in ${settings.DATA_DIR}. Check the setting DATA_DIR.`,
    );
  }
  if (existsSync(path)) {
    throw new OperatorError(`${path} exists already. Name a new file.`);
  }
  return closing(await openLive(settings), async (live) => {
    await writeBackup(settings, live, path);
    return countAccounts(live);
  });
}

/** Reads the whole backup into `copy`, and migrates that. */
async function openBackup(path: string, copy: string) {
  const db = connectSqlite(copy);
  try {
    const original = new Sqlite(path, { readonly: true, fileMustExist: true });
    try {
      original.prepare('vacuum into ?').run(copy);
    } finally {
      original.close();
    }
    // Migrating would make an empty Roundbrush database of any other file.
    await db.selectFrom('runs').select('last_stamp').limit(1).execute();
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    const { message } = error as Error;
    throw new OperatorError(
      `Cannot read ${path} as a Roundbrush backup: ${message}. Nothing was changed.`,
    );
  }
}

/** Replaces all data, having first saved what is there to `replaced`. */
export async function restore(settings: Settings, path: string) {
  const scratch = await mkdtemp(join(tmpdir(), 'roundbrush-restore-'));
  try {
    const backup = await openBackup(path, join(scratch, 'backup.sqlite'));
    return await closing(backup, async () =>
      closing(await openLive(settings), async (live) => {
        const replaced =
          (await countAccounts(live)) > 0
            ? datedPath(settings, 'before-restore')
            : null;
        if (replaced) await writeBackup(settings, live, replaced);
        await copyDatabase(backup, live);
        return { accounts: await countAccounts(live), replaced };
      }),
    );
  } finally {
    await rm(scratch, { recursive: true });
  }
}
