import ICAL from 'ical.js';
import Papa from 'papaparse';
import { fullName } from '../clients/name';
import type { Client } from '../records/types';
import type { ContactDraft } from './draft';
import { MAIN_NUMBER, OWN_NOTES } from './headings';
import { ACCESS_NOTES, PRODUCT_ID } from './vcard';
import { mapWork, type Work } from './work';

type Exported = Pick<Client, keyof ContactDraft>;

function cardOf(client: Exported) {
  const text = (name: string, value: string | null, params = {}) =>
    value ? [[name, params, 'text', value.replace(/\r\n?/g, '\n')]] : [];
  // This type of value is written unescaped, so it must stay on its line.
  const tel = (number: string | null, params: object) =>
    number ? [['tel', params, 'phone-number', number.replace(/\s/g, ' ')]] : [];
  const { firstName, lastName, address, tags } = client;

  const properties = [
    ...text('version', '3.0'),
    ...text('prodid', PRODUCT_ID),
    ['n', {}, 'text', [lastName, firstName, '', '', '']],
    ...text('fn', fullName(client)),
    ...tel(client.phone, { type: 'pref' }),
    ...client.otherPhones.flatMap(({ label, number }, at) => {
      const params = { group: `item${at + 1}` };
      return [...tel(number, params), ...text('x-ablabel', label, params)];
    }),
    ...text('email', client.email),
    ...(address
      ? [['adr', { type: 'home' }, 'text', ['', '', address, '', '', '', '']]]
      : []),
    ...text('note', client.preferences),
    ...text(ACCESS_NOTES, client.accessNotes),
    ...(tags.length > 0 ? [['categories', {}, 'text', ...tags]] : []),
  ];
  return ICAL.stringify(['vcard', properties, []]);
}

/** vCard 3.0, which every phone and mail program reads. */
export function* exportVCard(clients: readonly Exported[]): Work<string> {
  return (yield* mapWork(clients, cardOf)).join('');
}

// Papa's own pattern misses a cell of several lines. An apostrophe that is
// already there gets a second, so that importing takes off only ours.
const csvLine = (cells: (string | null | undefined)[]) =>
  `${Papa.unparse([cells], { quotes: true, escapeFormulae: /^'*[=+\-@\t\r]/ })}\r\n`;

const listed = (tag: string) =>
  /[,;|"]/.test(tag) ? `"${tag.replace(/"/g, '""')}"` : tag;

/** A table in which no cell can run as a formula. */
export function* exportCsv(clients: readonly Exported[]): Work<string> {
  const length = clients.reduce(
    (most, { otherPhones }) => Math.max(most, otherPhones.length),
    0,
  );
  const others = Array.from({ length }, (_, at) => at);
  const headings = csvLine([
    ...['First name', 'Last name', MAIN_NUMBER],
    ...['E-mail', 'Address', 'Access notes', OWN_NOTES, 'Tags'],
    ...others.flatMap((at) => [
      `Phone ${at + 2} - Label`,
      `Phone ${at + 2} - Value`,
    ]),
  ]);
  const lines = yield* mapWork(clients, (client) =>
    csvLine([
      ...[client.firstName, client.lastName, client.phone],
      ...[client.email, client.address, client.accessNotes, client.preferences],
      client.tags.map(listed).join(', '),
      ...others.flatMap((at) => [
        client.otherPhones[at]?.label,
        client.otherPhones[at]?.number,
      ]),
    ]),
  );
  // Excel reads UTF-8 only after a byte-order mark.
  return `\ufeff${headings}${lines.join('')}`;
}
