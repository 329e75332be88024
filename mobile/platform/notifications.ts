import { alertTargetSchema } from '@machiakari/core/api/notifications';
import * as Notifications from 'expo-notifications';
import type { Permission } from '@/types/permission';
import type { NotificationAccess } from '@/types/push';

// From Android 13, `status` is "denied" even before the person has been asked.
function permissionOf({ status, canAskAgain }: Notifications.NotificationPermissionsStatus): Permission {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const deviceNotifications: NotificationAccess = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  requestPermission: async () => permissionOf(await Notifications.requestPermissionsAsync()),
  badge: (count) => Notifications.setBadgeCountAsync(count),
  clearAlerts: () => Notifications.dismissAllNotificationsAsync(),

  onTap(handler) {
    function take(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(alertTargetSchema.safeParse(response.notification.request.content.data).data ?? {});
    }
    take(Notifications.getLastNotificationResponse());
    const listener = Notifications.addNotificationResponseReceivedListener(take);
    return () => listener.remove();
  },
};
