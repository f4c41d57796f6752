import type { Appointment } from '../records/types';

/**
 * The same client's later visits of a repeat booking that are still scheduled,
 * in order. `series` is the visits that share its `seriesId`.
 */
export const followingVisits = (
  visit: Appointment,
  series: readonly Appointment[],
) =>
  series
    .filter(
      (other) =>
        other.seriesId !== null &&
        other.seriesId === visit.seriesId &&
        other.clientId === visit.clientId &&
        other.status === 'scheduled' &&
        other.start > visit.start,
    )
    .sort((a, b) => (a.start < b.start ? -1 : 1));
