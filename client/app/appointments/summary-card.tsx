import { useNavigation } from '@react-navigation/native';
import type { Appointment } from '@roundbrush/core/records/types';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { serviceNames } from '@roundbrush/core/visits/service-names';
import { StatusBadge } from '@/components/badge';
import { Button } from '@/components/button';
import { RowsCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-now';
import { styles } from './appointment-detail-styles';
import { ClientLine } from './client-line';

/** When, what and who. */
export function SummaryCard({
  visit,
  onMove,
}: {
  visit: Appointment;
  onMove: () => void;
}) {
  const format = useFormat();
  const { navigate } = useNavigation();
  const date = format.dateOf(visit.start);
  const thisYear = useToday().slice(0, 4) === date.slice(0, 4);
  const { clientId } = visit;
  return (
    <RowsCard>
      <Column gap={6} style={styles.part} testID="visit-summary">
        <Row spread>
          <Text variant="label" color="body">
            {thisYear ? format.fullDay(date) : format.longDate(date)}
          </Text>
          <StatusBadge status={visit.status} />
        </Row>
        <Row>
          <Column grow gap={2}>
            <Text variant="title">
              {format.timeRange(visit.start, visit.end)}
            </Text>
            <Text color="muted" numberOfLines={2}>
              {[format.money(visit.totalCents), serviceNames(visit)]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </Column>
          {visit.status === 'scheduled' && (
            <Button
              label="Move"
              icon={CalendarClock}
              kind="tinted"
              small
              onPress={onMove}
            />
          )}
        </Row>
      </Column>
      <Tappable onPress={() => navigate('ClientDetail', { clientId })}>
        <Row style={styles.part}>
          <Column grow>
            <ClientLine clientId={clientId} allTags />
          </Column>
          <Icon icon={ChevronRight} />
        </Row>
      </Tappable>
    </RowsCard>
  );
}
