import {
  rowsFromWeek,
  weekFromRows,
} from '@roundbrush/core/business/week-hours';
import type { Fields } from '@roundbrush/core/records/tables';
import { useState } from 'react';
import { useRows } from '../use-records';
import { create, remove, useSave } from '../use-save';

type Hours = Fields<'working-hours'>;

const missingFrom = (others: readonly Hours[]) => (row: Hours) =>
  !others.some(
    ({ weekday, start, end }) =>
      weekday === row.weekday && start === row.start && end === row.end,
  );

/** Edits the weekly hours. Untouched shifts keep their rows. */
export function useWeekHours() {
  const save = useSave();
  // As they were on opening, so that another phone's changes are not undone.
  const [stored] = useState(useRows('working-hours'));
  const [week, setWeek] = useState(() => weekFromRows(stored));
  const wanted = rowsFromWeek(week);
  const dropped = stored.filter(missingFrom(wanted));
  const added = wanted.filter(missingFrom(stored));

  return {
    week,
    setWeek,
    unsaved: dropped.length + added.length > 0,
    saveWeek: () =>
      save([
        ...dropped.map((row) => remove('working-hours', row.id)),
        ...added.map((row) => create('working-hours', row)),
      ]),
  };
}
