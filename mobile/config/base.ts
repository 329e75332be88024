import { PALETTES } from '@machiakari/core/colours';
import { LANGUAGES } from '@machiakari/core/language';
import type { ExpoConfig } from 'expo/config';
import { NATIVE_WORDS } from './native-words';

const { brand } = PALETTES.light;
const { CFBundleDisplayName: appName, ...permissionReasons } = NATIVE_WORDS.en.ios;

// Expo's template and some libraries ask for these. WRITE_EXTERNAL_STORAGE stays: up to Android 9 the camera needs it.
const UNUSED_PERMISSIONS = ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'RECEIVE_BOOT_COMPLETED'];

/** What the release, the web version and the dev entry share. `images` is the way to assets/images from the project. */
export function baseConfig(images: string, identifier?: string) {
  return {
    name: appName,
    slug: 'machiakari',
    scheme: 'machiakari',
    version: '1.0.0',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${images}/icon.png`,
    locales: NATIVE_WORDS,
    ios: {
      bundleIdentifier: identifier,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...permissionReasons, CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: identifier,
      // Saved places and unsent photos stay out of cloud backups.
      allowBackup: false,
      blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
      adaptiveIcon: {
        backgroundColor: brand,
        foregroundImage: `${images}/adaptive-icon.png`,
        monochromeImage: `${images}/monochrome-icon.png`,
      },
    },
    web: { output: 'single', lang: 'ja', themeColor: brand, favicon: `${images}/favicon.png` },
    plugins: [
      ['expo-router', { sitemap: false }],
      'expo-font',
      'expo-sqlite',
      'expo-web-browser',
      ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
      ['expo-localization', { supportedLocales: LANGUAGES }],
      ['expo-splash-screen', { image: `${images}/splash.png`, imageWidth: 180, backgroundColor: brand }],
      ['expo-notifications', { icon: `${images}/notification-icon.png`, color: brand }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-image-picker', { microphonePermission: false }],
      ['expo-location', { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false }],
    ],
    experiments: { reactCompiler: true },
  } satisfies ExpoConfig;
}
