import { truncates } from 'bcryptjs';
import { availableParallelism } from 'node:os';
import { extname } from 'node:path';
import type { Logger } from 'pino';
import Tinypool from 'tinypool';

export interface Passwords {
  hash(password: string): Promise<string>;
  /** Takes as long with no stored hash as with one. */
  matches(password: string, stored: string | undefined): Promise<boolean>;
}

/** Runs bcrypt in other processes, so that sign-ins stall no other request. */
export function passwordPool(
  log: Logger,
): Passwords & { close(): Promise<void> } {
  const worker = `./password-worker${extname(import.meta.url)}`;
  const pool = new Tinypool({
    filename: new URL(worker, import.meta.url).href,
    runtime: 'child_process',
    minThreads: 1,
    maxThreads: Math.min(4, Math.ceil(availableParallelism() / 2)),
    idleTimeout: 60_000,
  });
  pool.on('error', (err) => log.error({ err }, 'password process failed'));
  return {
    hash: (password) => pool.run(password, { name: 'hash' }),
    // bcrypt would accept a 72-byte password with anything at all after it.
    matches: (password, stored) =>
      pool.run([password, truncates(password) ? undefined : stored], {
        name: 'matches',
      }),
    close: () => pool.destroy(),
  };
}
