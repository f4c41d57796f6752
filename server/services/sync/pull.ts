import type { TableName } from '@roundbrush/core/records/tables';
import { setImmediate } from 'node:timers/promises';
import { DAY_MS } from '@roundbrush/core/time/calendar';
import { recordsOf } from '../../models/records';
import { findRun, latestRun } from '../../models/runs';
import type { Database, RecordRow } from '../../models/schema';
import { raiseLostAt } from '../../models/users';
import { type Cursor, formatCursor } from './cursor';

/** A row as stored JSON, which goes into an answer unparsed. */
export type Pulled = Pick<RecordRow, 'table_name' | 'body'>;

// A phone takes in a page in one go, and a larger one would stall its screen.
// Rows differ a thousandfold in size, so a page is filled slice by slice.
const PAGE_CHARS = 1_000_000;
const SLICE_ROWS = 600;

export function createPull(db: Database, now: () => number) {
  return {
    /** Whether the cursor has seen something that a restore has since undone. */
    async detectRestore(userId: string, cursor: Cursor) {
      if (cursor.head === 0) return false;
      const run = await findRun(db, userId, cursor.run);
      if (run && run.last_stamp >= cursor.head) return false;
      await raiseLostAt(db, userId, Math.min(cursor.issuedAt, now()));
      return true;
    },

    async pull(userId: string, from: Cursor, table?: TableName) {
      const records = recordsOf(db, userId);
      const rows: Pulled[] = [];
      let { position } = from;
      let more = true;
      for (let chars = 0; more && chars < PAGE_CHARS;) {
        // SQLite is read synchronously: let other requests in between.
        if (chars > 0) await setImmediate();
        const slice = await records.after(position, SLICE_ROWS, table);
        for (const row of slice) {
          rows.push(row);
          chars += row.body.length;
          position = row.stamp;
        }
        more = slice.length === SLICE_ROWS;
      }
      if (rows.length === 0) return { rows, cursor: formatCursor(from), more };

      // Read last, so that the head covers every row above and every write.
      const { id: run, last_stamp: head } = await latestRun(db, userId);
      const cursor = formatCursor({ position, head, run, issuedAt: now() });
      return { rows, cursor, more };
    },

    async essentials(userId: string): Promise<Pulled[]> {
      const records = recordsOf(db, userId);
      // A day's margin makes whole days of the span in every time zone.
      const visits = await records.visitsBetween(
        now() - 8 * DAY_MS,
        now() + 36 * DAY_MS,
      );
      const [settings, clients, attached] = await Promise.all([
        records.liveIn([
          'business-profiles',
          'working-hours',
          'blocked-periods',
          'services',
        ]),
        records.withAny(
          'id',
          visits.map((visit) => visit.client_id!),
        ),
        records.withAny(
          'appointment_id',
          visits.map((visit) => visit.id),
        ),
      ]);
      return [
        ...settings,
        ...clients.filter((row) => row.table_name === 'clients'),
        ...visits,
        ...attached.filter((row) => row.table_name === 'travel-legs'),
      ];
    },
  };
}
