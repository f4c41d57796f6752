import { type Country, phoneKey } from '../contacts/phone';

export interface HasNumbers {
  phone?: string | null;
  otherPhones?: readonly { number: string }[];
}

/** Every number of a client, the main one first. */
export const numbersOf = ({ phone, otherPhones = [] }: HasNumbers) =>
  [phone ?? '', ...otherPhones.map(({ number }) => number)].filter(Boolean);

/** The numbers that a phone can dial. Words kept in their place are not. */
export const dialableNumbers = (client: HasNumbers) =>
  numbersOf(client).filter(isDialable);

export const isDialable = (number: string) => /\d/.test(number);

/** A main number and the others, each of them once. */
export function withOtherNumbers<Phone extends string | null>(
  phone: Phone,
  others: readonly { label: string; number: string }[],
  country: Country,
) {
  const keyOf = (number: string) => phoneKey(number, country) || number.trim();
  const seen = new Set(['', keyOf(phone ?? '')]);
  const otherPhones = others.filter(({ number }) => {
    const key = keyOf(number);
    return !seen.has(key) && seen.add(key);
  });
  return { phone, otherPhones };
}
