import type { Write } from '@roundbrush/core/api/sync';
import { references, type TableName } from '@roundbrush/core/records/tables';
import {
  type FieldErrors,
  validateFields,
} from '@roundbrush/core/records/validate';
import { changedFields } from '@roundbrush/core/sync/changed-fields';
import { isDerived, recordKinds } from '@roundbrush/core/sync/record-kinds';
import { heirOf } from './diary/heir';
import type { Layer } from './diary/layer';
import { isLive, type QueuedWrite } from './disk/stored';
import type { Edit } from './edits';

/** A save that stored nothing. Its message is fit to show. */
export class SaveError extends Error {
  readonly fields?: FieldErrors;

  constructor(message: string, fields?: FieldErrors) {
    super(message);
    this.name = 'SaveError';
    this.fields = fields;
  }
}

const gone = (table: TableName) =>
  new SaveError(
    `This ${recordKinds[table]} has been deleted, so nothing was saved.`,
  );

type Values = Record<string, unknown>;

/** Points the fields at living parents, and names a needed one that is gone. */
function missingParent(
  draft: Layer,
  table: TableName,
  before: Values,
  fields: Values,
) {
  for (const { table: child, field, parent, onDelete } of references) {
    const id = fields[field];
    if (child !== table || typeof id !== 'string' || id === before[field])
      continue;
    const parents = draft.tables[parent];
    fields[field] = parents.get(id) ? heirOf(parents, id) : null;
    if (!fields[field] && onDelete === 'cascade') return parent;
  }
  return null;
}

/** Checks an edit against the diary, and makes its write. Null if it needs none. */
export function planWrite(
  draft: Layer,
  edit: Edit,
  stamp: Pick<Write, 'writeId' | 'updatedAt'>,
): QueuedWrite | null {
  const { table, id } = edit;
  const target = { ...stamp, table, id };
  const row = draft.tables[table].get(id);

  if (edit.kind === 'remove') {
    const { mergeInto } = edit;
    if (!isLive(row) || mergeInto === id) return null;
    if (!mergeInto) return { kind: 'delete', ...target };
    if (!isLive(draft.tables[table].get(mergeInto))) throw gone(table);
    return { kind: 'delete', ...target, mergeInto };
  }

  const before: Values = { ...row };
  const input: Values = edit.kind === 'update' ? { ...before } : {};
  for (const [name, value] of Object.entries(edit.fields)) {
    if (value !== undefined) input[name] = value;
  }
  const deleted = row ? !isLive(row) : edit.kind === 'update';
  const missing = deleted ? table : missingParent(draft, table, before, input);
  if (missing && isDerived(table)) return null;
  if (missing) throw gone(missing);

  const checked = validateFields(table, input);
  if (!checked.ok)
    throw new SaveError(Object.values(checked.errors)[0]!, checked.errors);
  if (!row) {
    const fields = { ...checked.value, createdAt: stamp.updatedAt };
    return { kind: 'put', ...target, fields, isNew: true };
  }
  const change = changedFields(table, before, checked.value);
  return change && { kind: 'put', ...target, ...change };
}
