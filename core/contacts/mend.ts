import { fullName } from '../clients/name';
import type { ContactDraft } from './draft';
import { contactOf, type Entry, entryOf } from './entry';
import type { Country } from './phone';
import type { PreviewRow } from './preview';
import { mapWork } from './work';

/** Stands in for the half of a name that the hairdresser does not know. */
const NO_NAME = '–';

export const canBeSaved = ({ problems }: Entry) =>
  !problems.some(({ blocking }) => blocking);

export const hasName = ({ draft }: Entry) => fullName(draft) !== '';

/** The entry with what was typed over it, read and checked afresh. */
export const mended = (entry: Entry, typed: ContactDraft, country: Country) =>
  entryOf({ ...contactOf(typed), place: entry.place }, country);

const isWords = (number: string) =>
  !/^[+(\d][^\p{L}]*( ext\. \d+)?$/u.test(number);

/**
 * Waves an entry through: half a name gets a dash, and what is no number or
 * e-mail address moves to the notes. One with no name at all stays as it is.
 */
export function keptAsItIs(entry: Entry, country: Country): Entry {
  const { draft, problems } = entry;
  if (!hasName(entry)) return entry;

  const contact = contactOf(draft);
  const phones = contact.phones.filter(({ value }) => value);
  const badEmail = problems.some(({ field }) => field === 'email');
  const kept = entryOf(
    {
      ...contact,
      place: entry.place,
      firstName: draft.firstName || NO_NAME,
      lastName: draft.lastName || NO_NAME,
      phones: phones.filter(({ value }) => !isWords(value)),
      emails: badEmail ? [] : contact.emails,
      notes: [
        ...contact.notes,
        ...phones
          .filter(({ value }) => isWords(value))
          .map(({ label, value }) => `${label || 'Phone'}: ${value}`),
        badEmail ? `E-mail: ${draft.email}` : '',
      ],
    },
    country,
  );
  return canBeSaved(kept) ? { ...kept, choice: 'keep' } : entry;
}

/** The entries, with those of `rows` waved through. */
export function keepingAll(
  entries: readonly Entry[],
  rows: readonly PreviewRow[],
  country: Country,
) {
  const chosen = new Set(rows.map(({ index }) => index));
  return mapWork(entries, (entry, index) =>
    chosen.has(index) ? keptAsItIs(entry, country) : entry,
  );
}

/**
 * What saving a mended row makes of it. It overrules only what the hairdresser
 * was shown: a likeness that the mending itself brings up is still queried.
 */
export function settled(
  row: PreviewRow,
  entry: Entry,
  country: Country,
): Entry {
  const overruled =
    entry.problems.length > 0 || row.problems.some(({ field }) => !field);
  const usual = row.choice ?? (overruled ? 'keep' : undefined);
  return {
    ...keptAsItIs(entry, country),
    choice: row.verdict === 'known' ? 'separate' : usual,
    mendedByHand: true,
  };
}
