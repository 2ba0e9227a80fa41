import {sumBy} from '../../src/domain/collections';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export type CheckName =
  | 'save'
  | 'records'
  | 'numbers'
  | 'money'
  | 'agreement'
  | 'stock'
  | 'reports'
  | 'queue'
  | 'rejection'
  | 'clock'
  | 'exception';

function incrementCount(counts: Record<string, number>, name: string): void {
  counts[name] = (counts[name] ?? 0) + 1;
}

function sumCounts(counts: Record<string, number>): number {
  return sumBy(Object.values(counts), count => count);
}

/** The simulated time, and what has happened so far. */
export class RunState {
  readonly operationCounts: Record<string, number> = {};
  readonly faultCounts: Record<string, number> = {};
  readonly violationCounts: Record<string, number> = {};
  readonly violations: string[] = [];

  constructor(public nowMs: number) {}

  getNow(): string {
    return new Date(this.nowMs).toISOString();
  }

  countOperation(name: string): void {
    incrementCount(this.operationCounts, name);
  }

  countFault(name: string): void {
    incrementCount(this.faultCounts, name);
  }

  reportViolation(checkName: CheckName, message: string): void {
    incrementCount(this.violationCounts, checkName);
    this.violations.push(`[${checkName}] ${this.getNow()} ${message}`);
  }

  getTotals() {
    return {
      operationCount: sumCounts(this.operationCounts),
      faultCount: sumCounts(this.faultCounts),
      violationCount: this.violations.length,
    };
  }
}
