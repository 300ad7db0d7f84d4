import { screen } from '@testing-library/react-native';

import { FILE_TRANSFER_TIMEOUT_MS } from '../../src/api/client';
import { createItem } from '../support/collectionFactories';
import { FakeCollectionApi } from '../support/FakeCollectionApi';
import {
  advanceTime,
  fillField,
  mockApi,
  pressButton,
  pressByRole,
  renderApp,
  setOnline,
} from '../support/renderApp';

const PREVIEW = {
  source: 'spreadsheet',
  sheetNames: [],
  sheetName: null,
  headerRowNumber: 1,
  columns: [
    { header: 'Cigar', sample: '1964 Exclusivo', field: 'name' },
    { header: 'Factory', sample: 'Padrón', field: null },
  ],
  questions: [],
  defaults: {
    cabinetId: null,
    category: 'cigar',
    quantity: 1,
    unitPrice: '0',
    currency: 'USD',
    storedAt: '2026-03-14',
  },
  defaultCounts: { unitPrice: 1 },
  items: [createItem()],
  rowErrors: [],
  roundedPrices: [],
  unknownCabinets: [],
  existingCount: 0,
  pendingCount: 0,
};
const RESULT = { addedCount: 1, existingCount: 0, errorCount: 0 };
const DATE_QUESTION = {
  id: 'storedAt',
  code: 'DATE_FORMAT',
  field: 'storedAt',
  sample: '03/04/2026',
  options: [
    { id: 'dayFirst', value: '2026-04-03' },
    { id: 'monthFirst', value: '2026-03-04' },
  ],
  answer: null,
};

function getRequests(url) {
  return mockApi.history.post.filter((request) => request.url === url);
}

function getLastChoices(url) {
  return JSON.parse(getRequests(url).at(-1).data.get('choices'));
}

async function pickFile(preview = PREVIEW, byteCount = 100) {
  const file = { name: 'humidor.csv', byteCount, content: new Blob(), deleteCopy: jest.fn() };
  if (preview) mockApi.onPost('/imports/preview').reply(200, preview);
  mockApi.onPost('/imports').reply(201, RESULT);
  await renderApp({ files: { pickFile: async () => file } });
  await pressButton('Import a spreadsheet');
  await pressButton('Choose a file');
  return file;
}

test('the preview shows the pieces and value, and imports nothing', async () => {
  await pickFile();
  expect(screen.getByTestId('import-value')).toHaveTextContent('$180');
  expect(screen.getByTestId('import-pieces')).toHaveTextContent('12');
  expect(getRequests('/imports')).toEqual([]);
});

test('a changed column is sent with the import', async () => {
  await pickFile();
  await pressButton(/Brand/);
  await pressByRole('radio', /Factory/);
  await pressButton('Add 1 item');
  expect(getLastChoices('/imports')).toEqual({ columns: ['name', 'brand'], answers: {} });
  expect(getRequests('/imports')[0].timeout).toBe(FILE_TRANSFER_TIMEOUT_MS);
});

test('a change whose preview failed is not imported', async () => {
  await pickFile();
  mockApi.onPost('/imports/preview').networkError();
  await pressButton(/Brand/);
  await pressByRole('radio', /Factory/);
  expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();
  await pressButton('Add 1 item');
  expect(getLastChoices('/imports')).toEqual({});
});

test('a typed default price is sent as a decimal string', async () => {
  await pickFile();
  await pressButton('Unit price, $0');
  await fillField('Unit price', '5,5');
  await pressButton('Done');
  expect(getLastChoices('/imports/preview')).toEqual({ unitPrice: '5.50' });
});

test('an open question blocks the import', async () => {
  await pickFile({ ...PREVIEW, questions: [DATE_QUESTION] });
  expect(screen.getByRole('button', { name: 'Add items' })).toBeDisabled();
});

test('an answer is sent for a new preview', async () => {
  await pickFile({ ...PREVIEW, questions: [DATE_QUESTION] });
  await pressByRole('radio', 'Apr 3, 2026');
  expect(getLastChoices('/imports/preview')).toEqual({ answers: { storedAt: 'dayFirst' } });
});

test('thousands of row errors are not all rendered', async () => {
  const rowError = { code: 'OUT_OF_RANGE', field: 'quantity', value: '-1', maximum: 9999 };
  const rowErrors = Array.from({ length: 4000 }, (_, index) => ({ ...rowError, rowNumber: index }));
  await pickFile({ ...PREVIEW, rowErrors });
  await pressButton('Show all 4,000');
  expect(screen.getAllByText('Quantity: “-1” isn’t between 0 and 9,999.').length).toBeLessThan(50);
});

test('an oversized file is refused without an upload', async () => {
  await pickFile(PREVIEW, 10_000_001);
  expect(screen.getByText(/The limit is 10 MB/)).toBeOnTheScreen();
  expect(getRequests('/imports/preview')).toEqual([]);
});

test('a preview that failed can be retried', async () => {
  mockApi.onPost('/imports/preview').networkError();
  await pickFile(null);
  mockApi.onPost('/imports/preview').reply(200, PREVIEW);
  await pressButton('Retry');
  expect(screen.getByTestId('import-value')).toBeOnTheScreen();
});

test('a failed import keeps the preview and says why', async () => {
  await pickFile();
  mockApi.onPost('/imports').reply(409, { code: 'ITEM_LIMIT_REACHED', message: '' });
  await pressButton('Add 1 item');
  expect(screen.getByText('An account can hold up to 10,000 items.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add 1 item' })).toBeEnabled();
});

test('the collection shows the imported items', async () => {
  const api = new FakeCollectionApi(mockApi);
  await pickFile();
  mockApi.onPost('/imports').reply(() => {
    api.items.set('item-2', createItem({ id: 'item-2', name: 'Imported cigar' }));
    return [201, RESULT];
  });
  await pressButton('Add 1 item');
  await pressButton('See your collection');
  expect(await screen.findByText('Imported cigar')).toBeOnTheScreen();
});

test('leaving deletes the copy of the file', async () => {
  const file = await pickFile();
  await pressButton('Go back');
  expect(file.deleteCopy).toHaveBeenCalledTimes(1);
});

test('importing is disabled offline', async () => {
  await pickFile();
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Add items' })).toBeDisabled();
});

test('an import that ends after the user has left reports its result', async () => {
  await pickFile();
  mockApi
    .onPost('/imports')
    .reply(() => new Promise((resolve) => setTimeout(resolve, 5000, [201, RESULT])));
  await pressButton('Add 1 item');
  await pressButton('Go back');
  await advanceTime(5000);
  expect(screen.getByText('1 item added')).toBeOnTheScreen();
});
