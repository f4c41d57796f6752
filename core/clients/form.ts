import { z } from 'zod';
import type { ContactDraft } from '../contacts/draft';
import { type Country, formatPhone, readPhone } from '../contacts/phone';
import { type Location, locationOf, typedLocation } from '../places/location';
import { clientFields } from '../records/schemas';
import type { Fields } from '../records/tables';
import type { DayPart } from '../records/types';
import { withOtherNumbers } from './numbers';
import { splitQuery } from './search';
import { distinctTags, typedAllergies, typedTags } from './tag-list';

export type FormFields = Omit<Fields<'clients'>, 'serviceTerms' | 'importId'>;

/** The Client Form's fields, as typed. */
export interface TypedClient extends Omit<ContactDraft, 'address'> {
  location: Location;
  preferredDays: number[];
  preferredParts: DayPart[];
  // What is still in the two tag boxes is saved too: an allergy is never lost.
  newAllergy: string;
  newTag: string;
}

export const blankClient: TypedClient = {
  firstName: '',
  lastName: '',
  phone: '',
  otherPhones: [],
  email: '',
  location: typedLocation(''),
  accessNotes: '',
  preferences: '',
  tags: [],
  preferredDays: [],
  preferredParts: [],
  newAllergy: '',
  newTag: '',
};

const shownNumbers = (phones: TypedClient['otherPhones'], country: Country) =>
  phones.map(({ label, number }) => ({
    label,
    number: formatPhone(number, country),
  }));

export const typedClient = (
  client: FormFields,
  country: Country,
): TypedClient => ({
  ...blankClient,
  firstName: client.firstName,
  lastName: client.lastName,
  phone: formatPhone(client.phone ?? '', country),
  otherPhones: shownNumbers(client.otherPhones, country),
  email: client.email ?? '',
  location: locationOf(client),
  accessNotes: client.accessNotes ?? '',
  preferences: client.preferences ?? '',
  tags: client.tags,
  preferredDays: client.preferredDays,
  preferredParts: client.preferredParts,
});

const capitalised = (name: string) =>
  name === name.toLowerCase()
    ? name.replace(/(^|[\s'’-])\p{L}/gu, (start) => start.toUpperCase())
    : name;

/** A new client, begun from a search that did not find them. */
export function clientFromQuery(query: string): TypedClient {
  const { name, numbers } = splitQuery(query);
  const [firstName = '', ...rest] = name.split(' ');
  return {
    ...blankClient,
    firstName: capitalised(firstName),
    lastName: capitalised(rest.join(' ')),
    phone: numbers.join(' '),
  };
}

/** Two notes as one, with nothing said twice. */
export const joinedNotes = (...notes: (string | null | false)[]) =>
  [...new Set(notes.map((note) => note && note.trim()))]
    .filter(Boolean)
    .join('\n');

/** Fills the form from a contact or a message. What that lacks stays as typed. */
export function withDraft(
  typed: TypedClient,
  draft: ContactDraft,
  country: Country,
): TypedClient {
  const phone = formatPhone(draft.phone, country) || typed.phone;
  const others = [
    ...typed.otherPhones,
    { label: '', number: typed.phone },
    ...shownNumbers(draft.otherPhones, country),
  ];
  return {
    ...typed,
    ...withOtherNumbers(phone, others, country),
    firstName: draft.firstName || typed.firstName,
    lastName: draft.lastName || typed.lastName,
    email: draft.email || typed.email,
    location:
      draft.address && draft.address !== typed.location.address
        ? typedLocation(draft.address)
        : typed.location,
    accessNotes: joinedNotes(typed.accessNotes, draft.accessNotes),
    preferences: joinedNotes(typed.preferences, draft.preferences),
    tags: distinctTags([...typed.tags, ...draft.tags]),
  };
}

const oneLine = (text: string) => text.replace(/\s+/g, ' ').trim();

export const storedClient = (
  typed: TypedClient,
  country: Country,
): FormFields => ({
  firstName: oneLine(typed.firstName),
  lastName: oneLine(typed.lastName),
  phone: readPhone(typed.phone, country).stored || null,
  otherPhones: typed.otherPhones
    .map(({ label, number }) => ({
      label: label.trim(),
      number: readPhone(number, country).stored,
    }))
    .filter(({ number }) => number),
  email: typed.email.trim() || null,
  ...typed.location,
  address: oneLine(typed.location.address ?? '') || null,
  accessNotes: typed.accessNotes.trim() || null,
  preferences: typed.preferences.trim() || null,
  tags: distinctTags([
    ...typed.tags,
    ...typedAllergies(typed.newAllergy),
    ...typedTags(typed.newTag),
  ]),
  preferredDays: typed.preferredDays,
  preferredParts: typed.preferredParts,
});

/** Checks the form by the record's own rules. A list's error is on the list. */
export const clientForm = (country: Country) =>
  z.custom<TypedClient>().superRefine((typed, context) => {
    const { error } = clientFields.safeParse(storedClient(typed, country));
    for (const { path, message } of error?.issues ?? []) {
      const field = String(path[0]);
      const shownAt = field in typed.location ? 'location' : field;
      context.addIssue({ code: 'custom', path: [shownAt], message });
    }
  });

const differ = (a: unknown, b: unknown) =>
  JSON.stringify(a) !== JSON.stringify(b);

/**
 * Only what was edited between opening the form and saving it, so that what
 * reached the `current` row meanwhile stays.
 */
export function editedFields(
  opened: FormFields,
  saved: FormFields,
  current: FormFields,
): Partial<FormFields> {
  const edited: Partial<FormFields> = Object.fromEntries(
    Object.entries(saved).filter(([field, value]) =>
      differ(value, opened[field as keyof FormFields]),
    ),
  );
  if (edited.tags) {
    const arrived = current.tags.filter((tag) => !opened.tags.includes(tag));
    edited.tags = distinctTags([...edited.tags, ...arrived]);
  }
  return differ(locationOf(opened), locationOf(saved))
    ? { ...edited, ...locationOf(saved) }
    : edited;
}
