import type { WatchAlert } from '@machiakari/core/api/notifications';
import { fetchInbox } from '@/services/alerts';
import { RequestFailure } from '@/services/http';
import type { KeyValues } from '@/types/app-parts';
import type { NotificationAccess, PushChannel, Subscriber } from '@/types/push';

const POLL_MS = 3000;
const DEVICE_KEY = 'dev.device-id';

interface Device {
  store: KeyValues;
  notifications: NotificationAccess;
  /** Shows an alert, in place of any that has the same collapse key. */
  show: (alert: WatchAlert) => Promise<unknown>;
}

/** A push channel without a vendor: it asks the server what is new, and so delivers only while the app runs. */
export function pollingChannel({ store, notifications, show }: Device): PushChannel {
  const handlers = new Set<(alerts: WatchAlert[]) => void>();

  function follow({ memberId, http, signal }: Subscriber) {
    const sinceKey = `dev.alerts-since.${memberId}`;
    let lastCounts: string | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function deliver() {
      const since = store.getItem(sinceKey) ?? undefined;
      const page = await fetchInbox(http, { since, limit: 1 }, signal);
      // A device that has just signed in is not told what was sent before.
      const alerts = since && (await notifications.permission()) === 'granted' ? page.alerts : [];
      for (const alert of alerts) {
        if (signal.aborted) return;
        await show(alert);
      }
      // Stored last. An app killed before this shows the alerts again, and each then replaces itself.
      store.setItem(sinceKey, page.since);

      const counts = `${page.badge} ${page.unread}`;
      if (alerts.length > 0 || counts !== lastCounts) handlers.forEach((handler) => handler(alerts));
      lastCounts = counts;
    }

    async function poll() {
      await deliver().catch((error: unknown) => {
        if (!signal.aborted && !(error instanceof RequestFailure)) console.error(error);
      });
      if (!signal.aborted) timer = setTimeout(poll, POLL_MS);
    }

    signal.addEventListener('abort', () => clearTimeout(timer));
    void poll();
  }

  return {
    async register(subscriber) {
      follow(subscriber);
      const deviceId = store.getItem(DEVICE_KEY) ?? `polling-${Math.random().toString(36).slice(2)}`;
      store.setItem(DEVICE_KEY, deviceId);
      return deviceId;
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    badge: notifications.badge,
  };
}
