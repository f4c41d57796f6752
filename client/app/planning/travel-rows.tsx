import { dotted, driveText, flagText } from '@roundbrush/core/planning/wording';
import type { Leg, Route } from '@roundbrush/core/travel/route';
import type { Conflict } from '@roundbrush/core/travel/rule';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Car from 'lucide-react-native/icons/car';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { useFix } from '@/hooks/planning/use-fix';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { useStyles } from './day-view-styles';
import { FixAddress } from './fix-address';
import { Rail } from './rail';

/** Of an unknown leg's ends, one that lacks a place. Null is the home base. */
const unplacedEnd = ({ from, to }: Leg) => (to.point ? from : to);

function RedFlag({ leg, conflict }: { leg: Leg; conflict: Conflict }) {
  const styles = useStyles();
  const { title, detail } = flagText(leg, conflict, useFormat());
  const fix = useFix(leg);
  const move = useAction(() => fix?.apply());
  return (
    <View role="group" aria-label="Travel conflict" style={styles.flag}>
      <Row style={styles.flagWords}>
        <Icon icon={Flag} size={16} color="danger" />
        <Column grow>
          <Text variant="label" color="danger">
            {title}
          </Text>
          <Text variant="caption" color="danger">
            {detail}
          </Text>
        </Column>
      </Row>
      {!leg.drive && (
        <View style={styles.flagAction}>
          <FixAddress stop={unplacedEnd(leg)} />
        </View>
      )}
      {fix && (
        <Tappable onPress={move.run} style={styles.flagAction}>
          <Icon icon={CalendarClock} size={16} color="danger" />
          <Text variant="label" color="danger" style={styles.words}>
            {fix.label}
          </Text>
          <Icon icon={ChevronRight} size={16} color="danger" />
        </Tappable>
      )}
    </View>
  );
}

/** The way to a stop. */
export function LegRow({ leg }: { leg: Leg }) {
  const styles = useStyles();
  const format = useFormat();
  const { drive, leaveBy, conflict } = leg;
  return (
    <Rail testID="leg" line={conflict ? 'flagged' : 'plain'}>
      {conflict ? (
        <RedFlag leg={leg} conflict={conflict} />
      ) : (
        <Row style={styles.leg}>
          <Icon icon={leg.from ? Car : House} size={16} />
          <Text color="muted">
            {dotted(
              driveText(drive, format),
              !!leaveBy &&
                leaveBy < leg.to.start &&
                `leave by ${format.time(leaveBy)}`,
            )}
          </Text>
          {!drive && <FixAddress stop={unplacedEnd(leg)} />}
        </Row>
      )}
    </Rail>
  );
}

/** The drive home, which the day's total leaves out. */
export function HomeRow({ way }: { way: NonNullable<Route['wayHome']> }) {
  const styles = useStyles();
  const format = useFormat();
  return (
    <Rail testID="way-home">
      <Row style={styles.leg}>
        <Icon icon={House} size={16} />
        <Text color="muted">{`Drive home ${way.drive ? '· ' : ''}${driveText(way.drive, format)}`}</Text>
        {!way.drive && <FixAddress stop={way.from.point ? null : way.from} />}
      </Row>
    </Rail>
  );
}
