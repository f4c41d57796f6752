import { fullName } from '../clients/name';
import { fileText } from './decode';
import { type Entry, entryOf } from './entry';
import { ContactFileError } from './file-error';
import { bodyOf, guessLayout, type Layout } from './layout';
import type { Country } from './phone';
import { looksGarbled } from './problems';
import type { RawContact } from './raw-contact';
import { readTable, type TableRow } from './table';
import { tableContacts } from './table-contacts';
import { isVCard, readVCards } from './vcard';
import { mapWork, partOf, type Work } from './work';

export interface Table {
  rows: TableRow[];
  layout: Layout;
}

/** What an import starts from: contacts, or a table whose columns can be chosen. */
export type Source = { contacts: RawContact[] } | Table;

/** Goes by what is in the file, not by its name. Throws a `ContactFileError`. */
export function* openContactFile(bytes: Uint8Array): Work<Source> {
  const text = fileText(bytes);
  if (isVCard(text)) return { contacts: yield* readVCards(text) };

  const rows = yield* readTable(text);
  const layout = rows.length > 0 ? guessLayout(rows) : null;
  if (!layout || bodyOf(rows, layout).length === 0) {
    throw new ContactFileError(
      'This file holds no contacts, only headings or empty rows.',
    );
  }
  return { rows, layout };
}

/** Where many accents are plainly wrong, those that look right are wrong too. */
function checkLetters(entries: Entry[]) {
  const accented = entries
    .map(({ draft }) => fullName(draft))
    .filter((name) => /[^ -~]/.test(name));
  const garbled = accented.filter(looksGarbled);
  if (garbled.length > Math.max(1, accented.length / 4)) {
    throw new ContactFileError(
      `This file’s accented letters come out garbled, as in “${garbled[0]}”. Save it again as “CSV UTF-8”.`,
    );
  }
}

export function* entriesOf(source: Source, country: Country): Work<Entry[]> {
  const read = (contacts: RawContact[]) =>
    mapWork(contacts, (contact) => entryOf(contact, country));
  if ('contacts' in source) return yield* read(source.contacts);

  const contacts = yield* partOf(
    tableContacts(source.rows, source.layout),
    0,
    0.2,
  );
  const entries = yield* partOf(read(contacts), 0.2, 1);
  checkLetters(entries);
  return entries;
}
