import { useNavigation } from '@react-navigation/native';
import {
  type AgendaRow,
  agendaOf,
  type DayPlan,
} from '@roundbrush/core/planning/day-plan';
import type { Span } from '@roundbrush/core/time/zone';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MapIcon from 'lucide-react-native/icons/map';
import { Fragment, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ScrollBody } from '@/components/screen';
import { useFormat } from '@/hooks/use-format';
import { AsideRow, BlockedRow, FreeRow } from './quiet-rows';
import { Rail } from './rail';
import { StopCard } from './stop-card';
import { TotalCard } from './total-card';
import { HomeRow, LegRow } from './travel-rows';
import { useEmptyText } from './use-empty-text';

interface Props {
  plan: DayPlan;
  updated: boolean;
}

function QuietRow({ row, day }: { row: AgendaRow; day: Span }) {
  if (row.kind === 'free') return <FreeRow span={row.span} />;
  if (row.kind === 'blocked')
    return <BlockedRow period={row.period} day={day} />;
  return row.kind === 'aside' && <AsideRow visit={row.visit} />;
}

function EmptyDay({ plan }: { plan: DayPlan }) {
  const day = useFormat().fullDay(plan.date);
  return (
    <EmptyState
      icon={CalendarPlus}
      title={useEmptyText()}
      text={plan.working.length > 0 ? day : `${day} is a day off`}
    />
  );
}

export function DayView({ plan, updated }: Props) {
  const navigation = useNavigation();
  const { date } = plan;
  const rows = agendaOf(plan);
  const roundEnds = rows.findIndex((row) => row.kind === 'home');

  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [date]);

  return (
    <ScrollBody ref={scroller} gap={0}>
      {plan.stops.length === 0 ? (
        <EmptyDay plan={plan} />
      ) : (
        <TotalCard plans={[plan]} updated={updated}>
          <Button
            kind="plain"
            small
            icon={MapIcon}
            label="Map"
            onPress={() => navigation.navigate('DayMap', { date })}
          />
        </TotalCard>
      )}
      {rows.map((row, index) => {
        if (row.kind === 'home') return <HomeRow key={row.key} way={row.way} />;
        if (row.kind === 'stop') {
          return (
            <Fragment key={row.key}>
              <LegRow leg={row.leg} />
              <StopCard stop={row.leg.to} />
            </Fragment>
          );
        }
        return (
          <Rail
            key={row.key}
            line={index < roundEnds ? 'plain' : 'none'}
            spaced
          >
            <QuietRow row={row} day={plan.span} />
          </Rail>
        );
      })}
    </ScrollBody>
  );
}
