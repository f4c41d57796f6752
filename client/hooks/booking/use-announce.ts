import type { Booking } from '@roundbrush/core/booking/booking';
import {
  changeText,
  confirmationText,
} from '@roundbrush/core/booking/messages';
import { count } from '@roundbrush/core/text/format';
import { showSaved } from '../feedback';
import { useFormat } from '../use-format';
import { useLinks } from '../use-links';
import { useNow } from '../use-now';
import { useDiary, useProfile } from '../use-records';

/** The toast after a save, which offers the ready-written text to the client. */
export function useAnnounce(opened: Booking | null) {
  const diary = useDiary();
  const format = useFormat();
  const links = useLinks();
  const now = useNow();
  const businessName = useProfile().name;
  const when = ({ start }: Booking) =>
    `${format.day(format.dateOf(start))} at ${format.time(start)}`;

  /** One text serves a household: it goes to the first who has a number. */
  function textAction(first: Booking, later: Booking[]) {
    const client = first.people
      .map(({ clientId }) => diary.row('clients', clientId))
      .find((person) => person?.phone);
    const phone = client?.phone;
    if (!phone || first.start < now) return undefined;
    const body = (opened ? changeText : confirmationText)({
      firstName: client.firstName,
      businessName,
      date: format.fullDay(format.dateOf(first.start)),
      time: format.time(first.start),
      following: later.map(when),
    });
    return { label: 'Text client', onPress: () => links.text(phone, body) };
  }

  return function announce(first: Booking, later: Booking[]) {
    if (opened?.start === first.start)
      return showSaved({ text: 'Appointment saved' });
    const more =
      later.length > 0 ? `, with ${count(later.length, 'later visit')}` : '';
    showSaved({
      text: `${opened ? 'Moved to' : 'Booked for'} ${when(first)}${more}`,
      action: textAction(first, later),
    });
  };
}
