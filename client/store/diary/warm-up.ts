import {
  references,
  type TableName,
  tableNames,
} from '@roundbrush/core/records/tables';
import { isDerived } from '@roundbrush/core/sync/record-kinds';
import { type Device, letScreenDraw } from '../device';
import type { View } from './view';

/** Lets the first screen paint undisturbed. */
const START_DELAY_MS = 300;
/** Half a frame. */
const SLICE_MS = 8;

// Screens ask for legs only by the day, so the rest of them can come last.
const byUrgency = [
  ...tableNames.filter((table) => !isDerived(table)),
  ...tableNames.filter(isDerived),
];

/** Parses the rest of the diary in short slices, so that no tap has to wait for it. */
export function startWarmUp({ server }: View, device: Device) {
  let stopped = false;

  // Begun on empty tables, an index grows with each page that is parsed.
  for (const { table, field } of references) server[table].rows.index(field);
  for (const name of ['startDay', 'stopId', 'seriesId', 'serviceId'] as const)
    server.appointments.rows.index(name);
  server['travel-legs'].rows.index('date');

  async function parse(tables: readonly TableName[]) {
    let sliceStart = device.now();
    for (const table of tables) {
      while (!stopped && server[table].readNext()) {
        if (device.now() - sliceStart < SLICE_MS) continue;
        await letScreenDraw(device);
        sliceStart = device.now();
      }
    }
  }

  const cancel = device.after(START_DELAY_MS, () => void parse(byUrgency));

  return {
    /** Brings these tables forward. Resolves once they are parsed whole. */
    parse,
    stop() {
      stopped = true;
      cancel();
    },
  };
}
