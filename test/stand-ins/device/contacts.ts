// A phone's contacts, for tests that set `phoneContacts` before the app starts.
// Without it there are none to read, as in any browser.
import { rawContact } from '@roundbrush/core/contacts/raw-contact';
import { openLink } from './open-link';

const phone = globalThis.phoneContacts;

export const addressBook = phone
  ? {
      async pickOne() {
        if (phone.refused) return 'refused';
        if (phone.picker === 'stuck') throw new Error('Picking is in progress');
        if (phone.picker !== 'silent') return rawContact(phone.contacts[0]);
        phone.picker = 'stuck';
        return new Promise(() => {});
      },
      readAll: async () =>
        phone.refused
          ? 'refused'
          : { contacts: phone.contacts.map(rawContact), limited: false },
      openSettings: () => openLink('app-settings:'),
    }
  : null;
