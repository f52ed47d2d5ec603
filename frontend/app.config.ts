import { join } from 'node:path';

import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.sorrel.mobile';
const BRAND_COLOR = '#065f46';
const CAMERA_PERMISSION = 'Sorrel uses the camera to scan barcodes and to photograph your food.';

// Absolute paths let the dev entry reuse this configuration from its own directory.
function resolveAsset(name: string): string {
  return join(__dirname, 'assets', name);
}

const config: ExpoConfig = {
  name: 'Sorrel',
  slug: 'sorrel',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  // Google redirects to the application id after sign-in.
  scheme: ['sorrel', APPLICATION_ID],
  icon: resolveAsset('brand/icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: resolveAsset('brand/adaptive-icon.png'),
      monochromeImage: resolveAsset('brand/adaptive-icon.png'),
      backgroundColor: BRAND_COLOR,
    },
    predictiveBackGestureEnabled: false,
  },
  locales: {
    es: {
      ios: {
        NSCameraUsageDescription:
          'Sorrel usa la cámara para escanear códigos de barras y fotografiar tus platos.',
        NSPhotoLibraryUsageDescription: 'Sorrel usa las fotos que eliges para tus recetas y publicaciones.',
        NSLocationWhenInUseUsageDescription:
          'Sorrel usa tu ubicación para mostrarte los sitios más cercanos.',
      },
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: resolveAsset('brand/splash.png'), imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_PERMISSION, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: 'Sorrel uses the photos you choose for your recipes and posts.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Sorrel uses your location to show the nearest places.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-notifications', { icon: resolveAsset('brand/notification-icon.png'), color: BRAND_COLOR }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
    '@react-native-community/datetimepicker',
    'expo-video',
    'expo-web-browser',
  ],
  experiments: { reactCompiler: true },
};

export default config;
