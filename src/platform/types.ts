import type {AxiosRequestConfig} from 'axios';
import type {ComponentType} from 'react';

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
  onMessage(message: string): void;
  /** Also called if the connection fails to open. */
  onClose(): void;
}

export interface Socket {
  send(message: string): void;
  close(): void;
}

export interface PrinterAddress {
  host: string;
  port: number;
}

export interface Printer {
  /**
   * Sends one job over its own TCP connection, or rejects with a `PrinterError`.
   * Printers do not acknowledge a job, so this also resolves if one is out of paper.
   */
  sendBytes(address: PrinterAddress, bytes: Uint8Array): Promise<void>;
}

export interface TextFile {
  name: string;
  text: string;
}

export interface OutputTextFile extends TextFile {
  mimeType: string;
}

/** Each method may reject with a `FileError`. */
export interface Files {
  /**
   * Resolves with null if the user cancels. Bytes that are not UTF-8 become U+FFFD
   * on Android and a `notUtf8` error on iOS.
   */
  pickTextFile(options: {maxBytes: number}): Promise<TextFile | null>;
  /** Resolves with false if the user cancels. */
  saveTextFile(file: OutputTextFile): Promise<boolean>;
}

export type PhotoSource = 'camera' | 'library';

export const MAX_PHOTO_DIMENSION_PX = 1024;

export interface Photo {
  base64: string;
  mimeType: string;
}

/** Dates are `YYYY-MM-DD`, and both bounds are inclusive. */
export interface DatePickerOptions {
  value: string;
  minimumDate?: string;
  maximumDate: string;
  colorScheme: 'light' | 'dark';
}

export interface CalendarProps extends DatePickerOptions {
  accentColor: string;
  onChange(date: string): void;
}

/** Android has a system dialog, which resolves with null if cancelled. iOS has a view to embed. */
export type DatePicker =
  | {openDialog(options: DatePickerOptions): Promise<string | null>}
  | {Calendar: ComponentType<CalendarProps>};

/** Everything that the app needs from the device that it runs on. */
export interface Platform {
  /** Prefills the sign-in form. Empty if the build has no default. */
  defaultServerUrl: string;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  network: NetworkMonitor;
  httpAdapter: AxiosRequestConfig['adapter'];
  openSocket(url: string, handlers: SocketHandlers): Socket;
  /** Resolves once pending renders are done, so that the work that follows delays none. */
  waitUntilIdle(): Promise<void>;
  biometrics: Biometrics;
  notifications: Notifications;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  printer: Printer;
  files: Files;
  /** Resolves with null if the user cancels. Rejects with a `PhotoError`. */
  pickPhoto(source: PhotoSource): Promise<Photo | null>;
  /** Screens open it with `usePickDate`. */
  datePicker: DatePicker;
}
