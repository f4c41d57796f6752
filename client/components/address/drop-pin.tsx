import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { useHomePoint } from '@/hooks/address/use-address-lookup';
import { hasGoogleMap, useMapInfo } from '@/hooks/use-map-info';
import { Button } from '../button';
import { Sheet } from '../sheet';
import type { SetByHandProps } from './set-by-hand';

const styles = StyleSheet.create({ map: { flex: 1 } });

export function DropPin({ start, onPoint }: SetByHandProps) {
  const home = useHomePoint();
  const map = useMapInfo();
  const [open, setOpen] = useState(false);
  const [pin, setPin] = useState(start);
  if (!hasGoogleMap) return null;

  const center = start ?? home ?? map?.center;
  const delta = start ? 0.005 : 0.08;
  return (
    <>
      <Button
        label="Drop a pin"
        icon={MapPinPlus}
        kind="tinted"
        small
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title="Tap the house"
          scroll={false}
          onClose={() => setOpen(false)}
          footer={
            <Button
              label="Use this place"
              disabled={!pin}
              onPress={() => pin && onPoint(pin)}
            />
          }
        >
          <MapView
            provider={PROVIDER_GOOGLE}
            style={styles.map}
            initialRegion={
              center
                ? {
                    latitude: center.lat,
                    longitude: center.lng,
                    latitudeDelta: delta,
                    longitudeDelta: delta,
                  }
                : undefined
            }
            onPress={({ nativeEvent: { coordinate } }) =>
              setPin({ lat: coordinate.latitude, lng: coordinate.longitude })
            }
          >
            {pin && (
              <Marker coordinate={{ latitude: pin.lat, longitude: pin.lng }} />
            )}
          </MapView>
        </Sheet>
      )}
    </>
  );
}
