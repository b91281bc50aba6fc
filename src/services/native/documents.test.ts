import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeDocuments } from './documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn(() => ({ exists: false, create: jest.fn() })),
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
}));

const DOWNLOAD = {
  url: 'https://vitrine.test/export',
  headers: { Authorization: 'Bearer token' },
  fileName: 'Coins.csv',
  mimeType: 'text/csv',
  signal: new AbortController().signal,
};

beforeEach(() => jest.mocked(shareAsync).mockClear());

test('picks no file when the picker is closed', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeDocuments.pickFile()).toBeNull();
});

test('shares the downloaded file', async () => {
  jest.mocked(File.downloadFileAsync).mockResolvedValue({ uri: 'file:///cache/Coins.csv' } as File);

  await nativeDocuments.shareDownload(DOWNLOAD);

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/Coins.csv',
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

test('shares nothing when the download fails', async () => {
  jest.mocked(File.downloadFileAsync).mockRejectedValue(new Error('status 403'));

  await expect(nativeDocuments.shareDownload(DOWNLOAD)).rejects.toThrow('status 403');

  expect(shareAsync).not.toHaveBeenCalled();
});

test('downloads to a name without brackets, which Android refuses in a file URI', async () => {
  jest.mocked(File.downloadFileAsync).mockResolvedValue({ uri: 'file:///cache/Coins.csv' } as File);

  await nativeDocuments.shareDownload({ ...DOWNLOAD, fileName: 'Coins [old].csv' });

  expect(File).toHaveBeenLastCalledWith(expect.anything(), 'Coins (old).csv');
});
