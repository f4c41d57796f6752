import { isLive } from '../disk/stored';
import type { Settled } from './absorb';
import { recordOf } from './record-name';

const NAMED_AT_MOST = 3;

function sentence({ write, result }: Settled) {
  const record = `The ${recordOf(write)}`;
  if (result.outcome === 'refused')
    return `${record} needs attention: the server did not accept a change.`;
  if (result.outcome === 'overrode') {
    return `${record} was also changed on another device. Your change was kept.`;
  }
  return isLive(result.row)
    ? `${record} was also changed on another device. The newer change from there was kept.`
    : `${record} was deleted on another device, so your change was not kept.`;
}

/** One toast for a reply's conflicts and refusals. Null if it had none. */
export function announcement(settled: Settled[]) {
  const notable = settled.filter(({ result }) => result.outcome !== 'stored');
  const sentences = [...new Set(notable.map(sentence))];
  const rest = sentences.splice(NAMED_AT_MOST).length;
  if (rest > 0) sentences.push(`And ${rest} more like these.`);
  return sentences.join(' ') || null;
}
