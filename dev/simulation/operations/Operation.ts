import {sortBy} from '../../../src/domain/collections';
import type {Order, Payment, RecordOf, Role} from '../../../src/domain/types';
import type {Random} from '../../seed/Random';
import type {SimulatedDevice} from '../devices/SimulatedDevice';
import type {Environment} from '../Environment';
import type {Ledger} from '../Ledger';

const RECENT_ORDER_COUNT = 12;

export interface QrCode {
  orderId: string;
  payment: Payment;
}

export interface OperationContext extends Environment {
  device: SimulatedDevice;
  ledger: Ledger;
  managerId: string;
  /** The business date by the app's clock when the operation began. */
  businessDate: string;
  /** The codes that customers have scanned and not paid. */
  unpaidQrCodes: QrCode[];
  /** All of the store's devices. */
  devices: SimulatedDevice[];
  /** If set, the only order or bake that the operation may pick. */
  targetId?: string;
  /** Runs another operation as a part of this one, in the same role. */
  runStep(
    operation: Operation,
    device: SimulatedDevice,
    targetId?: string,
  ): ReturnType<Operation>;
}

/** One thing that a user does. Resolves with 'skipped' if the device has no record to do it to. */
export type Operation = (
  context: OperationContext,
) => Promise<'skipped' | void>;

export type WeightedOperation = [
  operation: Operation,
  role: Role,
  weight: number,
];

/** Picks independently of the order of `records`, which concurrent pushes can change. */
export function pickRecord<Item extends {id: string}>(
  random: Random,
  records: Item[],
): Item | undefined {
  return random.pickItem(sortBy(records, record => record.id));
}

/** Returns the device's records of `type` that the operation may pick. */
export function listCandidates<Type extends 'order' | 'bakeBatch'>(
  {device, targetId}: OperationContext,
  type: Type,
): RecordOf<Type>[] {
  return device
    .listRecords(type)
    .filter(({id}) => !targetId || id === targetId);
}

/** Picks among the newest matching orders, so that devices often change the same one. */
export function pickRecentOrder(
  context: OperationContext,
  isMatch: (order: Order) => boolean,
): Order | undefined {
  const orders = sortBy(
    listCandidates(context, 'order').filter(isMatch),
    order => order.createdAt,
  );
  return pickRecord(context.random, orders.slice(-RECENT_ORDER_COUNT));
}
