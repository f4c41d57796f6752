import { useNavigation } from '@react-navigation/native';
import { fullName } from '@roundbrush/core/clients/name';
import type { Appointment } from '@roundbrush/core/records/types';
import { newestFirst } from '@roundbrush/core/visits/order';
import { serviceNames } from '@roundbrush/core/visits/service-names';
import { StatusBadge, Tags } from '@/components/badge';
import { RowsCard } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Section } from '@/components/section';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { useRow, useRowsOf } from '@/hooks/use-records';
import { styles } from './appointment-detail-styles';

function Companion({ visit }: { visit: Appointment }) {
  const format = useFormat();
  const { navigate } = useNavigation();
  const client = useRow('clients', visit.clientId);
  if (!client) return null;
  return (
    <Tappable
      onPress={() => navigate('AppointmentDetail', { appointmentId: visit.id })}
    >
      <Row top style={styles.part}>
        <Column grow gap={4}>
          <Text variant="heading">{fullName(client)}</Text>
          <Text color="muted">
            {format.time(visit.start)} · {serviceNames(visit)}
          </Text>
          <Tags tags={client.tags} allergiesOnly />
        </Column>
        <StatusBadge status={visit.status} />
      </Row>
    </Tappable>
  );
}

/** The others who were booked together with this visit. */
export function SameStop({ visit }: { visit: Appointment }) {
  const { dateOf } = useFormat();
  const others = useRowsOf('appointments', 'stopId', visit.stopId).filter(
    ({ id, address, start }) =>
      id !== visit.id &&
      address === visit.address &&
      dateOf(start) === dateOf(visit.start),
  );
  if (others.length === 0) return null;
  return (
    <Section title="Also at this address">
      <RowsCard>
        {newestFirst(others, 'start')
          .reverse()
          .map((other) => (
            <Companion key={other.id} visit={other} />
          ))}
      </RowsCard>
    </Section>
  );
}
