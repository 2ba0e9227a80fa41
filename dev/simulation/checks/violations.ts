import {isDeepStrictEqual} from 'node:util';
import type {CheckName} from '../RunState';
import type {SimulatedStore} from '../SimulatedStore';

const MAX_PRINTED_PROBLEMS = 12;

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Returns one message for each path at which `actual` differs from `expected`. */
export function listDifferences(
  actual: unknown,
  expected: unknown,
  path: string,
): string[] {
  if (isDeepStrictEqual(actual, expected)) {
    return [];
  }
  if (isObject(actual) && isObject(expected)) {
    return Object.keys({...actual, ...expected}).flatMap(key =>
      listDifferences(actual[key], expected[key], `${path}.${key}`),
    );
  }
  return [
    `${path} is ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`,
  ];
}

/**
 * Reports `problems`, if there are any, as one violation. If `subject` is a record's key,
 * adds the operations on that record and the server's version of it.
 */
export function reportProblems(
  {environment, ledger, replica, setup}: SimulatedStore,
  checkName: CheckName,
  subject: string,
  problems: string[],
): void {
  if (problems.length === 0) {
    return;
  }
  const confirmed = replica.records.get(subject);
  const lines = [
    `${setup.store.name}, ${subject}, problemCount ${problems.length}`,
    ...problems.slice(0, MAX_PRINTED_PROBLEMS),
    ...(ledger.entries.get(subject)?.history ?? []),
    ...(confirmed ? [`Server: ${JSON.stringify(confirmed)}`] : []),
  ];
  environment.run.reportViolation(checkName, lines.join('\n  '));
}
