import { count } from '@roundbrush/core/text/format';
import type { LocalDate } from '@roundbrush/core/time/calendar';
import { clockMinutesOf, instantAt } from '@roundbrush/core/time/zone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Chip } from '@/components/chip';
import { Row } from '@/components/layout';
import { TimePicker } from '@/components/pickers/time-picker';
import { Text } from '@/components/text';
import { type FreeTimes, useFreeTimes } from '@/hooks/booking/use-times';
import { useWording } from '@/hooks/booking/use-wording';
import { useFormat } from '@/hooks/use-format';
import { useStyles } from './booking-styles';
import type { PartProps } from './part-props';

const USUAL_START_MIN = 9 * 60;

function travelNote({ unchecked, estimated }: FreeTimes, updated: boolean) {
  if (unchecked) return 'Travel not checked: an address is not on the map.';
  if (!estimated) return 'These leave time for the drive and your buffer.';
  return updated
    ? '≈ Drive times are estimates.'
    : '≈ No connection, so drive times are estimates.';
}

/** The chips of one day, or why it has none. */
export function DayTimes({
  form,
  plan,
  onDate,
}: PartProps & { onDate: (date: LocalDate) => void }) {
  const styles = useStyles();
  const format = useFormat();
  const words = useWording();
  const [picking, setPicking] = useState(false);
  const { date } = form.draft;
  const { timeZone } = plan.schedule;
  const times = useFreeTimes(date, plan);
  const { day, chips, noRoom, more } = times;
  const nextDate = noRoom?.nextDate;

  return (
    <>
      {noRoom && chips.length === 0 && (
        <Callout
          text={words.noRoom(noRoom.why, day, plan.need.durationMin)}
          action={
            nextDate
              ? {
                  label: `Go to ${format.day(nextDate)}`,
                  onPress: () => onDate(nextDate),
                }
              : undefined
          }
        />
      )}
      <Row
        wrap
        gap={0}
        role="radiogroup"
        aria-label="Free times"
        style={styles.grid}
      >
        {chips.map(({ start, fits }) => (
          <View key={start} style={styles.cell}>
            <Chip
              single
              label={format.time(start)}
              aria-label={
                fits ? undefined : `${format.time(start)}, no longer fits`
              }
              selected={start === plan.start}
              warning={!fits}
              icon={fits ? undefined : TriangleAlert}
              onPress={() => form.change({ start })}
              style={styles.chip}
            />
          </View>
        ))}
        <View style={styles.cell}>
          <Chip
            label="Other…"
            aria-label="Other time"
            onPress={() => setPicking(true)}
            style={styles.chip}
          />
        </View>
      </Row>
      {(more > 0 || (chips.length > 0 && day.stays.length > 0)) && (
        <Row style={styles.status}>
          {more > 0 ? (
            <Button
              label={`Show ${count(more, 'more free time')}`}
              kind="plain"
              small
              onPress={times.refresh}
            />
          ) : (
            <Text variant="caption">{travelNote(times, plan.updated)}</Text>
          )}
        </Row>
      )}
      {picking && (
        <TimePicker
          title="Start time"
          value={
            plan.start === null
              ? USUAL_START_MIN
              : clockMinutesOf(plan.start, timeZone)
          }
          onPick={(minutes) =>
            form.change({ start: instantAt(date, minutes, timeZone) })
          }
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
