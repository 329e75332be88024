import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const withoutApns: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (project) => {
    delete project.modResults['aps-environment'];
    return project;
  });

const withoutFcm: ConfigPlugin = (config) =>
  withAndroidManifest(config, (project) => {
    const application = getMainApplicationOrThrow(project.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return project;
  });

/**
 * The app has no push vendor, yet expo-notifications asks for Apple's push entitlement, and brings Google's messaging
 * library, which would register every phone as soon as it finds the Firebase project that is there for Crashlytics.
 */
export const withoutPushVendor: ConfigPlugin = (config) => withoutApns(withoutFcm(config));
