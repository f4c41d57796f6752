import { coordinatesText } from '@roundbrush/core/places/coordinates';
import {
  type Location,
  pointOf,
  statusOf,
} from '@roundbrush/core/places/location';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { useMapInfo } from '@/hooks/use-map-info';
import { Button } from '../button';
import { Callout } from '../callout';
import { Icon } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';

const problems = {
  not_found: 'Address not found',
  ambiguous: 'Several places match. Which one is it?',
  street: 'Approximate: the map has the street, but not the number',
};

const styles = StyleSheet.create({ adjust: { marginVertical: -6 } });

/** Says which area the server's map covers. */
export function MapCoverage() {
  const map = useMapInfo();
  if (map === undefined) return null;
  return (
    <Text variant="caption">
      {map
        ? `The map covers ${map.area}.${map.example ? ` Try “${map.example}”.` : ''}`
        : 'This server has no map yet. Set places by hand for estimated drives.'}
    </Text>
  );
}

export function AddressStatusLine(props: {
  location: Location;
  onFix?: () => void;
}) {
  const { location, onFix } = props;
  const status = statusOf(location);
  const point = pointOf(location);

  if (status === null) return <MapCoverage />;
  if (status === 'pending') {
    return (
      <Text variant="caption">Will be located as soon as there is signal.</Text>
    );
  }
  if (status === 'house' || status === 'manual') {
    return (
      <Row gap={6} spread>
        <Row gap={6} grow>
          <Icon icon={CircleCheck} size={14} color="accent" />
          <Text variant="caption" color="accent">
            {status === 'manual' && point
              ? `Set by hand: ${coordinatesText(point)}`
              : 'Found on the map'}
          </Text>
        </Row>
        {onFix && (
          <Button
            label="Adjust"
            kind="plain"
            small
            onPress={onFix}
            style={styles.adjust}
          />
        )}
      </Row>
    );
  }
  return (
    <>
      <Callout
        tone="warning"
        text={problems[status]}
        action={onFix && { label: 'Fix address', onPress: onFix }}
      />
      {status === 'not_found' && <MapCoverage />}
    </>
  );
}
