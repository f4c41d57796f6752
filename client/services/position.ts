import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Point } from '@roundbrush/core/places/point';

const WAIT_MS = 20_000;
/** An "approximate location" is kilometres off, and would mislead. */
const WORST_ACCURACY_M = 500;

async function readPosition(): Promise<Point> {
  const permission = await requestForegroundPermissionsAsync().catch(
    () => null,
  );
  if (!permission?.granted) {
    throw new Error(
      'Roundbrush may not use your location. Allow it in the settings, or paste coordinates.',
    );
  }
  const position = await getCurrentPositionAsync({
    accuracy: Accuracy.High,
  }).catch(() => null);
  if (!position) {
    throw new Error('Your location is not available. Is it switched on?');
  }
  const { latitude, longitude, accuracy } = position.coords;
  if ((accuracy ?? 0) > WORST_ACCURACY_M) {
    throw new Error(
      'Your location is too rough to find a house. Allow precise location, or paste coordinates.',
    );
  }
  return { lat: latitude, lng: longitude };
}

export function currentPosition() {
  return new Promise<Point>((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('No location yet. Try again outdoors.')),
      WAIT_MS,
    );
    readPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
