import { findPhoneNumbersInText, parseDigits } from 'libphonenumber-js/max';
import { limits } from '../limits';
import type { ContactDraft } from './draft';
import { entryOf } from './entry';
import { readHeading } from './headings';
import { addressesInMessage } from './message-address';
import { nameInMessage } from './message-name';
import { type Country, phoneRegion } from './phone';
import { rawContact } from './raw-contact';
import { contactOfCells } from './row-contact';
import { distinct, tidyText } from './tidy';

const emailPattern =
  /[\p{L}\d][\p{L}\d._%+'-]{0,63}@[\p{L}\d-]+(\.[\p{L}\d-]+)+/gu;
const doorCode =
  /\b((door|gate|entry) code|key ?safe( code)?|digicode|code (porte|d['’]entrée)|türcode)( is| ist| est)? ?:? ?[a-z#*]?\d[\w#*]{2,9}/gi;
// What a chat app puts before each copied message: "[12/01/2027, 09:14] Ada: ".
const chatLead =
  /^(?:\[[\d\s,.:/apm-]{5,30}\] ?|\d[\d,.:/ apm]{12,22} - )(?:([^:\n]{1,40}): )?/gim;
const mailSender = /^(?:from|de|von) ?: "?([^<"\n]+)/gim;
const mailHeader = /^(to|cc|à|an|subject|objet|betreff) ?:.*$/gim;

const only = (values: string[]) => {
  const [value = '', another] = distinct(values);
  return another ? '' : value;
};

const WHOLE_NUMBER_DIGITS = 10;
const date = /^\d\d?[./]\d\d?[./]20\d\d\b/;

/** Valid numbers, and those written like one, which the form will query. */
function numbersIn(text: string, country: Country) {
  const options = { defaultCountry: phoneRegion(country), extended: true };
  return findPhoneNumbersInText(text, options).flatMap((found) => {
    const written = text.slice(found.startsAt, found.endsAt);
    const likeOne =
      /^([+0(]|\d{3}-\d{3}-)/.test(written) &&
      parseDigits(written).length >= WHOLE_NUMBER_DIGITS &&
      found.number.isPossible();
    return (found.number.isValid() || likeOne) && !date.test(written)
      ? [{ written, valid: found.number.isValid() }]
      : [];
  });
}

/** Reads lines such as "Name: …", as a booking form sends them, like a row. */
const statedContact = (text: string) =>
  contactOfCells(
    [...text.matchAll(/^([^:\n]{2,30}?)(?: ?: ?| [-–=] )(.*[\p{L}\d].*)$/gmu)]
      .map(([, heading = '', value = '']) => ({
        ...readHeading(heading),
        heading,
        text: value,
      }))
      // "Number" may be a phone number that could not be read.
      .filter((cell) => cell.role !== 'houseNumber' || cell.text.length < 6),
  );

/**
 * Picks a client's details out of an English, French or German message. What is
 * unsure stays empty.
 */
export function readMessage(message: string, country: Country): ContactDraft {
  const whole = tidyText(message.slice(0, limits.noteChars))
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n');
  const sender = only(
    [...whole.matchAll(chatLead), ...whole.matchAll(mailSender)].map(
      ([, name = '']) => name.trim(),
    ),
  );
  let text = whole.replace(chatLead, '').replace(mailHeader, '');
  /** Takes found details out, so that none is read as part of another. */
  const take = (found: string[]) => {
    for (const detail of found) text = text.replace(detail, '\n');
    return found;
  };
  const takeNumbers = (from: string, validOnly = false) =>
    take(
      numbersIn(from, country)
        .filter(({ valid }) => valid || !validOnly)
        .map(({ written }) => written),
    );

  const emails = take(text.match(emailPattern) ?? []);
  const accessNotes = take(text.match(doorCode) ?? []);
  const numbers = takeNumbers(text, true);
  const [statedAddress] = statedContact(text).addresses;
  const streets = take(addressesInMessage(text));
  // A house number beside a phone number hides it, until the address is out.
  numbers.push(...takeNumbers(`${text}\n${sender}`));
  const amongDetails = [...emails, ...numbers, ...streets].length > 0;

  const stated = statedContact(text);
  const { firstName, lastName, fullName } = stated;
  const statedName = firstName
    ? { firstName, lastName: lastName || fullName }
    : { lastName, fullName, lastNameFirst: stated.lastNameFirst };
  const street =
    only(streets).replace(/(?<=\d\w?|\p{Ll}),? (in|à) /u, ', ') ||
    statedAddress?.street;

  return entryOf(
    rawContact({
      ...(firstName || lastName || fullName
        ? statedName
        : nameInMessage(text, { amongDetails, sender })),
      phones: numbers.map((value) => ({ label: '', value })),
      emails: [only(emails)],
      addresses: street ? [{ label: '', ...statedAddress, street }] : [],
      accessNotes: [...accessNotes, ...stated.accessNotes],
      tags: stated.tags,
    }),
    country,
  ).draft;
}
