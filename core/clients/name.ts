export interface Named {
  firstName: string;
  lastName: string;
}

export const fullName = ({ firstName, lastName }: Named) =>
  `${firstName} ${lastName}`.trim();

const firstLetter = (name: string) => /\p{L}/u.exec(name)?.[0] ?? '';

export const initials = ({ firstName, lastName }: Named) =>
  (firstLetter(firstName) + firstLetter(lastName)).toUpperCase();
