import { pollingChannel } from '../../../dev/app-parts/polling-channel';

/** A phone's notification system, with the polling channel on it. */
export function alertStandIns() {
  const stored = new Map();
  let onTap;
  let waitingTap;

  const system = {
    permission: 'undetermined',
    /** What the person answers when they are asked. */
    answer: 'granted',
    /** Every alert that has been raised, and every number that the badge has been set to. */
    raised: [],
    badges: [],
    /** The alerts on screen, by collapse key. */
    tray: new Map(),
    /** While the app is closed, the tap waits for it to start. */
    tap: (alert) => (onTap ? onTap(alert) : void (waitingTap = alert)),
  };

  const notifications = {
    permission: async () => system.permission,
    requestPermission: async () => (system.permission = system.answer),
    badge: async (count) => system.badges.push(count),
    clearAlerts: async () => system.tray.clear(),
    onTap(handler) {
      onTap = handler;
      if (waitingTap) handler(waitingTap);
      waitingTap = undefined;
      return () => (onTap = undefined);
    },
  };
  const push = pollingChannel({
    store: { getItem: (key) => stored.get(key), setItem: (key, value) => stored.set(key, value) },
    notifications,
    async show(alert) {
      system.raised.push(alert);
      system.tray.set(alert.collapseKey, alert);
    },
  });
  return Object.assign(system, { parts: { notifications, push } });
}
