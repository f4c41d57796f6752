import { useNavigation } from '@react-navigation/native';
import {
  type AgendaRow,
  agendaOf,
  type DayPlan,
} from '@roundbrush/core/planning/day-plan';
import type { Span } from '@roundbrush/core/time/zone';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MapIcon from 'lucide-react-native/icons/map';
import { Fragment } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button, IconButton } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ScrollBody } from '@/components/screen';
import { useFormat } from '@/hooks/use-format';
import { useStyles } from './day-view-styles';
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
  if (row.kind === 'free') return <FreeRow span={row.item} />;
  if (row.kind === 'blocked') return <BlockedRow period={row.item} day={day} />;
  return row.kind === 'aside' && <AsideRow visit={row.item} />;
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

function MapButton({ date }: Pick<DayPlan, 'date'>) {
  const styles = useStyles();
  const navigation = useNavigation();
  const button = {
    icon: MapIcon,
    label: 'Map',
    onPress: () => navigation.navigate('DayMap', { date }),
  };
  // On a narrow screen the total needs the room that the word would take.
  return useWindowDimensions().width < 360 ? (
    <IconButton {...button} color="accent" style={styles.mapIcon} />
  ) : (
    <Button {...button} kind="plain" small />
  );
}

export function DayView({ plan, updated }: Props) {
  const { date } = plan;
  const rows = agendaOf(plan);
  const roundEnds = rows.findIndex((row) => row.kind === 'home');

  return (
    // The key resets the scroll offset when `date` changes.
    <ScrollBody key={date} gap={0}>
      {plan.stops.length === 0 ? (
        <EmptyDay plan={plan} />
      ) : (
        <TotalCard plans={[plan]} updated={updated}>
          <MapButton date={date} />
        </TotalCard>
      )}
      {rows.map((row, index) => {
        if (row.kind === 'home')
          return <HomeRow key={row.key} way={row.item} />;
        if (row.kind === 'stop') {
          return (
            <Fragment key={row.key}>
              <LegRow leg={row.item} />
              <StopCard stop={row.item.to} />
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
