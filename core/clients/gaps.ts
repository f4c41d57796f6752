import { type Location, pointOf } from '../places/location';
import { dialableNumbers, type HasNumbers } from './numbers';

/** What a client's record may lack for a call or a drive. */
export const lacks = {
  number: (client: HasNumbers) => dialableNumbers(client).length === 0,
  address: (client: Location) => pointOf(client) === null,
};

export type Gap = keyof typeof lacks;
