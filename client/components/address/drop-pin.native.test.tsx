import { fireEvent, render, screen } from '@testing-library/react-native';
import * as mapInfo from '@/hooks/use-map-info';
import { DropPin } from './drop-pin';

jest.mock('@/hooks/address/use-address-lookup', () => ({
  useHomePoint: () => ({ lat: 47.1, lng: 9.5 }),
}));
jest.mock('@/hooks/use-map-info', () => ({
  __esModule: true,
  hasGoogleMap: true,
  useMapInfo: () => null,
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
}));
jest.mock('../sheet', () => ({
  Sheet: ({ children, footer }) => (
    <>
      {children}
      {footer}
    </>
  ),
}));

test('the map opens at home base, and a tap sets the place', async () => {
  const onPoint = jest.fn();
  render(<DropPin start={null} onPoint={onPoint} />);
  fireEvent.press(screen.getByText('Drop a pin'));
  const use = await screen.findByRole('button', { name: 'Use this place' });
  const map = screen.UNSAFE_getByType('MapView');
  expect(map.props.initialRegion).toMatchObject({ latitude: 47.1 });
  expect(use).toBeDisabled();

  const coordinate = { latitude: 47.2, longitude: 9.6 };
  fireEvent(map, 'press', { nativeEvent: { coordinate } });
  expect(screen.UNSAFE_getByType('Marker').props).toEqual({ coordinate });
  fireEvent.press(use);
  expect(onPoint).toHaveBeenCalledWith({ lat: 47.2, lng: 9.6 });
});

test('with no map key, no pin is offered', () => {
  jest.replaceProperty(mapInfo, 'hasGoogleMap', false);
  render(<DropPin start={null} onPoint={jest.fn()} />);
  expect(screen.toJSON()).toBeNull();
});
