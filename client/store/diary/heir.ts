import { isLive } from '../disk/stored';
import type { TableReader } from './row-set';

/**
 * The id that now stands for `id`: its own, or that of the client it was merged
 * into, by however many steps. Null if that one was deleted outright.
 */
export function heirOf(rows: TableReader, id: string) {
  const line = new Set([id]);
  let heir = id;
  for (heir of line) {
    const row = rows.get(heir);
    if (!row || isLive(row)) break;
    if (!row.mergedInto) return null;
    line.add(row.mergedInto);
  }
  return heir;
}
