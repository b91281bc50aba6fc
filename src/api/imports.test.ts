import type { FileUploadResponse, PickedFile } from '@/services/transfer_services';

import { createApiClient } from './api_client';
import { uploadBackup } from './imports';

const api = createApiClient({ serverUrl: 'http://127.0.0.1', getToken: () => 'token' });

function createFile(response: FileUploadResponse): PickedFile {
  return {
    name: 'Coins.zip',
    byteCount: 3_000_000_000,
    appendToForm: jest.fn(),
    upload: jest.fn().mockResolvedValue(response),
    release: jest.fn(),
  };
}

function uploadFile(file: PickedFile): Promise<unknown> {
  return uploadBackup(api, { file, signal: new AbortController().signal, onProgress: jest.fn() });
}

test('sends a backup from disk with the session token', async () => {
  const file = createFile({ status: 200, body: '{"status":"running"}' });

  expect(await uploadFile(file)).toEqual({ status: 'running' });

  expect(file.upload).toHaveBeenCalledWith(
    expect.objectContaining({
      url: 'http://127.0.0.1/restores',
      headers: { Authorization: 'Bearer token' },
    }),
  );
});

test.each([
  [{ status: 422, body: '{"code":"import_refused","message":"Truncated."}' }, 'import_refused'],
  [{ status: 200, body: '<html>Sign in to this network</html>' }, 'network_error'],
])('rejects the response %j as %s', async (response, expectedCode) => {
  await expect(uploadFile(createFile(response))).rejects.toMatchObject({ code: expectedCode });
});
