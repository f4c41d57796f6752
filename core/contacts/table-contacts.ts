import { checkContactCount } from './file-error';
import { bodyOf, headingsOf, type Layout } from './layout';
import type { RawContact } from './raw-contact';
import { contactOfCells } from './row-contact';
import type { TableRow } from './table';
import { mapWork, type Work } from './work';

/** One contact for each row of the table's body. */
export function tableContacts(
  rows: readonly TableRow[],
  layout: Layout,
): Work<RawContact[]> {
  const headings = headingsOf(rows, layout);
  const body = bodyOf(rows, layout);
  checkContactCount(body.length);
  // A column that many rows fill merely lacks a heading.
  const longRows = body.filter(({ cells }) => cells.length > headings.length);
  const unnamedColumn = longRows.length > Math.max(1, body.length / 2);

  return mapWork(body, ({ number, cells }) => {
    const known = cells.flatMap((text, at) => {
      const own = layout.columns[at];
      return text && own && own.role !== 'skip'
        ? [{ ...own, heading: headings[at] ?? '', text }]
        : [];
    });
    const overflows =
      layout.hasHeadings &&
      !unnamedColumn &&
      cells.length > headings.length &&
      layout.columns[cells.length - 1]?.role === 'skip';
    return {
      ...contactOfCells(known),
      place: `Row ${number}`,
      faults: overflows
        ? ['This row has more cells than headings, so details may have shifted']
        : [],
    };
  });
}
