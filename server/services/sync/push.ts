import {
  type Write,
  write as writeSchema,
  type WriteResult,
} from '@roundbrush/core/api/sync';
import { fieldErrors } from '@roundbrush/core/records/validate';
import { type Outcome, serverTime } from '@roundbrush/core/sync/merge';
import { DAY_MS } from '@roundbrush/core/time/calendar';
import { groupCommit } from '../../models/group-commit';
import { recordsOf } from '../../models/records';
import { advanceRun, type Run } from '../../models/runs';
import type { Database, UserRow, WriteRow } from '../../models/schema';
import { lockUser, updateUser } from '../../models/users';
import { findWrites, insertWrites } from '../../models/writes';
import { invalid, Problem, signedOut } from '../../problem';
import { type Entry, toBody, toRecord } from './entry';
import { put } from './put';
import { remove } from './remove';
import { loadWorkingSet, type WorkingSet } from './working-set';

/** A write as it came. Only its id is known to be sound. */
export type SentWrite = { writeId: string } & Record<string, unknown>;

export type PushResult = WriteResult &
  ({ outcome: Outcome } | { outcome: 'refused'; error: Problem });

const isWrite = (checked: Write | Problem): checked is Write =>
  !(checked instanceof Problem);

function check(sent: SentWrite) {
  const parsed = writeSchema.safeParse(sent);
  return parsed.success ? parsed.data : invalid(fieldErrors(parsed.error));
}

/** Applies writes to the set, each once: a replay only repeats its outcome. */
function applier(
  set: WorkingSet,
  user: UserRow,
  earlier: WriteRow[],
  { sentAt, arrived }: { sentAt: number; arrived: number },
) {
  const log = new Map(earlier.map((row) => [row.id, row]));
  const logged: WriteRow[] = [];

  function applyOnce(write: Write): Outcome {
    const replayed = log.get(write.writeId);
    if (replayed?.record_id === write.id && set.get(write.table, write.id)) {
      return replayed.outcome;
    }
    if (replayed) throw invalid({ writeId: 'This id names another write' });

    const edited = serverTime(
      Date.parse(write.updatedAt),
      write.reoffer ? arrived : sentAt,
      arrived,
    );
    const at = { edited, arrived, lostAt: user.lost_at ?? Infinity };
    const outcome =
      write.kind === 'put' ? put(set, write, at) : remove(set, write, at);
    const row = {
      user_id: user.id,
      id: write.writeId,
      record_id: write.id,
      outcome,
      expires_at: arrived + 90 * DAY_MS,
    };
    // Offering a copy twice does no harm, and a whole diary of them is large.
    if (!write.reoffer) {
      log.set(row.id, row);
      logged.push(row);
    }
    return outcome;
  }

  function apply(write: Write | Problem): Outcome | Problem {
    try {
      return isWrite(write) ? applyOnce(write) : write;
    } catch (error) {
      if (error instanceof Problem) return error;
      throw error;
    }
  }

  return { apply, logged };
}

export function createPush(db: Database, now: () => number) {
  const runs = new Map<string, Run>();
  const transact = groupCommit(db);

  async function store(trx: Database, user: UserRow, changed: Entry[]) {
    if (changed.length === 0) return;
    await recordsOf(trx, user.id).save(
      changed.map((entry, i) => toRecord(entry, user.id, user.stamp + 1 + i)),
    );
    const stamp = user.stamp + changed.length;
    await updateUser(trx, user.id, { stamp });
    runs.set(user.id, await advanceRun(trx, user.id, runs.get(user.id), stamp));
  }

  /** Stores the writes in order, in one transaction under the user's lock. */
  return async function push(
    userId: string,
    sent: SentWrite[],
    sentAt = now(),
  ): Promise<PushResult[]> {
    if (sent.length === 0) return [];
    const clocks = { sentAt, arrived: now() };
    const checked = sent.map(check);
    const writes = checked.filter(isWrite);

    return transact(async (trx) => {
      const user = await lockUser(trx, userId);
      if (!user) throw signedOut();
      const set = await loadWorkingSet(recordsOf(trx, userId), writes);
      const writeIds = writes.map((write) => write.writeId);
      const earlier = await findWrites(trx, userId, writeIds);

      const { apply, logged } = applier(set, user, earlier, clocks);
      const outcomes = checked.map(apply);
      await store(trx, user, set.changed());
      await insertWrites(trx, logged);

      return sent.map(({ writeId }, i): PushResult => {
        const [write, outcome] = [checked[i]!, outcomes[i]!];
        const entry = isWrite(write) && set.get(write.table, write.id);
        const row = entry ? toBody(entry, userId) : null;
        return outcome instanceof Problem
          ? { writeId, outcome: 'refused', error: outcome, row }
          : { writeId, outcome, row: row! };
      });
    });
  };
}
