import { randomUUID } from 'node:crypto';
import { allergyTag } from '@roundbrush/core/clients/tags';
import {
  rowsFromWeek,
  usualShift,
  usualWeek,
} from '@roundbrush/core/business/week-hours';
import {
  homeFields,
  type Place,
  placeLocation,
} from '@roundbrush/core/places/location';
import { driveMinutes, estimateDrive } from '@roundbrush/core/places/point';
import type { NewFields, TableName } from '@roundbrush/core/records/tables';
import {
  addDays,
  type LocalDate,
  MINUTE_MS,
  toIso,
  weekdayOf,
} from '@roundbrush/core/time/calendar';
import { instantAt, localDateOf } from '@roundbrush/core/time/zone';
import seedrandom from 'seedrandom';
import * as words from './people';

export interface DiaryPlan {
  userId: string;
  clients: number;
  visits: number;
  /** How many visits a full day holds, at most. */
  perDay: number;
  /** Neighbours stand side by side. The first is the home base. */
  places: Place[];
  mapId?: string;
  now: number;
  timeZone: string;
  seed: string;
}

export interface SampleRow {
  table: TableName;
  id: string;
  fields: object;
}

const BUFFER_MIN = 15;
const DAYS_AHEAD = 20;

/** The rows of a believable business, from three weeks ahead back into the past. */
export function sampleDiary(plan: DiaryPlan) {
  const { places, mapId, now, timeZone } = plan;
  const random = seedrandom(plan.seed);
  const below = (limit: number) => Math.floor(random() * limit);
  const pick = <Item>(items: readonly Item[]) =>
    items[below(items.length)] as Item;
  const home = places[0]!;
  const rows: SampleRow[] = [];

  function add<T extends TableName>(
    table: T,
    fields: NewFields<T>,
    id: string = randomUUID(),
  ) {
    rows.push({ table, id, fields });
    return id;
  }

  const business = {
    name: 'Hair by Robin',
    bufferMin: BUFFER_MIN,
    currency: 'GBP',
    country: 'GB',
  };
  add(
    'business-profiles',
    { ...business, ...homeFields(placeLocation(home)), timeZone, mapId },
    plan.userId,
  );
  for (const hours of rowsFromWeek(usualWeek())) add('working-hours', hours);
  const lines = words.services.map(({ name, ...terms }) => ({
    serviceId: add('services', { name, ...terms }),
    nameSnapshot: name,
    ...terms,
  }));

  const clients = Array.from({ length: plan.clients }, (_, index) => {
    const place =
      places[Math.floor(((index + random()) * places.length) / plan.clients)]!;
    const routine = pick(words.routines);
    const id = add('clients', {
      firstName: pick(words.firstNames),
      lastName: pick(words.lastNames),
      // Ofcom keeps these numbers for fiction.
      phone: `+447700900${String(index % 1000).padStart(3, '0')}`,
      ...placeLocation(place),
      accessNotes: pick(words.accessNotes),
      preferences: pick(words.preferences),
      tags: [
        pick(words.hairTags),
        ...(random() < 0.15 ? [allergyTag(pick(words.allergens))] : []),
      ],
      preferredParts: random() < 0.2 ? ['morning'] : [],
    });
    const services = lines.filter((line) =>
      routine.includes(line.nameSnapshot),
    );
    const sum = (field: 'durationMin' | 'priceCents') =>
      services.reduce((total, line) => total + line[field], 0);
    return {
      id,
      place,
      services,
      minutes: sum('durationMin'),
      totalCents: sum('priceCents'),
      coloured: routine.includes('Colour'),
    };
  });
  type Client = (typeof clients)[number];

  function addRecords(client: Client, appointmentId: string, date: LocalDate) {
    const link = { clientId: client.id, appointmentId };
    if (random() < 0.95) {
      const method = pick(['cash', 'card', 'card', 'transfer'] as const);
      add('payments', {
        ...link,
        amountCents: client.totalCents,
        method,
        paidOn: date,
      });
    }
    const formula = client.coloured && {
      product: 'Permanent cream',
      shade: pick(words.shades),
      developerPct: 6,
      processingMin: pick([30, 35, 40]),
    };
    add('technical-notes', {
      ...link,
      date,
      text: pick(formula ? words.colourRemarks : words.cutRemarks),
      ...formula,
    });
  }

  // The days take the neighbourhoods in turn, so each client has a rhythm.
  const rota = clients
    .map((_, first) => ({ first, turn: random() }))
    .filter(({ first }) => first % plan.perDay === 0)
    .sort((a, b) => a.turn - b.turn);
  let daysWorked = 0;

  /** Books up to `wanted` neighbours, and tells how many fitted. */
  function addDay(date: LocalDate, wanted: number) {
    const { first } = rota[daysWorked++ % rota.length]!;
    let last = { ref: 'home', place: home, freeAt: 0 };
    for (let booked = 0; booked < wanted; booked++) {
      const client = clients[(first + booked) % clients.length]!;
      const drive = estimateDrive(last.place, client.place);
      const reached = Math.ceil((last.freeAt + driveMinutes(drive)) / 15) * 15;
      const minute =
        Math.max(usualShift.start, reached) + pick([0, 0, 0, 15, 60]);
      if (minute + client.minutes > usualShift.end) return booked;

      const start = instantAt(date, minute, timeZone);
      const end = start + client.minutes * MINUTE_MS;
      const done = end < now;
      const id = add('appointments', {
        clientId: client.id,
        start: toIso(start),
        end: toIso(end),
        services: client.services,
        totalCents: client.totalCents,
        ...placeLocation(client.place),
        address: client.place.label,
        status: done ? 'done' : 'scheduled',
        doneAt: done ? toIso(end) : null,
      });
      if (done) {
        addRecords(client, id, date);
        add('travel-legs', {
          ...drive,
          date,
          fromRef: last.ref,
          toAppointmentId: id,
          computedAt: toIso(start),
          fromLat: last.place.lat,
          fromLng: last.place.lng,
          toLat: client.place.lat,
          toLng: client.place.lng,
        });
      }
      last = {
        ref: id,
        place: client.place,
        freeAt: minute + client.minutes + BUFFER_MIN,
      };
    }
    return wanted;
  }

  const today = localDateOf(now, timeZone);
  for (let ahead = DAYS_AHEAD, left = plan.visits; left > 0; ahead--) {
    const date = addDays(today, ahead);
    // The further ahead a day lies, the less of it is booked yet.
    const share = Math.min(1, 1 - ahead / (DAYS_AHEAD + 1));
    if (weekdayOf(date) !== 7)
      left -= addDay(date, Math.min(left, Math.floor(plan.perDay * share)));
  }
  return rows;
}
