import type { AddressBook } from './contacts-types';

/** A browser cannot read the phone's contacts, so screens offer a file. */
export const addressBook: AddressBook | null = null;
