import type { ExpoConfig } from 'expo/config';

const appId = process.env.APP_ID ?? 'app.roundbrush';
const mapKey = process.env.GOOGLE_MAPS_API_KEY;
const emerald = '#047857';

const config: ExpoConfig = {
  name: 'Roundbrush',
  slug: 'roundbrush',
  scheme: 'roundbrush',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: appId, config: { usesNonExemptEncryption: false } },
  android: {
    package: appId,
    // The diary holds door codes, and the server keeps its copy.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: emerald,
    },
    blockedPermissions: [
      'WRITE_CONTACTS',
      'RECORD_AUDIO',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    './plugins/with-storage-size',
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: emerald },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/mark.png', color: emerald }],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Roundbrush reads the contacts that you choose, to add them as clients.',
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          "Roundbrush uses the camera to photograph your work for a client's gallery.",
        photosPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Roundbrush uses your location when you tap "I am here now" to place an address.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: mapKey, iosGoogleMapsApiKey: mapKey },
    ],
  ],
  extra: { hasGoogleMap: Boolean(mapKey) },
};

export default config;
