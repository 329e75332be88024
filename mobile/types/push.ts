import type { AlertTarget, WatchAlert } from '@machiakari/core/api/notifications';
import type { AxiosInstance } from 'axios';
import type { Permission } from './permission';

/** The member for whom a channel is to deliver. */
export interface Subscriber {
  memberId: string;
  /** Calls the API as that member. */
  http: AxiosInstance;
  /** Aborted when the member leaves, or before the channel is registered again. Nothing may be shown after that. */
  signal: AbortSignal;
}

/** Brings alerts to this device and shows them. */
export interface PushChannel {
  /** Starts delivery and returns the device's id. */
  register(subscriber: Subscriber): Promise<string>;
  /** Calls back on each delivery, with no alerts where only counts changed, until the returned function is called. */
  onReceive(handler: (alerts: WatchAlert[]) => void): () => void;
  badge(count: number): Promise<unknown>;
}

/** The system's side of notifications, which exists with or without a channel. */
export interface NotificationAccess {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  badge(count: number): Promise<unknown>;
  /** Calls back once for each tapped alert, including the one that started the app. */
  onTap(handler: (target: AlertTarget) => void): () => void;
  /** Takes this app's alerts off the screen. */
  clearAlerts(): Promise<unknown>;
}
