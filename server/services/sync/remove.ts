import type { DeleteWrite } from '@roundbrush/core/api/sync';
import { references } from '@roundbrush/core/records/tables';
import type { Outcome } from '@roundbrush/core/sync/merge';
import { invalid, Problem } from '../../problem';
import type { LiveEntry, Target } from './entry';
import type { Moments } from './put';
import type { WorkingSet } from './working-set';

function relinked(
  child: LiveEntry,
  field: string,
  parentId: string | null,
  { edited, arrived }: Moments,
): LiveEntry {
  const { fields, times, updatedAt } = child.row;
  const version = Math.max(edited, updatedAt + 1);
  return {
    ...child,
    row: {
      fields: { ...fields, [field]: parentId },
      times: { ...times, [field]: { edited, version, arrived } },
      updatedAt: version,
    },
  };
}

function bury(
  set: WorkingSet,
  { table, id }: Target,
  mergedInto: string | null,
  at: Moments,
) {
  // Children change first, so no page of a pull holds only the parent's end.
  for (const reference of references.filter(({ parent }) => parent === table)) {
    for (const child of set.children(reference, id)) {
      if (mergedInto || reference.onDelete === 'unlink') {
        set.set(relinked(child, reference.field, mergedInto, at));
      } else {
        bury(set, child, null, at);
      }
    }
  }
  set.set({ table, id, row: null, mergedInto });
}

function survivorOf(set: WorkingSet, { table, id, mergeInto }: DeleteWrite) {
  if (!mergeInto) return null;
  if (table !== 'clients') {
    throw invalid({ mergeInto: 'Only clients can be merged' });
  }
  const survivor = set.heir(table, mergeInto);
  if (survivor?.row && survivor.id !== id) return survivor.id;
  throw new Problem(
    'missing_parent',
    'The client to merge into is gone, so this one was kept.',
  );
}

/** Deletes a row and what hangs on it, or throws a `Problem` before any change. */
export function remove(
  set: WorkingSet,
  write: DeleteWrite,
  at: Moments,
): Outcome {
  const stored = set.get(write.table, write.id);
  if (stored && !stored.row) return 'stored';
  bury(set, write, survivorOf(set, write), at);
  const editedSince = Object.values(stored?.row.times ?? {}).some(
    ({ edited }) => edited > at.edited,
  );
  return editedSince && !write.reoffer ? 'overrode' : 'stored';
}
