import type { Write } from '../api/sync';
import { limits } from '../limits';

/** Room for the cursor and the rest of the request. */
const ENVELOPE_BYTES = 1000;

/** The first writes, as many as one request takes. */
export function firstBatch(writes: Iterable<Write>): Write[] {
  const encoder = new TextEncoder();
  const batch: Write[] = [];
  let bytes = ENVELOPE_BYTES;
  for (const write of writes) {
    bytes += encoder.encode(JSON.stringify(write)).length + 1;
    if (bytes > limits.requestBytes && batch.length > 0) break;
    if (batch.push(write) === limits.writesPerSync) break;
  }
  return batch;
}
