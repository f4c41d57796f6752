import { fireEvent, render, screen } from '@testing-library/react-native';
import * as mapInfo from '@/hooks/use-map-info';
import { lightColors } from '@/theme';
import { RouteMap } from './route-map';

jest.mock('@/hooks/use-map-info', () => ({
  __esModule: true,
  hasGoogleMap: true,
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

// The second stop has no coordinates.
const round = {
  pins: [
    { number: 0, lat: 47.1, lng: 9.5 },
    { number: 1, lat: 47.2, lng: 9.55 },
    { number: 3, lat: 47.15, lng: 9.4 },
  ],
  links: [
    { from: 2, to: 0, kind: 'home' },
    { from: 0, to: 1, kind: 'leg' },
  ],
};
const propsOf = (type) =>
  screen.UNSAFE_queryAllByType(type).map((node) => node.props);

test("with a key, Google's map opens on all the numbered stops", () => {
  render(<RouteMap {...round} />);
  const [{ provider, initialRegion: region }] = propsOf('MapView');
  expect(provider).toBe('google');
  expect(propsOf('Marker').map(({ title }) => title)).toEqual([
    'Home base',
    'Stop 1',
    'Stop 3',
  ]);
  for (const { coordinate } of propsOf('Marker')) {
    for (const axis of ['latitude', 'longitude']) {
      const offCentre = Math.abs(coordinate[axis] - region[axis]);
      expect(offCentre).toBeLessThan(region[`${axis}Delta`] / 2);
    }
  }
  expect(propsOf('Polyline')[1]).toMatchObject({
    strokeColor: lightColors.accentIcon,
    coordinates: [{ latitude: 47.1 }, { latitude: 47.2 }],
  });
});

test('with no key, the sketch is drawn in its place', () => {
  jest.replaceProperty(mapInfo, 'hasGoogleMap', false);
  render(<RouteMap {...round} />);
  fireEvent(screen.getByLabelText('Sketch of the route'), 'layout', {
    nativeEvent: { layout: { width: 280 } },
  });
  expect(propsOf('MapView')).toEqual([]);
  expect(screen.getByText('3')).toBeOnTheScreen();
  expect(screen.getByText('2 km')).toBeOnTheScreen();
});
