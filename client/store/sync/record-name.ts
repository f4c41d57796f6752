import type { Write } from '@roundbrush/core/api/sync';
import { recordKinds } from '@roundbrush/core/sync/record-kinds';
import type { Layer } from '../diary/layer';
import type { QueuedWrite } from '../disk/stored';

interface Named {
  name?: string;
  firstName?: string;
  lastName?: string;
  clientId?: string;
}

const nameOf = ({ name, firstName, lastName }: Named = {}) =>
  name ?? [firstName, lastName].filter(Boolean).join(' ');

/** A write's record in words: "client Anna Frick", "visit for Anna Frick". */
export function recordName({ tables }: Layer, write: Write) {
  const kind = recordKinds[write.table];
  const row = {
    ...tables[write.table].get(write.id),
    ...(write.kind === 'put' && write.fields),
  } as Named;
  const client =
    row.clientId && nameOf(tables.clients.get(row.clientId) as Named);
  return client ? `${kind} for ${client}` : `${kind} ${nameOf(row)}`.trim();
}

export const recordOf = (write: QueuedWrite) =>
  write.record ?? recordKinds[write.table];
