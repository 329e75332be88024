export type NotificationAccess = Record<never, never>;
export type PushChannel = Record<never, never>;
