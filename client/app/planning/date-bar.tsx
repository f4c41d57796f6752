import type { LocalDate } from '@roundbrush/core/time/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Button, IconButton } from '@/components/button';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { DatePicker } from '@/components/pickers/date-picker';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { useStyles } from './planning-styles';

interface Props {
  date: LocalDate;
  onPick: (date: LocalDate) => void;
  onToday: () => void;
  onStep: (weeks: number) => void;
}

export function DateBar({ date, onPick, onToday, onStep }: Props) {
  const styles = useStyles();
  const month = useFormat().month(date);
  const [picking, setPicking] = useState(false);
  return (
    <Row spread gap={0} style={styles.dateBar}>
      <Tappable
        aria-label={`${month}, choose a date`}
        onPress={() => setPicking(true)}
        style={styles.month}
      >
        <Text variant="label">{month}</Text>
        <Icon icon={ChevronDown} size={18} color="text" />
      </Tappable>
      <Row gap={0}>
        <IconButton
          icon={ChevronLeft}
          color="accent"
          label="Previous week"
          onPress={() => onStep(-1)}
        />
        <Button kind="plain" small label="Today" onPress={onToday} />
        <IconButton
          icon={ChevronRight}
          color="accent"
          label="Next week"
          onPress={() => onStep(1)}
        />
        {picking && (
          <DatePicker
            title="Go to a date"
            value={date}
            onPick={onPick}
            onClose={() => setPicking(false)}
          />
        )}
      </Row>
    </Row>
  );
}
