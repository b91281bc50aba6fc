import { setTimeout as sleep } from 'node:timers/promises';

import axios, {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

export type Fault =
  | 'none'
  | 'droppedRequest'
  | 'lostResponse'
  | 'duplicatedRequest'
  | 'delayedResponse'
  /** The client times out, and the request reaches the server afterwards. */
  | 'delayedRequest'
  | 'captivePortal'
  | 'serverError';

/** A request that reached the server. */
export interface Exchange {
  request: InternalAxiosRequestConfig;
  status: number;
  responseText: string;
}

const DELAY_MS = 15;
const httpAdapter = axios.getAdapter('http');

export function isFeedRequest({ url = '' }: InternalAxiosRequestConfig): boolean {
  return url.endsWith('/changes');
}

function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  contentType: string,
  data: string,
): AxiosResponse {
  return { config, status, statusText: '', headers: { 'content-type': contentType }, data };
}

/** An axios adapter in front of a real server, with a fault chosen for each request. */
export class FaultyNetwork {
  chooseFault: (request: InternalAxiosRequestConfig) => Fault | Promise<Fault> = () => 'none';
  /** Overrides the number of rows per table in a page of the feed. */
  feedPageSize: number | undefined;
  readonly exchanges: Exchange[] = [];
  private readonly deliveries: Promise<unknown>[] = [];

  readonly adapter: AxiosAdapter = async (request) => {
    if (this.feedPageSize !== undefined && isFeedRequest(request)) {
      request.params = { ...request.params, limit: this.feedPageSize };
    }
    const response = await this.transmit(request, await this.chooseFault(request));
    if (response && response.status < 300) return response;
    throw new AxiosError(`${request.url} failed.`, undefined, request, undefined, response);
  };

  /** Injects `fault` into the next request that matches `predicate`, and into no other. */
  failOnce(fault: Fault, predicate: (request: InternalAxiosRequestConfig) => boolean): void {
    this.chooseFault = (request) => {
      if (!predicate(request)) return 'none';
      this.chooseFault = () => 'none';
      return fault;
    };
  }

  /** Waits for the duplicated and delayed requests that are still on their way. */
  async waitUntilIdle(): Promise<void> {
    await Promise.all(this.deliveries);
  }

  private async deliver(request: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const response = await httpAdapter({ ...request, validateStatus: null, maxRedirects: 0 });
    this.exchanges.push({ request, status: response.status, responseText: response.data });
    return response;
  }

  private async transmit(
    request: InternalAxiosRequestConfig,
    fault: Fault,
  ): Promise<AxiosResponse | undefined> {
    switch (fault) {
      case 'none':
        return this.deliver(request);
      case 'droppedRequest':
        return undefined;
      case 'lostResponse':
        await this.deliver(request);
        return undefined;
      case 'duplicatedRequest':
        this.deliveries.push(this.deliver(request));
        return this.deliver(request);
      case 'delayedResponse':
        return sleep(DELAY_MS, await this.deliver(request));
      case 'delayedRequest':
        this.deliveries.push(sleep(DELAY_MS).then(() => this.deliver(request)));
        return undefined;
      case 'captivePortal':
        return createResponse(request, 200, 'text/html', '<html>Accept the terms</html>');
      case 'serverError': {
        const body = JSON.stringify({ code: 'internal_error', message: 'Injected failure.' });
        return createResponse(request, 500, 'application/json', body);
      }
    }
  }
}
