import type { PutWrite } from '@roundbrush/core/api/sync';
import { instant } from '@roundbrush/core/records/fields';
import type { TableName } from '@roundbrush/core/records/tables';
import {
  type Checked,
  validateFields,
} from '@roundbrush/core/records/validate';
import {
  copyOf,
  mergeCopy,
  mergeEdit,
  type Outcome,
  type Values,
  type Versioned,
} from '@roundbrush/core/sync/merge';
import { z } from 'zod';
import { invalid, Problem } from '../../problem';
import { referencesFrom } from './entry';
import type { WorkingSet } from './working-set';

/** The moments that bear on a write, on the server's clock. */
export interface Moments {
  edited: number;
  arrived: number;
  /** See `mergeCopy`. */
  lostAt: number;
}

function valid<Value>(checked: Checked<Value>) {
  if (!checked.ok) throw invalid(checked.errors);
  return checked.value;
}

const versions = z.record(z.string(), z.int().min(0)).catch({});

function merge(
  stored: Versioned | undefined,
  write: PutWrite,
  { edited, arrived, lostAt }: Moments,
): { row: Versioned; outcome: Outcome } {
  const { table, previous } = write;
  if (stored && !write.reoffer) {
    const edit = { fields: write.fields, previous, edited, arrived };
    return valid(mergeEdit(table, stored, edit));
  }
  const sent = copyOf(
    valid(validateFields(table, write.fields)),
    edited,
    write.reoffer ? versions.parse(write.fields.versions ?? {}) : {},
  );
  return {
    row: stored ? mergeCopy(table, stored, sent, lostAt) : sent,
    outcome: 'stored',
  };
}

function missingParent(field: string, parent: TableName) {
  const name = parent === 'clients' ? 'client' : 'visit';
  const message = `The ${name} that this belongs to was deleted, or never reached the server.`;
  return new Problem('missing_parent', message, { [field]: message });
}

/** Points the fields at living parents. Null if a needed one was deleted. */
function link(set: WorkingSet, write: PutWrite, next: Values, was?: Values) {
  const fields = { ...next };
  for (const { field, parent, onDelete } of referencesFrom(write.table)) {
    const id = fields[field] as string | null;
    if (id === null || id === was?.[field]) continue;
    const heir = set.heir(parent, id);
    if (heir?.row) fields[field] = heir.id;
    else if (heir && onDelete === 'unlink') fields[field] = null;
    // A copy offered after a restore is nobody's new work, so it goes quietly.
    else if (heir && write.reoffer) return null;
    else throw missingParent(field, parent);
  }
  return fields;
}

function creationTime({ createdAt }: Values, edited: number) {
  const given = instant.nullish().safeParse(createdAt);
  if (given.success) return given.data ?? new Date(edited).toISOString();
  throw invalid({ createdAt: given.error.issues[0]!.message });
}

/** Adds or edits a row, or throws a `Problem` having changed nothing. */
export function put(set: WorkingSet, write: PutWrite, at: Moments): Outcome {
  const { table, id } = write;
  const stored = set.get(table, id);
  if (stored && !stored.row) return write.reoffer ? 'stored' : 'conflict';

  const { row, outcome } = merge(stored?.row, write, at);
  if (row === stored?.row) return outcome;

  if (!stored && table === 'business-profiles' && set.liveIds(table).length) {
    throw new Problem(
      'second_profile',
      'This account has a business profile already.',
    );
  }
  const createdAt = stored?.createdAt ?? creationTime(write.fields, at.edited);
  const fields = link(set, write, row.fields, stored?.row.fields);
  if (fields) set.set({ table, id, createdAt, row: { ...row, fields } });
  else if (!stored) set.set({ table, id, row: null, mergedInto: null });
  return outcome;
}
