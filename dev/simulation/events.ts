/** What happens to a store's devices between operations: faults, recoveries and network traffic. */
import {signIn} from '../../src/features/session/thunks';
import type {SimulatedDevice} from './devices/SimulatedDevice';
import type {Environment} from './Environment';
import {HOUR_MS} from './RunState';
import {expireToken} from './SimulatedServer';

const MAX_CLOCK_SKEW_MS = 9 * HOUR_MS;
const MAX_KILL_POINT_COUNT = 12;

interface EventContext extends Environment {
  device: SimulatedDevice;
  devices: SimulatedDevice[];
}

type StoreEvent = (context: EventContext) => Promise<void> | void;

async function serveDevice({device}: EventContext): Promise<void> {
  await device.serveRequests();
}

async function serveDevicesConcurrently({
  devices,
  run,
}: EventContext): Promise<void> {
  run.countFault('concurrentSync');
  await Promise.all(devices.map(device => device.serveRequests()));
}

/** The devices sync in turn. Only the socket brings each one the pushes of those after it. */
async function deliverLiveUpdates({devices}: EventContext): Promise<void> {
  for (const [index, sender] of devices.entries()) {
    await sender.deliverSocketEvents();
    await sender.serveRequests();
    for (const receiver of devices.slice(0, index + 1)) {
      await receiver.deliverSocketEvents();
      await receiver.serveRequests();
    }
  }
}

async function deliverLatePushes({device}: EventContext): Promise<void> {
  await device.network.deliverLatePushes();
}

async function startOutage({device, run}: EventContext): Promise<void> {
  if (device.platform.isOnline) {
    run.countFault('outage');
    await device.setOnline(false);
  }
}

async function endOutage({device}: EventContext): Promise<void> {
  await device.setOnline(true);
}

function scheduleAppKill({device, random}: EventContext): void {
  device.platform.storage.remainingKillPoints = random.pickInteger(
    1,
    MAX_KILL_POINT_COUNT,
  );
}

async function killAppDuringSync(context: EventContext): Promise<void> {
  await context.device.runDueTimers();
  await endOutage(context);
  scheduleAppKill(context);
  await serveDevice(context);
}

function fillDisk({device, run}: EventContext): void {
  run.countFault('fullDisk');
  device.platform.storage.isFull = true;
}

function freeDisk({device}: EventContext): void {
  device.platform.storage.isFull = false;
}

function skewClock({device, random, run}: EventContext): void {
  run.countFault('clockSkew');
  device.clockSkewMs = random.pickInteger(
    -MAX_CLOCK_SKEW_MS,
    MAX_CLOCK_SKEW_MS,
  );
}

async function expireStoredToken(
  device: SimulatedDevice,
  name: 'token' | 'refreshToken',
): Promise<void> {
  await device.runThunk(async (_dispatch, _getState, {tokenStore}) => {
    const tokens = tokenStore.getTokens();
    if (!tokens) {
      throw new Error('The device has no tokens');
    }
    await tokenStore.saveTokens({...tokens, [name]: expireToken(tokens[name])});
  });
}

async function expireAccessToken({device, run}: EventContext): Promise<void> {
  run.countFault('expiredAccessToken');
  await expireStoredToken(device, 'token');
}

/** The app signs out with changes queued. Work resumes as soon as it is ready after a sign-in. */
async function expireSession({device, run}: EventContext): Promise<void> {
  run.countFault('expiredRefreshToken');
  await expireStoredToken(device, 'token');
  await expireStoredToken(device, 'refreshToken');
  await device.clearFaults();
  await device.runSyncCycle();
  await device.runThunk(
    signIn(device.platform.defaultServerUrl, device.credentials),
  );
  if (device.getState().session.phase !== 'ready') {
    await device.runSyncCycle();
  }
  device.network.hasFaults = true;
}

/** Each event with its mean count per store and day. */
export const DAILY_EVENT_RATES: [StoreEvent, number][] = [
  [serveDevice, 60],
  [serveDevicesConcurrently, 3],
  [deliverLiveUpdates, 24],
  [deliverLatePushes, 12],
  [startOutage, 16],
  [endOutage, 24],
  [scheduleAppKill, 8],
  [killAppDuringSync, 6],
  [fillDisk, 4],
  [freeDisk, 60],
  [skewClock, 4],
  [expireAccessToken, 6],
  [expireSession, 1],
];
