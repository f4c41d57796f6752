import type { z } from 'zod';
import { type Fields, type TableName, tableFields } from './tables';

/** A message for each faulty field, keyed by its dotted path. */
export type FieldErrors = Record<string, string>;

export type Checked<Value> =
  { ok: true; value: Value } | { ok: false; errors: FieldErrors };

export function fieldErrors(error: z.ZodError): FieldErrors {
  const errors: FieldErrors = {};
  for (const issue of error.issues) {
    errors[issue.path.join('.')] ??= issue.message;
  }
  return errors;
}

const coordinatePairs = [
  ['lat', 'lng'],
  ['baseLat', 'baseLng'],
] as const;

function crossFieldErrors(fields: Record<string, unknown>): FieldErrors | null {
  const { start, end } = fields;
  if (typeof start === 'string' && typeof end === 'string' && end <= start) {
    return { end: 'The end must come after the start' };
  }
  for (const [lat, lng] of coordinatePairs) {
    if ((fields[lat] === null) !== (fields[lng] === null)) {
      return { [lat]: 'Give both latitude and longitude, or neither' };
    }
  }
  return null;
}

/** Checks a whole row, fills in what it may leave out, and drops other keys. */
export function validateFields<T extends TableName>(
  table: T,
  input: unknown,
): Checked<Fields<T>> {
  const parsed = tableFields[table].safeParse(input);
  if (!parsed.success) return { ok: false, errors: fieldErrors(parsed.error) };
  const errors = crossFieldErrors(parsed.data);
  return errors
    ? { ok: false, errors }
    : { ok: true, value: parsed.data as Fields<T> };
}
