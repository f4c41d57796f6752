import { useNavigation } from '@react-navigation/native';
import { fullName } from '@roundbrush/core/clients/name';
import type { Appointment } from '@roundbrush/core/records/types';
import type { Stop } from '@roundbrush/core/travel/stops';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { View } from 'react-native';
import { StatusBadge, Tags } from '@/components/badge';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useRow } from '@/hooks/use-records';
import { useStyles } from './day-view-styles';

const Visit = memo(function Visit(props: {
  visit: Appointment;
  first: boolean;
}) {
  const { visit, first } = props;
  const styles = useStyles();
  const format = useFormat();
  const navigation = useNavigation();
  const client = useRow('clients', visit.clientId);
  return (
    <Tappable
      testID="visit"
      onPress={() =>
        navigation.navigate('AppointmentDetail', { appointmentId: visit.id })
      }
      style={[styles.visit, !first && styles.nextVisit]}
    >
      <View style={styles.times}>
        <Text variant="heading">{format.time(visit.start)}</Text>
        <Text variant="caption">{format.time(visit.end)}</Text>
      </View>
      <Column grow gap={2}>
        <Row spread wrap style={styles.wrapped}>
          <Text variant="heading" numberOfLines={2}>
            {client && fullName(client)}
          </Text>
          <StatusBadge status={visit.status} />
        </Row>
        <Row wrap style={styles.wrapped}>
          <Text numberOfLines={2}>
            {visit.services.map((service) => service.nameSnapshot).join(', ')}
          </Text>
          {client && <Tags tags={client.tags} allergiesOnly />}
        </Row>
        <Row top gap={4}>
          <View style={styles.pin}>
            <Icon icon={first ? MapPin : Users} size={14} />
          </View>
          <Text color="muted" numberOfLines={2}>
            {first ? visit.address || 'No address' : 'Same address'}
          </Text>
        </Row>
      </Column>
    </Tappable>
  );
});

/** One card for a stop, however many people are seen there. */
export function StopCard({ stop }: { stop: Stop }) {
  const styles = useStyles();
  const now = useNow();
  const underWay = stop.start <= now && now < stop.end;
  return (
    <Card testID="stop" style={[styles.stop, underWay && styles.stopNow]}>
      {stop.visits.map((visit, index) => (
        <Visit key={index} visit={visit} first={index === 0} />
      ))}
    </Card>
  );
}
