import { stayOf, totalCents } from '@roundbrush/core/booking/booking';
import { bookingsIn } from '@roundbrush/core/booking/repeat';
import type { LocalDate } from '@roundbrush/core/time/calendar';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useSubmit } from '@/hooks/booking/use-submit';
import { useWording } from '@/hooks/booking/use-wording';
import { useFormat } from '@/hooks/use-format';
import { useDiary } from '@/hooks/use-records';
import { Cautions } from './cautions';
import type { PartProps } from './part-props';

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
      <Cautions form={form} plan={plan} />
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
