import { spanOf } from '@roundbrush/core/booking/ranges';
import {
  describePeriod,
  draftOfSpan,
} from '@roundbrush/core/business/blocked-period';
import type { BlockedPeriod } from '@roundbrush/core/records/types';
import { count } from '@roundbrush/core/text/format';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState } from 'react';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { RowsCard } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useProfile, useRows } from '@/hooks/use-records';
import type { ScreenProps } from '../navigation/flows';
import { useVisitsHit } from './visits-hit';

const PAST_PAGE = 10;

function PeriodRow({
  period,
  onPress,
}: {
  period: BlockedPeriod;
  onPress: () => void;
}) {
  const format = useFormat();
  const { timeZone } = useProfile();
  const span = spanOf(period);
  const hit = useVisitsHit(span).length;
  return (
    <ListRow
      icon={CalendarOff}
      title={period.reason ?? 'Blocked'}
      detail={describePeriod(draftOfSpan(span, timeZone), format)}
      end={
        hit > 0 ? (
          <Badge tone="warning" label={count(hit, 'visit')} />
        ) : undefined
      }
      onPress={onPress}
    />
  );
}

export function BlockedPeriods({ navigation }: ScreenProps<'BlockedPeriods'>) {
  const now = useNow();
  const [pastShown, setPastShown] = useState(PAST_PAGE);
  const periods = [...useRows('blocked-periods')].sort((a, b) =>
    a.start < b.start ? -1 : 1,
  );
  const coming = periods.filter(({ end }) => Date.parse(end) > now);
  const past = periods.filter(({ end }) => Date.parse(end) <= now).reverse();
  const edit = (periodId?: string) =>
    navigation.navigate('BlockedPeriodEditor', { periodId });

  const card = (listed: BlockedPeriod[]) => (
    <RowsCard>
      {listed.map((period) => (
        <PeriodRow
          key={period.id}
          period={period}
          onPress={() => edit(period.id)}
        />
      ))}
    </RowsCard>
  );

  return (
    <Screen
      title="Blocked periods"
      footer={<Button label="Block time" onPress={() => edit()} />}
    >
      {coming.length > 0 ? (
        card(coming)
      ) : (
        <EmptyState
          icon={CalendarOff}
          title="No time off planned"
          text="Block a holiday or an afternoon, and no free times are offered in it."
        />
      )}
      {past.length > 0 && (
        <Section title="Past">{card(past.slice(0, pastShown))}</Section>
      )}
      {past.length > pastShown && (
        <Button
          label="Show earlier ones"
          kind="plain"
          small
          onPress={() => setPastShown(pastShown + PAST_PAGE)}
        />
      )}
    </Screen>
  );
}
