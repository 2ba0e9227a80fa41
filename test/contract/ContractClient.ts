import {payWithCash} from '../../dev/headless/payWithCash';
import {buildStoreSetup} from '../../dev/seed/storeSetup';
import {createId} from '../../src/domain/ids';
import {createCategory, createMenuItem} from '../../src/domain/menu/records';
import {createLine} from '../../src/domain/orders/cart';
import {createOrder} from '../../src/domain/orders/order';
import type {
  ActionContext,
  Change,
  ChangeResult,
  Order,
  RecordOf,
  RecordType,
  Schemas,
  TypedRecord,
} from '../../src/domain/types';
import {Runtime} from '../../src/features/Runtime';
import {postSignIn} from '../../src/services/authApi';
import {postStore} from '../../src/services/storesApi';
import {
  fetchPullPage,
  MAX_PULL_SIZE,
  postChanges,
} from '../../src/services/syncApi';
import {buildCart, buildContext, getTimeMinutesAgo} from '../builders';
import type {Account} from './backends';

/** A device that calls the routes through the app's API modules, with no local database. */
export class ContractClient extends Runtime {
  readonly setup = buildStoreSetup();
  readonly category = createCategory({name: 'Counter'});
  readonly item = createMenuItem({
    name: 'Bagel',
    priceCents: 250,
    categoryId: this.category.id,
  });
  private deviceId = '';

  constructor(private readonly account: Account) {
    super(account.createPlatform());
    this.api.serverUrl = this.platform.defaultServerUrl;
  }

  async signIn(
    fields: Partial<Schemas['Credentials']> = {},
  ): Promise<Schemas['SignInResult']> {
    const result = await postSignIn(this.api, {
      ...this.account.credentials,
      ...fields,
    });
    await this.tokenStore.saveTokens(result);
    this.deviceId = result.deviceId;
    return result;
  }

  async signInToNewStore(): Promise<void> {
    await this.signIn();
    await postStore(this.api, this.setup);
    await this.pushRecords(
      {type: 'category', record: this.category},
      {type: 'menuItem', record: this.item},
    );
  }

  buildContext(now?: string): ActionContext {
    return buildContext({
      now,
      staffId: this.setup.manager.id,
      deviceId: this.deviceId,
    });
  }

  buildSale(paidAt?: string): {type: 'order'; record: Order} {
    const context = this.buildContext(paidAt);
    const cart = buildCart({lines: [createLine(this.item)]});
    const order = createOrder(cart, this.setup.store.taxRatePct, context);
    return {
      type: 'order',
      record: payWithCash(order, order.totalCents, context),
    };
  }

  buildChange(
    record: TypedRecord,
    fields: Partial<Omit<Change, 'type' | 'record'>> = {},
  ): Change {
    return {
      ...record,
      id: createId(),
      recordId: record.record.id,
      timestamp: getTimeMinutesAgo(0),
      staffId: this.setup.manager.id,
      approvedById: null,
      ...fields,
    };
  }

  async pushChanges(...changes: Change[]): Promise<ChangeResult[]> {
    return (await postChanges(this.api, changes)).results;
  }

  pushRecords(...records: TypedRecord[]): Promise<ChangeResult[]> {
    return this.pushChanges(...records.map(record => this.buildChange(record)));
  }

  pullPage(
    cursor: string | null = null,
    limit = MAX_PULL_SIZE,
  ): Promise<Schemas['PullPage']> {
    return fetchPullPage(this.api, cursor, limit);
  }

  async pullRecords<Type extends RecordType>(
    type: Type,
    cursor?: string,
  ): Promise<RecordOf<Type>[]> {
    return (await this.pullPage(cursor)).records
      .filter(confirmed => confirmed.type === type)
      .map(({record}) => record as RecordOf<Type>);
  }
}

/** Defines a test that has its own account and device. */
export type ContractTest = (
  title: string,
  run: (client: ContractClient, account: Account) => Promise<void>,
) => void;
