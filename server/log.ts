import { destination, type LevelWithSilent, pino } from 'pino';

// Databases and mail servers quote the values that they object to.
const masked = (text: string) => text.replace(/".*"|\S+@\S+/gs, '[hidden]');

/** Leaves out the other properties of an error, which may hold whole rows. */
export function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: (error as NodeJS.ErrnoException).code,
    message: masked(error.message),
    stack: error.stack?.match(/(?<=^ {4}at ).*/gm),
  };
}

/** Writes JSON lines to standard error. */
export const createLog = (level: LevelWithSilent) =>
  pino({ level, serializers: { err: describeError } }, destination(2));
