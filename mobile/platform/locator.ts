import { LIMITS } from '@machiakari/core/limits';
import { SECOND_MS } from '@machiakari/core/time';
import * as Location from 'expo-location';
import type { Locator } from '@/types/app-parts';

// In a browser expo-location passes these on, and would otherwise accept a position of any age.
const FRESH = { accuracy: Location.Accuracy.High, maximumAge: 0 };

export const deviceLocator: Locator = {
  permission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  position: () =>
    new Promise((resolve, reject) => {
      // Indoors a fix may never come.
      const timer = setTimeout(reject, LIMITS.requestTimeoutSeconds * SECOND_MS, new Error('No position'));
      Location.getCurrentPositionAsync(FRESH)
        .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }), reject)
        .finally(() => clearTimeout(timer));
    }),
};
