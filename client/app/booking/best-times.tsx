import { weekdayOf } from '@roundbrush/core/time/calendar';
import Car from 'lucide-react-native/icons/car';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Callout } from '@/components/callout';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Section } from '@/components/section';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { type BestTime, useBestTimes } from '@/hooks/booking/use-times';
import { useWording } from '@/hooks/booking/use-wording';
import { useFormat } from '@/hooks/use-format';
import { useStyles } from './booking-styles';
import type { PartProps } from './part-props';

function ProposalCard({
  time,
  chosen,
  onPress,
}: {
  time: BestTime;
  chosen: boolean;
  onPress: () => void;
}) {
  const styles = useStyles();
  const format = useFormat();
  const words = useWording();
  const ink = time.fits ? (chosen ? 'accent' : undefined) : 'warning';
  const line = {
    variant: 'caption',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.2,
  } as const;
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[
        styles.proposal,
        chosen && styles.proposalChosen,
        !time.fits && styles.proposalUnfit,
      ]}
    >
      <Text {...line} color={ink ?? 'body'}>
        {words.day(time.date)}
      </Text>
      <Text variant="heading" color={ink}>
        {format.time(time.start)}
      </Text>
      <Row gap={3}>
        <Icon icon={Car} size={13} color={ink ?? 'body'} />
        <Text {...line} color={ink ?? 'body'}>
          {words.detour(time.detour)}
        </Text>
      </Row>
      <Text {...line} color={ink}>
        {time.fits ? words.reason(time.reason).short : 'Won’t fit'}
      </Text>
    </Tappable>
  );
}

export function BestTimes({ form, plan }: PartProps) {
  const styles = useStyles();
  const format = useFormat();
  const words = useWording();
  const { around } = form.draft;
  const { times, refresh } = useBestTimes(form.draft, plan);
  const explained = times.find(({ start }) => start === plan.start) ?? times[0];

  return (
    <Section
      title="Best times"
      hint={around && !refresh ? `Around ${format.day(around)}` : undefined}
      action={
        refresh
          ? { label: 'Update', icon: RefreshCw, onPress: refresh }
          : undefined
      }
    >
      {explained ? (
        <>
          <Row
            role="radiogroup"
            aria-label="Best times"
            style={styles.proposals}
          >
            {times.map((time) => (
              <ProposalCard
                key={time.date}
                time={time}
                chosen={time.start === plan.start}
                onPress={() =>
                  form.change({ start: time.start, date: time.date })
                }
              />
            ))}
          </Row>
          <Text variant="caption" numberOfLines={2} style={styles.reason}>
            {format.weekday(weekdayOf(explained.date))}:{' '}
            {words.reason(explained.reason).long}.
          </Text>
        </>
      ) : (
        <Callout
          text={`No free time suits ${around ? 'within a week of that date' : 'in the next two weeks'}. Choose a day below.`}
        />
      )}
    </Section>
  );
}
