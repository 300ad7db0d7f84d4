import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';

import { openCabinetDetail } from '../support/cabinets';
import { createItem } from '../support/collectionFactories';
import { createUser } from '../support/factories';
import { FakeCollectionApi } from '../support/FakeCollectionApi';
import {
  advanceTime,
  fillField,
  getRequestBodies,
  mockApi,
  pressButton,
  pressByRole,
} from '../support/renderApp';

const cabinetId = 'cabinet-1';
const ITEMS = [
  createItem({ cabinetId }),
  createItem({ id: 'item-2', name: 'Siglo VI', cabinetId, storedAt: '2025-01-01' }),
  createItem({ id: 'item-3', name: 'Monte No. 2', cabinetId: null }),
];

async function openContents(cabinetOverrides) {
  new FakeCollectionApi(mockApi, { items: ITEMS });
  await openCabinetDetail(cabinetOverrides);
  await pressByRole('radio', 'Contents');
}

/** Reads the list's data, because recycled rows are not in display order in the element tree. */
function listItemNames() {
  const { data } = screen.UNSAFE_getAllByType(FlashList).at(-1).props;
  return data.map(({ name }) => name);
}

test("only the cabinet's items are listed", async () => {
  await openContents();
  expect(listItemNames()).toEqual(['1964 Exclusivo', 'Siglo VI']);
});

test('a row has the brand, category, stored date, total value, quantity and unit price', async () => {
  await openContents();
  expect(screen.getByRole('button', { name: /1964 Exclusivo/ })).toHaveTextContent(
    /Padrón · CigarStored Mar 14, 2026\$18012 × \$15/,
  );
});

test('the list can be sorted', async () => {
  await openContents();
  await pressButton('Sort by');
  await pressByRole('radio', 'Longest stored');
  expect(listItemNames()).toEqual(['Siglo VI', '1964 Exclusivo']);
});

test('the list can be searched', async () => {
  await openContents();
  await fillField('Search name, brand or notes', 'siglo');
  await advanceTime(1000);
  expect(listItemNames()).toEqual(['Siglo VI']);
});

test("a new item defaults to the cabinet, its category and the account's currency", async () => {
  mockApi.onGet('/me').reply(200, createUser({ currency: 'CHF' }));
  await openContents({ category: 'wine' });
  await pressButton('Add an item');
  await fillField('Name', 'Échezeaux');
  await fillField('Unit price', '100');
  await pressButton('Save');
  expect(getRequestBodies('post', '/items')).toMatchObject([
    { cabinetId, category: 'wine', currency: 'CHF' },
  ]);
});
