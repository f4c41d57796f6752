// Reads a list of made-up diaries, and gives each one's free quarter hours.
import { readFile } from 'node:fs/promises';
import {
  dayOf,
  type Schedule,
  without,
} from '@roundbrush/core/booking/availability';
import { overlaps, spanOf } from '@roundbrush/core/booking/ranges';
import { openingsOf, quarterHoursIn } from '@roundbrush/core/booking/slots';
import { clockTime, localDate } from '@roundbrush/core/records/fields';
import { visitStatus } from '@roundbrush/core/records/schemas';
import type { Appointment } from '@roundbrush/core/records/types';
import {
  datesFrom,
  daysBetween,
  MINUTE_MS,
  toIso,
} from '@roundbrush/core/time/calendar';
import { instantAt, isTimeZone } from '@roundbrush/core/time/zone';
import moment from 'moment-timezone';
import { z } from 'zod';

const localTime = z.iso.datetime({ local: true });
const period = z.object({ start: localTime, end: localTime });
const driveMin = z.number().min(0).nullish();

const diarySchema = z.object({
  id: z.string(),
  timeZone: z.string().refine(isTimeZone, 'Unknown time zone'),
  now: localTime,
  from: localDate,
  to: localDate,
  hours: z.record(z.string(), z.array(z.tuple([clockTime, clockTime]))),
  bufferMin: z.int().min(0),
  durationMin: z.int().min(1),
  blocked: z
    .array(
      period.or(
        z
          .tuple([localTime, localTime])
          .transform(([start, end]) => ({ start, end })),
      ),
    )
    .default([]),
  visits: z
    .array(
      period.extend({
        id: z.string(),
        status: visitStatus.default('scheduled'),
        driveFromMin: driveMin,
        driveToMin: driveMin,
      }),
    )
    .default([]),
  editing: z.string().nullish(),
});

// The file gives drive times and no places, so a visit's place is its position
// in the list, and the new visit lies apart from them all.
const NEW_PLACE = { lat: 1, lng: 0 };

function slotsOf(diary: z.output<typeof diarySchema>) {
  function instant(local: string) {
    const date = local.slice(0, 10);
    const sinceMidnight = Date.parse(`${local}Z`) - Date.parse(date);
    return instantAt(date, sinceMidnight / MINUTE_MS, diary.timeZone);
  }

  const visits = diary.visits.map(
    ({ id, status, start, end }, index) =>
      ({
        id,
        status,
        start: toIso(instant(start)),
        end: toIso(instant(end)),
        lat: 0,
        lng: index,
      }) as Appointment,
  );

  const whole: Schedule = {
    timeZone: diary.timeZone,
    hours: Object.entries(diary.hours).flatMap(([weekday, ranges]) =>
      ranges.map(([start, end]) => ({ weekday: Number(weekday), start, end })),
    ),
    blocked: diary.blocked.map(({ start, end }) => ({
      start: instant(start),
      end: instant(end),
      reason: null,
    })),
    visitsIn: (span) => visits.filter((visit) => overlaps(spanOf(visit), span)),
    home: null,
    bufferMin: diary.bufferMin,
    drive(from, to) {
      const minutes =
        to === NEW_PLACE
          ? diary.visits[from.lng]?.driveFromMin
          : diary.visits[to.lng]?.driveToMin;
      return { distanceM: 0, durationS: (minutes ?? 0) * 60, estimated: false };
    },
  };

  const schedule = without(whole, diary.editing ? [diary.editing] : []);
  const need = { durationMin: diary.durationMin, point: NEW_PLACE };
  const dates = datesFrom(diary.from, daysBetween(diary.from, diary.to) + 1);
  const openings = dates.flatMap((date) =>
    openingsOf(dayOf(date, schedule), need, schedule, instant(diary.now)),
  );
  return quarterHoursIn(openings).map((start) =>
    moment.tz(start, diary.timeZone).format('YYYY-MM-DDTHH:mmZ'),
  );
}

export async function run(path: string) {
  const file = z
    .array(diarySchema)
    .safeParse(JSON.parse(await readFile(path, 'utf8')));
  if (!file.success) throw new Error(z.prettifyError(file.error));
  return Object.fromEntries(
    file.data.map((diary) => [diary.id, slotsOf(diary)]),
  );
}
