import { compareSync, hashSync } from 'bcryptjs';

// Ctrl-C reaches this process too, but the server ends it, once it is done.
process.on('SIGINT', () => {});

const COST = 10;

export const hash = (password: string) => hashSync(password, COST);

export function matches([password, stored]: [string, string | undefined]) {
  if (stored) return compareSync(password, stored);
  // An unknown address takes as long as a known one.
  hash(password);
  return false;
}
