import * as Notifications from 'expo-notifications';
import Storage from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';
import { deviceNotifications } from '@/platform/notifications';
import type { PushChannel } from '@/types/push';
import { pollingChannel } from './polling-channel';

const ANDROID_CHANNEL = 'watches';

export function phonePush(): PushChannel {
  // Without a handler, an alert that is raised while the app is in front is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  if (Platform.OS === 'android') {
    void Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, {
      name: '見守り / Watches',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }

  return pollingChannel({
    store: { getItem: Storage.getItemSync.bind(Storage), setItem: Storage.setItemSync.bind(Storage) },
    notifications: deviceNotifications,
    show: ({ title, body, collapseKey, ...data }) =>
      Notifications.scheduleNotificationAsync({
        identifier: collapseKey,
        content: { title, body, data, sound: true },
        trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL } : null,
      }),
  });
}
