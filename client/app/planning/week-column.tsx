import { useNavigation } from '@react-navigation/native';
import { fullName } from '@roundbrush/core/clients/name';
import type { Block, Column } from '@roundbrush/core/planning/week-grid';
import { andMore } from '@roundbrush/core/planning/wording';
import type { LocalDate } from '@roundbrush/core/time/calendar';
import Flag from 'lucide-react-native/icons/flag';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { useRow } from '@/hooks/use-records';
import { SmallText } from './small-text';
import { useStyles } from './week-view-styles';

interface BlockProps {
  block: Block;
  day: string;
  onPress: () => void;
}

function VisitBlock({ block, day, onPress }: BlockProps) {
  const { top, height, flagged, visits } = block;
  const styles = useStyles();
  const time = useFormat().time(visits[0].start);
  const client = useRow('clients', visits[0].clientId);
  const others = visits.length - 1;
  const label = [
    `${day}, ${time}`,
    client && andMore(fullName(client), visits),
    flagged && 'travel conflict',
  ];
  return (
    <Tappable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.block, flagged && styles.flagged, { top, height }]}
    >
      {/* The place in the grid says "am" or "pm". */}
      <SmallText color="onAccent">{time.split(' ')[0]}</SmallText>
      <SmallText color="onAccent" weight="semibold">
        {client?.firstName}
      </SmallText>
      {others > 0 && <SmallText color="onAccent">+{others}</SmallText>}
      {flagged && (
        <View style={styles.blockFlag}>
          <Icon icon={Flag} size={11} color="onAccent" />
        </View>
      )}
    </Tappable>
  );
}

interface Props {
  column: Column;
  onOpenDay: (date: LocalDate) => void;
}

export function WeekColumn({ column, onOpenDay }: Props) {
  const styles = useStyles();
  const format = useFormat();
  const navigation = useNavigation();
  const day = format.day(column.date);

  // A flag is explained, and visits are told apart, in the day view.
  const open = ({ visits, flagged }: Block) =>
    flagged || visits.length > 1
      ? onOpenDay(column.date)
      : navigation.navigate('AppointmentDetail', {
          appointmentId: visits[0].id,
        });

  return (
    <View style={{ flex: column.flex }}>
      {column.blocked.map(({ top, height, reason }, index) => (
        <View key={index} style={[styles.blocked, { top, height }]}>
          <SmallText color="warning">{reason || 'Blocked'}</SmallText>
        </View>
      ))}
      {column.free.map(({ top, height, start, end }, index) => (
        <Tappable
          key={index}
          aria-label={`${day}, free ${format.timeRange(start, end)}`}
          onPress={() => navigation.navigate('Booking', { start })}
          style={[styles.free, { top, height }]}
        >
          <Text variant="input" color="accent" maxFontSizeMultiplier={1.15}>
            +
          </Text>
        </Tappable>
      ))}
      {column.drives.map(({ top, height, flagged }, index) => (
        <View
          key={index}
          style={[styles.drive, flagged && styles.flagged, { top, height }]}
        />
      ))}
      {column.blocks.map((block, index) => (
        <VisitBlock
          key={index}
          block={block}
          day={day}
          onPress={() => open(block)}
        />
      ))}
    </View>
  );
}
