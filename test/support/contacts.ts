import { previewOf } from '@roundbrush/core/contacts/preview';
import { problemText } from '@roundbrush/core/contacts/problems';
import { entriesOf, openContactFile } from '@roundbrush/core/contacts/source';
import { finish } from '@roundbrush/core/contacts/work';

export const opened = (file: string | Uint8Array) =>
  finish(openContactFile(Buffer.from(file)));

export const entriesIn = (file: string | Uint8Array, country = 'CH') =>
  finish(entriesOf(opened(file), country));

/** Each contact's draft, with its problems as the screen words them. */
export const contactsIn = (file: string | Uint8Array, country = 'CH') =>
  entriesIn(file, country).map(({ draft, problems, place }) => ({
    ...draft,
    place,
    problems: problems.map(problemText),
  }));

export const previewRows = (entries, clients = []) =>
  finish(previewOf(entries, clients, 'CH'));

export const lines = (...rows: string[]) => `${rows.join('\r\n')}\r\n`;

export const card = (version: string, ...properties: string[]) =>
  lines('BEGIN:VCARD', `VERSION:${version}`, ...properties, 'END:VCARD');
