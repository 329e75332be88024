import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { deviceLocator } from '@/platform/locator';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => jest.useFakeTimers().clearAllMocks());

test('someone who has never been asked gets no system prompt before the explanation', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  expect(await deviceLocator.permission()).toBe('undetermined');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a refusal stands on iOS, while Android is asked again, as "Only this time" may have lapsed', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
  expect(await deviceLocator.permission()).toBe(Platform.OS === 'ios' ? 'denied' : 'granted');
});

test('a fix arrives as a point', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 35.69, longitude: 139.7 } });
  expect(await deviceLocator.position()).toEqual({ lat: 35.69, lng: 139.7 });
});

test('a fix that never comes is given up', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const position = deviceLocator.position();
  jest.runAllTimers();
  await expect(position).rejects.toThrow('No position');
});
