import type { DayPlan } from '@roundbrush/core/planning/day-plan';
import { weekGridOf } from '@roundbrush/core/planning/week-grid';
import type { LocalDate } from '@roundbrush/core/time/calendar';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';
import { Callout } from '@/components/callout';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { useProfile } from '@/hooks/use-records';
import { SmallText } from './small-text';
import { TotalCard } from './total-card';
import { useEmptyText } from './use-empty-text';
import { WeekColumn } from './week-column';
import { useStyles } from './week-view-styles';

interface Props {
  plans: DayPlan[];
  updated: boolean;
  onOpenDay: (date: LocalDate) => void;
}

function Key() {
  const styles = useStyles();
  const swatches = {
    Visit: styles.block,
    Drive: styles.drive,
    Conflict: styles.flagged,
    Free: styles.free,
    Blocked: styles.blocked,
  };
  return (
    <Row aria-hidden wrap style={styles.key}>
      {Object.entries(swatches).map(([name, look]) => (
        <Row key={name} gap={4}>
          <View style={[look, styles.swatch]} />
          <Text variant="caption">{name}</Text>
        </Row>
      ))}
    </Row>
  );
}

export function WeekView({ plans, updated, onOpenDay }: Props) {
  const styles = useStyles();
  const format = useFormat();
  const emptyText = useEmptyText();
  const { height, hours, columns } = weekGridOf(plans, useProfile().timeZone);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <View style={styles.summary}>
        {plans.some((plan) => plan.stops.length > 0) ? (
          <TotalCard plans={plans} updated={updated} />
        ) : (
          <Callout icon={CalendarPlus} text={emptyText} />
        )}
      </View>
      <View style={{ height }}>
        <View style={[styles.days, styles.layer]}>
          {columns.map((column, day) => (
            <View key={day} style={[styles.closed, { flex: column.flex }]}>
              {column.working.map(({ top, height }, index) => (
                <View key={index} style={[styles.working, { top, height }]} />
              ))}
            </View>
          ))}
        </View>
        {hours.map(({ hour, top }) => (
          <Fragment key={hour}>
            <SmallText
              aria-hidden
              center
              numberOfLines={2}
              style={[styles.hour, { top }]}
            >
              {format.hour(hour)}
            </SmallText>
            <View style={[styles.hourLine, { top }]} />
          </Fragment>
        ))}
        <View style={[styles.days, styles.layer]}>
          {columns.map((column, day) => (
            <WeekColumn key={day} column={column} onOpenDay={onOpenDay} />
          ))}
        </View>
      </View>
      <Key />
    </ScrollView>
  );
}
