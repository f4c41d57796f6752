import {
  stayOf,
  takesNewTime,
  totalCents,
  turnsOf,
} from '@roundbrush/core/booking/booking';
import { suits } from '@roundbrush/core/booking/preferences';
import { bookingsIn } from '@roundbrush/core/booking/repeat';
import { count } from '@roundbrush/core/text/format';
import type { LocalDate } from '@roundbrush/core/time/calendar';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import type { Plan } from '@/hooks/booking/use-plan';
import { useSubmit } from '@/hooks/booking/use-submit';
import { useWording } from '@/hooks/booking/use-wording';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useDiary, useProfile } from '@/hooks/use-records';
import { Clash } from './clash';
import type { PartProps } from './part-props';
import { UnplacedAddress } from './unplaced-address';

/** What is worth knowing about the chosen time, short of a warning. */
function TimeNotes({ booking, preview }: Plan) {
  const diary = useDiary();
  const words = useWording();
  const now = useNow();
  const { timeZone } = useProfile();
  if (!booking) return null;

  const unsuited = turnsOf(booking).flatMap(({ person, start }) => {
    const client = diary.row('clients', person.clientId);
    return client && !suits(start, client, timeZone)
      ? `${client.firstName} prefers ${words.preference(client)}.`
      : [];
  });
  const clashes = preview.filter(({ warnings }) => warnings.length > 0).length;
  const notes = [
    ...(takesNewTime(booking)
      ? booking.start < now
        ? ['This time is in the past.']
        : unsuited
      : []),
    ...(clashes > 0
      ? [
          `${count(clashes, 'following visit has', 'following visits have')} a clash.`,
        ]
      : []),
  ];
  return notes.length > 0 && <Callout text={notes.join(' ')} />;
}

/** Warnings stand here, so that they are in view whatever was scrolled to. */
export function BookingFooter({
  form,
  plan,
  onSaved,
}: PartProps & { onSaved: (date: LocalDate) => void }) {
  const diary = useDiary();
  const format = useFormat();
  const words = useWording();
  const { people, opened } = form.draft;
  const { booking, unserved } = plan;
  const submit = useSubmit(opened, plan, onSaved);
  const [tried, setTried] = useState(false);

  const name =
    people.length > 1 && diary.row('clients', unserved?.clientId)?.firstName;
  const missing = unserved
    ? `Choose a service${name ? ` for ${name}` : ''}`
    : 'Choose a time';
  const refused = tried && !booking;
  const visits = 1 + bookingsIn(plan.preview).length;

  return (
    <>
      {plan.warnings.length === 0 && (
        <UnplacedAddress form={form} plan={plan} />
      )}
      <TimeNotes {...plan} />
      {booking && (
        <Clash
          booking={booking}
          warnings={plan.warnings}
          schedule={plan.schedule}
          onMove={(start) => form.change({ start, date: format.dateOf(start) })}
        />
      )}
      <Row spread testID="booking-summary">
        <Text
          variant="label"
          role={refused ? 'alert' : undefined}
          aria-live="polite"
          color={booking ? 'text' : refused ? 'danger' : 'muted'}
        >
          {booking
            ? words.span(stayOf(booking))
            : refused
              ? `${missing} first`
              : missing}
        </Text>
        <Text variant="heading">{format.money(totalCents(people))}</Text>
      </Row>
      <Button
        label={`${opened ? 'Save' : 'Book'}${visits > 1 ? ` ${visits} visits` : ''}`}
        onPress={booking ? () => submit(booking) : () => setTried(true)}
      />
    </>
  );
}
