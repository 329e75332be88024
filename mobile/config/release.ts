import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';
import { baseConfig } from './base';
import { PRIVACY_MANIFEST } from './privacy-manifest';

const settingsSchema = z.object({
  API_URL: z.url({ protocol: /^https$/, error: "the server's PUBLIC_URL, which must begin with https://" }),
  GOOGLE_MAPS_API_KEY: z.string('a key for the Maps SDK for Android').min(1),
  GOOGLE_SERVICES_JSON: z.string("the path of Firebase's google-services.json").min(1),
  GOOGLE_SERVICES_PLIST: z.string("the path of Firebase's GoogleService-Info.plist").min(1),
  APP_IDENTIFIER: z
    .string('an identifier such as jp.example.machiakari')
    .regex(/^\w+(\.\w+)+$/)
    .default('jp.machiakari.app'),
  BUILD_NUMBER: z.coerce.number('a whole number that rises with each upload').int().min(1).default(1),
});

function readSettings() {
  const { data, error } = settingsSchema.safeParse(process.env);
  if (data) return data;
  const needs = error.issues.map(({ path, message }) => `  ${path.join()}: ${message}`);
  throw new Error(
    `A release of the phone app needs these in the environment (see docs/phone-builds.md):\n${needs.join('\n')}`,
  );
}

export function releaseConfig(images: string): ExpoConfig {
  const settings = readSettings();
  const base = baseConfig(images, settings.APP_IDENTIFIER);
  return {
    ...base,
    extra: { apiUrl: settings.API_URL.replace(/\/+$/, '') },
    ios: {
      ...base.ios,
      buildNumber: String(settings.BUILD_NUMBER),
      googleServicesFile: settings.GOOGLE_SERVICES_PLIST,
      privacyManifests: PRIVACY_MANIFEST,
      infoPlist: { ...base.ios.infoPlist, NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
    },
    android: {
      ...base.android,
      versionCode: settings.BUILD_NUMBER,
      googleServicesFile: settings.GOOGLE_SERVICES_JSON,
    },
    plugins: [
      ...base.plugins,
      // Firebase's Swift packages need dynamic frameworks, while its pods also link statically, as Expo's do.
      ['@react-native-firebase/app', { ios: { disableSPM: true } }],
      '@react-native-firebase/crashlytics',
      [
        'expo-build-properties',
        {
          ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] },
          android: { usesCleartextTraffic: false },
        },
      ],
    ],
  };
}
