import { dequal } from 'dequal/lite';
import { fieldGroups, type TableName } from '../records/tables';

type Values = Record<string, unknown>;

/**
 * The fields of `after` that differ from `before`, with the rest of their
 * groups, and what they held. Null if nothing differs.
 */
export function changedFields(table: TableName, before: Values, after: Values) {
  const groups: string[][] = fieldGroups[table] ?? [];
  const names = Object.keys(after)
    .filter((name) => !dequal(before[name], after[name]))
    .flatMap((name) => groups.find((group) => group.includes(name)) ?? name);
  if (names.length === 0) return null;
  const pick = (values: Values) =>
    Object.fromEntries(names.map((name) => [name, values[name]]));
  return { fields: pick(after), previous: pick(before) };
}
