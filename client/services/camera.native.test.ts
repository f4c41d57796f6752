import * as picker from 'expo-image-picker';
import { takePhoto } from './camera';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
}));

beforeEach(() => void jest.clearAllMocks());

test('the camera stays shut when its permission is denied', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValueOnce({
    granted: false,
  });
  expect(await takePhoto()).toEqual({ outcome: 'denied' });
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test.each([
  [{ canceled: true, assets: null }, { outcome: 'cancelled' }],
  [
    { canceled: false, assets: [{ uri: 'file:///shot.jpg' }] },
    { outcome: 'taken', uri: 'file:///shot.jpg' },
  ],
])('the camera’s answer %j is passed on', async (answer, shot) => {
  picker.launchCameraAsync.mockResolvedValueOnce(answer);
  expect(await takePhoto()).toEqual(shot);
});
