import { useNavigation } from '@react-navigation/native';
import type { Blocked } from '@roundbrush/core/booking/availability';
import { fullName } from '@roundbrush/core/clients/name';
import { blockedText, dotted } from '@roundbrush/core/planning/wording';
import type { Appointment } from '@roundbrush/core/records/types';
import type { Span } from '@roundbrush/core/time/zone';
import { takesTime } from '@roundbrush/core/travel/stops';
import { statusLabels } from '@roundbrush/core/visits/status';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { useRow } from '@/hooks/use-records';
import { useStyles } from './day-view-styles';

export function FreeRow({ span: { start, end } }: { span: Span }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const label = `Free ${useFormat().timeRange(start, end)}`;
  return (
    <Tappable
      aria-label={label}
      accessibilityHint="Starts a booking at this time"
      onPress={() => navigation.navigate('Booking', { start })}
      style={[styles.quiet, styles.free]}
    >
      <Text weight="medium" color="accent" style={styles.words}>
        {label}
      </Text>
      <Icon icon={Plus} size={18} color="accent" />
    </Tappable>
  );
}

export function BlockedRow({ period, day }: { period: Blocked; day: Span }) {
  const styles = useStyles();
  const format = useFormat();
  return (
    <View style={[styles.quiet, styles.blocked]}>
      <Icon icon={CalendarOff} size={16} />
      <View style={styles.words}>
        <Text weight="medium">{period.reason || 'Blocked'}</Text>
        <Text variant="caption">{blockedText(period, day, format)}</Text>
      </View>
    </View>
  );
}

/** A visit that is no stop of this day: called off, or running on from last night. */
export function AsideRow({ visit }: { visit: Appointment }) {
  const styles = useStyles();
  const format = useFormat();
  const navigation = useNavigation();
  const client = useRow('clients', visit.clientId);
  const runsOn = takesTime(visit);
  const when = runsOn
    ? `Until ${format.time(visit.end)}`
    : format.time(visit.start);
  return (
    <Tappable
      onPress={() =>
        navigation.navigate('AppointmentDetail', { appointmentId: visit.id })
      }
      style={styles.quiet}
    >
      <Text
        color="muted"
        numberOfLines={2}
        style={[styles.words, !runsOn && styles.struck]}
      >
        {dotted(when, client && fullName(client))}
      </Text>
      <Badge label={statusLabels[visit.status]} />
    </Tappable>
  );
}
