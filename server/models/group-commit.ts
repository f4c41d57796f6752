import { setImmediate } from 'node:timers/promises';
import type { Database } from './schema';
import { isSqlite } from './sqlite';

type Work<Result> = (trx: Database) => Promise<Result>;

/**
 * Runs each piece of work all or nothing. SQLite holds up the whole process
 * while a commit reaches the disk, so there, work that arrives together shares
 * one. A piece may run twice, the first time rolled back.
 */
export function groupCommit(db: Database) {
  const alone = <Result>(work: Work<Result>) => db.transaction().execute(work);
  if (!isSqlite(db)) return alone;

  let open: { works: Work<unknown>[]; results: Promise<unknown[]> } | undefined;

  function gather() {
    const works: Work<unknown>[] = [];
    const results = setImmediate().then(() => {
      open = undefined;
      return alone(async (trx) => {
        const done = [];
        for (const work of works) done.push(await work(trx));
        return done;
      });
    });
    return { works, results };
  }

  return async <Result>(work: Work<Result>) => {
    const { works, results } = (open ??= gather());
    const place = works.push(work) - 1;
    try {
      return (await results)[place] as Result;
    } catch (error) {
      if (works.length === 1) throw error;
      return alone(work);
    }
  };
}
