import type { ExpoConfig } from 'expo/config';

/** By kind of data, whether it is tied to the member's account. */
const COLLECTED = {
  EmailAddress: true,
  UserID: true,
  DeviceID: true,
  PreciseLocation: true,
  PhotosorVideos: true,
  OtherUserContent: true,
  CrashData: false,
};

/** The reasons that React Native and the Expo modules declare in their own manifests. */
const ACCESSED = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

export const PRIVACY_MANIFEST: NonNullable<ExpoConfig['ios']>['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: Object.entries(COLLECTED).map(([kind, linked]) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
    NSPrivacyCollectedDataTypeLinked: linked,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED).map(([kind, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${kind}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
