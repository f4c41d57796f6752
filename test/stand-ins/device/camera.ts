// A browser cannot deny the camera or open a phone's settings, so this can.
import * as camera from '../../../client/services/camera';

const switches = globalThis as {
  cameraDenied?: boolean;
  settingsOpened?: number;
};

export const takePhoto: typeof camera.takePhoto = async () =>
  switches.cameraDenied ? { outcome: 'denied' } : camera.takePhoto();

export const openCameraSettings: typeof camera.openCameraSettings =
  async () => {
    switches.settingsOpened = (switches.settingsOpened ?? 0) + 1;
  };
