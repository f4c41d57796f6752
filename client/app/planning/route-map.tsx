import type { Point } from '@roundbrush/core/places/point';
import type { RoundMap } from '@roundbrush/core/planning/pins';
import { viewOf } from '@roundbrush/core/planning/sketch';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { hasGoogleMap } from '@/hooks/use-map-info';
import { useColors } from '@/theme';
import { linkColors, useStyles } from './day-map-styles';
import { RouteSketch } from './route-sketch';
import { StopPin } from './stop-pin';

/** Keeps the outermost pins clear of the edges. */
const ROOM = 1.4;
const CENTRE = { x: 0.5, y: 0.5 };

const coordinateOf = ({ lat, lng }: Point) => ({
  latitude: lat,
  longitude: lng,
});

function GoogleMap({ pins, links }: RoundMap) {
  const styles = useStyles();
  const colors = useColors();
  const { center, latSpan, lngSpan } = viewOf(pins);
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={styles.map}
      toolbarEnabled={false}
      initialRegion={{
        ...coordinateOf(center),
        latitudeDelta: latSpan * ROOM,
        longitudeDelta: lngSpan * ROOM,
      }}
    >
      {links.map(({ from, to, kind }) => (
        <Polyline
          key={`${from} ${to}`}
          coordinates={[pins[from]!, pins[to]!].map(coordinateOf)}
          strokeColor={colors[linkColors[kind]]}
          strokeWidth={kind === 'home' ? 2 : 4}
        />
      ))}
      {pins.map((pin) => (
        <Marker
          key={pin.number}
          coordinate={coordinateOf(pin)}
          anchor={CENTRE}
          title={pin.number === 0 ? 'Home base' : `Stop ${pin.number}`}
        >
          <StopPin number={pin.number} />
        </Marker>
      ))}
    </MapView>
  );
}

export const RouteMap = (round: RoundMap) =>
  hasGoogleMap ? <GoogleMap {...round} /> : <RouteSketch {...round} />;
