import type {ConfirmedRecord, Order, Schemas} from '../../../src/domain/types';
import {Runtime} from '../../../src/features/Runtime';
import type {ApiClient} from '../../../src/services/ApiClient';
import {fetchPullPage, MAX_PULL_SIZE} from '../../../src/services/syncApi';
import {getRecordKey} from '../../../src/sync/recordKey';
import {MemoryPlatform, nodeTransport} from '../../headless/MemoryPlatform';
import type {SimulatedServer} from '../SimulatedServer';

type OrderSummary = Pick<
  Order,
  | 'businessDate'
  | 'number'
  | 'paidDate'
  | 'subtotalCents'
  | 'discountCents'
  | 'taxCents'
>;

/** The server's records, read without faults and without the app's database or sync engine. */
export class ServerReplica {
  readonly records = new Map<string, ConfirmedRecord>();
  /** Every order of the run, by id. These outlive `records`. */
  readonly orderSummaries = new Map<string, OrderSummary>();
  /** `records` as it was before the last pull. */
  previousRecords = new Map<string, ConfirmedRecord>();
  readonly api: ApiClient;
  private readonly runtime: Runtime;
  private cursor: string | null = null;

  constructor(
    server: SimulatedServer,
    private readonly credentials: Schemas['Credentials'],
  ) {
    const {url} = server.scratchServer;
    this.runtime = new Runtime(
      new MemoryPlatform(url, {
        ...nodeTransport,
        httpAdapter: config => server.sendRequest(config),
      }),
    );
    this.api = this.runtime.api;
    this.api.serverUrl = url;
  }

  async signIn(): Promise<void> {
    await this.runtime.tokenStore.saveTokens(
      await this.api.sendPublicRequest({
        method: 'POST',
        url: '/auth/sign-in',
        data: this.credentials,
      }),
    );
  }

  async pullRecords(): Promise<void> {
    this.previousRecords = new Map(this.records);
    let page;
    do {
      page = await fetchPullPage(this.api, this.cursor, MAX_PULL_SIZE);
      page.records.forEach(confirmed => this.addRecord(confirmed));
      this.cursor = page.cursor;
    } while (page.hasMore);
  }

  retainRecords(retainedKeys: Set<string>): void {
    for (const key of this.records.keys()) {
      if (!retainedKeys.has(key)) {
        this.records.delete(key);
      }
    }
  }

  private addRecord(confirmed: ConfirmedRecord): void {
    this.records.set(getRecordKey(confirmed), confirmed);
    if (confirmed.type === 'order') {
      const {
        id,
        businessDate,
        number,
        paidDate,
        subtotalCents,
        discountCents,
        taxCents,
      } = confirmed.record;
      this.orderSummaries.set(id, {
        businessDate,
        number,
        paidDate,
        subtotalCents,
        discountCents,
        taxCents,
      });
    }
  }
}
