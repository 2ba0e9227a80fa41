import {createStaffMember} from '../../src/domain/staff';
import type {Role, Schemas, Store} from '../../src/domain/types';
import {selectBakedItems} from '../../src/features/menu/selectors';
import {loadStarterMenu} from '../../src/features/menu/thunks';
import {saveRecords} from '../../src/features/records/thunks';
import {recordCount} from '../../src/features/stock/thunks';
import {createAccount} from '../scripts/scratchServer';
import {buildDemoDiscounts} from '../seed/demoDiscounts';
import {buildDemoStaff, buildStoreSetup} from '../seed/storeSetup';
import {ServerReplica} from './checks/ServerReplica';
import {SimulatedDevice} from './devices/SimulatedDevice';
import type {Environment} from './Environment';
import {DAILY_EVENT_RATES} from './events';
import {Ledger} from './Ledger';
import {
  BACK_OFFICE_OPERATIONS,
  RELIEF_CASHIER_NAME,
} from './operations/backOffice';
import {CONFLICT_OPERATIONS} from './operations/conflicts';
import type {
  Operation,
  QrCode,
  WeightedOperation,
} from './operations/Operation';
import {PRODUCTION_OPERATIONS} from './operations/production';
import {REFUND_OPERATIONS} from './operations/refunds';
import {SELLING_OPERATIONS} from './operations/selling';
import {DAY_MS} from './RunState';
import {StoreCalendar} from './StoreCalendar';

const DEVICE_COUNT = 4;
const INITIAL_ON_HAND = 60;
const GROUP_CHANGE_PROBABILITY = 0.1;
// By weight alone, a short run would never reach a rare operation, such as finishing a bake.
const MIN_COUNT_PER_OPERATION = 3;
const RARE_OPERATION_PROBABILITY = 0.6;

/** A device stays in one group for several operations, as a user stays on one screen. */
const OPERATION_GROUPS = [
  {operations: [...SELLING_OPERATIONS, ...REFUND_OPERATIONS], weight: 32},
  {operations: PRODUCTION_OPERATIONS, weight: 4},
  {operations: BACK_OFFICE_OPERATIONS, weight: 4},
  {operations: CONFLICT_OPERATIONS, weight: 1},
];

const OPERATIONS = OPERATION_GROUPS.flatMap(group => group.operations);

export class SimulatedStore {
  readonly ledger = new Ledger();
  readonly setup: Schemas['StoreSetup'];
  readonly calendar: StoreCalendar;
  readonly devices: SimulatedDevice[];
  readonly replica: ServerReplica;
  private readonly unpaidQrCodes: QrCode[] = [];
  private readonly operationsByDevice = new Map<
    SimulatedDevice,
    WeightedOperation[]
  >();

  constructor(
    fields: Partial<Store>,
    readonly environment: Environment,
  ) {
    const credentials = createAccount(
      environment.server.scratchServer.databaseUrl,
    );
    this.setup = buildStoreSetup(fields);
    this.calendar = new StoreCalendar(this.setup.store);
    this.replica = new ServerReplica(environment.server, credentials);
    this.devices = Array.from(
      {length: DEVICE_COUNT},
      (_, index) =>
        new SimulatedDevice(
          `${fields.name} device ${index + 1}`,
          credentials,
          environment,
        ),
    );
  }

  /** Creates the store with its staff and menu, and signs in its devices. */
  async setUp(): Promise<void> {
    for (const [index, device] of this.devices.entries()) {
      await device.launchApp();
      await device.runThunk(() =>
        device.app.signIn(device.credentials, this.setup),
      );
      if (index === 0) {
        await saveInitialRecords(device);
      }
      device.network.hasFaults = true;
    }
    await this.replica.signIn();
    await this.replica.pullRecords();
  }

  /** Runs the events of the last `elapsedMs`. */
  async runEvents(elapsedMs: number): Promise<void> {
    const {environment, devices, calendar} = this;
    const {random, run} = environment;
    const previousMs = run.nowMs - elapsedMs;
    if (
      calendar.getBusinessDate(previousMs) !==
      calendar.getBusinessDate(run.nowMs)
    ) {
      run.countFault('dateChange');
    }
    if (
      calendar.getUtcOffsetHours(previousMs) !==
      calendar.getUtcOffsetHours(run.nowMs)
    ) {
      run.countFault('daylightSavingChange');
    }
    for (const [runEvent, dailyRate] of DAILY_EVENT_RATES) {
      if (random.pickBoolean((dailyRate * elapsedMs) / DAY_MS)) {
        await runEvent({
          ...environment,
          devices,
          device: random.pickItem(devices),
        });
      }
    }
  }

  /** Runs one operation on one device. */
  async runOperation(): Promise<void> {
    const {random, run} = this.environment;
    const device = random.pickItem(this.devices);
    const [operation, role] = this.pickOperation(device);
    return (await this.runStep(operation, device, role)) === 'skipped'
      ? this.runOperation()
      : run.countOperation(operation.name);
  }

  private async runStep(
    operation: Operation,
    device: SimulatedDevice,
    role: Role,
    targetId?: string,
  ): ReturnType<Operation> {
    const {run} = this.environment;
    await device.runDueTimers();
    device.hasLostClockOffset = false;
    const appTimeMs = Date.parse(device.getAppTime());
    const clockErrorMs = appTimeMs - run.nowMs;
    const businessDate = this.calendar.getBusinessDate(appTimeMs);
    this.ledger.currentOperation = {
      label: `#${run.getTotals().operationCount + 1} ${run.getNow()} ${device.name} (clock error ${clockErrorMs} ms) ${operation.name}`,
      time: run.getNow(),
      businessDate,
      isClockSkewed: clockErrorMs !== 0,
    };
    device.unlockAs(role);
    return operation({
      ...this.environment,
      device,
      devices: this.devices,
      targetId,
      ledger: this.ledger,
      managerId: this.setup.manager.id,
      businessDate,
      unpaidQrCodes: this.unpaidQrCodes,
      runStep: (step, stepDevice, stepTargetId) =>
        this.runStep(step, stepDevice, role, stepTargetId),
    });
  }

  private pickOperation(device: SimulatedDevice): WeightedOperation {
    const {random, run} = this.environment;
    const rareOperations = OPERATIONS.filter(
      ([{name}]) => (run.operationCounts[name] ?? 0) < MIN_COUNT_PER_OPERATION,
    );
    if (
      rareOperations.length > 0 &&
      random.pickBoolean(RARE_OPERATION_PROBABILITY)
    ) {
      return random.pickItem(rareOperations);
    }
    let operations = this.operationsByDevice.get(device);
    if (!operations || random.pickBoolean(GROUP_CHANGE_PROBABILITY)) {
      ({operations} = random.pickWeightedItem(
        OPERATION_GROUPS,
        group => group.weight,
      ));
      this.operationsByDevice.set(device, operations);
    }
    return random.pickWeightedItem(operations, ([, , weight]) => weight);
  }
}

async function saveInitialRecords(device: SimulatedDevice): Promise<void> {
  const reliefCashier = {
    displayName: RELIEF_CASHIER_NAME,
    role: 'cashier',
    pin: '5555',
  } as const;
  await device.runThunk(loadStarterMenu());
  await device.runThunk(
    saveRecords((_state, {now}) => [
      ...buildDemoStaff(now),
      {type: 'staffMember', record: createStaffMember(reliefCashier, now)},
      ...buildDemoDiscounts(),
    ]),
  );
  // At an on-hand of 0, a sale would not affect the stock check.
  for (const {id} of selectBakedItems(device.getState())) {
    await device.runThunk(recordCount(id, INITIAL_ON_HAND));
  }
  await device.runSyncCycle();
}
