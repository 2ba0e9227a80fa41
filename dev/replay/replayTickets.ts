import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {sumBy} from '../../src/domain/collections';
import {createCategory, createMenuItem} from '../../src/domain/menu/records';
import {createLine} from '../../src/domain/orders/cart';
import {countUnits} from '../../src/domain/orders/totals';
import {tagRecords} from '../../src/domain/tagRecords';
import type {MenuItem, Schemas} from '../../src/domain/types';
import {selectCartTotals} from '../../src/features/cart/selectors';
import {lineAdded} from '../../src/features/cart/slice';
import {sellCartForCash} from './sellCartForCash';
import {selectOrders} from '../../src/features/orders/selectors';
import {saveRecords} from '../../src/features/records/thunks';
import {HeadlessApp} from '../headless/HeadlessApp';
import type {MemoryPlatform} from '../headless/MemoryPlatform';
import {buildStoreSetup} from '../seed/storeSetup';
import type {Ticket} from './tickets';

const BASE_PRICE_CENTS = 175;
const PRICE_STEP_CENTS = 15;

interface ReplayOptions {
  /** An account with no store. */
  credentials: Schemas['Credentials'];
  createPlatform(): MemoryPlatform;
  signal?: AbortSignal;
}

export interface ReplayResult {
  serverOrderCount: number;
  serverUnitsSold: number;
  highestOrderNumber: number;
  deviceTotalCents: number;
  serverTotalCents: number;
}

/** Saves a menu item for each name in `tickets`, and returns the tickets as those items. */
async function saveMenu(
  app: HeadlessApp,
  tickets: Ticket[],
): Promise<MenuItem[][]> {
  const category = createCategory({name: 'Bakery'});
  const itemNames = [...new Set(tickets.flat())];
  const items = itemNames.map((name, index) =>
    createMenuItem({
      name,
      categoryId: category.id,
      priceCents: BASE_PRICE_CENTS + index * PRICE_STEP_CENTS,
    }),
  );
  await app.dispatch(
    saveRecords(() => [
      {type: 'category', record: category},
      ...tagRecords('menuItem', items),
    ]),
  );
  await app.syncOrThrow();
  return tickets.map(ticket =>
    ticket.map(name => items[itemNames.indexOf(name)]),
  );
}

/** Sells `items` for exact cash, and returns the total that the cart showed. */
async function sellItems(app: HeadlessApp, items: MenuItem[]): Promise<number> {
  items.forEach(item => app.dispatch(lineAdded(createLine(item))));
  const {totalCents} = selectCartTotals(app.getState());
  await app.dispatch(sellCartForCash(totalCents));
  return totalCents;
}

/**
 * Sells `tickets` on two devices in turn. The second is offline for the first half.
 * The server's figures come from a third device, which signs in afterwards and pulls.
 */
export async function replayTickets(
  tickets: Ticket[],
  {credentials, createPlatform, signal}: ReplayOptions,
): Promise<ReplayResult> {
  const startDevice = () => HeadlessApp.start(createPlatform());
  const registers = [await startDevice(), await startDevice()];
  const reader = await startDevice();
  try {
    await registers[0].signIn(credentials, buildStoreSetup());
    const sales = await saveMenu(registers[0], tickets);
    await registers[1].signIn(credentials);

    let deviceTotalCents = 0;
    registers[1].platform.setOnline(false);
    for (const [index, items] of sales.entries()) {
      if (index === Math.floor(sales.length / 2)) {
        registers[1].platform.setOnline(true);
      }
      deviceTotalCents += await sellItems(registers[index % 2], items);
      // In-memory saves resolve as microtasks, which would starve requests and signals.
      await yieldToEventLoop(undefined, {signal});
    }
    await Promise.all(registers.map(register => register.syncOrThrow()));

    await reader.signIn(credentials);
    const orders = selectOrders(reader.getState());
    return {
      serverOrderCount: orders.length,
      serverUnitsSold: sumBy(orders, order => countUnits(order.lines)),
      highestOrderNumber: Math.max(...orders.map(order => order.number ?? 0)),
      deviceTotalCents,
      serverTotalCents: sumBy(orders, order => order.totalCents),
    };
  } finally {
    [...registers, reader].forEach(app => app.stop());
  }
}
