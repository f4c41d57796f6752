import {
  changeText,
  confirmationText,
  runningLateText,
} from '@roundbrush/core/booking/messages';
import { followingVisits } from '@roundbrush/core/booking/series';
import type { Appointment, Client } from '@roundbrush/core/records/types';
import { MINUTE_MS } from '@roundbrush/core/time/calendar';
import { delayChoices } from '@roundbrush/core/visits/lateness';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Button } from '@/components/button';
import { RowsCard } from '@/components/card';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useProfile, useRowsOf } from '@/hooks/use-records';

interface Props {
  visit: Appointment;
  client: Client;
  onChoose: (body?: string) => Promise<void>;
  onClose: () => void;
}

/** Ready-written texts about a scheduled visit. */
export function TextSheet({ visit, client, onChoose, onClose }: Props) {
  const format = useFormat();
  const now = useNow();
  const series = useRowsOf('appointments', 'seriesId', visit.seriesId);
  const start = Date.parse(visit.start);
  const words = {
    firstName: client.firstName,
    businessName: useProfile().name,
    date: format.fullDay(format.dateOf(start)),
    time: format.time(start),
    following: followingVisits(visit, series).map(
      (next) =>
        `${format.day(format.dateOf(next.start))} at ${format.time(next.start)}`,
    ),
  };

  const send = (body?: string) => onChoose(body).then(onClose);
  function sendDelay(minutes: number) {
    const arrivalTime = format.time(start + minutes * MINUTE_MS);
    return send(runningLateText({ ...words, minutes, arrivalTime }));
  }

  return (
    <Sheet title={`Text ${client.firstName}`} onClose={onClose}>
      {format.dateOf(start) === format.dateOf(now) && (
        <Section title="Running late">
          <Row gap={6} wrap>
            {delayChoices(start, now).map((minutes) => (
              <Button
                key={minutes}
                label={`${minutes} min`}
                aria-label={`Running ${minutes} min late`}
                kind="tinted"
                small
                grow
                onPress={() => sendDelay(minutes)}
              />
            ))}
          </Row>
        </Section>
      )}
      <RowsCard>
        <ListRow
          title="Confirmation"
          detail={`${words.date} at ${words.time}`}
          icon={CalendarCheck}
          onPress={() => send(confirmationText(words))}
        />
        <ListRow
          title="Change of time"
          detail="Says that the visit has moved"
          icon={CalendarClock}
          onPress={() => send(changeText(words))}
        />
        <ListRow
          title="Write your own"
          icon={MessageCircle}
          onPress={() => send()}
        />
      </RowsCard>
      <Text variant="caption">
        The text opens in your messaging app, for you to check and send.
      </Text>
    </Sheet>
  );
}
