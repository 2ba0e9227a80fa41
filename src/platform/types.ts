import type {AxiosRequestConfig} from 'axios';

/** `setMany` and `removeMany` are each atomic. A call takes fewer than 999 keys. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Holds one secret. Each method may reject. */
export interface SecureStorage {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  clearSecret(): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` when the device's connection changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

/** Neither method rejects: a failure counts as unavailable or as not confirmed. */
export interface Biometrics {
  isAvailable(): Promise<boolean>;
  confirmIdentity(promptMessage: string): Promise<boolean>;
}

export type NotificationChannel = 'timers' | 'orders';

/** A `muted` notification appears without sound. An `inexact` alarm may be minutes late. */
export type NotificationAccess = 'granted' | 'denied' | 'muted' | 'inexact';

export interface Alarm {
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds on the device's clock. */
  triggerAtMs: number;
}

/** Notifee's limit on Android. iOS allows 64. */
export const MAX_PENDING_ALARMS = 50;

/** Local notifications. Each method may reject. */
export interface Notifications {
  /** Resolves with `denied` before permission has been requested, too. */
  getAccess(channel: NotificationChannel): Promise<NotificationAccess>;
  /** Resolves once the system prompt is answered, whatever the answer. */
  requestPermission(): Promise<void>;
  /** Opens the system settings page that lifts the current restriction on `channel`. */
  openSettings(channel: NotificationChannel): Promise<void>;
  listAlarmIds(): Promise<{pendingIds: string[]; displayedIds: string[]}>;
  /** Replaces the pending alarm with the same id. An alarm that is due is displayed at once. */
  scheduleAlarm(alarm: Alarm): Promise<void>;
  /** Removes the alarm, whether pending or displayed. */
  cancelAlarm(id: string): Promise<void>;
  playOrderSound(): Promise<void>;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(): void;
  /** Also called if the connection fails to open. */
  onClose(): void;
}

export interface Socket {
  send(message: string): void;
  close(): void;
}

/** Everything that the app needs from the device that it runs on. */
export interface Platform {
  /** Prefills the sign-in form. Empty if the build has no default. */
  defaultServerUrl: string;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  network: NetworkMonitor;
  httpAdapter: AxiosRequestConfig['adapter'];
  openSocket(url: string, handlers: SocketHandlers): Socket;
  biometrics: Biometrics;
  notifications: Notifications;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
}
