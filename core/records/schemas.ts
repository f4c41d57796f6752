import { z } from 'zod';
import { limits } from '../limits';
import { isTimeZone } from '../time/zone';
import {
  address,
  cents,
  clockTime,
  durationMin,
  email,
  id,
  instant,
  latitude,
  list,
  localDate,
  longitude,
  note,
  optional,
  requiredText,
  text,
  weekday,
  wholeNumber,
} from './fields';

/** `house` and `street` are found; `ambiguous` awaits a choice. */
export const addressStatus = z.enum([
  'pending',
  'house',
  'street',
  'ambiguous',
  'not_found',
  'manual',
]);
export const dayPart = z.enum(['morning', 'afternoon', 'evening']);
export const paymentMethod = z.enum(['cash', 'card', 'transfer', 'other']);
export const visitStatus = z.enum([
  'scheduled',
  'done',
  'cancelled',
  'no_show',
]);

const coordinates = {
  lat: optional(latitude),
  lng: optional(longitude),
  addressStatus: optional(addressStatus),
};
const serviceName = requiredText(limits.serviceNameChars, 'Enter a name');
const phone = text(60);

export const profileFields = z.object({
  name: requiredText(limits.nameChars, 'Enter your business name'),
  baseAddress: address,
  baseLat: optional(latitude),
  baseLng: optional(longitude),
  baseStatus: optional(addressStatus),
  bufferMin: wholeNumber(0, 60, 'minutes'),
  currency: z.string().regex(/^[A-Z]{3}$/, 'Use a three-letter currency code'),
  timeZone: text(64).refine(isTimeZone, 'Unknown time zone').default('UTC'),
  country: optional(
    z.string().regex(/^[A-Z]{2}$/, 'Use a two-letter country code'),
  ),
  /** Minutes before leaving for a visit. Null turns reminders off. */
  reminderMin: optional(wholeNumber(0, 240, 'minutes')),
  /** The server map on which the addresses were last looked up. */
  mapId: optional(text(200)),
});

export const workingHoursFields = z.object({
  weekday,
  start: clockTime,
  end: clockTime,
});

export const blockedPeriodFields = z.object({
  start: instant,
  end: instant,
  reason: optional(text(200)),
});

export const serviceFields = z.object({
  name: serviceName,
  durationMin,
  priceCents: cents,
  active: z.boolean().default(true),
});

export const clientFields = z.object({
  firstName: requiredText(limits.nameChars, 'Enter a first name'),
  lastName: requiredText(limits.nameChars, 'Enter a last name'),
  phone: optional(phone),
  otherPhones: list(
    z.object({ label: text(40), number: phone }),
    limits.otherPhones,
  ),
  email: optional(email),
  address: optional(address),
  ...coordinates,
  accessNotes: optional(note),
  preferences: optional(note),
  tags: list(requiredText(60, 'Enter a tag'), limits.tags),
  /** Empty means that any day, or any part of the day, suits. */
  preferredDays: list(weekday, 7),
  preferredParts: list(dayPart, 3),
  /** This client's own duration or price; null follows the service. */
  serviceTerms: list(
    z.object({
      serviceId: id,
      durationMin: optional(durationMin),
      priceCents: optional(cents),
    }),
    200,
  ),
  /** The import that added this client, so that it can be undone. */
  importId: optional(id),
});

export const appointmentServiceFields = z.object({
  /** May be left out, since the line travels inside its visit. */
  appointmentId: id.optional(),
  /** Null for a one-off service. */
  serviceId: optional(id),
  nameSnapshot: serviceName,
  durationMin,
  priceCents: cents,
});

export const appointmentFields = z.object({
  clientId: id,
  start: instant,
  end: instant,
  services: list(appointmentServiceFields, limits.servicesPerVisit),
  totalCents: cents,
  address,
  ...coordinates,
  needsNote: optional(note),
  status: visitStatus,
  doneAt: optional(instant),
  /** Shared by visits booked together at one address. */
  stopId: optional(id),
  /** Shared by the visits of one repeat booking. */
  seriesId: optional(id),
});

export const travelLegFields = z.object({
  date: localDate,
  /** `home`, or the id of the visit that the drive starts from. */
  fromRef: text(64),
  toAppointmentId: id,
  distanceM: z.int32().min(0),
  durationS: z.int32().min(0),
  computedAt: instant,
  estimated: z.boolean().default(false),
  // The end points and the map tell a stale leg from a current one.
  fromLat: optional(latitude),
  fromLng: optional(longitude),
  toLat: optional(latitude),
  toLng: optional(longitude),
  mapId: optional(text(200)),
});

export const paymentFields = z.object({
  clientId: id,
  appointmentId: optional(id),
  amountCents: cents.min(1, 'Enter an amount above zero'),
  method: paymentMethod,
  paidOn: localDate,
});

const developerMessage = 'Enter 0 to 100, with one decimal at most';

export const technicalNoteFields = z.object({
  clientId: id,
  appointmentId: optional(id),
  date: localDate,
  text: note,
  product: optional(text(200)),
  shade: optional(text(200)),
  developerPct: optional(
    z
      .number(developerMessage)
      .min(0, developerMessage)
      .max(100, developerMessage)
      .multipleOf(0.1, developerMessage),
  ),
  processingMin: optional(wholeNumber(0, 480, 'minutes')),
});

export const galleryPhotoFields = z.object({
  clientId: id,
  appointmentId: optional(id),
  localPath: requiredText(300, 'Give the path of the photo').refine(
    (path) => !/^\/|[:\\%]|(^|\/)\.\.(\/|$)/.test(path),
    "The path must lie inside the app's folder",
  ),
  caption: optional(text(500)),
  takenAt: instant,
});
