import {HeadlessApp} from '../../dev/headless/HeadlessApp';
import {MemoryPlatform} from '../../dev/headless/MemoryPlatform';
import {payWithCash} from '../../dev/headless/payWithCash';
import {createLine} from '../../src/domain/orders/cart';
import {createOrder} from '../../src/domain/orders/order';
import {
  createBakeBatch,
  finishBake,
  moveToOven,
} from '../../src/domain/production/bake';
import type {LeftoverDecision} from '../../src/domain/production/leftovers';
import {createCountEntry} from '../../src/domain/production/stockEntries';
import type {
  ActionContext,
  MenuItem,
  TypedRecord,
} from '../../src/domain/types';
import {selectTable} from '../../src/features/records/selectors';
import {saveRecords, updateRecord} from '../../src/features/records/thunks';
import {selectDevice} from '../../src/features/session/selectors';
import {selectCurrentStaff} from '../../src/features/staff/selectors';
import {
  getOnHand,
  selectItemMovements,
} from '../../src/features/stock/selectors';
import {resolveLeftovers} from '../../src/features/stock/thunks';
import {getTimestamp, TODAY, YESTERDAY} from '../../test/bakeBuilders';
import {buildCart} from '../../test/builders';

/** A headless device that moves one item's stock at given times. It is offline between syncs. */
export class StockDevice {
  private constructor(
    readonly app: HeadlessApp,
    private readonly item: MenuItem,
  ) {}

  static async start(serverUrl: string, item: MenuItem): Promise<StockDevice> {
    return new StockDevice(
      await HeadlessApp.start(new MemoryPlatform(serverUrl)),
      item,
    );
  }

  async syncOnce(): Promise<void> {
    this.app.platform.setOnline(true);
    await this.app.syncOrThrow();
    this.app.platform.setOnline(false);
  }

  saveRecord(record: TypedRecord): Promise<void> {
    return this.app.dispatch(saveRecords(() => [record]));
  }

  countStock(onHand: number, time: string, date = TODAY): Promise<void> {
    return this.saveRecord({
      type: 'stockCount',
      record: createCountEntry(
        this.item.id,
        onHand,
        this.buildContext(time, date),
      ),
    });
  }

  sellPieces(qty: number, time: string): Promise<void> {
    const context = this.buildContext(time);
    const order = createOrder(
      buildCart({lines: [createLine(this.item, {qty})]}),
      '8.875',
      context,
    );
    return this.saveRecord({
      type: 'order',
      record: payWithCash(order, order.totalCents, context),
    });
  }

  /** Returns the batch's id. */
  async startBake(qty: number, time: string): Promise<string> {
    const context = this.buildContext(time);
    const record = moveToOven(
      createBakeBatch(this.item, {qty}, context),
      context,
    );
    await this.saveRecord({type: 'bakeBatch', record});
    return record.id;
  }

  finishBake(bakeId: string, time: string): Promise<void> {
    return this.app.dispatch(
      updateRecord('bakeBatch', bakeId, bake =>
        finishBake(bake, 0, this.buildContext(time)),
      ),
    );
  }

  resolveLeftovers(decision: LeftoverDecision): Promise<void> {
    return this.app.dispatch(resolveLeftovers(YESTERDAY, () => decision));
  }

  getOnHand(): number {
    return getOnHand(
      selectItemMovements(this.app.getState(), this.item.id),
      getTimestamp('00:00'),
      getTimestamp('23:59'),
    );
  }

  countStockEntries(): number {
    return selectTable(this.app.getState(), 'stockCount').size;
  }

  private buildContext(time: string, businessDate = TODAY): ActionContext {
    const state = this.app.getState();
    return {
      now: getTimestamp(time, businessDate),
      businessDate,
      staffId: selectCurrentStaff(state).id,
      deviceId: selectDevice(state).id,
    };
  }
}
