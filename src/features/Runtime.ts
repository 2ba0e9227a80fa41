import type {Platform} from '../platform/types';
import {ApiClient} from '../services/ApiClient';
import {Clock} from '../services/Clock';
import {KeyedMutex} from '../services/printing/KeyedMutex';
import {TokenStore} from '../services/TokenStore';
import type {LocalDatabase} from '../sync/LocalDatabase';
import type {SyncEngine} from '../sync/SyncEngine';

/** The open store's database and its running sync. */
interface StoreConnection {
  database: LocalDatabase;
  engine: SyncEngine;
  abortController: AbortController;
}

/** The stateful services that thunks receive as their third argument. */
export class Runtime {
  readonly clock: Clock;
  readonly tokenStore: TokenStore;
  readonly api: ApiClient;
  /** Keyed by printer address, since a printer serves one connection at a time, and by storage key. */
  readonly printMutex = new KeyedMutex();
  connection: StoreConnection | null = null;

  constructor(readonly platform: Platform) {
    this.clock = new Clock(platform.storage);
    this.tokenStore = new TokenStore(platform.secureStorage);
    this.api = new ApiClient(platform.httpAdapter, this.tokenStore, this.clock);
  }

  getConnection(): StoreConnection {
    if (!this.connection) {
      throw new Error('Runtime.connection is null: no store is open');
    }
    return this.connection;
  }

  /** Stops the sync engine, its socket and its requests in flight. */
  closeConnection(): void {
    this.connection?.abortController.abort();
    this.connection = null;
  }
}
