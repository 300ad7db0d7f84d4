import { screen } from '@testing-library/react-native';

import { FILE_TRANSFER_TIMEOUT_MS } from '../../src/api/client';
import { getReadingsFile } from '../../src/exports/exportFiles';
import {
  advanceTime,
  API_URL,
  pressButton,
  pressByRole,
  renderApp,
  setOnline,
} from '../support/renderApp';

const FAILURE_MESSAGE = /The export didn’t finish/;

function waitForAbort({ signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

async function openExport(downloadFile = async () => 'file:///export') {
  const files = { downloadFile: jest.fn(downloadFile), shareFile: jest.fn(async () => {}) };
  await renderApp({ files });
  await pressByRole('tab', 'Collection');
  await pressButton('Import and export');
  await pressButton(/Export your data/);
  return files;
}

test.each([
  [/Whole account/, '/exports/account', 'zip'],
  [/you can import again/, '/exports/items', 'csv'],
  [/ratings and notes/, '/exports/tastings', 'csv'],
])('%s is downloaded with the token and shared', async (name, path, type) => {
  const files = await openExport();
  await pressButton(name);
  expect(files.downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({ url: API_URL + path, headers: { Authorization: 'Bearer token-1' } }),
  );
  expect(files.shareFile).toHaveBeenCalledWith('file:///export', type);
});

test('a stalled download times out', async () => {
  await openExport(waitForAbort);
  await pressButton(/Whole account/);
  await advanceTime(FILE_TRANSFER_TIMEOUT_MS + 10);
  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

test('a long download continues while data arrives', async () => {
  const files = await openExport(waitForAbort);
  await pressButton(/Whole account/);
  const { onProgress, signal } = files.downloadFile.mock.calls[0][0];
  setTimeout(() => onProgress(2_500_000), FILE_TRANSFER_TIMEOUT_MS / 2);
  await advanceTime(FILE_TRANSFER_TIMEOUT_MS + 10);
  expect(signal.aborted).toBe(false);
  expect(screen.getByText('2.5 MB downloaded')).toBeOnTheScreen();
});

test('cancelling aborts the download without an error', async () => {
  const files = await openExport(waitForAbort);
  await pressButton(/Whole account/);
  await pressButton('Cancel');
  expect(files.downloadFile.mock.calls[0][0].signal.aborted).toBe(true);
  expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
});

test('nothing can be exported offline', async () => {
  await openExport();
  await setOnline(false);
  expect(screen.getByText(/Exporting needs a connection/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Whole account/ })).toBeNull();
});

test('a cabinet name cannot put a path into the file name', () => {
  const { subject } = getReadingsFile({ id: 'cabinet-1', name: 'Cave/../été 柜' });
  expect(subject).toBe('readings-Cave-été-柜');
});
