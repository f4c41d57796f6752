import {
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { currentPosition } from './position';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.useFakeTimers();

const fixWithin = (accuracy) =>
  getCurrentPositionAsync.mockResolvedValueOnce({
    coords: { latitude: 47.1, longitude: 9.5, accuracy },
  });

test('a precise position is taken, and a rough one refused', async () => {
  fixWithin(12);
  expect(await currentPosition()).toEqual({ lat: 47.1, lng: 9.5 });
  fixWithin(3000);
  await expect(currentPosition()).rejects.toThrow('Allow precise location');
});

test('a refusal and a switched-off receiver each name their cause', async () => {
  requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await expect(currentPosition()).rejects.toThrow('may not use your location');
  getCurrentPositionAsync.mockRejectedValueOnce(new Error('unavailable'));
  await expect(currentPosition()).rejects.toThrow('Is it switched on?');
});

test('the wait for a position ends', async () => {
  getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
  const outcome = currentPosition().catch(({ message }) => message);
  await jest.runAllTimersAsync();
  expect(await outcome).toContain('Try again outdoors');
});
