import { tableFields } from '@roundbrush/core/records/tables';
import { revised } from '../disk/page';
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

function editOf({ write }: Refusal, mended: Record<string, string>): Edit {
  const { table, id } = write;
  if (write.kind === 'delete')
    return { kind: 'remove', table, id, mergeInto: write.mergeInto };
  const kind = write.previous ? 'update' : 'create';
  const fields = { ...write.fields, ...mended };
  for (const [name, schema] of Object.entries(tableFields[table].shape)) {
    // An optional field that was emptied is stored as null.
    if (mended[name] === '' && schema.safeParse(null).success)
      fields[name] = null;
  }
  return { kind, table, id, fields };
}

/** The writes that the server would not take, and the two ways to settle one. */
export const createRefusals = (save: ReturnType<typeof createSave>) => ({
  discard: (refusal: Refusal) => save([], without(refusal)),
  /** Saves it anew, with `mended` in place of the fields at fault. */
  resend: (refusal: Refusal, mended: Record<string, string> = {}) =>
    save([editOf(refusal, mended)], without(refusal)),
});
