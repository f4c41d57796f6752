import { type LocalDate, weekdayOf } from '@roundbrush/core/time/calendar';
import { useWindowDimensions, View } from 'react-native';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-now';
import { Tappable } from './tappable';
import { Text } from './text';
import { useStyles } from './week-strip-styles';

export interface StripDay {
  date: LocalDate;
  dots: number;
  /** Greyed, but still there to choose. */
  closed: boolean;
  /** What the dots say, for screen readers: "3 visits". */
  note: string;
}

interface Props {
  days: StripDay[];
  selected: LocalDate;
  onSelect: (date: LocalDate) => void;
}

const MOST_DOTS = 5;

/** Seven days in a row. Put it inside the page's gutters. */
export function WeekStrip({ days, selected, onSelect }: Props) {
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const narrow = useWindowDimensions().width < 384;
  return (
    <View
      role="radiogroup"
      aria-label="Days of the week"
      style={[styles.strip, narrow && styles.edgeToEdge]}
    >
      {days.map(({ date, dots, closed, note }) => {
        const chosen = date === selected;
        const ink = chosen ? 'onAccent' : closed ? 'muted' : 'text';
        const weekday = weekdayOf(date);
        return (
          <Tappable
            key={weekday}
            role="radio"
            aria-checked={chosen}
            aria-label={`${format.fullDay(date)}, ${note}`}
            onPress={() => onSelect(date)}
            style={[
              styles.day,
              closed && styles.closed,
              date === today && styles.today,
              chosen && styles.selected,
            ]}
          >
            <Text variant="caption" color={ink} maxFontSizeMultiplier={1.4}>
              {format.weekday(weekday, 'short')}
            </Text>
            <Text variant="header" color={ink} maxFontSizeMultiplier={1.4}>
              {Number(date.slice(8))}
            </Text>
            <View style={styles.dots}>
              {Array.from({ length: Math.min(dots, MOST_DOTS) }, (_, dot) => (
                <View
                  key={dot}
                  style={[styles.dot, chosen && styles.selectedDot]}
                />
              ))}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}
