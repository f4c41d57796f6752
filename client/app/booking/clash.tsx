import type { Schedule } from '@roundbrush/core/booking/availability';
import {
  type Booking,
  stayOf,
  totalMinutes,
} from '@roundbrush/core/booking/booking';
import { nearestStart } from '@roundbrush/core/booking/nearest';
import {
  needsConfirming,
  type Warning,
} from '@roundbrush/core/booking/warnings';
import Flag from 'lucide-react-native/icons/flag';
import { Callout } from '@/components/callout';
import { useWording } from '@/hooks/booking/use-wording';
import { useNow } from '@/hooks/use-now';

interface Props {
  booking: Booking;
  warnings: Warning[];
  schedule: Schedule;
  onMove: (start: number) => void;
}

/** A booking's warnings, with the nearest time that has none. */
export function Clash({ booking, warnings, schedule, onMove }: Props) {
  const words = useWording();
  const now = useNow();
  const [first, ...others] = warnings.map(words.warning);
  if (!first) return null;

  const { start, end, point } = stayOf(booking);
  const need = { durationMin: totalMinutes(booking.people), point };
  // A visit that is being recorded after the fact stays in the past.
  const nearest = nearestStart(
    start,
    need,
    schedule,
    end <= now ? -Infinity : now,
  );
  const flagged = !warnings.every(needsConfirming);
  return (
    <Callout
      tone={flagged ? 'danger' : 'warning'}
      icon={flagged ? Flag : undefined}
      title={first.title}
      text={others.map(({ title }) => `${title}.`).join(' ') || first.text}
      action={
        nearest === null
          ? undefined
          : {
              label: `Use ${words.start(nearest, start)}`,
              onPress: () => onMove(nearest),
            }
      }
    />
  );
}
