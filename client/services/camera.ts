import {
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';

export type Shot =
  | { outcome: 'taken'; uri: string }
  | { outcome: 'cancelled' }
  | { outcome: 'denied' };

/** A browser never denies: it opens its own camera or its file chooser. */
export async function takePhoto(): Promise<Shot> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return { outcome: 'denied' };
  const { assets } = await launchCameraAsync({ mediaTypes: ['images'] });
  const uri = assets?.[0]?.uri;
  return uri ? { outcome: 'taken', uri } : { outcome: 'cancelled' };
}

export const openCameraSettings = () => openSettings();
