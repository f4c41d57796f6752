import { allergyTag, isAllergyTag } from '../clients/tags';
import { type Column, MAIN_NUMBER, OWN_NOTES, type Role } from './headings';
import { type RawAddress, type RawContact, rawContact } from './raw-contact';
import { looksLikeNumber } from './raw-numbers';
import { plainDigits } from './spreadsheet-digits';
import { tidyValue } from './tidy';

interface Cell extends Column {
  heading: string;
  text: string;
}

const textsOf = (cells: Cell[], ...roles: Role[]) =>
  cells.filter(({ role }) => roles.includes(role)).map(({ text }) => text);

function addressOf(cells: Cell[]): RawAddress {
  const part = (role: Role) => textsOf(cells, role).join('\n');
  // Google gives the address whole and in parts; a sheet has one or the other.
  const formatted = cells.find(({ heading }) => /formatted/i.test(heading));
  const label = part('addressLabel') || (cells[0]?.label ?? '');
  if (formatted && !part('street')) return { label, street: formatted.text };

  // The house number stands on the side of the street where the sheet has it.
  const lines = cells.filter(
    (cell) =>
      cell !== formatted &&
      ['address', 'street', 'houseNumber'].includes(cell.role),
  );
  const street = lines.reduce((joined, { role, text }, at) => {
    const sameLine = [role, lines[at - 1]?.role].includes('houseNumber');
    const own = role === 'houseNumber' ? plainDigits(text) : text;
    return joined + (sameLine && at === 1 ? ' ' : '\n') + own;
  }, '');
  return {
    label,
    street: street.trim(),
    extra: part('extra'),
    postcode: part('postcode'),
    town: part('town'),
    region: part('region'),
    country: part('country'),
  };
}

const addressRoles: Role[] = [
  'address',
  'street',
  'houseNumber',
  'extra',
  'postcode',
  'town',
  'region',
  'country',
  'addressLabel',
];

/** Google packs addresses of one kind into the same cells: "Zug ::: Baar". */
function unpacked(cells: Cell[]) {
  const addresses: Cell[][] = [];
  for (const cell of cells) {
    cell.text.split(':::').forEach((text, at) => {
      (addresses[at] ??= []).push({ ...cell, text: text.trim() });
    });
  }
  return addresses;
}

function addressesOf(cells: Cell[]) {
  // "Home address" and a plain "Town" belong together.
  const keyOf = ({ set, label }: Cell) => set || label || 'Home';
  const parts = cells.filter(({ role }) => addressRoles.includes(role));
  return [...new Set(parts.map(keyOf))].flatMap((key) =>
    unpacked(parts.filter((cell) => keyOf(cell) === key)).map(addressOf),
  );
}

/** "44" and "07700 900123", or an area code "021" and the rest. */
function withDialCode(number: string, code = '') {
  if (!/^\+?\d{1,5}$/.test(code) || !/^(?!00)\d/.test(number)) return number;
  return `${/^[1-9]/.test(code) ? '+' : ''}${code} ${number}`;
}

const phonesOf = (cells: Cell[]) =>
  cells
    .filter(({ role }) => role === 'phone')
    .map(({ label, set, heading, text }) => ({
      label:
        cells.find((cell) => cell.role === 'phoneLabel' && cell.set === set)
          ?.text ?? label,
      value: withDialCode(text, textsOf(cells, 'dialCode')[0]),
      main: heading === MAIN_NUMBER,
    }));

/** The items of a list in one cell. Quotes keep an item with a comma whole. */
const itemsIn = (text: string) =>
  (
    text
      .replace(/ ::: /g, '\n')
      .match(/ ?"(?:[^"]|"")*"(?=$|[,;|\n])|[^,;|\n]+/g) ?? []
  ).map((item) =>
    tidyValue(item).replace(/^"(.*)"$/, (_, inner: string) =>
      inner.replace(/""/g, '"'),
    ),
  );

const MAX_ALLERGEN_CHARS = 50;
const SEE_NOTES = allergyTag('see preferences');

function allergyTagOf(item: string) {
  if (/^(yes|y|x|true|oui|ja)$/i.test(item)) return allergyTag('ask which');
  if (item.length > MAX_ALLERGEN_CHARS) return SEE_NOTES;
  return isAllergyTag(item) ? item : allergyTag(item);
}

const noAllergy =
  /^(n|false|nil|nka|ras|(no|none|aucune|pas|keine)\b.*(known|allerg\w+|connues?|bekannt))$/i;

const deniesAllergy = /\b(no|not|pas|aucune|sans|keine|nicht)\b.{0,12}allerg/i;

function tagsOf(cells: Cell[], notes: Cell[]) {
  const tags = [
    ...textsOf(cells, 'tags').flatMap(itemsIn),
    ...textsOf(cells, 'allergies')
      .flatMap(itemsIn)
      .filter((item) => item && !noAllergy.test(item))
      .map(allergyTagOf),
  ];
  // Only a tag stands out, so an allergy must not stay buried in a note.
  const buried = notes.some(
    ({ heading, text }) =>
      heading !== OWN_NOTES && isAllergyTag(text) && !deniesAllergy.test(text),
  );
  return buried && !tags.some(isAllergyTag) ? [...tags, SEE_NOTES] : tags;
}

const emailWord = /[^\s,;/]{1,64}@[^\s,;/]+/g;

/** Home-made sheets mix numbers and e-mail addresses, even within a cell. */
function sortedByContent(cell: Cell): Cell[] {
  if (cell.role !== 'phone' && cell.role !== 'email') return [cell];
  const emails = cell.text.match(emailWord) ?? [];
  if (cell.role === 'phone' && emails.length === 0) return [cell];
  const rest = cell.text
    .replace(emailWord, '')
    .replace(/^[ ,;/]+|[ ,;/]{1,5}$/g, '');
  if (cell.role === 'email' && !(rest && looksLikeNumber(rest))) return [cell];
  return [
    { ...cell, role: 'phone', text: rest },
    { ...cell, role: 'email', text: emails.join(' ') },
  ];
}

/** The contact that a row's filled cells describe. */
export function contactOfCells(row: Cell[]): RawContact {
  const cells = row.flatMap(sortedByContent);
  const first = (...roles: Role[]) => textsOf(cells, ...roles)[0] ?? '';
  const underHeading = ({ heading, text }: Cell) =>
    heading ? `${heading}: ${text}` : text;
  const worthNoting = cells.filter(
    ({ role, text }) =>
      role === 'notes' ||
      role === 'namedNote' ||
      (role === 'allergies' && text.length > MAX_ALLERGEN_CHARS),
  );
  const [firstName, lastName] = [first('firstName'), first('lastName')];

  return rawContact({
    // A column called "Name" beside one half of the name may hold all of it.
    firstName: firstName.endsWith(` ${lastName}`)
      ? firstName.slice(0, -lastName.length)
      : firstName,
    middleName: first('middleName'),
    lastName: lastName.startsWith(`${firstName} `)
      ? lastName.slice(firstName.length)
      : lastName,
    fullName: first('fullName') || first('lastFirst') || first('company'),
    lastNameFirst: !first('fullName') && first('lastFirst') !== '',
    phones: phonesOf(cells),
    emails: textsOf(cells, 'email'),
    addresses: addressesOf(cells),
    accessNotes: cells
      .filter(({ role }) => role === 'accessNotes')
      .map((cell) =>
        /^(acc[eè]s|zugang)/i.test(cell.heading)
          ? cell.text
          : underHeading(cell),
      ),
    notes: worthNoting.map((cell) =>
      cell.role === 'notes' ? cell.text : underHeading(cell),
    ),
    tags: tagsOf(cells, worthNoting),
  });
}
