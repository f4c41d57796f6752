import { readFile, stat } from 'node:fs/promises';
import { checkFileSize } from '@roundbrush/core/contacts/file-error';
import { phoneRegion } from '@roundbrush/core/contacts/phone';
import { previewOf } from '@roundbrush/core/contacts/preview';
import { problemText } from '@roundbrush/core/contacts/problems';
import { entriesOf, openContactFile } from '@roundbrush/core/contacts/source';
import { finish } from '@roundbrush/core/contacts/work';
import type { TryOptions } from './index';

/** The import preview of a vCard or CSV file, for an empty client file. */
export async function run(path: string, options: TryOptions) {
  const country = options.country?.toUpperCase();
  if (country && !phoneRegion(country)) {
    throw new Error(`Unknown country "${country}". Use a code such as CH.`);
  }
  checkFileSize((await stat(path)).size);
  const source = finish(openContactFile(await readFile(path)));
  if ('layout' in source && source.layout.guessed) {
    console.error('No heading names the clients, so the columns are guessed.');
  }
  const entries = finish(entriesOf(source, country));

  return finish(previewOf(entries, [], country)).map((row) => ({
    firstName: row.draft.firstName,
    lastName: row.draft.lastName,
    phone: row.draft.phone || null,
    otherPhones: row.draft.otherPhones,
    email: row.draft.email || null,
    address: row.draft.address || null,
    problems: row.reason ? [row.reason] : row.problems.map(problemText),
  }));
}
