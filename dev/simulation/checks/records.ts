/** Checks that the server holds what the ledger has, and nothing else. */
import type {ConfirmedRecord} from '../../../src/domain/types';
import type {LedgerEntry} from '../Ledger';
import type {SimulatedStore} from '../SimulatedStore';
import {reportProblems} from './violations';

const ORDER_STATES = [
  'open',
  'voided',
  'paid',
  'in_progress',
  'ready',
  'completed',
  'refunded',
];
const KITCHEN_STATES = ['kitchen_in_progress', 'kitchen_ready'];
const DOUGH_STATES = [
  'mixed',
  'bulk_proof',
  'shaped',
  'retarding',
  'ready',
  'discarded',
  'used',
];
const BAKE_STATES = ['planned', 'boiling', 'baking', 'cancelled', 'done'];

function listStatesThrough(states: string[], lastState: string): string[] {
  return states.slice(0, states.indexOf(lastState) + 1);
}

/** Returns the record's state and those that it overrides in a merge. */
function listReachedStates({type, record}: ConfirmedRecord): string[] {
  switch (type) {
    case 'order':
      return [
        ...listStatesThrough(ORDER_STATES, record.state),
        ...listStatesThrough(KITCHEN_STATES, `kitchen_${record.kitchenState}`),
      ];
    case 'doughBatch':
      return listStatesThrough(DOUGH_STATES, record.state);
    case 'bakeBatch':
      return listStatesThrough(BAKE_STATES, record.state);
    case 'drawerSession':
      return [record.state];
    case 'timeEntry':
      return record.clockOutAt ? ['closed'] : [];
    default:
      return [];
  }
}

function getTimesByState({
  type,
  record,
}: ConfirmedRecord): Record<string, string | null | undefined> {
  switch (type) {
    case 'order':
      return Object.fromEntries(
        record.events.map(({toState, at}) => [toState, at]),
      );
    case 'bakeBatch':
      return {
        baking: record.ovenStartAt,
        cancelled: record.cancelledAt,
        done: record.doneAt,
      };
    default:
      return {};
  }
}

function listRecordProblems(
  entry: LedgerEntry,
  confirmed: ConfirmedRecord | undefined,
): string[] {
  if (!confirmed) {
    return ['The server lacks this record'];
  }
  const reachedStates = listReachedStates(confirmed);
  const timesByState = getTimesByState(confirmed);
  return [
    ...[...entry.states]
      .filter(state => !reachedStates.includes(state))
      .map(state => `The server lost the move to state ${state}`),
    ...[...entry.firstTimesByState]
      .filter(([state, time]) => (timesByState[state] ?? time) > time)
      .map(([state, time]) => `The move to ${state} is later than ${time}`),
    ...[...entry.valuesByField]
      .filter(
        ([field, values]) =>
          !values.includes(Reflect.get(confirmed.record, field)),
      )
      .map(([field, values]) => `${field} is not in ${JSON.stringify(values)}`),
  ];
}

export function checkRecords(store: SimulatedStore): void {
  const {ledger, replica} = store;
  for (const [key, entry] of ledger.entries) {
    reportProblems(
      store,
      'records',
      key,
      listRecordProblems(entry, replica.records.get(key)),
    );
  }
  for (const [key, {type}] of replica.records) {
    // The server creates a device record at each sign-in.
    if (
      type !== 'device' &&
      !replica.previousRecords.has(key) &&
      !ledger.entries.has(key)
    ) {
      reportProblems(store, 'records', key, [
        'No confirmed operation created this record',
      ]);
    }
  }
}
