import { references, tableNames } from '@roundbrush/core/records/tables';
import type { Device } from '../device';
import type { View } from './view';

/** Lets the first screen paint undisturbed. */
const START_DELAY_MS = 500;
const PAGES_AT_A_TIME = 3;

function* steps({ server }: View) {
  for (const { table, field } of references) {
    yield server[table].rows.index(field);
  }
  yield server.appointments.rows.index('stopId');
  yield server.appointments.rows.index('seriesId');
  yield server.appointments.rows.index('serviceId');
  for (const table of tableNames) {
    while (server[table].readNext()) yield;
  }
}

/**
 * Parses and indexes the rest of the diary a few pages at a time, so that no
 * later screen has to wait for it. Returns the way to stop.
 */
export function warmUp(view: View, after: Device['after']) {
  const work = steps(view);
  let cancel = after(START_DELAY_MS, function slice() {
    for (let step = 0; step < PAGES_AT_A_TIME; step++) {
      if (work.next().done) return;
    }
    cancel = after(0, slice);
  });
  return () => cancel();
}
