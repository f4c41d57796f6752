import { createHmac } from 'node:crypto';

/** Keyed hashes, so that codes and addresses are looked up but never stored. */
export const keyMaker =
  (secret: string) => (kind: 'email' | 'address' | 'code', value: string) =>
    createHmac('sha256', secret).update(`${kind}:${value}`).digest('base64url');

export type KeyOf = ReturnType<typeof keyMaker>;
