import moment from 'moment';
import type { Appointment, VisitStatus } from '../records/types';
import type { Checked } from '../records/validate';
import { toIso } from '../time/calendar';

type Visit = Pick<Appointment, 'status' | 'doneAt' | 'end'>;

export const statusLabels: Record<VisitStatus, string> = {
  scheduled: 'Scheduled',
  done: 'Done',
  cancelled: 'Cancelled',
  no_show: 'No-show',
};

const REVERT_HOURS = 24;

/** When "done" becomes final. Rows made through the API may omit `doneAt`. */
export const revertDeadline = (visit: Visit) =>
  moment
    .utc(visit.doneAt ?? visit.end)
    .add(REVERT_HOURS, 'hours')
    .valueOf();

export const canRevert = (visit: Visit, now: number) =>
  visit.status === 'done' && now < revertDeadline(visit);

function refusal(visit: Visit, status: VisitStatus, now: number) {
  if (visit.status === 'scheduled' && status !== 'scheduled') return null;
  if (visit.status === 'done' && status === 'scheduled') {
    return canRevert(visit, now)
      ? null
      : `A visit can be reverted only within ${REVERT_HOURS} hours of being marked done`;
  }
  return `This visit is already marked ${statusLabels[visit.status].toLowerCase()}`;
}

/** The fields to save for a change of status at `now`, or why it is refused. */
export function changeStatus(
  visit: Visit,
  status: VisitStatus,
  now: number,
): Checked<Pick<Appointment, 'status' | 'doneAt'>> {
  const reason = refusal(visit, status, now);
  if (reason) return { ok: false, errors: { status: reason } };
  const doneAt = status === 'done' ? toIso(now) : null;
  return { ok: true, value: { status, doneAt } };
}
