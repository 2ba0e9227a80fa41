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
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
}
