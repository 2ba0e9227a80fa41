import type {Platform, Socket} from '../platform/types';
import type {TokenStore} from '../services/TokenStore';
import {calculateBackoffMs} from './backoff';
import type {SyncEngine} from './SyncEngine';

// Any other message is a PullPage as JSON.
export const PULL_MESSAGE = 'pull';

interface LiveUpdateOptions {
  serverUrl: string;
  openSocket: Platform['openSocket'];
  tokenStore: TokenStore;
  engine: SyncEngine;
  signal: AbortSignal;
}

export function getSocketUrl(serverUrl: string): string {
  return `${serverUrl.replace(/^http/, 'ws')}/sync/socket`;
}

/** Keeps a socket open until `signal` aborts, and passes its messages to `engine`. */
export function subscribeToLiveUpdates({
  serverUrl,
  openSocket,
  tokenStore,
  engine,
  signal,
}: LiveUpdateOptions): void {
  let socket: Socket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connectSocket(): void {
    socket = openSocket(getSocketUrl(serverUrl), {
      // The token goes in a message because URLs end up in logs.
      onOpen: () => socket.send(tokenStore.getTokens()?.token ?? ''),
      onMessage(message) {
        failureCount = 0;
        if (message === PULL_MESSAGE) {
          engine.requestSync();
        } else {
          engine.receivePage(JSON.parse(message));
        }
      },
      onClose() {
        if (signal.aborted) {
          return;
        }
        failureCount += 1;
        if (failureCount === 1) {
          // The cycle detects an outage at once, or refreshes an expired token.
          engine.requestSync();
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
