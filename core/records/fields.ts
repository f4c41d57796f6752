import { z } from 'zod';
import { limits } from '../limits';

// PostgreSQL stores neither NUL nor half a surrogate pair.
const unstorable = /[\0\ud800-\udfff]/u;

export const text = (max: number) =>
  z
    .string()
    .max(max, {
      error: () => `Keep this to ${max.toLocaleString('en')} characters`,
    })
    .refine(
      (value) => !unstorable.test(value),
      'This holds a character that cannot be saved',
    );

export const requiredText = (max: number, message: string) =>
  text(max).trim().min(1, message);

/** A field that a new row may leave out. It is stored as null. */
export const optional = <Schema extends z.ZodType>(schema: Schema) =>
  schema.nullable().default(null);

/** A list that a new row may leave out. It is stored empty. */
export const list = <Schema extends z.ZodType>(item: Schema, max: number) =>
  z.array(item).max(max, `At most ${max} fit here`).default([]);

export const wholeNumber = (min: number, max: number, unit = '') => {
  const message = `Enter a whole number from ${min} to ${max} ${unit}`.trim();
  return z.int(message).min(min, message).max(max, message);
};

export const id = z.guid('This is not a UUID').toLowerCase();

const inCalendar = (value: string) => value >= '1900' && value < '2200';
const calendarMessage = 'Choose a year from 1900 to 2199';

/** Any ISO 8601 instant, stored in UTC so that text order is time order. */
export const instant = z.iso
  .datetime({
    offset: true,
    error:
      'Write the instant with seconds and a zone, like 2027-03-02T10:00:00Z',
  })
  .refine(inCalendar, calendarMessage)
  .transform((value) => new Date(value).toISOString());

export const localDate = z.iso
  .date('This is not a date')
  .refine(inCalendar, calendarMessage);

export const clockTime = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Write the time as HH:mm');

export const weekday = wholeNumber(1, 7);
export const note = text(limits.noteChars);
export const address = text(limits.addressChars);
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const durationMin = wholeNumber(5, 480, 'minutes');

export const cents = z
  .int('Give the amount in whole minor units')
  .min(0, 'An amount cannot be negative')
  .max(limits.amountCents, 'This amount is too large');

export const email = text(254)
  .trim()
  .regex(
    /^[^\s@,;<>"]+@[^\s@,;<>".]+(\.[^\s@,;<>".]+)+$/,
    'Enter an e-mail address like name@example.com',
  );
