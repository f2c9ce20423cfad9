import type { ExpoConfig } from 'expo/config';
import firebaseFiles from './firebaseFiles';
import { version } from './package.json';

declare const require: { resolve(id: string): string };

type Plugins = NonNullable<ExpoConfig['plugins']>;

const IDENTIFIER = 'app.fireassettracker';
const BLUE = '#2563EB';

const INTER = Object.entries({ 400: 'Regular', 600: 'SemiBold', 700: 'Bold' }).map(([weight, name]) => ({
  weight: Number(weight),
  path: require.resolve(`@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`),
}));

// Firebase's own plugins fail without its files.
const firebasePlugins: Plugins =
  firebaseFiles.android || firebaseFiles.ios
    ? [['@react-native-firebase/app', { ios: { disableSPM: true } }], '@react-native-firebase/crashlytics']
    : [];

const config: ExpoConfig = {
  name: 'Fire Asset Tracker',
  slug: 'fire-asset-tracker',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  primaryColor: BLUE,
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    googleServicesFile: firebaseFiles.ios,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: IDENTIFIER,
    googleServicesFile: firebaseFiles.android,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BLUE,
    },
    allowBackup: false,
    permissions: ['INTERNET', 'ACCESS_NETWORK_STATE'],
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'ACCESS_WIFI_STATE',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', bundler: 'metro', favicon: './assets/favicon.png', themeColor: BLUE },
  experiments: { baseUrl: '/app' },
  extra: { crashReports: { android: !!firebaseFiles.android, ios: !!firebaseFiles.ios } },
  plugins: [
    [
      'expo-font',
      {
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: INTER }] },
        ios: { fonts: INTER.map(({ path }) => path) },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BLUE,
        dark: { backgroundColor: '#1E3A8A' },
      },
    ],
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: false },
        ios: firebaseFiles.ios ? { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } : {},
      },
    ],
    './plugins/withRecordStorage.cjs',
    ...firebasePlugins,
  ],
};

export default config;
