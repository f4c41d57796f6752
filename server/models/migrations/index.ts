import { Migrator } from 'kysely';
import type { Database } from '../schema';
import * as firstRelease from './001-first-release';

/** A released migration never changes. Each has a fixture in the API tests. */
export const migrations = { '001-first-release': firstRelease };

export async function migrate(db: Database) {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return;
  throw String(error).includes('previously executed migration')
    ? new Error('it was written by a newer release of Roundbrush')
    : error;
}
