import type { DayPlan } from '@roundbrush/core/planning/day-plan';
import { shortTotal, totalText } from '@roundbrush/core/planning/wording';
import { widthShare } from '@roundbrush/core/planning/week-grid';
import { count } from '@roundbrush/core/text/format';
import { type LocalDate, weekdayOf } from '@roundbrush/core/time/calendar';
import { View } from 'react-native';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-now';
import { SmallText } from './small-text';
import { useStyles } from './week-view-styles';

interface Props {
  plans: DayPlan[];
  onOpenDay: (date: LocalDate) => void;
}

/** Each column's day and driving. They stay in view above the scrolling grid. */
export function WeekHeadings({ plans, onOpenDay }: Props) {
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  return (
    <View style={styles.days}>
      {plans.map((plan) => {
        const { date, stays, route } = plan;
        const isToday = date === today;
        const booked = stays.length > 0;
        const label = [format.fullDay(date), count(stays.length, 'visit')];
        if (booked) label.push(totalText(route.total, format));
        if (route.total.partial) label.push('partial');
        const [distance, time] = booked ? shortTotal(route.total) : [];
        return (
          <Tappable
            key={weekdayOf(date)}
            aria-label={label.join(', ')}
            onPress={() => onOpenDay(date)}
            style={[styles.heading, { flex: widthShare(plan) }]}
          >
            <Text
              variant="caption"
              color={isToday ? 'accent' : 'muted'}
              maxFontSizeMultiplier={1.3}
            >
              {format.weekday(weekdayOf(date), 'short')}
            </Text>
            <View style={[styles.number, isToday && styles.today]}>
              <Text
                variant="heading"
                color={isToday ? 'onAccent' : 'text'}
                center
                maxFontSizeMultiplier={1.3}
              >
                {Number(date.slice(8))}
              </Text>
            </View>
            <View style={styles.driving}>
              <SmallText center color="body" weight="medium">
                {distance}
              </SmallText>
              <SmallText center>{time}</SmallText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}
