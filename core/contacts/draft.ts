/**
 * A person's details as read from a contact, a message or a file, before they
 * become a client. What the source did not give is empty.
 */
export interface ContactDraft {
  firstName: string;
  lastName: string;
  /** In international form where it could be read, otherwise as written. */
  phone: string;
  otherPhones: { label: string; number: string }[];
  email: string;
  /** On one line. */
  address: string;
  accessNotes: string;
  preferences: string;
  tags: string[];
}
