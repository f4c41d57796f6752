import type { Database } from './schema';

const expiring = ['tokens', 'reset_codes', 'attempts', 'writes'] as const;

export async function deleteExpired(db: Database, now: number) {
  for (const table of expiring) {
    await db.deleteFrom(table).where('expires_at', '<=', now).execute();
  }
}
