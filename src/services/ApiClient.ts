import axios, {
  AxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import type {Schemas} from '../domain/types';
import type {Platform} from '../platform/types';
import type {Clock} from './Clock';
import {
  isRefusal,
  RefusalError,
  TimeoutError,
  UnreachableError,
} from './errors';
import type {TokenStore} from './TokenStore';

// Android's HTTP client has no timeout of its own.
const REQUEST_TIMEOUT_MS = 15_000;

/** Sends requests to the server. A failure is a RefusalError or an UnreachableError. */
export class ApiClient {
  serverUrl = '';
  private readonly http: AxiosInstance;
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    adapter: Platform['httpAdapter'],
    private readonly tokenStore: TokenStore,
    private readonly clock: Clock,
  ) {
    this.http = axios.create({
      adapter,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: {clarifyTimeoutError: true},
      validateStatus: null,
    });
    this.http.interceptors.request.use(config => {
      const tokens = tokenStore.getTokens();
      if (tokens) {
        config.headers.Authorization = `Bearer ${tokens.token}`;
      }
      return config;
    });
  }

  /** Sends a request that needs a session. On a 401, refreshes the tokens and retries once. */
  async sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    try {
      return await this.sendPublicRequest(config);
    } catch (error) {
      const tokens = this.tokenStore.getTokens();
      if (!isRefusal(error, 401) || !tokens) {
        throw error;
      }
      this.pendingRefresh ??= this.refreshTokens(tokens.refreshToken).finally(
        () => {
          this.pendingRefresh = null;
        },
      );
      await this.pendingRefresh;
      return this.sendPublicRequest(config);
    }
  }

  /** Sends a request once, for routes on which a 401 does not mean an expired token. */
  async sendPublicRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    const sentAtMs = Date.now();
    const response = await this.http
      .request({...config, baseURL: this.serverUrl})
      .catch(({code, message}: AxiosError) => {
        throw code === AxiosError.ETIMEDOUT
          ? new TimeoutError(message)
          : new UnreachableError(message);
      });
    const serverTime = response.headers['server-time'];
    if (serverTime) {
      this.clock.observeServerTime(serverTime, sentAtMs);
    }
    return readBody(response);
  }

  private async refreshTokens(refreshToken: string): Promise<void> {
    const tokens = await this.sendPublicRequest<Schemas['TokenPair']>({
      method: 'POST',
      url: '/auth/refresh',
      data: {refreshToken} satisfies Schemas['RefreshRequest'],
    }).catch(error => {
      // The caller would take these statuses for a refusal of its own request.
      throw isRefusal(error, 400, 413)
        ? new RefusalError(
            401,
            error.code,
            'Your sign-in has expired. Sign in again.',
          )
        : error;
    });
    // The device may have signed out while the request was in flight.
    if (this.tokenStore.getTokens()?.refreshToken === refreshToken) {
      await this.tokenStore.saveTokens(tokens);
    }
  }
}

function readBody<Body>({status, headers, data}: AxiosResponse): Body {
  // A reverse proxy may answer 413 itself, without the Server-Time header.
  if (status === 413) {
    throw new RefusalError(
      status,
      'payload_too_large',
      'It is too large for the server.',
    );
  }
  if (!headers['server-time']) {
    throw new UnreachableError(
      `Status ${status} came without a Server-Time header`,
    );
  }
  if (status >= 500) {
    throw new UnreachableError(`The server answered with status ${status}`);
  }
  // A truncated body, or one of Django's own HTML error pages.
  if (status !== 204 && typeof data !== 'object') {
    throw new UnreachableError(`Status ${status} came without a JSON body`);
  }
  if (status >= 400) {
    const {code, message}: Schemas['Error'] = data;
    throw new RefusalError(status, code, message);
  }
  return data;
}
