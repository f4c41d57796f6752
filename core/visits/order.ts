import type { RowMeta } from '../records/tables';

const descending = (a: string, b: string) => Number(a < b) - Number(a > b);

/** Sorts by a date or an instant. Of two on one day, the later entry leads. */
export const newestFirst = <
  Field extends string,
  Item extends Pick<RowMeta, 'id' | 'createdAt'> & Record<Field, string>,
>(
  rows: readonly Item[],
  field: Field,
) =>
  [...rows].sort(
    (a, b) =>
      descending(a[field], b[field]) ||
      descending(a.createdAt, b.createdAt) ||
      descending(a.id, b.id),
  );
