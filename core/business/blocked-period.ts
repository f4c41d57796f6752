import type { Format } from '../text/format';
import { DAY_MINUTES, type LocalDate } from '../time/calendar';
import {
  clockMinutesOf,
  daySpan,
  instantAt,
  localDateOf,
  type Span,
} from '../time/zone';

/** A blocked period as its editor shows it. Both dates are included. */
export interface PeriodDraft {
  allDay: boolean;
  firstDate: LocalDate;
  lastDate: LocalDate;
  startMin: number;
  endMin: number;
}

export const wholeDay = (date: LocalDate): PeriodDraft => ({
  allDay: true,
  firstDate: date,
  lastDate: date,
  startMin: 12 * 60,
  endMin: 14 * 60,
});

export const spanOfDraft = (draft: PeriodDraft, timeZone: string): Span => ({
  start: instantAt(
    draft.firstDate,
    draft.allDay ? 0 : draft.startMin,
    timeZone,
  ),
  end: instantAt(
    draft.lastDate,
    (!draft.allDay && draft.endMin) || DAY_MINUTES,
    timeZone,
  ),
});

export function draftOfSpan(
  { start, end }: Span,
  timeZone: string,
): PeriodDraft {
  const firstDate = localDateOf(start, timeZone);
  const lastDate = localDateOf(end - 1, timeZone);
  const allDay =
    start === daySpan(firstDate, timeZone).start &&
    end === daySpan(lastDate, timeZone).end;
  if (allDay) return { ...wholeDay(firstDate), lastDate };
  const startMin = clockMinutesOf(start, timeZone);
  const endMin = clockMinutesOf(end, timeZone) || DAY_MINUTES;
  return { allDay, firstDate, lastDate, startMin, endMin };
}

export function describePeriod(draft: PeriodDraft, format: Format) {
  const first = format.shortDate(draft.firstDate);
  const last = format.shortDate(draft.lastDate);
  if (draft.allDay)
    return first === last ? `${first}, all day` : `${first} – ${last}`;
  const from = `${first}, ${format.clock(draft.startMin)}`;
  const until = format.clock(draft.endMin);
  return first === last ? `${from}–${until}` : `${from} – ${last}, ${until}`;
}
