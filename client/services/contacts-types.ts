import type { RawContact } from '@roundbrush/core/contacts/raw-contact';

export interface AddressBook {
  /** Null if the picker is closed. It may never answer, so block nothing on it. */
  pickOne(): Promise<RawContact | null | 'refused'>;
  /** `limited` says that the phone shares only some of its contacts. */
  readAll(): Promise<{ contacts: RawContact[]; limited: boolean } | 'refused'>;
  openSettings(): Promise<void>;
}
