import { LIMITS } from '@machiakari/core/limits';
import { SECOND_MS } from '@machiakari/core/time';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { Locator } from '@/types/app-parts';

// In a browser expo-location passes these on, and would otherwise accept a position of any age.
const FRESH = { accuracy: Location.Accuracy.High, maximumAge: 0 };

const requestPermission = async () => (await Location.requestForegroundPermissionsAsync()).status;

export const deviceLocator: Locator = {
  async permission() {
    const { status } = await Location.getForegroundPermissionsAsync();
    // On Android a lapsed "Only this time" reads like a final refusal. Asking tells them apart: a final one shows nothing.
    return status === 'denied' && Platform.OS === 'android' ? requestPermission() : status;
  },
  requestPermission,
  position: () =>
    new Promise((resolve, reject) => {
      // Indoors a fix may never come.
      const timer = setTimeout(reject, LIMITS.requestTimeoutSeconds * SECOND_MS, new Error('No position'));
      Location.getCurrentPositionAsync(FRESH)
        .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }), reject)
        .finally(() => clearTimeout(timer));
    }),
};
