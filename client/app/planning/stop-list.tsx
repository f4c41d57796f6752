import { useNavigation } from '@react-navigation/native';
import { hasAddress } from '@roundbrush/core/clients/carry-address';
import { fullName } from '@roundbrush/core/clients/name';
import type { Location } from '@roundbrush/core/places/location';
import {
  andMore,
  dotted,
  driveText,
  flagText,
} from '@roundbrush/core/planning/wording';
import type { Leg, Route } from '@roundbrush/core/travel/route';
import Navigation from 'lucide-react-native/icons/navigation';
import { View } from 'react-native';
import { IconButton } from '@/components/button';
import { RowsCard } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { useLinks } from '@/hooks/use-links';
import { useRow } from '@/hooks/use-records';
import { useStyles } from './day-map-styles';
import { StopPin } from './stop-pin';

interface PlaceProps {
  number: number;
  name: string;
  time?: string;
  location: Location;
  drive: string;
  flagged?: boolean;
  onPress?: () => void;
}

function PlaceRow({
  number,
  name,
  time,
  location,
  drive,
  flagged,
  onPress,
}: PlaceProps) {
  const styles = useStyles();
  const links = useLinks();
  const words = (
    <>
      <StopPin number={number} />
      <Column grow>
        <Text variant="heading" numberOfLines={2}>
          {name}
        </Text>
        <Text color="muted" numberOfLines={2}>
          {location.address || 'No address'}
        </Text>
        <Text variant="caption" color={flagged ? 'danger' : 'muted'}>
          {dotted(time, location.lat === null ? 'not on the map' : drive)}
        </Text>
      </Column>
    </>
  );
  return (
    <Row testID="map-stop" style={styles.stop}>
      {onPress ? (
        <Tappable onPress={onPress} style={styles.stopWords}>
          {words}
        </Tappable>
      ) : (
        <View style={styles.stopWords}>{words}</View>
      )}
      {hasAddress(location) && (
        <IconButton
          kind="tinted"
          icon={Navigation}
          label={`Directions to ${name}`}
          onPress={() => links.directions(location)}
        />
      )}
    </Row>
  );
}

function StopRow({ leg, number }: { leg: Leg; number: number }) {
  const format = useFormat();
  const navigation = useNavigation();
  const { visits } = leg.to;
  const [visit] = visits;
  const client = useRow('clients', visit.clientId);
  return (
    <PlaceRow
      number={number}
      name={andMore(client ? fullName(client) : 'Visit', visits)}
      time={format.time(visit.start)}
      location={visit}
      drive={
        leg.conflict
          ? flagText(leg, leg.conflict, format).title
          : driveText(leg.drive, format)
      }
      flagged={!!leg.conflict}
      onPress={() =>
        navigation.navigate('AppointmentDetail', { appointmentId: visit.id })
      }
    />
  );
}

/** The numbered stops and the way home, each with its directions. */
export function StopList({ route, home }: { route: Route; home: Location }) {
  const format = useFormat();
  const { legs, wayHome } = route;
  return (
    <RowsCard>
      {legs.map((leg, index) => (
        <StopRow key={leg.to.visits[0].id} leg={leg} number={index + 1} />
      ))}
      {wayHome && (
        <PlaceRow
          number={0}
          name="Home base"
          time={wayHome.homeBy ? format.time(wayHome.homeBy) : undefined}
          location={home}
          drive={driveText(wayHome.drive, format)}
        />
      )}
    </RowsCard>
  );
}
