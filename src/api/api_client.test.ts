import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { createApiClient } from './api_client';
import { describeError } from './error_messages';

const SERVER_URL = 'http://127.0.0.1';

function createFailingAdapter(status: number, data: unknown, headers = {}): AxiosAdapter {
  return (config: InternalAxiosRequestConfig) => {
    const response = { status, statusText: '', data, headers, config };
    return Promise.reject(new AxiosError('Failed.', undefined, config, undefined, response));
  };
}

test('rejects with the API’s code, details and Retry-After', async () => {
  const body = { code: 'collection_busy', message: 'Busy.', details: { revision: 3 } };
  const adapter = createFailingAdapter(503, body, { 'retry-after': '2' });

  const request = createApiClient({ serverUrl: SERVER_URL, adapter }).request('get', '/health');

  await expect(request).rejects.toMatchObject({ ...body, status: 503, retryAfterMs: 2000 });
});

test('treats a proxy’s 401 as a network error, and not as an expired sign-in', async () => {
  const onUnauthorized = jest.fn();
  const adapter = createFailingAdapter(401, '<html>Log in to the hotel network</html>');
  const api = createApiClient({ serverUrl: SERVER_URL, adapter, onUnauthorized });

  await expect(api.request('get', '/health')).rejects.toMatchObject({ code: 'network_error' });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('treats a proxy’s 413 as a refusal', async () => {
  const adapter = createFailingAdapter(413, '<html>Request Entity Too Large</html>');

  const request = createApiClient({ serverUrl: SERVER_URL, adapter }).request('get', '/health');

  await expect(request).rejects.toMatchObject({ status: 413, code: 'payload_too_large' });
});

test('ignores a 401 for a token that has been replaced since', async () => {
  let token = 'expired';
  const onUnauthorized = jest.fn();
  const refuse = createFailingAdapter(401, { code: 'unauthenticated', message: 'Expired.' });
  const adapter: AxiosAdapter = (config) => {
    token = 'renewed';
    return refuse(config);
  };
  const api = createApiClient({
    serverUrl: SERVER_URL,
    adapter,
    onUnauthorized,
    getToken: () => token,
  });

  await expect(api.request('get', '/me')).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('prefers an area’s sentence for an error code', () => {
  expect(describeError({ code: 'not_found' }, { not_found: 'No such invite.' })).toBe(
    'No such invite.',
  );
});

test('never shows the technical message of an unknown error', () => {
  expect(describeError(new TypeError('undefined is not a function'))).toBe(
    'Something went wrong. Please try again.',
  );
});
