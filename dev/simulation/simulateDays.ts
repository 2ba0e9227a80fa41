import type {Store} from '../../src/domain/types';
import {verifyStore} from './checks/verifyStore';
import type {Environment} from './Environment';
import {DAY_MS} from './RunState';
import {SimulatedStore} from './SimulatedStore';

/** In the following night, New York repeated 01:00 and São Paulo skipped midnight. */
export const START_TIME_MS = Date.parse('2018-11-03T20:00:00Z');

const STORE_FIELDS: Partial<Store>[] = [
  {
    name: 'Court Street',
    timeZone: 'America/New_York',
    dayStartHour: 4,
    autoCompleteOrders: false,
  },
  {
    name: 'Paulista',
    timeZone: 'America/Sao_Paulo',
    taxRatePct: '7.250',
    autoCompleteOrders: true,
  },
];

// A step is one operation in each store. Early days have few, so a short run spans several.
const FIRST_DAY_STEP_COUNT = 100;
const MAX_DAILY_STEP_COUNT = 3000;
const SERVER_KILL_INTERVAL_DAYS = 3;

/** Verifies after each simulated day, and stops after `operationCount` or a day with a violation. */
export async function simulateDays(
  environment: Environment,
  operationCount: number,
  signal: AbortSignal,
): Promise<void> {
  const {run, random, server} = environment;
  const hasOperationsLeft = () =>
    run.getTotals().operationCount < operationCount;
  const stores = STORE_FIELDS.map(
    fields => new SimulatedStore(fields, environment),
  );

  async function runStep(meanDurationMs: number): Promise<void> {
    const elapsedMs = Math.round(
      (meanDurationMs * random.pickInteger(10, 190)) / 100,
    );
    run.nowMs += elapsedMs;
    for (const store of stores) {
      if (hasOperationsLeft()) {
        await store.runEvents(elapsedMs);
        await store.runOperation();
      }
    }
  }

  for (const store of stores) {
    await store.setUp();
  }
  for (let day = 1; hasOperationsLeft() && run.violations.length === 0; day++) {
    const stepCount = Math.min(
      MAX_DAILY_STEP_COUNT,
      FIRST_DAY_STEP_COUNT * day ** 2,
    );
    server.isKillScheduled = day % SERVER_KILL_INTERVAL_DAYS === 1;
    for (let step = 0; step < stepCount && hasOperationsLeft(); step++) {
      signal.throwIfAborted();
      await runStep(DAY_MS / stepCount);
    }
    for (const store of stores) {
      await verifyStore(store);
    }
    console.log(
      `Day ${day}, after ${Math.round(process.uptime())} s: ${formatCounts(run.getTotals())}`,
    );
  }
}

export function formatCounts(counts: Record<string, number>): string {
  return Object.entries(counts)
    .map(([name, count]) => `${name} ${count}`)
    .join(', ');
}
