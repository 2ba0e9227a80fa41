import axios, {
  AxiosHeaders,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import {Buffer} from 'node:buffer';
import {createHmac} from 'node:crypto';
import type {Refund} from '../../src/domain/types';
import {nodeTransport} from '../headless/MemoryPlatform';
import {buildGatewayEnvironment} from '../scripts/fakeGateway';
import type {ScratchServer} from '../scripts/scratchServer';
import type {RunState} from './RunState';

export const SERVER_ENVIRONMENT = {
  DJANGO_SETTINGS_MODULE: 'simulation_settings',
  SECRET_KEY: 'simulation-only-secret-key-of-sufficient-length',
};

/** Returns `token` as the scratch server would have issued it with an expiry time in the past. */
export function expireToken(token: string): string {
  const [header, payload] = token.split('.');
  const claims = JSON.parse(Buffer.from(payload, 'base64url').toString());
  const expiredPayload = Buffer.from(JSON.stringify({...claims, exp: 1}));
  const content = `${header}.${expiredPayload.toString('base64url')}`;
  const hmac = createHmac('sha256', SERVER_ENVIRONMENT.SECRET_KEY);
  return `${content}.${hmac.update(content).digest('base64url')}`;
}

/** The scratch server on simulated time. dev/server/simulation_middleware.py reads the headers. */
export class SimulatedServer {
  /** While true, the next push kills the server. */
  isKillScheduled = false;
  /** The online refunds that the server accepted, whether or not a device saw the response. */
  readonly acceptedRefunds: Refund[] = [];

  constructor(
    readonly scratchServer: ScratchServer,
    private readonly run: RunState,
  ) {}

  async sendRequest(
    config: InternalAxiosRequestConfig,
    headers: Record<string, number> = {},
  ): Promise<AxiosResponse<string>> {
    const response = await nodeTransport.httpAdapter({
      ...config,
      // Real time must not affect a run.
      timeout: 0,
      signal: undefined,
      headers: AxiosHeaders.concat(
        config.headers,
        this.getClockHeader(),
        headers,
      ),
    });
    if (response.status >= 500) {
      this.run.reportViolation(
        'exception',
        `${config.method} ${config.url} returned status ${response.status} for ${config.data}`,
      );
    }
    if (config.url?.endsWith('/refunds') && response.status < 300) {
      this.acceptedRefunds.push(JSON.parse(config.data));
    }
    return response;
  }

  /** Kills the server after `writeCount` SQL writes of the request, and starts it again. */
  async killDuringRequest(
    config: InternalAxiosRequestConfig,
    writeCount: number,
  ): Promise<void> {
    this.isKillScheduled = false;
    const [result] = await Promise.allSettled([
      this.sendRequest(config, {'Kill-After-Writes': writeCount}),
    ]);
    if (result.status === 'fulfilled') {
      throw new Error('The server responded to a Kill-After-Writes request');
    }
    await this.scratchServer.restartApi();
  }

  /** Pays on the gateway's page, as a customer does. Returns whether the gateway captured the money. */
  async payAtGateway(providerRef: string | null): Promise<boolean> {
    const {url, gatewayUrl} = this.scratchServer;
    // The gateway's webhook has no clock header, so this request sets the time for it.
    await axios.get(`${url}/health`, {headers: this.getClockHeader()});
    await axios.post(`${gatewayUrl}/pay/${providerRef}`, 'status=captured');
    const apiKey = buildGatewayEnvironment(gatewayUrl).PAYMENT_GATEWAY_API_KEY;
    const {data} = await axios.get(`${gatewayUrl}/payments/${providerRef}`, {
      headers: {Authorization: `Bearer ${apiKey}`},
    });
    return data.status === 'captured';
  }

  private getClockHeader(): Record<string, string> {
    return {'Simulated-Time': this.run.getNow()};
  }
}
