import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';
import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'org.example.algebraphotosolver';
const BLUE = '#4393e9';

/** Android gives AsyncStorage 6 MB in all, too little for a long History. */
const withRoomForHistory: ConfigPlugin = (app) =>
  withGradleProperties(app, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = gradle.modResults.filter((item) => item.type !== 'property' || item.key !== key);
    gradle.modResults = [...others, { type: 'property', key, value: '200' }];
    return gradle;
  });

// Xcode and Gradle bundle a release with this command. Unlike the web build, it has no server of its own to fall back on.
if (
  process.argv.includes('export:embed') &&
  process.env.NODE_ENV === 'production' &&
  !process.env.EXPO_PUBLIC_API_URL
) {
  throw new Error("A release needs the server's address. Set EXPO_PUBLIC_API_URL in client/.env.");
}

const config: ExpoConfig = {
  name: 'Algebra Photo Solver',
  slug: 'algebra-photo-solver',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BLUE,
    },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
  extra: { sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN ?? '' },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: 'The camera photographs the math problem that you want solved.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a photo of the math problem that you want solved.',
        microphonePermission: false,
      },
    ],
    // Without scenes, an app built with the current Xcode crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: BLUE }],
    // It uploads source maps, and fails a native build that has no token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default withRoomForHistory(config);
