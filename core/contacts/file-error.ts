import { limits } from '../limits';

/** A file that cannot be imported. The message names the cause and the cure. */
export class ContactFileError extends Error {
  name = 'ContactFileError';
}

export function checkFileSize(bytes: number) {
  if (bytes > limits.importBytes) {
    throw new ContactFileError(
      `This file is larger than ${limits.importBytes / 1e6} MB. Export it without photos, or in several parts.`,
    );
  }
}

export function checkContactCount(count: number) {
  if (count > limits.importContacts) {
    throw new ContactFileError(
      `One import takes ${limits.importContacts.toLocaleString('en')} contacts at most. Split them into several parts.`,
    );
  }
}
