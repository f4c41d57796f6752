import { checkContactCount } from './file-error';
import { kindAmong } from './labels';
import { type RawContact, rawContact } from './raw-contact';
import {
  type CardProperty,
  propertyName,
  readProperty,
  unfoldedLines,
} from './vcard-lines';
import type { Work } from './work';

/** Marks our own export, whose preferred number is the main one. */
export const PRODUCT_ID = '-//Roundbrush//Clients//EN';
export const ACCESS_NOTES = 'x-roundbrush-access';

const wanted = new Set([
  ...'n fn nickname org tel email adr label note categories'.split(' '),
  ...['prodid', 'x-ablabel', ACCESS_NOTES],
]);

export const isVCard = (text: string) =>
  /^[ \t\ufeff]*BEGIN:VCARD[ \t]*$/im.test(text.slice(0, 2000));

const technicalType = /^(pref|voice|text|msg|video|internet|postal|parcel)$/i;

function labelOf({ group, types }: CardProperty, labels: Map<string, string>) {
  const own = types.filter((type) => !technicalType.test(type));
  return (
    (group && labels.get(group)) ||
    kindAmong(own.map((type) => type.toLowerCase())) ||
    (own[0] ?? '').replace(/^x-/i, '')
  );
}

interface Card {
  properties: CardProperty[];
  faults: string[];
}

function contactOfCard({ properties, faults }: Card, position: number) {
  const all = (name: string) =>
    properties
      .filter((property) => property.name === name)
      .sort((a, b) => Number(b.preferred) - Number(a.preferred));
  const texts = (name: string) => all(name).flatMap(({ values }) => values);
  const labels = new Map(
    all('x-ablabel').map(({ group, values }) => [group, values.join()]),
  );
  const ours = texts('prodid').includes(PRODUCT_ID);
  const [lastName = '', firstName = '', middleName = ''] =
    all('n')[0]?.values ?? [];

  const addresses = all('adr').map((adr) => {
    const [box, flat, street = '', town, region, postcode, country] =
      adr.values;
    const extra = [flat, box].join('\n');
    const lines = street ? { street, extra } : { street: extra.trim() };
    const label = labelOf(adr, labels);
    return { label, ...lines, town, region, postcode, country };
  });
  const printed = texts('label').map((street) => ({ label: '', street }));

  return rawContact({
    place: `Card ${position}`,
    firstName,
    middleName,
    lastName,
    fullName: ['fn', 'nickname', 'org'].flatMap(texts).find(Boolean) ?? '',
    phones: all('tel').map((tel) => ({
      label: labelOf(tel, labels),
      value: tel.values.join(),
      main: ours && tel.preferred,
    })),
    emails: texts('email'),
    addresses: addresses.length > 0 ? addresses : printed,
    accessNotes: texts(ACCESS_NOTES),
    notes: texts('note'),
    tags: texts('categories'),
    faults,
  });
}

const CUT_SHORT = 'This card is cut short, so details may be missing';

/** Reads vCard 2.1, 3.0 and 4.0. A damaged card spoils no other. */
export function* readVCards(text: string): Work<RawContact[]> {
  const contacts: RawContact[] = [];
  let card: Card | null = null;
  const close = (open: Card) => {
    contacts.push(contactOfCard(open, contacts.length + 1));
    checkContactCount(contacts.length);
  };

  for (const [line, end] of unfoldedLines(text)) {
    const name = propertyName(line) ?? '';
    if (name === 'begin') {
      if (card) close({ ...card, faults: [CUT_SHORT] });
      card = { properties: [], faults: [] };
    } else if (name === 'end') {
      if (card) close(card);
      card = null;
    } else if (wanted.has(name)) {
      // Joining files can hide a card's BEGIN behind the last card's END.
      card ??= { properties: [], faults: [] };
      try {
        card.properties.push(readProperty(line));
      } catch {
        card.faults.push(
          `This card’s ${name.toUpperCase()} line is unreadable`,
        );
      }
    }
    yield end / text.length;
  }
  if (card) close({ ...card, faults: [CUT_SHORT] });
  return contacts;
}
