import '@expo/metro-runtime';
import { openDatabaseAsync } from 'expo-sqlite';
import { browserParts } from '@/platform/browser-parts';
import { startApp } from '@/start-app';
import { browserAlerts } from './app-parts/browser-alerts';
import { browserPhotos } from './app-parts/browser-photos';
import { browserVault, downloadFile } from './app-parts/browser-stand-ins';

startApp({
  // Browser tests run one bundle against many servers, so the page may name its own.
  ...browserParts(localStorage.getItem('dev.api-url') ?? process.env.EXPO_PUBLIC_API_URL ?? ''),
  openPage: async (url) => window.open(url),
  openSystemSettings: async () => window.alert("On a phone, this opens the system's Settings."),
  reportError: console.error,
  member: {
    ...browserAlerts(),
    vault: browserVault('dev.vault'),
    revocations: browserVault('dev.revocations'),
    newId: () => crypto.randomUUID(),
    openDatabase: () => openDatabaseAsync('machiakari.db'),
    photos: browserPhotos,
    offerFile: downloadFile,
  },
});
