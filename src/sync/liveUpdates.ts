import type {Platform, Socket} from '../platform/types';
import type {TokenStore} from '../services/TokenStore';
import {calculateBackoffMs} from './backoff';

interface LiveUpdateOptions {
  serverUrl: string;
  openSocket: Platform['openSocket'];
  tokenStore: TokenStore;
  requestSync(): void;
  signal: AbortSignal;
}

export function getSocketUrl(serverUrl: string): string {
  return `${serverUrl.replace(/^http/, 'ws')}/sync/socket`;
}

/** Keeps a socket open until `signal` aborts, and requests a sync on each of its messages. */
export function subscribeToLiveUpdates({
  serverUrl,
  openSocket,
  tokenStore,
  requestSync,
  signal,
}: LiveUpdateOptions): void {
  let socket: Socket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connectSocket(): void {
    socket = openSocket(getSocketUrl(serverUrl), {
      // The token goes in a message because URLs end up in logs.
      onOpen: () => socket.send(tokenStore.getTokens()?.token ?? ''),
      onMessage() {
        failureCount = 0;
        requestSync();
      },
      onClose() {
        if (signal.aborted) {
          return;
        }
        failureCount += 1;
        if (failureCount === 1) {
          // The cycle detects an outage at once, or refreshes an expired token.
          requestSync();
        }
        reconnectTimer = setTimeout(
          connectSocket,
          calculateBackoffMs(failureCount),
        );
      },
    });
  }

  connectSocket();
  signal.addEventListener('abort', () => {
    clearTimeout(reconnectTimer);
    socket.close();
  });
}
