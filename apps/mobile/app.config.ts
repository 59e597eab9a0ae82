import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'com.example.shopbilling';
const BRAND_COLOR = '#1C36B5';
const CAMERA_TEXT = 'The camera scans barcodes and takes photos of your products.';

/** Google's iOS sign-in returns through the reversed client id. Its plugin needs one even when Drive is not set up. */
const googleUrlScheme = (process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID ?? 'unset.apps.googleusercontent.com')
  .split('.')
  .reverse()
  .join('.');

export default {
  name: 'Shop Billing',
  slug: 'shop-billing',
  scheme: 'shopbilling',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // The system's backup would copy this phone's id and number series to another phone.
    allowBackup: false,
    // Libraries and the project template declare these, and the app uses none of them.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'SYSTEM_ALERT_WINDOW',
      'RECORD_AUDIO',
    ].map((name) => `android.permission.${name}`),
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-secure-store',
    'expo-font',
    'expo-image',
    'expo-localization',
    'expo-sharing',
    'expo-status-bar',
    'expo-build-properties',
    'react-native-quick-crypto',
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_COLOR }],
    ['expo-camera', { cameraPermission: CAMERA_TEXT, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_TEXT,
        photosPermission: 'Choose photos for your products and your shop’s logo.',
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks the app in place of your PIN.' }],
    [
      'expo-notifications',
      { icon: './assets/monochrome-icon.png', color: BRAND_COLOR, enableRemoteNotifications: false },
    ],
    [
      'react-native-ble-manager',
      { neverForLocation: true, bluetoothAlwaysPermission: 'Bluetooth connects to your receipt printer.' },
    ],
    ['react-native-share', { ios: ['whatsapp'], android: ['com.whatsapp', 'com.whatsapp.w4b'] }],
    ['@react-native-google-signin/google-signin', { iosUrlScheme: googleUrlScheme }],
    './plugins/with-bluetooth-classic-build-config',
    './plugins/with-keyboard-scanner-support',
    './plugins/with-version-limited-permissions',
  ],
  experiments: { reactCompiler: true },
} satisfies ExpoConfig;
