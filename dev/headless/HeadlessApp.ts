import type {Role, Schemas} from '../../src/domain/types';
import {
  type AppDispatch,
  createReduxStore,
  type RootState,
} from '../../src/features/reduxStore';
import {Runtime} from '../../src/features/Runtime';
import {setUpStore, signIn, startApp} from '../../src/features/session/thunks';
import {selectActiveStaff} from '../../src/features/staff/selectors';
import {staffUnlocked} from '../../src/features/staff/slice';
import {requestSync} from '../../src/features/syncStatus/thunks';
import type {MemoryPlatform} from './MemoryPlatform';

/** The app without its screens: the real thunks, local database and sync engine. */
export class HeadlessApp {
  readonly runtime: Runtime;
  readonly dispatch: AppDispatch;
  readonly getState: () => RootState;
  private readonly rehydration: Promise<void>;

  private constructor(readonly platform: MemoryPlatform) {
    this.runtime = new Runtime(platform);
    const {reduxStore, rehydration} = createReduxStore(this.runtime);
    this.dispatch = reduxStore.dispatch;
    this.getState = reduxStore.getState;
    this.rehydration = rehydration;
  }

  /** Starts the app on whatever `platform` has stored. */
  static async start(platform: MemoryPlatform): Promise<HeadlessApp> {
    const app = new HeadlessApp(platform);
    await app.dispatch(startApp(app.rehydration));
    return app;
  }

  /** Signs in, creates the store from `setup` if the account has none, and unlocks as a manager. */
  async signIn(
    credentials: Schemas['Credentials'],
    setup?: Schemas['StoreSetup'],
  ): Promise<void> {
    await this.dispatch(signIn(this.platform.defaultServerUrl, credentials));
    if (setup && this.getState().session.phase === 'storeSetup') {
      await this.dispatch(setUpStore(setup));
    }
    await this.syncOrThrow();
    this.unlockAs('manager');
  }

  unlockAs(role: Role): void {
    const member = selectActiveStaff(this.getState()).find(
      candidate => candidate.role === role,
    );
    if (!member) {
      throw new Error(`No active staff member has role ${role}`);
    }
    this.dispatch(staffUnlocked(member.id));
  }

  runSyncCycle(): Promise<void> {
    return this.dispatch(requestSync());
  }

  /** Runs a sync cycle, and throws if it fails or if any change stands rejected. */
  async syncOrThrow(): Promise<void> {
    await this.runSyncCycle();
    const {failure, queue} = this.getState().syncStatus;
    const [rejected] = queue.rejectedEntries;
    if (failure) {
      throw new Error(`The sync cycle failed with cause "${failure.cause}"`);
    }
    if (rejected) {
      throw new Error(
        `The server rejected a ${rejected.change.type} change: ${rejected.rejectionReason}`,
      );
    }
  }

  stop(): void {
    this.runtime.closeConnection();
  }
}
