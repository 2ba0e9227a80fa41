import {setImmediate as flushMicrotasks} from 'node:timers/promises';
import type {UnknownAction} from '@reduxjs/toolkit';
import type {
  RecordOf,
  RecordType,
  Role,
  Schemas,
} from '../../../src/domain/types';
import {selectTable} from '../../../src/features/records/selectors';
import type {AppThunk, RootState} from '../../../src/features/reduxStore';
import {requestSync} from '../../../src/features/syncStatus/thunks';
import {isRefusal, UnreachableError} from '../../../src/services/errors';
import {HeadlessApp} from '../../headless/HeadlessApp';
import type {Environment} from '../Environment';
import type {CheckName} from '../RunState';
import {AppProcess} from './AppProcess';
import {FaultyNetwork} from './FaultyNetwork';
import {KillablePlatform} from './KillablePlatform';

/** What the user saw: a success, an error message, or the app closing. */
type Outcome = 'confirmed' | 'failed' | 'killed';

/** A device that runs the real app, and launches it again whenever it is killed. */
export class SimulatedDevice {
  readonly network: FaultyNetwork;
  readonly platform: KillablePlatform;
  clockSkewMs = 0;
  launchCount = 0;
  /** Whether a kill during the current operation lost a clock correction that was not yet on disk. */
  hasLostClockOffset = false;
  app!: HeadlessApp;
  private appProcess!: AppProcess;
  private role: Role = 'manager';

  constructor(
    readonly name: string,
    readonly credentials: Schemas['Credentials'],
    private readonly environment: Environment,
  ) {
    this.network = new FaultyNetwork(environment);
    this.platform = new KillablePlatform(
      environment.server.scratchServer.url,
      this.network,
    );
  }

  async launchApp(): Promise<void> {
    const {run} = this.environment;
    this.launchCount += 1;
    this.appProcess = new AppProcess({
      getMonotonicMs: () => run.nowMs,
      getWallClockMs: () => run.nowMs + this.clockSkewMs,
    });
    this.app = await this.appProcess.runTask(() =>
      HeadlessApp.start(this.platform),
    );
    await flushMicrotasks();
  }

  getState(): RootState {
    return this.app.getState();
  }

  getRecord<Type extends RecordType>(
    type: Type,
    id: string,
  ): RecordOf<Type> | undefined {
    return selectTable(this.getState(), type).get(id);
  }

  listRecords<Type extends RecordType>(type: Type): RecordOf<Type>[] {
    return [...selectTable(this.getState(), type).values()];
  }

  /** Returns the time according to the app, which is wrong until it has noticed a clock change. */
  getAppTime(): string {
    return this.appProcess.runTask(() => this.app.runtime.clock.getNow());
  }

  unlockAs(role: Role): void {
    this.role = role;
    this.appProcess.runTask(() => this.app.unlockAs(role));
  }

  dispatchAction(action: UnknownAction): void {
    this.appProcess.runTask(() => this.app.dispatch(action));
  }

  reportViolation(checkName: CheckName, message: string): void {
    this.environment.run.reportViolation(checkName, `${this.name}: ${message}`);
  }

  /** Dispatches `thunk`, and serves the device's requests for as long as it waits for them. */
  async runThunk(thunk: AppThunk<unknown>): Promise<Outcome> {
    let outcome: Outcome | undefined;
    this.appProcess.runTask(async () => {
      try {
        await this.app.dispatch(thunk);
        outcome = 'confirmed';
      } catch (error) {
        this.checkErrorIsExpected(error as Error);
        outcome = 'failed';
      }
    });
    await flushMicrotasks();
    while (!outcome && this.appProcess.isAlive) {
      if (!this.network.hasPendingRequest()) {
        throw new Error(
          `${this.name}: a thunk is blocked with no pending request`,
        );
      }
      await this.network.serveRequest();
    }
    await this.relaunchIfKilled();
    return outcome ?? 'killed';
  }

  /** Runs a save that needs no network, checks that its outcome was true, and returns `isSaved()`. */
  async runSave(
    thunk: AppThunk<unknown>,
    isSaved: () => boolean,
  ): Promise<boolean> {
    if (this.hasLostClockOffset) {
      // The ledger has the operation's time and date from before the kill, so the operation ends.
      return false;
    }
    const outcome = await this.runThunk(thunk);
    const wasSaved = isSaved();
    if (outcome === (wasSaved ? 'failed' : 'confirmed')) {
      const {stack} = new Error(
        `outcome is ${outcome} but isSaved is ${wasSaved}`,
      );
      this.reportViolation('save', String(stack));
    }
    return wasSaved;
  }

  /** Runs a save that adds one record of `type`, and returns that record if it was saved. */
  async runInsert<Type extends RecordType>(
    type: Type,
    thunk: AppThunk<unknown>,
  ): Promise<RecordOf<Type> | undefined> {
    const previousTable = selectTable(this.getState(), type);
    const findRecord = () =>
      this.listRecords(type).find(({id}) => !previousTable.has(id));
    await this.runSave(thunk, () => findRecord() !== undefined);
    return findRecord();
  }

  async runDueTimers(): Promise<void> {
    await this.appProcess.runDueTimers();
    await this.relaunchIfKilled();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.runThunk(() => this.platform.setOnline(isOnline));
  }

  /** Serves the requests that the app makes by itself, until it is idle or a response is delayed. */
  async serveRequests(): Promise<void> {
    await this.runDueTimers();
    let isDelayed = false;
    while (
      !isDelayed &&
      this.appProcess.isAlive &&
      this.network.hasPendingRequest()
    ) {
      isDelayed = !(await this.network.serveRequest());
    }
    await this.relaunchIfKilled();
  }

  async deliverSocketEvents(): Promise<void> {
    await this.runDueTimers();
    await this.network.deliverSocketEvents();
    await this.relaunchIfKilled();
  }

  async runSyncCycle(): Promise<void> {
    await this.runThunk(requestSync());
  }

  /** Ends every fault except the clock's skew, which the app must correct by itself. */
  async clearFaults(): Promise<void> {
    this.network.hasFaults = false;
    this.platform.storage.isFull = false;
    this.platform.storage.remainingKillPoints = Infinity;
    await this.setOnline(true);
  }

  private async relaunchIfKilled(): Promise<void> {
    if (!this.appProcess.isAlive) {
      this.environment.run.countFault('appKill');
      this.network.abandonRequests();
      const previousAppTime = this.getAppTime();
      await this.launchApp();
      this.hasLostClockOffset ||= this.getAppTime() !== previousAppTime;
      this.unlockAs(this.role);
    }
  }

  /** Status 409 refuses an online payment or refund that another device has made obsolete. */
  private checkErrorIsExpected(error: Error): void {
    const isExpected =
      error instanceof UnreachableError ||
      isRefusal(error, 409) ||
      (this.platform.storage.isFull && /disk is full/.test(String(error)));
    if (!isExpected) {
      this.reportViolation('exception', String((error as Error).stack));
    }
  }
}
