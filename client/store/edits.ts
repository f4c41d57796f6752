import type { NewFields, TableName } from '@roundbrush/core/records/tables';

interface Target {
  table: TableName;
  id: string;
}

export type Edit = Target &
  (
    | { kind: 'create' | 'update'; fields: Record<string, unknown> }
    | { kind: 'remove'; mergeInto?: string }
  );

/** Stores all the edits or none. Rejects with a message fit to show. */
export type Save = (edits: readonly Edit[]) => Promise<void>;

/** A new row. If the id is in use, the row is replaced. */
export const create = <T extends TableName>(
  table: T,
  fields: NewFields<T>,
  id: string,
): Edit => ({
  kind: 'create',
  table,
  id,
  fields,
});

/** Fields that are left out, undefined or unchanged stay as they are. */
export const update = <T extends TableName>(
  table: T,
  id: string,
  fields: Partial<NewFields<T>>,
): Edit => ({ kind: 'update', table, id, fields });

/** Deletes a row and all that hangs on it, unless `mergeInto` inherits that. */
export const remove = (
  table: TableName,
  id: string,
  options: { mergeInto?: string } = {},
): Edit => ({ kind: 'remove', table, id, ...options });
