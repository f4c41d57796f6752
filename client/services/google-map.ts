import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Google's map view needs a phone, and a key given when the app was built. */
export const hasGoogleMap =
  Platform.OS !== 'web' && Constants.expoConfig?.extra?.hasGoogleMap === true;
