import { join } from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const APPLICATION_ID = 'app.sorrel.mobile';
const BRAND_COLOR = '#065f46';
// The Maps SDK crashes the app when the manifest has no key. With an invalid one it only omits the tiles.
const ANDROID_MAPS_API_KEY = process.env.ANDROID_MAPS_API_KEY || 'unset';

/** Android's prompts have fixed texts. */
const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Sorrel uses the camera to scan barcodes and to photograph your food.',
    NSPhotoLibraryUsageDescription: 'Sorrel uses the photos you choose for your recipes and posts.',
    NSLocationWhenInUseUsageDescription: 'Sorrel uses your location to show the nearest places.',
    // Never shown. The App Store requires it of a binary that links Core Motion, as expo-location does.
    NSMotionUsageDescription: 'Sorrel does not read your motion or fitness activity.',
  },
  es: {
    NSCameraUsageDescription:
      'Sorrel usa la cámara para escanear códigos de barras y fotografiar tus platos.',
    NSPhotoLibraryUsageDescription: 'Sorrel usa las fotos que eliges para tus recetas y publicaciones.',
    NSLocationWhenInUseUsageDescription: 'Sorrel usa tu ubicación para mostrarte los sitios más cercanos.',
    NSMotionUsageDescription: 'Sorrel no consulta tu actividad física.',
  },
};

// Absolute paths let the dev entry reuse this configuration from its own directory.
function resolveAsset(name: string): string {
  return join(__dirname, 'assets', name);
}

/** expo-notifications always adds the push entitlement, which local notifications do not need. */
function withoutPushEntitlement(baseConfig: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(baseConfig, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

const config: ExpoConfig = {
  name: 'Sorrel',
  slug: 'sorrel',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  // The first is for deep links. Google redirects to the second after sign-in.
  scheme: ['sorrel', APPLICATION_ID],
  icon: resolveAsset('brand/icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true, ...PERMISSION_TEXTS.en },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: resolveAsset('brand/adaptive-icon.png'),
      monochromeImage: resolveAsset('brand/adaptive-icon.png'),
      backgroundColor: BRAND_COLOR,
    },
    // Expo's project template declares it.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    predictiveBackGestureEnabled: false,
  },
  locales: { en: { ios: PERMISSION_TEXTS.en }, es: { ios: PERMISSION_TEXTS.es } },
  plugins: [
    [
      'expo-splash-screen',
      { image: resolveAsset('brand/splash.png'), imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-location', { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false }],
    ['expo-notifications', { icon: resolveAsset('brand/notification-icon.png'), color: BRAND_COLOR }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_API_KEY }],
    '@react-native-community/datetimepicker',
    'expo-video',
    'expo-web-browser',
  ],
  experiments: { reactCompiler: true },
};

export default withoutPushEntitlement(config);
