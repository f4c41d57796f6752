import Papa from 'papaparse';
import { checkContactCount, ContactFileError } from './file-error';
import { knownHeadings, TOP_ROWS } from './headings';
import type { Work } from './work';

export interface TableRow {
  /** As a spreadsheet numbers it, empty rows counted. */
  number: number;
  cells: string[];
}

const MAX_COLUMNS = 1000;
const WINDOW_CHARS = 200_000;
// On a tie the comma loses, as it also stands inside names and addresses.
const separators = ['\t', ';', '|', ','];

/** The apostrophe or ="…" that keeps a cell text in a spreadsheet is not data. */
const unguarded = (cell: string) =>
  cell.trim().replace(/^'(?='*[=+\-@])|^="(.*)"$/, '$1');

// Papa's own guess is misled by title rows, and gives up on a single column.
function bestSeparator(text: string) {
  const scores = separators.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, WINDOW_CHARS / 10), {
      delimiter,
      newline: '\n',
      skipEmptyLines: 'greedy',
    });
    const rows = data.slice(0, TOP_ROWS);
    const scoreOf = (row: string[]) => {
      const known = knownHeadings(row);
      const alike = rows.filter(({ length }) => length === row.length).length;
      if (row.length === 1) return known && row === rows[0] ? alike - 0.5 : 0;
      return (known > 1 ? known * TOP_ROWS : 0) + alike;
    };
    return Math.max(0, ...rows.map(scoreOf));
  });
  return separators[scores.indexOf(Math.max(...scores))];
}

/** The rows of a CSV file that hold a letter or a digit, whatever its separator. */
export function* readTable(whole: string): Work<TableRow[]> {
  const [hint = '', stated] = /^"?sep=(.)"?[,;\t ]*\n/i.exec(whole) ?? [];
  // Typed lists put a space before a quoted cell, which hides the quote from Papa.
  const text = whole
    .slice(hint.length)
    .replace(/([,;|\t]) {1,20}"(?!")/g, '$1"');
  const delimiter = stated ?? bestSeparator(text);
  const rows: TableRow[] = [];
  let number = 0;

  // A window's last row may be cut off, so the next window starts with it.
  for (let start = 0; start < text.length;) {
    const window = text.slice(start, start + WINDOW_CHARS);
    const isLast = start + window.length === text.length;
    let read = 0;
    Papa.parse<string[]>(isLast ? `${window}\n` : window, {
      delimiter,
      newline: '\n',
      step({ data, errors, meta }, parser) {
        const cutOff = !isLast && meta.cursor >= window.length;
        const swallowsRows =
          errors.length > 0 && data.some((cell) => cell.includes('\n'));
        if (cutOff || swallowsRows) return parser.abort();
        read = meta.cursor;
        number += 1;
        const cells = data.map(unguarded);
        while (cells[cells.length - 1] === '') cells.pop();
        if (/[\p{L}\p{N}]/u.test(cells.join(''))) rows.push({ number, cells });
      },
    });
    if (read === 0) {
      throw new ContactFileError(
        window.includes('"')
          ? `Row ${number + 1} has a quotation mark (") that is not closed. Remove it and try again.`
          : `Row ${number + 1} is too long to be a contact.`,
      );
    }
    checkContactCount(rows.length - TOP_ROWS);
    start += read;
    yield start / text.length;
  }

  const wide = rows.find(({ cells }) => cells.length > MAX_COLUMNS);
  if (wide) {
    throw new ContactFileError(
      `Row ${wide.number} has more than ${MAX_COLUMNS} columns.`,
    );
  }
  return rows;
}
