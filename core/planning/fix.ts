import type { Schedule } from '../booking/availability';
import { nearestStartFor } from '../booking/nearest';
import type { Leg } from '../travel/route';
import type { Stop } from '../travel/stops';

export interface Fix {
  stop: Stop;
  start: number;
}

const isScheduled = (stop: Stop) =>
  stop.visits.every((visit) => visit.status === 'scheduled');

/**
 * The smallest move of either stop that clears a flagged leg; the later stop's
 * when they tie. What is over, done or under way stays where it is.
 */
export function fixFor({ from, to }: Leg, schedule: Schedule, now: number) {
  if (to.end <= now) return null;
  const fixes = [to, ...(from && from.start > now ? [from] : [])]
    .filter(isScheduled)
    .flatMap((stop): Fix[] => {
      const start = nearestStartFor(stop, schedule, now);
      return start === null ? [] : [{ stop, start }];
    });
  const shift = (fix: Fix) => Math.abs(fix.start - fix.stop.start);
  return fixes.sort((a, b) => shift(a) - shift(b))[0] ?? null;
}
