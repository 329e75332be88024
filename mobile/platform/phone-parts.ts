import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import Storage from 'expo-sqlite/kv-store';
import { openBrowserAsync } from 'expo-web-browser';
import { Appearance, Linking } from 'react-native';
import type { AppParts, MemberParts, Vault } from '@/types/app-parts';
import type { PushChannel } from '@/types/push';
import { deviceLocator } from './locator';
import { deviceNotifications } from './notifications';
import { offerFile, removeOfferedFiles } from './offered-files';
import { PhoneMap } from './PhoneMap';
import { devicePhotos } from './photos';

const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function secureVault(key: string): Vault {
  return {
    read: () => SecureStore.getItemAsync(key),
    write: (secret) => SecureStore.setItemAsync(key, secret, THIS_DEVICE_ONLY),
    clear: () => SecureStore.deleteItemAsync(key),
  };
}

const member: MemberParts = {
  vault: secureVault('session'),
  revocations: secureVault('revocations'),
  newId: randomUUID,
  openDatabase: () => openDatabaseAsync('machiakari.db'),
  photos: devicePhotos,
  notifications: deviceNotifications,
  offerFile,
};

/** The app's outside parts on iOS and Android. */
export function phoneParts(apiUrl: string, push?: PushChannel): AppParts {
  // NetInfo would otherwise poll a server of Google's. The app learns from its own requests whether ours answers.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  removeOfferedFiles();
  return {
    apiUrl,
    MapSurface: PhoneMap,
    locator: deviceLocator,
    keyValues: {
      getItem: (key) => Storage.getItemSync(key),
      setItem: (key, value) => Storage.setItemSync(key, value),
    },
    watchNetwork: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    openPage: (url) => openBrowserAsync(url),
    openSystemSettings: () => Linking.openSettings(),
    setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    member: { ...member, push },
  };
}
