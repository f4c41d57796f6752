import type { Disk } from '../disk/disk';
import { itemsOf, revised } from '../disk/page';
import { type Refusal, type Stored, withLists } from '../disk/stored';
import type { Edit } from '../edits';
import type { createSave } from '../save';

const without =
  ({ write }: Refusal) =>
  (stored: Stored) =>
    withLists(stored, {
      refused: revised(stored.lists.refused, (other) =>
        other.write.writeId === write.writeId ? null : other,
      ),
    });

function editOf({ write }: Refusal, mended: Record<string, unknown>): Edit {
  const { table, id } = write;
  if (write.kind === 'delete')
    return { kind: 'remove', table, id, mergeInto: write.mergeInto };
  const kind = write.previous ? 'update' : 'create';
  return { kind, table, id, fields: { ...write.fields, ...mended } };
}

/** The writes that the server would not take, and the two ways to settle one. */
export const createRefusals = (
  disk: Disk,
  save: ReturnType<typeof createSave>,
) => ({
  list: () => [...itemsOf(disk.stored.lists.refused)],
  discard: (refusal: Refusal) => save([], without(refusal)),
  /** Saves it anew, with `mended` in place of the fields at fault. */
  resend: (refusal: Refusal, mended: Record<string, unknown> = {}) =>
    save([editOf(refusal, mended)], without(refusal)),
});
