import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { phonePush } from '../../../dev/app-parts/phone-push';

jest.mock('expo-sqlite/kv-store', () => ({ getItemSync: () => 'from an earlier poll', setItemSync() {} }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 'high' },
  getPermissionsAsync: async () => ({ status: 'granted' }),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

test('a polled alert becomes a local notification that shows in front, replaces its like and knows its incident', async () => {
  const alert = { id: 'a', title: 'Snatch theft', body: 'Home', collapseKey: 'home', incidentId: '7' };
  const http = { get: async () => ({ data: { alerts: [alert], since: '1' } }) };
  const membership = new AbortController();
  const push = phonePush();
  const received = new Promise(push.onReceive).finally(() => membership.abort());
  await push.register({ memberId: 'm', http, signal: membership.signal });
  expect(await received).toEqual([alert]);

  const [[request]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(request).toMatchObject({
    identifier: 'home',
    content: { title: 'Snatch theft', body: 'Home', data: { incidentId: '7' } },
  });
  const channels = Object.fromEntries(Notifications.setNotificationChannelAsync.mock.calls);
  expect(request.trigger && channels[request.trigger.channelId].importance).toBe(
    Platform.OS === 'android' ? 'high' : null,
  );
  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});
