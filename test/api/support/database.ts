import { createLog } from '@roundbrush/server/log';
import { openDatabase } from '@roundbrush/server/models/database';
import type { Database } from '@roundbrush/server/models/schema';
import { readSettings } from '@roundbrush/server/settings';
import { randomBytes } from 'node:crypto';
import { rmSync } from 'node:fs';
import pg from 'pg';
import { scratchFolder } from '../../support/server';

const cluster = process.env.TEST_DATABASE_URL;
export const onPostgres = Boolean(cluster);

export async function administer(statement: string, values?: unknown[]) {
  const client = new pg.Client(cluster);
  await client.connect();
  await client.query(statement, values).finally(() => client.end());
}

/** Settings for an empty database: on TEST_DATABASE_URL's cluster, or SQLite. */
export async function scratchDatabase() {
  const name = `roundbrush_${randomBytes(6).toString('hex')}`;
  const env: { DATA_DIR: string; DATABASE_URL?: string } = {
    DATA_DIR: scratchFolder(),
  };
  if (cluster) {
    await administer(`create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(cluster), { pathname: name }).href;
  }
  return {
    env,
    open: () => openDatabase(readSettings(env), createLog('error')),
    async drop() {
      rmSync(env.DATA_DIR, { recursive: true });
      if (cluster) await administer(`drop database ${name} with (force)`);
    },
  };
}

/** Every row of every table, including any that a later migration adds. */
export async function dump(db: Database) {
  const tables: Record<string, object[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    tables[name] = await db.selectFrom(name).selectAll().execute();
  }
  return tables;
}
