import type { AlertTarget } from '@machiakari/core/api/notifications';
import type { MemberParts } from '@/types/app-parts';
import type { Permission } from '@/types/permission';
import type { NotificationAccess } from '@/types/push';
import { pageTray } from './page-tray';
import { pollingChannel } from './polling-channel';

const PERMISSION_KEY = 'dev.notification-permission';

async function permission(): Promise<Permission> {
  const chosen = localStorage.getItem(PERMISSION_KEY);
  return chosen === 'denied' || chosen === 'undetermined' ? chosen : 'granted';
}

/**
 * Stands in for a phone's notifications. Opening the app with `?notifications=denied`, `undetermined` or `granted`
 * sets the permission, and `no-channel` leaves the channel out as the release entry does.
 */
export function browserAlerts(): Pick<MemberParts, 'notifications' | 'push'> {
  const asked = new URLSearchParams(location.search).get('notifications');
  if (asked) localStorage.setItem(PERMISSION_KEY, asked);

  let onTap: ((target: AlertTarget) => void) | undefined;
  const { show, ...tray } = pageTray((alert) => onTap?.(alert));
  const notifications: NotificationAccess = {
    ...tray,
    permission,
    async requestPermission() {
      if ((await permission()) === 'undetermined') localStorage.setItem(PERMISSION_KEY, 'granted');
      return permission();
    },
    onTap(handler) {
      onTap = handler;
      return () => (onTap = undefined);
    },
  };
  if (localStorage.getItem(PERMISSION_KEY) === 'no-channel') return { notifications };
  return { notifications, push: pollingChannel({ store: localStorage, notifications, show }) };
}
