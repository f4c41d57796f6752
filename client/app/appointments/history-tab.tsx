import { useNavigation } from '@react-navigation/native';
import { isPayable } from '@roundbrush/core/money/balance';
import type { Appointment } from '@roundbrush/core/records/types';
import { newestFirst } from '@roundbrush/core/visits/order';
import { serviceNames } from '@roundbrush/core/visits/service-names';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo } from 'react';
import { StatusBadge } from '@/components/badge';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Column, Row } from '@/components/layout';
import { RecordList } from '@/components/record-list';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { useRowsOf } from '@/hooks/use-records';

function HistoryCard({ visit }: { visit: Appointment }) {
  const format = useFormat();
  const { navigate } = useNavigation();
  return (
    <Card
      testID="history-visit"
      onPress={() => navigate('AppointmentDetail', { appointmentId: visit.id })}
    >
      <Row spread top>
        <Column grow gap={2}>
          <Text variant="heading">
            {format.longDate(format.dateOf(visit.start))}
          </Text>
          <Text variant="caption">
            {format.timeRange(visit.start, visit.end)}
          </Text>
        </Column>
        <StatusBadge status={visit.status} />
      </Row>
      <Row top>
        <Column grow>
          <Text>{serviceNames(visit)}</Text>
        </Column>
        {isPayable(visit) && (
          <Text variant="label">{format.money(visit.totalCents)}</Text>
        )}
      </Row>
    </Card>
  );
}

export function HistoryTab({ clientId }: { clientId: string }) {
  const { navigate } = useNavigation();
  const rows = useRowsOf('appointments', 'clientId', clientId);
  const visits = useMemo(() => newestFirst(rows, 'start'), [rows]);
  return (
    <RecordList
      data={visits}
      render={(visit) => <HistoryCard visit={visit} />}
      empty={
        <EmptyState
          icon={CalendarDays}
          title="No appointments yet"
          text="Every visit you book for this client is listed here."
        />
      }
      footer={
        <Button
          label="New appointment"
          onPress={() => navigate('Booking', { clientId })}
        />
      }
    />
  );
}
