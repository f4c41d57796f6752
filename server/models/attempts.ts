import { sql } from 'kysely';
import type { Database, Schema } from './schema';

export type Counter = Omit<Schema['attempts'], 'count' | 'expires_at'>;

/** Adds one to a counter, which starts again once its window has passed. */
export function countAttempt(
  db: Database,
  counter: Counter,
  now: number,
  windowMs: number,
) {
  const open = sql`attempts.expires_at > ${now}`;
  return db
    .insertInto('attempts')
    .values({ ...counter, count: 1, expires_at: now + windowMs })
    .onConflict((conflict) =>
      conflict.columns(['email_key', 'address_key', 'rule']).doUpdateSet({
        count: sql`case when ${open} then attempts.count + 1 else 1 end`,
        expires_at: sql`case when ${open} then attempts.expires_at else excluded.expires_at end`,
      }),
    )
    .returning(['count', 'expires_at'])
    .executeTakeFirstOrThrow();
}

export const findAttempts = (db: Database, counter: Counter, now: number) =>
  db
    .selectFrom('attempts')
    .select(['count', 'expires_at'])
    .where((eb) => eb.and(counter))
    .where('expires_at', '>', now)
    .executeTakeFirst();

export const deleteAttempts = (db: Database, emailKey: string) =>
  db.deleteFrom('attempts').where('email_key', '=', emailKey).execute();
