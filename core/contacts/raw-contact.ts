export interface RawPhone {
  /** In the source's own words: "CELL", "Téléphone (domicile)", "Daughter". */
  label: string;
  /** May hold several numbers. */
  value: string;
  /** Chosen as the main number in this app, so that no mobile displaces it. */
  main?: boolean;
}

export interface RawAddress {
  label: string;
  /** May hold the whole address. */
  street: string;
  /** A flat, a building or a post box. */
  extra?: string;
  postcode?: string;
  town?: string;
  region?: string;
  country?: string;
}

/** A contact as a card, a row or the phone's address book states it. */
export interface RawContact {
  /** Where to find it in its file, such as "Row 12". */
  place: string;
  firstName: string;
  middleName: string;
  lastName: string;
  fullName: string;
  /** The full name starts with the last name, though it has no comma. */
  lastNameFirst: boolean;
  phones: RawPhone[];
  emails: string[];
  addresses: RawAddress[];
  accessNotes: string[];
  notes: string[];
  tags: string[];
  /** Damage that the reader noticed, fit to show. */
  faults: string[];
}

export const rawContact = (known: Partial<RawContact>): RawContact => ({
  place: '',
  firstName: '',
  middleName: '',
  lastName: '',
  fullName: '',
  lastNameFirst: false,
  phones: [],
  emails: [],
  addresses: [],
  accessNotes: [],
  notes: [],
  tags: [],
  faults: [],
  ...known,
});
