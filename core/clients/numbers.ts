export interface HasNumbers {
  phone?: string | null;
  otherPhones?: readonly { number: string }[];
}

/** Every number of a client, the main one first. */
export const numbersOf = ({ phone, otherPhones = [] }: HasNumbers) =>
  [phone ?? '', ...otherPhones.map(({ number }) => number)].filter(Boolean);
