import { entryOf } from '@roundbrush/core/contacts/entry';
import * as Contacts from 'expo-contacts/legacy';
import { Platform } from 'react-native';
import { addressBook } from './contacts';

jest.mock('expo-contacts/legacy', () => ({
  requestPermissionsAsync: jest.fn(),
  presentContactPickerAsync: jest.fn(),
  getContactsAsync: jest.fn(),
}));

const noor = {
  name: 'Noor Marsh',
  firstName: 'Noor',
  lastName: 'Marsh',
  phoneNumbers: [
    { label: 'unknown', number: '0113 496 0102' },
    { label: 'mobile', number: '07911 123456' },
  ],
  emails: [{ label: 'home', email: 'noor@example.org' }],
  addresses: [
    { label: 'home', street: '27 Weir Lane', city: 'Brindle', region: null },
  ],
};

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

test('iOS picks a contact without asking for all of them', async () => {
  Contacts.presentContactPickerAsync.mockResolvedValue(noor);
  expect(entryOf(await addressBook.pickOne(), 'GB').draft).toMatchObject({
    firstName: 'Noor',
    phone: '+447911123456',
    otherPhones: [{ label: '', number: '+441134960102' }],
    email: 'noor@example.org',
    address: '27 Weir Lane, Brindle',
  });
  expect(Contacts.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('Android opens no picker without the permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Contacts.requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await addressBook.pickOne()).toBe('refused');
  expect(await addressBook.readAll()).toBe('refused');
  expect(Contacts.presentContactPickerAsync).not.toHaveBeenCalled();
});

test('a closed picker gives nothing', async () => {
  Contacts.presentContactPickerAsync.mockResolvedValue(undefined);
  expect(await addressBook.pickOne()).toBeNull();
});

test('contacts with parts missing are all listed', async () => {
  Contacts.requestPermissionsAsync.mockResolvedValue({
    granted: true,
    accessPrivileges: 'limited',
  });
  Contacts.getContactsAsync.mockResolvedValue({
    data: [
      {},
      {
        name: null,
        company: 'Rose House',
        phoneNumbers: [{}],
        emails: [{}],
        addresses: [{}],
      },
    ],
  });
  const { contacts, limited } = await addressBook.readAll();
  expect(limited).toBe(true);
  expect(contacts.map((contact) => entryOf(contact, 'GB').draft)).toMatchObject(
    [
      { firstName: '', lastName: '' },
      { firstName: 'Rose', lastName: 'House', phone: '', address: '' },
    ],
  );
  expect(Contacts.getContactsAsync.mock.calls[0][0].fields).not.toContain(
    'note',
  );
});
