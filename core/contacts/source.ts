import { fileText } from './decode';
import { type Entry, entryOf } from './entry';
import { ContactFileError } from './file-error';
import { bodyOf, guessLayout, type Layout } from './layout';
import type { Country } from './phone';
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

export function* entriesOf(source: Source, country: Country): Work<Entry[]> {
  const contacts =
    'rows' in source
      ? yield* partOf(tableContacts(source.rows, source.layout), 0, 0.2)
      : source.contacts;
  const reading = mapWork(contacts, (contact) => entryOf(contact, country));
  return yield* partOf(reading, 0.2, 1);
}
