import type { Place } from '@roundbrush/core/places/location';
import type { Point } from '@roundbrush/core/places/point';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet } from 'react-native';
import { currentPosition } from '@/hooks/address/use-address-lookup';
import { useMapInfo } from '@/hooks/use-map-info';
import { touchSize } from '@/theme';
import { Button } from '../button';
import { RowsCard } from '../card';
import { Icon } from '../icon';
import { Tappable } from '../tappable';
import { Text } from '../text';
import { MapCoverage } from './address-status-line';

interface Props {
  places: Place[];
  onChoose: (place: Place) => void;
  /** Adds "I am here now". */
  onHere?: (point: Point) => void;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 10,
    minHeight: touchSize,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
});

export function PlaceList({ places, onChoose, onHere }: Props) {
  const credit = useMapInfo()?.credit;
  return (
    <>
      <RowsCard>
        {places.map((place) => {
          const [street = ''] = place.label.split(',');
          return (
            <Tappable
              key={`${place.label} ${place.lat} ${place.lng}`}
              onPress={() => onChoose(place)}
              style={styles.row}
            >
              <Icon icon={MapPin} size={18} color="accentIcon" />
              <Text>
                <Text variant="label">{street}</Text>
                {place.label.slice(street.length)}
                {place.precision === 'street' && (
                  <Text color="muted"> · approximate</Text>
                )}
              </Text>
            </Tappable>
          );
        })}
        {onHere && (
          <Button
            label="I am here now"
            icon={LocateFixed}
            kind="plain"
            small
            onPress={async () => onHere(await currentPosition())}
            style={styles.row}
          />
        )}
      </RowsCard>
      {places.length === 0 ? (
        <MapCoverage />
      ) : credit ? (
        <Text variant="caption">{credit}</Text>
      ) : null}
    </>
  );
}
