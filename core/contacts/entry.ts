import { distinctTags } from '../clients/tag-list';
import { limits } from '../limits';
import { addressLines } from './address-line';
import type { ContactDraft } from './draft';
import { isPersonalLabel } from './labels';
import { nameOf } from './names';
import type { Country } from './phone';
import { isEmail, type Problem, problemsOf } from './problems';
import { type RawContact, rawContact } from './raw-contact';
import { readNumbers } from './raw-numbers';
import { distinct, tidyText, tidyValue } from './tidy';

/** One contact on its way into the client file. */
export interface Entry {
  /** Where to find it in its file, such as "Row 12". */
  place: string;
  draft: ContactDraft;
  problems: Problem[];
  /**
   * The hairdresser's word: `keep` it whatever the doubts, or add it as a
   * `separate` person though it seems to be here already.
   */
  choice?: 'keep' | 'separate';
  mendedByHand?: boolean;
}

function emailsIn(cell: string) {
  const text = tidyValue(cell.replace(/:::|mailto:/gi, ' '));
  const words = text.split(/[ ,;<>]+/);
  const emails = words.filter((word) => word.includes('@'));
  // "ann smith@example.org" is a slip, and "Ann <ann@example.org>" is not.
  const whole =
    text.includes('<') || words.every((word) => /@|^[/|]?$/.test(word));
  return whole && emails.length > 0 && emails.every(isEmail) ? emails : [text];
}

const MAX_TAG_CHARS = 60;
// Groups that Google and Android put everybody in.
const builtInGroup =
  /^(\* .*|my ?contacts|starred( in android)?|imported .*\d.*)$/i;

/** Makes a client's details of a contact. What has no field goes to the notes. */
export function entryOf(raw: RawContact, country: Country): Entry {
  const numbers = readNumbers(raw.phones, country);
  const [email = '', ...moreEmails] = distinct(
    raw.emails.flatMap(emailsIn),
  ).sort((a, b) => Number(isEmail(b)) - Number(isEmail(a)));
  const [address = '', ...moreAddresses] = addressLines(raw.addresses, country);

  const listed = distinctTags(raw.tags.map(tidyValue)).filter(
    (tag) => tag && !builtInGroup.test(tag),
  );
  const tags = listed
    .filter((tag) => tag.length <= MAX_TAG_CHARS)
    .slice(0, limits.tags);
  const mainLabel = numbers[0]?.label ?? '';
  const surplusNumbers = numbers.splice(1 + limits.otherPhones);

  const draft: ContactDraft = {
    ...nameOf(raw),
    phone: numbers[0]?.stored ?? '',
    otherPhones: numbers
      .slice(1)
      .map(({ label, stored }) => ({ label, number: stored })),
    email,
    address,
    accessNotes: distinct(raw.accessNotes.map(tidyText)).join('\n'),
    preferences: distinct([
      ...raw.notes.map(tidyText),
      isPersonalLabel(mainLabel) ? `Main number: ${mainLabel}` : '',
      ...moreEmails.map((other) => `Other e-mail: ${other}`),
      ...moreAddresses.map((other) => `Other address: ${other}`),
      ...surplusNumbers.map(({ stored }) => `Other number: ${stored}`),
      ...listed.filter((tag) => !tags.includes(tag)),
    ]).join('\n'),
    tags,
  };
  const doubts = new Map(numbers.map(({ stored, doubt }) => [stored, doubt]));
  const faults = distinct(raw.faults).map((message) => ({
    field: '',
    message,
    blocking: false,
  }));
  return {
    place: raw.place,
    draft,
    problems: [...faults, ...problemsOf(draft, doubts)],
  };
}

/** Drafts of one person as one contact, the first one's details leading. */
export const contactOf = (lead: ContactDraft, ...more: ContactDraft[]) => {
  const drafts = [lead, ...more];
  return rawContact({
    firstName: lead.firstName,
    lastName: lead.lastName,
    phones: drafts.flatMap(({ phone, otherPhones }) => [
      { label: '', value: phone, main: true },
      ...otherPhones.map(({ label, number }) => ({ label, value: number })),
    ]),
    emails: drafts.map(({ email }) => email),
    addresses: drafts.map(({ address }) => ({ label: '', street: address })),
    accessNotes: drafts.map(({ accessNotes }) => accessNotes),
    notes: drafts.map(({ preferences }) => preferences),
    tags: drafts.flatMap(({ tags }) => tags),
  });
};
