import type { z } from 'zod';
import { fieldGroups, type TableName, tableFields } from '../records/tables';
import { type Checked, validateFields } from '../records/validate';

export type Values = Record<string, unknown>;

/** When a field last changed, in milliseconds on the server's clock. */
export interface FieldTimes {
  /** The edit was made. Decides conflicts. */
  edited: number;
  /** The row's `updatedAt` right after it. Orders copies of the field. */
  version: number;
  /** The edit reached the server. Absent if the field came with a whole row. */
  arrived?: number;
}

/** A row with the history that merging needs. */
export interface Versioned {
  fields: Values;
  updatedAt: number;
  /** By field. `*` stands for all that have not changed since the first. */
  times: Record<string, FieldTimes>;
}

export interface Edit {
  fields: Values;
  previous?: Values;
  edited: number;
  arrived: number;
}

export type Outcome = 'stored' | 'overrode' | 'conflict';

// A difference this small is the request's time on the way, not a wrong clock.
const TRANSIT_MS = 2000;

/** An edit's time on the server's clock, and never in the future. */
export function serverTime(edited: number, sentAt: number, now: number) {
  const error = Math.abs(sentAt - now) > TRANSIT_MS ? sentAt - now : 0;
  return Math.max(0, Math.min(edited - error, now));
}

export const firstVersion = (fields: Values, edited: number): Versioned => ({
  fields,
  updatedAt: edited,
  times: { '*': { edited, version: edited } },
});

const schemasOf = (table: TableName): Record<string, z.ZodType> =>
  tableFields[table].shape;

/** Every field of the table, in its group or alone. */
function groupsOf(table: TableName): string[][] {
  const groups: string[][] = fieldGroups[table] ?? [];
  const grouped = groups.flat();
  const alone = Object.keys(schemasOf(table)).filter(
    (field) => !grouped.includes(field),
  );
  return [...groups, ...alone.map((field) => [field])];
}

/** The field, if any, that the rest of its group only describes. */
const leadOf = (fields: string[]) =>
  fields.find((field) => ['address', 'baseAddress', 'status'].includes(field));

// Both sides have been through the schema, which puts keys in one order.
const same = (a: unknown, b: unknown) =>
  a === b || JSON.stringify(a) === JSON.stringify(b);

const differing = (group: string[], a: Values, b: Values) =>
  group.filter((field) => !same(a[field], b[field]));

const timesOf = (row: Versioned, field: string) =>
  row.times[field] ?? row.times['*']!;

const latest = (row: Versioned, group: string[], time: keyof FieldTimes) =>
  Math.max(...group.map((field) => timesOf(row, field)[time] ?? 0));

/** The known fields of `values`, as stored. A faulty one stays as it is. */
function normalised(table: TableName, values: Values): Values {
  const known: Values = {};
  for (const [field, schema] of Object.entries(schemasOf(table))) {
    if (values[field] === undefined) continue;
    const parsed = schema.safeParse(values[field]);
    known[field] = parsed.success ? parsed.data : values[field];
  }
  return known;
}

/** What an edit asks for. A new address never keeps the old coordinates. */
function wanted(group: string[], stored: Values, sent: Values): Values {
  const lead = leadOf(group);
  const replaced = lead && lead in sent && !same(sent[lead], stored[lead]);
  const unsent = (field: string) => (replaced ? null : stored[field]);
  return Object.fromEntries(
    group.map((field) => [field, field in sent ? sent[field] : unsent(field)]),
  );
}

/** Judges a group that this edit and an earlier arrival both changed. */
function wins(
  stored: Versioned,
  { ours, theirs, changes }: Record<'ours' | 'theirs' | 'changes', string[]>,
  edited: number,
) {
  const lead = leadOf(changes);
  if (!lead) return edited >= latest(stored, theirs, 'edited');
  // A move beats coordinates found for the old address, however much later.
  if (ours.includes(lead) !== theirs.includes(lead)) return ours.includes(lead);
  return edited >= timesOf(stored, lead).edited;
}

/** Lays an edit over the stored row. `row` is `stored` itself if all of it lost. */
export function mergeEdit(
  table: TableName,
  stored: Versioned,
  { edited, arrived, ...edit }: Edit,
): Checked<{ row: Versioned; outcome: Outcome }> {
  const sent = normalised(table, edit.fields);
  const previous = normalised(table, edit.previous ?? {});
  const groups = groupsOf(table).filter((group) =>
    group.some((field) => field in sent),
  );
  // No rule spans two groups, so any mix of this row and the stored one is valid.
  const asked = validateFields(
    table,
    Object.assign(
      { ...stored.fields },
      ...groups.map((group) => wanted(group, stored.fields, sent)),
    ),
  );
  if (!asked.ok) return asked;
  const values: Values = asked.value;

  const version = Math.max(edited, stored.updatedAt + 1);
  const fields = { ...stored.fields };
  const times: Versioned['times'] = {};
  let outcome: Outcome = 'stored';

  for (const group of groups) {
    const given = group.filter((field) => field in sent);
    const ours = differing(given, previous, values);
    const theirs = differing(given, previous, stored.fields);
    const changes = differing(group, stored.fields, values);
    if (changes.length > 0 && theirs.length > 0) {
      if (ours.length === 0) continue;
      if (!wins(stored, { ours, theirs, changes }, edited)) {
        outcome = 'conflict';
        continue;
      }
      if (outcome === 'stored') outcome = 'overrode';
    }
    for (const field of [...ours, ...changes]) {
      const was = timesOf(stored, field);
      fields[field] = values[field];
      times[field] = {
        ...(changes.includes(field) ? { version, arrived } : was),
        edited: Math.max(edited, was.edited),
      };
    }
  }

  const row =
    Object.keys(times).length > 0
      ? { fields, updatedAt: version, times: { ...stored.times, ...times } }
      : stored;
  return { ok: true, value: { row, outcome } };
}

/** What a copy of an edited row must carry, to be weighed field by field. */
export const versionsOf = ({ times }: Versioned) =>
  Object.keys(times).length > 1
    ? Object.fromEntries(
        Object.entries(times).map(([field, { version }]) => [field, version]),
      )
    : undefined;

/** A row as a phone offers it back. No field is newer than the row. */
export function copyOf(
  fields: Values,
  updatedAt: number,
  versions: Record<string, number> = {},
) {
  const copy = firstVersion(fields, updatedAt);
  for (const field of ['*', ...Object.keys(fields)]) {
    if (versions[field] === undefined) continue;
    const version = Math.min(versions[field], updatedAt);
    copy.times[field] = { edited: version, version };
  }
  return copy;
}

/**
 * Takes back what a restore from backup lost, from a phone's copy of the row.
 * The newer field wins, except over edits that arrived after `lostAt`, a moment
 * between the backup and the restore: no copy from before can know of those.
 */
export function mergeCopy(
  table: TableName,
  stored: Versioned,
  copy: Versioned,
  lostAt: number,
): Versioned {
  const newer = groupsOf(table)
    .filter(
      (group) =>
        latest(stored, group, 'version') < latest(copy, group, 'version') &&
        latest(stored, group, 'arrived') <= lostAt,
    )
    .flat();
  if (newer.length === 0 && copy.updatedAt <= stored.updatedAt) return stored;

  const fields = { ...stored.fields };
  const times = { ...stored.times };
  for (const field of newer) {
    fields[field] = copy.fields[field];
    times[field] = timesOf(copy, field);
  }
  const updatedAt = Math.max(copy.updatedAt, stored.updatedAt);
  return { fields, times, updatedAt };
}
