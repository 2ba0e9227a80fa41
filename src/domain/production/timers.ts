import {sortBy} from '../collections';
import type {Section} from '../permissions';
import type {BakeBatch, DoughBatch} from '../types';
import {formatBakeName, getBakeTimer} from './bake';
import {formatDoughName, getRetardWindow} from './dough';

/** Most urgent first: a boil spoils in seconds, a bake in minutes and dough in hours. */
export const TIMER_KINDS = {
  boil: {title: 'Boil timer ended', section: 'Bake'},
  oven: {title: 'Oven timer ended', section: 'Bake'},
  doughOverdue: {title: 'Too long in the cooler', section: 'Dough'},
  doughReady: {title: 'Dough is ready', section: 'Dough'},
} as const satisfies Record<string, {title: string; section: Section}>;

type TimerKind = keyof typeof TIMER_KINDS;

export interface Timer {
  /** Includes the deadline, so an extended timer is a new one. */
  id: string;
  kind: TimerKind;
  batchId: string;
  batchName: string;
  /** In server time. */
  endsAt: string;
}

function createTimer(
  kind: TimerKind,
  batchId: string,
  batchName: string,
  endsAt: string,
): Timer {
  return {id: `${kind}:${batchId}:${endsAt}`, kind, batchId, batchName, endsAt};
}

export function listBakeTimers(bake: BakeBatch, itemName?: string): Timer[] {
  const timer = getBakeTimer(bake);
  if (!timer) {
    return [];
  }
  const kind = bake.state === 'boiling' ? 'boil' : 'oven';
  return [
    createTimer(
      kind,
      bake.id,
      formatBakeName(bake.qty, itemName),
      timer.endsAt,
    ),
  ];
}

export function listDoughTimers(dough: DoughBatch): Timer[] {
  const retardWindow = getRetardWindow(dough);
  if (!retardWindow) {
    return [];
  }
  const batchName = formatDoughName(dough);
  return [
    createTimer('doughReady', dough.id, batchName, retardWindow.readyAt),
    createTimer('doughOverdue', dough.id, batchName, retardWindow.overdueAt),
  ];
}

/**
 * Returns the timers that still need someone, most urgent first. `endedTimers` is in
 * deadline order, and only each batch's latest counts: overdue dough is not also ready.
 */
export function listUnhandledTimers(
  endedTimers: Timer[],
  acknowledgedIds: string[],
): Timer[] {
  const latestByBatch = new Map(
    endedTimers.map(timer => [timer.batchId, timer]),
  );
  return sortBy(
    [...latestByBatch.values()].filter(({id}) => !acknowledgedIds.includes(id)),
    timer => Object.keys(TIMER_KINDS).indexOf(timer.kind),
  );
}

export function countEndedTimers(timers: Timer[], now: string): number {
  return timers.filter(timer => timer.endsAt <= now).length;
}
