import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeDocuments } from './documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOWNLOAD = {
  url: 'https://vitrine.test/export',
  headers: { Authorization: 'Bearer token' },
  fileName: 'Coins.csv',
  mimeType: 'text/csv',
  signal: new AbortController().signal,
};

const downloadAsync = jest.fn();
File.createDownloadTask = jest.fn().mockReturnValue({ downloadAsync });

beforeEach(() => jest.mocked(shareAsync).mockClear());

test('picks no file when the picker is closed', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeDocuments.pickFile()).toBeNull();
});

test('uploads a picked file under its original name', async () => {
  const copy = new File(Paths.cache, 'random.zip');
  copy.write('zip');
  const assets = [{ uri: copy.uri, name: 'Coins.zip', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  const upload = jest.spyOn(File.prototype, 'upload').mockImplementation();
  const { url, headers, signal } = DOWNLOAD;

  const file = await nativeDocuments.pickFile();
  await file?.upload({ url, headers, signal, fieldName: 'file', onProgress: jest.fn() });

  expect(upload.mock.contexts[0]).toHaveProperty('name', 'Coins.zip');
  expect(upload).toHaveBeenCalledWith(
    url,
    expect.objectContaining({ headers, fieldName: 'file', uploadType: UploadType.MULTIPART }),
  );
});

test('shares the downloaded file', async () => {
  await nativeDocuments.shareDownload(DOWNLOAD);

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/Coins\.csv$/),
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

test('downloads to a name without brackets, which Android refuses in a file URI', async () => {
  await nativeDocuments.shareDownload({ ...DOWNLOAD, fileName: 'Coins[old].csv' });

  expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toMatch(/Coins\(old\)\.csv$/);
});

test('shares nothing when the download fails', async () => {
  downloadAsync.mockRejectedValueOnce(new Error('status 403'));

  await expect(nativeDocuments.shareDownload(DOWNLOAD)).rejects.toThrow('status 403');

  expect(shareAsync).not.toHaveBeenCalled();
});
