import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { ANDROID_SHARE_RETENTION_MS, createFileGateway } from '../../src/gateways/fileGateway';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const REQUEST = {
  url: 'https://api.vitrine.example/exports/items',
  headers: { Authorization: 'Bearer token-1' },
  fileName: 'items.csv',
  signal: new AbortController().signal,
  onProgress() {},
};

const isDownloadStored = () => new File(Paths.cache, 'exports', REQUEST.fileName).exists;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
    file.write('name');
    return file;
  });
});

function mockPickedFile() {
  const copy = new File(Paths.cache, 'picked.csv');
  copy.write('name');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: copy.uri, name: 'Cave.csv', size: 4 }] });
  return copy;
}

test('a picked file is described for upload', async () => {
  const { uri } = mockPickedFile();
  const pickedFile = await createFileGateway().pickFile();
  expect(pickedFile).toMatchObject({ name: 'Cave.csv', byteCount: 4, content: { uri } });
});

test('the copy of a picked file can be deleted', async () => {
  const copy = mockPickedFile();
  (await createFileGateway().pickFile()).deleteCopy();
  expect(copy.exists).toBe(false);
});

test('a cancelled picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await createFileGateway().pickFile()).toBeNull();
});

test('a download carries the headers and the signal', async () => {
  await createFileGateway().downloadFile(REQUEST);
  expect(File.downloadFileAsync).toHaveBeenLastCalledWith(
    REQUEST.url,
    expect.any(File),
    expect.objectContaining({ headers: REQUEST.headers, signal: REQUEST.signal }),
  );
});

test('a failed download leaves no partial file', async () => {
  File.downloadFileAsync.mockImplementation(async (_url, file) => {
    file.write('na');
    throw new Error('connection lost');
  });
  await expect(createFileGateway().downloadFile(REQUEST)).rejects.toThrow('connection lost');
  expect(isDownloadStored()).toBe(false);
});

test('a shared file is deleted at once on iOS, and after a delay on Android', async () => {
  const files = createFileGateway();
  const uri = await files.downloadFile(REQUEST);
  await files.shareFile(uri, 'csv');
  expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: 'text/csv' }));
  expect(isDownloadStored()).toBe(Platform.OS === 'android');
  jest.advanceTimersByTime(ANDROID_SHARE_RETENTION_MS);
  expect(isDownloadStored()).toBe(false);
});

test('a download from an earlier launch is deleted', async () => {
  await createFileGateway().downloadFile(REQUEST);
  expect(isDownloadStored()).toBe(true);
  createFileGateway();
  expect(isDownloadStored()).toBe(false);
});
