import { type Location, statusOf } from '@roundbrush/core/places/location';
import type { Row } from '@roundbrush/core/records/tables';
import type { AddressStatus } from '@roundbrush/core/records/types';
import { DAY_MS } from '@roundbrush/core/time/calendar';
import { dequal } from 'dequal/lite';
import type { Diary, RowChange } from '../diary/diary';
import { type HolderTable, holderTables, locationIn } from './holders';

// Visits booked with no signal may be over before the phone has one again.
const DAYS_BACK = 7;
const DAYS_AHEAD = 730;

export interface Waiting {
  table: HolderTable;
  id: string;
  location: Location;
}

const holdsAddress = (
  change: RowChange,
): change is Extract<RowChange, { table: HolderTable }> =>
  (holderTables as readonly string[]).includes(change.table);

/** The rows whose address is still to be looked up. */
export function createWaitingList(diary: Diary) {
  const waiting = new Map(
    holderTables.map((table) => [table, new Map<string, Waiting>()]),
  );

  function addIf(
    statuses: AddressStatus[],
    table: HolderTable,
    row: Row<HolderTable> | undefined,
  ) {
    const location = locationIn(row);
    if (!row || !location?.address) return;
    if (!statuses.includes(statusOf(location)!)) return;
    waiting.get(table)!.set(row.id, { table, id: row.id, location });
  }

  /** False once its row's address has changed, or the row is gone. */
  const stands = (entry: Waiting) =>
    waiting.get(entry.table)!.get(entry.id) === entry;

  return {
    stands,

    /** Goes through the diary for the addresses that have one of `statuses`. */
    gather(statuses: AddressStatus[], now: number) {
      const visits = diary.visitsIn({
        start: now - DAYS_BACK * DAY_MS,
        end: now + DAYS_AHEAD * DAY_MS,
      });
      addIf(statuses, 'business-profiles', diary.profile());
      for (const row of visits) addIf(statuses, 'appointments', row);
      for (const row of diary.rows('clients')) addIf(statuses, 'clients', row);
    },

    follow(changes: RowChange[]) {
      for (const { table, before, after } of changes.filter(holdsAddress)) {
        if (dequal(locationIn(before), locationIn(after))) continue;
        if (before) waiting.get(table)!.delete(before.id);
        addIf(['pending'], table, after);
      }
    },

    first(count: number) {
      const entries: Waiting[] = [];
      for (const ofTable of waiting.values()) {
        for (const entry of ofTable.values()) {
          if (entries.length === count) return entries;
          entries.push(entry);
        }
      }
      return entries;
    },

    strike(entries: Waiting[]) {
      for (const { table, id } of entries.filter(stands)) {
        waiting.get(table)!.delete(id);
      }
    },
  };
}
