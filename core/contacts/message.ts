import { findPhoneNumbersInText } from 'libphonenumber-js/max';
import { limits } from '../limits';
import type { ContactDraft } from './draft';
import { entryOf } from './entry';
import { readHeading, type Role } from './headings';
import { addressesInMessage } from './message-address';
import { nameInMessage } from './message-name';
import { type Country, phoneRegion } from './phone';
import { rawContact } from './raw-contact';
import { distinct, tidyText } from './tidy';

const emailPattern =
  /[\p{L}\d][\p{L}\d._%+'-]{0,63}@[\p{L}\d-]+(\.[\p{L}\d-]+)+/gu;
// What a chat app puts before each copied message: "[12/01/2027, 09:14] ".
const timeStamp = /^\[[\d\s,.:/apm-]{5,30}\] ?/gim;

/** The values of lines such as "Name: …", as a booking form sends them. */
function labelledValues(text: string) {
  const values: Partial<Record<Role, string>> = {};
  for (const [, label = '', value] of text.matchAll(
    /^([^:\n]{2,30}): ?(.+)$/gm,
  )) {
    values[readHeading(label).role] ??= value;
  }
  return values;
}

const only = (values: string[]) => {
  const [value = '', another] = distinct(values);
  return another ? '' : value;
};

/**
 * Picks a name, numbers, an e-mail address and a postal address out of an
 * English, French or German message. What is unsure stays empty.
 */
export function readMessage(message: string, country: Country): ContactDraft {
  let text = tidyText(message.slice(0, limits.noteChars))
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(timeStamp, '');
  /** Takes found details out, so that none is read as part of another. */
  const take = (found: string[]) => {
    for (const detail of found) text = text.replace(detail, '\n');
    return found;
  };

  const emails = take(text.match(emailPattern) ?? []);
  const numbers = take(
    findPhoneNumbersInText(text, { defaultCountry: phoneRegion(country) }).map(
      ({ startsAt, endsAt }) => text.slice(startsAt, endsAt),
    ),
  );
  const stated = labelledValues(text);
  const addresses = take(addressesInMessage(text));
  const amongDetails = [...emails, ...numbers, ...addresses].length > 0;

  const { firstName = '', lastName = '', fullName = '' } = labelledValues(text);
  const statedName = firstName
    ? { firstName, lastName: lastName || fullName }
    : { lastName, fullName };
  const street =
    only(addresses).replace(/,? (in|à) /, ', ') ||
    (stated.address ?? stated.street ?? '');

  return entryOf(
    rawContact({
      ...(firstName || lastName || fullName
        ? statedName
        : nameInMessage(text, amongDetails)),
      phones: numbers.map((value) => ({ label: '', value })),
      emails: [only(emails)],
      addresses: street
        ? [{ label: '', street, postcode: stated.postcode, town: stated.town }]
        : [],
    }),
    country,
  ).draft;
}
