import { minutesOf } from '../booking/ranges';
import type { Appointment } from '../records/types';
import { DAY_MINUTES } from '../time/calendar';
import { clockMinutesOf, type Span } from '../time/zone';
import type { DayPlan } from './day-plan';

/** The height that a thumb needs. */
const TAP_PX = 44;
const PX_PER_MINUTE = { least: 1, most: 1.5 };
const EMPTY_WEEK = { start: 9 * 60, end: 18 * 60 };

export interface Box {
  top: number;
  height: number;
}

/** One stop, or several that lie too close to be tapped apart. */
export interface Block extends Box {
  visits: [Appointment, ...Appointment[]];
  flagged: boolean;
}

/** An empty day off gives way, so that the others are a thumb wide at 320 px. */
export const widthShare = ({ working, stops }: DayPlan) =>
  working.length + stops.length > 0 ? 1 : 0.66;

/** A span in wall-clock minutes, cut to its day. */
function onTheClock(span: Span, day: Span, timeZone: string): Span {
  const minutes = (instant: number) => {
    if (instant <= day.start) return 0;
    return instant >= day.end ? DAY_MINUTES : clockMinutesOf(instant, timeZone);
  };
  const start = minutes(span.start);
  // When the clocks go back, a span can end at an earlier time than it began.
  return { start, end: Math.max(start, minutes(span.end)) };
}

function blocksOf(plan: DayPlan, boxOf: (span: Span) => Box) {
  const blocks: Block[] = [];
  for (const { to: stop, conflict } of plan.route.legs) {
    const box = boxOf(stop);
    const height = Math.max(box.height, TAP_PX);
    const last = blocks[blocks.length - 1];
    if (last && box.top < last.top + last.height) {
      last.height = Math.max(last.height, box.top + height - last.top);
      last.visits.push(...stop.visits);
      last.flagged ||= !!conflict;
    } else {
      const flagged = !!conflict;
      blocks.push({ top: box.top, height, visits: [...stop.visits], flagged });
    }
  }
  return blocks;
}

/** Lays days out side by side, over the whole hours that hold all their work. */
export function weekGridOf(plans: readonly DayPlan[], timeZone: string) {
  const used = plans.flatMap((plan) =>
    [...plan.working, ...plan.stops].map((span) =>
      onTheClock(span, plan.span, timeZone),
    ),
  );
  if (used.length === 0) used.push(EMPTY_WEEK);
  const first = Math.floor(Math.min(...used.map(({ start }) => start)) / 60);
  const last = Math.ceil(Math.max(...used.map(({ end }) => end)) / 60);

  const shortest = Math.min(...plans.flatMap((p) => p.stops.map(minutesOf)));
  const { least, most } = PX_PER_MINUTE;
  const scale = Math.min(most, Math.max(least, TAP_PX / shortest));
  const px = (minutes: number) => Math.round((minutes - first * 60) * scale);
  const height = px(last * 60);
  const inGrid = (minutes: number) =>
    Math.min(height, Math.max(0, px(minutes)));

  const columns = plans.map((plan) => {
    const boxOf = (span: Span): Box => {
      const { start, end } = onTheClock(span, plan.span, timeZone);
      return { top: inGrid(start), height: inGrid(end) - inGrid(start) };
    };
    const boxed = <S extends Span>(spans: readonly S[]) =>
      spans
        .map((span) => ({ ...span, ...boxOf(span) }))
        .filter((box) => box.height > 0);
    const drives = plan.route.legs.flatMap(({ leaveBy, to, conflict }) =>
      leaveBy ? { start: leaveBy, end: to.start, flagged: !!conflict } : [],
    );
    return {
      date: plan.date,
      flex: widthShare(plan),
      working: boxed(plan.working),
      blocked: boxed(plan.blocked),
      free: boxed(plan.free),
      drives: boxed(drives),
      blocks: blocksOf(plan, boxOf),
    };
  });

  const bottoms = columns.flatMap(({ blocks }) =>
    blocks.map((block) => block.top + block.height),
  );
  const hours = Array.from({ length: last - first + 1 }, (_, index) => {
    const hour = first + index;
    return { hour, top: px(hour * 60) };
  });
  return { height: Math.max(height, ...bottoms), hours, columns };
}

export type WeekGrid = ReturnType<typeof weekGridOf>;
export type Column = WeekGrid['columns'][number];
