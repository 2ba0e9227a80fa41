import axios, {type AxiosAdapter} from 'axios';
import WebSocket from 'ws';
import type {
  Biometrics,
  NetworkMonitor,
  Platform,
  SecureStorage,
  Socket,
  SocketHandlers,
} from '../../src/platform/types';
import {MemoryDatePicker} from './MemoryDatePicker';
import {MemoryFiles} from './MemoryFiles';
import {MemoryNotifications} from './MemoryNotifications';
import {MemoryPhotos} from './MemoryPhotos';
import {MemoryPrinter} from './MemoryPrinter';
import {MemoryStorage} from './MemoryStorage';

/** How a MemoryPlatform reaches its server. */
export interface Transport {
  httpAdapter: AxiosAdapter;
  openSocket: Platform['openSocket'];
}

export const nodeTransport: Transport = {
  httpAdapter: config => axios.getAdapter('http')(config),
  openSocket: (url, {onOpen, onMessage, onClose}) =>
    new WebSocket(url)
      .on('open', onOpen)
      .on('message', data => onMessage(String(data)))
      .on('close', onClose)
      // Each error is followed by a close event.
      .on('error', () => {}),
};

/** A device in memory, for scripts and tests. Its storage outlives an app that runs on it. */
export class MemoryPlatform implements Platform {
  readonly storage = new MemoryStorage();
  readonly notifications = new MemoryNotifications();
  readonly printer = new MemoryPrinter();
  readonly files = new MemoryFiles();
  readonly photos = new MemoryPhotos();
  readonly pickPhoto = this.photos.pickPhoto;
  readonly datePicker = new MemoryDatePicker();
  secret: string | null = null;
  isScreenKeptAwake = false;
  biometricSensor: 'absent' | 'accepts' | 'refuses' = 'absent';

  /** Changed through `setOnline`. */
  isOnline = true;
  private readonly networkListeners = new Set<() => void>();
  private socket: Socket | null = null;

  constructor(
    readonly defaultServerUrl: string,
    private readonly transport: Transport = nodeTransport,
  ) {}

  readonly secureStorage: SecureStorage = {
    readSecret: async () => this.secret,
    writeSecret: async secret => {
      this.secret = secret;
    },
    clearSecret: async () => {
      this.secret = null;
    },
  };

  readonly network: NetworkMonitor = {
    subscribe: listener => {
      this.networkListeners.add(listener);
      return () => this.networkListeners.delete(listener);
    },
  };

  readonly httpAdapter: AxiosAdapter = config =>
    this.isOnline
      ? this.transport.httpAdapter(config)
      : Promise.reject(new Error('Network Error'));

  readonly openSocket = (url: string, handlers: SocketHandlers): Socket => {
    if (!this.isOnline) {
      Promise.resolve().then(handlers.onClose);
      return {send() {}, close() {}};
    }
    this.socket = this.transport.openSocket(url, handlers);
    return this.socket;
  };

  readonly biometrics: Biometrics = {
    isAvailable: async () => this.biometricSensor !== 'absent',
    confirmIdentity: async () => this.biometricSensor === 'accepts',
  };

  async waitUntilIdle(): Promise<void> {}

  readonly keepScreenAwake = (): (() => void) => {
    this.isScreenKeptAwake = true;
    return () => {
      this.isScreenKeptAwake = false;
    };
  };

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (!isOnline) {
      this.socket?.close();
    }
    this.networkListeners.forEach(listener => listener());
  }
}
