import { randomBytes } from 'node:crypto';
import type { Database } from './schema';

/**
 * A stretch of one process's writes for one user. After a restore, stamps are
 * given out a second time, but never under a run from before it. So a run and
 * a stamp together name one moment of one history.
 */
export interface Run {
  id: string;
  last_stamp: number;
}

const runsOf = (db: Database, userId: string) =>
  db
    .selectFrom('runs')
    .select(['id', 'last_stamp'])
    .where('user_id', '=', userId);

export const findRun = (db: Database, userId: string, id: string) =>
  runsOf(db, userId).where('id', '=', id).executeTakeFirst();

export const latestRun = (db: Database, userId: string) =>
  runsOf(db, userId)
    .orderBy('last_stamp', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();

/**
 * Carries the run that this process remembers on to `stamp`. If the database
 * remembers it otherwise, it was restored meanwhile, and a new run starts.
 */
export async function advanceRun(
  db: Database,
  userId: string,
  remembered: Run | undefined,
  stamp: number,
): Promise<Run> {
  const continued =
    remembered &&
    (await db
      .updateTable('runs')
      .set({ last_stamp: stamp })
      .where((eb) => eb.and({ user_id: userId, ...remembered }))
      .returning(['id', 'last_stamp'])
      .executeTakeFirst());
  if (continued) return continued;

  const run = { id: randomBytes(9).toString('base64url'), last_stamp: stamp };
  await db
    .insertInto('runs')
    .values({ user_id: userId, ...run })
    .execute();
  return run;
}
