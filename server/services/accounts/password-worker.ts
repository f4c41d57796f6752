import { compareSync, hashSync } from 'bcryptjs';

const COST = 10;

export const hash = (password: string) => hashSync(password, COST);

export function matches([password, stored]: [string, string | undefined]) {
  if (stored) return compareSync(password, stored);
  // An unknown address takes as long as a known one.
  hash(password);
  return false;
}
