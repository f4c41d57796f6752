import { rawContact } from '@roundbrush/core/contacts/raw-contact';
// The newer API's picker can open Android's photo picker (expo/expo#50081).
import * as Contacts from 'expo-contacts/legacy';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import type { AddressBook } from './contacts-types';

// Android's word for a number with no label.
const labelOf = (label?: string) => (label === 'unknown' ? '' : (label ?? ''));

// Whatever the types say, any part of a contact may be missing or null.
const rawOf = (contact: Contacts.Contact) =>
  rawContact({
    firstName: contact.firstName ?? '',
    middleName: contact.middleName ?? '',
    lastName: contact.lastName ?? '',
    fullName: contact.name || (contact.company ?? ''),
    phones: (contact.phoneNumbers ?? []).map(({ label, number, digits }) => ({
      label: labelOf(label),
      value: number ?? digits ?? '',
    })),
    emails: (contact.emails ?? []).map(({ email }) => email ?? ''),
    addresses: (contact.addresses ?? []).map((address) => ({
      label: labelOf(address.label),
      street: address.street ?? '',
      postcode: address.postalCode ?? '',
      town: address.city ?? '',
      region: address.region ?? '',
      country: address.country ?? '',
    })),
    notes: [contact.note ?? ''],
  });

export const addressBook: AddressBook | null = {
  async pickOne() {
    // iOS hands over the chosen contact without a permission; Android crashes.
    if (Platform.OS === 'android') {
      const { granted } = await Contacts.requestPermissionsAsync();
      if (!granted) return 'refused';
    }
    const contact = await Contacts.presentContactPickerAsync();
    return contact ? rawOf(contact) : null;
  },

  async readAll() {
    const permission = await Contacts.requestPermissionsAsync();
    if (!permission.granted) return 'refused';
    const { data } = await Contacts.getContactsAsync({
      fields: [
        ...(['phoneNumbers', 'emails', 'addresses'] as const),
        // Reading notes on iOS takes an entitlement from Apple.
        ...(Platform.OS === 'android' ? (['note'] as const) : []),
      ],
    });
    return {
      contacts: data.map(rawOf),
      limited: permission.accessPrivileges === 'limited',
    };
  },

  openSettings,
};
