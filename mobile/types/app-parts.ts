import type { ThemeName } from '@machiakari/core/colours';
import type { LatLng } from '@machiakari/core/geo';
import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { MapSurfaceProps } from './map';
import type { Permission } from './permission';
import type { PhotoSource } from './photos';
import type { NotificationAccess, PushChannel } from './push';

/** Everything outside the app's own code. An entry hands it to `startApp`. */
export interface AppParts {
  apiUrl: string;
  /** Carries requests in place of the network. */
  transport?: AxiosAdapter;
  MapSurface: ComponentType<MapSurfaceProps>;
  locator: Locator;
  keyValues: KeyValues;
  /** Reports whether the device has a network, now and on every change, until the returned function is called. */
  watchNetwork: (listener: (connected: boolean) => void) => () => void;
  openPage: (url: string) => Promise<unknown>;
  /** Absent where a program cannot open them, as in a browser. */
  openSystemSettings?: () => Promise<unknown>;
  /** Makes what the system draws for the app, such as the share sheet and the in-app browser, follow its theme. */
  setNativeTheme?: (theme: ThemeName | 'system') => void;
  reportError?: (error: unknown) => void;
  /** Absent in the web version, which has guests only. */
  member?: MemberParts;
}

export interface MemberParts {
  vault: Vault;
  /** Keeps the tokens of a sign-out that was made offline, until the server has revoked them. */
  revocations: Vault;
  /** A random UUID. */
  newId: () => string;
  openDatabase: () => Promise<SqlDatabase>;
  photos: PhotoSource;
  notifications: NotificationAccess;
  push?: PushChannel;
  /** Lets the person keep or send a file that the app has made. */
  offerFile: (file: { name: string; type: string; text: string }) => Promise<void>;
}

export interface Locator {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  position(): Promise<LatLng>;
}

/** Small settings, read at once. They go when the app is uninstalled. */
export interface KeyValues {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
}

/** Holds one secret. On iOS it outlives an uninstall. */
export interface Vault {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface SqlDatabase {
  execAsync(statements: string): Promise<void>;
  runAsync(statement: string, values: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(statement: string, values: SqlValue[]): Promise<Row[]>;
}
