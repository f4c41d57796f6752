import { takesNewTime, turnsOf } from '@roundbrush/core/booking/booking';
import { suits } from '@roundbrush/core/booking/preferences';
import { count } from '@roundbrush/core/text/format';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { Callout } from '@/components/callout';
import { useKeyboardShown } from '@/hooks/booking/use-keyboard-shown';
import type { Plan } from '@/hooks/booking/use-plan';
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

export function Cautions({ form, plan }: PartProps) {
  const format = useFormat();
  // On a small phone these and the keyboard together would cover the field being
  // typed in. They give way to it, and a new time or length closes it again.
  useEffect(() => Keyboard.dismiss(), [plan.start, plan.need.durationMin]);
  const typing = useKeyboardShown();
  const { booking, warnings } = plan;

  return (
    <>
      <UnplacedAddress
        form={form}
        plan={plan}
        quiet={typing || warnings.length > 0}
      />
      {!typing && <TimeNotes {...plan} />}
      {!typing && booking && (
        <Clash
          booking={booking}
          warnings={warnings}
          schedule={plan.schedule}
          onMove={(start) => form.change({ start, date: format.dateOf(start) })}
        />
      )}
    </>
  );
}
