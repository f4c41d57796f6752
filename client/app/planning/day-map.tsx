import { homeOf, pointOf } from '@roundbrush/core/places/location';
import { roundMapOf } from '@roundbrush/core/planning/pins';
import MapIcon from 'lucide-react-native/icons/map';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { usePlans } from '@/hooks/planning/use-plans';
import { useFormat } from '@/hooks/use-format';
import { useMapInfo } from '@/hooks/use-map-info';
import { useProfile } from '@/hooks/use-records';
import type { ScreenProps } from '../navigation/flows';
import { useStyles } from './day-map-styles';
import { RouteMap } from './route-map';
import { StopList } from './stop-list';
import { TotalCard } from './total-card';

export function DayMap({ route: { params } }: ScreenProps<'DayMap'>) {
  const styles = useStyles();
  const title = useFormat().fullDay(params.date);
  const home = homeOf(useProfile());
  const credit = useMapInfo()?.credit;
  const { plans, updated } = usePlans(params.date, 1);
  const { route } = plans[0]!;
  const round = roundMapOf(route, pointOf(home));

  if (route.legs.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={MapIcon}
          title="No stops on this day"
          text="Book a visit in Planning to see it here."
        />
      </Screen>
    );
  }
  return (
    <Screen title={title} gap={12}>
      {round.pins.length > 0 && (
        <Card style={styles.frame}>
          <RouteMap {...round} />
        </Card>
      )}
      <TotalCard plans={plans} updated={updated} />
      <StopList route={route} home={home} />
      <Text variant="caption" center>
        The lines show the order of the stops, not the roads.
        {credit && `\nDistances and addresses: ${credit}`}
      </Text>
    </Screen>
  );
}
