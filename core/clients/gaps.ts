import { type Location, pointOf } from '../places/location';
import { dialableNumbers, type HasNumbers } from './numbers';

/** What a client's record may lack for a call or a drive. */
export const lacks = {
  number: (client: HasNumbers) => dialableNumbers(client).length === 0,
  address: (client: Location) => pointOf(client) === null,
};

export type Gap = keyof typeof lacks;

/** The map was asked, and could not tell where the address is. */
export const needsFixing = ({ addressStatus }: Location) =>
  addressStatus === 'not_found' || addressStatus === 'ambiguous';
