import type { Column, Role } from '@roundbrush/core/contacts/headings';

/** What a column can be chosen to hold, in the chooser's order. */
export const roleGroups = {
  Name: {
    firstName: 'First name',
    lastName: 'Last name',
    fullName: 'Full name',
    lastFirst: 'Last, then first name',
  },
  Contact: { phone: 'Phone', email: 'E-mail' },
  Address: {
    address: 'Address',
    street: 'Street',
    houseNumber: 'House number',
    extra: 'Flat or building',
    postcode: 'Postcode',
    town: 'Town',
    region: 'Region',
    country: 'Country',
  },
  Notes: {
    namedNote: 'Preferences',
    accessNotes: 'Access notes',
    allergies: 'Allergies',
    tags: 'Tags',
  },
};

const roleNames: Record<Role, string> = {
  ...roleGroups.Name,
  ...roleGroups.Contact,
  ...roleGroups.Address,
  ...roleGroups.Notes,
  // These come only from a known heading.
  notes: 'Preferences',
  middleName: 'Middle name',
  company: 'Name, if there is no other',
  dialCode: 'Dialling code',
  phoneLabel: 'Kind of number',
  addressLabel: 'Kind of address',
  skip: 'Not imported',
};

export const roleName = ({ role }: Column) => roleNames[role];
