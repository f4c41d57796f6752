import type { WriteResult } from '@roundbrush/core/api/sync';
import { isDerived } from '@roundbrush/core/sync/record-kinds';
import { dequal } from 'dequal/lite';
import { isLive, type QueuedWrite } from '../disk/stored';
import { recordOf } from './record-name';

const NAMED_AT_MOST = 2;

/** The server reports no conflict for a row offered after a restore. */
const offerLost = (write: QueuedWrite, { row }: WriteResult) =>
  write.reoffer &&
  write.kind === 'put' &&
  isLive(row) &&
  !dequal({ ...write.fields, updatedAt: row.updatedAt }, row);

function fateOf(write: QueuedWrite, result: WriteResult) {
  if (result.outcome === 'refused')
    return 'needs attention: the server did not accept a change.';
  if (result.outcome === 'overrode') {
    return 'was also changed on another device. Your change was kept.';
  }
  if (result.outcome === 'stored' && !offerLost(write, result)) return null;
  if (isLive(result.row))
    return 'was also changed on another device. The newer change from there was kept.';
  const ending = result.row.mergedInto ? 'merged with a duplicate' : 'deleted';
  return `was ${ending} on another device, so your change was not kept.`;
}

/** One toast for a reply's conflicts and refusals. Null if it had none. */
export function announcement(
  sent: Iterable<QueuedWrite>,
  results: WriteResult[],
) {
  const resultOf = new Map(results.map((result) => [result.writeId, result]));
  const told = new Set<string>();
  for (const write of sent) {
    const result = resultOf.get(write.writeId);
    const fate = result && !isDerived(write.table) && fateOf(write, result);
    if (fate) told.add(`The ${recordOf(write)} ${fate}`);
  }
  const sentences = [...told].slice(0, NAMED_AT_MOST);
  if (told.size > NAMED_AT_MOST)
    sentences.push(`And ${told.size - NAMED_AT_MOST} more like these.`);
  return sentences.join(' ') || null;
}
