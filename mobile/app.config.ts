import type { ExpoConfig } from 'expo/config'

import englishTexts from './locales/en.json'
import { version } from './package.json'

const APPLICATION_ID = 'com.rennbuch.app'
const BRAND_BACKGROUND = '#14161A'

const merchantId = process.env.EXPO_PUBLIC_APPLE_PAY_MERCHANT_ID

const config: ExpoConfig = {
  name: 'Rennbuch',
  slug: 'rennbuch',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', fr: './locales/fr.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // By default a new iPhone gets the photos and bills but not the records, which are the only
    // copy of a signed-out garage.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    // The payment library's own plugin would also add Google Wallet.
    entitlements: merchantId ? { 'com.apple.developer.in-app-payments': [merchantId] } : {},
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: BRAND_BACKGROUND,
    },
    // Libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 280, backgroundColor: BRAND_BACKGROUND },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: englishTexts.ios.NSCameraUsageDescription,
        photosPermission: englishTexts.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    ['./plugins/withAsyncStorageSize', { sizeMb: 512 }],
  ],
}

export default config
