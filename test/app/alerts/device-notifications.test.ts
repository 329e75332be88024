import * as Notifications from 'expo-notifications';
import { deviceNotifications } from '@/platform/notifications';

jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

const tapOn = (data) => ({ notification: { request: { content: { data } } } });

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true, granted: false }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('the system’s answer %j reads as %s', async (answer, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(answer);
  expect(await deviceNotifications.permission()).toBe(permission);
});

test('the tap that started the app is handed on and then forgotten, and later ones follow', () => {
  const opened = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(tapOn({ id: 'a', incidentId: '7' }));
  deviceNotifications.onTap(opened);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);

  const [[listener]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  listener(tapOn(null));
  expect(opened.mock.calls).toEqual([[{ incidentId: '7' }], [{}]]);
});
