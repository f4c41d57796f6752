import {
  type Column,
  column,
  knownHeadings,
  readHeading,
  readPhoneHeading,
  type Role,
  TOP_ROWS,
} from './headings';
import { looksLikeNumber } from './raw-numbers';
import type { TableRow } from './table';
import { tidyValue } from './tidy';

/** How a table is to be read. */
export interface Layout {
  /** The position of the headings among the rows, or of the first contact. */
  top: number;
  hasHeadings: boolean;
  columns: Column[];
  /** Names were guessed from the cells, so the hairdresser should check. */
  guessed: boolean;
}

const SAMPLE_ROWS = 100;

const looksLikeEmail = (cell: string) => /\S@\S/.test(cell);
const holdsDetails = ({ cells }: TableRow) =>
  cells.some((cell) => looksLikeEmail(cell) || looksLikeNumber(cell));
const filled = ({ cells }: TableRow) => cells.filter(Boolean).length;

type Start = Pick<Layout, 'top' | 'hasHeadings'>;

export const headingsOf = (rows: readonly TableRow[], start: Start) =>
  (start.hasHeadings && rows[start.top]?.cells) || [];

const total = /^((grand |sub-?)?totals?|summe|gesamt)\b[\d\s.,:'’]*$/i;

/** The rows that are contacts: no titles, totals or repeated headings. */
export function bodyOf(rows: readonly TableRow[], start: Start) {
  const headings = headingsOf(rows, start);
  const isContact = ({ cells }: TableRow) =>
    cells.some((cell, at) => cell !== headings[at]) &&
    !(
      total.test(cells.find(Boolean) ?? '') &&
      total.test(cells.join(' ').trim())
    );
  return rows.slice(start.top).filter(isContact);
}

/** What an import passes over, so that the preview can say so. */
export function unreadParts(rows: readonly TableRow[], layout: Layout) {
  const body = bodyOf(rows, layout);
  const read = new Set([...body, layout.hasHeadings && rows[layout.top]]);
  return {
    rows: rows.filter((row) => !read.has(row)).map(({ number }) => number),
    columns: filledColumns(rows, layout)
      .filter(({ at }) => layout.columns[at]?.role === 'skip')
      .map(({ name }) => name),
  };
}

/** The columns that hold anything, each with a name and its first values. */
export function filledColumns(rows: readonly TableRow[], start: Start) {
  const headings = headingsOf(rows, start);
  return samplesOf(bodyOf(rows, start), 3)
    .map((samples, at) => ({
      at,
      name: headings[at] || `Column ${at + 1}`,
      samples,
    }))
    .filter(({ samples }) => samples.length > 0);
}

/** The first values of each column. */
function samplesOf(body: readonly TableRow[], count: number) {
  const samples: string[][] = [];
  for (const { cells } of body) {
    cells.forEach((cell, at) => {
      const values = (samples[at] ??= []);
      if (cell && values.length < count) values.push(cell);
    });
  }
  return samples;
}

function findTop(rows: readonly TableRow[]) {
  const first = rows.slice(0, TOP_ROWS);
  const known = first.map((row) =>
    holdsDetails(row) ? 0 : knownHeadings(row.cells),
  );
  const most = Math.max(...known);
  const best = known.indexOf(most);
  // A title may give the salon's number, but contacts never precede headings.
  const contactsAbove = first
    .slice(0, best)
    .filter((row) => filled(row) > 1 && holdsDetails(row));
  if (most > 1 && contactsAbove.length < 2) {
    return { top: best, hasHeadings: true };
  }

  // A title fills one cell above a wider table.
  const isWide =
    first.filter((row) => filled(row) > 1).length * 2 >= first.length;
  const top = isWide ? first.findIndex((row) => filled(row) > 1) : 0;
  const [row, ...below] = first.slice(top);
  const detailColumns = samplesOf(below, SAMPLE_ROWS).flatMap((values, at) =>
    ['phone', 'email'].includes(guessRole(values)) ? [at] : [],
  );
  // Words above a column of numbers are headings, in whatever language.
  const overDetails =
    row !== undefined &&
    !holdsDetails(row) &&
    detailColumns.some((at) => /^\D+\d?$/.test(tidyValue(row.cells[at] ?? '')));
  const hasHeadings = known[top] === 1 || overDetails;
  // With no headings a lone cell may be a name, so it is shown and not skipped.
  return { top: hasHeadings ? top : 0, hasHeadings };
}

const contents: [Role, (cell: string) => boolean][] = [
  ['email', looksLikeEmail],
  ['phone', looksLikeNumber],
  ['postcode', (cell) => /^(\d{4,5}|[A-Z]{1,2}\d\w? ?\d[A-Z]{2})$/.test(cell)],
  ['address', (cell) => /\p{L}{3}\.? \d|\d\w?,? \p{L}{2}/u.test(cell)],
  ['fullName', (cell) => /^[^\d]{1,40}[ ,][^\d]{1,40}$/.test(cell)],
  ['firstName', (cell) => /^\p{L}[^\d]{1,40}$/u.test(cell)],
];

function guessRole(cells: readonly string[]): Role {
  const values = cells.map(tidyValue).filter(Boolean);
  const match = contents.find(
    ([, fits]) => values.filter(fits).length * 2 > values.length,
  );
  return match?.[0] ?? 'skip';
}

const nameRoles: Role[] = ['firstName', 'lastName', 'fullName', 'lastFirst'];

export const hasNames = (columns: readonly Column[]) =>
  columns.some(({ role }) => nameRoles.includes(role));

/** Reads the headings, some of which depend on the rest of the table. */
function columnsOf(headings: string[], seen: Role[]): Column[] {
  const length = Math.max(headings.length, seen.length);
  const names = Array.from({ length }, (_, at) => headings[at] ?? '');
  const columns = names.map(readHeading);
  const isStreet = (other?: Column) =>
    other?.role === 'street' || other?.role === 'address';
  const isForPost = (at: number) => /^(postal|mailing)/i.test(names[at] ?? '');
  const hasHome = columns.some((own, at) => isStreet(own) && !isForPost(at));
  const has = (role: Role) => columns.some((other) => other.role === role);
  return columns.map((own, at) => {
    // "Name" beside "Vorname" is the last name, and beside "Surname" the first.
    if (own.role === 'fullName' && has('firstName') !== has('lastName')) {
      return column(has('firstName') ? 'lastName' : 'firstName');
    }
    // "Contact", "No." and "Home" head all sorts of things.
    const content = seen[at] ?? 'skip';
    const vague = ['fullName', 'houseNumber', 'address', 'phone'];
    if (vague.includes(own.role) && ['phone', 'email'].includes(content)) {
      return { ...own, role: content };
    }
    if (own.role === 'phone' && own.label === 'Home' && content === 'address') {
      return has('address') || has('street') ? own : column('address');
    }
    if (['skip', 'namedNote'].includes(own.role) && content === 'phone') {
      return readPhoneHeading(names[at] ?? '') ?? own;
    }
    if (isStreet(own) && isForPost(at) && hasHome) {
      return { ...own, label: 'Other' };
    }
    const besideStreet = [columns[at - 1], columns[at + 1]].some(isStreet);
    return own.role === 'houseNumber' && !besideStreet ? column('skip') : own;
  });
}

/** Takes the first columns of words for the name. */
function guessNames(columns: Column[], seen: Role[]) {
  const isWords = (at: number) =>
    columns[at]?.role === 'skip' && nameRoles.includes(seen[at] ?? 'skip');
  const at = columns.findIndex((_, index) => isWords(index));
  if (at < 0) return;
  if (seen[at] === 'firstName' && isWords(at + 1)) {
    columns.splice(at, 2, column('firstName'), column('lastName'));
  } else {
    columns[at] = column('fullName');
  }
}

/** Gives the details that no heading named to the columns that look like them. */
function guessDetails(columns: Column[], seen: Role[], roles: Role[]) {
  const missing = roles.filter((role) => !columns.some((c) => c.role === role));
  seen.forEach((role, at) => {
    if (columns[at]?.role !== 'skip') return;
    const before = columns[at - 1]?.role;
    if (role === 'postcode' && before !== 'address') return;
    if (missing.includes(role)) columns[at] = column(role);
    else if (missing.includes('town') && before === 'postcode') {
      if (nameRoles.includes(role)) columns[at] = column('town');
    }
  });
}

/** Finds the headings and what each column holds. */
export function guessLayout(rows: readonly TableRow[]): Layout {
  const start = findTop(rows);
  const headings = headingsOf(rows, start);
  const seen = samplesOf(bodyOf(rows, start), SAMPLE_ROWS).map(guessRole);
  const columns = columnsOf(headings, seen);

  const guessed = !hasNames(columns);
  if (guessed) guessNames(columns, seen);
  guessDetails(columns, seen, [
    'phone',
    'email',
    ...(guessed ? (['address', 'postcode', 'town'] as const) : []),
  ]);
  return { ...start, columns, guessed };
}
