import axios, { type AxiosAdapter, type AxiosInstance, type AxiosResponse } from 'axios';

import { createNetworkError, hasStatus, toApiError } from './api_error';
import type {
  HttpMethod,
  RequestOptions,
  ResponseBody,
  Route,
  TransportOptions,
} from './api_types';

const DEFAULT_TIMEOUT_MS = 30_000;

export interface ApiClientOptions {
  serverUrl: string;
  getToken?: () => string | null;
  /** Called when the server refuses the current token. */
  onUnauthorized?: () => void;
  adapter?: AxiosAdapter;
}

export interface ApiClient {
  serverUrl: string;
  /** For multipart and binary bodies. It sends the token and rejects with `ApiError`. */
  http: AxiosInstance;
  getToken(): string | null;
  getAuthorizationHeaders(): Record<string, string>;
  request<Method extends HttpMethod, Path extends Route<Method>>(
    method: Method,
    route: Path,
    options?: RequestOptions<Method, Path>,
  ): Promise<ResponseBody<Method, Path>>;
}

interface UntypedOptions extends TransportOptions {
  path?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

function buildPath(route: string, parameters: Record<string, string> = {}): string {
  return route.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(parameters[name] ?? ''),
  );
}

function rejectHtml(response: AxiosResponse): AxiosResponse {
  if (String(response.headers['content-type']).includes('text/html')) {
    throw createNetworkError(`${response.config.url} returned an HTML page.`);
  }
  return response;
}

export function createApiClient(clientOptions: ApiClientOptions): ApiClient {
  const { serverUrl, adapter, getToken = () => null, onUnauthorized } = clientOptions;
  const http = axios.create({
    baseURL: serverUrl,
    // The token must never be sent to another host.
    allowAbsoluteUrls: false,
    timeout: DEFAULT_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
    adapter,
  });

  function getAuthorizationHeaders(): Record<string, string> {
    const token = getToken();
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  http.interceptors.request.use((config) => {
    config.headers.set(getAuthorizationHeaders());
    // The API refuses a content type without a body, and axios sets one by default.
    if (config.data === undefined) config.headers.setContentType(false);
    return config;
  });
  http.interceptors.response.use(rejectHtml, (error) => {
    const apiError = toApiError(error);
    const usedCurrentToken =
      error.config?.headers.Authorization === getAuthorizationHeaders().Authorization;
    if (hasStatus(apiError, 401) && usedCurrentToken) onUnauthorized?.();
    throw apiError;
  });

  return {
    serverUrl,
    http,
    getToken,
    getAuthorizationHeaders,
    async request(method, route, options) {
      const { path, query, body, headers, signal, timeoutMs } = (options ?? {}) as UntypedOptions;
      const response = await http.request({
        method,
        url: buildPath(route, path),
        params: query,
        data: body,
        headers,
        signal,
        timeout: timeoutMs,
      });
      return response.data;
    },
  };
}
