import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import {setImmediate as flushMicrotasks} from 'node:timers/promises';
import type {Transport} from '../../headless/MemoryPlatform';
import type {Environment} from '../Environment';
import {AppProcess} from './AppProcess';
import {FaultySocket} from './FaultySocket';

const FAULT_PROBABILITY = 0.25;
const MAX_WRITES_BEFORE_KILL = 10;
const NETWORK_FAULTS = [
  'timeout',
  'lostResponse',
  'truncatedResponse',
  'delayedResponse',
  'status503',
  'status504',
  'repeatedRequest',
  'overlappingRequest',
] as const;

type NetworkFault = (typeof NETWORK_FAULTS)[number] | 'serverKill';

interface PendingRequest {
  config: InternalAxiosRequestConfig;
  settle(result: AxiosResponse | Error): void;
  delayedResult?: AxiosResponse | Error;
}

function isPush({method, url}: InternalAxiosRequestConfig): boolean {
  return method === 'post' && url === '/sync';
}

function buildProxyResponse(
  config: InternalAxiosRequestConfig,
  status: number,
): AxiosResponse {
  return {config, status, statusText: '', headers: {}, data: '<html></html>'};
}

/** One device's network. A request stays pending until the simulation serves it. */
export class FaultyNetwork implements Transport {
  hasFaults = false;
  private readonly pendingRequests: PendingRequest[] = [];
  /** Pushes that will reach the server after the device has stopped waiting for them. */
  private readonly latePushes: InternalAxiosRequestConfig[] = [];
  private socket: FaultySocket | null = null;

  constructor(private readonly environment: Environment) {}

  readonly httpAdapter: AxiosAdapter = config =>
    new Promise((resolve, reject) => {
      if (AppProcess.getCurrent().isAlive) {
        this.pendingRequests.push({
          config,
          settle: result =>
            result instanceof Error ? reject(result) : resolve(result),
        });
      }
    });

  readonly openSocket: Transport['openSocket'] = (url, handlers) => {
    this.socket = new FaultySocket(url, handlers, this.environment);
    return this.socket;
  };

  async deliverSocketEvents(): Promise<void> {
    if (!(await this.socket?.deliverEvents())) {
      this.socket = null;
    }
  }

  hasPendingRequest(): boolean {
    return this.pendingRequests.length > 0;
  }

  /** Serves the oldest pending request. Returns false if its response is delayed until the next call. */
  async serveRequest(): Promise<boolean> {
    const [request] = this.pendingRequests;
    const {config, delayedResult} = request;
    const fault = delayedResult ? null : this.pickFault(config);
    if (fault) {
      this.environment.run.countFault(fault);
    }
    const result = delayedResult ?? (await this.sendRequest(config, fault));
    if (fault === 'delayedResponse') {
      request.delayedResult = result;
      return false;
    }
    this.pendingRequests.shift();
    request.settle(result);
    await flushMicrotasks();
    return true;
  }

  /** Discards the requests and the socket of a killed app. Its pushes may still arrive. */
  abandonRequests(): void {
    this.socket?.close();
    this.socket = null;
    this.pendingRequests
      .splice(0)
      .forEach(({config}) => this.deferPush(config));
  }

  async deliverLatePushes(): Promise<void> {
    for (const config of this.latePushes.splice(0)) {
      await this.environment.server.sendRequest(config);
    }
  }

  private deferPush(config: InternalAxiosRequestConfig): void {
    if (isPush(config)) {
      this.latePushes.push(config);
    }
  }

  private pickFault(config: InternalAxiosRequestConfig): NetworkFault | null {
    const {random, server} = this.environment;
    if (!this.hasFaults) {
      return null;
    }
    if (server.isKillScheduled && isPush(config)) {
      return 'serverKill';
    }
    const faults = NETWORK_FAULTS.filter(
      fault => fault !== 'repeatedRequest' || isPush(config),
    );
    return random.pickBoolean(FAULT_PROBABILITY)
      ? random.pickItem(faults)
      : null;
  }

  private async sendRequest(
    config: InternalAxiosRequestConfig,
    fault: NetworkFault | null,
  ): Promise<AxiosResponse | Error> {
    const {random, server} = this.environment;
    // The connection really fails if a concurrent push kills the server.
    const forwardRequest = () =>
      server.sendRequest(config).catch((error: Error) => error);
    switch (fault) {
      case 'timeout':
        this.deferPush(config);
        return new AxiosError('Simulated timeout', AxiosError.ETIMEDOUT);
      case 'lostResponse':
        await forwardRequest();
        return new Error('Simulated connection reset');
      case 'truncatedResponse': {
        const result = await forwardRequest();
        return result instanceof Error
          ? result
          : {...result, data: result.data.slice(0, -1)};
      }
      case 'status503':
        return buildProxyResponse(config, 503);
      case 'status504':
        await forwardRequest();
        return buildProxyResponse(config, 504);
      case 'repeatedRequest':
        this.deferPush(config);
        return forwardRequest();
      case 'overlappingRequest':
        return (await Promise.all([forwardRequest(), forwardRequest()]))[1];
      case 'serverKill':
        await server.killDuringRequest(
          config,
          random.pickInteger(1, MAX_WRITES_BEFORE_KILL),
        );
        return new Error('The server was killed');
      default:
        return forwardRequest();
    }
  }
}
