import * as idb from 'idb-keyval';
import {waitUntilIdle} from '../../src/platform/idle';
import type {KeyValueStorage, Platform} from '../../src/platform/types';
import {openWebSocket} from '../../src/platform/webSocket';
import {BrowserCalendar} from './BrowserCalendar';
import {browserFiles} from './browserFiles';
import {BrowserNotifications} from './BrowserNotifications';
import {pickBrowserPhoto} from './browserPhotos';
import {browserPrinter} from './browserPrinter';

const SECRET_KEY = 'secret';

const storage: KeyValueStorage = {
  getItem: async key => (await idb.get(key)) ?? null,
  setItem: (key, value) => idb.set(key, value),
  removeItem: key => idb.del(key),
  getAllKeys: () => idb.keys(),
  async getMany(keys) {
    const values = await idb.getMany(keys);
    return Object.fromEntries(
      keys.map((key, index) => [key, values[index] ?? null]),
    );
  },
  setMany: entries => idb.setMany(Object.entries(entries)),
  removeMany: keys => idb.delMany(keys),
};

/** Browser stand-ins for the device libraries. */
export const browserPlatform: Platform = {
  defaultServerUrl: import.meta.env.VITE_SERVER_URL ?? '',
  storage,
  secureStorage: {
    readSecret: async () => localStorage.getItem(SECRET_KEY),
    writeSecret: async secret => localStorage.setItem(SECRET_KEY, secret),
    clearSecret: async () => localStorage.removeItem(SECRET_KEY),
  },
  network: {
    subscribe(listener) {
      const subscription = new AbortController();
      window.addEventListener('online', listener, {
        signal: subscription.signal,
      });
      window.addEventListener('offline', listener, {
        signal: subscription.signal,
      });
      return () => subscription.abort();
    },
  },
  httpAdapter: 'xhr',
  openSocket: openWebSocket,
  waitUntilIdle,
  biometrics: {
    isAvailable: async () => true,
    confirmIdentity: async promptMessage =>
      // eslint-disable-next-line no-alert -- The dialog stands in for the system prompt.
      window.confirm(`Simulated fingerprint: ${promptMessage}`),
  },
  notifications: new BrowserNotifications(),
  keepScreenAwake() {
    const wakeLock = navigator.wakeLock.request().catch(() => null);
    return () => wakeLock.then(lock => lock?.release());
  },
  printer: browserPrinter,
  files: browserFiles,
  pickPhoto: pickBrowserPhoto,
  datePicker: {Calendar: BrowserCalendar},
};
