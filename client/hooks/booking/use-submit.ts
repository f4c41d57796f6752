import {
  type Booking,
  stayOf,
  takesNewTime,
} from '@roundbrush/core/booking/booking';
import { bookingsIn } from '@roundbrush/core/booking/repeat';
import { needsConfirming } from '@roundbrush/core/booking/warnings';
import type { LocalDate } from '@roundbrush/core/time/calendar';
import { useRef } from 'react';
import { confirm } from '../feedback';
import { useFormat } from '../use-format';
import { useAnnounce } from './use-announce';
import type { Plan } from './use-plan';
import { useSaveBooking } from './use-save-booking';
import { useWording } from './use-wording';

const MOST_LISTED = 4;

/** Asks about any time outside hours or blocked, saves once, and tells of it. */
export function useSubmit(
  opened: Booking | null,
  plan: Plan,
  onSaved: (date: LocalDate) => void,
) {
  const format = useFormat();
  const words = useWording();
  const saveBooking = useSaveBooking();
  const announce = useAnnounce(opened);
  // The screen still takes taps while it slides away.
  const saved = useRef(false);

  function confirmTimes(first: Booking) {
    const doubts = [
      { booking: first, warnings: plan.warnings },
      ...plan.preview,
    ]
      .filter(({ booking }) => takesNewTime(booking))
      .flatMap(({ booking, warnings }) => {
        const warning = warnings.find(needsConfirming);
        return warning ? { when: words.span(stayOf(booking)), warning } : [];
      });
    if (doubts.length === 0) return true;

    const listed = doubts.slice(0, MOST_LISTED).map(({ when, warning }) => {
      const { title, text } = words.warning(warning);
      return `${when}\n${warning.kind === 'blocked' ? title : text}`;
    });
    if (doubts.length > MOST_LISTED)
      listed.push(`And ${doubts.length - MOST_LISTED} more.`);
    return confirm({
      title: doubts.some(({ warning }) => warning.kind === 'blocked')
        ? 'Book in a blocked period?'
        : 'Book outside working hours?',
      text: listed.join('\n\n'),
      confirmLabel: 'Book anyway',
      cancelLabel: 'Choose another time',
    });
  }

  return async function submit(booking: Booking) {
    if (saved.current || !(await confirmTimes(booking))) return;
    const later = bookingsIn(plan.preview);
    await saveBooking(booking, later);
    saved.current = true;
    onSaved(format.dateOf(booking.start));
    announce(booking, later);
  };
}
