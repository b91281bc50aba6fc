// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { NOTIFICATION_CHANNEL_ID } from './server/src/domain/push.ts';
import { brandColors, darkColors } from './src/theme/colors.ts';

const DEFAULT_APP_ID = 'app.vitrine';
const APP_LINK_PATH_PREFIXES = ['/c/', '/invites/'];

const CAMERA_USAGE = 'Vitrine uses the camera to photograph your items and to scan barcodes.';
const PHOTO_LIBRARY_USAGE = 'Vitrine adds the photos that you choose to your items.';

/** Declared by the template or by a library, and not used. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

/** Both platforms verify a domain only over HTTPS, so a development server has no app links. */
function getLinkHosts(serverUrl: string | undefined): string[] {
  return serverUrl?.startsWith('https://') ? [new URL(serverUrl).hostname] : [];
}

const linkHosts = getLinkHosts(process.env.EXPO_PUBLIC_API_URL);

const config: ExpoConfig = {
  name: 'Vitrine',
  slug: 'vitrine',
  version: '1.0.0',
  scheme: 'vitrine',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: process.env.IOS_BUNDLE_ID ?? DEFAULT_APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    buildNumber: process.env.BUILD_NUMBER ?? '1',
    associatedDomains: linkHosts.flatMap((host) => [`applinks:${host}`, `webcredentials:${host}`]),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: process.env.ANDROID_PACKAGE_NAME ?? DEFAULT_APP_ID,
    versionCode: Number(process.env.BUILD_NUMBER ?? 1),
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // A restored copy of the change queue would be replayed from a second phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive_icon.png',
      monochromeImage: './assets/adaptive_icon.png',
      backgroundColor: brandColors.navy,
    },
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash_icon.png',
        imageWidth: 200,
        backgroundColor: brandColors.navy,
        dark: { image: './assets/splash_icon.png', backgroundColor: darkColors.background },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_USAGE,
        photosPermission: PHOTO_LIBRARY_USAGE,
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification_icon.png',
        color: brandColors.navy,
        defaultChannel: NOTIFICATION_CHANNEL_ID,
      },
    ],
    // The app is in English; Android would mirror it on a phone set to Arabic or Hebrew.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-vector-icons/material-design-icons',
  ],
};

export default config;
