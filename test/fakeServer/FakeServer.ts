import type {AxiosAdapter} from 'axios';
import type {Transport} from '../../dev/headless/MemoryPlatform';
import {createId} from '../../src/domain/ids';
import type {Schemas} from '../../src/domain/types';
import {MAX_PULL_SIZE, MAX_PUSH_SIZE} from '../../src/services/syncApi';
import {PULL_MESSAGE} from '../../src/sync/liveUpdates';
import {FakeStore} from './FakeStore';
import {FakeInvitations} from './invitationRoutes';
import {FakePayments} from './paymentRoutes';

export const CREDENTIALS = {
  email: 'dana@example.test',
  password: 'correct-password',
};

export interface FakeRequest {
  path: string;
  body: never;
  params: Record<string, never>;
  deviceId: string;
}
export type FakeResponse = [status: number, body?: unknown];
export type RouteHandler = (
  request: FakeRequest,
) => FakeResponse | Promise<FakeResponse>;

const PUBLIC_PATH_PATTERN = /^\/auth\/(?!sign-out$)/;

export function buildRefusal(
  status: number,
  message: string,
  code = 'error',
): FakeResponse {
  return [status, {code, message}];
}

const SIGNED_OUT = buildRefusal(
  401,
  'This device has been signed out. Sign in again.',
  'authentication_failed',
);
const NOT_FOUND = buildRefusal(404, 'Not found.', 'not_found');
const INVALID_CURSOR = buildRefusal(
  400,
  'The cursor is not valid.',
  'invalid_cursor',
);
const NO_STORE = buildRefusal(
  403,
  'Set up your store first.',
  'permission_denied',
);

/** An in-memory fake of the server's routes, for one account. */
export class FakeServer implements Transport {
  store: FakeStore | null = null;
  pullPageSize = MAX_PULL_SIZE;
  readonly invitations = new FakeInvitations();
  readonly payments = new FakePayments(() => this.store!);
  /** Keyed by method and path, with each UUID as ":id". A test may wrap or replace a handler. */
  readonly routes: Record<string, RouteHandler> = {
    'POST /auth/sign-in': ({body}) => this.signIn(body),
    'POST /auth/refresh': ({body}) => this.refreshTokens(body),
    'POST /auth/sign-out': ({deviceId}) => {
      this.activeDeviceIds.delete(deviceId);
      return [204];
    },
    'POST /stores': ({body, deviceId}) => {
      const store = this.store ?? this.createStore(body);
      this.addDeviceToStore(deviceId);
      return [201, {storeId: store.id}];
    },
    'POST /sync': request => this.handlePush(request, 'pushChanges'),
    'POST /sync/restore': request => this.handlePush(request, 'restoreChanges'),
    'GET /sync': ({params, deviceId}) => {
      this.recordSyncTime(deviceId);
      return this.pullPage(params.since, params.limit);
    },
    'GET /devices': () => [200, this.listDevices()],
    'POST /devices/:id/revoke': ({path}) => {
      this.activeDeviceIds.delete(path.split('/')[2]);
      return [204];
    },
    ...this.invitations.routes,
    ...this.payments.routes,
  };

  private readonly userId = createId();
  private readonly createdAt = new Date().toISOString();
  private readonly syncTimesByDeviceId = new Map<string, string>();
  private readonly activeDeviceIds = new Set<string>();
  private readonly deviceIdsByToken = new Map<string, string>();

  createStore({store, manager}: Schemas['StoreSetup']): FakeStore {
    const createdAt = new Date().toISOString();
    this.store = new FakeStore(store.id);
    this.store.addRecords([
      {type: 'store', record: {...store, createdAt}},
      {
        type: 'staffMember',
        record: {
          ...manager,
          role: 'manager',
          authUserId: this.userId,
          active: true,
          activeUpdatedAt: createdAt,
        },
      },
    ]);
    return this.store;
  }

  expireAccessTokens() {
    this.deviceIdsByToken.clear();
  }

  revokeDevices() {
    this.activeDeviceIds.clear();
  }

  readonly httpAdapter: AxiosAdapter = async config => {
    const path = config.url!;
    const token = String(config.headers.Authorization).replace('Bearer ', '');
    const deviceId = this.deviceIdsByToken.get(token) ?? '';
    const handleRoute =
      this.routes[
        `${config.method!.toUpperCase()} ${path.replace(/[0-9a-f-]{36}/g, ':id')}`
      ] ?? (() => NOT_FOUND);
    const [status, body = ''] =
      PUBLIC_PATH_PATTERN.test(path) || this.activeDeviceIds.has(deviceId)
        ? await handleRoute({
            path,
            body: JSON.parse(config.data ?? 'null') as never,
            params: config.params,
            deviceId,
          })
        : SIGNED_OUT;
    return {
      config,
      status,
      statusText: '',
      headers: {'server-time': new Date().toISOString()},
      data: JSON.stringify(body),
    };
  };

  readonly openSocket: Transport['openSocket'] = (
    _url,
    {onOpen, onMessage, onClose},
  ) => {
    const changeListeners = this.store?.changeListeners;
    let isOpen = true;
    let socketToken = '';
    const isAuthorized = () =>
      this.activeDeviceIds.has(this.deviceIdsByToken.get(socketToken) ?? '');
    function closeSocket() {
      if (isOpen) {
        isOpen = false;
        changeListeners?.delete(sendMessage);
        onClose();
      }
    }
    function sendMessage(page?: Schemas['PullPage']) {
      if (!page) {
        onMessage(PULL_MESSAGE);
      } else if (isAuthorized()) {
        onMessage(JSON.stringify(page));
      } else {
        closeSocket();
      }
    }
    Promise.resolve().then(onOpen);
    return {
      send: token => {
        socketToken = token;
        if (isOpen && changeListeners && isAuthorized()) {
          changeListeners.add(sendMessage);
          sendMessage();
        } else {
          closeSocket();
        }
      },
      close: closeSocket,
    };
  };

  private handlePush(
    {body, params, deviceId}: FakeRequest,
    method: 'pushChanges' | 'restoreChanges',
  ): FakeResponse {
    const {changes}: Schemas['PushRequest'] = body;
    if (!this.store) {
      return NO_STORE;
    }
    if (!this.store.isCurrentEpoch(params.since)) {
      return INVALID_CURSOR;
    }
    if (changes.length > MAX_PUSH_SIZE) {
      return buildRefusal(400, 'There are too many changes.', 'invalid');
    }
    const replacesPull =
      method === 'pushChanges' &&
      params.isLastBatch &&
      this.store.pullPage(params.since, 1)?.records.length === 0;
    const results = this.store[method](changes);
    if (!replacesPull) {
      return [200, {results}];
    }
    this.recordSyncTime(deviceId);
    const page = {...this.store.pullPage(params.since, Infinity), records: []};
    return [200, {results, page}];
  }

  private recordSyncTime(deviceId: string) {
    this.syncTimesByDeviceId.set(deviceId, new Date().toISOString());
  }

  private pullPage(since: string | null, limit: number): FakeResponse {
    if (!this.store) {
      return NO_STORE;
    }
    const page = this.store.pullPage(since, Math.min(limit, this.pullPageSize));
    return page ? [200, page] : INVALID_CURSOR;
  }

  private listDevices(): Schemas['SignedInDevice'][] {
    return this.store!.listRecords('device')
      .filter(({id}) => this.activeDeviceIds.has(id))
      .map(device => ({
        ...device,
        userId: this.userId,
        createdAt: this.createdAt,
        lastSyncedAt: this.syncTimesByDeviceId.get(device.id) ?? null,
      }));
  }

  private signIn({email, password}: Schemas['Credentials']): FakeResponse {
    if (
      email.toLowerCase() !== CREDENTIALS.email ||
      password !== CREDENTIALS.password
    ) {
      return buildRefusal(
        401,
        'That e-mail or password is not right.',
        'authentication_failed',
      );
    }
    const deviceId = createId();
    this.activeDeviceIds.add(deviceId);
    this.addDeviceToStore(deviceId);
    return [
      200,
      {
        ...this.issueTokens(deviceId),
        deviceId,
        storeId: this.store?.id ?? null,
      },
    ];
  }

  private refreshTokens({
    refreshToken: deviceId,
  }: Schemas['RefreshRequest']): FakeResponse {
    return this.activeDeviceIds.has(deviceId)
      ? [200, this.issueTokens(deviceId)]
      : SIGNED_OUT;
  }

  private issueTokens(deviceId: string): Schemas['TokenPair'] {
    const token = createId();
    this.deviceIdsByToken.set(token, deviceId);
    return {token, refreshToken: deviceId};
  }

  private addDeviceToStore(id: string) {
    const devices = this.store?.listRecords('device') ?? [];
    if (!devices.some(device => device.id === id)) {
      this.store?.addRecords([
        {type: 'device', record: {id, name: `Device ${devices.length + 1}`}},
      ]);
    }
  }
}
